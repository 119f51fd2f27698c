import fs from 'node:fs';
import YAML from 'yaml';
import {parseContactUrl} from '../contacts';
import {SPECIALTIES} from '../directoryEntry';

test.each([
  ['https://example.com/clinic', 'example.com/clinic'],
  ['mailto:desk@example.com', 'desk@example.com'],
  ['tel:+15035550117', '+15035550117'],
])('shows the contact %s as %s', (contactUrl, expectedAddress) => {
  expect(parseContactUrl(contactUrl).address).toBe(expectedAddress);
});

test.each(['http://example.com', 'sms:+15035550117', 'canthus://me', ''])('does not open the contact "%s"', (url) => {
  expect(parseContactUrl(url)).toBeNull();
});

test('offers exactly the specialties of the API', () => {
  const {schemas} = YAML.parse(fs.readFileSync('server/openapi.yaml', 'utf8')).components;

  expect(new Set(SPECIALTIES)).toEqual(new Set(schemas.Specialty.enum));
});

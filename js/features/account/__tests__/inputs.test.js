import '../../../locales';
import {emailSchema, parseCode} from '../accountSchemas';
import {filterCountryCodes} from '../countries';

test('ignores letter case and spaces in an email', () => {
  expect(emailSchema.parse({email: ' Name @Example. COM\n'})).toEqual({email: 'name@example.com'});
});

test.each(['', 'name', 'name@example', 'a@b@example.com'])('refuses the email "%s"', (email) => {
  expect(emailSchema.safeParse({email}).error.issues[0].message).toBe('Enter an address such as name@example.com.');
});

test.each(['012 345', '012-345', '012345 is your Canthus code', '０１２３４５'])('reads the code in "%s"', (text) => {
  expect(parseCode(text)).toBe('012345');
});

test.each([
  ['usa', 'US'],
  ['Ivory', 'CI'],
  ['turkiye', 'TR'],
])('finds a country by the name "%s"', (query, code) => {
  expect(filterCountryCodes(query)).toContain(code);
});

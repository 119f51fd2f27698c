import {formatRange, normalizeCode} from '../codeFormat';

test.each([
  ['icd9', '36511', '365.11'],
  ['icd9', '365,11', '365.11'],
  ['icd9', '３６５．１１', '365.11'],
  ['icd9', '365.', '365'],
  ['icd9', '0770', '077.0'],
  ['icd9', '77.0', '77.0'],
  ['icd9', 'v720', 'V72.0'],
  ['icd9', 'e8801', 'E880.1'],
  ['icd10', 'e8801', 'E88.01'],
  ['icd10', ' h40.1132 ', 'H40.1132'],
  ['icd10', 'H40.11-', 'H40.11'],
  ['icd10', 'h22', 'H22'],
  ['icd10', 's0501xa', 'S05.01XA'],
  ['icd10', 'h40-h42', 'H40-H42'],
])('normalizes the %s input "%s" to %s', (system, text, expectedCode) => {
  expect(normalizeCode(system, text)).toBe(expectedCode);
});

test('formats a block of one category as that category', () => {
  expect(['H40-H42', 'H59-H59'].map(formatRange)).toEqual(['H40–H42', 'H59']);
});

import {applyKey} from '../keypad/applyKey';

test.each([
  ['appends a digit', '12', '5', '125'],
  ['keeps a trailing decimal point', '12', '.', '12.'],
  ['puts a zero before a leading decimal point', '-', '.', '-0.'],
  ['ignores a second separator', '1,5', '.', '1,5'],
  ['starts a negative number', '', 'sign', '-'],
  ['replaces a plus sign', '+2', 'sign', '-2'],
  ['removes a pasted Unicode minus', '−2', 'sign', '2'],
  ['deletes the last character', '12.', 'backspace', '12'],
])('%s', (description, text, key, expected) => {
  expect(applyKey(text, key)).toBe(expected);
});

test('a digit replaces selected text', () => {
  expect(applyKey('545', '6', {isSelected: true})).toBe('6');
});

test('the sign keeps selected text', () => {
  expect(applyKey('2.25', 'sign', {isSelected: true})).toBe('-2.25');
});

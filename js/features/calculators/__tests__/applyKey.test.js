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
  expect(applyKey({text, replacement: null}, key).text).toBe(expected);
});

describe('in a filled input that has just gained focus', () => {
  test.each([
    ['a digit starts a new number', '545', ['6', '0'], '60'],
    ['the sign alone changes the old number', '2.25', ['sign'], '-2.25'],
    ['the sign and a digit start a new negative number', '-2.25', ['sign', '3'], '-3'],
    ['backspace edits the old number', '545', ['backspace', '0'], '540'],
  ])('%s', (description, text, keys, expected) => {
    expect(keys.reduce(applyKey, {text, replacement: ''}).text).toBe(expected);
  });
});

const MAX_TEXT_LENGTH = 10;
const SIGN_PATTERN = /^\s*[-+\u2212]?/;
const NEGATIVE_PATTERN = /^\s*[-\u2212]/;

function toggleSign(text) {
  return text.replace(SIGN_PATTERN, NEGATIVE_PATTERN.test(text) ? '' : '-');
}

function appendCharacter(text, character) {
  if (text.length >= MAX_TEXT_LENGTH || (character === '.' && /[.,]/.test(text))) {
    return text;
  }
  return character === '.' && !/\d/.test(text) ? `${text}0.` : text + character;
}

/**
 * Returns the next {text, replacement} after a keypad key: a digit, '.', 'sign' or 'backspace'.
 *
 * `replacement` is '' when an input gains focus, and null once its text has been edited. Until then a digit starts a
 * new number, and the sign key applies to both the old number and the new one, since the user may mean either.
 */
export function applyKey({text, replacement}, key) {
  if (key === 'sign') {
    return {text: toggleSign(text), replacement: replacement === null ? null : toggleSign(replacement)};
  }
  return {text: key === 'backspace' ? text.slice(0, -1) : appendCharacter(replacement ?? text, key), replacement: null};
}

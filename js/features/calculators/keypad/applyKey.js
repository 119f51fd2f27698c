const MAX_TEXT_LENGTH = 10;
const SIGN_PATTERN = /^\s*[-+\u2212]?/;
const NEGATIVE_PATTERN = /^\s*[-\u2212]/;

/**
 * Returns the text after a keypad key: a digit, '.', 'sign' or 'backspace'.
 * While the text is selected, every key but the sign replaces it.
 */
export function applyKey(text, key, {isSelected = false} = {}) {
  if (key === 'sign') {
    return text.replace(SIGN_PATTERN, NEGATIVE_PATTERN.test(text) ? '' : '-');
  }
  const keptText = isSelected ? '' : text;
  if (key === 'backspace') {
    return keptText.slice(0, -1);
  }
  if (keptText.length >= MAX_TEXT_LENGTH || (key === '.' && /[.,]/.test(keptText))) {
    return keptText;
  }
  return key === '.' && !/\d/.test(keptText) ? `${keptText}0.` : keptText + key;
}

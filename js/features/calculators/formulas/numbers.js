const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
const COMPARISON_DECIMAL_COUNT = 9;

/**
 * Parses a number or typed text. An integer field rejects any separator, so that "2,000" cannot become 2.
 *
 * @returns {{value: number} | {code: 'required' | 'notNumber' | 'notInteger'}}
 */
export function parseNumber(input, {isInteger = false} = {}) {
  if (Number.isFinite(input)) {
    return isInteger && !Number.isInteger(input) ? {code: 'notInteger'} : {value: input};
  }
  if (typeof input !== 'string') {
    return {code: input == null ? 'required' : 'notNumber'};
  }
  const text = input.trim().replace('\u2212', '-');
  if (text === '') {
    return {code: 'required'};
  }
  if (!DECIMAL_PATTERN.test(text)) {
    return {code: 'notNumber'};
  }
  if (isInteger && /[.,]/.test(text)) {
    return {code: 'notInteger'};
  }
  return {value: Number(text.replace(',', '.')) || 0};
}

/** Rounds half away from zero and never returns negative zero. `toFixed` would round 1.45 to 1.4. */
export function roundTo(value, decimalCount) {
  const scale = 10 ** decimalCount;
  const magnitude = Math.floor(Math.abs(value) * scale + 0.5 + 1e-9) / scale;
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}

export function roundToStep(value, step) {
  return roundTo(value / step, 0) * step;
}

/** Removes binary floating-point error from a derived value, without which 23.7 - 23.4 > 0.3. */
export function roundForComparison(value) {
  return roundTo(value, COMPARISON_DECIMAL_COUNT);
}

export function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

import {t} from 'i18next';
import {roundTo} from './formulas/numbers';

const MINUS_SIGN = '\u2212';

/** Formats with a typographic minus, and with exactly `decimalCount` decimals if it is given. */
export function formatNumber(value, decimalCount) {
  const text = decimalCount === undefined ? String(value) : roundTo(value, decimalCount).toFixed(decimalCount);
  return text.replace('-', MINUS_SIGN);
}

export function formatSigned(value, decimalCount) {
  return `${value > 0 ? '+' : ''}${formatNumber(value, decimalCount)}`;
}

export function formatPower(powerD) {
  return formatSigned(powerD, 2);
}

export function formatQuantity(text, unit) {
  return [text, unit].filter(Boolean).join(unit === '°' ? '' : ' ');
}

/** Returns "400–700", "−6 to +3", "±30", or undefined for an open range. */
export function formatRange(min, max) {
  if (min === undefined || max === undefined) {
    return undefined;
  }
  if (min === -max) {
    return `±${max}`;
  }
  return min < 0
    ? t('calculators.form.signedRange', {min: formatSigned(min), max: formatSigned(max)})
    : `${min}–${max}`;
}

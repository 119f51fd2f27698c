import {t} from 'i18next';
import get from 'lodash/get';
import {formatNumber, formatQuantity} from '../formatNumbers';
import {listActiveFields, listVariants} from '../formulas/activeFields';
import {parseNumber} from '../formulas/numbers';
import {listInputIds} from './formInputs';

const NUMBER_PREFIX_PATTERN = /^[-+\u2212]?[0.,]*$/;

/** Returns the message for an error code. `field` gives the range, and may override a message in `messages`. */
function formatErrorMessage({type, min, max, unit, step, messages}, code) {
  if (messages?.[code]) {
    return messages[code];
  }
  if (code !== 'outOfRange') {
    return t(`calculators.errors.${code}`);
  }
  if (max === undefined) {
    return t('calculators.errors.invalidOption');
  }
  const range = {min: formatNumber(min), max: formatQuantity(formatNumber(max), unit), step};
  const messageKey = step ? 'outOfSteps' : 'outOfRange';
  return t(`calculators.errors.${type === 'eyeMean' ? 'meanOutOfRange' : messageKey}`, range);
}

/** Returns whether more digits could still make `text` valid, as "5" or "54" on the way to 545. */
function isPartialNumber(text, max) {
  const {value} = parseNumber(text, {isInteger: true});
  return NUMBER_PREFIX_PATTERN.test(text) || Math.abs(value) * 10 <= max;
}

/**
 * Sorts the errors of a result by what the form does with them.
 *
 * @returns {{fieldErrors: {field, message, inputIds}[], pendingFields: object[]}} A pending field is blank or still
 *   being typed in the input `activeId`; it blocks the result but shows no error.
 */
export function classifyErrors({fields, inputs, errors = [], activeId}) {
  const fieldErrors = [];
  const pendingFields = [];
  for (const field of listActiveFields(fields, inputs)) {
    const ownInputIds = listInputIds(field);
    const ownErrors = errors
      .filter((error) => [field.key, field.alternativeTo, ...ownInputIds].includes(error.field))
      .map(({field: path, code}) => ({code, inputIds: ownInputIds.includes(path) ? [path] : ownInputIds}));
    const max = listVariants(fields, field)[0].max / (field.conversionFactor ?? 1);
    const isBeingTyped = (inputIds) => inputIds.includes(activeId) && isPartialNumber(get(inputs, activeId), max);
    const visibleErrors = ownErrors.filter(({code, inputIds}) => code !== 'required' && !isBeingTyped(inputIds));
    if (visibleErrors.length > 0) {
      const [{code, inputIds}] = visibleErrors;
      const isItemError = field.item && inputIds.length === 1;
      const message = formatErrorMessage(isItemError ? {...field.item, unit: field.unit} : field, code);
      fieldErrors.push({field, message, inputIds: visibleErrors.flatMap((error) => error.inputIds)});
    } else if (ownErrors.length > 0) {
      pendingFields.push(field);
    }
  }
  return {fieldErrors, pendingFields};
}

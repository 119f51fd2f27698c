import isPlainObject from 'lodash/isPlainObject';
import mean from 'lodash/mean';
import sum from 'lodash/sum';
import {hasEntry, isBlank, listActiveFields, listVariants} from './activeFields';
import {getFieldValue, setFieldValue} from './fieldPaths';
import {parseNumber, roundForComparison} from './numbers';
import {rejectField} from './rules';

export const EYES = ['od', 'os'];

const BLANK_VALUES_BY_TYPE = {boolean: false, multiChoice: []};

function checkRange({min = -Infinity, max = Infinity, minMagnitude = 0}, value, path) {
  const comparable = roundForComparison(value);
  const isInRange = comparable >= min && comparable <= max && Math.abs(comparable) >= minMagnitude;
  return isInRange ? {value} : rejectField(path, 'outOfRange');
}

function combineOutcomes(outcomes) {
  return outcomes.some((outcome) => outcome.errors)
    ? {errors: outcomes.flatMap((outcome) => outcome.errors ?? [])}
    : {value: outcomes.map((outcome) => outcome.value ?? null)};
}

function validateNumber(field, input, path) {
  const {value, code} = parseNumber(input, {isInteger: field.type === 'integer'});
  if (code) {
    return rejectField(path, code);
  }
  if (field.step && !Number.isInteger(roundForComparison(value / field.step))) {
    return rejectField(path, 'outOfRange');
  }
  return checkRange(field, value, path);
}

function validateBoolean(field, input, path) {
  return typeof input === 'boolean' ? {value: input} : rejectField(path, 'outOfRange');
}

function validateChoice(field, input, path) {
  const option = field.options.find(({value}) => value === input || String(value) === input);
  return option ? {value: option.value} : rejectField(path, 'outOfRange');
}

function validateMultiChoice(field, input, path) {
  const optionValues = field.options.map((option) => option.value);
  if (!Array.isArray(input) || !input.every((value) => optionValues.includes(value))) {
    return rejectField(path, 'outOfRange');
  }
  return {value: optionValues.filter((value) => input.includes(value))};
}

function validateList(field, input, path) {
  if (!Array.isArray(input) || input.length < field.minItems || input.length > field.maxItems) {
    return rejectField(path, 'outOfRange');
  }
  const outcome = combineOutcomes(
    Array.from(input, (item, index) => validateField(field.items?.[index] ?? field.item, item, `${path}.${index}`)),
  );
  return outcome.value && sum(outcome.value) < field.minTotal ? rejectField(path, 'outOfRange') : outcome;
}

function validateEyeMean(field, input, path) {
  if (!isPlainObject(input)) {
    return validateNumber(field, input, path);
  }
  const outcome = combineOutcomes(EYES.map((eye) => validateField(field.item, input[eye], `${path}.${eye}`)));
  return outcome.errors ? outcome : checkRange(field, mean(outcome.value), path);
}

const VALIDATORS_BY_TYPE = {
  number: validateNumber,
  integer: validateNumber,
  boolean: validateBoolean,
  choice: validateChoice,
  multiChoice: validateMultiChoice,
  list: validateList,
  eyeMean: validateEyeMean,
};

/** Validates one input. Returns `{errors}` or `{value}`; the value of a blank optional field is undefined. */
export function validateField(field, input, path) {
  if (!isBlank(input)) {
    return VALIDATORS_BY_TYPE[field.type](field, input, path);
  }
  if (field.optional) {
    return {value: undefined};
  }
  const value = field.default ?? BLANK_VALUES_BY_TYPE[field.type];
  return value === undefined ? rejectField(path, 'required') : {value};
}

function findConflictingVariant(variants, inputs) {
  return variants.length > 1 ? variants.filter(({key}) => hasEntry(getFieldValue(inputs, key)))[1] : undefined;
}

function validateActiveField(field, {fields, inputs, values}) {
  const variants = listVariants(fields, field);
  const conflictingVariant = findConflictingVariant(variants, inputs);
  if (conflictingVariant) {
    return rejectField(conflictingVariant.key, 'inconsistent');
  }
  const resolvedField = field.requiredWith ? {...field, optional: !getFieldValue(values, field.requiredWith)} : field;
  const outcome = validateField(resolvedField, getFieldValue(inputs, field.key), field.key);
  if (field.conversionFactor && !outcome.errors) {
    return checkRange(variants[0], outcome.value * field.conversionFactor, field.alternativeTo);
  }
  return outcome;
}

/**
 * Validates `inputs` against an `inputsSchema`; docs/calculators.md describes the fields.
 * A key may be a path, such as `od.osmolarity`. Inputs that no active field names are dropped.
 *
 * @returns {{values: object, errors: {field: string, code: string}[]}} The parsed values of the valid fields, and the
 *   errors of the others in field order.
 */
export function validateInputs(fields, inputs) {
  const values = {};
  const errors = [];
  for (const field of listActiveFields(fields, inputs)) {
    const outcome = validateActiveField(field, {fields, inputs, values});
    if (outcome.errors) {
      errors.push(...outcome.errors);
    } else if (outcome.value !== undefined) {
      setFieldValue(values, field.conversionFactor ? field.alternativeTo : field.key, outcome.value);
    }
  }
  return {values, errors};
}

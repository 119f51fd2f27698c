import get from 'lodash/get';
import groupBy from 'lodash/groupBy';
import {memoizeByObject} from '../../../state/memoizeByObject';

const groupAlternatives = memoizeByObject((fields) => groupBy(fields, 'alternativeTo'));

export function isBlank(input) {
  return input == null || (typeof input === 'string' && input.trim() === '');
}

/** Returns whether `input`, or any member of a list or eye pair, holds a value. */
export function hasEntry(input) {
  return typeof input === 'object' && input !== null ? Object.values(input).some(hasEntry) : !isBlank(input);
}

/** Returns the primary field of `field` followed by its alternatives, such as weight in kg and in lb. */
export function listVariants(fields, field) {
  const primaryKey = field.alternativeTo ?? field.key;
  const alternatives = groupAlternatives(fields)[primaryKey];
  return alternatives ? [fields.find(({key}) => key === primaryKey), ...alternatives] : [field];
}

// The form selects a variant that has no entry yet by giving its key a blank value.
function selectVariant(variants, inputs) {
  if (variants.length === 1) {
    return variants[0];
  }
  return (
    variants.find(({key}) => hasEntry(get(inputs, key))) ??
    variants.find(({key}) => get(inputs, key) !== undefined) ??
    variants[0]
  );
}

/** Returns the fields that apply to `inputs`: those whose `when` holds, and one of each set of variants. */
export function listActiveFields(fields, inputs) {
  return fields
    .filter(({when}) => !when || get(inputs, when.key) === when.equals)
    .filter((field) => selectVariant(listVariants(fields, field), inputs) === field);
}

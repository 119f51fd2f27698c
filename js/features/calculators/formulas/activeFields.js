import groupBy from 'lodash/groupBy';
import {memoizeByObject} from '../../../state/memoizeByObject';
import {getFieldValue} from './fieldPaths';

const mapVariantsByField = memoizeByObject((fields) => {
  const alternativesByKey = groupBy(fields, 'alternativeTo');
  return new Map(
    fields.map((field) => {
      const primaryField = field.alternativeTo ? fields.find(({key}) => key === field.alternativeTo) : field;
      return [field, [primaryField, ...(alternativesByKey[primaryField.key] ?? [])]];
    }),
  );
});

export function isBlank(input) {
  return input == null || (typeof input === 'string' && input.trim() === '');
}

/** Returns whether `input`, or any member of a list or eye pair, holds a value. */
export function hasEntry(input) {
  return typeof input === 'object' && input !== null ? Object.values(input).some(hasEntry) : !isBlank(input);
}

/** Returns the primary field of `field`, one of `fields`, followed by its alternatives, such as weight in kg and in lb. */
export function listVariants(fields, field) {
  return mapVariantsByField(fields).get(field);
}

// The form selects a variant that has no entry yet by giving its key a blank value.
function selectVariant(variants, inputs) {
  if (variants.length === 1) {
    return variants[0];
  }
  return (
    variants.find(({key}) => hasEntry(getFieldValue(inputs, key))) ??
    variants.find(({key}) => getFieldValue(inputs, key) !== undefined) ??
    variants[0]
  );
}

/** Returns the fields that apply to `inputs`: those whose `when` holds, and one of each set of variants. */
export function listActiveFields(fields, inputs) {
  const variantsByField = mapVariantsByField(fields);
  return fields
    .filter(({when}) => !when || getFieldValue(inputs, when.key) === when.equals)
    .filter((field) => selectVariant(variantsByField.get(field), inputs) === field);
}

import range from 'lodash/range';
import reject from 'lodash/reject';
import sortBy from 'lodash/sortBy';
import {memoizeByObject} from '../../../../state/memoizeByObject';
import {EYES, validateInputs} from '../validateInputs';

export const NOT_APPLICABLE = 'na';

export function listExaminedEyes({excludedEye}) {
  return EYES.filter((eye) => eye !== excludedEye);
}

/** Returns the answers that a questionnaire item accepts. */
export function listItemAnswers({min, max, allowsNotApplicable}) {
  return [...range(min, max + 1), ...(allowsNotApplicable ? [NOT_APPLICABLE] : [])];
}

function expandListItem(item) {
  return item.allowsNotApplicable
    ? {type: 'choice', optional: true, options: listItemAnswers(item).map((value) => ({value}))}
    : {...item, optional: true};
}

const expandByExcludedEye = memoizeByObject((inputsSchema) => {
  const fields = inputsSchema
    .map((field) => ({
      ...field,
      optional: field.default === undefined,
      item: field.item && expandListItem(field.item),
      items: field.items?.map(expandListItem),
    }))
    .flatMap((field) => (field.isPerEye ? EYES.map((eye) => ({...field, eye, key: `${eye}.${field.key}`})) : field));
  return {none: fields, od: reject(fields, {eye: 'od'}), os: reject(fields, {eye: 'os'})};
});

/**
 * Converts the definition's fields to those of `validateInputs`. A field without a default is optional, as is each
 * list item, and an `isPerEye` field becomes one field for each examined eye, such as `od.osmolarity`.
 */
export function expandFields(inputsSchema, {excludedEye}) {
  return expandByExcludedEye(inputsSchema)[EYES.includes(excludedEye) ? excludedEye : 'none'];
}

/** Like `validateInputs`, with the errors in ASCII order of their field paths. */
export function validateDryEyeInputs(inputsSchema, inputs) {
  const {values, errors} = validateInputs(expandFields(inputsSchema, inputs), inputs);
  return {values, errors: sortBy(errors, 'field')};
}

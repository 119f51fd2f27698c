import pick from 'lodash/pick';
import {TEXT_FIELD_NAMES} from './itemFields';
import {createItemValues} from './itemValues';

export const ITEM_DRAFT_PREFIX = 'item:';

const UNKNOWN_TEXT = {title: null, summary: null, bodyMd: null};

/** Returns the values that a form starts with: the ItemValues of item, and under `base` a copy to compare them to. */
export function createFormValues(item) {
  return {...createItemValues(item), base: createItemValues(item)};
}

/** Returns the form values of a ContributionReview. Their `base` has the text that the author started from. */
export function createSuggestedValues({contribution, base, current, isOutdated}) {
  const currentValues = createItemValues(current ?? {kind: contribution.kind});
  return {
    ...currentValues,
    ...pick(contribution, TEXT_FIELD_NAMES),
    base: isOutdated ? {...currentValues, ...(base ?? UNKNOWN_TEXT)} : currentValues,
  };
}

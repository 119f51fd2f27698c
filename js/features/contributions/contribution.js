import pick from 'lodash/pick';
import {z} from 'zod';
import {createTextSchema} from '../../api/validation';
import {TEXT_FIELD_NAMES} from '../editor/items/itemFields';
import {createFieldShape} from '../editor/items/itemSchema';

export const CONTRIBUTION_DRAFT_PREFIX = 'contribution:';
export const CONTRIBUTION_FIELD_NAMES = [...TEXT_FIELD_NAMES, 'comment'];

/** Returns the draft identifier of an edit of itemId or, without one, of a new item. */
export const getContributionDraftId = (itemId = '') => CONTRIBUTION_DRAFT_PREFIX + itemId;

export const getContributionTypeKey = ({baseVersion}) =>
  baseVersion ? 'editor.contributions.edit' : 'editor.items.create';

export const contributionSchema = z.looseObject({
  ...createFieldShape(TEXT_FIELD_NAMES),
  comment: createTextSchema({max: 1000}),
});

/** Returns the API's ContributionRequest without its id. A draft keeps the version that it was started on. */
export function createContributionPayload(itemId, values) {
  const subject = itemId ? {itemId, baseVersion: values.version} : {};
  return {...subject, ...pick(values, 'kind', CONTRIBUTION_FIELD_NAMES)};
}

import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {listItemIdsForCondition} from '../../database/contentItems';
import {findListEntries} from '../../database/listEntries';
import {createCalculatorTargetId} from '../../database/targetIds';
import {readImageDataUri} from '../../services/images';

// The kinds that "Related" lists, in order. Dictionary terms and acronyms would crowd it.
const RELATED_KINDS = [
  'wiki',
  'calculator',
  'workup',
  'treatment',
  'code',
  'education',
  'symptomCard',
  'atlas',
  'diagram',
  'gene',
  'mnemonic',
];
// Each plate is embedded in the document. Further ones are listed under "Related".
const MAX_PLATE_COUNT = 4;

async function readImageUris(services, mediaKeys) {
  const results = await Promise.allSettled(mediaKeys.map(async (key) => [key, await readImageDataUri(services, key)]));
  return Object.fromEntries(results.filter(({status}) => status === 'fulfilled').map(({value}) => value));
}

/** Resolves to item with its plates, related entries and the data URIs of the images that are stored. */
export async function loadArticle(services, item) {
  const {conditionIds = [], calculatorIds = [], icd10Families = []} = item.details;
  const entries = await findListEntries(
    services.database,
    uniq([
      ...conditionIds,
      ...calculatorIds.map(createCalculatorTargetId),
      ...icd10Families.map((code) => `icd10:${code}`),
      ...(await listItemIdsForCondition(services.database, item.id)),
    ]),
  );
  const [atlasEntries, otherEntries] = partition(entries, {kind: 'atlas'});
  // A plate whose first condition is this one comes before those that only mention it.
  const allPlates = sortBy(atlasEntries, ({details}) => details.conditionIds?.indexOf(item.id));
  const plates = allPlates.slice(0, MAX_PLATE_COUNT);
  const relatedEntries = sortBy(
    [...otherEntries, ...allPlates.slice(MAX_PLATE_COUNT)].filter(({kind}) => RELATED_KINDS.includes(kind)),
    ({kind}) => RELATED_KINDS.indexOf(kind),
  );
  const imageUris = await readImageUris(services, [...item.mediaKeys, ...plates.map(({details}) => details.imageKey)]);
  return {item, plates, relatedEntries, imageUris};
}

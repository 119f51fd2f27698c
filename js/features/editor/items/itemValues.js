import uuid from 'react-native-uuid';
import compact from 'lodash/compact';
import deburr from 'lodash/deburr';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import {marked} from 'marked';
import {ITEM_FIELDS, listFieldNames, TEXT_FIELD_NAMES} from './itemFields';

/**
 * An item as a form holds it: its `kind`, its `version` (0 for a new item) and a value for each of ITEM_FIELDS. No value
 * is undefined, so a stored draft reads back equal.
 *
 * @typedef {Record<string, unknown>} ItemValues
 */

const PICTURE_KEYS = ['imageKey', 'thumbnailKey', 'width', 'height'];
const TOP_LEVEL_NAMES = [...TEXT_FIELD_NAMES, 'aliases', 'tags'];
const MAX_SLUG_LENGTH = 100;
// Every other kind is its own prefix.
const ID_PREFIXES = {wiki: '', drug: '', atlas: 'plate', education: 'patient', symptomCard: 'symptom'};

function createEmptyValue({type, isList}) {
  if (isList) {
    return [];
  }
  return type === 'text' ? '' : null;
}

/** Returns the ItemValues of a content item, or of any part of one that has a kind. */
export function createItemValues({kind, version = 0, details = {}, ...item}) {
  const storedValues = {...item, ...details, picture: details.imageKey && pick(details, PICTURE_KEYS)};
  return {kind, version, ...mapValues(ITEM_FIELDS, (field, name) => storedValues[name] ?? createEmptyValue(field))};
}

export function listChangedFields(before, after) {
  const normalizeValue = (value) => (typeof value === 'string' ? value.trim() : value);
  return listFieldNames(after.kind).filter(
    (name) => !isEqual(normalizeValue(before[name]), normalizeValue(after[name])),
  );
}

/** Returns the API's ItemDraft. It keeps each of publishedDetails that this version of the app has no field for. */
export function createItemDraft(values, publishedDetails = {}) {
  const {picture, ...details} = omit(pick(values, listFieldNames(values.kind)), TOP_LEVEL_NAMES);
  return {
    baseVersion: values.version,
    kind: values.kind,
    ...pick(values, TOP_LEVEL_NAMES),
    details: {
      ...omit(publishedDetails, [...Object.keys(ITEM_FIELDS), ...PICTURE_KEYS]),
      ...omitBy(details, (value) => value === null || value.length === 0),
      ...picture,
    },
  };
}

function listBodyImageKeys(bodyMd) {
  const keys = [];
  marked.walkTokens(marked.lexer(bodyMd), (token) => token.type === 'image' && keys.push(token.href));
  return keys;
}

/** Returns the content item that publishing values at the timestamp updatedAt would produce. */
export function createPreviewItem(id, values, updatedAt) {
  const draft = createItemDraft(values);
  return {...draft, id, mediaKeys: listBodyImageKeys(draft.bodyMd), reviewStatus: 'unreviewed', updatedAt};
}

/** Returns the identifier of a new item: a slug of its title, or a random one if that has no Latin letter or digit. */
export function createItemId({kind, title}) {
  const words = deburr(title)
    .toLowerCase()
    .replace(/['’]/g, '')
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g);
  return compact([ID_PREFIXES[kind] ?? kind, ...(words ?? [uuid.v4()])]).join('-');
}

import {t} from 'i18next';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import {z} from 'zod';
import {createTextSchema} from '../../../api/validation';
import {ITEM_FIELDS, ITEM_KINDS, listFieldNames} from './itemFields';

const SCHEME_PATTERN = /^[a-z]+:\/\//i;
const WEB_URL_PATTERN = /^https?:\/\/[^\s/.@]+\.[^\s/@]+(\/\S*)?$/;

function completeScheme(url) {
  return SCHEME_PATTERN.test(url) ? url.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase()) : `https://${url}`;
}

/** Returns the schema of a web address, which may be typed without "https://". */
export function createUrlSchema(max) {
  return z
    .string()
    .trim()
    .overwrite(completeScheme)
    .regex(WEB_URL_PATTERN, {error: () => t('editor.validation.url')})
    .pipe(createTextSchema({max}));
}

// The server refuses an empty text in a record, so an optional column is absent instead.
function createColumnSchema(column) {
  const schema = createFieldSchema(column);
  return column.isRequired ? schema : schema.transform((text) => text || undefined).optional();
}

function createFieldSchema({type, max, columns, isList, isRequired, isUrl, minCount = 1, maxCount = Infinity}) {
  if (type === 'text') {
    return isUrl ? createUrlSchema(max) : createTextSchema({min: isRequired ? 1 : 0, max});
  }
  if (!isList) {
    const messageKey = type === 'choice' ? 'editor.validation.choice' : 'editor.validation.image';
    return z.any().refine((value) => !isRequired || value !== null, {error: () => t(messageKey)});
  }
  const textSchema = type === 'texts' ? createTextSchema({min: 1, max}) : z.string();
  return z
    .array(columns ? z.looseObject(mapValues(columns, createColumnSchema)) : textSchema)
    .refine(({length}) => !isRequired || length >= minCount, {
      error: () => t('editor.validation.tooFew', {count: minCount}),
    })
    .refine(({length}) => length <= maxCount, {error: () => t('editor.validation.tooMany', {max: maxCount})});
}

/** Returns the zod shape of the item fields `names`. */
export const createFieldShape = (names) => mapValues(pick(ITEM_FIELDS, names), createFieldSchema);

/** Validates the fields of the values' kind, and passes the rest through. */
export const itemSchema = z.discriminatedUnion(
  'kind',
  ITEM_KINDS.map((kind) => z.looseObject({kind: z.literal(kind), ...createFieldShape(listFieldNames(kind))})),
);

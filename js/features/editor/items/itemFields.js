import taxonomy from '../../../../content/taxonomy.json';
import {createCalculatorTargetId} from '../../../database/targetIds';

const MAX_DETAIL_LENGTH = 300;

const defineText = (options) => ({type: 'text', max: MAX_DETAIL_LENGTH, isRequired: true, ...options});
const defineUrl = () => defineText({max: 2000, isUrl: true});
const defineChoice = (group, options) => ({
  type: 'choice',
  values: taxonomy[group],
  labelGroup: `taxonomy.${group}`,
  isRequired: true,
  ...options,
});
// A stored identifier becomes a target identifier when targetPrefix is put before it.
const defineEntries = (kind, options) => ({type: 'entry', kind, targetPrefix: '', isList: true, ...options});

/** Every field of a content item, whatever its kind. A list is [] when empty, a text '' and any other value null. */
export const ITEM_FIELDS = {
  title: defineText({max: 120}),
  summary: defineText({max: 300, isMultiline: true}),
  bodyMd: {type: 'text', max: 50_000},
  aliases: {type: 'texts', isList: true, max: 120, maxCount: 50},
  tags: {type: 'texts', isList: true, max: 60, maxCount: 50, isLowercase: true},
  subspecialty: defineChoice('subspecialties'),
  urgency: defineChoice('urgencies'),
  icd10Families: defineEntries('code', {targetPrefix: 'icd10:', isRequired: true}),
  drugGroup: defineChoice('drugGroups'),
  drugClass: defineText(),
  brands: {type: 'texts', isList: true, max: 120, maxCount: 50},
  capColor: defineChoice('capColors', {isRequired: false}),
  picture: {type: 'picture', isRequired: true},
  labels: {
    type: 'labels',
    isList: true,
    isRequired: true,
    columns: {text: defineText(), description: defineText({isRequired: false, isMultiline: true})},
  },
  credit: defineText(),
  region: defineChoice('regions'),
  modality: defineChoice('modalities'),
  eye: defineChoice('eyes', {values: ['OD', 'OS', 'OU']}),
  lookAlikeIds: defineEntries('atlas'),
  normalPlateId: defineEntries('atlas', {isList: false}),
  nextGradeId: defineEntries('atlas', {isList: false}),
  inheritance: defineChoice('inheritancePatterns', {isList: true}),
  locus: defineText(),
  letters: {
    type: 'records',
    isList: true,
    isRequired: true,
    minCount: 2,
    columns: {letter: defineText({max: 12}), text: defineText({isMultiline: true})},
  },
  url: defineUrl(),
  publisher: defineText(),
  visionTest: defineChoice('visionTests', {labelGroup: 'editor.visionTests', isRequired: false}),
  normalImageKey: {type: 'image', isRequired: true},
  affectedImageKey: {type: 'image', isRequired: true},
  conditionIds: defineEntries('wiki'),
  calculatorIds: defineEntries('calculator', {targetPrefix: createCalculatorTargetId('')}),
  sources: {type: 'records', isList: true, columns: {title: defineText({isMultiline: true}), url: defineUrl()}},
  thumbnailKey: {type: 'image', isThumbnail: true},
};

export const TEXT_FIELD_NAMES = ['title', 'summary', 'bodyMd'];

const PICTURE_FIELD_NAMES = ['picture', 'labels', 'credit', 'region'];

const OWN_FIELD_NAMES_BY_KIND = {
  wiki: ['subspecialty', 'urgency', 'icd10Families'],
  drug: ['drugGroup', 'drugClass', 'brands', 'capColor'],
  workup: ['subspecialty', 'urgency'],
  treatment: ['subspecialty', 'urgency'],
  atlas: [...PICTURE_FIELD_NAMES, 'modality', 'eye', 'lookAlikeIds', 'normalPlateId', 'nextGradeId'],
  diagram: PICTURE_FIELD_NAMES,
  term: [],
  acronym: [],
  eponym: [],
  gene: ['inheritance', 'locus'],
  mnemonic: ['letters'],
  journal: ['url', 'publisher'],
  education: ['visionTest'],
  symptomCard: ['normalImageKey', 'affectedImageKey', 'urgency'],
};

export const ITEM_KINDS = Object.keys(OWN_FIELD_NAMES_BY_KIND);

export const isPictureKind = (kind) => OWN_FIELD_NAMES_BY_KIND[kind].includes('picture');

/** Returns the fields of kind other than its text, in form order. A picture brings its own thumbnail. */
export function listDetailFieldNames(kind) {
  const commonNames = ['aliases', 'tags', 'conditionIds', 'calculatorIds', 'sources'];
  return [...OWN_FIELD_NAMES_BY_KIND[kind], ...commonNames, ...(isPictureKind(kind) ? [] : ['thumbnailKey'])];
}

export const listFieldNames = (kind) => [...TEXT_FIELD_NAMES, ...listDetailFieldNames(kind)];

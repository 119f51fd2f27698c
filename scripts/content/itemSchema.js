import mapValues from 'lodash/mapValues.js';
import {z} from 'zod';
import taxonomy from '../../content/taxonomy.json' with {type: 'json'};

const text = z.string().trim().min(1);
const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be a lowercase slug');
const httpUrl = z.url({protocol: /^https?$/});
const fraction = z.number().min(0).max(1);
const subspecialty = z.enum(taxonomy.subspecialties);
const urgency = z.enum(taxonomy.urgencies);
const region = z.enum(taxonomy.regions);

// x and y locate the finding, as fractions of the image's width and height.
const label = z.strictObject({text, description: text.optional(), x: fraction, y: fraction});

const commonDetails = {
  sources: z.array(z.strictObject({title: text, url: httpUrl})).optional(),
  conditionIds: z.array(slug).optional(),
  calculatorIds: z.array(text).optional(),
  thumbnailKey: text.optional(),
};

const labeledImageDetails = {
  region,
  imageKey: text,
  thumbnailKey: text,
  width: z.int().positive(),
  height: z.int().positive(),
  credit: text,
  labels: z.array(label).min(1),
};

const detailsByKind = {
  wiki: {subspecialty, urgency, icd10Families: z.array(text).min(1)},
  drug: {
    drugGroup: z.enum(taxonomy.drugGroups),
    drugClass: text,
    brands: z.array(text).default([]),
    capColor: z.enum(taxonomy.capColors).optional(),
  },
  workup: {subspecialty, urgency},
  treatment: {subspecialty, urgency},
  atlas: {
    ...labeledImageDetails,
    modality: z.enum(taxonomy.modalities),
    eye: z.enum(['OD', 'OS', 'OU']),
    lookAlikeIds: z.array(slug).default([]),
    normalPlateId: slug.optional(),
    nextGradeId: slug.optional(),
  },
  diagram: labeledImageDetails,
  term: {},
  acronym: {},
  eponym: {},
  gene: {inheritance: z.array(z.enum(taxonomy.inheritancePatterns)).min(1), locus: text},
  mnemonic: {letters: z.array(z.strictObject({letter: text, text})).min(2)},
  journal: {url: httpUrl, publisher: text},
  education: {visionTest: z.enum(taxonomy.visionTests).optional()},
  symptomCard: {normalImageKey: text, affectedImageKey: text, urgency},
};

export const detailsSchemaByKind = mapValues(detailsByKind, (details) =>
  z.strictObject({...commonDetails, ...details}),
);

const PATIENT_FACING_KINDS = ['education', 'symptomCard'];

const baseSchema = z.looseObject({
  id: slug,
  title: text.max(120),
  summary: text.max(300),
  aliases: z.array(text.max(120)).default([]),
  tags: z.array(text.max(60)).default([]),
  body: z.string().trim().default(''),
  version: z.int().positive().default(1),
  updated: z.iso.date(),
  reviewStatus: z.enum(['unreviewed', 'reviewed']).default('unreviewed'),
});

/**
 * Converts one source record to a ContentItem without mediaKeys. Keys outside the base fields become `details`.
 * Throws a ZodError for a missing, unknown or invalid key.
 */
export function parseContentItem(kind, record) {
  const {id, title, summary, aliases, tags, body, version, updated, reviewStatus, ...details} =
    baseSchema.parse(record);
  return {
    id,
    kind,
    title,
    summary,
    aliases,
    tags,
    bodyMd: body,
    details: detailsSchemaByKind[kind].parse(details),
    patientFacing: PATIENT_FACING_KINDS.includes(kind),
    reviewStatus,
    version,
    updatedAt: `${updated}T00:00:00Z`,
  };
}

// A search entry's id is partitionId * 2^42 + rank * 2^32 + sequence, so that a partition's matches in docid order
// are its best matches first. The fields are multiplied because JavaScript shifts are 32-bit.
const RANK_FACTOR = 2 ** 32;
const PARTITION_FACTOR = 2 ** 42;
const RANK_COUNT = PARTITION_FACTOR / RANK_FACTOR;

// Each field has a block of ranks, in which shorter entries come first. A label is a code's official title.
const FIELDS = ['title', 'alias', 'label', 'summary', 'body'];
const RANKS_PER_FIELD = 200;

/** Selects titles and aliases. It must equal the condition of the search_entry_name index. */
export const NAME_ENTRY_CONDITION = `(id >> 32) & ${RANK_COUNT - 1} < ${FIELDS.indexOf('label') * RANKS_PER_FIELD}`;

/** Selects the entries whose text affects the cost of a match. */
export const SHORT_ENTRY_CONDITION = `(id >> 32) & ${RANK_COUNT - 1} < ${FIELDS.indexOf('summary') * RANKS_PER_FIELD}`;

/** A partition's id is its index. The ids are stored, so append new partitions. */
export const PARTITIONS = [
  'wiki',
  'calculator',
  'drug',
  'workup',
  'treatment',
  'term',
  'acronym',
  'eponym',
  'gene',
  'atlas',
  'diagram',
  'mnemonic',
  'education',
  'symptomCard',
  'journal',
  'icd10Eye',
  'icd9Eye',
  'icd10Other',
  'icd9Other',
];

/** Returns an entry's id without its sequence. */
export function encodeBaseId(partitionId, {field, text}) {
  const rank = FIELDS.indexOf(field) * RANKS_PER_FIELD + Math.min(text.length, RANKS_PER_FIELD - 1);
  return partitionId * PARTITION_FACTOR + rank * RANK_FACTOR;
}

export function decodeEntryId(id) {
  const rank = Math.floor(id / RANK_FACTOR) % RANK_COUNT;
  return {partition: PARTITIONS[Math.floor(id / PARTITION_FACTOR)], field: FIELDS[Math.floor(rank / RANKS_PER_FIELD)]};
}

// A search entry's id is partitionId * 2^40 + rank * 2^32 + sequence, so that a partition's matches in docid order
// are its best matches first. The fields are multiplied because JavaScript shifts are 32-bit.
const RANK_FACTOR = 2 ** 32;
const PARTITION_FACTOR = 2 ** 40;
const RANK_COUNT = PARTITION_FACTOR / RANK_FACTOR;

// Titles take ranks 0-126 and aliases 127-253, shortest first.
const MAX_RANKED_LENGTH = 126;
const FIRST_ALIAS_RANK = 127;
const SUMMARY_RANK = 254;
const BODY_RANK = 255;

/** Selects titles and aliases. It must equal the condition of the search_entry_name index. */
export const NAME_ENTRY_CONDITION = `(id >> 32) & 255 < ${SUMMARY_RANK}`;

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

function getRank(field, text) {
  const lengthRank = Math.min(text.length, MAX_RANKED_LENGTH);
  return {title: lengthRank, alias: FIRST_ALIAS_RANK + lengthRank, summary: SUMMARY_RANK, body: BODY_RANK}[field];
}

/** @param {{field: 'title' | 'alias' | 'summary' | 'body', text: string}} entry */
export function encodeEntryId(partitionId, {field, text}, sequence) {
  return partitionId * PARTITION_FACTOR + getRank(field, text) * RANK_FACTOR + sequence;
}

function getField(rank) {
  if (rank < SUMMARY_RANK) {
    return rank < FIRST_ALIAS_RANK ? 'title' : 'alias';
  }
  return rank === SUMMARY_RANK ? 'summary' : 'body';
}

export function decodeEntryId(id) {
  return {
    partition: PARTITIONS[Math.floor(id / PARTITION_FACTOR)],
    field: getField(Math.floor(id / RANK_FACTOR) % RANK_COUNT),
  };
}

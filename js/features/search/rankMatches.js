import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import {decodeEntryId} from '../../database/search/entryIds';

// A match costs the sum of how it matches and which partition it is in. The lowest cost is shown first.
const MATCH_COSTS = {
  exactTitle: 0,
  exactAlias: 9,
  titleWords: 10,
  aliasWords: 20,
  titlePrefix: 24,
  aliasPrefix: 40,
  // The query has a complete name and further words. Each word of the name lowers the cost.
  containedName: 90,
  summary: 110,
  body: 300,
};
const CONTAINED_WORD_BONUS = 6;

// A condition with the query in its title comes before a dictionary term that equals the query.
const PARTITION_COSTS = {
  wiki: 0,
  drug: 0,
  calculator: 1,
  workup: 11,
  treatment: 11,
  term: 12,
  acronym: 12,
  eponym: 12,
  gene: 12,
  atlas: 13,
  diagram: 13,
  mnemonic: 14,
  education: 22,
  symptomCard: 22,
  journal: 15,
  icd10Eye: 150,
  icd9Eye: 180,
  icd10Other: 400,
  icd9Other: 430,
};
const EYE_CODE_PARTITIONS = ['icd10Eye', 'icd9Eye'];
export const OTHER_CODE_PARTITIONS = ['icd10Other', 'icd9Other'];
const CODE_TOKEN_PATTERN = /^([a-z]\d[\da]|\d{3})/;

/** A result group is one kind of content, `code` (eye care) or `otherCode`. */
function getGroupName(partition) {
  if (EYE_CODE_PARTITIONS.includes(partition)) {
    return 'code';
  }
  return OTHER_CODE_PARTITIONS.includes(partition) ? 'otherCode' : partition;
}

function getMatchCost({text, field, isContained}, {name, tokens}) {
  if (field === 'summary' || field === 'body') {
    return MATCH_COSTS[field];
  }
  const isTitle = field !== 'alias';
  const words = text.split(' ');
  if (text === name) {
    return isTitle ? MATCH_COSTS.exactTitle : MATCH_COSTS.exactAlias;
  }
  if (isContained) {
    return MATCH_COSTS.containedName - CONTAINED_WORD_BONUS * words.length;
  }
  if (tokens.every((token) => words.includes(token))) {
    return isTitle ? MATCH_COSTS.titleWords : MATCH_COSTS.aliasWords;
  }
  return isTitle ? MATCH_COSTS.titlePrefix : MATCH_COSTS.aliasPrefix;
}

function getPartitionCost(partition, {tokens}) {
  const isCodeQuery = EYE_CODE_PARTITIONS.includes(partition) && CODE_TOKEN_PATTERN.test(tokens[0]);
  return PARTITION_COSTS[partition] - (isCodeQuery ? PARTITION_COSTS.icd10Eye : 0);
}

/** Scores a search_entry row for one spelling of the query. isContained marks a name that is part of the query. */
export function createMatch({id, target_id: targetId, text}, spelling, isContained) {
  const {partition, field} = decodeEntryId(id);
  const cost = getMatchCost({text, field, isContained}, spelling) + getPartitionCost(partition, spelling);
  return {id, targetId, groupName: getGroupName(partition), isContained, field, isExact: text === spelling.name, cost};
}

/** Returns {name, targetIds, strongMatchCount} for each result group, best group and best target first. */
export function groupMatches(matches) {
  const rankedMatches = uniqBy(
    [...matches].sort((first, second) => first.cost - second.cost || first.id - second.id),
    'targetId',
  );
  return Object.entries(groupBy(rankedMatches, 'groupName')).map(([name, groupedMatches]) => ({
    name,
    targetIds: groupedMatches.map(({targetId}) => targetId),
    strongMatchCount: groupedMatches.filter(({field}) => field !== 'body').length,
  }));
}

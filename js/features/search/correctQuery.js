import {distance as getLevenshteinDistance} from 'fastest-levenshtein';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import {PARTITIONS} from '../../database/search/entryIds';
import {CORRECTABLE_WORD_PATTERN} from '../../database/search/searchData';
import {normalizeWord, splitWords, tokenizeText} from '../../database/search/tokenize';
import {MAX_QUERY_LENGTH, MAX_TOKEN_COUNT} from './parseQuery';
import {OTHER_CODE_PARTITIONS} from './rankMatches';
import {countMatchingEntries, findNamedEntries, listTermsByInitial, listTermsContaining} from './searchRepository';

const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_WORD_LENGTH = 32;
const MAX_CANDIDATE_COUNT = 6;
const FREQUENCY_ENTRY_LIMIT = 10;
// Without this weight, the codes outside eye care would turn "retnal" into "renal".
const EYE_CARE_WEIGHT = 100;

const swapLetters = (word, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2);

// An edit can break only one of the pieces, which are a letter apart, so a near term contains at least one of them.
function splitIntoPieces(word, maxDistance) {
  const getBoundary = (index) => Math.round((index * (word.length + 1)) / (maxDistance + 1));
  return range(maxDistance + 1).map((index) => word.slice(getBoundary(index), getBoundary(index + 1) - 1));
}

// Returns the terms nearest to word within maxDistance edits. A transposition counts as one edit.
function findNearestTerms(word, terms, maxDistance, getDistance) {
  const transpositions = range(word.length - 1).map((index) => swapLetters(word, index));
  const candidates = terms
    .filter((term) => getDistance(word, term) <= maxDistance + 1)
    .map((term) => ({
      term,
      distance: Math.min(getDistance(word, term), ...transpositions.map((text) => 1 + getDistance(text, term))),
    }));
  const nearestDistance = Math.min(maxDistance, ...candidates.map(({distance}) => distance));
  return candidates.filter(({distance}) => distance === nearestDistance).map(({term}) => term);
}

// The distance from an unfinished word to the start of term.
function getPrefixDistance(word, term) {
  return Math.min(...[-1, 0, 1].map((offset) => getLevenshteinDistance(word, term.slice(0, word.length + offset))));
}

async function findMisspelledTerms(database, word) {
  const maxDistance = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const terms = await listTermsContaining(database, splitIntoPieces(word, maxDistance), {
    minLength: word.length - maxDistance,
    maxLength: word.length + maxDistance,
  });
  return findNearestTerms(word, terms, maxDistance, getLevenshteinDistance);
}

async function findUnfinishedTerms(database, word) {
  return findNearestTerms(word, await listTermsByInitial(database, word[0], word.length), 1, getPrefixDistance);
}

// "pinkeye" is the name "pink eye".
async function findUnspacedNames(database, word) {
  const names = range(2, word.length - 1).map((index) =>
    tokenizeText(`${word.slice(0, index)} ${word.slice(index)}`).join(' '),
  );
  return (await findNamedEntries(database, names)).slice(0, 1).map(({text}) => text);
}

async function getFrequency(database, word, entryLimit) {
  const counts = await countMatchingEntries(database, [normalizeWord(word)], {partitions: PARTITIONS, entryLimit});
  return sumBy(
    counts,
    ({partition, entryCount}) => entryCount * (OTHER_CODE_PARTITIONS.includes(partition) ? 1 : EYE_CARE_WEIGHT),
  );
}

async function findMostFrequentTerm(database, terms) {
  const candidates = await Promise.all(
    terms
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(async (term) => ({term, frequency: await getFrequency(database, term, FREQUENCY_ENTRY_LIMIT)})),
  );
  return maxBy(candidates, 'frequency').term;
}

async function correctWord(database, word) {
  const isCorrectable = CORRECTABLE_WORD_PATTERN.test(word) && word.length <= MAX_WORD_LENGTH;
  if (!isCorrectable || (await getFrequency(database, word, 1)) > 0) {
    return word;
  }
  for (const findCandidates of [findUnspacedNames, findMisspelledTerms, findUnfinishedTerms]) {
    const candidates = await findCandidates(database, word);
    if (candidates.length > 0) {
      return candidates.length === 1 ? candidates[0] : findMostFrequentTerm(database, candidates);
    }
  }
  return word;
}

/** Resolves to text with each word that matches nothing replaced by the nearest known one, or null if none changed. */
export async function correctQuery(database, text) {
  const words = splitWords(text.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_TOKEN_COUNT);
  const correctedText = (await Promise.all(words.map((word) => correctWord(database, word)))).join(' ');
  return correctedText === words.join(' ') ? null : correctedText;
}

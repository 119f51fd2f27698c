import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import {joinCompoundWords, tokenizeText} from '../../database/search/tokenize';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 300;
export const MAX_TOKEN_COUNT = 8;

const STOP_WORDS = new Set(
  'a after an and are at do for from how in is my of on or over the to vs what when with'.split(' '),
);
const GENERIC_WORDS = new Set(['eye', 'ocular']);

// The last token is kept, because it may be the start of a longer word.
function removeStopWords(tokens) {
  return tokens.filter((token, index) => index === tokens.length - 1 || !STOP_WORDS.has(token));
}

// Every run of consecutive tokens: "timolol side effects" contains the name "timolol".
function listPhrases(tokens) {
  return tokens
    .flatMap((_, start) => tokens.slice(start).map((__, offset) => tokens.slice(start, start + offset + 1).join(' ')))
    .filter((phrase) => phrase.length >= MIN_QUERY_LENGTH && !STOP_WORDS.has(phrase) && !GENERIC_WORDS.has(phrase));
}

function createSpellings(tokenLists) {
  const spellings = tokenLists.map((tokens) => ({
    name: tokens.join(' '),
    tokens: uniq(removeStopWords(tokens)).slice(0, MAX_TOKEN_COUNT),
    phrases: uniq([tokens.join(' '), ...listPhrases(tokens.slice(0, MAX_TOKEN_COUNT))]),
  }));
  return uniqBy(spellings, 'name').filter(({tokens}) => tokens.length > 0);
}

/**
 * Returns the spellings of text to search for (as typed, and with compounds joined), each with:
 * `name`, the normalized text; `tokens`, which an entry must all have as prefixes; `phrases`, looked up as names.
 */
export function parseQuery(text) {
  const limitedText = text.slice(0, MAX_QUERY_LENGTH);
  return createSpellings([limitedText, joinCompoundWords(limitedText)].map(tokenizeText));
}

/** Returns the spellings that have a word such as "eye", which names often leave out, without that word. */
export function removeGenericWords(spellings) {
  const affectedSpellings = spellings.filter(({tokens}) => tokens.some((token) => GENERIC_WORDS.has(token)));
  return createSpellings(affectedSpellings.map(({tokens}) => tokens.filter((token) => !GENERIC_WORDS.has(token))));
}

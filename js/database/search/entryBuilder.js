import memoize from 'lodash/memoize';
import uniqBy from 'lodash/uniqBy';
import {joinCompoundWords, normalizeWord, splitWords} from './tokenize';

/**
 * Returns createEntries(document), which gives the {field, text} entries of a document, and the set `vocabulary`, which
 * collects the words outside the documents' bodies.
 */
export function createEntryBuilder() {
  const vocabulary = new Set();
  const getToken = memoize(normalizeWord);
  getToken.cache = new Map();

  // Returns the tokens of text as written and, where that differs, with its compounds joined.
  function tokenizeSpellings(text) {
    const joinedText = joinCompoundWords(text);
    return (joinedText === text ? [text] : [text, joinedText]).map((spelling) => {
      const words = splitWords(spelling);
      words.forEach((word) => vocabulary.add(word));
      return words.map(getToken);
    });
  }

  const createNameEntries = (field, name) => tokenizeSpellings(name).map((tokens) => ({field, text: tokens.join(' ')}));

  const createTokenEntry = (field, tokenLists) => ({field, text: [...new Set([].concat(...tokenLists))].join(' ')});

  function createEntries({title, aliases, label, summary, body}) {
    const nameEntries = uniqBy(
      [...createNameEntries('title', title), ...aliases.flatMap((alias) => createNameEntries('alias', alias))],
      'text',
    );
    if (label !== undefined) {
      return [...nameEntries, createTokenEntry('label', tokenizeSpellings(label))];
    }
    // Each broader entry repeats the narrower ones, so that a query can take its words from several fields.
    const summaryTokenLists = [...nameEntries.map(({text}) => text.split(' ')), ...tokenizeSpellings(summary)];
    const bodyTokens = splitWords(body).map(getToken);
    return [
      ...nameEntries,
      createTokenEntry('summary', summaryTokenLists),
      ...(bodyTokens.length > 0 ? [createTokenEntry('body', [...summaryTokenLists, bodyTokens])] : []),
    ];
  }

  return {createEntries, vocabulary};
}

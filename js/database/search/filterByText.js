import {listItemAliases} from './documents';
import {joinCompoundWords, tokenizeText} from './tokenize';

const tokenizeSpellings = (text) => tokenizeText(`${text} ${joinCompoundWords(text)}`);

const hasPrefixes = (words, prefixes) => prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));

/** The text that a list of content items is filtered by. */
export function getItemFilterText(item) {
  return [item.title, item.summary, item.details.drugClass, ...item.tags, ...listItemAliases(item)].join(' ');
}

/** Returns filterItems(query) for a list in memory. It matches word prefixes, as the search index does. */
export function createTextFilter(items, getText = getItemFilterText) {
  let wordLists;
  return function filterItems(query) {
    const spellings = [query, joinCompoundWords(query)].map(tokenizeText);
    if (spellings[0].length === 0) {
      return items;
    }
    wordLists ??= items.map((item) => tokenizeSpellings(getText(item)));
    return items.filter((_, index) => spellings.some((tokens) => hasPrefixes(wordLists[index], tokens)));
  };
}

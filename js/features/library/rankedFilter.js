import sortBy from 'lodash/sortBy';
import {createTextFilter} from '../../database/search/filterByText';

/** Like createTextFilter, ordered by match: exact title, exact alias, title prefix, title words, then other text. */
export function createRankedFilter(items, {getTitle = ({title}) => title, getText} = {}) {
  const filterByText = createTextFilter(items, getText);
  const filterByTitle = createTextFilter(items, getTitle);
  return function filterItems(query) {
    const lowercaseQuery = query.trim().toLowerCase();
    const titleMatches = new Set(filterByTitle(query));
    return sortBy(filterByText(query), [
      (item) => getTitle(item).toLowerCase() !== lowercaseQuery,
      (item) => !item.aliases.some((alias) => alias.toLowerCase() === lowercaseQuery),
      (item) => !getTitle(item).toLowerCase().startsWith(lowercaseQuery),
      (item) => !titleMatches.has(item),
    ]);
  };
}

import groupBy from 'lodash/groupBy';

/** Returns the `sections` of a GroupedList, in the order of each title's first item. */
export function createSections(allItems, getTitle) {
  return Object.entries(groupBy(allItems, getTitle)).map(([title, items]) => ({title, items}));
}

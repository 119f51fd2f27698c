import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';

/**
 * Returns a section for each of values that an item has at propertyPath, in that order. Items with any other value,
 * which a sync can bring to an older app, come first in an untitled section.
 */
export function groupInOrder(items, propertyPath, values, getTitle) {
  const itemsByValue = groupBy(items, propertyPath);
  const otherItems = Object.entries(itemsByValue).flatMap(([value, group]) => (values.includes(value) ? [] : group));
  return [
    {items: otherItems},
    ...values.map((value) => ({title: getTitle(value), items: itemsByValue[value] ?? []})),
  ].filter((section) => section.items.length > 0);
}

function getInitial({title}) {
  const initial = deburr(title)[0].toUpperCase();
  return /[A-Z]/.test(initial) ? initial : '#';
}

/** Returns a section for each initial of items, which are in title order. */
export function groupByInitial(items) {
  return Object.entries(groupBy(items, getInitial)).map(([title, group]) => ({title, items: group}));
}

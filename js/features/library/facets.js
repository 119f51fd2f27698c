import {t} from 'i18next';
import taxonomy from '../../../content/taxonomy.json';
import {groupInOrder} from './sections';

// A facet is a key of an item's details whose values are a list in the taxonomy.
const TAXONOMY_KEYS = {
  subspecialty: 'subspecialties',
  urgency: 'urgencies',
  drugGroup: 'drugGroups',
  capColor: 'capColors',
  inheritance: 'inheritancePatterns',
};

const hasFacetValue = (item, facet, value) => [item.details[facet]].flat().includes(value);

export const getFacetLabel = (facet, value) => t(`taxonomy.${TAXONOMY_KEYS[facet]}.${value}`);

/** Returns the values of facet that at least one of items has, in taxonomy order. */
export function listFacetValues(items, facet) {
  return taxonomy[TAXONOMY_KEYS[facet]].filter((value) => items.some((item) => hasFacetValue(item, facet, value)));
}

/** selection maps each facet to its required value, or to null for any. */
export function filterByFacets(items, selection) {
  const requirements = Object.entries(selection).filter(([, value]) => value);
  return items.filter((item) => requirements.every(([facet, value]) => hasFacetValue(item, facet, value)));
}

export function groupByFacet(items, facet) {
  return groupInOrder(items, `details.${facet}`, taxonomy[TAXONOMY_KEYS[facet]], (value) =>
    getFacetLabel(facet, value),
  );
}

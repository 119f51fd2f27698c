import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import taxonomy from '../../../content/taxonomy.json';
import {getItemFilterText} from '../../database/search/filterByText';
import {createRankedFilter} from '../library/rankedFilter';

// Rarer tags are left to the text search, which keeps the filter sheet short.
const MIN_TAG_PLATE_COUNT = 3;

export const EMPTY_FILTER = {query: '', region: null, modality: null, tag: null};

/** Returns the regions, modalities and tags that plates can be filtered by. */
export function listFacets(plates) {
  const tagCounts = countBy(plates.flatMap(({tags}) => tags));
  return {
    regions: taxonomy.regions.filter((region) => plates.some(({details}) => details.region === region)),
    modalities: taxonomy.modalities.filter((modality) => plates.some(({details}) => details.modality === modality)),
    tags: Object.keys(tagCounts)
      .filter((tag) => tagCounts[tag] >= MIN_TAG_PLATE_COUNT)
      .sort(),
  };
}

const getPlateFilterText = (plate) =>
  [getItemFilterText(plate), ...plate.details.labels.map(({text}) => text)].join(' ');

/** Returns filterPlates(filter), which lists the matches by modality. A query matches titles first, then labels. */
export function createPlateFilter(plates) {
  const sortedPlates = sortBy(plates, ({details}) => taxonomy.modalities.indexOf(details.modality));
  const filterByText = createRankedFilter(sortedPlates, {getText: getPlateFilterText});
  return ({query, region, modality, tag}) =>
    filterByText(query).filter(
      ({details, tags}) =>
        (!region || details.region === region) &&
        (!modality || details.modality === modality) &&
        (!tag || tags.includes(tag)),
    );
}

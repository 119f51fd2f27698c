import sortBy from 'lodash/sortBy';
import {groupByFacet} from './facets';
import {DefinitionRow, DrugRow, GeneRow, JournalRow, MnemonicRow, ThumbnailRow, UrgencyRow} from './kindRows';
import {groupByInitial} from './sections';

const DEFAULT_LAYOUT = {Row: ThumbnailRow, facets: [], hasIndex: false, groupItems: (items) => [{items}]};

const SUBSPECIALTY_LAYOUT = {
  Row: UrgencyRow,
  facets: ['subspecialty'],
  groupItems: (items) => groupByFacet(items, 'subspecialty'),
};

const ALPHABETICAL_LAYOUT = {Row: DefinitionRow, hasIndex: true, groupItems: groupByInitial};

const LAYOUTS_BY_KIND = {
  wiki: SUBSPECIALTY_LAYOUT,
  workup: SUBSPECIALTY_LAYOUT,
  treatment: SUBSPECIALTY_LAYOUT,
  drug: {
    Row: DrugRow,
    facets: ['drugGroup', 'capColor'],
    groupItems: (items) => groupByFacet(sortBy(items, 'details.drugClass'), 'drugGroup'),
  },
  term: ALPHABETICAL_LAYOUT,
  acronym: ALPHABETICAL_LAYOUT,
  eponym: ALPHABETICAL_LAYOUT,
  gene: {Row: GeneRow, facets: ['inheritance']},
  mnemonic: {Row: MnemonicRow},
  journal: {Row: JournalRow},
};

/** Returns how the list of kind is drawn, grouped and filtered. */
export function getKindLayout(kind) {
  return {...DEFAULT_LAYOUT, ...LAYOUTS_BY_KIND[kind]};
}

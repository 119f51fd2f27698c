import {filterByFacets, listFacetValues} from '../facets';
import {createRankedFilter} from '../rankedFilter';
import {groupByInitial, groupInOrder} from '../sections';

const createItem = (title, fields) => ({title, summary: '', aliases: [], tags: [], details: {}, ...fields});

const listTitles = (entries) => entries.map(({title}) => title);

test('a text filter orders title and alias matches before summary matches', () => {
  const items = [
    createItem('Astigmatism', {summary: 'Corrected by a toric lens'}),
    createItem('Bandage lens'),
    createItem('Lensometer'),
    createItem('Implant', {aliases: ['lens']}),
    createItem('Lens'),
    createItem('Iris'),
  ];

  expect(listTitles(createRankedFilter(items)(' LENS '))).toEqual([
    'Lens',
    'Implant',
    'Lensometer',
    'Bandage lens',
    'Astigmatism',
  ]);
});

test('initials ignore case and accents, and digits share one section', () => {
  const items = ['5-FU', 'Ébauche', 'EOM', 'gtt', 'GVF'].map((title) => createItem(title));

  expect(listTitles(groupByInitial(items))).toEqual(['#', 'E', 'G']);
});

test('grouping keeps an item whose value is unknown', () => {
  const items = [{group: 'retina'}, {group: 'unknown'}];

  expect(groupInOrder(items, 'group', ['cornea', 'retina'], String)).toEqual([
    {items: [items[1]]},
    {title: 'retina', items: [items[0]]},
  ]);
});

test('a facet offers only the values in use, in taxonomy order', () => {
  const items = ['purple', undefined, 'tan'].map((capColor) => createItem('Drug', {details: {capColor}}));

  expect(listFacetValues(items, 'capColor')).toEqual(['tan', 'purple']);
});

test('a facet matches any value of a list', () => {
  const items = [
    createItem('BEST1', {details: {inheritance: ['autosomalDominant', 'autosomalRecessive']}}),
    createItem('CHM', {details: {inheritance: ['xLinked']}}),
  ];

  expect(listTitles(filterByFacets(items, {inheritance: 'autosomalRecessive', capColor: null}))).toEqual(['BEST1']);
});

import {buildContentItem} from '../../../dev/testing/builders';
import {createTextFilter} from '../search/filterByText';

const timolol = buildContentItem({title: 'Timolol', details: {brands: ['Timoptic']}});
const hemorrhage = buildContentItem({title: 'Subconjunctival hemorrhage'});
const filterItems = createTextFilter([timolol, hemorrhage]);

test('keeps every item for a blank query', () => {
  expect(filterItems('  ')).toEqual([timolol, hemorrhage]);
});

test('matches the prefix of a brand', () => {
  expect(filterItems('timop')).toEqual([timolol]);
});

test('accepts the spellings that search accepts', () => {
  expect(filterItems('sub-conjunctival haemorrhage')).toEqual([hemorrhage]);
});

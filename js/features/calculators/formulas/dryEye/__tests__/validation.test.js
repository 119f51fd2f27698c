import {createRejection} from '../../__tests__/definitions';
import {calculate} from './workups';

test.each([
  [{od: {osmolarity: 249}}, 'od.osmolarity', 'outOfRange'],
  [{od: {cornealSpotCount: 2.5}}, 'od.cornealSpotCount', 'notInteger'],
  [{os: {tearMeniscusHeightMm: 0.205}}, 'os.tearMeniscusHeightMm', 'outOfRange'],
  [{od: {nibutSeconds: [60, 60.1]}}, 'od.nibutSeconds.1', 'outOfRange'],
  [{od: {nibutSeconds: [1, 2, 3, 4]}}, 'od.nibutSeconds', 'outOfRange'],
  [{osdi6: {items: [1, 1, 1]}}, 'osdi6.items', 'outOfRange'],
  [{osdi6: {total: 6, items: [1, 1, 1, 1, 1, 1]}}, 'osdi6.items', 'inconsistent'],
  [{osdi12: {items: ['na', ...Array(11).fill(1)]}}, 'osdi12.items.0', 'notNumber'],
  [{deq5: {items: [5, 5, 4, 5, 4]}}, 'deq5.items.0', 'outOfRange'],
  [{previous: {instrument: 'osdi6', total: 25}}, 'previous.total', 'outOfRange'],
  [{criteria: 'dews1'}, 'criteria', 'outOfRange'],
])('%j is rejected at %s as %s', (inputs, field, code) => {
  expect(calculate(inputs)).toEqual(createRejection(field, code));
});

test('errors are in ASCII order of their field paths', () => {
  const {errors} = calculate({osdi6: {total: 25}, os: {schirmerMm: 36}, od: {osmolarity: 1}, deq5: {total: 23}});

  expect(errors.map(({field}) => field)).toEqual(['deq5.total', 'od.osmolarity', 'os.schirmerMm', 'osdi6.total']);
});

test('typed text gives the same result as numbers', () => {
  expect(calculate({osdi6: {total: ' 11'}, od: {nibutSeconds: ['6,2'], osmolarity: ''}})).toEqual(
    calculate({osdi6: {total: 11}, od: {nibutSeconds: [6.2]}}),
  );
});

test('an invalid value in the excluded eye does not block the result', () => {
  expect(calculate({excludedEye: 'od', od: {osmolarity: 3}}).outcome).toBe('incomplete');
});

import {applyTool, calculateFieldDegrees, findCell, fitField, scoreAmslerTest} from '../amsler/grid';

const CELL_SIZE = 30;
const PORTRAIT_FIELD = {columnCount: 12, rowCount: 20};
const LANDSCAPE_FIELD = {columnCount: 20, rowCount: 10};

test('a field has an even number of whole cells, and at most 20', () => {
  expect(fitField({width: 13.5 * CELL_SIZE, height: 25 * CELL_SIZE}, CELL_SIZE)).toEqual(PORTRAIT_FIELD);
});

test('12 by 20 cells cover 11 by 19 degrees', () => {
  expect([12, 20].map(calculateFieldDegrees)).toEqual([11, 19]);
});

test('the cell above and right of the dot is the same in both orientations', () => {
  expect(findCell(PORTRAIT_FIELD, CELL_SIZE, {left: 181, top: 299})).toEqual({x: 0, y: -1});
  expect(findCell(LANDSCAPE_FIELD, CELL_SIZE, {left: 301, top: 149})).toEqual({x: 0, y: -1});
});

test.each([
  {left: -1, top: 0},
  {left: 360, top: 0},
  {left: 0, top: 600},
])('the point %j is outside the field', (point) => {
  expect(findCell(PORTRAIT_FIELD, CELL_SIZE, point)).toBeNull();
});

test('a second mark replaces the first mark of its cell', () => {
  expect(applyTool([{x: 1, y: 2, type: 'wavy'}], {x: 1, y: 2}, 'missing')).toEqual([{x: 1, y: 2, type: 'missing'}]);
});

test('the eraser removes a mark', () => {
  expect(applyTool([{x: 1, y: 2, type: 'wavy'}], {x: 1, y: 2}, 'erase')).toEqual([]);
});

test('a cell that both passes show counts once', () => {
  const result = scoreAmslerTest({fields: [PORTRAIT_FIELD, LANDSCAPE_FIELD], marks: [{x: 1, y: 2, type: 'wavy'}]});

  expect(result).toEqual({score: 319, total: 320, wavyCount: 1, missingCount: 0});
});

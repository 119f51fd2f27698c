import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';

// A field is {columnCount, rowCount} around the fixation dot. A cell is {x, y}: the offset, in cells, of its top left
// corner from the dot, so that it keeps its position when the phone turns. A mark is a cell with a `type`.

export const AMSLER_DISTANCE_MM = 300;
export const CELL_SIZE_MM = 5;
const FULL_CELL_COUNT = 20;

const getCellKey = ({x, y}) => `${x},${y}`;

/** Returns the largest field of whole, unscaled cells that fits the area. */
export function fitField({width, height}, cellSize) {
  const countCells = (length) => Math.min(FULL_CELL_COUNT, 2 * Math.floor(length / (2 * cellSize)));
  return {columnCount: countCells(width), rowCount: countCells(height)};
}

export const isFullField = ({columnCount, rowCount}) => Math.min(columnCount, rowCount) === FULL_CELL_COUNT;

/** Returns each cell of the union of fields once. */
function listCells(fields) {
  const cells = fields.flatMap(({columnCount, rowCount}) =>
    range(-rowCount / 2, rowCount / 2).flatMap((y) => range(-columnCount / 2, columnCount / 2).map((x) => ({x, y}))),
  );
  return uniqBy(cells, getCellKey);
}

/** Returns the cell at a point measured from the field's top left corner, or null outside the field. */
export function findCell({columnCount, rowCount}, cellSize, {left, top}) {
  const column = Math.floor(left / cellSize);
  const row = Math.floor(top / cellSize);
  const isInside = column >= 0 && column < columnCount && row >= 0 && row < rowCount;
  return isInside ? {x: column - columnCount / 2, y: row - rowCount / 2} : null;
}

/** Returns marks after `tool` ('wavy', 'missing' or 'erase') is applied to cell. */
export function applyTool(marks, cell, tool) {
  const otherMarks = marks.filter(({x, y}) => x !== cell.x || y !== cell.y);
  return tool === 'erase' ? otherMarks : [...otherMarks, {...cell, type: tool}];
}

/** Returns the visual angle of cellCount cells, in whole degrees. */
export function calculateFieldDegrees(cellCount) {
  return Math.round((360 / Math.PI) * Math.atan((cellCount * CELL_SIZE_MM) / (2 * AMSLER_DISTANCE_MM)));
}

export function scoreAmslerTest({fields, marks}) {
  const total = listCells(fields).length;
  const countMarks = (markType) => marks.filter(({type}) => type === markType).length;
  return {score: total - marks.length, total, wavyCount: countMarks('wavy'), missingCount: countMarks('missing')};
}

import {randomLcg} from 'd3-random';
import times from 'lodash/times';

// Lengths are in plate diameters.
const RADII = [0.017, 0.013, 0.01, 0.007];
const GAP = 0.002;
const CANDIDATE_COUNT = 20000;
const GRID_SIZE = 40;
const SEED = 21;

const [MAX_RADIUS] = RADII;
const MIN_RADIUS = RADII[RADII.length - 1];

const getGridIndex = (coordinate) => Math.max(0, Math.min(GRID_SIZE - 1, Math.floor((coordinate + 0.5) * GRID_SIZE)));

function measureClearance(x, y, neighbors) {
  let clearance = 0.5 - Math.hypot(x, y);
  for (let index = 0; index < neighbors.length && clearance >= MIN_RADIUS; index++) {
    const dot = neighbors[index];
    clearance = Math.min(clearance, Math.hypot(x - dot.x, y - dot.y) - dot.radius - GAP);
  }
  return clearance;
}

// A dot is listed in every cell where it can limit a later dot, so a candidate reads only its own cell.
function addToGrid(grid, dot) {
  const reach = dot.radius + GAP + MAX_RADIUS;
  for (let row = getGridIndex(dot.y - reach); row <= getGridIndex(dot.y + reach); row++) {
    for (let column = getGridIndex(dot.x - reach); column <= getGridIndex(dot.x + reach); column++) {
      grid[row][column].push(dot);
    }
  }
}

/** Returns separate dots, {x, y, radius}[], that fill a disc of diameter 1 around the origin. */
export function packDots() {
  const getRandom = randomLcg(SEED);
  const grid = times(GRID_SIZE, () => times(GRID_SIZE, () => []));
  const dots = [];
  for (let index = 0; index < CANDIDATE_COUNT; index++) {
    const x = getRandom() - 0.5;
    const y = getRandom() - 0.5;
    const clearance = measureClearance(x, y, grid[getGridIndex(y)][getGridIndex(x)]);
    if (clearance >= MIN_RADIUS) {
      const dot = {x, y, radius: RADII.find((radius) => radius <= clearance)};
      dots.push(dot);
      addToGrid(grid, dot);
    }
  }
  return dots;
}

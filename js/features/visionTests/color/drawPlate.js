import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import {findDigitIndex} from './digitShapes';
import {packDots} from './packDots';
import {createPalette} from './palettes';

/** The diameter of a plate in path units. Its center is the origin. */
export const PLATE_SIZE = 1000;

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

// Packing is the slow step, so the plates share one packing and each turns it by its own angle. In order of radius,
// cycling through a palette gives each color the same share of every region's area.
const getPackedDots = once(() => sortBy(packDots(), 'radius'));

function rotateDots(dots, angle) {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return dots.map(({x, y, radius}) => ({x: x * cosine - y * sine, y: x * sine + y * cosine, radius}));
}

/** Returns the dots of the ground, then those of each digit: {x, y, radius, color}[][]. */
export function createPlateRegions({number, answer, pairNames}) {
  const digits = [...answer];
  const dotsByDigitIndex = groupBy(rotateDots(getPackedDots(), number * GOLDEN_ANGLE), (dot) =>
    findDigitIndex(dot, digits),
  );
  const colorDots = (digitIndex, palette) =>
    dotsByDigitIndex[digitIndex].map((dot, index) => ({...dot, color: palette[index % palette.length]}));
  return [
    colorDots(-1, createPalette(pairNames[0], 'ground')),
    ...digits.map((_, index) => colorDots(index, createPalette(pairNames[index], 'figure'))),
  ];
}

function formatCircle(dot) {
  const [x, y, radius] = [dot.x, dot.y, dot.radius].map((length) => Math.round(length * PLATE_SIZE));
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Returns one SVG path for each color of plate: {color, path}[]. */
export function drawPlate(plate) {
  return Object.entries(groupBy(createPlateRegions(plate).flat(), 'color')).map(([color, dots]) => ({
    color,
    path: dots.map(formatCircle).join(''),
  }));
}

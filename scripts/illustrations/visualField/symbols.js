// The bitmap symbols of a perimeter's printout. A space separates rows and "#" is a printed dot.

export const INK_COLOR = '#111111';
/** Dots that fill WebP's 4 x 4 transform blocks stay sharp in a small file. */
export const DOT_PIXELS = 4;
export const GRAYSCALE_TILE_PIXELS = 6 * DOT_PIXELS;

const DECIBELS_PER_TONE = 5;

/** From 0 dB or less to over 30 dB. */
const GRAYSCALE_BITMAPS = [
  '###### ###### ###### ###### ###### ######',
  '###### #.##.# ###### ###### .##.## ######',
  '#.#.#. ###### .#.#.# ###### #.#.#. ##.###',
  '#.#.#. .#.#.# #.#.#. .#.#.# #.#.#. .#.#.#',
  '#..#.. .#..#. ..#..# #..#.. .#..#. ..#..#',
  '#..#.. ...... .#..#. ...... ..#..# ......',
  '...... .#..#. ...... ...... .#..#. ......',
  '...... .#.... ...... ...... ....#. ......',
];

export const NORMAL_POINT_BITMAP = '## ##';

/** By probability level in percent. */
export const PROBABILITY_BITMAPS = new Map([
  [5, '........ .##..##. .##..##. ........ ........ .##..##. .##..##. ........'],
  [2, '#...#... ..#...#. .#...#.. ...#...# #...#... ..#...#. .#...#.. ...#...#'],
  [1, '#.###.## .#.#.#.# ###.###. .#.#.#.# #.###.## .#.#.#.# ###.###. .#.#.#.#'],
  [0.5, '######## ######## ######## ######## ######## ######## ######## ########'],
]);

export function getGrayscaleBitmap(sensitivity) {
  const toneIndex = Math.ceil(Math.max(0, Math.round(sensitivity)) / DECIBELS_PER_TONE);
  return GRAYSCALE_BITMAPS[Math.min(toneIndex, GRAYSCALE_BITMAPS.length - 1)];
}

/** Draws a square bitmap on the dot grid, as near to `center` as the grid allows. */
export function drawBitmap(context, bitmap, center) {
  const rows = bitmap.split(' ');
  const firstColumn = Math.round(center.x / DOT_PIXELS - rows.length / 2);
  const firstRow = Math.round(center.y / DOT_PIXELS - rows.length / 2);
  context.fillStyle = INK_COLOR;
  rows.forEach((row, rowIndex) => {
    for (const {index} of row.matchAll(/#/g)) {
      context.fillRect((firstColumn + index) * DOT_PIXELS, (firstRow + rowIndex) * DOT_PIXELS, DOT_PIXELS, DOT_PIXELS);
    }
  });
}

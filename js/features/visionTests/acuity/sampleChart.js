import {layOutLine, OPTOTYPE_GRID_SIZE} from './chart';
import optotypes from './optotypes.json';

export const SAMPLE_CHART_SIZE = 100;

const SAMPLE_LINES = [
  {letters: 'KDN', size: 18, top: 10},
  {letters: 'RSVZ', size: 11, top: 40},
  {letters: 'HOCKS', size: 7, top: 63},
  {letters: 'ZNRDV', size: 5, top: 82},
];

/** A small decorative chart, as {path, left, top, scale} for each letter. */
export const SAMPLE_CHART = SAMPLE_LINES.flatMap(({letters, size, top}) =>
  layOutLine({symbols: [...letters], size, width: SAMPLE_CHART_SIZE}).map(({symbol, left}) => ({
    path: optotypes.letters[symbol],
    left,
    top,
    scale: size / OPTOTYPE_GRID_SIZE,
  })),
);

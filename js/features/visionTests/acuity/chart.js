import sample from 'lodash/sample';
import sampleSize from 'lodash/sampleSize';
import times from 'lodash/times';
import optotypes from './optotypes.json';

export const ACUITY_DISTANCE_MM = 400;
export const OPTOTYPES_PER_LINE = 5;
/** The paths of optotypes.json are this many strokes wide and high. */
export const OPTOTYPE_GRID_SIZE = 5;

const MIN_PIXELS_PER_STROKE = 2;
const RADIANS_PER_ARCMINUTE = Math.PI / (180 * 60);

/** The lines from largest to smallest. A line without a Jaeger number on the Rosenbaum card has a range. */
export const CHART_LINES = [
  [1.3, '20/400', '6/120', '> J16'],
  [1.0, '20/200', '6/60', 'J16'],
  [0.9, '20/160', '6/48', 'J10–J16'],
  [0.8, '20/125', '6/38', 'J10–J16'],
  [0.7, '20/100', '6/30', 'J10'],
  [0.6, '20/80', '6/24', 'J5–J10'],
  [0.5, '20/63', '6/19', 'J5–J10'],
  [0.4, '20/50', '6/15', 'J5'],
  [0.3, '20/40', '6/12', 'J3'],
  [0.2, '20/32', '6/9.5', 'J2'],
  [0.1, '20/25', '6/7.5', 'J1'],
  [0.0, '20/20', '6/6', 'J1+'],
].map(([logMar, snellen, metricSnellen, jaeger]) => ({logMar, snellen, metricSnellen, jaeger}));

export const findChartLine = (logMar) => CHART_LINES.find((line) => line.logMar === logMar);

/** An optotype subtends 5 arcminutes at logMAR 0. */
export function calculateOptotypeHeightMm(logMar) {
  return 2 * ACUITY_DISTANCE_MM * Math.tan(2.5 * RADIANS_PER_ARCMINUTE * 10 ** logMar);
}

function chooseSymbols(chartType) {
  const symbols = Object.keys(optotypes[chartType]);
  return chartType === 'letters'
    ? sampleSize(symbols, OPTOTYPES_PER_LINE)
    : times(OPTOTYPES_PER_LINE, () => sample(symbols));
}

/** Returns {logMar, symbols} with random symbols for each line that the display can draw. */
export function createChart(chartType, {unitsPerMm, pixelRatio}) {
  const getStrokePixels = (logMar) =>
    (calculateOptotypeHeightMm(logMar) / OPTOTYPE_GRID_SIZE) * unitsPerMm * pixelRatio;
  return CHART_LINES.filter(({logMar}) => getStrokePixels(logMar) >= MIN_PIXELS_PER_STROKE).map(({logMar}) => ({
    logMar,
    symbols: chooseSymbols(chartType),
  }));
}

/**
 * Returns {symbol, left, isCurrent} for each optotype to draw, centered in `width` and one optotype apart. Optotypes
 * are never scaled to fit: when the line is too wide, only the current one is drawn.
 */
export function layOutLine({symbols, currentIndex, size, width}) {
  const lineWidth = (2 * symbols.length - 1) * size;
  if (lineWidth > width) {
    return [{symbol: symbols[currentIndex], left: (width - size) / 2, isCurrent: true}];
  }
  return symbols.map((symbol, index) => ({
    symbol,
    left: (width - lineWidth) / 2 + 2 * size * index,
    isCurrent: index === currentIndex,
  }));
}

import {createCanvas} from '@napi-rs/canvas';
import round from 'lodash/round.js';
import {fillTextLine} from '../common/text.js';
import {requireEntry} from '../common/validation.js';
import {drawGrayscalePlot, drawProbabilityPlot, projectPoint} from './plots.js';
import {measureField} from './sensitivity.js';
import {drawBitmap, INK_COLOR, PROBABILITY_BITMAPS} from './symbols.js';
import {TEST_PATTERNS} from './testPatterns.js';

const WIDTH = 1600;
const HEIGHT = 1200;
const PAPER_COLOR = '#f7f7f7';
const HEADING_STYLE = {size: 54, color: INK_COLOR, align: 'left'};
const CAPTION_STYLE = {size: 44, color: '#4a4a4a'};
const LINE_HEIGHT = 64;
const LEGEND_COLUMN_WIDTH = 216;
const INDICES_WIDTH = 312;
const EYE_NAMES = {OD: 'Right eye', OS: 'Left eye'};
/** Below this mean deviation, too few points are normal to estimate the general height of the field. */
const MIN_MEAN_DEVIATION_FOR_PATTERN_PLOT = -20;

const MONOCULAR_LAYOUT = {
  heading: {x: 56, y: 80},
  grayscale: {x: 544, y: 640, radius: 480},
  probability: {x: 1312, y: 480, radius: 240},
  probabilityCaption: {x: 1312, y: 184},
  legend: {x: 1124, y: 808},
  indices: {x: 1156, y: 1024},
};

/** By the plate's eye, the layout of each field that it shows. */
const LAYOUTS = {
  OD: {OD: MONOCULAR_LAYOUT},
  OS: {OS: MONOCULAR_LAYOUT},
  OU: {
    OS: {
      heading: {x: 32, y: 60},
      grayscale: {x: 408, y: 440, radius: 360},
      probability: {x: 328, y: 1000, radius: 180},
    },
    OD: {
      heading: {x: 816, y: 60},
      grayscale: {x: 1192, y: 440, radius: 360},
      probability: {x: 1272, y: 1000, radius: 180},
      probabilityCaption: {x: 800, y: 920},
      legend: {x: 612, y: 1000},
    },
  },
};

function formatDecibels(value) {
  return `${round(value, 1).toFixed(1).replace('-', '−')} dB`;
}

function drawIndices(context, field, {x, y}) {
  Object.entries({MD: field.meanDeviation, PSD: field.patternStandardDeviation}).forEach(([name, value], index) => {
    const style = {...CAPTION_STYLE, y: y + index * LINE_HEIGHT};
    fillTextLine(context, name, {...style, x, align: 'left'});
    fillTextLine(context, formatDecibels(value), {...style, x: x + INDICES_WIDTH, align: 'right', color: INK_COLOR});
  });
}

function drawLegend(context, origin) {
  [...PROBABILITY_BITMAPS].forEach(([percent, bitmap], index) => {
    const x = origin.x + Math.floor(index / 2) * LEGEND_COLUMN_WIDTH;
    const y = origin.y + (index % 2) * LINE_HEIGHT;
    drawBitmap(context, bitmap, {x, y});
    fillTextLine(context, `< ${percent}%`, {...CAPTION_STYLE, x: x + 32, y, align: 'left'});
  });
}

function drawField(context, field, patternName, layout) {
  const {grayscale} = layout;
  const [deviationKey, caption] =
    field.meanDeviation < MIN_MEAN_DEVIATION_FOR_PATTERN_PLOT
      ? ['totalDeviation', 'Total deviation']
      : ['patternDeviation', 'Pattern deviation'];
  fillTextLine(context, EYE_NAMES[field.eye], {...HEADING_STYLE, ...layout.heading});
  fillTextLine(context, patternName, {
    ...CAPTION_STYLE,
    x: layout.heading.x,
    y: layout.heading.y + LINE_HEIGHT,
    align: 'left',
  });
  drawGrayscalePlot(context, field, grayscale);
  fillTextLine(context, `${field.pattern.extent}°`, {
    ...CAPTION_STYLE,
    x: grayscale.x + 10,
    y: grayscale.y - grayscale.radius - 32,
  });
  drawProbabilityPlot(context, field, layout.probability, deviationKey);
  if (layout.legend) {
    fillTextLine(context, caption, {...CAPTION_STYLE, ...layout.probabilityCaption});
    drawLegend(context, layout.legend);
  }
  if (layout.indices) {
    drawIndices(context, field, layout.indices);
  }
}

/** A plate's label has x and y in degrees. It is on the grayscale plot of the plate's eye unless it names another. */
export function renderVisualField(plate) {
  const layoutsByEye = requireEntry(LAYOUTS, 'plate.eye', plate.eye);
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  context.fillStyle = PAPER_COLOR;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  for (const [eye, layout] of Object.entries(layoutsByEye)) {
    drawField(context, measureField(plate, eye), plate.patternName, layout);
  }
  const labels = plate.labels.map(({text, description, eye = plate.eye, plot = 'grayscale', ...position}) => {
    const frame = requireEntry(layoutsByEye, 'label.eye', eye)[plot];
    const {x, y} = projectPoint(TEST_PATTERNS[plate.patternName], frame, position);
    return {text, description, x: x / WIDTH, y: y / HEIGHT};
  });
  return {canvas, labels};
}

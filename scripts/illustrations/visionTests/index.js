// The pictures of the vision tests' patient pages, drawn from the shapes that the app uses.
import {createCanvas, Path2D} from '@napi-rs/canvas';
import {require as requireAppModule} from 'tsx/cjs/api';

const loadModule = (path) => requireAppModule(`../../../js/${path}`, import.meta.url);
const {SAMPLE_CHART, SAMPLE_CHART_SIZE} = loadModule('features/visionTests/acuity/sampleChart.js');
const {FULL_CELL_COUNT} = loadModule('features/visionTests/amsler/grid.js');
const {drawPlate, PLATE_SIZE} = loadModule('features/visionTests/color/drawPlate.js');
const {SAMPLE_PLATE} = loadModule('features/visionTests/color/plates.js');
const {lightPalette} = loadModule('theme/palettes.js');

const WIDTH = 960;
const HEIGHT = 720;
const CARD_SIZE = 640;
const CARD_RADIUS = 40;
const FIGURE_SIZE = 560;

function paintPlate(context) {
  context.scale(1 / PLATE_SIZE, 1 / PLATE_SIZE);
  for (const {color, path} of drawPlate(SAMPLE_PLATE)) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
}

function paintChart(context) {
  context.translate(-0.5, -0.5);
  context.scale(1 / SAMPLE_CHART_SIZE, 1 / SAMPLE_CHART_SIZE);
  for (const {path, left, top, scale} of SAMPLE_CHART) {
    context.save();
    context.transform(scale, 0, 0, scale, left, top);
    context.fill(new Path2D(path));
    context.restore();
  }
}

function paintGrid(context) {
  const lineWidth = 0.004;
  for (let index = 0; index <= FULL_CELL_COUNT; index++) {
    const offset = index / FULL_CELL_COUNT - 0.5 - lineWidth / 2;
    context.fillRect(offset, -0.5, lineWidth, 1);
    context.fillRect(-0.5, offset, 1, lineWidth);
  }
  context.beginPath();
  context.arc(0, 0, 0.018, 0, 2 * Math.PI);
  context.fill();
}

/** paintFigure draws in a unit square around the origin. */
function renderCard(paintFigure) {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  context.fillStyle = lightPalette.primaryContainer;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.translate(WIDTH / 2, HEIGHT / 2);
  context.fillStyle = lightPalette.surface;
  context.roundRect(-CARD_SIZE / 2, -CARD_SIZE / 2, CARD_SIZE, CARD_SIZE, CARD_RADIUS);
  context.fill();
  context.fillStyle = lightPalette.text;
  context.scale(FIGURE_SIZE, FIGURE_SIZE);
  paintFigure(context);
  return {canvas};
}

export const ILLUSTRATIONS = Object.entries({color: paintPlate, acuity: paintChart, amsler: paintGrid}).map(
  ([testName, paintFigure]) => ({
    id: `vision-test-${testName}`,
    directoryName: 'vision-tests',
    render: () => renderCard(paintFigure),
  }),
);

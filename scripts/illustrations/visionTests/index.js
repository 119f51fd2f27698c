// The pictures of the vision tests' patient pages, drawn from the shapes that the app uses.
import {createCanvas, Path2D} from '@napi-rs/canvas';
import {require as requireAppModule} from 'tsx/cjs/api';
import {requireEntry} from '../common/validation.js';

/** Throws if the app's module has no such export. */
function loadAppExport(modulePath, exportName) {
  const appModule = requireAppModule(`../../../js/${modulePath}`, import.meta.url);
  return requireEntry(appModule, `export of ${modulePath}`, exportName);
}

const SAMPLE_CHART = loadAppExport('features/visionTests/acuity/sampleChart.js', 'SAMPLE_CHART');
const SAMPLE_CHART_SIZE = loadAppExport('features/visionTests/acuity/sampleChart.js', 'SAMPLE_CHART_SIZE');
const fitField = loadAppExport('features/visionTests/amsler/grid.js', 'fitField');
const drawPlate = loadAppExport('features/visionTests/color/drawPlate.js', 'drawPlate');
const PLATE_SIZE = loadAppExport('features/visionTests/color/drawPlate.js', 'PLATE_SIZE');
const SAMPLE_PLATE = loadAppExport('features/visionTests/color/plates.js', 'SAMPLE_PLATE');
const lightPalette = loadAppExport('theme/palettes.js', 'lightPalette');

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
  const {columnCount} = fitField({width: Infinity, height: Infinity}, 1);
  const lineWidth = 0.004;
  for (let index = 0; index <= columnCount; index++) {
    const offset = index / columnCount - 0.5 - lineWidth / 2;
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

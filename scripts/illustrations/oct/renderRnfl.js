// An unrolled circular scan around the optic disc, above its thickness profile and the normative bands.
import {createCanvas} from '@napi-rs/canvas';
import range from 'lodash/range.js';
import {lerp, toRadians} from '../common/math.js';
import {fillPolygon, strokePolyline} from '../common/polyline.js';
import {createRandom} from '../common/random.js';
import {fillTextLine} from '../common/text.js';
import {requireEntry} from '../common/validation.js';
import {createScan} from './createScan.js';
import {createRnflProfile, getMeanMicrons, PERCENTILE_RATIOS, PERIPAPILLARY_VESSELS} from './rnflProfile.js';
import {COLUMN_COUNT, getLayerPoint, getRow, SCAN_WIDTH, updateColumns} from './scan.js';
import {acquireImage} from './signal.js';

const WIDTH = 1480;
const HEIGHT = 1110;
const PLOT_LEFT = 124;
const PLOT_WIDTH = 1320;
const SCAN_PANEL = {top: 24, height: 480, depths: [0.26, 0.98]};
const CHART = {bottom: 1024, height: 490, maxMicrons: 240, tickMicrons: [0, 100, 200]};
const TEXT_STYLE = {size: 42, color: '#d9d9d9'};
const SECTOR_NAMES = ['T', 'S', 'N', 'I', 'T'];
const SEGMENTATION_LINES = [
  {fraction: 0, color: '#ff5a52'},
  {fraction: 1, color: '#38d0f2'},
];
/** Painted in order, each from its percentile down to 0. */
const NORMATIVE_BANDS = [
  {ratio: PERCENTILE_RATIOS.ninetyFifth, color: '#7fcf8c'},
  {ratio: PERCENTILE_RATIOS.fifth, color: '#f7e26b'},
  {ratio: PERCENTILE_RATIOS.first, color: '#ee7a72'},
];
const ANGLES = range(0, 360.5, 0.5);

const getScanX = (angle) => (angle / 360 - 0.5) * SCAN_WIDTH;
const getScanAngle = (x) => (x / SCAN_WIDTH + 0.5) * 360;
const getPlotX = (angle) => PLOT_LEFT + (angle / 360) * PLOT_WIDTH;

function getChartPoint(angle, microns) {
  return {x: getPlotX(angle), y: CHART.bottom - (microns / CHART.maxMicrons) * CHART.height};
}

function getScanPanelPoint(layer, angle, fraction) {
  const [topDepth, bottomDepth] = SCAN_PANEL.depths;
  const {depth} = getLayerPoint(layer, getScanX(angle), fraction);
  return {x: getPlotX(angle), y: SCAN_PANEL.top + (SCAN_PANEL.height * (depth - topDepth)) / (bottomDepth - topDepth)};
}

function setPeripapillaryLayers({nerveFiber, ganglionCell}, random, {getMicrons}) {
  updateColumns(nerveFiber.thickness, (value, x) => getMicrons(getScanAngle(x)) / 1000);
  updateColumns(ganglionCell.thickness, (value) => 0.7 * value);
  nerveFiber.mottling = 0.07;
  return () => ({});
}

function createCircularScan(id, getMicrons) {
  const getPhase = (x) => toRadians(getScanAngle(x));
  return createScan({
    id,
    choroidScale: 0.7,
    lesions: [{apply: setPeripapillaryLayers, getMicrons}],
    vessels: PERIPAPILLARY_VESSELS.map(({angle, diameter}) => ({x: getScanX(angle), diameter})),
    getBruchDepth: (x) => 0.7 + 0.014 * Math.cos(getPhase(x) + 0.6) - 0.012 * Math.cos(2 * getPhase(x)),
    // The circle is nearest to the fovea temporally, so the other layers are thickest there.
    getMacularX: (x) => lerp(-3.4, -2.7, Math.cos(getPhase(x) / 2) ** 4),
  });
}

function drawLine(context, points, strokeStyle, lineWidth) {
  Object.assign(context, {strokeStyle, lineJoin: 'round'});
  strokePolyline(context, points, lineWidth);
}

function drawScanPanel(context, scan, random) {
  const [firstRow, lastRow] = SCAN_PANEL.depths.map(getRow);
  const sourceRectangle = [0, firstRow, COLUMN_COUNT, lastRow - firstRow];
  const targetRectangle = [PLOT_LEFT, SCAN_PANEL.top, PLOT_WIDTH, SCAN_PANEL.height];
  context.drawImage(acquireImage(scan, random), ...sourceRectangle, ...targetRectangle);
  for (const {fraction, color} of SEGMENTATION_LINES) {
    const points = ANGLES.map((angle) => getScanPanelPoint(scan.layers.nerveFiber, angle, fraction));
    drawLine(context, points, color, 3);
  }
}

function drawChart(context, getMicrons) {
  context.fillStyle = '#f7f7f7';
  context.fillRect(PLOT_LEFT, CHART.bottom - CHART.height, PLOT_WIDTH, CHART.height);
  for (const {ratio, color} of NORMATIVE_BANDS) {
    const limitPoints = ANGLES.map((angle) => getChartPoint(angle, ratio * getMeanMicrons(angle)));
    context.fillStyle = color;
    fillPolygon(context, [getChartPoint(0, 0), ...limitPoints, getChartPoint(360, 0)]);
  }
  SECTOR_NAMES.forEach((name, index) => {
    const angle = 90 * index;
    drawLine(context, [getChartPoint(angle, 0), getChartPoint(angle, CHART.maxMicrons)], '#00000022', 2);
    fillTextLine(context, name, {...TEXT_STYLE, x: getPlotX(angle), y: CHART.bottom + 42});
  });
  const tickStyle = {...TEXT_STYLE, x: PLOT_LEFT - 18, align: 'right'};
  for (const microns of CHART.tickMicrons) {
    drawLine(context, [getChartPoint(0, microns), getChartPoint(360, microns)], '#00000022', 2);
    fillTextLine(context, String(microns), {...tickStyle, y: getChartPoint(0, microns).y});
  }
  fillTextLine(context, 'µm', {...tickStyle, y: CHART.bottom - CHART.height + 16});
  const profilePoints = ANGLES.map((angle) => getChartPoint(angle, getMicrons(angle)));
  drawLine(context, profilePoints, '#111111', 7);
}

/** A label is at `angle`: in the scan's layer layerName, or on the profile if it has no layerName. */
export function renderRnfl(plate) {
  const getMicrons = createRnflProfile(plate);
  const scan = createCircularScan(plate.id, getMicrons);
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  context.fillRect(0, 0, WIDTH, HEIGHT);
  drawScanPanel(context, scan, createRandom(`${plate.id}/signal`));
  drawChart(context, getMicrons);
  const labels = plate.labels.map(({angle, layerName, ...label}) => {
    const {x, y} = layerName
      ? getScanPanelPoint(requireEntry(scan.layers, 'layerName', layerName), angle)
      : getChartPoint(angle, getMicrons(angle));
    return {...label, x: x / WIDTH, y: y / HEIGHT};
  });
  return {canvas, labels};
}

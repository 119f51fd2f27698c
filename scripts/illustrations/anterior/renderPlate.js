import {createCanvas} from '@napi-rs/canvas';
import {MIDLINE_X} from './anatomy/midface.js';
import {renderEye} from './renderEye.js';

const PLATE_SIZE = {columnCount: 1600, rowCount: 1200};
const FACE_VIEW = {centerY: -4.5, width: 94};
// Fractions of the image size. The margins of the two panels of a row overlap at the midline.
const PANEL_MARGIN = 0.02;
const DIVIDER_HEIGHT = 0.01;

/** Renders one entry of PLATES. Returns {canvas, labels}; a label is {text, description, x, y} with x and y in 0..1. */
export function renderPlate(plate, imageSize = PLATE_SIZE) {
  return plate.rows ? renderRows(plate.rows, imageSize) : renderLabeledEye(plate, imageSize);
}

/** Stacks views of both eyes. The right eye is on the left of the image, as the examiner sees it. */
function renderRows(rows, {columnCount, rowCount}) {
  const canvas = createCanvas(columnCount, rowCount);
  const context = canvas.getContext('2d');
  const margin = Math.round(PANEL_MARGIN * columnCount);
  const panelSize = {columnCount: columnCount / 2 + 2 * margin, rowCount: rowCount / rows.length};
  const width = (FACE_VIEW.width * panelSize.columnCount) / columnCount;
  const view = {centerX: MIDLINE_X - FACE_VIEW.width / 4, centerY: FACE_VIEW.centerY, width};

  const drawPanel = (scene, rowIndex, isLeftEye) => {
    const base = {...scene.base, view, lamp: 'flash', vignetteStrength: 0};
    const panel = renderLabeledEye({...scene, base, isLeftEye}, panelSize);
    const left = (isLeftEye ? columnCount / 2 : 0) - margin;
    if (isLeftEye) fadeLeftEdge(panel.canvas, 2 * margin);
    context.drawImage(panel.canvas, left, rowIndex * panelSize.rowCount);
    return panel.labels.map((label) => ({
      ...label,
      x: (left + label.x * panelSize.columnCount) / columnCount,
      y: (rowIndex + label.y) / rows.length,
    }));
  };
  const labels = rows.flatMap(({rightEye, leftEye}, rowIndex) => [
    ...drawPanel(rightEye, rowIndex, false),
    ...drawPanel(leftEye, rowIndex, true),
  ]);
  const dividerHeight = DIVIDER_HEIGHT * rowCount;
  for (let rowIndex = 1; rowIndex < rows.length; rowIndex++) {
    context.fillRect(0, rowIndex * panelSize.rowCount - dividerHeight / 2, columnCount, dividerHeight);
  }
  return {canvas, labels};
}

function fadeLeftEdge(canvas, fadeWidth) {
  const context = canvas.getContext('2d');
  const gradient = context.createLinearGradient(0, 0, fadeWidth, 0);
  gradient.addColorStop(0, 'black');
  gradient.addColorStop(1, 'transparent');
  context.resetTransform();
  context.globalCompositeOperation = 'destination-out';
  context.fillStyle = gradient;
  context.fillRect(0, 0, fadeWidth, canvas.height);
}

function renderLabeledEye({isLeftEye, labels = {}, ...scene}, imageSize) {
  const {canvas, getLandmarkPoint} = renderEye(scene, imageSize);
  const image = {
    canvas,
    labels: Object.entries(labels).map(([landmark, [text, description]]) => ({
      text,
      description,
      ...getLandmarkPoint(landmark),
    })),
  };
  return isLeftEye ? mirrorImage(image) : image;
}

function mirrorImage({canvas: source, labels}) {
  const canvas = createCanvas(source.width, source.height);
  const context = canvas.getContext('2d');
  context.scale(-1, 1);
  context.drawImage(source, -source.width, 0);
  return {canvas, labels: labels.map((label) => ({...label, x: 1 - label.x}))};
}

import {createCanvas} from '@napi-rs/canvas';
import {renderEye} from './renderEye.js';

const PLATE_SIZE = {columnCount: 1600, rowCount: 1200};

/** Renders one entry of PLATES. Returns {canvas, labels}; a label is {text, description, x, y} with x and y in 0..1. */
export function renderPlate(plate, imageSize = PLATE_SIZE) {
  return renderLabeledEye(plate, imageSize);
}

function renderLabeledEye({isLeftEye, labels = {}, ...scene}, imageSize) {
  const {canvas, getAnchorPoint} = renderEye(scene, imageSize);
  const image = {
    canvas,
    labels: Object.entries(labels).map(([anchor, [text, description]]) => ({
      text,
      description,
      ...getAnchorPoint(anchor),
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

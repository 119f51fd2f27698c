// Flat shapes in pixel coordinates. A box is [x, y, width, height, cornerRadius]; pathData is SVG path syntax.
import {createCanvas, Path2D} from '@napi-rs/canvas';
import {TAU} from '../common/math.js';
import {createRandom} from '../common/random.js';
import {createLinearGradient} from './paint.js';

/** Creates a transparent canvas with one unit per pixel. */
export function createPixelScene(id, width, height) {
  const canvas = createCanvas(width, height);
  const context = Object.assign(canvas.getContext('2d'), {
    lineCap: 'round',
    lineJoin: 'round',
    imageSmoothingQuality: 'high',
  });
  return {canvas, context, random: createRandom(id), width, height};
}

/** fill is a fill style, or an array of colors for a gradient from the top of the shape to its bottom. */
function fillShape(scene, path, fill) {
  const [, top, , bottom] = path.computeTightBounds();
  scene.context.fillStyle = Array.isArray(fill) ? createLinearGradient(scene, `0,${top} 0,${bottom}`, fill) : fill;
  scene.context.fill(path);
}

export const fillPath = (scene, pathData, fill) => fillShape(scene, new Path2D(pathData), fill);

export function fillBox(scene, [x, y, width, height, cornerRadius = 0], fill) {
  const path = new Path2D();
  path.roundRect(x, y, width, height, cornerRadius);
  fillShape(scene, path, fill);
}

export function fillEllipse(scene, [x, y, radiusX, radiusY = radiusX, angle = 0], fill) {
  const path = new Path2D();
  path.ellipse(x, y, radiusX, radiusY, angle, 0, TAU);
  fillShape(scene, path, fill);
}

export function strokePath({context}, pathData, strokeStyle, lineWidth) {
  Object.assign(context, {strokeStyle, lineWidth}).stroke(new Path2D(pathData));
}

/** Calls draw with the given canvas context properties, such as filter or globalAlpha. */
export function drawWithState({context}, state, draw) {
  context.save();
  Object.assign(context, state);
  draw();
  context.restore();
}

/** elevation is the shadow's vertical offset in pixels. */
export function drawWithShadow(scene, elevation, draw) {
  const state = {
    shadowColor: '#23181c48',
    shadowBlur: elevation * 1.8,
    shadowOffsetX: elevation * 0.6,
    shadowOffsetY: elevation,
  };
  drawWithState(scene, state, draw);
}

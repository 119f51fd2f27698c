import {createCanvas, Path2D} from '@napi-rs/canvas';
import {formatRgb, parse} from 'culori';
import {createRandom} from '../common/random.js';
import {createEllipse, createSuperellipse, parsePoints} from './curves.js';
import {BLACK} from './palette.js';

const SCENE_WIDTH = 1000;
const PIXELS_PER_UNIT = 1.8;
const VIGNETTE_MARGIN = 36;

/** Creates a black canvas whose coordinates are SCENE_WIDTH units wide and `height` units high. */
export function createScene(id, height) {
  const canvas = createCanvas(SCENE_WIDTH * PIXELS_PER_UNIT, Math.round(height * PIXELS_PER_UNIT));
  const context = canvas.getContext('2d');
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  context.fillRect(0, 0, SCENE_WIDTH, height);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  return {canvas, context, random: createRandom(id), width: SCENE_WIDTH, height};
}

export const setAlpha = (color, alpha) => formatRgb({...parse(color), alpha});

function createPath([start, ...points]) {
  const path = new Path2D();
  path.moveTo(start.x, start.y);
  points.forEach(({x, y}) => path.lineTo(x, y));
  return path;
}

function drawStyled({context}, {alpha = 1, blur = 0}, draw) {
  context.save();
  context.globalAlpha *= alpha;
  if (blur > 0) {
    // The filter's radius is in pixels whatever the current transform.
    const {a, b} = context.getTransform();
    context.filter = `blur(${blur * Math.hypot(a, b)}px)`;
  }
  draw(context);
  context.restore();
}

/** options: {alpha, blur}. */
export function fillOutline(scene, outline, fillStyle, options = {}) {
  drawStyled(scene, options, (context) => {
    context.fillStyle = fillStyle;
    context.fill(createPath(outline));
  });
}

/** options: {alpha, blur, dash}. */
export function strokeCurve(scene, curve, strokeStyle, lineWidth, options = {}) {
  drawStyled(scene, options, (context) => {
    context.strokeStyle = strokeStyle;
    context.lineWidth = lineWidth;
    context.setLineDash(options.dash ?? []);
    context.stroke(createPath(curve));
  });
}

/** Calls draw with the canvas clipped to outline, and returns its result. */
export function drawClipped({context}, outline, draw) {
  context.save();
  context.clip(createPath(outline));
  const result = draw();
  context.restore();
  return result;
}

/** Calls draw in the coordinates that transformPoint maps with the same transform, and returns its result. */
export function drawTransformed({context}, {x = 0, y = 0, angle = 0, scale = 1, scaleX = scale, scaleY = scale}, draw) {
  context.save();
  context.translate(x, y);
  context.rotate(angle);
  context.scale(scaleX, scaleY);
  const result = draw();
  context.restore();
  return result;
}

function addColorStops(gradient, colors) {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

/** axis is two points, or their text "x,y x,y". The colors are evenly spaced along it. */
export function createLinearGradient({context}, axis, colors) {
  const [start, end] = typeof axis === 'string' ? parsePoints(axis) : axis;
  return addColorStops(context.createLinearGradient(start.x, start.y, end.x, end.y), colors);
}

export function createRadialGradient({context}, {x, y}, radius, colors) {
  return addColorStops(context.createRadialGradient(x, y, 0, x, y, radius), colors);
}

/** Fades everything drawn so far from unchanged at the start of axis ("x,y x,y") to black at its end. */
export function fadeToBlack(scene, axis) {
  const colors = [0, 0.16, 0.5, 0.84, 1].map((alpha) => setAlpha(BLACK, alpha));
  scene.context.fillStyle = createLinearGradient(scene, axis, colors);
  scene.context.fillRect(0, 0, scene.width, scene.height);
}

/** Fades the scene to black toward its edges, along a superellipse. */
export function drawVignette(scene) {
  const center = {x: scene.width / 2, y: scene.height / 2};
  const edge = createSuperellipse(center, center.x - VIGNETTE_MARGIN, center.y - VIGNETTE_MARGIN, 3.4);
  const surround = [...edge, ...createEllipse(center, scene.width).toReversed()];
  fillOutline(scene, surround, BLACK, {blur: VIGNETTE_MARGIN / 2});
}

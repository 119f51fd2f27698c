// Annotations that are not anatomy: arrows, letters and inset frames.
import {SEMIBOLD_FONT_FAMILY} from '../common/text.js';
import {createEllipse, getCurveLength, getCurvePoint, parsePoints, sliceCurve, transformCurve} from './curves.js';
import {drawClipped, fillOutline, strokeCurve} from './paint.js';
import {ACCENT, BLACK, MARK_COLOR, SLATE} from './palette.js';

const ARROWHEAD = parsePoints('0,0 -3.8,2 -3,0 -3.8,-2 0,0');

export function drawText({context}, text, {x, y}, {size = 30, color = MARK_COLOR} = {}) {
  context.font = `${size}px "${SEMIBOLD_FONT_FAMILY}"`;
  context.textAlign = 'center';
  context.fillStyle = color;
  context.fillText(text, x, y + context.measureText(text).actualBoundingBoxAscent / 2);
}

export function drawArrow(scene, curve, {color = ACCENT, width = 5} = {}) {
  const head = transformCurve(ARROWHEAD, {...getCurvePoint(curve, 1), scale: width});
  const shaft = sliceCurve(curve, 0, 1 - (2.5 * width) / getCurveLength(curve));
  strokeCurve(scene, shaft, BLACK, width + 2.5, {alpha: 0.55});
  strokeCurve(scene, head, BLACK, 2.5, {alpha: 0.55});
  strokeCurve(scene, shaft, color, width);
  fillOutline(scene, head, color);
}

/** Returns the transform that magnifies by scale and puts the point target at insetCenter. */
export function createInsetView(target, insetCenter, scale) {
  return {x: insetCenter.x - target.x * scale, y: insetCenter.y - target.y * scale, scale};
}

/** Calls draw inside a framed circle, and returns its result. */
export function drawInset(scene, center, radius, draw) {
  const frame = createEllipse(center, radius);
  strokeCurve(scene, frame, BLACK, 16);
  fillOutline(scene, frame, SLATE.dark);
  const result = drawClipped(scene, frame, draw);
  strokeCurve(scene, frame, MARK_COLOR, 2.5);
  return result;
}

export function drawGuideLine(scene, curve) {
  strokeCurve(scene, curve, MARK_COLOR, 2, {alpha: 0.85, dash: [6, 7]});
}

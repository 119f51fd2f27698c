import minBy from 'lodash/minBy.js';
import times from 'lodash/times.js';

export const TAU = 2 * Math.PI;

export const clamp = (value, min = 0, max = 1) => Math.min(max, Math.max(min, value));

export const lerp = (start, end, fraction) => start + (end - start) * fraction;

/** Hermite ramp: 0 at zeroEdge, 1 at oneEdge. The edges may be in either order. */
export function smoothstep(zeroEdge, oneEdge, value) {
  const fraction = clamp((value - zeroEdge) / (oneEdge - zeroEdge));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Gaussian curve with a peak of 1 at offset 0. */
export const getGaussian = (offset, sigma) => Math.exp((-offset * offset) / (2 * sigma * sigma));

/** Gaussian curve that falls to 1/e at offset = width. */
export const getFalloff = (offset, width) => getGaussian(offset, width * Math.SQRT1_2);

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Vector length. Math.hypot is several times slower in per-pixel loops. */
export const getLength = (x, y) => Math.sqrt(x * x + y * y);

export const getDistance = (from, to) => getLength(to.x - from.x, to.y - from.y);

export const getAngle = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);

/** Angles are in radians, clockwise from 3 o'clock. */
export function movePoint(point, angle, distance) {
  return {x: point.x + Math.cos(angle) * distance, y: point.y + Math.sin(angle) * distance};
}

export const getPolarPoint = (angle, radius) => movePoint({x: 0, y: 0}, angle, radius);

export const lerpPoint = (from, to, fraction) => ({x: lerp(from.x, to.x, fraction), y: lerp(from.y, to.y, fraction)});

/** Calls getSample at sampleCount evenly spaced fractions from 0 to 1 inclusive. */
export function sampleCurve(sampleCount, getSample) {
  return times(sampleCount, (index) => getSample(index / (sampleCount - 1)));
}

export const findNearest = (points, target) => minBy(points, (point) => getDistance(point, target));

/** 1 within `span` and 0 outside it, with ramps of half-width edgeWidth. */
export function getSpanWeight([start, end], edgeWidth, x) {
  return smoothstep(-edgeWidth, edgeWidth, Math.min(x - start, end - x));
}

/** Distance from (x, y) to the line segment between start and end. */
export function getSegmentDistance(start, end, x, y) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = ((x - start.x) * deltaX + (y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const nearest = lerpPoint(start, end, clamp(projection));
  return getLength(x - nearest.x, y - nearest.y);
}

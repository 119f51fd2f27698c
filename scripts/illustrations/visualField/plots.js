// A plot's `frame` is `{x, y, radius}` in pixels: the fixation point and the half-length of the axes.
import range from 'lodash/range.js';
import {getProbabilityLevel, interpolateSensitivity} from './sensitivity.js';
import {
  DOT_PIXELS,
  drawBitmap,
  getGrayscaleBitmap,
  GRAYSCALE_TILE_PIXELS,
  INK_COLOR,
  NORMAL_POINT_BITMAP,
  PROBABILITY_BITMAPS,
} from './symbols.js';

const TICK_HALF_LENGTH = 3 * DOT_PIXELS;

export function projectPoint({extent}, frame, {x, y}) {
  return {x: frame.x + (x / extent) * frame.radius, y: frame.y - (y / extent) * frame.radius};
}

function drawAxes(context, {x, y, radius}, tickOffsets = []) {
  context.fillStyle = INK_COLOR;
  context.fillRect(x - radius, y, 2 * radius + DOT_PIXELS, DOT_PIXELS);
  context.fillRect(x, y - radius, DOT_PIXELS, 2 * radius + DOT_PIXELS);
  for (const offset of tickOffsets) {
    context.fillRect(x + offset, y - TICK_HALF_LENGTH, DOT_PIXELS, 2 * TICK_HALF_LENGTH + DOT_PIXELS);
    context.fillRect(x - TICK_HALF_LENGTH, y + offset, 2 * TICK_HALF_LENGTH + DOT_PIXELS, DOT_PIXELS);
  }
}

/** frame.radius must be a multiple of GRAYSCALE_TILE_PIXELS. */
export function drawGrayscalePlot(context, field, frame) {
  const {extent, tickInterval} = field.pattern;
  const tileDegrees = (GRAYSCALE_TILE_PIXELS * extent) / frame.radius;
  const coordinates = range(tileDegrees / 2 - extent, extent, tileDegrees);
  for (const position of coordinates.flatMap((y) => coordinates.map((x) => ({x, y})))) {
    const sensitivity = interpolateSensitivity(field, position);
    if (sensitivity !== undefined) {
      drawBitmap(context, getGrayscaleBitmap(sensitivity), projectPoint(field.pattern, frame, position));
    }
  }
  const tickOffsets = range(-extent, extent + 1, tickInterval).map((degrees) => (degrees * frame.radius) / extent);
  drawAxes(context, frame, tickOffsets);
}

/** deviationKey is `patternDeviation` or `totalDeviation`. */
export function drawProbabilityPlot(context, field, frame, deviationKey) {
  for (const point of field.analyzedPoints) {
    const bitmap = PROBABILITY_BITMAPS.get(getProbabilityLevel(point, point[deviationKey])) ?? NORMAL_POINT_BITMAP;
    drawBitmap(context, bitmap, projectPoint(field.pattern, frame, point));
  }
  drawAxes(context, frame);
}

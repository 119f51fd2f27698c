import {clamp} from '../common/math.js';
import {requireEntry} from '../common/validation.js';

/** Radius of the round aperture, as a fraction of the image size. */
const APERTURE_FRACTION = 0.4886;

/** Maps retinal millimeters to pixels. `center` and `radius` give the circle of retina that fills the aperture. */
export function createView({center, radius}, imageSize, eye) {
  const isMirrored = requireEntry({OD: false, OS: true}, 'eye', eye);
  const pixelsPerMm = (APERTURE_FRACTION * imageSize) / radius;
  const halfSize = imageSize / 2 / pixelsPerMm;
  return {center, radius, imageSize, isMirrored, pixelsPerMm, left: center.x - halfSize, top: center.y - halfSize};
}

/** Converts a retinal point to image coordinates in 0..1. */
export function normalizePoint(view, point) {
  const scale = view.pixelsPerMm / view.imageSize;
  const x = (point.x - view.left) * scale;
  return {x: view.isMirrored ? 1 - x : x, y: (point.y - view.top) * scale};
}

const getPixelCoordinate = (view, offset) => clamp(Math.round(offset * view.pixelsPerMm), 0, view.imageSize - 1);

/** Returns the mask index of the pixel nearest to a retinal point. */
export const getPixelIndex = (view, {x, y}) =>
  getPixelCoordinate(view, y - view.top) * view.imageSize + getPixelCoordinate(view, x - view.left);

/** Calls `visitPixel(index, x, y)` for each pixel in the square that encloses the circle `{center, radius}`. */
export function forEachPixel(view, {center, radius}, visitPixel) {
  const firstColumn = getPixelCoordinate(view, center.x - radius - view.left);
  const lastColumn = getPixelCoordinate(view, center.x + radius - view.left);
  const lastRow = getPixelCoordinate(view, center.y + radius - view.top);
  for (let row = getPixelCoordinate(view, center.y - radius - view.top); row <= lastRow; row++) {
    const y = view.top + (row + 0.5) / view.pixelsPerMm;
    for (let column = firstColumn; column <= lastColumn; column++) {
      visitPixel(row * view.imageSize + column, view.left + (column + 0.5) / view.pixelsPerMm, y);
    }
  }
}

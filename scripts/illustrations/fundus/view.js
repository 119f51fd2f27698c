import {clamp} from '../common/math.js';

/** Radius of the round aperture, as a fraction of the image size. */
const APERTURE_FRACTION = 0.4886;

/** Maps retinal millimeters to pixels. `center` and `radius` give the circle of retina that fills the aperture. */
export function createView({center, radius}, imageSize) {
  const pixelsPerMm = (APERTURE_FRACTION * imageSize) / radius;
  const halfSize = imageSize / 2 / pixelsPerMm;
  return {center, radius, imageSize, pixelsPerMm, left: center.x - halfSize, top: center.y - halfSize};
}

/** Converts a retinal point to image coordinates in 0..1. */
export function normalizePoint(view, point) {
  const scale = view.pixelsPerMm / view.imageSize;
  return {x: (point.x - view.left) * scale, y: (point.y - view.top) * scale};
}

/** Calls `visitPixel(index, x, y)` for each pixel in the square that encloses the circle `{center, radius}`. */
export function forEachPixel(view, {center, radius}, visitPixel) {
  const toPixel = (offset) => clamp(Math.round(offset * view.pixelsPerMm), 0, view.imageSize - 1);
  const firstColumn = toPixel(center.x - radius - view.left);
  const lastColumn = toPixel(center.x + radius - view.left);
  const lastRow = toPixel(center.y + radius - view.top);
  for (let row = toPixel(center.y - radius - view.top); row <= lastRow; row++) {
    const y = view.top + (row + 0.5) / view.pixelsPerMm;
    for (let column = firstColumn; column <= lastColumn; column++) {
      visitPixel(row * view.imageSize + column, view.left + (column + 0.5) / view.pixelsPerMm, y);
    }
  }
}

// The shape, shading and defocus of raised lesions.
import {clamp, getDistance} from '../common/math.js';
import {absorbLight} from './raster.js';

const SLOPE_ABSORBANCE = [0.85, 1, 1];

/** Shades a mask of `heights` in millimeters. Steep slopes return less light, and upward-facing ones more. */
export function shadeRelief({view, image}, heights, strength) {
  const shadowMask = heights.map((height, index) => {
    const slopeX = (height - (heights[index - 1] ?? height)) * view.pixelsPerMm;
    const slopeY = (height - (heights[index - view.imageSize] ?? height)) * view.pixelsPerMm;
    return 1 - (1 + 0.25 * slopeX + 0.45 * slopeY) / Math.sqrt(1 + slopeX ** 2 + slopeY ** 2);
  });
  absorbLight(image, shadowMask, SLOPE_ABSORBANCE, strength);
}

/** Marks tissue that lies in front of the focal plane. The camera blurs it in proportion to `mask`. */
export function addDefocus({defocusMask}, mask, strength) {
  mask.forEach((weight, index) => {
    defocusMask[index] = Math.max(defocusMask[index], strength * weight);
  });
}

/** Returns `(x, y) => height` of merged domes, one for each lobe, each about half as high as its radius. */
export function createDomeProfile(lobes) {
  const getLobeHeight = (lobe, point) =>
    0.55 * lobe.radius * clamp(1 - (getDistance(lobe, point) / (1.1 * lobe.radius)) ** 2) ** 1.1;
  return (x, y) => lobes.reduce((sum, lobe) => sum + getLobeHeight(lobe, {x, y}) ** 3, 0) ** (1 / 3);
}

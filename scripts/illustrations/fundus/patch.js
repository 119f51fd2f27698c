// Irregular areas, which most large lesions are built from.
import meanBy from 'lodash/meanBy.js';
import {getDistance, getLength} from '../common/math.js';
import {computeMask} from './raster.js';

/** A patch paints nothing farther than this outside its border. */
const PATCH_MARGIN = 2;

/**
 * Creates the union of `lobes` (`{x, y, radius}`). Noise of amplitude `roughness` shifts its border, and `fillet`
 * rounds the creases between lobes. `offset` below is the signed distance to the border, negative inside.
 */
export function createPatch(view, random, {lobes, roughness = 0.08, wavelength = 1, fillet = 0.1}) {
  const outlineNoise = random.createNoise(wavelength, 4);
  const center = {x: meanBy(lobes, 'x'), y: meanBy(lobes, 'y')};
  const bounds = {
    center,
    radius: PATCH_MARGIN + Math.max(...lobes.map((lobe) => getDistance(center, lobe) + lobe.radius)),
  };
  const getOffset = (x, y) => {
    // A soft minimum (log-sum-exp) of the distances to the lobes.
    const sum = lobes.reduce(
      (total, lobe) => total + Math.exp((lobe.radius - getLength(x - lobe.x, y - lobe.y)) / fillet),
      0,
    );
    const offset = -fillet * Math.log(sum);
    return offset < PATCH_MARGIN ? offset + roughness * outlineNoise(x, y) : PATCH_MARGIN;
  };
  const offsets = computeMask(view, bounds, getOffset);
  return {
    center,
    bounds,
    getOffset,
    /** Builds a mask from `getWeight(offset, x, y)`. */
    computeMask: (getWeight) =>
      computeMask(view, bounds, (x, y, index) => (offsets[index] < PATCH_MARGIN ? getWeight(offsets[index], x, y) : 0)),
  };
}

// Lateral profiles that lesions share.
import {clamp} from '../../common/math.js';
import {listLayerNames} from '../layers.js';
import {mapColumns, smoothColumns, sumThicknesses, updateColumns} from '../scan.js';

/** The share of an elevation's unevenness that each layer absorbs. */
const COMPRESSION_SHARES = {
  outerNuclear: 0.55,
  outerPlexiform: 0.08,
  innerNuclear: 0.16,
  innerPlexiform: 0.1,
  ganglionCell: 0.08,
};
const MAX_COMPRESSION = 0.75;
const SURFACE_SMOOTHING_RADIUS = 0.26;
const INNER_LAYERS_THICKNESS = 0.135;

/** 1 at centerX and 0 from `radius` outward. An exponent below 1 gives steep sides, and above 1 tapered ones. */
export function getDome({centerX, radius}, exponent, x) {
  return clamp(1 - ((x - centerX) / radius) ** 2) ** exponent;
}

/** Thins the retina over the peaks of an elevation and thickens it between them, so that its surface stays smooth. */
export function compressOverlyingRetina(layers, getElevation, smoothingRadius) {
  const elevations = mapColumns(getElevation);
  const smoothed = smoothColumns(smoothColumns(elevations, smoothingRadius), smoothingRadius);
  for (const [name, share] of Object.entries(COMPRESSION_SHARES)) {
    updateColumns(layers[name].thickness, (value, x, column) => {
      const limit = MAX_COMPRESSION * value;
      return limit > 0 ? value + limit * Math.tanh((share * (smoothed[column] - elevations[column])) / limit) : 0;
    });
  }
}

/** Lets the inner layers absorb small steps that a lesion beneath them leaves in the retinal surface. */
export function smoothRetinalSurface(layers) {
  const heights = sumThicknesses(layers, 'nerveFiber', 'bruchMembrane');
  const smoothed = smoothColumns(smoothColumns(heights, SURFACE_SMOOTHING_RADIUS), SURFACE_SMOOTHING_RADIUS);
  for (const name of listLayerNames('ganglionCell', 'innerNuclear')) {
    updateColumns(layers[name].thickness, (value, x, column) => {
      return value * (1 + (smoothed[column] - heights[column]) / INNER_LAYERS_THICKNESS);
    });
  }
}

// Reflections from the inner retinal surface: nerve fiber striations and the foveal reflex.
import {getGaussian, getLength, smoothstep, toRadians} from '../common/math.js';
import {DISC, FOVEA, getDiscDistance, getFiberAngle} from './anatomy.js';
import {findMaskPeak} from './labelPoints.js';
import {absorbLight, blendColor, computeMask, createMask} from './raster.js';

const NERVE_FIBER_COLOR = [232, 190, 160];
const FOVEAL_REFLEX_COLOR = [255, 220, 170];
const DEFECT_ABSORBANCE = [0.03, 0.035, 0.03];
const DEFECT_LABEL_TARGET = {x: 2.9, y: 1.1};
const ARCUATE_BUNDLE_LABEL_POINT = {x: 2.5, y: -1.9};
const ARCUATE_BUNDLE_ANGLE = toRadians(76);
const ARCUATE_BUNDLE_SIGMA = toRadians(26);
const MACULAR_RING_RADIUS = 1.25;

/** Returns `(x, y) => value`: noise stretched along the nerve fibers. `wavelength` is in radians of fiber angle. */
export function createStriationNoise(random, wavelength) {
  const noise = random.createNoise(wavelength, 3);
  return (x, y) => noise(getFiberAngle(x, y), 0.45 * wavelength * getDiscDistance(x, y));
}

/** Relative thickness of the nerve fiber layer in 0..1: greatest in the arcuate bundles beside the disc. */
export function getFiberThickness(x, y) {
  const bundle = getGaussian(Math.abs(getFiberAngle(x, y)) - ARCUATE_BUNDLE_ANGLE, ARCUATE_BUNDLE_SIGMA);
  const falloff = Math.exp(-Math.max(0, getLength(x - DISC.x, y - DISC.y) - 1) / 3.8);
  return (0.3 + 0.7 * bundle) * falloff * smoothstep(0.5, 2.4, getLength(x, y));
}

export function drawNerveFibers({view, image, base}, random) {
  const striationNoise = createStriationNoise(random, 0.04);
  const sheenNoise = random.createNoise(0.9, 4);
  const defectMask = base.nerveFiberDefectDegrees
    ? computeBundleMask(view, base.nerveFiberDefectDegrees)
    : createMask(view);
  const mask = computeMask(view, view, (x, y, index) => {
    const texture = 1 + 0.22 * striationNoise(x, y) + 0.15 * sheenNoise(x, y);
    return getFiberThickness(x, y) * texture * (1 - 0.8 * defectMask[index]);
  });
  blendColor(image, mask, NERVE_FIBER_COLOR, 0.4 * base.nerveFiberSheen);
  absorbLight(image, defectMask, DEFECT_ABSORBANCE);
  return {
    arcuateBundle: ARCUATE_BUNDLE_LABEL_POINT,
    ...(base.nerveFiberDefectDegrees && {nerveFiberDefect: findMaskPeak(view, defectMask, DEFECT_LABEL_TARGET)}),
  };
}

function computeBundleMask(view, fiberDegrees) {
  const [minAngle, maxAngle] = fiberDegrees.map(toRadians);
  return computeMask(view, view, (x, y) => {
    const margin = Math.min(getFiberAngle(x, y) - minAngle, maxAngle - getFiberAngle(x, y));
    return 0.8 * smoothstep(-0.03, 0.05, margin) + 0.2 * smoothstep(0, (maxAngle - minAngle) / 2, margin);
  });
}

export function drawFovealReflex({view, image, base}, random) {
  const arcNoise = random.createNoise(1.8, 2);
  const glintNoise = random.createNoise(0.1, 2);
  const mask = computeMask(view, {center: FOVEA, radius: 2.6}, (x, y) => {
    const ringOffset = getLength(x / 1.15, y) - MACULAR_RING_RADIUS + 0.07 * arcNoise(y, x);
    const ring =
      getGaussian(ringOffset, ringOffset < 0 ? 0.13 : 0.3) * (1 + 0.6 * arcNoise(x, y) + 0.4 * glintNoise(x, y));
    return 0.4 * getGaussian(getLength(x, 1.25 * y), 0.032) + 0.045 * ring;
  });
  blendColor(image, mask, FOVEAL_REFLEX_COLOR, base.fovealReflex);
  return {fovea: FOVEA};
}

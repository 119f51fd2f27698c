import minBy from 'lodash/minBy.js';
import {getGaussian, lerp, movePoint, smoothstep, TAU, toRadians} from '../../common/math.js';
import {DISC, getDiscDistance} from '../anatomy.js';
import {addDefocus, shadeRelief} from '../elevation.js';
import {findMaskPeak} from '../labelPoints.js';
import {createStriationNoise} from '../nerveFibers.js';
import {absorbLight, blendColor, computeMask} from '../raster.js';
import {listNodes} from '../vesselTree.js';

const SWOLLEN_FIBER_COLOR = [246, 192, 144];
const HYPEREMIC_DISC_COLOR = [236, 120, 76];
const SHADOW_ABSORBANCE = [0.16, 0.17, 0.1];
const CAPILLARY_ABSORBANCE = [0.04, 0.24, 0.24];
const FOLD_SPACING_DISC_RADII = 0.17;
const LARGE_VEIN_DIAMETER = 0.14;

// Radial positions, as an "extent": 0 at the disc center and 1 at the edge of the swelling.
const HYPEREMIA_EXTENT = 0.35;
const CREST_EXTENT = 0.42;
const CAPILLARY_EXTENT = 0.52;
const OBSCURATION_EXTENT = 0.7;
const SLOPE_EXTENT = 1.08;
const FOLD_EXTENT = 1.3;

/** A swollen disc. `radius` is the radius of the swelling in disc radii. */
export function drawDiscEdema(scene, random, {radius, foldOpacity = 0}) {
  const outlineNoise = random.createNoise(1.6, 3);
  const getExtent = (x, y) => (getDiscDistance(x, y) / radius) * (1 + 0.075 * outlineNoise(x, y));
  const swelling = {radius, outlineNoise, getExtent, bounds: {center: DISC, radius: 2.2 * radius}};
  paintSwelling(scene, random, swelling);
  // The swollen rim is a ring around what remains of the cup.
  const heights = computeMask(
    scene.view,
    swelling.bounds,
    (x, y) => 0.2 * radius * getGaussian(getDiscDistance(x, y) / radius - CREST_EXTENT, 0.34),
  );
  shadeRelief(scene, heights, 0.32);
  addDefocus(scene, heights, 1.2);
  const foldMask = paintPatonLines(scene, random, swelling, foldOpacity);
  obscureVessels(scene, random, swelling);

  const isLargeMarginalVein = (node) => node.diameter > LARGE_VEIN_DIAMETER && getExtent(node.x, node.y) > 0.5;
  return {
    blurredMargin: movePoint(DISC, toRadians(-80), 0.9 * radius * DISC.radiusY),
    hyperemia: movePoint(DISC, Math.PI, HYPEREMIA_EXTENT * radius * DISC.radiusX),
    retinalFolds: findMaskPeak(scene.view, foldMask, DISC),
    obscuredVessel: minBy(scene.vessels.veins.filter(isLargeMarginalVein), (node) => node.opacity),
  };
}

function paintSwelling({view, image}, random, {bounds, getExtent, outlineNoise}) {
  const striationNoise = createStriationNoise(random, 0.11);
  const mottleNoise = random.createNoise(0.8, 4);
  const capillaryNoise = createStriationNoise(random, 0.09);

  // The slope reflects less light back to the camera.
  const slopeMask = computeMask(view, bounds, (x, y) => getGaussian(getExtent(x, y) - SLOPE_EXTENT, 0.16));
  absorbLight(image, slopeMask, SHADOW_ABSORBANCE, 0.6);

  const fiberMask = computeMask(view, bounds, (x, y) => {
    return smoothstep(1.2, 0.55, getExtent(x, y) + 0.045 * striationNoise(x, y));
  });
  blendColor(image, fiberMask, SWOLLEN_FIBER_COLOR, 0.96);

  const hyperemiaMask = computeMask(view, bounds, (x, y) => {
    return getGaussian(getExtent(x, y) - HYPEREMIA_EXTENT, 0.3) * (0.9 + 0.2 * mottleNoise(x, y));
  });
  blendColor(image, hyperemiaMask, HYPEREMIC_DISC_COLOR, 0.8);

  const capillaryMask = computeMask(view, bounds, (x, y) => {
    const capillary = smoothstep(0.1, 1.1, capillaryNoise(x + 0.04 * outlineNoise(4 * x, 4 * y), y));
    return capillary * getGaussian(getExtent(x, y) - CAPILLARY_EXTENT, 0.17);
  });
  absorbLight(image, capillaryMask, CAPILLARY_ABSORBANCE);
}

/** Concentric retinal folds on the temporal side. Returns their mask. */
function paintPatonLines({view, image}, random, {bounds, getExtent, outlineNoise, radius}, opacity) {
  const strengthNoise = random.createNoise(0.8, 3);
  const mask = computeMask(view, bounds, (x, y) => {
    const phase = (getDiscDistance(x, y) + 0.04 * outlineNoise(x, y)) / FOLD_SPACING_DISC_RADII;
    const strength = getGaussian(getExtent(x, y) - FOLD_EXTENT, 0.13) * (1 + 0.5 * strengthNoise(x, y));
    const temporalWeight = smoothstep(0.6 * radius, 1.1 * radius, DISC.x - x);
    return Math.sin(TAU * phase) * strength * temporalWeight;
  });
  blendColor(image, mask, SWOLLEN_FIBER_COLOR, opacity);
  return mask;
}

/** Opaque nerve fibers hide segments of the vessels where they leave the disc. */
function obscureVessels({vessels}, random, {getExtent}) {
  const patchNoise = random.createNoise(1.1);
  for (const node of listNodes(vessels)) {
    const extent = getExtent(node.x, node.y);
    const marginWeight = smoothstep(0.3, 0.06, Math.abs(extent - OBSCURATION_EXTENT));
    node.opacity *= 1 - 0.93 * marginWeight * smoothstep(-1.5, 0.1, patchNoise(node.x, node.y));
    node.opacity *= lerp(0.75, 1, smoothstep(0.1, 1, extent));
  }
}

import {getDistance, getGaussian, movePoint, smoothstep} from '../../common/math.js';
import {MELANIN_ABSORBANCE, THIN_BLOOD_ABSORBANCE} from '../absorbance.js';
import {addDefocus} from '../elevation.js';
import {findMaskPeak} from '../labelPoints.js';
import {createStriationNoise} from '../nerveFibers.js';
import {createPatch} from '../patch.js';
import {absorbLight, blendColor, computeMask, multiplyMasks} from '../raster.js';
import {listNodes} from '../vesselTree.js';
import {paintBlood} from './hemorrhages.js';

const SCLERA_COLOR = [240, 212, 164];
const SCAR_PIGMENT_COLOR = [22, 10, 8];
const ACTIVE_FOCUS_COLOR = [254, 232, 178];
const NECROTIC_RETINA_COLOR = [250, 220, 156];
const VITREOUS_HAZE_COLOR = [214, 164, 116];

/** A punched-out scar: bare sclera inside a ragged collar of black pigment. */
export function drawChorioretinalScar({view, image}, random, {lobes}) {
  const patch = createPatch(view, random, {lobes, roughness: 0.1});
  const pigmentNoise = random.createNoise(1.1, 5);
  absorbLight(
    image,
    patch.computeMask((offset) => getGaussian(offset, 0.25)),
    MELANIN_ABSORBANCE,
    0.25,
  );
  const scleraMask = patch.computeMask(
    (offset, x, y) => smoothstep(0.2, -0.12, offset) * (0.8 + 0.12 * pigmentNoise(y, x)),
  );
  blendColor(image, scleraMask, SCLERA_COLOR);
  const pigmentMask = patch.computeMask(
    (offset, x, y) =>
      smoothstep(0.12, -0.04, offset) *
      smoothstep(0.1, 1.1, 0.4 + 0.55 * getGaussian(offset + 0.14, 0.2) + 0.55 * pigmentNoise(x, y)),
  );
  blendColor(image, pigmentMask, SCAR_PIGMENT_COLOR, 0.95);
  return {scar: findMaskPeak(view, pigmentMask, movePoint(lobes[0], Math.PI, lobes[0].radius))};
}

/** A fluffy white focus that hides the vessels, seen through vitritis that is densest over it. */
export function drawFocalRetinitis(scene, random, {lobes}) {
  const {view, image} = scene;
  const patch = createPatch(view, random, {lobes, roughness: 0.1});
  const cloudNoise = random.createNoise(2.6, 3);
  const hazeMask = computeMask(
    view,
    view,
    (x, y) => (0.45 + 0.55 * getGaussian(getDistance(patch.center, {x, y}), 2.4)) * (1 + 0.14 * cloudNoise(x, y)),
  );
  blendColor(image, multiplyMasks(hazeMask, hazeMask), VITREOUS_HAZE_COLOR, 0.55);
  addDefocus(scene, hazeMask, 1);
  const focusMask = patch.computeMask(
    (offset) => 0.62 * smoothstep(0.28, -0.35, offset) + 0.4 * smoothstep(1.2, -0.5, offset),
  );
  blendColor(image, focusMask, ACTIVE_FOCUS_COLOR);
  return {focus: patch.center, haze: movePoint(patch.center, 0.5, 1.8)};
}

/** Confluent white necrosis streaked with blood. Its border breaks up into granular satellites. */
export function drawNecrotizingRetinitis({view, image, vessels}, random, {lobes}) {
  const patch = createPatch(view, random, {lobes, roughness: 0.26, wavelength: 1.7, fillet: 0.25});
  const cloudNoise = random.createNoise(0.9, 4);
  const granuleNoise = random.createNoise(0.26, 2);
  const bloodNoise = random.createNoise(1.25, 4);
  const striationNoise = createStriationNoise(random, 0.045);

  const necrosisMask = patch.computeMask(
    (offset, x, y) =>
      smoothstep(0.45, -0.7, offset + 0.13 * granuleNoise(x, y)) *
      (0.76 + 0.13 * cloudNoise(x, y) + 0.05 * granuleNoise(y, x)),
  );
  blendColor(image, necrosisMask, NECROTIC_RETINA_COLOR);
  const satelliteMask = patch.computeMask(
    (offset, x, y) =>
      smoothstep(0.95, 1.7, granuleNoise(x, y) + 0.25 * cloudNoise(x, y) + 0.8 * getGaussian(offset - 0.2, 0.35)) *
      getGaussian(offset - 0.3, 0.35),
  );
  blendColor(image, satelliteMask, NECROTIC_RETINA_COLOR, 0.6);
  const bloodMask = patch.computeMask(
    (offset, x, y) =>
      smoothstep(0.15, -0.35, offset) *
      smoothstep(-0.2, 1.35, bloodNoise(x, y) + 0.3 * striationNoise(x, y) + 0.12 * granuleNoise(y, x)),
  );
  absorbLight(image, bloodMask, THIN_BLOOD_ABSORBANCE, 0.5);
  paintBlood(image, bloodMask);

  for (const node of listNodes(vessels)) {
    node.opacity *=
      1 -
      0.8 *
        smoothstep(0, -0.5, patch.getOffset(node.x, node.y)) *
        smoothstep(-0.7, 0.4, cloudNoise(0.5 * node.x, 0.5 * node.y));
  }
  const bloodlessMask = necrosisMask.map((weight, index) => weight * (1 - bloodMask[index]));
  return {
    necrosis: findMaskPeak(view, bloodlessMask, patch.center),
    hemorrhage: findMaskPeak(view, bloodMask, movePoint(patch.center, Math.PI / 2, 1.9)),
    satellites: findMaskPeak(view, satelliteMask, {x: lobes.at(-1).x / 2, y: 0}),
  };
}

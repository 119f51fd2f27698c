import {clamp, getGaussian, getLength, smoothstep} from '../../common/math.js';
import {THIN_BLOOD_ABSORBANCE} from '../absorbance.js';
import {addDefocus} from '../elevation.js';
import {absorbLight, blendColor, computeMask} from '../raster.js';

const FRESH_BLOOD_COLOR = [158, 46, 32];
const SETTLED_BLOOD_COLOR = [104, 28, 26];
const HYALOID_REFLEX_COLOR = [214, 140, 120];
/** Height by which the fluid level climbs at the walls of the pocket. */
const MENISCUS_HEIGHT = 0.16;
const POCKET_SKEW = 0.3;

/** Boat-shaped subhyaloid blood. `center` is the middle of its horizontal fluid level. */
export function drawPreretinalHemorrhage(scene, random, {center, width, height}) {
  const {view, image} = scene;
  const bounds = {center, radius: Math.max(width, 2 * height)};
  const outlineNoise = random.createNoise(1.6, 2);
  const textureNoise = random.createNoise(0.7, 4);
  // `extent` is 0 at the middle of the pocket and 1 at its wall; `depth` is the distance below the fluid level.
  const computePocketMask = (getWeight) =>
    computeMask(view, bounds, (x, y) => {
      const lateral = (x - center.x + POCKET_SKEW * (y - center.y)) / (width / 2);
      const extent =
        getLength(lateral, (y - center.y + 0.2 * height) / (1.2 * height)) +
        0.085 * outlineNoise(x, y) +
        0.018 * textureNoise(y, x);
      const depth = y - center.y + MENISCUS_HEIGHT * lateral ** 8 + 0.012 * textureNoise(x, y);
      return getWeight({extent, depth, texture: textureNoise(x, y)});
    });

  const filmMask = computePocketMask(({extent, depth, texture}) => {
    const residue = 0.34 * smoothstep(1.35, 0.85, extent) + 0.25 * getGaussian(extent - 0.96, 0.06);
    return residue * smoothstep(-0.9 * height, 0.2, depth) * clamp(1 + 0.55 * texture, 0, 2);
  });
  absorbLight(image, filmMask, THIN_BLOOD_ABSORBANCE);

  const poolMask = computePocketMask(
    ({extent, depth}) => smoothstep(1.02, 0.88, extent) * smoothstep(-0.08, 0.12, depth),
  );
  blendColor(image, poolMask, FRESH_BLOOD_COLOR);

  const settledMask = computePocketMask(({extent, depth, texture}) => {
    return Math.sqrt(clamp(1 - extent ** 4)) * smoothstep(-0.03, 0.4 * height, depth) * (0.82 + 0.16 * texture);
  });
  blendColor(image, settledMask, SETTLED_BLOOD_COLOR);

  const reflexMask = computePocketMask(({extent, texture}) => getGaussian(extent - 0.55, 0.16) * (0.6 + 0.4 * texture));
  blendColor(image, reflexMask, HYALOID_REFLEX_COLOR, 0.05);

  // Some blood has broken through the hyaloid and trails downward in the vitreous.
  const trailMask = computeMask(view, bounds, (x, y) => {
    const spread =
      getGaussian(x - center.x + 0.1 * width, 0.24 * width) * getGaussian(y - center.y - 1.15 * height, 0.45 * height);
    return spread * smoothstep(-1, 1.2, outlineNoise(2.2 * x + 0.5 * y, 0.5 * y));
  });
  blendColor(image, trailMask, SETTLED_BLOOD_COLOR, 0.55);
  addDefocus(scene, trailMask, 1.5);
  return {pool: {x: center.x, y: center.y + height / 2}};
}

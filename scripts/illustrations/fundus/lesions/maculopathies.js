import {clamp, getAngle, getGaussian, getLength, movePoint, smoothstep} from '../../common/math.js';
import {MELANIN_ABSORBANCE} from '../absorbance.js';
import {FOVEA} from '../anatomy.js';
import {shadeRelief} from '../elevation.js';
import {selectLabelPoint} from '../labelPoints.js';
import {createPatch} from '../patch.js';
import {absorbLight, blendColor, computeMask, drawMask, erodeMask} from '../raster.js';
import {removeOverlaps, sampleSpots} from '../regions.js';
import {fillTaperedStroke, sampleWalk} from '../shapes.js';

const DEPIGMENTED_RPE_COLOR = [240, 164, 92];
const FLECK_COLOR = [246, 196, 104];
const BRONZE_COLOR = [190, 114, 56];
const METALLIC_GLINT_COLOR = [240, 190, 116];
const YOLK_COLOR = [250, 176, 74];
const YOLK_REFLEX_COLOR = [255, 222, 140];
const SURFACE_REFLEX_COLOR = [240, 200, 176];
const BULLS_EYE_ASPECT_RATIO = 1.22;

/** A horizontally oval ring of granular RPE loss, `radius` from a dark fovea and densest inferiorly. */
export function drawBullsEye({view, image}, random, {radius}) {
  const outlineNoise = random.createNoise(0.9, 3);
  const grainNoise = random.createNoise(0.16, 3);
  const computeRingMask = (getWeight) =>
    computeMask(view, {center: FOVEA, radius: 4 * radius}, (x, y) => {
      const grain = grainNoise(x, y);
      return getWeight(
        getLength(x / BULLS_EYE_ASPECT_RATIO, y) / radius + 0.075 * outlineNoise(x, y) + 0.045 * grain,
        grain,
        x,
        y,
      );
    });
  const ringMask = computeRingMask(
    (extent, grain, x, y) =>
      smoothstep(0.5 + 0.05 * y, 0.08, Math.abs(extent - 1)) *
      (0.52 + 0.07 * grain + 0.08 * y + 0.1 * outlineNoise(y, x)),
  );
  blendColor(image, ringMask, DEPIGMENTED_RPE_COLOR);
  const pigmentMask = computeRingMask(
    (extent, grain) => (0.6 * smoothstep(0.7, 0.45, extent) + getGaussian(extent - 1.55, 0.2)) * (1 + 0.4 * grain),
  );
  absorbLight(image, pigmentMask, MELANIN_ABSORBANCE, 0.13);
  return {
    ring: {x: -0.6 * radius, y: 0.87 * radius},
    center: FOVEA,
    pigmentedBorder: {x: 1.2 * radius, y: -1.2 * radius},
  };
}

/** Pisciform flecks: lipofuscin in the RPE, as commas and fishtails. */
export function drawFlecks({view, image, vessels}, random, lesion) {
  const spots = removeOverlaps(sampleSpots(random, lesion), 1.05);
  const mask = drawMask(view, 0.032, (context) => {
    for (const spot of spots) {
      const axis = getAngle(FOVEA, spot) + random.sampleNormal(0.9);
      const armAngles = random.sampleUniform() < 0.45 ? [0, 2.5, -2.5] : [0, random.sampleUniform(2, 3)];
      context.globalAlpha = random.sampleUniform(0.3, 0.55) + (0.4 * spot.size) / lesion.sizeRange[1];
      for (const angle of armAngles) {
        const length = spot.size * random.sampleUniform(0.35, 0.65);
        const points = sampleWalk(random, {
          start: movePoint(spot, axis + angle, -0.02),
          direction: axis + angle,
          length,
          stepCount: 6,
          turnSigma: 0.16,
        });
        fillTaperedStroke(context, points, (position) => (0.075 + 0.08 * spot.size) * (1 - 0.55 * position ** 2));
      }
    }
  });
  blendColor(image, erodeMask(view, mask, random.createNoise(0.12, 2), 0.4), FLECK_COLOR, 0.85);
  return {spot: selectLabelPoint(view, vessels, spots, lesion.labelTarget)};
}

/** Foveal atrophy with the mottled, metallic sheen of beaten bronze. */
export function drawBronzeAtrophy({view, image}, random, {lobes}) {
  const patch = createPatch(view, random, {lobes, roughness: 0.07, fillet: 0.2});
  const grainNoise = random.createNoise(0.3, 4);
  const computeGrainMask = (getWeight) =>
    patch.computeMask((offset, x, y) => smoothstep(0.14, -0.14, offset) * getWeight(grainNoise(x, y)));
  blendColor(
    image,
    computeGrainMask(() => 0.75),
    BRONZE_COLOR,
  );
  blendColor(
    image,
    computeGrainMask((grain) => smoothstep(-0.3, 1.3, grain)),
    METALLIC_GLINT_COLOR,
    0.42,
  );
  const pigmentMask = patch.computeMask(
    (offset, x, y) =>
      (0.7 * getGaussian(offset, 0.16) + smoothstep(0, -0.9, offset)) *
      smoothstep(-0.6, 1.2, grainNoise(0.6 * y, 0.6 * x)),
  );
  absorbLight(image, pigmentMask, MELANIN_ABSORBANCE, 0.36);
  return {atrophy: patch.center};
}

/** A round, yolk-like dome of lipofuscin under the fovea. */
export function drawVitelliformLesion(scene, random, {radius}) {
  const {view, image} = scene;
  const patch = createPatch(view, random, {lobes: [{...FOVEA, radius}], roughness: 0.04, wavelength: 1.8});
  const textureNoise = random.createNoise(0.6, 4);
  const borderMask = patch.computeMask(
    (offset, x, y) => getGaussian(offset - 0.04, 0.17) * (1 + 0.4 * textureNoise(x, y)),
  );
  absorbLight(image, borderMask, MELANIN_ABSORBANCE, 0.2);
  const yolkMask = patch.computeMask(
    (offset, x, y) =>
      (0.5 * smoothstep(0.08, -0.1, offset) + 0.36 * smoothstep(0, -0.45, offset)) *
      (1 + 0.07 * textureNoise(x, y) + 0.14 * y),
  );
  blendColor(image, yolkMask, YOLK_COLOR);
  const reflexMask = patch.computeMask(
    (offset, x, y) => smoothstep(-0.1, -radius, offset) * (1 + 0.45 * textureNoise(y, x)),
  );
  blendColor(image, reflexMask, YOLK_REFLEX_COLOR, 0.36);
  shadeRelief(
    scene,
    patch.computeMask((offset, x, y) => 0.4 * clamp(1 - (getLength(x, y) / radius) ** 2) ** 1.3),
    0.2,
  );
  const haloMask = patch.computeMask(
    (offset, x, y) => getGaussian(offset - 0.36, 0.09) * smoothstep(-0.8, 1.2, textureNoise(0.5 * x, 0.5 * y)),
  );
  blendColor(image, haloMask, SURFACE_REFLEX_COLOR, 0.14);
  return {yolk: {x: -0.25 * radius, y: -0.25 * radius}, border: movePoint(FOVEA, 0.8, radius)};
}

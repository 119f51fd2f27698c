import {getAngle, getGaussian, lerp, movePoint, smoothstep, toRadians} from '../common/math.js';
import {strokePolyline} from '../common/polyline.js';
import {DISC, getCupDistance, getDiscDistance} from './anatomy.js';
import {selectLabelPoint} from './labelPoints.js';
import {createStriationNoise} from './nerveFibers.js';
import {absorbLight, blendColor, computeMask, drawMask, multiplyMasks} from './raster.js';
import {removeOverlaps, sampleSpots} from './regions.js';
import {fillBlob, sampleWalk} from './shapes.js';

const RIM_COLOR = [256, 158, 102];
/** Red exceeds 255 because the cup saturates the sensor's red channel. */
const CUP_COLOR = [265, 234, 180];
const SCLERAL_RING_COLOR = [250, 204, 146];
const PIGMENT_CRESCENT_ABSORBANCE = [0.24, 0.24, 0.2];
const CAPILLARY_ABSORBANCE = [0.015, 0.055, 0.07];
const CUP_WALL_ABSORBANCE = [0.055, 0.1, 0.13];
const LAMINA_ABSORBANCE = [0.1, 0.125, 0.11];
const LAMINA_PORES = {region: {center: DISC, radius: 0.7, minDiscDistance: 0}, count: 260, sizeRange: [0.045, 0.1]};
const SURFACE_CAPILLARY_COUNT = 90;
const DISC_BOUNDS = {center: DISC, radius: 1.8};

export function drawOpticDisc(scene, random) {
  const {cup} = scene.base.disc;
  drawRim(scene, random);
  drawCup(scene, random);
  drawSurfaceCapillaries(scene, random);
  const selectRimPoint = (candidateDegrees) => {
    const spots = candidateDegrees.map((degrees) => getRimPoint(cup, degrees));
    return selectLabelPoint(scene.view, scene.vessels, spots);
  };
  return {
    disc: selectRimPoint([210, 180, 150]),
    cup: {x: DISC.x + cup.offset.x, y: DISC.y + cup.offset.y},
    inferiorRim: selectRimPoint([90, 100, 80, 110, 70]),
  };
}

/** The point midway between the cup margin and the disc margin, at `degrees` clockwise from nasal. */
function getRimPoint(cup, degrees) {
  const angle = toRadians(degrees);
  return {
    x: DISC.x + (cup.offset.x + (1 + cup.horizontalRatio) * DISC.radiusX * Math.cos(angle)) / 2,
    y: DISC.y + (cup.offset.y + (1 + cup.verticalRatio) * DISC.radiusY * Math.sin(angle)) / 2,
    size: 0,
  };
}

/** 1 on the temporal side of the disc, 0 on the nasal side. */
const getTemporalWeight = (x) => smoothstep(DISC.x + 0.6, DISC.x - 0.9, x);

function drawRim({view, image, base}, random) {
  const outlineNoise = random.createNoise(0.9, 3);
  const pigmentNoise = random.createNoise(0.7, 4);
  const capillaryNoise = random.createNoise(0.45, 4);
  const striationNoise = createStriationNoise(random, 0.12);
  const ovality = random.sampleUniform(0.01, 0.055);
  const longAxis = Math.PI / 2 + random.sampleNormal(0.7);
  const getMarginOffset = (x, y) => {
    const radius = 1 + ovality * Math.cos(2 * (getAngle(DISC, {x, y}) - longAxis));
    return getDiscDistance(x, y) - radius + 0.024 * outlineNoise(x, y);
  };
  const computeDiscMask = (getWeight) => computeMask(view, DISC_BOUNDS, getWeight);

  const crescentMask = computeDiscMask((x, y) => {
    const patchiness = smoothstep(-0.9, 1, pigmentNoise(x, y));
    return getGaussian(getMarginOffset(x, y) - 0.1, 0.065) * getTemporalWeight(x) * patchiness;
  });
  absorbLight(image, crescentMask, PIGMENT_CRESCENT_ABSORBANCE, base.disc.pigmentCrescent);

  // Thicker nerve fibers soften the nasal margin; the temporal margin is sharp.
  const rimMask = computeDiscMask((x, y) => {
    const softness = lerp(0.11, 0.07, getTemporalWeight(x));
    return smoothstep(softness, -softness, getMarginOffset(x, y) + 0.1 * softness * striationNoise(x, y));
  });
  blendColor(image, rimMask, RIM_COLOR, 0.92);
  // Light scattered in the nerve head brightens the retina beside it.
  blendColor(
    image,
    computeDiscMask((x, y) => smoothstep(0.75, -0.2, getMarginOffset(x, y))),
    RIM_COLOR,
    0.07,
  );

  const pallorMask = computeDiscMask((x, y, index) => {
    return rimMask[index] * lerp(0.55 * (1 - base.disc.cup.depth) * getTemporalWeight(x), 1, base.disc.pallor);
  });
  blendColor(image, pallorMask, base.disc.pallorColor, 0.92);

  const ringMask = computeDiscMask((x, y) => {
    const visibility = (0.15 + getTemporalWeight(x)) * (1 - 0.4 * pigmentNoise(x, y));
    return visibility * getGaussian(getMarginOffset(x, y) + 0.03, 0.04);
  });
  blendColor(image, ringMask, SCLERAL_RING_COLOR, 0.3);

  const capillaryMask = computeDiscMask((x, y, index) => {
    return rimMask[index] * (0.6 * capillaryNoise(x, y) + 0.4 * striationNoise(x, y));
  });
  absorbLight(image, capillaryMask, CAPILLARY_ABSORBANCE);
}

function drawCup({view, image, base}, random) {
  const {cup} = base.disc;
  const outlineNoise = random.createNoise(0.6, 3);
  const computeCupMask = (getWeight) =>
    computeMask(view, DISC_BOUNDS, (x, y) => getWeight(getCupDistance(cup, x, y) + 0.025 * outlineNoise(x, y), x, y));

  const wallWidth = lerp(0.8, 0.04, cup.depth);
  const cupMask = computeCupMask((distance) => {
    return 0.6 * smoothstep(1 + wallWidth, 1 - wallWidth, distance) + 0.35 * smoothstep(1, 0.4, distance);
  });
  // The rim darkens where it slopes into a deep cup.
  absorbLight(
    image,
    computeCupMask((distance) => getGaussian(distance - 1.08, 0.1)),
    CAPILLARY_ABSORBANCE,
    2.2 * cup.depth ** 2,
  );
  blendColor(image, cupMask, CUP_COLOR);

  // The overhanging rim shades the wall of a deep cup, most on the nasal and superior sides.
  const wallMask = computeCupMask(
    (distance, x, y) =>
      getGaussian(distance - 0.93, distance < 0.93 ? 0.2 : 0.05) *
      (1.7 - 0.8 * getTemporalWeight(x) + 0.9 * (DISC.y - y)),
  );
  absorbLight(image, wallMask, CUP_WALL_ABSORBANCE, cup.depth ** 2);

  const laminaMask = computeCupMask((distance) => smoothstep(0.85, 0.35, distance));
  absorbLight(image, laminaMask, LAMINA_ABSORBANCE, 0.35 * cup.depth);
  const pores = removeOverlaps(sampleSpots(random, LAMINA_PORES), 1.15);
  const poreMask = drawMask(view, 0.017, (context) => {
    pores.forEach((pore) => fillBlob(context, random, pore, pore.size / 2, 0.7));
  });
  absorbLight(image, multiplyMasks(poreMask, laminaMask), LAMINA_ABSORBANCE, cup.depth);
}

/** Fine radial vessels that make a healthy rim pink. A pale disc has lost them. */
function drawSurfaceCapillaries({view, image, base}, random) {
  const mask = drawMask(view, 0.008, (context) => {
    for (let index = 0; index < SURFACE_CAPILLARY_COUNT; index++) {
      const direction = random.sampleAngle();
      const start = movePoint(DISC, direction, random.sampleUniform(0.25, 0.7));
      const points = sampleWalk(random, {
        start,
        direction,
        length: random.sampleUniform(0.2, 0.45),
        stepCount: 12,
        turnSigma: 0.25,
      });
      context.globalAlpha =
        random.sampleSkewed(0.25, 1) * smoothstep(0.7, 1, getCupDistance(base.disc.cup, start.x, start.y));
      strokePolyline(context, points, 0.014);
    }
  });
  absorbLight(image, mask, CAPILLARY_ABSORBANCE, 3.5 * (1 - base.disc.pallor));
}

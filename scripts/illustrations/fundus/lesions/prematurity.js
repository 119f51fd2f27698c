import {getAngle, getDistance, getGaussian, movePoint, smoothstep, toRadians} from '../../common/math.js';
import {absorbLight, blendColor, computeMask, drawMask, modulateMask} from '../raster.js';
import {fillBlob, fillTaperedStroke, sampleWalk} from '../shapes.js';
import {paintBlood} from './hemorrhages.js';

const AVASCULAR_RETINA_COLOR = [206, 160, 120];
const RIDGE_COLOR = [248, 200, 164];
const PROLIFERATION_COLOR = [188, 58, 46];
const SHADOW_ABSORBANCE = [0.2, 0.26, 0.26];
const TERMINAL_VESSEL_COUNT = 260;
const TUFT_COUNT = 26;
/** Extraretinal proliferation is greatest temporally and fades over this angle to each side. */
const PROLIFERATION_SIGMA = toRadians(34);

/** Stage 3 retinopathy of prematurity: a ridge with a ragged, vascular posterior edge, at `base.vascularZone`. */
export function drawRopRidge({view, image, base}, random) {
  const {center, radius} = base.vascularZone;
  const courseNoise = random.createNoise(0.4, 2);
  const textureNoise = random.createNoise(0.5, 3);
  const getRidgeRadius = (angle) => radius + 0.17 * courseNoise(Math.cos(angle), Math.sin(angle));
  const getRidgePoint = (angle, offset) => movePoint(center, angle, getRidgeRadius(angle) + offset);
  // Distance anterior to the ridge.
  const offsets = computeMask(
    view,
    view,
    (x, y) => getDistance(center, {x, y}) - getRidgeRadius(getAngle(center, {x, y})),
  );
  const computeRidgeMask = (getWeight) =>
    computeMask(view, view, (x, y, index) =>
      Math.abs(offsets[index]) < 2 ? getWeight(offsets[index], textureNoise(x, y)) : 0,
    );
  const getSeverity = (x, y) => getGaussian(Math.PI - Math.abs(getAngle(center, {x, y})), PROLIFERATION_SIGMA);

  blendColor(
    image,
    offsets.map((offset) => smoothstep(-0.1, 0.2, offset)),
    AVASCULAR_RETINA_COLOR,
    0.55,
  );
  absorbLight(
    image,
    computeRidgeMask((offset) => getGaussian(offset - 0.35, 0.22) + getGaussian(offset + 0.7, 0.35)),
    SHADOW_ABSORBANCE,
    0.4,
  );
  paintBlood(image, drawTerminalVesselMask(view, random, getRidgePoint));
  blendColor(
    image,
    computeRidgeMask((offset, texture) => getGaussian(offset + 0.035 * texture, 0.16) * (0.8 + 0.12 * texture)),
    RIDGE_COLOR,
  );
  const fringeMask = computeRidgeMask(
    (offset, texture) =>
      smoothstep(0.1, -0.2, offset) * smoothstep(-0.85, -0.5, offset + 0.17 * texture) * (0.78 + 0.25 * texture),
  );
  const proliferationMask = modulateMask(view, fringeMask, getSeverity);
  blendColor(image, proliferationMask, RIDGE_COLOR, 0.7);
  blendColor(
    image,
    modulateMask(view, proliferationMask, (x, y) => 1 + 0.25 * textureNoise(1.5 * x, 3.5 * y)),
    PROLIFERATION_COLOR,
  );

  const tuftMask = drawMask(view, 0.03, (context) => {
    for (let index = 0; index < TUFT_COUNT; index++) {
      const tuft = getRidgePoint(Math.PI + random.sampleNormal(0.35), -random.sampleSkewed(0.8, 1.7));
      fillBlob(context, random, tuft, random.sampleSkewed(0.06, 0.16), 0.7);
    }
  });
  blendColor(image, tuftMask, PROLIFERATION_COLOR, 0.7);
  return {
    proliferation: getRidgePoint(Math.PI, -0.35),
    ridge: getRidgePoint(toRadians(215), 0.05),
    avascularRetina: getRidgePoint(toRadians(163), 2),
  };
}

/** The brush of dilated terminal branches that runs into the ridge. */
function drawTerminalVesselMask(view, random, getRidgePoint) {
  return drawMask(view, 0.018, (context) => {
    for (let index = 0; index < TERMINAL_VESSEL_COUNT; index++) {
      const angle = Math.PI + random.sampleNormal(PROLIFERATION_SIGMA);
      const direction = angle + Math.PI + random.sampleNormal(0.3);
      const points = sampleWalk(random, {
        start: getRidgePoint(angle, -0.1),
        direction,
        length: random.sampleSkewed(0.7, 1.9),
        stepCount: 16,
        turnSigma: 0.25,
      });
      context.globalAlpha = random.sampleUniform(0.2, 0.5);
      fillTaperedStroke(context, points, (position) => 0.06 * (1 - 0.8 * position));
    }
  });
}

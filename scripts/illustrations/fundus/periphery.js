// Landmarks that only a wide or steered field shows: the vortex veins and the ora serrata.
import {sampleSpline} from '../common/curve.js';
import {
  findNearest,
  getAngle,
  getDistance,
  getGaussian,
  getLength,
  getPolarPoint,
  lerp,
  movePoint,
  smoothstep,
  TAU,
  toRadians,
} from '../common/math.js';
import {FOVEA, ORA_SERRATA_RADIUS, VORTEX_AMPULLAE} from './anatomy.js';
import {addDefocus} from './elevation.js';
import {blendColor, computeMask, drawMask, modulateMask} from './raster.js';
import {createWarp, fillBlob, fillTaperedStroke} from './shapes.js';

const VORTEX_VEIN_COLOR = [220, 96, 54];
const STROMA_COLOR = [142, 80, 52];
const PARS_PLANA_COLOR = [104, 62, 40];
const CYSTOID_RETINA_COLOR = [196, 160, 128];
const TRIBUTARY_COUNT = 19;
const MAX_TRIBUTARY_LENGTH = 4.6;
const ORA_BAY_ANGLE = toRadians(4.6);

export function drawPeriphery(scene, random) {
  const {view} = scene;
  const ampullae = VORTEX_AMPULLAE.filter((point) => getDistance(view.center, point) < view.radius + 2);
  ampullae.forEach((ampulla) => drawVortexVein(scene, random, ampulla));
  if (getDistance(FOVEA, view.center) + view.radius > ORA_SERRATA_RADIUS) {
    drawOraSerrata(scene, random);
  }
  return {
    // Off center, clear of the retinal vessels that cross the ampulla.
    vortexVein: movePoint(findNearest(VORTEX_AMPULLAE, view.center), 2.1, 0.5),
    oraSerrata: getPolarPoint(getAngle(FOVEA, view.center), ORA_SERRATA_RADIUS),
  };
}

/** Choroidal veins that sweep into one ampulla. */
function drawVortexVein({view, image}, random, ampulla) {
  const warpPoint = createWarp(random, 1.5, 0.11);
  const mask = drawMask(view, 0.065, (context) => {
    fillBlob(context, random, ampulla, 0.5, 0.9);
    for (let index = 0; index < TRIBUTARY_COUNT; index++) {
      const angle = (TAU * (index + random.sampleUniform())) / TRIBUTARY_COUNT;
      // Neighboring tributaries merge into five collecting trunks.
      const trunkAngle = (Math.round((5 * angle) / TAU) * TAU) / 5 - 0.4;
      const length = MAX_TRIBUTARY_LENGTH * random.sampleUniform(0.6, 1);
      const controlPoints = [
        ampulla,
        movePoint(ampulla, trunkAngle, 0.7),
        movePoint(ampulla, angle, 0.45 * length),
        movePoint(ampulla, angle + 0.15, length),
      ];
      const width = random.sampleUniform(0.14, 0.26);
      fillTaperedStroke(
        context,
        sampleSpline(controlPoints, 0.08).map(warpPoint),
        (position) => width * lerp(1, 0.35, position),
      );
    }
  });
  const fadedMask = modulateMask(view, mask, (x, y) =>
    smoothstep(MAX_TRIBUTARY_LENGTH, 0, getDistance(ampulla, {x, y})),
  );
  const stromaMask = computeMask(view, {center: ampulla, radius: MAX_TRIBUTARY_LENGTH}, (x, y) =>
    getGaussian(getDistance(ampulla, {x, y}), 1.5),
  );
  blendColor(image, stromaMask, STROMA_COLOR, 0.8);
  blendColor(image, fadedMask, VORTEX_VEIN_COLOR, 0.88);
}

/** The gray edge of the retina ends in teeth that point into the brown pars plana. */
function drawOraSerrata(scene, random) {
  const {view, image} = scene;
  const bayNoise = random.createNoise(3, 2);
  const textureNoise = random.createNoise(0.3, 3);
  const offsets = computeMask(view, view, (x, y) => {
    const bayDepth = Math.abs(Math.sin((Math.PI * Math.atan2(y, x)) / ORA_BAY_ANGLE + 0.7 * bayNoise(x, y)));
    return getLength(x, y) - ORA_SERRATA_RADIUS + (0.42 + 0.15 * bayNoise(y, x)) * (bayDepth - 0.6);
  });
  const retinaMask = modulateMask(
    view,
    offsets.map((offset) => getGaussian(offset, 0.9)),
    (x, y) => 1 + 0.2 * textureNoise(x, y),
  );
  blendColor(image, retinaMask, CYSTOID_RETINA_COLOR, 0.45);
  const parsPlanaMask = modulateMask(
    view,
    offsets.map((offset) => smoothstep(-0.12, 0.16, offset)),
    (x, y) => 1 + 0.05 * textureNoise(x, y),
  );
  blendColor(image, parsPlanaMask, PARS_PLANA_COLOR, 0.85);
  // Oblique rays are astigmatic.
  addDefocus(
    scene,
    offsets.map((offset) => smoothstep(-3.5, 0, offset)),
    1,
  );
}

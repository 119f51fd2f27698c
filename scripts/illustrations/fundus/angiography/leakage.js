// Hyperfluorescence from dye that leaves the vessels or crosses the RPE.
import times from 'lodash/times.js';
import {sampleSpline} from '../../common/curve.js';
import {
  getGaussian,
  getLength,
  getPolarPoint,
  lerp,
  movePoint,
  sampleCurve,
  smoothstep,
  TAU,
  toRadians,
} from '../../common/math.js';
import {DISC, FOVEA} from '../anatomy.js';
import {findMaskPeak} from '../labelPoints.js';
import {buildFronds, drawStrandMask} from '../lesions/neovascularization.js';
import {createPatch} from '../patch.js';
import {computeMask, drawMask, erodeMask, modulateMask} from '../raster.js';
import {removeOverlaps, sampleSpots} from '../regions.js';
import {createWarp, fillBlob, fillTaperedStroke} from '../shapes.js';
import {blendFluorescence} from './fluorescence.js';

const LEAK_BRIGHTNESS = 262;
const PETAL_COUNT = 9;

// Courses of the dye as [lateral, upward] fractions of the plume height.
// prettier-ignore
const PLUME_COLUMN = [[0, 0], [0.05, 0.22], [0.04, 0.5], [-0.02, 0.75], [-0.14, 0.94]];
// prettier-ignore
const PLUME_CANOPIES = [
  [[0.04, 0.5], [-0.04, 0.95], [-0.32, 1.02], [-0.6, 0.9], [-0.76, 0.6]],
  [[-0.3, 0.95], [-0.05, 0.98], [0.12, 0.92], [0.26, 0.76]],
];

/** Dye rises `height` from a point leak at `source` and spreads under the roof of the serous `detachment`. */
export function drawSmokestackLeak({view, image}, random, {source, height, detachment}) {
  const blister = createPatch(view, random, {lobes: [detachment], roughness: 0.04, wavelength: 3});
  blendFluorescence(
    image,
    blister.computeMask((offset) => smoothstep(0.12, -0.15, offset) * (0.12 + 0.12 * smoothstep(-0.9, 0, offset))),
    170,
  );

  const warpPoint = createWarp(random, 0.6, 0.025);
  const cloudNoise = random.createNoise(0.4, 3);
  const sampleCourse = (course) =>
    sampleSpline(
      course.map(([lateral, upward]) => ({x: source.x + lateral * height, y: source.y - upward * height})),
      0.03,
    ).map(warpPoint);
  const column = sampleCourse(PLUME_COLUMN);
  const canopies = PLUME_CANOPIES.map(sampleCourse);
  const drawPlumeMask = (blur, widthScale) =>
    drawMask(view, blur, (context) => {
      fillTaperedStroke(context, column, (position) => widthScale * lerp(0.1, 0.5, position ** 1.5));
      context.globalAlpha = 0.5;
      canopies.forEach((points) =>
        fillTaperedStroke(context, points, (position) => 0.5 * widthScale * Math.sin(Math.PI * position)),
      );
    });
  blendFluorescence(image, erodeMask(view, drawPlumeMask(0.28, 1.8), cloudNoise, 0.12), LEAK_BRIGHTNESS, 0.5);
  blendFluorescence(image, erodeMask(view, drawPlumeMask(0.1, 0.9), cloudNoise, 0.25), LEAK_BRIGHTNESS, 0.85);
  blendFluorescence(
    image,
    drawMask(view, 0.04, (context) => fillBlob(context, random, source, 0.11, 0.4)),
    LEAK_BRIGHTNESS,
  );
  return {
    source,
    plume: column[Math.floor(0.85 * column.length)],
    detachment: movePoint(detachment, 2.6, 0.95 * detachment.radius),
  };
}

/** Dye pools in cysts that Henle's fibers arrange radially: large petals at the fovea, small cysts around them. */
export function drawPetaloidLeak({view, image}, random) {
  const cloudNoise = random.createNoise(0.6, 4);
  const warpPoint = createWarp(random, 0.6, 0.028);
  const glowMask = computeMask(view, {center: FOVEA, radius: 3.5}, (x, y) => {
    const distance = getLength(x, y);
    return getGaussian(distance - 0.8, 0.6) * smoothstep(0.05, 0.5, distance) * (1 + 0.25 * cloudNoise(x, y));
  });
  blendFluorescence(image, glowMask, LEAK_BRIGHTNESS, 0.3);

  const getSeptum = (x, y) => getGaussian(getLength(x, y) - 0.62 + 0.2 * random.sampleNoise(2 * x, 2 * y), 0.06);
  const petals = times(PETAL_COUNT, (index) => {
    const angle = (TAU * (index + random.sampleNormal(0.08))) / PETAL_COUNT;
    const length = random.sampleUniform(0.75, 1.15);
    const points = sampleCurve(20, (position) => warpPoint(getPolarPoint(angle, lerp(0.14, length, position))));
    return {points, length, opacity: random.sampleUniform(0.65, 1)};
  });
  const petalMask = drawMask(view, 0.036, (context) => {
    for (const {points, length, opacity} of petals) {
      context.globalAlpha = opacity;
      fillTaperedStroke(context, points, (position) => 0.35 * length * Math.sin(Math.PI * position ** 1.6) ** 0.5);
    }
  });
  blendFluorescence(
    image,
    modulateMask(
      view,
      petalMask,
      (x, y) => (0.72 + 0.16 * cloudNoise(0.6 * x, 0.6 * y)) * (1 - 0.24 * getSeptum(x, y)),
    ),
    LEAK_BRIGHTNESS,
  );

  const cysts = removeOverlaps(
    sampleSpots(random, {region: {innerRadius: 0.98, radius: 1.75}, count: 260, sizeRange: [0.09, 0.3]}),
    1,
  );
  const cystMask = drawMask(view, 0.048, (context) => {
    for (const cyst of cysts) {
      context.globalAlpha =
        random.sampleUniform(0.4, 1) *
        smoothstep(2, 0.9, getLength(cyst.x, cyst.y) + 0.2 * cloudNoise(0.4 * cyst.x, 0.4 * cyst.y));
      fillBlob(context, random, cyst, cyst.size / 2, 0.6);
    }
  });
  blendFluorescence(image, cystMask, LEAK_BRIGHTNESS, 0.66);
  return {
    petal: petals[2].points.at(-7),
    cyst: findMaskPeak(
      view,
      modulateMask(view, cystMask, (x) => Number(x < 0)),
      FOVEA,
    ),
  };
}

/** Late leakage from the disc capillaries, which blurs the margin. */
export function drawDiscLeak({view, image}, random) {
  const patch = createPatch(view, random, {lobes: [{...DISC, radius: DISC.radiusY}], roughness: 0.06});
  blendFluorescence(
    image,
    patch.computeMask((offset, x, y) => smoothstep(0.55, -0.3, offset) * (1 + 0.2 * random.sampleFractal(x, y))),
    LEAK_BRIGHTNESS,
    0.62,
  );
  return {disc: {x: DISC.x - 0.5, y: DISC.y}};
}

/** New vessels have no blood-retinal barrier, so a cloud of dye surrounds them. */
export function drawLeakingFronds({view, image}, random, {center, fronds}) {
  const strands = buildFronds(random, center, fronds);
  blendFluorescence(
    image,
    drawStrandMask(view, 0.22, strands, () => 0.3),
    LEAK_BRIGHTNESS,
    0.88,
  );
  blendFluorescence(
    image,
    drawStrandMask(view, 0.035, strands, ({diameter}) => 1.8 * diameter),
    1.15 * LEAK_BRIGHTNESS,
    0.85,
  );
  return {frond: movePoint(center, toRadians(fronds[0].degrees), 0.6 * fronds[0].length)};
}

import times from 'lodash/times.js';
import {getPolarPoint, lerp, movePoint} from '../../common/math.js';
import {createTube} from '../../drawing/bands.js';
import {drawCell} from '../../drawing/cells.js';
import {
  createEllipse,
  createSpline,
  distortCurve,
  getCurveLength,
  getCurvePoint,
  transformPoint,
} from '../../drawing/curves.js';
import {fillOutline} from '../../drawing/paint.js';
import {ARTERY} from '../../drawing/palette.js';

const TIP_WIDTH_RATIO = 0.25;
const SEGMENT_COUNT = 4;
const GOLDEN_ANGLE = 2.4;

/** Creates a curve from start whose direction changes by a normal deviate of turnSigma radians per segment. */
export function createRandomWalk(random, start, startAngle, length, turnSigma = 0.3) {
  const points = [start];
  let angle = startAngle;
  times(SEGMENT_COUNT, () => {
    points.push(movePoint(points.at(-1), angle, length / SEGMENT_COUNT));
    angle += random.sampleNormal(turnSigma);
  });
  return createSpline(points);
}

/** Returns trunk and `depth` generations of side branches as [centerline, widths][]. */
export function createBranches(
  random,
  trunk,
  width,
  {depth = 2, branchCount = 4, lengthRatio = 0.36, startFraction = 0.15} = {},
) {
  const sideBranches = times(depth > 0 ? branchCount : 0, (index) => {
    const fraction = lerp(startFraction, 0.9, (index + random.sampleUniform(0.2, 0.8)) / branchCount);
    const start = getCurvePoint(trunk, fraction);
    const angle = start.angle + (index % 2 ? 1 : -1) * random.sampleUniform(0.5, 0.9);
    const branch = createRandomWalk(random, start, angle, getCurveLength(trunk) * lengthRatio * (1.2 - fraction * 0.7));
    return createBranches(random, branch, 0.7 * width * lerp(1, TIP_WIDTH_RATIO, fraction), {
      depth: depth - 1,
      branchCount: 2,
      lengthRatio: 0.55,
    });
  });
  return [[trunk, [width, width * TIP_WIDTH_RATIO]], ...sideBranches.flat()];
}

/** Draws a flat, slightly tortuous vessel tree. */
export function drawVesselTree(scene, trunk, color, width, {alpha = 1, ...branchOptions} = {}) {
  const branches = createBranches(scene.random, distortCurve(scene.random, trunk, 2.5, 42), width, branchOptions);
  branches.forEach(([centerline, widths]) =>
    fillOutline(scene, createTube(centerline, widths).outline, color, {alpha}),
  );
}

/** Draws a vessel cut across: a wall of the given material around a lumen with red cells. */
export function drawVesselSection(scene, center, radiusX, radiusY, material) {
  const {random} = scene;
  const wallThickness = radiusY * 0.25;
  const createRing = (inset) =>
    distortCurve(random, createEllipse(center, radiusX - inset, radiusY - inset), radiusY * 0.06, 50);
  drawCell(scene, createRing(0), {...material, base: material.light});
  fillOutline(scene, createRing(wallThickness), material.dark);
  const cellCount = Math.ceil((radiusX * radiusY) / 240);
  times(cellCount, (index) => {
    const offset = getPolarPoint(index * GOLDEN_ANGLE, 0.62 * Math.sqrt(index / cellCount));
    const position = transformPoint(offset, {...center, scaleX: radiusX, scaleY: radiusY * 0.9});
    drawCell(scene, createEllipse(position, 6.5, 4, random.sampleAngle()), ARTERY);
  });
}

// Shaded and textured bodies of one material, lit from the upper left.
import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {clamp} from '../common/math.js';
import {createBand, createTube} from './bands.js';
import {closeOutline, createEllipse, distortCurve, getBounds, transformCurve} from './curves.js';
import {createLinearGradient, drawClipped, fillOutline, setAlpha, strokeCurve} from './paint.js';
import {MUSCLE, SCLERA, TENDON} from './palette.js';

/** Fills outline with material, calls drawTexture inside it and shades a rounded edge `depth` units wide. */
export function drawTissue(scene, outline, material, {depth = 6, fillStyle = material.base, drawTexture} = {}) {
  const edge = closeOutline(outline);
  const shiftEdge = (distance) => transformCurve(edge, {x: distance, y: distance});
  fillOutline(scene, outline, fillStyle);
  drawClipped(scene, outline, () => {
    drawTexture?.();
    strokeCurve(scene, shiftEdge(depth * 0.6), material.light, depth * 0.8, {alpha: 0.6, blur: depth * 0.4});
    strokeCurve(scene, shiftEdge(-depth * 0.25), material.dark, depth * 1.1, {alpha: 0.6, blur: depth * 0.5});
  });
  strokeCurve(scene, edge, material.dark, 1);
}

/** Draws `count` strands along band. `length` is a fraction of the band's length. */
export function drawFibers(scene, band, material, {count = 160, length = 0.3, width = 1.4, waviness = 0.6} = {}) {
  const {random} = scene;
  times(count, (index) => {
    const middle = random.sampleUniform();
    const fiber = band.getCurve(random.sampleUniform(), clamp(middle - length / 2), clamp(middle + length / 2));
    const {outline} = createTube(distortCurve(random, fiber, waviness, 18), [0, width, width, 0]);
    fillOutline(scene, outline, index % 2 ? material.light : material.dark, {alpha: random.sampleUniform(0.2, 0.55)});
  });
}

export function drawFibrousTissue(scene, band, material, {depth, fillStyle, ...fiberOptions} = {}) {
  drawTissue(scene, band.outline, material, {
    depth,
    fillStyle,
    drawTexture: () => drawFibers(scene, band, material, fiberOptions),
  });
}

/** Draws a striated muscle whose first tendonFraction of length is tendon. */
export function drawMuscle(scene, band, {tendonFraction = 0, depth = 9} = {}) {
  drawFibrousTissue(scene, band, MUSCLE, {depth, count: 100, length: 0.6, width: 1.8, waviness: 0.3});
  if (tendonFraction > 0) {
    const axis = [0, tendonFraction * 1.4].map((along) => band.getPoint(along));
    const colors = [0.88, 0.86, 0.72, 0].map((alpha) => setAlpha(SCLERA.light, alpha));
    fillOutline(scene, band.outline, createLinearGradient(scene, axis, colors));
    const tendon = createBand(band.getCurve(0, 0, tendonFraction * 1.6), band.getCurve(1, 0, tendonFraction * 1.6));
    drawFibers(scene, tendon, TENDON, {count: 50, length: 0.9, width: depth / 6, waviness: 0});
  }
}

export function drawSpeckles(scene, outline, color, {count, radius, alpha = 0.3}) {
  const {random} = scene;
  const [left, top, right, bottom] = getBounds(outline);
  drawClipped(scene, outline, () =>
    times(count, () => {
      const center = {x: random.sampleUniform(left, right), y: random.sampleUniform(top, bottom)};
      const size = radius * random.sampleUniform(0.4, 1);
      const speckle = createEllipse(center, size * 1.4, size, random.sampleAngle());
      fillOutline(scene, speckle, color, {alpha: alpha * random.sampleUniform(0.4, 1)});
    }),
  );
}

/** Draws cylinders that merge where they touch, such as a branching nerve. branches: [centerline, widths][]. */
export function drawTubes(scene, branches, material) {
  const fillBranches = (color, getWidth, shiftRatio, alpha) => {
    for (const [centerline, widths] of branches) {
      const shift = -shiftRatio * Math.min(...widths);
      const curve = transformCurve(centerline, {x: shift, y: shift});
      fillOutline(scene, createTube(curve, widths.map(getWidth)).outline, color, {alpha});
    }
  };
  fillBranches(material.dark, (width) => width + Math.min(1.2, width * 0.1), 0, 1);
  range(0.95, 0.55, -0.08).forEach((ratio) =>
    fillBranches(material.base, (width) => width * ratio, (1 - ratio) * 0.2, 0.45),
  );
  range(0.55, 0.05, -0.1).forEach((ratio) => fillBranches(material.light, (width) => width * ratio, 0.12, 0.18));
}

export const drawTube = (scene, centerline, widths, material) => drawTubes(scene, [[centerline, widths]], material);

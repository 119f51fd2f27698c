// Shading and textures. The light source is at the upper left in every diagram.
import {Delaunay} from 'd3-delaunay';
import meanBy from 'lodash/meanBy.js';
import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {clamp, lerpPoint, sampleCurve} from '../../common/math.js';
import {createBand, createTube} from './bands.js';
import {createCurve, createEllipse, distortCurve, transformCurve} from './curves.js';
import {createLinearGradient, createRadialGradient, drawClipped, fillOutline, setAlpha, strokeCurve} from './paint.js';
import {BLACK, MUSCLE, SCLERA, TENDON, VIOLET} from './palette.js';

const closeOutline = (outline) => [...outline, outline[0]];

export const getCentroid = (points) => ({x: meanBy(points, 'x'), y: meanBy(points, 'y')});

function getBounds(outline) {
  const xValues = outline.map(({x}) => x);
  const yValues = outline.map(({y}) => y);
  return [Math.min(...xValues), Math.min(...yValues), Math.max(...xValues), Math.max(...yValues)];
}

// One iteration of Chaikin's corner cutting.
function roundCorners(polygon) {
  return polygon.flatMap((point, index) =>
    [0.22, 0.78].map((fraction) => lerpPoint(point, polygon[(index + 1) % polygon.length], fraction)),
  );
}

export function drawShadow(scene, outline, distance = 5) {
  fillOutline(scene, transformCurve(outline, {x: distance / 2, y: distance}), BLACK, {alpha: 0.5, blur: distance});
}

export function drawGlow(scene, center, radius, color, alpha = 1) {
  const colors = [1, 0.8, 0.42, 0.12, 0].map((weight) => setAlpha(color, weight * alpha));
  fillOutline(scene, createEllipse(center, radius), createRadialGradient(scene, center, radius, colors));
}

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

/** Draws a small convex body, such as a cell, a nucleus or a lobule. */
export function drawCell(scene, outline, material) {
  const [left, top, right, bottom] = getBounds(outline);
  const highlight = lerpPoint({x: left, y: top}, {x: right, y: bottom}, 0.38);
  const colors = [material.light, material.base, material.dark];
  fillOutline(
    scene,
    outline,
    createRadialGradient(scene, highlight, 0.9 * Math.max(right - left, bottom - top), colors),
  );
  strokeCurve(scene, closeOutline(outline), material.dark, 0.8, {alpha: 0.8});
}

// Voronoi cells of a jittered hexagonal grid, in coordinates from 0 to 1.
function createMosaic(random, columnCount, rowCount, jitter) {
  const sites = range(rowCount).flatMap((row) =>
    range(columnCount).map((column) => [
      column + 0.25 + (row % 2) / 2 + random.sampleUniform(-jitter, jitter),
      row + 0.5 + random.sampleUniform(-jitter, jitter),
    ]),
  );
  const polygons = [...Delaunay.from(sites).voronoi([0, 0, columnCount, rowCount]).cellPolygons()];
  return polygons.map((polygon) => polygon.slice(1).map(([x, y]) => ({x: x / columnCount, y: y / rowCount})));
}

/** Tiles band with cells. nucleusRadii is [along, across]; cells have no nucleus without it. */
export function drawCellLayer(scene, band, material, {columnCount, rowCount = 1, nucleusRadii, jitter = 0.14}) {
  fillOutline(scene, band.outline, material.base);
  fillOutline(scene, band.outline, material.dark, {alpha: 0.6});
  for (const polygon of createMosaic(scene.random, columnCount, rowCount, jitter)) {
    const subdividedPolygon = polygon.flatMap((point, index) =>
      sampleCurve(3, (fraction) => lerpPoint(point, polygon[(index + 1) % polygon.length], fraction)).slice(1),
    );
    const outline = roundCorners(roundCorners(subdividedPolygon)).map(({x, y}) => band.getPoint(x, y));
    drawCell(scene, outline, material);
    if (nucleusRadii) {
      const {x, y} = getCentroid(polygon);
      const angle = band.getDirection(x, y) + scene.random.sampleNormal(0.06);
      drawCell(scene, createEllipse(band.getPoint(x, y), ...nucleusRadii, angle), VIOLET);
    }
  }
}

/** Returns rounded polygons about `size` units wide that tile the bounding box of outline. */
export function createLobules(random, outline, size) {
  const [left, top, right, bottom] = getBounds(outline);
  const transform = {x: left, y: top, scaleX: right - left, scaleY: bottom - top};
  const mosaic = createMosaic(random, Math.ceil((right - left) / size), Math.ceil((bottom - top) / size), 0.36);
  return mosaic.map((polygon) => transformCurve(roundCorners(roundCorners(polygon)), transform));
}

/** Fills outline with lobules: fat, gland acini or muscle fascicles in cross-section. */
export function drawLobularTissue(scene, outline, material, size) {
  drawTissue(scene, outline, material, {
    drawTexture() {
      fillOutline(scene, outline, material.dark, {alpha: 0.45});
      createLobules(scene.random, outline, size).forEach((lobule) => drawCell(scene, lobule, material));
    },
  });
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

/** Shades a surface with blurred strokes. strokes: [points text, width, alpha][]. */
export function drawShading(scene, color, strokes) {
  strokes.forEach(([points, width, alpha]) =>
    strokeCurve(scene, createCurve(points), color, width, {alpha, blur: width * 0.42}),
  );
}

// Single cells, and tissues that are tiled with cells or lobules.
import {Delaunay} from 'd3-delaunay';
import range from 'lodash/range.js';
import {lerpPoint, sampleCurve} from '../common/math.js';
import {closeOutline, createEllipse, getBounds, getCentroid, transformCurve} from './curves.js';
import {createRadialGradient, fillOutline, strokeCurve} from './paint.js';
import {VIOLET} from './palette.js';
import {drawTissue} from './tissue.js';

// One iteration of Chaikin's corner cutting.
function roundCorners(polygon) {
  return polygon.flatMap((point, index) =>
    [0.22, 0.78].map((fraction) => lerpPoint(point, polygon[(index + 1) % polygon.length], fraction)),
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

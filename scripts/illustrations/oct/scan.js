// Scan geometry. x is in millimeters from the fovea (+x nasal); depth is in millimeters from the top of the image.
import mean from 'lodash/mean.js';
import sumBy from 'lodash/sumBy.js';
import {clamp, lerp} from '../common/math.js';
import {DEFAULT_EDGE_MICRONS, ECCENTRICITIES, LAYERS, listLayerNames} from './layers.js';

export const COLUMN_COUNT = 1380;
export const ROW_COUNT = 920;
/** With these extents the depth axis is stretched about 3:1, as on clinical displays. */
export const SCAN_WIDTH = 6;
export const SCAN_DEPTH = 1.2;
export const FULL_X_RANGE = [-SCAN_WIDTH / 2, SCAN_WIDTH / 2];
export const DEPTH_STRETCH = ROW_COUNT / SCAN_DEPTH / (COLUMN_COUNT / SCAN_WIDTH);

const THICKNESS_SMOOTHING_RADIUS = 0.15;
const BOUNDARY_ROUGHNESS = 0.045;

export const getColumnX = (column) => ((column + 0.5) / COLUMN_COUNT - 0.5) * SCAN_WIDTH;
export const getColumn = (x) => clamp(Math.floor((x / SCAN_WIDTH + 0.5) * COLUMN_COUNT), 0, COLUMN_COUNT - 1);
const getRowDepth = (row) => ((row + 0.5) / ROW_COUNT) * SCAN_DEPTH;
export const getRow = (depth) => clamp(Math.floor((depth / SCAN_DEPTH) * ROW_COUNT), 0, ROW_COUNT - 1);
export const getPixelIndex = (x, depth) => getRow(depth) * COLUMN_COUNT + getColumn(x);

export function mapColumns(getValue) {
  return Float32Array.from({length: COLUMN_COUNT}, (_, column) => getValue(getColumnX(column)));
}

/**
 * Returns the layers by name. Each has per-column `thickness` and `brightness`; stackLayers adds `top`.
 * getMacularX maps x to the macular position whose normal thicknesses apply there.
 */
export function createLayers(random, getMacularX = (x) => x) {
  const entries = LAYERS.map((layer) => {
    const noise = random.createNoise(0.7, 3);
    const thickness = smoothColumns(
      mapColumns((x) => interpolateThickness(layer, getMacularX(x))),
      THICKNESS_SMOOTHING_RADIUS,
    );
    updateColumns(thickness, (value, x) => value + Math.min(value, 0.04) * BOUNDARY_ROUGHNESS * noise(x));
    const brightness = mapColumns((x) => layer.brightness * (1 + 0.05 * noise(x, 5)));
    const edgeWidth = (layer.edgeMicrons ?? DEFAULT_EDGE_MICRONS) / 1000;
    return [layer.name, {thickness, brightness, edgeWidth, mottling: layer.mottling ?? 0}];
  });
  return Object.fromEntries(entries);
}

/** Replaces each element of the per-column array `values` with `getValue(value, x, column)`. */
export function updateColumns(values, getValue) {
  values.set(values.map((value, column) => getValue(value, getColumnX(column), column)));
}

/** Moves each element of `values` toward `target` by the fraction `getWeight(x)`. */
export function blendColumns(values, target, getWeight) {
  updateColumns(values, (value, x) => lerp(value, target, getWeight(x)));
}

/** Adds `getChange(x)` to a layer's thickness, which stays at or above 0. */
export function addThickness(layer, getChange) {
  updateColumns(layer.thickness, (value, x) => Math.max(0, value + getChange(x)));
}

/** Returns the per-column thickness of the layers from firstLayerName to lastLayerName inclusive. */
export function sumThicknesses(layers, firstLayerName, lastLayerName) {
  const names = listLayerNames(firstLayerName, lastLayerName);
  return mapColumns((x) => sumBy(names, (name) => layers[name].thickness[getColumn(x)]));
}

/** Replaces each pixel within xRange and `getDepthRange(x)` with `getValue(value, x, depth)`. */
export function updatePixels(pixels, xRange, getDepthRange, getValue) {
  for (let column = getColumn(xRange[0]); column <= getColumn(xRange[1]); column++) {
    const x = getColumnX(column);
    const [firstRow, lastRow] = getDepthRange(x).map(getRow);
    for (let row = firstRow; row <= lastRow; row++) {
      const index = row * COLUMN_COUNT + column;
      pixels[index] = getValue(pixels[index], x, getRowDepth(row));
    }
  }
}

/** Sets each layer's `top` so that Bruch's membrane stays smooth and any thickening lifts the retina above it. */
export function stackLayers(layers, getBruchDepth) {
  const stack = Object.values(layers);
  const layersAboveBruch = stack.slice(0, stack.indexOf(layers.choriocapillaris));
  let top = mapColumns((x) => {
    const height = layersAboveBruch.reduce((sum, layer) => sum + layer.thickness[getColumn(x)], 0);
    return getBruchDepth(x) - height;
  });
  for (const layer of stack) {
    layer.top = top;
    top = top.map((depth, column) => depth + layer.thickness[column]);
  }
}

/** Returns `{x, depth}` at `fraction` (0 top, 1 bottom) of a stacked layer. */
export function getLayerPoint(layer, x, fraction = 0.5) {
  return {x, depth: layer.top[getColumn(x)] + fraction * layer.thickness[getColumn(x)]};
}

function interpolateThickness(layer, x) {
  const microns = x > 0 && layer.nasalMicrons ? layer.nasalMicrons : layer.microns;
  const index = ECCENTRICITIES.findLastIndex((eccentricity) => eccentricity <= Math.abs(x));
  const fraction = (Math.abs(x) - ECCENTRICITIES[index]) / (ECCENTRICITIES[index + 1] - ECCENTRICITIES[index]);
  return lerp(microns[index], microns[index + 1], fraction) / 1000;
}

/** Returns the moving average of a per-column array over `radius` millimeters on each side. */
export function smoothColumns(values, radius) {
  const radiusColumns = Math.round((radius / SCAN_WIDTH) * COLUMN_COUNT);
  return values.map((_, column) =>
    mean(values.subarray(Math.max(0, column - radiusColumns), column + radiusColumns + 1)),
  );
}

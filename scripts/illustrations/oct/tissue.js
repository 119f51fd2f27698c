// Paints tissue brightness into `scan.pixels` (row-major, 0..1).
import {getGaussian, getLength, lerp, smoothstep} from '../common/math.js';
import {FULL_X_RANGE, getColumn, getColumnX, getLayerPoint, SCAN_DEPTH, updatePixels} from './scan.js';

export const VITREOUS_BRIGHTNESS = 0.05;

/** A thinner layer is painted translucent, so that it leaves no line where it ends. */
const MIN_OPAQUE_THICKNESS = 0.005;
/** Each layer is painted this far beyond its bottom, under the soft upper edge of the next. */
const LAYER_OVERLAP = 0.04;
const RETINAL_VESSEL_BRIGHTNESS = 0.66;
const VESSEL_SHADOW_STRENGTH = 0.42;
const CAPILLARY = {radiusX: 0.012, radiusDepth: 0.005, brightness: 0.58, softness: 0.9};
const CAPILLARIES_PER_PLEXUS = 45;
const AVASCULAR_ZONE_RADIUS = 0.45;

export function paintLayers({layers, pixels}, random) {
  const edgeNoise = random.createNoise(0.07, 2);
  const mottlingNoise = random.createNoise(0.3, 3);
  pixels.fill(VITREOUS_BRIGHTNESS);
  for (const layer of Object.values(layers)) {
    const {top, thickness, brightness, edgeWidth, mottling} = layer;
    const edgeDepths = top.map((depth, column) => depth + 0.22 * edgeWidth * edgeNoise(getColumnX(column), 3 * depth));
    const overlap = layer === layers.choroid ? SCAN_DEPTH : LAYER_OVERLAP;
    const getDepthRange = (x) => [edgeDepths[getColumn(x)] - edgeWidth, getLayerPoint(layer, x, 1).depth + overlap];
    updatePixels(pixels, FULL_X_RANGE, getDepthRange, (value, x, depth) => {
      const column = getColumn(x);
      const opacity = smoothstep(0, MIN_OPAQUE_THICKNESS, thickness[column]);
      const texture = mottling > 0 ? 1 + mottling * mottlingNoise(x, 7 * depth - 4 * top[column]) : 1;
      const edgeWeight = smoothstep(-edgeWidth, edgeWidth, depth - edgeDepths[column]);
      return lerp(value, brightness[column] * texture, opacity * edgeWeight);
    });
  }
}

/** Paints an ellipse whose outline `noise` distorts. `softness` is the edge width relative to the radius. */
export function paintEllipse(pixels, noise, {center, radiusX, radiusDepth, brightness, softness}) {
  const xRange = [center.x - 2 * radiusX, center.x + 2 * radiusX];
  const getDepthRange = () => [center.depth - 2 * radiusDepth, center.depth + 2 * radiusDepth];
  updatePixels(pixels, xRange, getDepthRange, (value, x, depth) => {
    const distance = getLength((x - center.x) / radiusX, (depth - center.depth) / radiusDepth);
    return lerp(value, brightness, smoothstep(1 + softness, 1 - softness, distance + 0.2 * noise(x, 2 * depth)));
  });
}

/** Darkens everything beneath an opaque structure that is `width` wide. */
export function paintShadow(pixels, {center, width, strength}) {
  const getDepthRange = () => [center.depth, SCAN_DEPTH];
  updatePixels(pixels, [center.x - width, center.x + width], getDepthRange, (value, x, depth) => {
    const onset = smoothstep(0.1 * width, width, depth - center.depth);
    return value * (1 - strength * onset * getGaussian(x - center.x, 0.36 * width));
  });
}

/** Paints a thin reflective sheet, such as the posterior hyaloid, at `getDepth(x)`. `sigma` is its half-thickness. */
export function paintMembrane(pixels, random, {xRange = FULL_X_RANGE, getDepth, brightness, sigma}) {
  const noise = random.createNoise(0.5, 4);
  const getDepthRange = (x) => [getDepth(x) - 4 * sigma, getDepth(x) + 4 * sigma];
  updatePixels(pixels, xRange, getDepthRange, (value, x, depth) => {
    const weight = getGaussian(depth - getDepth(x), sigma * (1 + 0.2 * noise(x, 9)));
    return lerp(value, Math.max(value, brightness * (1 + 0.14 * noise(x))), weight);
  });
}

/** Bright dots of the superficial and deep capillary plexuses. */
export function paintCapillaries({layers, pixels}, random) {
  const noise = random.createNoise(0.02);
  for (const layer of [layers.ganglionCell, layers.innerPlexiform, layers.outerPlexiform]) {
    for (let index = 0; index < CAPILLARIES_PER_PLEXUS; index++) {
      const x = random.sampleUniform(...FULL_X_RANGE);
      const center = getLayerPoint(layer, x, random.sampleUniform(-0.2, 0.9));
      if (Math.abs(x) > AVASCULAR_ZONE_RADIUS && layer.brightness[getColumn(x)] < CAPILLARY.brightness) {
        paintEllipse(pixels, noise, {...CAPILLARY, center});
      }
    }
  }
}

/** A vessel is a bright oval in the inner retina. Its blood shadows everything beneath it. */
export function paintRetinalVessel({layers, pixels}, random, {x, diameter}) {
  const minDepth = getLayerPoint(layers.nerveFiber, x, 0).depth + 0.6 * diameter;
  const center = {x, depth: Math.max(minDepth, getLayerPoint(layers.nerveFiber, x).depth)};
  const oval = {center, radiusX: 0.6 * diameter, radiusDepth: 0.24 * diameter};
  paintEllipse(pixels, random.createNoise(0.05), {...oval, brightness: RETINAL_VESSEL_BRIGHTNESS, softness: 0.7});
  paintShadow(pixels, {center, width: diameter, strength: VESSEL_SHADOW_STRENGTH});
}

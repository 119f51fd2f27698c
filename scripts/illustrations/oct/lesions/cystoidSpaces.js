// Intraretinal cysts within `span` of one layer, which swells by `height` at peakX. Distances are lateral millimeters,
// with depth multiplied by DEPTH_STRETCH.
import maxBy from 'lodash/maxBy.js';
import times from 'lodash/times.js';
import {getGaussian, getLength, lerp, smoothstep} from '../../common/math.js';
import {packShapes} from '../../common/packing.js';
import {addThickness, blendColumns, DEPTH_STRETCH, getColumn, getLayerPoint, updatePixels} from '../scan.js';

const CYST_BRIGHTNESS_RANGE = [0.04, 0.08];
const SEPTUM_BRIGHTNESS = 0.38;
const SEPTUM_HALF_WIDTH = 0.008;
const WALL_SOFTNESS = 0.012;
const CORNER_RADIUS = 0.012;
const MIN_CYST_RADIUS = 0.022;
const ATTEMPTS_PER_MILLIMETER = 40;
/** Cysts may overlap until their centers are this fraction of their summed radii apart. */
const MIN_SEPARATION = 0.8;
/** Müller cell columns, and so the cysts between them, slant with distance from the fovea. */
const SLANT_PER_MILLIMETER = 0.16;

function getSwelling({span, peakX}, x) {
  const extent = x < peakX ? peakX - span[0] : span[1] - peakX;
  return getGaussian(x - peakX, Math.max(0.6 * extent, 0.25));
}

/** `fraction` (the center) and `halfHeight` are relative to the layer's thickness. `scale` is in 0..1. */
function sampleCyst(random, lesion, x, scale) {
  const swelling = getSwelling(lesion, x);
  const halfHeight = lerp(0.1, 0.5, scale * Math.sqrt(swelling) * random.sampleUniform(0.85, 1));
  return {
    x,
    halfHeight,
    radius: lerp(MIN_CYST_RADIUS, lesion.maxWidth / 2, (scale * swelling) ** 2),
    fraction: lerp(halfHeight, 1 - halfHeight, random.sampleUniform(0, 0.8)),
    slant: SLANT_PER_MILLIMETER * x + random.sampleNormal(0.06),
    brightness: random.sampleSkewed(...CYST_BRIGHTNESS_RANGE),
  };
}

function getSeparation(first, second) {
  return getLength(
    (first.x - second.x) / (first.radius + second.radius),
    (first.fraction - second.fraction) / (first.halfHeight + second.halfHeight),
  );
}

/** Packs large cysts first and smaller ones into the gaps. */
function sampleCysts(random, lesion) {
  const peakCyst = sampleCyst(random, lesion, lesion.peakX, 1);
  const attemptCount = ATTEMPTS_PER_MILLIMETER * (lesion.span[1] - lesion.span[0]);
  const candidates = times(Math.ceil(attemptCount), (attempt) => {
    const scale = lerp(1, 0.25, attempt / attemptCount) * random.sampleUniform(0.7, 1);
    return sampleCyst(random, lesion, random.sampleUniform(...lesion.span), scale);
  });
  return packShapes([peakCyst, ...candidates], (cyst, other) => getSeparation(cyst, other) > MIN_SEPARATION);
}

/** First-order signed distance to the cyst's elliptical outline; negative inside. */
function getOutlineDistance(cyst, layerThickness, x, layerDepth) {
  const radiusDepth = cyst.halfHeight * layerThickness * DEPTH_STRETCH;
  const axialOffset = (layerDepth - cyst.fraction * layerThickness) * DEPTH_STRETCH;
  const lateral = (x - cyst.x + cyst.slant * axialOffset) / cyst.radius;
  const axial = axialOffset / radiusDepth;
  const distance = getLength(lateral, axial);
  return ((distance - 1) * distance) / getLength(lateral / cyst.radius, axial / radiusDepth);
}

function paintCysts(pixels, random, layer, cysts, [start, end]) {
  const noise = random.createNoise(0.26, 2);
  const getDepthRange = (x) => [getLayerPoint(layer, x, -0.1).depth, getLayerPoint(layer, x, 1.1).depth];
  updatePixels(pixels, [start - 0.3, end + 0.3], getDepthRange, (value, x, depth) => {
    const thickness = layer.thickness[getColumn(x)];
    if (thickness === 0) {
      return value;
    }
    const warpedX = x + 0.014 * noise(x, 2.5 * depth);
    const layerDepth = depth - layer.top[getColumn(x)] + 0.004 * noise(x + 7, 2.5 * depth);
    const [nearest, neighbor] = cysts
      .map((cyst) => ({cyst, distance: getOutlineDistance(cyst, thickness, warpedX, layerDepth)}))
      .sort((first, second) => first.distance - second.distance);
    // Overlapping cysts flatten against a shared septum; the smooth maximum rounds the corners where it ends.
    const septumDistance = (nearest.distance - (neighbor?.distance ?? Infinity)) / 2 + SEPTUM_HALF_WIDTH;
    const distance =
      CORNER_RADIUS * Math.log(Math.exp(nearest.distance / CORNER_RADIUS) + Math.exp(septumDistance / CORNER_RADIUS));
    return lerp(value, Math.min(value, nearest.cyst.brightness), smoothstep(WALL_SOFTNESS, -WALL_SOFTNESS, distance));
  });
}

export function addCystoidSpaces(layers, random, lesion) {
  const layer = layers[lesion.layerName];
  addThickness(layer, (x) => lesion.height * getSwelling(lesion, x));
  blendColumns(layer.brightness, SEPTUM_BRIGHTNESS, (x) => getSwelling(lesion, x));
  return (pixels) => {
    const cysts = sampleCysts(random, lesion);
    paintCysts(pixels, random, layer, cysts, lesion.span);
    const largestCyst = maxBy(cysts, 'radius');
    return {cyst: getLayerPoint(layer, largestCyst.x, largestCyst.fraction)};
  };
}

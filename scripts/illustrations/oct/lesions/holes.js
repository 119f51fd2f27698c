import {createCanvas} from '@napi-rs/canvas';
import {sampleSpline} from '../../common/curve.js';
import {clamp, getGaussian, getSpanWeight, lerp, smoothstep} from '../../common/math.js';
import {listLayerNames} from '../layers.js';
import {
  addThickness,
  blendColumns,
  COLUMN_COUNT,
  DEPTH_STRETCH,
  FULL_X_RANGE,
  getColumn,
  getLayerPoint,
  getPixelIndex,
  getRow,
  ROW_COUNT,
  SCAN_DEPTH,
  updateColumns,
  updatePixels,
} from '../scan.js';
import {paintEllipse, paintMembrane, VITREOUS_BRIGHTNESS} from '../tissue.js';
import {paintHypertransmission} from './outerAtrophy.js';
import {getDome} from './profiles.js';

const LIP_WIDTH = 0.47;
const LIP_HEIGHT = 0.25;
const LIP_BRIGHTNESS = 0.38;
const DEBRIS_HEIGHT = 0.014;
const WALL_ROUGHNESS = 0.02;
const CAVITY_BLUR_PIXELS = 7;
const OPERCULUM_HEIGHT = 0.6;
const OPERCULUM = {radiusX: 0.14, radiusDepth: 0.02, brightness: 0.45, softness: 0.4};
const HYALOID = {brightness: 0.27, sigma: 0.003};

/** Displaces the retina sideways by a depth-dependent amount, which layer thicknesses alone cannot express. */
function roughenWalls({layers, pixels}, random, radius) {
  const noise = random.createNoise(0.3, 3);
  const source = pixels.slice();
  const getDepthRange = (x) => [0, getLayerPoint(layers.apicalProcesses, x, 0).depth];
  updatePixels(pixels, [-radius, radius], getDepthRange, (value, x, depth) => {
    const offset = WALL_ROUGHNESS * noise(x, DEPTH_STRETCH * depth) * getDome({centerX: 0, radius}, 1, x);
    return source[getPixelIndex(x + offset, depth)];
  });
}

function paintOperculum(pixels, random, operculum) {
  const noise = random.createNoise(1.2, 3);
  const getDepth = (x) => operculum.depth - 0.008 + 0.19 * (1 - getGaussian(x + 0.1, 1.9)) + 0.004 * noise(x);
  paintMembrane(pixels, random, {...HYALOID, getDepth});
  paintEllipse(pixels, random.createNoise(0.1, 2), {...OPERCULUM, center: operculum});
}

/** A full-thickness defect at the fovea, minDiameter wide at its narrowest and baseDiameter wide at the RPE. */
export function addMacularHole(layers, random, {minDiameter, baseDiameter}) {
  const getEdgeDistance = (x) => Math.abs(x) - minDiameter / 2;
  const getAsymmetry = (x) => 1 - 0.14 * Math.sign(x);
  const getRounding = (x) => Math.sqrt(1 - (1 - clamp(getEdgeDistance(x) / LIP_WIDTH)) ** 2);
  for (const name of listLayerNames('nerveFiber', 'interdigitationZone')) {
    updateColumns(layers[name].thickness, (value, x) => value * getRounding(x));
    // Layers that tilt away from the beam lose their contrast.
    blendColumns(layers[name].brightness, LIP_BRIGHTNESS, (x) => smoothstep(0.65, 0, getEdgeDistance(x)));
  }
  addThickness(layers.subretinalFluid, (x) => {
    const cuffWidth = (getAsymmetry(x) * (baseDiameter - minDiameter)) / 2;
    return LIP_HEIGHT * getAsymmetry(x) * (1 - Math.sqrt(clamp(getEdgeDistance(x) / cuffWidth))) ** 1.3;
  });

  // Photoreceptor debris roughens the underside of each lip.
  const noise = random.createNoise(0.07, 2);
  const getDebris = (x) =>
    clamp(DEBRIS_HEIGHT * (1 + noise(x)) * smoothstep(0.12, 0, Math.abs(getEdgeDistance(x) - 0.13)));
  addThickness(layers.outerSegments, getDebris);
  addThickness(layers.subretinalFluid, (x) => -getDebris(x));

  return (pixels) => {
    const floor = getLayerPoint(layers.pigmentEpithelium, 0);
    const operculum = {x: 0.06, depth: floor.depth - OPERCULUM_HEIGHT};
    roughenWalls({layers, pixels}, random, baseDiameter / 2);
    paintHypertransmission({layers, pixels}, random, (x) => 0.45 * smoothstep(0.06, -0.04, getEdgeDistance(x)));
    paintOperculum(pixels, random, operculum);
    return {hole: {x: 0, depth: floor.depth - LIP_HEIGHT / 3}, operculum};
  };
}

/** Clears the tissue inside a smooth outline through controlPoints, each `{x, depth}`. */
function paintCavity(pixels, random, controlPoints) {
  const context = createCanvas(COLUMN_COUNT, ROW_COUNT).getContext('2d');
  const pixelPoints = controlPoints.map(({x, depth}) => ({x: getColumn(x), y: getRow(depth)}));
  sampleSpline(pixelPoints, 2).forEach(({x, y}) => context.lineTo(x, y));
  context.filter = `blur(${CAVITY_BLUR_PIXELS}px)`;
  context.fill();
  const mask = context.getImageData(0, 0, COLUMN_COUNT, ROW_COUNT).data;
  const noise = random.createNoise(0.11, 2);
  updatePixels(
    pixels,
    FULL_X_RANGE,
    () => [0, SCAN_DEPTH],
    (value, x, depth) => {
      const alpha = mask[4 * getPixelIndex(x, depth) + 3] / 255;
      if (alpha === 0) {
        return value;
      }
      const tissueWeight = smoothstep(VITREOUS_BRIGHTNESS, LIP_BRIGHTNESS, value);
      const wall = lerp(value, LIP_BRIGHTNESS, tissueWeight * smoothstep(0, 0.6, alpha));
      return lerp(wall, VITREOUS_BRIGHTNESS, smoothstep(0.35, 0.7, alpha + 0.13 * noise(x, DEPTH_STRETCH * depth)));
    },
  );
}

/**
 * A partial-thickness foveal defect with undermined edges and epiretinal proliferation on them. cavityOutline lists
 * `[x, height]` control points, with height measured from the RPE.
 */
export function addLamellarHole(layers, random, {cavityOutline}) {
  const noise = random.createNoise(0.5, 2);
  for (const name of listLayerNames('ganglionCell', 'outerPlexiform')) {
    addThickness(layers[name], (x) => 0.014 * getGaussian(x, 0.42));
  }
  addThickness(
    layers.epiretinalTissue,
    (x) => 0.052 * getDome({centerX: 0.1, radius: 1.7}, 1.5, x) * (1 + 0.1 * noise(x)),
  );
  for (const name of ['ellipsoidZone', 'interdigitationZone']) {
    blendColumns(layers[name].brightness, LIP_BRIGHTNESS, (x) => getSpanWeight([-0.16, 0.1], 0.08, x));
  }
  return (pixels) => {
    const getCavityPoint = (x, height) => ({x, depth: getLayerPoint(layers.pigmentEpithelium, x, 0).depth - height});
    paintCavity(
      pixels,
      random,
      cavityOutline.map(([x, height]) => getCavityPoint(x, height)),
    );
    return {
      opening: getCavityPoint(0.04, 0.27),
      cavitation: getCavityPoint(-0.55, 0.16),
      proliferation: getLayerPoint(layers.epiretinalTissue, 0.85),
    };
  };
}

import sumBy from 'lodash/sumBy.js';
import {getSpanWeight} from '../../common/math.js';
import {listLayerNames} from '../layers.js';
import {blendColumns, FULL_X_RANGE, getLayerPoint, SCAN_DEPTH, updateColumns, updatePixels} from '../scan.js';
import {smoothRetinalSurface} from './profiles.js';

const HYPERTRANSMISSION_GAIN = 0.5;
const ATROPHIC_BRIGHTNESS = 0.3;

const createWeight = (spans, edgeWidth) => (x) => sumBy(spans, (span) => getSpanWeight(span, edgeWidth, x));
const widenSpans = (spans, margin) => spans.map(([start, end]) => [start - margin, end + margin]);

/** Brightens the choroid and sclera, in vertical streaks, by the fraction `getWeight(x)` of the full gain. */
export function paintHypertransmission({layers, pixels}, random, getWeight) {
  const noise = random.createNoise(0.2, 3);
  const getDepthRange = (x) => [getLayerPoint(layers.choriocapillaris, x).depth, SCAN_DEPTH];
  updatePixels(pixels, FULL_X_RANGE, getDepthRange, (value, x) => {
    return value * (1 + HYPERTRANSMISSION_GAIN * getWeight(x) * (1 + 0.25 * noise(x)));
  });
}

/** Removes the photoreceptor bands within `spans` and thins the outer nuclear layer by the fraction nuclearLoss. */
export function addPhotoreceptorLoss(layers, random, {spans, nuclearLoss}) {
  const getThinning = createWeight(spans, 0.42);
  for (const name of listLayerNames('externalLimitingMembrane', 'interdigitationZone')) {
    blendColumns(layers[name].brightness, ATROPHIC_BRIGHTNESS, createWeight(spans, 0.08));
    blendColumns(layers[name].thickness, 0.0035, createWeight(widenSpans(spans, -0.08), 0.26));
  }
  updateColumns(layers.outerNuclear.thickness, (value, x) => value * (1 - nuclearLoss * getThinning(x)));
  // The inner layers expand into part of the lost volume.
  for (const name of listLayerNames('ganglionCell', 'innerNuclear')) {
    updateColumns(layers[name].thickness, (value, x) => value * (1 + 0.26 * getThinning(x)));
  }
  smoothRetinalSurface(layers);
  return () => ({});
}

/** Complete loss of the RPE and photoreceptors within `spans`. Photoreceptor loss extends beyond the RPE edge. */
export function addGeographicAtrophy(layers, random, {spans}) {
  const getWeight = createWeight(spans, 0.04);
  addPhotoreceptorLoss(layers, random, {spans: widenSpans(spans, 0.14), nuclearLoss: 0.85});
  // A gliotic remnant of the Henle fiber layer keeps the fovea from thinning to nothing.
  blendColumns(layers.outerPlexiform.thickness, 0.028, createWeight(spans, 0.3));
  blendColumns(layers.apicalProcesses.thickness, 0, createWeight(spans, 0.15));
  blendColumns(layers.pigmentEpithelium.brightness, ATROPHIC_BRIGHTNESS, getWeight);
  blendColumns(layers.pigmentEpithelium.thickness, 0.004, createWeight(widenSpans(spans, -0.12), 0.18));
  return (pixels) => {
    paintHypertransmission({layers, pixels}, random, getWeight);
    return {rpeEdge: getLayerPoint(layers.pigmentEpithelium, spans[0][0])};
  };
}

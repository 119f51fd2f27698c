import maxBy from 'lodash/maxBy.js';
import times from 'lodash/times.js';
import {DEPTH_STRETCH, getLayerPoint} from '../scan.js';
import {paintEllipse, paintShadow} from '../tissue.js';

const MIN_SHADOWING_RADIUS = 0.028;
const SHADOW_STRENGTH = 0.17;

/** Hyperreflective lipid or pigment within `span` of one layer. Only the larger deposits cast a shadow. */
export function addDeposits(layers, random, {layerName, span, fractions, count, radii}) {
  return (pixels) => {
    const noise = random.createNoise(0.05, 2);
    const deposits = times(count, () => {
      const radiusX = random.sampleSkewed(...radii);
      return {
        center: getLayerPoint(layers[layerName], random.sampleUniform(...span), random.sampleUniform(...fractions)),
        radiusX,
        brightness: random.sampleUniform(0.78, 1),
        radiusDepth: (radiusX * random.sampleUniform(0.6, 1.1)) / DEPTH_STRETCH,
      };
    });
    for (const {center, radiusX} of deposits.filter((deposit) => deposit.radiusX > MIN_SHADOWING_RADIUS)) {
      paintShadow(pixels, {center, width: 2 * radiusX, strength: SHADOW_STRENGTH});
    }
    deposits.forEach((deposit) => paintEllipse(pixels, noise, {...deposit, softness: 0.7}));
    return {deposit: maxBy(deposits, 'radiusX').center};
  };
}

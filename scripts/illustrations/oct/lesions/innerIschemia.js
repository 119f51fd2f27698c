import {smoothstep} from '../../common/math.js';
import {blendColumns, FULL_X_RANGE, getLayerPoint, SCAN_DEPTH, updateColumns, updatePixels} from '../scan.js';

const ISCHEMIC_BRIGHTNESS = {
  nerveFiber: 0.8,
  ganglionCell: 0.71,
  innerPlexiform: 0.86,
  innerNuclear: 0.82,
  outerPlexiform: 0.9,
};
const SHADOW_STRENGTH = 0.3;

/** Cytotoxic edema of the layers that the retinal circulation supplies. The foveola has none of them. */
export function addInnerIschemia(layers, random, {swellingRatio}) {
  const getWeight = (x) => smoothstep(0.12, 0.55, Math.abs(x));
  for (const [name, brightness] of Object.entries(ISCHEMIC_BRIGHTNESS)) {
    const noise = random.createNoise(0.7, 2);
    updateColumns(layers[name].thickness, (value) => value * swellingRatio);
    blendColumns(layers[name].brightness, brightness, (x) => getWeight(x) * (0.95 + 0.06 * noise(x)));
  }
  return (pixels) => {
    const getDepthRange = (x) => [getLayerPoint(layers.outerNuclear, x, 0.15).depth, SCAN_DEPTH];
    updatePixels(pixels, FULL_X_RANGE, getDepthRange, (value, x) => value * (1 - SHADOW_STRENGTH * getWeight(x)));
    return {};
  };
}

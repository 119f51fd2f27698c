import {getFalloff, getLength, getPolarPoint, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {IRIS_RADIUS, getPupilDistance} from '../anatomy/dimensions.js';
import {mixColors, parseColor} from '../core/color.js';
import {addLight} from '../core/layer.js';
import {forEachPixel} from '../core/view.js';

const FUNDUS_COLOR = parseColor('#e67a3c');
const PERIPHERAL_FUNDUS_COLOR = parseColor('#7c2012');

/** Coaxial light that returns from the fundus and fills the pupil. */
export function addRedReflex({view, seed, pupil, lids, backscatter}, {brightness}) {
  const random = createRandom(`${seed}:redReflex`);
  forEachPixel(view, (x, y, index) => {
    if (getLength(x, y) > IRIS_RADIUS) return;
    const aperture = smoothstep(0.02, -0.07, getPupilDistance(pupil, x, y)) * (1 - lids.coverage[index]);
    const centrality = getFalloff(getLength(x - 1, y + 0.5), 3.6) * (1 + 0.14 * random.sampleFractal(x / 3, y / 3));
    addLight(backscatter, index, mixColors(PERIPHERAL_FUNDUS_COLOR, FUNDUS_COLOR, centrality), brightness * aperture);
  });
  return {redReflex: getPolarPoint(-0.8, 0.75 * pupil.getRadius(-0.8))};
}

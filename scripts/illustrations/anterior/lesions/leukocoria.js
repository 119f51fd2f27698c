import {clamp, getFalloff, getLength, lerp, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {getPupilDistance} from '../anatomy/dimensions.js';
import {mixColors, parseColor} from '../core/color.js';
import {addLight} from '../core/layer.js';
import {forEachPixel} from '../core/view.js';

const TUMOR_COLOR = parseColor('#f1e8cd');
const TUMOR_SHADE_COLOR = parseColor('#bd9560');

/** Light returned by a white mass behind a clear lens. */
export function addLeukocoria({view, seed, pupil, backscatter}, {brightness}) {
  const random = createRandom(`${seed}:leukocoria`);
  forEachPixel(view, (x, y, index) => {
    const pupilDistance = getPupilDistance(pupil, x, y);
    if (pupilDistance > 0.05) return;
    const mass = getFalloff(getLength(x + 0.6, y - 0.6), 3.4) + 0.18 * random.sampleFractal(x / 3, y / 3, 2);
    const aperture = smoothstep(0.05, -0.1, pupilDistance) * lerp(0.65, 1, smoothstep(0, -0.9, pupilDistance));
    addLight(backscatter, index, mixColors(TUMOR_SHADE_COLOR, TUMOR_COLOR, clamp(mass)), brightness * aperture);
  });
}

import {getFalloff, getLength, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {getLimbusDistance} from '../anatomy/dimensions.js';
import {parseColor} from '../core/color.js';
import {paintPixel} from '../core/layer.js';
import {forEachPixel} from '../core/view.js';

export const HAZE_COLOR = parseColor('#a4adb3');

/** Diffuse ground-glass haze that also blurs the iris and the corneal reflex. severity is 0..1. */
export function addCornealEdema(eye, {severity}) {
  const random = createRandom(`${eye.seed}:edema`);
  eye.cornealEdema = severity;
  forEachPixel(eye.view, (x, y, index) => {
    const extent = smoothstep(0.4, -0.8, getLimbusDistance(x, y));
    if (extent === 0) return;
    const texture = 1 + 0.25 * random.sampleFractal(x / 3, y / 3) + 0.07 * random.sampleNoise(x * 9, y * 9);
    const backscatter = 0.12 + 0.14 * getFalloff(getLength(x + 1.2, y + 0.6), 3.6);
    paintPixel(eye.cornea, index, HAZE_COLOR, severity * backscatter * extent * texture);
  });
}

// The nose and the eyebrow, which show only in a view of both eyes.
import times from 'lodash/times.js';
import {clamp, getFalloff, lerp, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {BLOOD_ABSORBANCE, parseColor, SHADOW_ABSORBANCE} from '../core/color.js';
import {blurField} from '../core/field.js';
import {absorbLight, paintMask} from '../core/layer.js';
import {drawStrokes} from '../core/mask.js';
import {createMeander} from '../core/shapes.js';
import {forEachPixel} from '../core/view.js';

export const MIDLINE_X = 30;
const BROW_HAIR_COUNT = 1500;

/** browDensity and smoothness (0..1) set the apparent age. */
export function addMidface({view, seed, lids, skin}, {browColor, browDensity = 1, smoothness = 0}) {
  const random = createRandom(`${seed}:midface`);
  const hairs = times(Math.round(browDensity * BROW_HAIR_COUNT), () => createBrowHair(random));
  const brow = drawStrokes(view, hairs, 0.03);
  const browShadow = blurField(view, brow, 0.7);
  const smoothHeight = blurField(view, skin.height, 0.6);
  forEachPixel(view, (x, y, index) => {
    const lidDistance = lids.margin.distance[index];
    const flattening = Math.max(0.9 * smoothstep(4, 10, lidDistance), smoothness * smoothstep(1, 2, lidDistance));
    const pores = 0.022 * (1 - 0.5 * smoothness) * random.sampleFractal(x * 1.6, y * 1.6, 2);
    const nose = getFalloff(x - MIDLINE_X, 7 + 0.008 * (y + 1) ** 2) * lerp(1, 10, smoothstep(-20, 20, y));
    const medialHollow = getFalloff(x - 17, 6) * getFalloff(y + 3, 8);
    const noseFlank = getFalloff(x - 22.5 + 0.012 * y ** 2, 3.5) * smoothstep(-16, -2, y);
    const sulcus = getFalloff(y + 10 - 0.022 * x ** 2, 3) * getFalloff(x - 5, 14);
    skin.height[index] = lerp(skin.height[index], smoothHeight[index] + pores, flattening);
    skin.contour[index] += nose;
    skin.gloss[index] = 0.5 * (1 - clamp(2 * browShadow[index])) * (1 - getFalloff(x - 17.5, 5));
    absorbLight(
      skin.color,
      index,
      SHADOW_ABSORBANCE,
      0.36 * medialHollow + 0.2 * noseFlank + 0.3 * smoothstep(-8, -20, x) + 0.18 * sulcus + 0.6 * browShadow[index],
    );
    absorbLight(skin.color, index, BLOOD_ABSORBANCE, 0.04 * smoothstep(6, 16, y));
  });
  paintMask(skin.color, brow, parseColor(browColor));
}

/** Hairs rise at the head of the brow and lie flatter toward its tail. */
function createBrowHair(random) {
  const tailFraction = random.sampleUniform();
  const x = lerp(20, -17, tailFraction) + random.sampleNormal(1.6);
  const offset = random.sampleNormal(lerp(1.6, 1, tailFraction));
  const y = -17.2 + (x > -4 ? 0.005 : 0.02) * (x + 4) ** 2 + offset;
  const rise = 1.1 * getFalloff(tailFraction, 0.16) + lerp(0.45, -0.4, tailFraction) + 0.1 * offset;
  const hair = {
    start: {x, y},
    heading: Math.PI + rise + random.sampleNormal(0.13),
    length: random.sampleUniform(2.2, 5),
    width: 0.075,
    tortuosity: 0.15,
  };
  return {
    points: createMeander(random, hair),
    opacity: random.sampleUniform(0.3, 0.9) * lerp(0.4, 1, smoothstep(0, 0.15, tailFraction)),
  };
}

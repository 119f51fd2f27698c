import times from 'lodash/times.js';
import {clamp, findNearest, lerp, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {mixColors, parseColor} from '../core/color.js';
import {getGradient} from '../core/field.js';
import {paintPixel} from '../core/layer.js';
import {drawDots} from '../core/mask.js';
import {removeOverlaps} from '../core/shapes.js';
import {forEachPixel} from '../core/view.js';

const PRECIPITATE_COLOR = parseColor('#c9bd9f');
const PRECIPITATE_SHADE_COLOR = parseColor('#94805c');

/** Mutton-fat endothelial deposits in the inferior, base-down triangle of Arlt. */
export function addKeraticPrecipitates({view, seed, cornea}, {count}) {
  const random = createRandom(`${seed}:precipitates`);
  const precipitates = removeOverlaps(
    times(count, () => {
      const descent = Math.sqrt(random.sampleUniform());
      return {
        x: 2.5 * descent * random.sampleUniform(-1, 1),
        y: 0.1 + 4 * descent + random.sampleNormal(0.15),
        radius: random.sampleSkewed(0.025, lerp(0.1, 0.22, descent)),
        aspect: random.sampleUniform(1, 1.25),
        rotation: random.sampleAngle(),
        opacity: random.sampleUniform(0.65, 1),
      };
    }),
  );
  const thickness = drawDots(view, precipitates, 0.045);
  forEachPixel(view, (x, y, index) => {
    if (thickness[index] < 0.001) return;
    const clumping = random.sampleFractal(x * 5, y * 5);
    const light = clamp(0.65 + 0.06 * getGradient(view, thickness, index).x + 0.25 * clumping);
    paintPixel(
      cornea,
      index,
      mixColors(PRECIPITATE_SHADE_COLOR, PRECIPITATE_COLOR, light),
      0.62 * smoothstep(0.1, 1, thickness[index] * (1 + 0.3 * clumping)),
    );
  });
  return {
    precipitate: findNearest(
      precipitates.filter(({radius}) => radius > 0.11),
      {x: 0, y: 3.2},
    ),
  };
}

// Dots of stained epithelium, for both fluorescein and lissamine green.
import times from 'lodash/times.js';
import {getDistance, lerp, smoothstep} from '../../common/math.js';
import {drawDots} from '../core/mask.js';

// Oxford grades 0-4 end near these counts per zone; grade 5 is any higher count.
export const DOT_COUNT_BY_GRADE = [0, 10, 32, 100, 316, 1000];
const NEIGHBOR_CELL_COUNT = 4;
const SAMPLING_BOUNDS = {halfWidth: 12, halfHeight: 5};

/** Each dot is drawn with a few faint neighboring cells, which roughens its outline. */
export function drawCellClusters(view, random, dots, spread) {
  const neighbors = dots.flatMap(({x, y, radius}) =>
    times(NEIGHBOR_CELL_COUNT, () => ({
      x: x + random.sampleNormal(spread * radius),
      y: y + random.sampleNormal(spread * radius),
      radius: radius * random.sampleUniform(0.4, 0.8),
      opacity: random.sampleUniform(0.15, 0.5),
    })),
  );
  return drawDots(view, [...dots, ...neighbors], 0.014);
}

/** Rejection sampling from getDensity (0..1), clustered by noise. */
export function scatterDots(random, {count, radius, getDensity, minSpacing = 0}) {
  const dots = [];
  while (dots.length < count) {
    const x = SAMPLING_BOUNDS.halfWidth * random.sampleUniform(-1, 1);
    const y = SAMPLING_BOUNDS.halfHeight * random.sampleUniform(-1, 1);
    const clustering = 0.12 + 0.88 * smoothstep(-0.2, 0.6, random.sampleFractal(x * 0.5, y * 0.7));
    if (random.sampleUniform() >= getDensity(x, y) * clustering) continue;
    if (minSpacing > 0 && dots.some((dot) => getDistance(dot, {x, y}) < minSpacing)) continue;
    dots.push({
      x,
      y,
      radius: radius * random.sampleSkewed(0.65, 1.3),
      opacity: random.sampleUniform(lerp(0.85, 0.35, smoothstep(0, 500, dots.length)), 1),
      aspect: random.sampleUniform(1, 1.4),
      rotation: random.sampleAngle(),
    });
  }
  return dots;
}

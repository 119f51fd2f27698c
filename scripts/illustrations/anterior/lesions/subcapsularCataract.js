import times from 'lodash/times.js';
import {findNearest, getDistance, getLength, movePoint, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {getGradient} from '../core/field.js';
import {absorbLight} from '../core/layer.js';
import {drawDots} from '../core/mask.js';
import {forEachPixel} from '../core/view.js';

const PLAQUE_ABSORBANCE = [1, 1.15, 0.9];
const VACUOLE_COUNT = 900;

/** A granular, vacuolated plaque in silhouette. Apply it after addRedReflex. */
export function addSubcapsularCataract({view, seed, backscatter}, {center, radius}) {
  const random = createRandom(`${seed}:subcapsularCataract`);
  const getExtent = (x, y) => getDistance(center, {x, y}) / radius + 0.3 * random.sampleFractal(x * 0.55, y * 0.55, 4);
  const vacuoles = times(VACUOLE_COUNT, () => ({
    ...movePoint(center, random.sampleAngle(), 1.5 * radius * Math.sqrt(random.sampleUniform())),
    radius: random.sampleSkewed(0.02, 0.095),
    aspect: random.sampleUniform(1, 1.3),
    rotation: random.sampleAngle(),
    opacity: random.sampleUniform(0.3, 0.8),
  })).filter(({x, y}) => getExtent(x, y) < random.sampleSkewed(0.9, 1.45));
  const height = drawDots(view, vacuoles, 0.02);
  forEachPixel(view, (x, y, index) => {
    if (getDistance(center, {x, y}) > 2 * radius) return;
    const extent = getExtent(x, y);
    const granules = smoothstep(-0.5, 0.6, random.sampleFractal(x * 4.5, y * 4.5));
    const plaque =
      smoothstep(1.05, 0.85, extent) * (0.5 + 0.75 * granules + 0.5 * random.sampleFractal(x * 1.2, y * 1.2)) +
      1.3 * smoothstep(0.85, 0.1, extent);
    // A vacuole is a small diverging lens: dark on one side and bright on the other.
    const slope = getGradient(view, height, index);
    const refraction = 0.05 * (slope.x - 0.4 * slope.y) + 0.025 * getLength(slope.x, slope.y);
    absorbLight(backscatter, index, PLAQUE_ABSORBANCE, plaque * (1 - 0.4 * height[index]) + refraction);
  });
  const largeVacuoles = vacuoles.filter((vacuole) => vacuole.radius > 0.065);
  return {plaque: center, vacuole: findNearest(largeVacuoles, movePoint(center, 2.3, 1.4 * radius))};
}

import maxBy from 'lodash/maxBy.js';
import times from 'lodash/times.js';
import {getFalloff, getLength, getPolarPoint, lerp, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {getPupilDistance} from '../anatomy/dimensions.js';
import {parseColor} from '../core/color.js';
import {paintMask, paintPixel} from '../core/layer.js';
import {drawDots} from '../core/mask.js';
import {forEachPixel} from '../core/view.js';

const LENS_COLOR = parseColor('#2c2f2b');
const MATERIAL_COLOR = parseColor('#c9cfd0');
const DISC_RADIUS = 1.35;
const GRANULAR_ZONE_RADIUS = 2.35;
const FLAKE_COUNT = 420;

/** The three zones of the anterior capsule, and flakes on the pupil margin. The base needs a dilated pupil. */
export function addPseudoexfoliation({view, seed, pupil, lens, chamber}) {
  const random = createRandom(`${seed}:pseudoexfoliation`);
  forEachPixel(view, (x, y, index) => {
    const radius = getLength(x, y);
    if (getPupilDistance(pupil, x, y) > 0.2) return;
    const sampleAround = (frequency) => random.sampleFractal((frequency * x) / radius, (frequency * y) / radius);
    const discDistance = radius - DISC_RADIUS + 0.06 * sampleAround(1.5);
    // Radial folds of the iris rub clefts into the granular zone.
    const cleftDepth = 0.4 * smoothstep(0, 1, sampleAround(1.7));
    const zoneDistance = radius - GRANULAR_ZONE_RADIUS - cleftDepth + 0.1 * random.sampleFractal(x * 1.5, y * 1.5);
    const peeling = smoothstep(-0.3, 0.7, random.sampleFractal(x * 1.2 + 30, y * 1.2, 4));
    const granules = 1 + 0.45 * random.sampleFractal(x * 9, y * 9, 2) + 0.3 * sampleAround(9);
    const disc = 0.035 * smoothstep(0.03, -0.03, discDistance) * lerp(1, granules, 0.2);
    const zone =
      0.085 *
      smoothstep(-0.05, 0.14, zoneDistance) *
      granules *
      smoothstep(-0.95, 0.1, sampleAround(4)) *
      lerp(0.6, 1.15, peeling);
    const edges =
      (0.015 + 0.24 * peeling ** 2) * (getFalloff(discDistance, 0.04) + 0.7 * getFalloff(zoneDistance, 0.05));
    paintPixel(lens, index, LENS_COLOR, 0.45 + 0.5 * getFalloff(getLength(x - 0.8, y - 0.6), 2.6));
    paintPixel(lens, index, MATERIAL_COLOR, (disc + zone + edges * granules) * (1 - 0.09 * x));
  });
  const flakes = times(FLAKE_COUNT, () => createFlake(random, pupil));
  paintMask(chamber, drawDots(view, flakes, 0.012), MATERIAL_COLOR, 0.9);
  return {
    centralDisc: {x: 0.2, y: -0.4},
    clearZone: getPolarPoint(2.2, (DISC_RADIUS + GRANULAR_ZONE_RADIUS) / 2),
    granularZone: getPolarPoint(3.3, GRANULAR_ZONE_RADIUS + 0.6),
    flake: maxBy(
      flakes.filter(({x}) => x > 1),
      'radius',
    ),
  };
}

function createFlake(random, pupil) {
  const angle = random.sampleAngle();
  const {x, y} = getPolarPoint(angle, pupil.getRadius(angle) + random.sampleNormal(0.04));
  const clustering = smoothstep(-0.2, 0.6, random.sampleNoise(x * 0.8, y * 0.8));
  return {
    x,
    y,
    radius: clustering * random.sampleSkewed(0.02, 0.065),
    aspect: random.sampleUniform(1, 2.2),
    rotation: random.sampleAngle(),
    opacity: random.sampleUniform(0.25, 0.8),
  };
}

import times from 'lodash/times.js';
import {findNearest, getLength, lerp, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {CORNEA_RADIUS, getLimbusDistance} from '../anatomy/dimensions.js';
import {parseColor} from '../core/color.js';
import {paintPixel} from '../core/layer.js';
import {drawDots, drawStrokes} from '../core/mask.js';
import {createMeander} from '../core/shapes.js';
import {forEachPixel} from '../core/view.js';

const LIPID_COLOR = parseColor('#bbbfbd');
const CALCIUM_COLOR = parseColor('#cbc9bf');
// Distance inside the limbus at which a deposit begins.
const LUCID_INTERVAL = 0.55;
const LUCID_INTERVAL_POINT = {x: CORNEA_RADIUS - 0.65 * LUCID_INTERVAL, y: 0.3};
const BAND = {centerY: 1.2, halfHeight: 2.2};
const HOLE_COUNT = 34;
const CRACK_COUNT = 12;

/** A ring of stromal lipid, sharp peripherally, diffuse centrally and widest at 12 and 6 o'clock. */
export function addArcus({view, seed, cornea}) {
  const random = createRandom(`${seed}:arcus`);
  forEachPixel(view, (x, y, index) => {
    const limbusDistance = getLimbusDistance(x, y);
    if (limbusDistance > 0 || limbusDistance < -3) return;
    const verticalWeight = (y / getLength(x, y)) ** 2;
    const depth = -limbusDistance - LUCID_INTERVAL + 0.05 * random.sampleFractal(x * 0.7, y * 0.7);
    const width = lerp(1.15, 1.65, verticalWeight) * (1 + 0.15 * random.sampleNoise(x / 3, y / 3));
    const density = (smoothstep(-0.2, 0.25, depth) * smoothstep(1.15 * width, 0, depth)) ** 2;
    paintPixel(
      cornea,
      index,
      LIPID_COLOR,
      density * lerp(0.28, 0.5, verticalWeight) * (1 + 0.25 * random.sampleFractal(x / 2, y / 2, 6)),
    );
  });
  return {arcus: {x: -2.4, y: 4}, lucidInterval: LUCID_INTERVAL_POINT};
}

/** Calcium in Bowman's layer across the interpalpebral cornea, with holes and cracks. */
export function addBandKeratopathy({view, seed, cornea}) {
  const random = createRandom(`${seed}:bandKeratopathy`);
  const sampleBandPoint = () => ({
    x: random.sampleUniform(-4.7, 4.7),
    y: BAND.centerY + BAND.halfHeight * random.sampleUniform(-0.8, 0.8),
  });
  const holes = times(HOLE_COUNT, () => ({
    ...sampleBandPoint(),
    radius: random.sampleSkewed(0.035, 0.19),
    aspect: random.sampleUniform(1, 1.4),
    rotation: random.sampleAngle(),
    opacity: random.sampleUniform(0.7, 1),
  }));
  const cracks = times(CRACK_COUNT, () => ({
    points: createMeander(random, {
      start: sampleBandPoint(),
      heading: random.sampleAngle(),
      length: random.sampleUniform(0.6, 1.8),
      width: 0.03,
      tortuosity: 0.9,
    }),
    opacity: 0.5,
  }));
  const [holeMask, crackMask] = [drawDots(view, holes, 0.025), drawStrokes(view, cracks, 0.012)];
  forEachPixel(view, (x, y, index) => {
    const limbusDistance = getLimbusDistance(x, y);
    if (limbusDistance > 0) return;
    const mottling = random.sampleFractal(x * 0.6, y * 0.8, 5);
    const band =
      smoothstep(
        0.8,
        -1.3,
        Math.abs(y - BAND.centerY) - BAND.halfHeight + 0.45 * random.sampleFractal(x * 0.25, y * 0.3, 4),
      ) ** 2;
    const periphery = smoothstep(0.05, -0.25, limbusDistance + LUCID_INTERVAL + 0.1 * mottling);
    const density =
      lerp(0.15, 0.46, smoothstep(0.5, 4.8, Math.abs(x))) *
      (1 + 0.5 * random.sampleFractal(x * 0.6 + 20, y * 0.8, 5) + 0.14 * random.sampleNoise(x * 12, y * 12));
    paintPixel(
      cornea,
      index,
      CALCIUM_COLOR,
      band * periphery * density * (1 - holeMask[index]) * (1 - crackMask[index]),
    );
  });
  return {
    calciumBand: {x: -3.8, y: BAND.centerY},
    bandHole: findNearest(
      holes.filter(({radius}) => radius > 0.12),
      {x: 2, y: 2},
    ),
    lucidInterval: LUCID_INTERVAL_POINT,
  };
}

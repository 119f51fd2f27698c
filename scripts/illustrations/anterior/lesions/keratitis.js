import {getFalloff, getLength, movePoint, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {getClockAngle, getLimbusDistance} from '../anatomy/dimensions.js';
import {mixColors, parseColor} from '../core/color.js';
import {paintPixel} from '../core/layer.js';
import {drawStrokes} from '../core/mask.js';
import {createMeander} from '../core/shapes.js';
import {forEachPixel} from '../core/view.js';
import {HAZE_COLOR} from './cornealEdema.js';

const INFILTRATE_COLOR = parseColor('#d8d3c2');
const NECROSIS_COLOR = parseColor('#d3c6a4');

/** A suppurative stromal infiltrate with an excavated epithelial defect and a halo of edema. */
export function addCornealUlcer({view, seed, cornea, conjunctiva}, {center, radius}) {
  const random = createRandom(`${seed}:ulcer`);
  forEachPixel(view, (x, y, index) => {
    if (getLimbusDistance(x, y) > 0.5) return;
    const distance =
      getLength(x - center.x, 1.12 * (y - center.y)) / radius + 0.16 * random.sampleFractal(x / 2.6, y / 2.6);
    const granularity = random.sampleFractal(x * 1.2, y * 1.2, 4);
    const crater = smoothstep(0.98, 0.88, distance + 0.03 * granularity);
    const infiltrate =
      0.78 * smoothstep(1.45, 0.15, distance + 0.08 * granularity) ** 1.7 + crater * (0.1 + 0.07 * granularity);
    const necrosis = smoothstep(0.7, 0.2, distance) * (0.5 + 0.7 * random.sampleFractal(x * 0.7 + 9, y * 0.7, 4));
    paintPixel(cornea, index, HAZE_COLOR, 0.42 * getFalloff(distance, 1.5) * (1 + 0.15 * granularity));
    paintPixel(cornea, index, mixColors(INFILTRATE_COLOR, NECROSIS_COLOR, necrosis), 0.93 * infiltrate);
    conjunctiva.height[index] += crater * (0.03 * granularity - 0.018);
  });
  return {infiltrate: center, infiltrateHalo: movePoint(center, -2.3, 1.2 * radius)};
}

/** A ring-shaped stromal infiltrate around a hazy center, with infiltrates along the radial corneal nerves. */
export function addRingInfiltrate({view, seed, cornea}, {center, radius, nerveClockHours}) {
  const random = createRandom(`${seed}:ringInfiltrate`);
  const nerves = nerveClockHours.map(getClockAngle).map((heading) => ({
    points: createMeander(random, {
      start: movePoint(center, heading, radius),
      heading,
      length: 2.2,
      width: 0.11,
      tortuosity: 0.7,
    }),
  }));
  const perineuritis = drawStrokes(view, nerves, 0.05);
  forEachPixel(view, (x, y, index) => {
    if (getLimbusDistance(x, y) > 0.5) return;
    const offset =
      getLength(x - center.x, 1.06 * (y - center.y)) - radius + 0.2 * random.sampleFractal(x / 2.5, y / 2.5);
    const granularity = random.sampleFractal(x * 1.6, y * 1.6, 5);
    const density = 0.5 + 0.17 * random.sampleNoise(x / 3 + 9, y / 3);
    const ring = getFalloff(offset, offset > 0 ? 0.7 * density : density) * density;
    const haze = 0.05 * smoothstep(1.3, -0.2, offset) + 0.08 * getFalloff(offset, 1.1);
    paintPixel(cornea, index, HAZE_COLOR, haze * (1 + 0.25 * granularity));
    paintPixel(
      cornea,
      index,
      INFILTRATE_COLOR,
      0.72 * ring * (1 + 0.25 * granularity) + 0.26 * perineuritis[index] * (1 + 0.8 * granularity),
    );
  });
  const [{points}] = nerves;
  return {
    ring: movePoint(center, 2.6, radius),
    ringCenter: center,
    perineuritis: points[Math.floor(0.6 * points.length)],
  };
}

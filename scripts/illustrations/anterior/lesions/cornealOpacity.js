import {createList, findNearest, getFalloff, getLength, movePoint, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {getLimbusDistance} from '../anatomy/dimensions.js';
import {mixColors, parseColor} from '../core/color.js';
import {paintMask, paintPixel} from '../core/layer.js';
import {drawDots} from '../core/mask.js';
import {forEachPixel} from '../core/view.js';

const HAZE_COLOR = parseColor('#a4adb3');
const INFILTRATE_COLOR = parseColor('#d8d3c2');
const NECROSIS_COLOR = parseColor('#d3c6a4');
const PRECIPITATE_COLOR = parseColor('#ddd5c2');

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
  return {infiltrate: center, infiltrateHalo: movePoint(center, -0.9, 1.35 * radius)};
}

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
  return {cornealEdema: {x: -3.7, y: 1.2}};
}

/** Endothelial deposits in the inferior, base-down triangle of Arlt. */
export function addKeraticPrecipitates({view, seed, cornea}, {count}) {
  const random = createRandom(`${seed}:precipitates`);
  const precipitates = createList(count, () => {
    const descent = Math.sqrt(random.sampleUniform());
    const radius = 0.015 + 0.045 * descent * random.sampleUniform() ** 2;
    return {
      x: random.sampleNormal(1.1 * descent),
      y: 0.9 + 3.6 * descent,
      radius,
      opacity: random.sampleUniform(0.35, 1),
    };
  });
  paintMask(cornea, drawDots(view, precipitates, 0.02), PRECIPITATE_COLOR, 0.5);
  return {precipitates: findNearest(precipitates, {x: 0, y: 3.8})};
}

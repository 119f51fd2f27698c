import times from 'lodash/times.js';
import {clamp, getPolarPoint, lerp} from '../../common/math.js';
import {drawTransformed} from '../../drawing/paint.js';
import {fillBox, fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';

// Foliage colors run from shadow to highlight.
export const SUMMER_FOLIAGE = ['#1c4a42', '#27624b', '#3c7f52', '#62a058', '#93bf62', '#c4d97e'];
export const AUTUMN_FOLIAGE = ['#7c3a2c', '#a64c2e', '#cf6b35', '#e8913f', '#f4b552', '#fad578'];

export function drawFoliage(scene, [x, y, radiusX, radiusY], colors = SUMMER_FOLIAGE) {
  const {random} = scene;
  fillEllipse(scene, [x, y, radiusX * 0.86, radiusY * 0.86], [colors[2], colors[0]]);
  times(Math.round((radiusX * radiusY) / 11), () => {
    const offset = getPolarPoint(random.sampleAngle(), Math.sqrt(random.sampleUniform()));
    const light = clamp(0.48 - 0.2 * offset.x - 0.36 * offset.y + random.sampleNormal(0.1), 0, 0.99);
    const leaf = [x + offset.x * radiusX, y + offset.y * radiusY, 8, 4, random.sampleAngle()];
    fillEllipse(scene, leaf, colors[Math.floor(light * colors.length)]);
  });
}

/** transform positions the foot of the trunk. The tree is 440 units high. */
export function drawTree(scene, transform, colors) {
  drawTransformed(scene, transform, () => {
    fillEllipse(scene, [50, 2, 130, 12], '#17333a30');
    fillPath(scene, 'M-17 0Q-6-60-9-150L-70-240-62-244-3-180 4-290H12L11-165 72-235 78-229 11-130Q8-50 19 0Z', [
      '#2a2022',
      '#4a362e',
    ]);
    for (const cluster of [
      [10, -370, 84, 66],
      [78, -305, 76, 60],
      [-72, -312, 78, 60],
      [0, -285, 70, 52],
      [100, -236, 62, 42],
      [-92, -238, 66, 42],
    ]) {
      drawFoliage(scene, cluster, colors);
    }
  });
}

export function drawCloud(scene, transform) {
  drawTransformed(scene, transform, () =>
    fillPath(
      scene,
      'M-190 0Q-170-26-128-22C-124-60-74-72-50-52C-36-112 54-116 70-56C100-72 136-52 136-26Q186-28 210 0Z',
      ['#ffffff', '#ffffffd8', '#ffffff30'],
    ),
  );
}

/** transform positions the foot of the pot. The plant is about 330 units high. */
export function drawHousePlant(scene, transform, potColors) {
  drawTransformed(scene, transform, () => {
    times(15, (index) => {
      const angle = lerp(-0.8, 0.8, ((index * 7) % 15) / 14);
      const scale = lerp(1.05, 0.55, index / 14);
      drawTransformed(scene, {y: -70, angle, scale}, () => {
        fillPath(scene, 'M0-120C-46-150-34-220 4-262C38-214 42-150 0-120Z', [
          SUMMER_FOLIAGE[2 + (index % 3)],
          SUMMER_FOLIAGE[index % 2],
        ]);
        strokePath(scene, 'M0 0Q-5-60 0-122', SUMMER_FOLIAGE[1], 4);
        strokePath(scene, 'M0-122L3-244M0-150l-18-22M1-180l-15-22M0-150l19-22M1-180l17-22', '#d6e8a070', 1.6);
      });
    });
    fillEllipse(scene, [12, 0, 56, 7], '#23181c30');
    fillPath(scene, 'M-48-84H48L38-8Q37 0 28 0H-28Q-37 0-38-8Z', potColors);
    fillBox(scene, [-53, -92, 106, 16, 4], potColors[0]);
  });
}

export function drawLemon(scene, transform) {
  drawTransformed(scene, transform, () => {
    fillPath(scene, 'M-54 0Q-52-8-45-11C-28-46 28-46 45-11Q58 0 45 11C28 46-28 46-45 11Q-52 8-54 0Z', [
      '#ffe66e',
      '#f7c72e',
      '#d9981c',
    ]);
    fillEllipse(scene, [-8, -20, 18, 6, -0.15], '#ffffff66');
  });
}

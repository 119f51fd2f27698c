// Things that are seen but are not in the scene.
import times from 'lodash/times.js';
import {getAngle, getDistance, getGaussian, lerp, movePoint, sampleCurve, smoothstep} from '../../common/math.js';
import {createTube} from '../../drawing/bands.js';
import {createArc, createCurve, createEllipse, distortCurve} from '../../drawing/curves.js';
import {fillOutline, strokeCurve} from '../../drawing/paint.js';
import {blendLayer, createFilteredCopy} from './layers.js';

const FLOATER_COLOR = '#33383e';
const FLOATER_STRANDS = [
  '640,130 690,170 676,230 730,262 790,250 812,310 870,340',
  '730,262 716,320 750,372',
  '350,150 400,120 440,160 420,196 392,176 450,130 520,150',
  '930,90 975,120 1020,104 1060,150',
  '470,420 510,390 560,410 590,380',
];
const AURA_CENTER = {x: 620, y: 440};
const AURA_RADIUS = 290;
const AURA_HALF_ANGLE = 1.95;
const AURA_COLORS = ['#ffffff', '#30343f', '#9fe8ff', '#ffffff', '#ffe27a', '#30343f', '#ffb0d8', '#ffffff'];
const ZIGZAG_POINT_COUNT = 41;

export function applyFloaters(scene) {
  const {random} = scene;
  const ring = createEllipse({x: 545, y: 270}, 36, 29, 0.5);
  for (const strand of [ring, ...FLOATER_STRANDS.map(createCurve)]) {
    const curve = distortCurve(random, strand, 5, 44);
    strokeCurve(scene, curve, FLOATER_COLOR, 34, {alpha: 0.15, blur: 14});
    fillOutline(scene, createTube(curve, [0, 3, 20, 2, 3, 16, 2, 0]).outline, FLOATER_COLOR, {alpha: 0.42, blur: 4});
  }
  times(16, () => {
    const center = {x: random.sampleUniform(320, 1050), y: random.sampleUniform(70, 520)};
    const radius = random.sampleSkewed(4, 16);
    fillOutline(scene, createEllipse(center, radius * 1.3, radius, random.sampleAngle()), FLOATER_COLOR, {
      alpha: 0.45,
      blur: radius * 0.45,
    });
  });
}

/** Vitreous traction gives brief white arcs at the edge of the field. */
export function applyFlashes(scene) {
  const center = {x: scene.width / 2, y: scene.height / 2};
  for (const [arc, width] of [
    [createArc(center, 500, 142, 222), 17],
    [createArc(center, 520, -56, -24), 10],
  ]) {
    const streak = distortCurve(scene.random, arc, 4, 70);
    for (const [widthRatio, color, alpha] of [
      [9, '#a9c4ff', 0.6],
      [3, '#e4edff', 0.85],
      [1, '#ffffff', 1],
    ]) {
      const {outline} = createTube(streak, [0, width * widthRatio, 0]);
      fillOutline(scene, outline, color, {alpha, blur: width * widthRatio * 0.22});
    }
  }
}

/** Draws a fortification arc with a scotoma along its inner edge. */
export function applyAura(scene) {
  blendLayer(scene, createFilteredCopy(scene, 'blur(30px) brightness(1.18) saturate(0.6)'), (x, y) => {
    const arcWeight = smoothstep(AURA_HALF_ANGLE + 0.2, AURA_HALF_ANGLE - 0.5, Math.abs(getAngle(AURA_CENTER, {x, y})));
    return arcWeight * smoothstep(0.02, 0.7, getGaussian(getDistance(AURA_CENTER, {x, y}) - AURA_RADIUS + 35, 58));
  });
  const jitters = times(ZIGZAG_POINT_COUNT, () => scene.random.sampleUniform(0.5, 1.3));
  AURA_COLORS.forEach((color, bandIndex) => {
    const zigzag = sampleCurve(ZIGZAG_POINT_COUNT, (fraction) => fraction).map((fraction, index) => {
      const taper = lerp(0.2, 1, Math.sin(Math.PI * fraction));
      const offset = (bandIndex - 3) * 12 + (index % 2 ? 22 : -22) * jitters[index];
      return {
        ...movePoint(AURA_CENTER, lerp(-AURA_HALF_ANGLE, AURA_HALF_ANGLE, fraction), AURA_RADIUS + taper * offset),
        taper,
      };
    });
    strokeCurve(scene, zigzag, '#ffffff', 14, {alpha: 0.16, blur: 12});
    zigzag.slice(1).forEach((point, index) =>
      strokeCurve(scene, [zigzag[index], point], color, 7 * point.taper, {
        alpha: point.taper * scene.random.sampleUniform(0.5, 1),
        blur: 1.3,
      }),
    );
  });
}

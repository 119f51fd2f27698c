// A head and shoulders, with the origin between the eyes.
import {drawGlow} from '../../drawing/lighting.js';
import {drawTransformed} from '../../drawing/paint.js';
import {HAIR} from '../../drawing/palette.js';
import {fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';

export const EYE_OFFSET = 72;

const ADULT_FACE = 'M-158-40C-166-270 166-270 158-40C160 130 84 226 0 226S-160 130-158-40Z';
const BOB = 'M0-262C-190-270-222-90-214 40C-210 120-232 190-150 206H150C232 190 210 120 214 40C222-90 190-270 0-262Z';
const SIDE_PARTING =
  'M-172 20C-214-200-70-262 10-250C130-256 206-160 170 20C156-70 108-104 62-172C10-104-140-120-172 20Z';
const SIDE_STRANDS =
  'M50-196C-20-140-150-160-186-30M44-222C-40-190-140-200-180-110M78-196C130-150 180-90 190 30M-194 40Q-186 120-196 160M196 70Q188 130 196 164';

export const CHILD = {
  face: 'M-168-40C-176-270 176-270 168-40C186 110 104 182 0 182S-186 110-168-40Z',
  backHair: 'M-178 10C-250-180-110-286 10-270C150-284 244-160 178 10Z',
  frontHair:
    'M-170-10C-210-210-70-256 10-250C130-256 210-180 170-10Q150-70 132-124Q96-96 30-104L52-140Q-20-92-96-104L-84-130Q-150-100-170-10Z',
  strands: 'M90-214Q30-140-50-130M40-232Q-70-214-140-130M118-196Q160-150 172-90M104-186Q96-146 74-126',
  hairColors: ['#6b4028', '#3a2216'],
  skinColors: ['#f0c39c', '#e0a67c', '#bd8058'],
  shirtColors: ['#fbc53e', '#e8a426'],
  eyeScale: 1.16,
  torsoTransform: {y: 2, scaleX: 0.72, scaleY: 0.74},
  mouthTransform: {y: 106, scale: 0.8},
};

export const ADULT = {
  face: ADULT_FACE,
  backHair: BOB,
  frontHair: SIDE_PARTING,
  strands: SIDE_STRANDS,
  hairColors: ['#4a3228', '#22150f'],
  skinColors: ['#e6b48e', '#cf9872', '#a87350'],
  shirtColors: ['#2fa0a0', '#08767a'],
  eyeScale: 0.95,
  torsoTransform: {y: -22},
  mouthTransform: {y: 136},
};

export const OLDER_ADULT = {
  ...ADULT,
  hairColors: ['#e4e6ea', '#9da3ae'],
  skinColors: ['#b98058', '#9c6642', '#74462c'],
  wrinkles: 'M44 82Q70 100 76 136M118 0l18-6M118 10l16 6M48 30Q76 42 102 28',
};

function drawEye(scene) {
  fillPath(scene, 'M-36 4C-22-24 22-26 38 2C20 20-18 20-36 4Z', ['#e8dcd4', '#ffffff']);
  fillEllipse(scene, [0, -1, 16.5], ['#2c1c14', '#7a4a28']);
  fillEllipse(scene, [0, -1, 8], HAIR.dark);
  fillEllipse(scene, [0, -7, 3.6], '#ffffff');
  fillPath(scene, 'M-38 6C-24-30 22-32 45 2C20-20-20-22-38 6Z', HAIR.base);
  strokePath(scene, 'M-30-18Q2-40 34-18', '#5c341e48', 2.5);
}

/** person is CHILD, ADULT or OLDER_ADULT. */
export function drawPortrait(scene, person) {
  const {hairColors} = person;
  const [lightSkin, baseSkin, darkSkin] = person.skinColors;
  const drawMirrored = (draw) => [1, -1].forEach((scaleX) => drawTransformed(scene, {scaleX}, draw));
  fillPath(scene, person.backHair, hairColors);
  drawTransformed(scene, person.torsoTransform, () => {
    fillPath(scene, 'M-320 520C-320 330-220 300-70 270H70C220 300 320 330 320 520Z', person.shirtColors);
    fillPath(scene, 'M-62 150H62Q60 250 84 276C60 350-60 350-84 276Q-60 250-62 150Z', [
      darkSkin,
      darkSkin,
      baseSkin,
      baseSkin,
    ]);
    strokePath(scene, 'M88 278C60 354-60 354-88 278', person.shirtColors[1], 16);
  });
  drawMirrored(() => {
    fillEllipse(scene, [168, 26, 24, 40, 0.2], baseSkin);
    strokePath(scene, 'M172 46Q186 24 178 6', darkSkin, 5);
  });
  fillPath(scene, person.face, [lightSkin, lightSkin, baseSkin]);
  drawMirrored(() => {
    drawGlow(scene, {x: 96, y: 76}, 58, '#e8645a', 0.3);
    drawTransformed(scene, {x: EYE_OFFSET, scale: person.eyeScale}, () => drawEye(scene));
    fillPath(scene, 'M34-54Q80-78 118-46Q78-62 36-44Z', hairColors[1]);
    if (person.wrinkles) {
      strokePath(scene, person.wrinkles, '#5c341e48', 3);
    }
  });
  drawTransformed(scene, person.mouthTransform, () => {
    fillPath(scene, 'M8-126Q14-90 28-70Q26-54 0-52Q18-70 8-126Z', '#74432d28');
    strokePath(scene, 'M-24-64Q-20-54-11-56Q0-47 11-56Q20-54 24-64', darkSkin, 4.5);
    fillPath(scene, 'M-56-10Q0-4 56-10C36 44-36 44-56-10Z', ['#a8484a', '#c8686a']);
    fillPath(scene, 'M-46-5Q0 2 46-5C26 20-26 20-46-5Z', '#fffaf4');
  });
  fillPath(scene, person.frontHair, hairColors);
  strokePath(scene, person.strands, '#ffffff30', 4);
}

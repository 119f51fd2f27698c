import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {createGlobeSection} from '../../diagram/anatomy/globeSection.js';
import {createTube} from '../../drawing/bands.js';
import {
  createCurve,
  createOutline,
  offsetCurve,
  parsePoints,
  sliceCurve,
  transformPoint,
} from '../../drawing/curves.js';
import {drawGlow} from '../../drawing/lighting.js';
import {createLinearGradient, drawTransformed, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {AQUEOUS, CHOROID, CORNEA, PIGMENT, RETINA, TEAL, WHITE} from '../../drawing/palette.js';
import {drawWithShadow, fillBox, fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';
import {drawTissue, drawTube} from '../../drawing/tissue.js';
import {drawEyeSection} from '../parts/eyeSection.js';
import {drawLabel, drawPair, PRIMARY_COLOR} from '../parts/layout.js';

export function drawVitreousTraction(scene) {
  const view = {x: 570, y: 400, scale: 0.88};
  const tractionPoint = {x: 178, y: -256};
  drawTransformed(scene, view, () => {
    drawEyeSection(scene);
    const gel = createCurve(
      '-150,-280 -50,-300 70,-270 178,-256! 196,-140 220,20 160,190 10,286 -150,280! -196,170 -156,0 -196,-170 -150,-280',
    );
    fillOutline(scene, gel, CORNEA.light, {alpha: 0.45});
    strokeCurve(scene, gel, WHITE, 3, {alpha: 0.8});
    for (const strand of [
      '10,-70 44,-40 30,0 66,30 110,24 126,70',
      '30,0 -6,20 -14,60',
      '-64,136 -30,150 -6,176 30,172',
    ]) {
      fillOutline(scene, createTube(createCurve(strand), [2, 14, 4, 14, 2]).outline, PIGMENT.base, {
        alpha: 0.75,
        blur: 1.6,
      });
    }
    parsePoints('96,-110 140,-20 80,130 62,112').forEach(({x, y}) => fillEllipse(scene, [x, y, 8, 6, x], '#4e2e1eb0'));
    drawGlow(scene, tractionPoint, 90, '#fff2a8');
    drawTransformed(scene, tractionPoint, () => fillPath(scene, 'M0-52Q5-5 52 0Q5 5 0 52Q-5 5-52 0Q-5-5 0-52Z', WHITE));
  });
  drawLabel(scene, 'Gel', {x: 200, y: 90}, transformPoint({x: -90, y: -170}, view));
  drawLabel(scene, 'Floaters', {x: 190, y: 720}, transformPoint({x: -72, y: 142}, view));
  drawLabel(scene, 'Tug on the retina', {x: 960, y: 70}, transformPoint({x: 206, y: -262}, view));
}

function drawSyringe(scene) {
  strokePath(scene, 'M0 0H190', '#dfe6ea', 5);
  fillPath(scene, 'M180-6L216-14V14L180 6Z', TEAL.base);
  fillBox(scene, [380, -7, 60, 14], '#9fb2b8');
  drawWithShadow(scene, 4, () => fillBox(scene, [214, -21, 170, 42, 7], WHITE));
  fillBox(scene, [220, -15, 56, 30, 3], [TEAL.light, TEAL.base]);
  range(236, 370, 20).forEach((x) => strokePath(scene, `M${x}-20v14`, PRIMARY_COLOR, 2));
  fillBox(scene, [380, -38, 10, 76, 5], '#9fb2b8');
  fillBox(scene, [436, -26, 10, 52, 5], PRIMARY_COLOR);
}

export function drawInjection(scene) {
  const {random} = scene;
  const view = {x: 660, y: 460, scale: 0.8};
  // The needle passes through the pars plana, behind the lens, toward the center of the globe.
  const needleTip = {x: -130, y: -172, angle: -2.22};
  drawTransformed(scene, view, () => {
    drawEyeSection(scene);
    drawGlow(scene, {x: -60, y: -100}, 190, TEAL.light, 0.85);
    times(90, () => {
      const distance = random.sampleUniform(0, 1);
      const [x, y] = [-120 + 300 * distance, -160 + 190 * distance].map(
        (value) => value + random.sampleNormal(6 + 42 * distance),
      );
      fillEllipse(scene, [x, y, random.sampleUniform(3, 7)], '#d8fffae0');
    });
    drawTransformed(scene, needleTip, () => drawSyringe(scene));
  });
  drawLabel(scene, 'Medicine', {x: 760, y: 80}, transformPoint({x: 0, y: -110}, view));
  drawLabel(scene, 'Retina', {x: 1060, y: 200}, transformPoint({x: 300, y: -90}, view));
}

function drawDetachedRetina(scene) {
  const wall = createGlobeSection().retina.getCurve(0.4, 0.04, 0.36);
  const liftedRetina = offsetCurve(
    wall,
    (fraction) => Math.sin(Math.PI * fraction) ** 1.5 * (128 + 9 * Math.sin(fraction * 24)),
  );
  strokeCurve(scene, sliceCurve(wall, 0.05, 0.95), CHOROID.base, 15);
  fillOutline(scene, [...wall, ...liftedRetina.toReversed()], AQUEOUS.light, {alpha: 0.85});
  [
    [0, 0.36],
    [0.44, 1],
  ].forEach((extent) =>
    drawTube(scene, sliceCurve(liftedRetina, ...extent), [17, 17], {...RETINA, base: RETINA.light}),
  );
}

function drawGasBubble(scene) {
  const bubble = createOutline('0,-314 130,-284 236,-204 272,-90 210,36 60,92 -84,40 -152,-80 -156,-200 -100,-288');
  drawTissue(scene, bubble, CORNEA, {
    depth: 12,
    fillStyle: createLinearGradient(scene, '0,-314 0,44', ['#f4fdffe8', '#bfeaffb8', '#9fdcf8c0']),
  });
  strokePath(scene, 'M-110-190Q-84-256-10-268', WHITE, 16);
}

export function drawRetinalDetachment(scene) {
  drawPair(scene, ['Retina lifts away', 'Bubble holds it flat'], (center, isRepaired) =>
    drawTransformed(scene, {x: center.x - 16, y: center.y, scale: 0.64}, () => {
      const drawRetinaState = isRepaired ? drawGasBubble : drawDetachedRetina;
      drawEyeSection(scene);
      drawRetinaState(scene);
    }),
  );
}

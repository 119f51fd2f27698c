import range from 'lodash/range.js';
import {fillTextLine} from '../../common/text.js';
import {createFrontalEye} from '../../diagram/anatomy/frontalEye.js';
import {createCurve, createEllipse, transformPoint} from '../../drawing/curves.js';
import {drawArrow} from '../../drawing/marks.js';
import {drawTransformed, strokeCurve} from '../../drawing/paint.js';
import {CORNEA, MUCOSA, WHITE} from '../../drawing/palette.js';
import {drawWithShadow, fillBox, fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';
import {displaceLids, drawClosedEye, drawOpenEye} from '../parts/eyeFront.js';
import {createFrame, drawCaption, drawLabel, drawPanel, drawPanelPair, PRIMARY_COLOR} from '../parts/layout.js';
import {drawBottle, drawDroplet, drawFinger} from '../parts/objects.js';
import {ADULT, drawPortrait} from '../parts/portrait.js';

export function drawDropTechnique(scene) {
  const view = {x: 440, y: 465, scale: 0.72};
  drawPanel(scene, createFrame({x: 450, y: 400}, 390, 345), () =>
    drawOpenEye(scene, view, {
      eye: displaceLids(createFrontalEye({x: 0, y: -38}), 0, 84),
      drawSurface: () => fillPath(scene, 'M-300 50Q-30 200 280 70V260H-300Z', [MUCOSA.light, MUCOSA.base, MUCOSA.dark]),
      drawOverlay() {
        drawFinger(scene, {x: -40, y: 232, angle: 0.2});
        drawBottle(scene, {x: 56, y: -245, angle: -2.1, scale: 1.3});
        strokeCurve(scene, createCurve('56,-220 56,56'), WHITE, 7, {dash: [1, 20]});
        drawDroplet(scene, {x: 56, y: 130, scale: 0.95});
      },
    }),
  );
  drawLabel(scene, 'One drop', {x: 1020, y: 330}, transformPoint({x: 100, y: 124}, view));
  drawLabel(scene, 'Pocket', {x: 1020, y: 680}, transformPoint({x: 0, y: 172}, view));
}

function drawWarmMask(scene) {
  fillBox(scene, [-500, -700, 1000, 1400], '#fdeedd');
  drawTransformed(scene, {scale: 1.6, y: -30}, () => {
    drawPortrait(scene, ADULT);
    const mask = 'M0-72C90-84 178-78 178-6S90 78 40 50Q0 22-40 50C-90 78-178 66-178-6S-90-84 0-72Z';
    drawWithShadow(scene, 4, () => fillPath(scene, mask, '#e8704e'));
    fillPath(scene, mask, ['#f89c78', '#e0603f']);
    [-44, 0, 44].forEach((x) => strokePath(scene, `M${x} 12c-20-22 20-36 0-60`, '#fff3e4', 7));
  });
}

function drawLidMassage(scene) {
  drawClosedEye(scene);
  for (const x of [-170, 0, 170]) {
    drawArrow(scene, createCurve(`${x},-190 ${x},40`), {color: WHITE, width: 20});
    drawArrow(scene, createCurve(`${x},390 ${x},200`), {color: WHITE, width: 20});
  }
}

function drawLidCleaning(scene) {
  drawClosedEye(scene);
  drawWithShadow(scene, 6, () => fillEllipse(scene, [190, 130, 150], '#fffdf8'));
  strokeCurve(scene, createEllipse({x: 190, y: 130}, 126), '#cfd6d6', 6, {dash: [10, 16]});
  drawFinger(scene, {x: 190, y: 110, angle: -0.2, scale: 0.95});
  drawArrow(scene, createCurve('40,10 -110,0 -280,-70'), {color: WHITE, width: 20});
}

export function drawLidCare(scene) {
  [
    ['1  Warm', drawWarmMask],
    ['2  Massage', drawLidMassage],
    ['3  Clean', drawLidCleaning],
  ].forEach(([caption, drawStep], index) => {
    const center = {x: 215 + index * 385, y: 355};
    drawPanel(scene, createFrame(center, 172, 250), () =>
      drawTransformed(scene, {...center, scale: 0.46}, () => drawStep(scene)),
    );
    drawCaption(scene, caption, {x: center.x, y: 690});
  });
}

function drawContactLens(scene, transform) {
  drawTransformed(scene, transform, () => {
    fillPath(scene, 'M-70 0C-58 72 58 72 70 0Z', ['#d6f0fa', '#6cb8dc']);
    fillEllipse(scene, [0, 0, 70, 15], CORNEA.dark);
    fillEllipse(scene, [0, 0, 68, 13], ['#a5d8ee', '#f0fbff']);
    strokePath(scene, 'M-48 24Q-36 42-14 45', WHITE, 4);
  });
}

function drawLensCase(scene) {
  drawWithShadow(scene, 5, () => fillBox(scene, [-146, 20, 292, 40, 20], '#dbe6e9'));
  fillBox(scene, [-136, -14, 124, 58, [0, 0, 26, 26]], [WHITE, '#c5d4d9']);
  fillEllipse(scene, [-74, -14, 62, 22], '#c5d4d9');
  fillEllipse(scene, [-74, -13, 53, 16], ['#6cb8dc', '#d6f0fa']);
  fillBox(scene, [8, -18, 132, 62, [0, 0, 26, 26]], PRIMARY_COLOR);
  range(22, 134, 13).forEach((x) => strokePath(scene, `M${x} 0v32`, '#ffffff38', 3));
  fillEllipse(scene, [74, -18, 66, 24], '#2fb0b0');
  fillTextLine(scene.context, 'R', {x: 74, y: -18, size: 30, color: WHITE});
}

function drawLensSupplies(scene) {
  fillBox(scene, [-270, 160, 540, 110], ['#d3ebe6', '#e8f5f2']);
  drawBottle(scene, {x: -140, y: -190, scale: 0.95});
  drawTransformed(scene, {x: 98, y: 140, scale: 0.95}, () => drawLensCase(scene));
  drawContactLens(scene, {x: 34, y: 30, scale: 0.72, angle: -0.15});
  fillEllipse(scene, [165, -165, 50], '#1b6e3c');
  strokePath(scene, 'M142-164l16 17 30-34', WHITE, 10);
}

function drawTapWater(scene) {
  fillBox(scene, [-270, 160, 540, 110], ['#f5dcd8', '#fcefec']);
  [
    ['#8496a0', 46],
    ['#b9c7ce', 34],
    ['#eef3f5', 10],
  ].forEach(([color, width]) => strokePath(scene, 'M-140 160V-90C-140-210 30-210 30-100M-140 100H-205', color, width));
  fillBox(scene, [-186, 150, 92, 40, 8], ['#dbe4e8', '#8496a0']);
  fillBox(scene, [2, -104, 56, 32, 5], ['#dbe4e8', '#8496a0']);
  [
    {y: -16, scale: 0.6},
    {y: 70, scale: 0.8},
  ].forEach((view) => drawDroplet(scene, {x: 30, ...view}));
  drawContactLens(scene, {x: 30, y: 146});
  fillEllipse(scene, [165, -165, 50], '#b3261e');
  strokePath(scene, 'M147-183l36 36m0-36l-36 36', WHITE, 10);
}

export function drawContactLensCare(scene) {
  drawPanelPair(scene, ['Fresh solution', 'Never water'], (center, isWater) =>
    drawTransformed(scene, center, () => (isWater ? drawTapWater(scene) : drawLensSupplies(scene))),
  );
}

import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {drawGlow} from '../../drawing/lighting.js';
import {createLinearGradient, createRadialGradient, drawTransformed} from '../../drawing/paint.js';
import {drawWithShadow, drawWithState, fillBox, fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';
import {drawHousePlant} from '../parts/nature.js';
import {drawClock, INK_COLOR} from '../parts/objects.js';
import {drawParkWindow} from './parkWindow.js';

const LAMP_CENTER = {x: 1090, y: 350};
const BOOK_COLORS = ['#27445f', '#d9764a', '#f0bd62', '#0d6b6b', '#fffaf0'];

function drawFloor(scene) {
  fillBox(scene, [0, 690, 1200, 210], ['#a87448', '#d4a26c']);
  range(-200, 1400, 64).forEach((x) => strokePath(scene, `M${x} 690L${x + (x - 600) * 0.7} 900`, '#6b402450', 1.6));
  fillBox(scene, [0, 668, 1200, 24], ['#fffaf0', '#e2d6c2']);
  fillPath(scene, 'M330 760H1030L1140 884H220Z', ['#e2d6c2', '#faf1e0']);
  times(15, (index) =>
    fillPath(scene, `M${268 + index * 55} 862l27-13 27 13-27 14Z`, index % 2 ? '#c9603f' : '#27445f'),
  );
  drawWithState(scene, {filter: 'blur(12px)'}, () => {
    fillEllipse(scene, [700, 748, 350, 20], '#23181c80');
    fillEllipse(scene, [700, 832, 170, 12], '#23181c50');
  });
}

function drawSofa(scene) {
  strokePath(scene, 'M420 710l-8 40M960 710l8 40', '#5a3a26', 13);
  drawWithShadow(scene, 14, () => fillBox(scene, [390, 500, 600, 216, 30], '#14585e'));
  for (const x of [424, 692]) {
    fillBox(scene, [x, 470, 264, 160, 32], ['#389c9c', '#1c7076']);
    fillBox(scene, [x, 618, 264, 62, 20], ['#4cb0ac', '#23808a', '#1c7076']);
    [70, 132, 194].forEach((offset) => fillEllipse(scene, [x + offset, 535, 4], '#14585e'));
  }
  [366, 950].forEach((x) => fillBox(scene, [x, 566, 64, 150, 26], ['#44a8a6', '#1c7076', '#14585e']));
  for (const [view, color] of [
    [{x: 500, y: 568, angle: -0.16}, '#f2b844'],
    [{x: 880, y: 568, angle: 0.18}, '#e8704e'],
  ]) {
    drawTransformed(scene, view, () => {
      drawWithShadow(scene, 6, () => fillPath(scene, 'M-60-56Q0-46 60-56Q52 0 60 56Q0 48-60 56Q-52 0-60-56Z', color));
      range(-36, 40, 18).forEach((x) => strokePath(scene, `M${x}-46Q${x * 1.2} 0 ${x} 46`, '#fffaf0b0', 3));
    });
  }
}

function drawWallDecor(scene) {
  drawWithShadow(scene, 7, () => fillBox(scene, [440, 150, 190, 250], '#8a5c38'));
  fillBox(scene, [448, 158, 174, 234], '#fffaf0');
  fillBox(scene, [466, 176, 138, 198], ['#f8d9b0', '#f3b58a']);
  fillEllipse(scene, [556, 240, 28], '#d9553c');
  fillPath(scene, 'M466 310Q506 250 546 304T604 296V374H466Z', '#4f9f9c');
  fillPath(scene, 'M466 350Q540 300 604 344V374H466Z', '#27445f');
  drawClock(scene, {x: 810, y: 180, scale: 0.9});
  drawWithShadow(scene, 8, () => fillBox(scene, [690, 390, 250, 12, 2], '#a86f40'));
  times(9, (index) => {
    const height = scene.random.sampleUniform(56, 82);
    fillBox(scene, [704 + index * 17, 390 - height, 15, height, 2], BOOK_COLORS[index % BOOK_COLORS.length]);
    fillBox(scene, [707 + index * 17, 400 - height, 9, 3], '#d9b878');
  });
  drawHousePlant(scene, {x: 900, y: 390, scale: 0.3}, ['#e08a68', '#b95d48']);
}

function drawCoffeeTable(scene) {
  strokePath(scene, 'M590 750l-22 80M790 750l22 80M690 750v66', '#5a3a26', 10);
  fillEllipse(scene, [690, 748, 170, 26], '#8a5c38');
  fillEllipse(scene, [690, 739, 170, 25], ['#e9c08a', '#cf9c62']);
  fillBox(scene, [596, 726, 104, 14, 2], BOOK_COLORS[0]);
  fillBox(scene, [606, 714, 88, 12, 2], BOOK_COLORS[1]);
  strokePath(scene, 'M778 712c20-2 20 22 0 20', '#fffaf0', 5);
  fillBox(scene, [744, 704, 36, 38, [2, 2, 10, 10]], ['#ffffff', '#e2d6c2']);
}

export function drawLivingRoom(scene) {
  fillBox(scene, [0, 0, 1200, 690], createLinearGradient(scene, '0,100 1200,600', ['#f8ead6', '#e3c6a8']));
  drawWithState(scene, {filter: 'blur(8px)'}, () => fillPath(scene, 'M330 130L900 420V690L330 540Z', '#fffbe648'));
  drawFloor(scene);
  drawParkWindow(scene, {x: 40, y: 120, width: 250, height: 400, columnCount: 2, rowCount: 3});
  range(272, 360, 22).forEach((x) =>
    fillBox(
      scene,
      [x, 76, 24, 580, 10],
      createLinearGradient(scene, `${x},0 ${x + 24},0`, ['#c2603f', '#eb9670', '#d4744f']),
    ),
  );
  strokePath(scene, 'M0 76H384', INK_COLOR, 7);
  drawWallDecor(scene);
  strokePath(scene, 'M1090 390V600L1046 750M1090 600L1134 750M1090 600V736', '#5a3a26', 8);
  fillPath(scene, 'M1044 290H1136L1164 400H1016Z', ['#fffaf0', '#ffdf9c']);
  drawSofa(scene);
  drawCoffeeTable(scene);
  drawHousePlant(scene, {x: 160, y: 810, scale: 1.05}, ['#fffaf0', '#cfc4b2']);
}

export function drawDimLivingRoom(scene) {
  drawLivingRoom(scene);
  const lighting = createRadialGradient(scene, LAMP_CENTER, 1050, [
    '#ffe6b8',
    '#94809a',
    '#454a7a',
    '#262e58',
    '#182046',
  ]);
  drawWithState(scene, {globalCompositeOperation: 'multiply'}, () => fillBox(scene, [0, 0, 1200, 900], lighting));
  drawGlow(scene, LAMP_CENTER, 170, '#ffe2a4', 0.45);
}

import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {drawGlow} from '../../drawing/lighting.js';
import {drawTransformed} from '../../drawing/paint.js';
import {fillBox, fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';
import {AUTUMN_FOLIAGE, drawCloud, drawFoliage, drawTree, SUMMER_FOLIAGE} from '../parts/nature.js';
import {drawPedestrian, INK_COLOR} from '../parts/objects.js';

const SHORE_Y = 590;
const FLOWER_COLORS = ['#f0504a', '#ffd447', '#ffffff', '#8d6be0'];

function drawHills(scene, height, colors) {
  const getNoise = scene.random.createNoise(620, 4);
  const ridge = range(0, 1201, 6).map((x) => `${x} ${SHORE_Y - height * (1 + 0.3 * getNoise(x))}`);
  fillPath(scene, `M0 ${SHORE_Y}L${ridge.join(' ')}V${SHORE_Y}Z`, colors);
}

function drawLake(scene) {
  const {random} = scene;
  fillBox(scene, [0, SHORE_Y, 1200, 180], ['#b4dfe6', '#3f9cc4']);
  times(190, (index) => {
    const [x, height] = [random.sampleUniform(0, 1200), random.sampleUniform(12, 38)];
    fillPath(scene, `M${x - 8} ${SHORE_Y}l8 ${-height} 8 ${height}Z`, index % 2 ? '#3d7a6c' : '#54907a');
    fillPath(scene, `M${x - 8} ${SHORE_Y}l8 ${height} 8 ${-height}Z`, '#3d7a6c28');
  });
  times(110, () =>
    fillBox(
      scene,
      [random.sampleUniform(0, 1200), random.sampleUniform(596, 760), random.sampleUniform(14, 70), 1.8, 1],
      '#ffffff70',
    ),
  );
  for (const view of [
    {x: 640, y: 668},
    {x: 810, y: 622, scale: 0.45},
  ]) {
    drawTransformed(scene, view, () => {
      fillPath(scene, 'M0-140Q40-80 54-16H0Z', ['#ffffff', '#ece4d4']);
      fillPath(scene, 'M-5-122V-16H-50Z', '#e8523c');
      fillPath(scene, 'M-56-11H62L46 6H-40Z', '#27445f');
      fillPath(scene, 'M-40 8H46L2 56Z', ['#ffffff60', '#ffffff00']);
    });
  }
}

function drawBench(scene) {
  fillEllipse(scene, [20, 0, 110, 9], '#17333a38');
  strokePath(scene, 'M-70 0V-92M70 0V-92M-84-54H-70M84-54H70', INK_COLOR, 6);
  [-96, -80, -64, -42].forEach((y) => fillBox(scene, [-88, y, 176, 12, 3], ['#d98c4c', '#a85f34']));
}

function drawMeadow(scene) {
  const {random} = scene;
  times(1100, (index) => {
    const [x, y] = [random.sampleUniform(0, 1200), 915 - random.sampleSkewed(0, 50)];
    const [lean, height] = [random.sampleNormal(7), random.sampleUniform(14, 44)];
    strokePath(scene, `M${x} ${y}q0 ${-height / 2} ${lean} ${-height}`, SUMMER_FOLIAGE[index % 5], 2.2);
    if (index % 9 === 0) {
      times(3, (petalIndex) =>
        fillEllipse(scene, [x + lean, y - height, 8, 3.2, petalIndex * 1.05], FLOWER_COLORS[index % 4]),
      );
      fillEllipse(scene, [x + lean, y - height, 2.6], '#b86f14');
    }
  });
}

export function drawPark(scene) {
  fillBox(scene, [0, 0, 1200, SHORE_Y], ['#62b0e8', '#a5d6f2', '#fbf3dc']);
  drawGlow(scene, {x: 160, y: 90}, 480, '#fffbe6', 0.6);
  [
    {x: 900, y: 210, scale: 1.15},
    {x: 380, y: 330, scale: 0.7},
    {x: 740, y: 400, scale: 0.42},
  ].forEach((view) => drawCloud(scene, view));
  drawHills(scene, 125, ['#93b4d6', '#d3e3e6']);
  drawHills(scene, 62, ['#6ea5a4', '#a9cbb4']);
  drawLake(scene);
  fillPath(scene, 'M0 680C260 660 420 750 700 742S1040 680 1200 690V900H0Z', ['#b5d46c', '#6aab52', '#3c7f52']);
  fillPath(scene, 'M0 790C300 750 700 830 1200 760V796C760 880 320 800 0 846Z', ['#f5e5c0', '#dfc596']);
  drawTree(scene, {x: 1080, y: 742, scale: 0.92}, AUTUMN_FOLIAGE);
  drawTree(scene, {x: 130, y: 756, scale: 1.25});
  [
    [20, 735, 80, 42],
    [1180, 730, 66, 34],
  ].forEach((shrub) => drawFoliage(scene, shrub));
  drawTransformed(scene, {x: 890, y: 778, scale: 0.85}, () => drawBench(scene));
  drawPedestrian(
    scene,
    {x: 410, y: 808},
    {coatColors: ['#fbc53e', '#e09a22'], skinColor: '#b57a52', hairColor: '#2c1c14'},
  );
  drawMeadow(scene);
}

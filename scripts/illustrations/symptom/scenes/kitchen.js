import range from 'lodash/range.js';
import {fillTextLine} from '../../common/text.js';
import {drawGlow} from '../../drawing/lighting.js';
import {drawTransformed, setAlpha} from '../../drawing/paint.js';
import {drawWithShadow, fillBox, fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';
import {drawHousePlant, drawLemon} from '../parts/nature.js';
import {drawClock, INK_COLOR} from '../parts/objects.js';
import {drawParkWindow} from './parkWindow.js';

const TILE_SIZE = 50;
const COUNTER_Y = 720;

function drawTiles(scene) {
  fillBox(scene, [0, 0, 1200, COUNTER_Y], '#f6f4ea');
  for (const y of range(0, COUNTER_Y, TILE_SIZE)) {
    for (const x of range(0, 1200, TILE_SIZE)) {
      const alpha = scene.random.sampleUniform(0.6, 0.78);
      fillBox(
        scene,
        [x + 2, y + 2, TILE_SIZE - 4, TILE_SIZE - 4, 3],
        [setAlpha('#4f9f9c', alpha - 0.1), setAlpha('#4f9f9c', alpha)],
      );
    }
  }
  drawGlow(scene, {x: 600, y: 340}, 700, '#fffbe6', 0.35);
  fillBox(scene, [0, COUNTER_Y - 60, 1200, 60], ['#17333a00', '#17333a38']);
}

function drawShelves(scene) {
  [250, 440].forEach((y) => drawWithShadow(scene, 10, () => fillBox(scene, [30, y, 250, 15, 3], '#c48c56')));
  drawHousePlant(scene, {x: 100, y: 250, scale: 0.55}, ['#fffaf0', '#d8ccb8']);
  [250, 230, 210].forEach((y, index) =>
    fillPath(
      scene,
      `M176 ${y - 34}h92q-6 34-30 34h-32q-24 0-30-34Z`,
      index % 2 ? ['#f6c453', '#d99a2c'] : ['#fffaf0', '#d8ccb8'],
    ),
  );
  [
    ['Tea', '#7a4a28'],
    ['Rice', '#f3e6c8'],
    ['Oats', '#dcae66'],
  ].forEach(([name, color], index) =>
    drawTransformed(scene, {x: 44 + index * 78, y: 330}, () => {
      fillBox(scene, [0, 0, 66, 110, 10], '#ffffff90');
      fillBox(scene, [4, 26, 58, 80, 7], color);
      fillBox(scene, [4, -12, 58, 15, 4], '#a86f40');
      fillBox(scene, [8, 50, 50, 28, 3], '#ffffff');
      fillTextLine(scene.context, name, {x: 33, y: 64, size: 18, color: INK_COLOR});
    }),
  );
}

function drawKettle(scene) {
  strokePath(scene, 'M-48-100C-60-196 60-196 48-100', INK_COLOR, 11);
  fillPath(scene, 'M-62-36L-118-108-102-116-50-78Z', '#c9442f');
  fillPath(scene, 'M-78 0C-92-150 92-150 78 0Z', ['#f47a5c', '#d8452f', '#a32f26']);
  fillEllipse(scene, [0, -119, 13, 10], INK_COLOR);
  strokePath(scene, 'M-56-40Q-52-80-24-94', '#ffffff70', 7);
}

function drawCounter(scene) {
  fillBox(scene, [0, COUNTER_Y, 1200, 180], '#16293c');
  for (const x of range(0, 1200, 240)) {
    fillBox(scene, [x + 4, 756, 232, 150, 3], ['#223f5a', '#33597a']);
    strokePath(scene, `M${x + 28} 900V812H${x + 212}V900`, '#1b3148', 3);
    strokePath(scene, `M${x + 88} 786h64`, '#e8bf6a', 7);
  }
  drawWithShadow(scene, 10, () => fillBox(scene, [-20, COUNTER_Y, 1240, 32], '#e9c08a'));
  fillBox(scene, [440, COUNTER_Y - 4, 320, 130, [4, 4, 20, 20]], ['#ffffff', '#dcdcd6']);
  drawWithShadow(scene, 6, () =>
    strokePath(scene, 'M600 708V632C600 574 672 574 672 630M548 708V690H530M652 708V690H670', '#d9a648', 13),
  );
}

export function drawKitchen(scene) {
  drawTiles(scene);
  drawParkWindow(scene, {x: 330, y: 110, width: 540, height: 420, columnCount: 4, rowCount: 3});
  range(96, 210, 14).forEach((y) => fillBox(scene, [318, y, 564, 11, 2], ['#f3d9ae', '#cfa468']));
  strokePath(scene, 'M410 98V218M790 98V218M858 98V300', '#8a6238', 2.5);
  drawShelves(scene);
  drawClock(scene, {x: 1045, y: 250, scale: 1.05});
  drawCounter(scene);
  drawTransformed(scene, {x: 1040, y: COUNTER_Y}, () => drawKettle(scene));
  [
    {x: 160, y: 650},
    {x: 245, y: 650},
    {x: 200, y: 618, angle: -0.3},
  ].forEach((view) => drawLemon(scene, {...view, scale: 0.85}));
  fillPath(scene, 'M96 656H308Q296 720 236 720H168Q108 720 96 656Z', ['#fffaf0', '#cfc4b2']);
}

// A kitchen table from above.
import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {TAU} from '../../common/math.js';
import {fillTextLine} from '../../common/text.js';
import {drawGlow} from '../../drawing/lighting.js';
import {drawTransformed, strokeCurve} from '../../drawing/paint.js';
import {drawWithShadow, fillBox, fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';
import {drawLemon} from '../parts/nature.js';
import {INK_COLOR} from '../parts/objects.js';

const RECIPE_LINES = [
  'Whisk two eggs with a cup of',
  'milk and the zest of one lemon.',
  'Fold in the flour and a spoon of',
  'sugar, then let the batter rest.',
  'Warm a pan and melt a little',
  'butter. Pour in a small ladle and',
  'cook until bubbles appear. Turn',
  'once, and serve with berries.',
];

function drawWood(scene) {
  const getNoise = scene.random.createNoise(420, 2);
  fillBox(scene, [0, 0, 1200, 900], ['#d9a873', '#b98050']);
  for (const y of range(-20, 920, 5)) {
    const grain = range(0, 1201, 20).map((x) => ({x, y: y + 11 * getNoise(x, y * 4)}));
    strokeCurve(scene, grain, '#7a4a28', scene.random.sampleUniform(0.6, 2.4), {
      alpha: scene.random.sampleSkewed(0.04, 0.3),
    });
  }
  range(130, 900, 215).forEach((y) => fillBox(scene, [0, y, 1200, 3], '#6b402480'));
  drawGlow(scene, {x: 150, y: 0}, 900, '#fff0cf', 0.3);
}

function drawLemonSlice(scene, transform) {
  drawTransformed(scene, transform, () => {
    fillEllipse(scene, [0, 0, 50], '#f4c226');
    fillEllipse(scene, [0, 0, 45], '#fff8d8');
    times(9, (index) =>
      drawTransformed(scene, {angle: (index * TAU) / 9}, () => fillPath(scene, 'M5 0L38-12Q44 0 38 12Z', '#fadc5c')),
    );
  });
}

function drawRecipe(scene) {
  drawWithShadow(scene, 9, () => fillBox(scene, [-275, -370, 550, 740, 6], '#fffaf0'));
  fillTextLine(scene.context, 'Lemon pancakes', {x: -232, y: -285, size: 54, color: '#0d6b6b', align: 'left'});
  fillTextLine(scene.context, 'Serves 4  ·  20 minutes', {
    x: -232,
    y: -226,
    size: 25,
    color: '#a8552f',
    align: 'left',
  });
  fillBox(scene, [-232, -190, 464, 2], '#dccfb8');
  RECIPE_LINES.forEach((text, index) =>
    fillTextLine(scene.context, text, {x: -232, y: -142 + index * 49, size: 31, color: INK_COLOR, align: 'left'}),
  );
  [-90, 0, 90].forEach((x) => drawLemonSlice(scene, {x, y: 295, scale: 0.68, angle: x}));
}

function drawDish(scene, radius, [lightColor, darkColor]) {
  drawWithShadow(scene, 14, () => fillEllipse(scene, [0, 0, radius], lightColor));
  fillEllipse(scene, [0, 0, radius * 0.88], [darkColor, lightColor]);
}

function drawCoffee(scene) {
  drawDish(scene, 128, ['#2a9494', '#146a6e']);
  drawWithShadow(scene, 8, () => strokePath(scene, 'M60 40L104 70', '#fffaf0', 26));
  drawDish(scene, 86, ['#fffaf0', '#cfc4b2']);
  fillEllipse(scene, [0, 2, 68], ['#6b3a1c', '#c0824a']);
  fillPath(scene, 'M0 42C-70-4-26-52 0-20C26-52 70-4 0 42Z', '#f8e8cc');
}

function drawBerries(scene) {
  drawDish(scene, 122, ['#fffaf0', '#cfc4b2']);
  times(44, (index) =>
    drawTransformed(
      scene,
      {x: 13 * Math.sqrt(index) * Math.cos(index * 2.4), y: 13 * Math.sqrt(index) * Math.sin(index * 2.4)},
      () => {
        drawWithShadow(scene, 3, () => fillEllipse(scene, [0, 0, 14], '#27305e'));
        fillEllipse(scene, [0, 0, 14], index % 5 ? ['#7488c8', '#27305e'] : ['#f4687a', '#b0203c']);
        fillEllipse(scene, [scene.random.sampleNormal(3), -3, 3.4], '#1a1c3c90');
      },
    ),
  );
}

function drawNapkin(scene) {
  drawWithShadow(scene, 4, () => fillBox(scene, [-190, -190, 380, 380, 5], '#f8efe2'));
  for (const offset of range(-170, 180, 46)) {
    fillBox(scene, [offset, -190, 22, 380], '#d9553c68');
    fillBox(scene, [-190, offset, 380, 22], '#d9553c68');
  }
}

export function drawTable(scene) {
  drawWood(scene);
  drawTransformed(scene, {x: 120, y: 720, angle: 0.25}, () => drawNapkin(scene));
  drawTransformed(scene, {x: 600, y: 450, angle: -0.03}, () => drawRecipe(scene));
  drawTransformed(scene, {x: 155, y: 690}, () => drawBerries(scene));
  drawTransformed(scene, {x: 1040, y: 230}, () => drawCoffee(scene));
  drawTransformed(scene, {x: 130, y: 200}, () => drawDish(scene, 150, ['#41689a', '#243f68']));
  [
    {x: 90, y: 145, angle: -0.5},
    {x: 190, y: 205, angle: 0.9},
    {x: 90, y: 255, angle: 0.2},
    {x: 1090, y: 780, angle: -0.6},
  ].forEach((view) => drawWithShadow(scene, 6, () => drawLemon(scene, {...view, scale: 1.2})));
  drawLemonSlice(scene, {x: 1100, y: 630});
  drawTransformed(scene, {x: 975, y: 520, angle: 0.08}, () => {
    drawWithShadow(scene, 5, () =>
      fillPath(scene, 'M-5 40C-44 20-34-52 0-52S44 20 5 40L11 230Q0 248-11 230Z', '#dfe4e8'),
    );
    fillEllipse(scene, [0, -8, 23, 36], ['#8f9aa5', '#fafcfd']);
  });
}

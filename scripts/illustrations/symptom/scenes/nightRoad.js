import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {fillTextLine} from '../../common/text.js';
import {transformPoint} from '../../drawing/curves.js';
import {drawGlow} from '../../drawing/lighting.js';
import {drawTransformed, fillOutline, setAlpha} from '../../drawing/paint.js';
import {drawWithState, fillBox, fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';
import {drawTree} from '../parts/nature.js';

const HORIZON_Y = 500;
const NIGHT_FOLIAGE = ['#08131f', '#0b1b27', '#10262f', '#163338', '#20433f', '#35573f'];

/** Returns the transform of a point on the ground. scale is 1 at the bottom edge and 0 at the horizon. */
const projectGround = (offsetX, scale) => ({x: 620 + offsetX * scale, y: HORIZON_Y + 400 * scale, scale});

const LAMP_VIEWS = [0.13, 0.24, 0.42, 0.72].flatMap((scale) =>
  [-1, 1].map((side) => ({...projectGround(side * 740, scale), scaleX: -side * scale})),
);
const CARS = [
  {view: projectGround(-250, 0.2), lightColor: '#fff6dc', lightRadius: 24},
  {view: projectGround(300, 0.42), lightColor: '#ff4a3c', lightRadius: 18},
  {view: projectGround(-330, 0.66), lightColor: '#fff6dc', lightRadius: 24},
];

const createLight = (view, point, radius, color) => ({
  ...transformPoint(point, view),
  radius: radius * view.scale,
  groundY: view.y,
  color,
});

export const ROAD_LIGHTS = [
  ...LAMP_VIEWS.map((view) => createLight(view, {x: 190, y: -872}, 17, '#ffd58a')),
  ...CARS.flatMap(({view, lightColor, lightRadius}) =>
    [-122, 122].map((x) => createLight(view, {x, y: -108}, lightRadius, lightColor)),
  ),
];

function drawSkyline(scene, color, maxHeight) {
  const {random} = scene;
  for (const x of range(random.sampleUniform(-50, 0), 1200, 62)) {
    const height = maxHeight * random.sampleUniform(0.45, 1) * (0.45 + Math.abs(x - 600) / 900);
    fillBox(scene, [x, HORIZON_Y - height, 58, height], color);
    times(Math.floor(height / 16 - 1) * 4, (index) => {
      const box = [x + 7 + (index % 4) * 12, HORIZON_Y - height + 10 + Math.floor(index / 4) * 16, 6, 8];
      fillBox(scene, box, setAlpha('#ffd58a', random.sampleSkewed(0, 0.85) ** 2));
    });
  }
}

function drawRoadStripe(scene, offsetX, width, [farScale, nearScale], color) {
  const corners = [
    [-1, farScale],
    [1, farScale],
    [1, nearScale],
    [-1, nearScale],
  ];
  fillOutline(
    scene,
    corners.map(([side, scale]) => projectGround(offsetX + (side * width) / 2, scale)),
    color,
  );
}

function drawCar(scene) {
  fillEllipse(scene, [0, 0, 200, 18], '#05080fb0');
  [-160, 108].forEach((x) => fillBox(scene, [x, -60, 52, 62, 12], '#070a12'));
  fillPath(scene, 'M-168-34Q-180-130-146-160L-114-240Q-108-254-88-254H88Q108-254 114-240L146-160Q180-130 168-34Z', [
    '#5a7096',
    '#31446a',
    '#141d33',
  ]);
  fillPath(scene, 'M-128-166L-102-236H102L128-166Z', ['#0b1222', '#263a5c']);
  [-190, 152].forEach((x) => fillBox(scene, [x, -184, 38, 22, 9], '#31446a'));
  fillBox(scene, [-76, -122, 152, 34, 12], '#0b1222');
  fillBox(scene, [-36, -74, 72, 22, 3], '#aab4c4');
}

function drawLight(scene, light) {
  const {x, y, radius, groundY, color} = light;
  drawWithState(scene, {filter: `blur(${radius}px)`}, () =>
    fillEllipse(
      scene,
      [x, groundY + radius * 4, radius * 2, radius * 6],
      [setAlpha(color, 0.45), setAlpha(color, 0.03)],
    ),
  );
  drawGlow(scene, light, radius * 3, color, 0.6);
  fillEllipse(scene, [x, y, radius * 1.15, radius * 0.8], color);
  fillEllipse(scene, [x, y, radius * 0.6, radius * 0.4], '#ffffffd0');
}

export function drawNightRoad(scene) {
  const {random} = scene;
  fillBox(scene, [0, 0, 1200, HORIZON_Y], ['#070d24', '#111f48', '#2b3a6c', '#76587e']);
  times(110, () =>
    fillEllipse(
      scene,
      [random.sampleUniform(0, 1200), random.sampleUniform(0, 300), random.sampleSkewed(0.6, 1.6)],
      '#dfe8ffa0',
    ),
  );
  drawSkyline(scene, '#26305a', 290);
  drawSkyline(scene, '#141c3a', 190);
  fillBox(scene, [0, HORIZON_Y, 1200, 400], ['#161f36', '#0c1620']);
  drawRoadStripe(scene, 0, 1560, [0, 1], '#313850');
  drawRoadStripe(scene, 0, 1320, [0, 1], '#1b2135');
  [-620, 620].forEach((offsetX) => drawRoadStripe(scene, offsetX, 14, [0, 1], '#aab2c6'));
  range(1, 14, 0.7).forEach((depth) => drawRoadStripe(scene, 0, 18, [1 / (depth + 0.32), 1 / depth], '#e6bd55'));
  [0.2, 0.34, 0.56].forEach((scale) =>
    [-1040, 1040].forEach((offsetX) =>
      drawTree(scene, {...projectGround(offsetX, scale), scale: scale * 1.5}, NIGHT_FOLIAGE),
    ),
  );
  LAMP_VIEWS.forEach((view) =>
    drawTransformed(scene, view, () => strokePath(scene, 'M0 0V-780Q0-890 110-890H210', '#4a5574', 12)),
  );
  strokePath(scene, 'M985 725V540M1085 725V540', '#4a5574', 6);
  fillBox(scene, [950, 470, 170, 96, 9], '#dfe8e4');
  fillBox(scene, [954, 474, 162, 88, 6], ['#14795a', '#0d5a45']);
  ['Main Street', 'Next right'].forEach((text, index) =>
    fillTextLine(scene.context, text, {x: 1035, y: 501 + index * 34, size: 25, color: '#ffffff'}),
  );
  CARS.forEach(({view}) => drawTransformed(scene, view, () => drawCar(scene)));
  ROAD_LIGHTS.forEach((light) => drawLight(scene, light));
}

import times from 'lodash/times.js';
import {createTube} from '../../drawing/bands.js';
import {drawCell} from '../../drawing/cells.js';
import {
  createCurve,
  createEllipse,
  createOutline,
  distortCurve,
  getCurvePoint,
  transformPoint,
} from '../../drawing/curves.js';
import {drawGlow} from '../../drawing/lighting.js';
import {createRadialGradient, drawTransformed, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {BONE, FAT, WHITE} from '../../drawing/palette.js';
import {fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';
import {drawOnSclera, drawOpenEye, drawRedness} from '../parts/eyeFront.js';
import {createFrame, drawLabel, drawPanel} from '../parts/layout.js';
import {drawDroplet} from '../parts/objects.js';

const VIEW = {x: 600, y: 350, scale: 1.15};
const FRAME = createFrame({x: 600, y: 340}, 500, 285);
const LABEL_Y = 722;
const INFLAMED_COLOR = '#dc4a4e';

/** labels: [text, x of the text, target in eye coordinates][]. */
function drawLabeledEye(scene, eyeOptions, labels) {
  drawPanel(scene, FRAME, () => drawOpenEye(scene, VIEW, eyeOptions));
  labels.forEach(([text, x, target]) => drawLabel(scene, text, {x, y: LABEL_Y}, transformPoint(target, VIEW)));
}

function drawTearLake(scene, {lowerMargin}) {
  fillOutline(scene, createTube(lowerMargin.getCurve(-0.3, 0.05, 0.9), [0, 18, 20, 12, 0]).outline, '#cdeeff', {
    alpha: 0.7,
    blur: 1.5,
  });
}

export function drawBlepharitis(scene) {
  const {random} = scene;
  function drawOverlay({upperMargin, lowerMargin}) {
    for (const [margin, across] of [
      [upperMargin, 2.2],
      [lowerMargin, 1.2],
    ]) {
      strokeCurve(scene, margin.getCurve(across, 0.03, 0.85), INFLAMED_COLOR, 34, {alpha: 0.42, blur: 10});
      times(54, () => {
        const center = margin.getPoint(random.sampleUniform(0.08, 0.8), across * random.sampleUniform(0.7, 1.4));
        drawCell(
          scene,
          distortCurve(random, createEllipse(center, random.sampleUniform(3, 9), 3.6, random.sampleAngle()), 1.6, 7),
          BONE,
        );
      });
    }
  }
  drawLabeledEye(scene, {skinTone: 'light', drawOverlay}, [
    ['Flakes', 340, {x: -170, y: 136}],
    ['Red lid edge', 800, {x: 110, y: 136}],
  ]);
}

export function drawStye(scene) {
  const center = {x: -130, y: 158};
  function drawOverlay() {
    drawGlow(scene, center, 130, INFLAMED_COLOR, 0.6);
    fillOutline(scene, createEllipse({x: -124, y: 176}, 54, 40), '#7a2c28', {alpha: 0.4, blur: 9});
    fillOutline(
      scene,
      createEllipse(center, 56, 44, 0.2),
      createRadialGradient(scene, {x: -138, y: 146}, 66, ['#f8bca4', '#e8827a', '#cf5c58']),
      {blur: 3},
    );
    fillOutline(scene, createEllipse({x: -134, y: 144}, 11, 9), FAT.light, {blur: 2.5});
  }
  drawLabeledEye(scene, {drawOverlay}, [['Stye', 600, {x: -98, y: 192}]]);
}

export function drawPinkEye(scene) {
  function drawSurface(eye) {
    drawRedness(scene, [0, 0.1, 0.24, 0.45, 0.6]);
    drawTearLake(scene, eye);
    fillOutline(scene, createTube(createCurve('170,90 240,68 300,64'), [0, 14, 30, 8]).outline, FAT.light, {
      alpha: 0.9,
      blur: 2,
    });
  }
  drawLabeledEye(scene, {drawSurface}, [
    ['Redness', 340, {x: -210, y: 30}],
    ['Sticky fluid', 860, {x: 250, y: 76}],
  ]);
}

function drawFloweringGrass(scene) {
  strokePath(scene, 'M0 0V-330', '#62a058', 5);
  fillPath(scene, 'M0 0Q10-110 64-170Q34-90 0 0Z', '#93bf62');
  times(16, (index) => {
    const side = index % 2 ? 1 : -1;
    fillEllipse(scene, [side * 9, -335 + index * 9, 6.5, 17, side * 0.5], ['#f4e08a', '#a8b856']);
  });
}

function drawPollen(scene) {
  const {random} = scene;
  const drift = createCurve('-370,90 -380,-70 -250,-190 0,-225');
  [
    [-420, 0.06, 1],
    [-385, 0.1, 0.74],
    [-350, 0.34, 0.56],
  ].forEach(([x, angle, scale]) => drawTransformed(scene, {x, y: 270, angle, scale}, () => drawFloweringGrass(scene)));
  times(110, () => {
    const {x, y} = getCurvePoint(drift, random.sampleUniform());
    fillEllipse(
      scene,
      [x + random.sampleNormal(20), y + random.sampleNormal(17), random.sampleSkewed(2, 6)],
      '#ffdf6ee0',
    );
  });
}

export function drawAllergy(scene) {
  function drawSurface(eye) {
    drawRedness(scene, [0, 0.1, 0.2, 0.3]);
    drawTearLake(scene, eye);
  }
  function drawOverlay({lowerMargin}) {
    strokeCurve(scene, lowerMargin.getCurve(3, 0.1, 0.8), INFLAMED_COLOR, 50, {alpha: 0.2, blur: 18});
    drawDroplet(scene, {x: 190, y: 160, scale: 0.8});
    drawPollen(scene);
  }
  drawLabeledEye(scene, {skinTone: 'dark', drawSurface, drawOverlay}, [
    ['Grass pollen', 330, {x: -296, y: 140}],
    ['Watering', 840, {x: 194, y: 190}],
  ]);
}

export function drawScratch(scene) {
  function drawSurface() {
    const scratch = distortCurve(scene.random, createCurve('-30,88 30,66 92,18'), 2, 14);
    fillOutline(scene, createTube(scratch, [0, 34, 26, 0]).outline, '#dff3f6', {alpha: 0.5, blur: 3});
    fillOutline(scene, createTube(scratch, [0, 9, 6, 0]).outline, WHITE, {alpha: 0.9});
    drawRedness(scene, [0, 0.25, 0.15, 0.15]);
  }
  drawLabeledEye(scene, {skinTone: 'light', drawSurface}, [
    ['Cornea', 380, {x: -92, y: 40}],
    ['Scratch', 800, {x: 48, y: 72}],
  ]);
}

export function drawBloodSpot(scene) {
  const patch = distortCurve(
    scene.random,
    createOutline('-330,30 -250,-6 -190,-30 -132,-10 -110,60 -70,130 -200,140'),
    5,
    70,
  );
  const drawSurface = () =>
    drawOnSclera(scene, () =>
      fillOutline(
        scene,
        patch,
        createRadialGradient(scene, {x: -175, y: 70}, 135, ['#c41c2c', '#d82c36', '#e2444a', '#f89a94']),
        {blur: 3},
      ),
    );
  drawLabeledEye(scene, {drawSurface}, [['Blood under the clear surface', 480, {x: -185, y: 60}]]);
}

export function drawUveitis(scene) {
  const drawSurface = () => drawRedness(scene, [1, 1, 0.85, 0.36, 0.12, 0.08]);
  drawLabeledEye(scene, {skinTone: 'dark', drawSurface}, [
    ['Iris', 400, {x: -66, y: 60}],
    ['Ring of redness', 820, {x: 150, y: 40}],
  ]);
}

// The right eye from the front (nasal is right), centered on the pupil, at 22 units per millimeter.
import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {clamp, getPolarPoint, lerp, movePoint, smoothstep} from '../../common/math.js';
import {createBand, createTube} from '../../drawing/bands.js';
import {drawCell} from '../../drawing/cells.js';
import {
  createArc,
  createCurve,
  createEllipse,
  createOutline,
  createSpline,
  distortCurve,
  getCurvePoint,
  offsetCurve,
  ORIGIN,
} from '../../drawing/curves.js';
import {drawShading} from '../../drawing/lighting.js';
import {createRadialGradient, drawClipped, drawTransformed, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {ARTERY, BLACK, FAT, HAIR, IRIS, MUCOSA, SCLERA, SKIN, SLATE, WHITE} from '../../drawing/palette.js';
import {drawFibers, drawTissue} from '../../drawing/tissue.js';
import {drawVesselTree} from './vessels.js';

export const IRIS_RADIUS = 129;

const PUPIL_RADIUS = 42;
const UPPER_MARGIN = createCurve('-325,8 -270,-38 -170,-88 -40,-110 80,-100 190,-55 262,0 312,30 340,46 346,58');
const LOWER_MARGIN = createCurve('-325,8 -270,56 -170,108 -50,129 70,123 180,96 250,76 305,77 336,70 346,58');
const getMarginWidth = (fraction) => 17 * smoothstep(0, 0.15, fraction) * smoothstep(1.02, 0.82, fraction);

const BROW = createTube(createCurve('370,-292 250,-335 50,-372 -170,-385 -320,-345 -420,-275'), [70, 96, 80, 60, 10]);

export function shiftLid(curve, distance) {
  return curve.map(({x, y}, index) => ({x, y: y + distance * Math.sin(Math.PI * clamp(index / (0.9 * curve.length)))}));
}

/** gazeOffset is the position of the pupil. The lids follow its vertical component. */
export function createFrontalEye(gazeOffset = ORIGIN) {
  const upperEdge = shiftLid(UPPER_MARGIN, 0.9 * gazeOffset.y);
  const lowerEdge = shiftLid(LOWER_MARGIN, 0.3 * gazeOffset.y);
  return {
    gazeOffset,
    fissure: createBand(upperEdge, lowerEdge).outline,
    upperMargin: createBand(
      upperEdge,
      offsetCurve(upperEdge, (fraction) => -0.5 * getMarginWidth(fraction)),
    ),
    lowerMargin: createBand(lowerEdge, offsetCurve(lowerEdge, getMarginWidth)),
    crease: shiftLid(
      createCurve('-385,-14 -295,-100 -165,-164 -20,-184 120,-164 240,-100 335,-12'),
      0.35 * gazeOffset.y,
    ),
    brow: BROW,
    caruncle: createOutline('290,36 310,38 336,55 318,69 288,70 281,54'),
    plica: createBand(createCurve('236,-26 254,26 232,88'), createCurve('290,-10 300,36 290,90')),
    upperPunctum: {x: 244, y: -19},
    lowerPunctum: {x: 232, y: 88},
  };
}

export function drawIris(scene) {
  const {random} = scene;
  const limbus = createEllipse(ORIGIN, IRIS_RADIUS);
  fillOutline(
    scene,
    limbus,
    createRadialGradient(scene, ORIGIN, IRIS_RADIUS, [IRIS.dark, IRIS.dark, IRIS.base, IRIS.base, IRIS.dark]),
  );
  times(520, (index) => {
    const angle = random.sampleAngle();
    const fiber = createSpline(
      [random.sampleUniform(PUPIL_RADIUS, 80), random.sampleUniform(85, 126)].map((radius) =>
        getPolarPoint(angle, radius),
      ),
    );
    const {outline} = createTube(distortCurve(random, fiber, 1.5, 20), [0, 2.2, 1.6, 0]);
    fillOutline(scene, outline, index % 2 ? IRIS.light : IRIS.dark, {alpha: 0.5});
  });
  times(22, () => {
    const angle = random.sampleAngle();
    const crypt = createEllipse(
      getPolarPoint(angle, random.sampleUniform(78, 96)),
      random.sampleUniform(6, 13),
      3.2,
      angle,
    );
    fillOutline(scene, crypt, IRIS.dark, {alpha: 0.6});
  });
  strokeCurve(scene, distortCurve(random, createEllipse(ORIGIN, 68), 4, 20), IRIS.light, 4, {alpha: 0.55, blur: 1.2});
  strokeCurve(scene, createArc(ORIGIN, 92, 15, 105), FAT.base, 34, {alpha: 0.32, blur: 12});
  strokeCurve(scene, limbus, SLATE.base, 11, {alpha: 0.8, blur: 4});
  fillOutline(scene, createEllipse(ORIGIN, PUPIL_RADIUS), BLACK, {blur: 1.2});
  fillOutline(scene, createOutline('-58,-50 -30,-58 -27,-32 -53,-24'), WHITE, {alpha: 0.92, blur: 1.6});
}

function drawOcularSurface(scene, eye) {
  const {fissure, gazeOffset} = eye;
  const scleraColors = [SCLERA.light, SCLERA.light, SCLERA.base, MUCOSA.light, MUCOSA.dark];
  fillOutline(scene, fissure, createRadialGradient(scene, {x: -20, y: 10}, 410, scleraColors));
  drawTransformed(scene, gazeOffset, () => {
    for (const points of [
      '-340,0 -260,14 -160,-6',
      '-300,70 -230,58 -150,72',
      '-280,-50 -220,-36 -160,-50',
      '290,24 220,14 150,28',
      '260,80 200,64 140,78',
    ]) {
      drawVesselTree(scene, createCurve(points), ARTERY.base, 2.4, {alpha: 0.42, branchCount: 3});
    }
    drawIris(scene);
  });
  drawTissue(scene, eye.plica.outline, {...MUCOSA, dark: MUCOSA.base}, {depth: 7});
  fillOutline(scene, createEllipse({x: 320, y: 50}, 46), MUCOSA.dark, {blur: 6});
  drawCell(scene, eye.caruncle, MUCOSA);
  fillOutline(scene, createEllipse({x: 298, y: 48}, 7, 3.5, 0.4), WHITE, {alpha: 0.8, blur: 1.5});
  strokeCurve(scene, eye.upperMargin.getCurve(0, 0, 0.84), HAIR.base, 44, {alpha: 0.55, blur: 14});
  strokeCurve(scene, eye.lowerMargin.getCurve(0), MUCOSA.dark, 12, {alpha: 0.5, blur: 5});
}

function drawSkinRelief(scene, {crease}) {
  drawShading(scene, SKIN.dark, [
    ['-400,0 -290,-120 -20,-205 230,-140 370,0', 80, 0.5],
    ['250,-230 370,-110 400,40 340,170', 120, 0.42],
    ['340,110 220,205 20,250 -200,220', 46, 0.3],
    ['-300,95 -170,172 -20,192 160,162 270,112', 12, 0.36],
    ['-325,8 -370,26 -420,34', 20, 0.5],
    ['-320,0 -250,-70 -190,-104', 50, 0.45],
    ['200,-70 290,-4 350,56', 40, 0.35],
    ['-560,-300 -560,50 -500,400', 170, 0.4],
  ]);
  drawShading(scene, SKIN.light, [
    ['-150,-128 -30,-147 100,-132', 32, 0.85],
    ['-380,-190 -220,-285 20,-295', 70, 0.7],
    ['-330,300 -120,360 140,350', 140, 0.6],
    ['-200,140 -40,166 130,144', 18, 0.6],
    ['560,-250 560,0 590,330', 110, 0.6],
    ['-300,-500 0,-520 400,-460', 120, 0.5],
  ]);
  drawFibers(scene, createBand(offsetCurve(crease, -50), offsetCurve(crease, 50)), SKIN, {
    count: 14,
    width: 1,
    length: 0.22,
  });
  drawFibers(scene, createTube(createCurve('-340,100 -180,190 0,212 180,178 310,120'), [50, 80, 30]), SKIN, {
    count: 18,
    width: 1,
    length: 0.2,
  });
  strokeCurve(scene, offsetCurve(crease, 5), SKIN.dark, 14, {alpha: 0.6, blur: 7});
  fillOutline(scene, createTube(crease, [0, 6, 7, 4, 0]).outline, HAIR.light, {blur: 1.2});
}

function drawHair(scene, root, angle, {length, curl, width}) {
  const middle = movePoint(root, angle, length / 2);
  const shaft = createSpline([root, middle, movePoint(middle, angle + curl, length / 2)]);
  fillOutline(scene, createTube(shaft, [width * 0.3, width * 1.2, width * 0.6, 0]).outline, HAIR.base, {
    alpha: scene.random.sampleUniform(0.6, 1),
  });
}

function drawLashes(scene, eye) {
  const {random} = scene;
  range(0.01, 0.8, 0.006).forEach((along) => {
    const tilt = lerp(-1.45, 1.5, along / 0.9) + random.sampleNormal(0.12);
    const length = random.sampleUniform(38, 66) * smoothstep(1.05, 0.4, along);
    drawHair(
      scene,
      eye.upperMargin.getPoint(along, random.sampleUniform(0.3, 1.2)),
      -Math.PI / 2 + 1.6 * Math.tanh(tilt * 1.5),
      {length, curl: -0.7 * Math.tanh(tilt * 1.5), width: 3.4},
    );
  });
  range(0.04, 0.78, 0.012).forEach((along) => {
    const tilt = lerp(1.1, -0.8, along) + random.sampleNormal(0.14);
    const length = random.sampleUniform(24, 42) * smoothstep(1.1, 0.4, along);
    drawHair(scene, eye.lowerMargin.getPoint(along, 1), Math.PI / 2 + tilt, {length, curl: -tilt * 0.5, width: 2.2});
  });
}

function drawLidMargins(scene, eye) {
  const {upperMargin, lowerMargin, lowerPunctum} = eye;
  fillOutline(scene, lowerMargin.outline, MUCOSA.base);
  strokeCurve(scene, lowerMargin.getCurve(0.5, 0.08, 0.88), MUCOSA.light, 7, {alpha: 0.8, blur: 2.5});
  strokeCurve(scene, lowerMargin.getCurve(1), SKIN.dark, 5, {alpha: 0.6, blur: 2.5});
  fillOutline(scene, createTube(lowerMargin.getCurve(-0.1, 0.2, 0.75), [0, 3, 1, 3, 0]).outline, WHITE, {alpha: 0.85});
  times(24, (index) =>
    fillOutline(scene, createEllipse(lowerMargin.getPoint(0.1 + index * 0.029, 0.42), 1.8), FAT.dark, {alpha: 0.6}),
  );
  drawCell(scene, createEllipse(lowerPunctum, 10, 6.5, -0.25), {...MUCOSA, dark: MUCOSA.base});
  fillOutline(scene, createEllipse(lowerPunctum, 4.5, 3, -0.25), ARTERY.dark);
  fillOutline(scene, upperMargin.outline, MUCOSA.dark);
  fillOutline(scene, createTube(upperMargin.getCurve(0.7, 0, 0.88), [4, 13, 11, 8, 0]).outline, HAIR.base, {blur: 1.5});
}

export function drawBrow(scene, {brow}) {
  const {random} = scene;
  const centerline = brow.getCurve(0.5);
  fillOutline(scene, brow.outline, HAIR.light, {alpha: 0.55, blur: 14});
  times(620, () => {
    const along = random.sampleUniform(0, 0.95);
    const across = random.sampleUniform(0, 0.9);
    const elevation = 1.1 * smoothstep(0.25, 0, along) + lerp(0.55, -0.25, across) + random.sampleNormal(0.1);
    drawHair(scene, brow.getPoint(along, across), getCurvePoint(centerline, along).angle + elevation, {
      length: random.sampleUniform(36, 66),
      curl: -0.3,
      width: 2.1,
    });
  });
}

/** Fills skinOutline with skin and draws the eye on it. */
export function drawFrontalEye(scene, eye, skinOutline) {
  drawClipped(scene, skinOutline, () => {
    fillOutline(scene, skinOutline, SKIN.base);
    drawSkinRelief(scene, eye);
    drawClipped(scene, eye.fissure, () => drawOcularSurface(scene, eye));
    drawLidMargins(scene, eye);
    drawLashes(scene, eye);
  });
}

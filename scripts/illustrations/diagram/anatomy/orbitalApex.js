// The right orbital apex from the front (nasal is right), within 290 units of the origin.
import range from 'lodash/range.js';
import {smoothstep} from '../../common/math.js';
import {createBand, createTube} from '../../drawing/bands.js';
import {drawCell, drawLobularTissue} from '../../drawing/cells.js';
import {createCurve, createEllipse, createOutline, getCurvePoint, offsetCurve, ORIGIN} from '../../drawing/curves.js';
import {drawGlow, drawShadow} from '../../drawing/lighting.js';
import {fillOutline} from '../../drawing/paint.js';
import {ARTERY, BONE_TINTS, GREEN, MUSCLE, NERVE, PIGMENT, SCLERA, TENDON, VEIN} from '../../drawing/palette.js';
import {createDistanceField, drawRelief} from '../../drawing/relief.js';
import {drawFibrousTissue, drawMuscle} from '../../drawing/tissue.js';
import {drawBoneSurface, drawForamen, getBoneGrain} from './bone.js';
import {drawVesselSection} from './vessels.js';

const SUPERIOR_FISSURE = createOutline(
  '-226,-166 -170,-172 -84,-136 -14,-70 36,10 56,100 24,180 -30,196 -70,140 -96,40 -130,-50 -190,-116',
);
const INFERIOR_FISSURE = createOutline('-10,180 -40,222 -130,270 -200,290 -170,244 -80,200');
const ANNULUS_EDGE = createOutline('-84,10 -50,-54 30,-86 110,-116 180,-84 190,-4 140,80 60,136 -24,134 -74,84');
// Stumps of the levator, superior oblique and the superior, medial, inferior and lateral recti, from origin to cut end.
const MUSCLE_STUMPS = [
  ['84,-140 62,-226', 96],
  ['168,-128 196,-176', 62],
  ['78,-112 58,-176', 130],
  ['186,4 250,22', 132],
  ['100,116 138,180', 126],
  ['-80,60 -158,80', 136],
];

export const ORBITAL_APEX = {
  annulus: createBand(ANNULUS_EDGE, offsetCurve(ANNULUS_EDGE, -20)),
  opticNerve: {x: 124, y: -50, radius: 38},
  ophthalmicArtery: {x: 92, y: -2},
  superiorOphthalmicVein: {x: -104, y: -72},
  inferiorOphthalmicVein: {x: -16, y: 174},
  nerves: {
    lacrimal: {x: -186, y: -146, radius: 11, material: GREEN},
    frontal: {x: -140, y: -124, radius: 18, material: GREEN},
    trochlear: {x: -84, y: -112, radius: 10},
    superiorOculomotor: {x: -12, y: -26, radius: 15},
    nasociliary: {x: -6, y: 32, radius: 11, material: GREEN},
    abducens: {x: -54, y: 62, radius: 14},
    inferiorOculomotor: {x: 16, y: 100, radius: 18},
  },
};

function drawNerveStump(scene, {x, y, radius, material = NERVE}) {
  range(0.6, -0.01, -0.1).forEach((depth) => {
    fillOutline(scene, createEllipse({x: x + 12 * depth, y: y + 16 * depth}, radius * 1.14), material.dark, {
      alpha: 0.5,
    });
  });
  drawCell(scene, createEllipse({x, y}, radius * 1.16), SCLERA);
  drawLobularTissue(scene, createEllipse({x, y}, radius), material, 10);
}

function drawMuscleStump(scene, [points, width]) {
  const axis = createCurve(points);
  const belly = createTube(axis, [width * 0.55, width * 0.85, width]);
  const cutEnd = getCurvePoint(axis, 1);
  const cutSurface = createEllipse(cutEnd, width * 0.15, width / 2, cutEnd.angle);
  [belly.outline, cutSurface].forEach((outline) => drawShadow(scene, outline, 10));
  drawMuscle(scene, belly, {tendonFraction: 0.4});
  drawLobularTissue(scene, cutSurface, MUSCLE, 13);
}

function drawSphenoid(scene) {
  const getFissureDistance = createDistanceField(SUPERIOR_FISSURE);
  drawBoneSurface(scene, createEllipse(ORIGIN, 310), BONE_TINTS.lesserWing);
  drawBoneSurface(scene, createCurve('-200,290 -20,200! 80,226 240,210! 100,330! -200,290'), BONE_TINTS.maxilla);
  drawBoneSurface(scene, createOutline('-30,196 40,200 70,230 10,256 -56,236'), BONE_TINTS.palatine);
  drawBoneSurface(
    scene,
    createCurve('-300,-220 -190,-150 -60,-40 -10,190! -190,280! -320,200! -300,-220'),
    BONE_TINTS.greaterWing,
  );
  drawRelief(
    scene,
    {x: -300, y: -300, width: 600, height: 600},
    (point) => 24 * smoothstep(10, -46, getFissureDistance(point)) + 1.6 * getBoneGrain(scene.random, point),
  );
  drawGlow(scene, ORIGIN, 520, PIGMENT.dark, 0.5);
  [SUPERIOR_FISSURE, INFERIOR_FISSURE, createEllipse({x: 116, y: -38}, 54, 64, 0.5)].forEach((outline) =>
    drawForamen(scene, outline),
  );
}

export function drawOrbitalApex(scene) {
  const {annulus, opticNerve, ophthalmicArtery, superiorOphthalmicVein, inferiorOphthalmicVein, nerves} = ORBITAL_APEX;
  drawSphenoid(scene);
  MUSCLE_STUMPS.forEach((stump) => drawMuscleStump(scene, stump));
  drawShadow(scene, annulus.outline);
  drawFibrousTissue(scene, annulus, TENDON, {count: 90, length: 0.15, depth: 5});
  [opticNerve, ...Object.values(nerves)].forEach((nerve) => drawNerveStump(scene, nerve));
  drawVesselSection(scene, ophthalmicArtery, 13, 13, ARTERY);
  drawVesselSection(scene, superiorOphthalmicVein, 20, 18, VEIN);
  drawVesselSection(scene, inferiorOphthalmicVein, 15, 12, VEIN);
}

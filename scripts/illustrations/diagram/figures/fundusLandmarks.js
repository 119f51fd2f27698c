// The right fundus as a flat chart centered on the foveola, at 19 units per millimeter. Nasal is right.
import times from 'lodash/times.js';
import {
  findNearest,
  getAngle,
  getDistance,
  getPolarPoint,
  movePoint,
  sampleCurve,
  smoothstep,
  TAU,
  toRadians,
} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {createTube} from '../../drawing/bands.js';
import {createCurve, createEllipse, distortCurve, getCurvePoint, ORIGIN, transformCurve} from '../../drawing/curves.js';
import {drawGlow} from '../../drawing/lighting.js';
import {createInsetView, drawGuideLine, drawInset, drawText} from '../../drawing/marks.js';
import {createRadialGradient, drawClipped, drawTransformed, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {
  ACCENT,
  BLACK,
  CHOROID,
  CORAL,
  FUNDUS,
  GLAND,
  NERVE,
  PIGMENT,
  RETINA,
  RETINAL_ARTERY,
  RETINAL_VEIN,
  SCLERA,
  TEAL,
} from '../../drawing/palette.js';
import {drawSpeckles, drawTubes} from '../../drawing/tissue.js';
import {createBranches, createRandomWalk} from '../anatomy/vessels.js';
import {createLabel, transformLabels} from '../labels.js';

const DISC = {x: 88, y: -7};
const ORA_RADIUS = 440;
const EQUATOR_RADIUS = 335;
const MACULA_RADIUS = 52;
const FOVEA_RADIUS = 14.3;
const FOVEOLA_RADIUS = 3.3;
const ZONE_1_RADIUS = 2 * getDistance(DISC, ORIGIN);
const ZONE_2_RADIUS = ORA_RADIUS - DISC.x;
const ZONE_MARKS = {I: {x: 150, y: 120}, II: {x: 40, y: 250}, III: {x: -385, y: 110}};
const VORTEX_AMPULLAE = [42, 138, 222, 318].map((degrees) => getPolarPoint(toRadians(degrees), EQUATOR_RADIUS - 8));

const CHART_VIEW = {x: 500, y: 490};
const INSET_RADIUS = 165;
const MACULA_VIEW = {x: 180, y: 970, scale: 2.9};
const DISC_INSET = {x: 820, y: 970};
const DISC_VIEW = createInsetView(DISC, DISC_INSET, 6.4);

// Superior trunks relative to the disc, with their widths. The inferior trunks are their mirror images.
const VEINS = [
  ['3,0 1,-16 -16,-52 -66,-84 -130,-88 -200,-64 -280,-40 -400,-34', 5.4],
  ['3,0 2,-12 30,-52 96,-120 150,-210 190,-290', 4.2],
  ['-16,-52 -28,-120 -70,-230 -120,-390', 3.6],
  ['-66,-84 -150,-124 -280,-160 -440,-200', 3.4],
  ['3,-4 26,-14 110,-36 210,-74 310,-96', 2.8],
];
const ARTERIES = [
  ['7,0 6,-16 -4,-42 -50,-68 -110,-70 -170,-46 -230,-16', 3.8],
  ['7,0 11,-14 44,-42 120,-84 200,-130 270,-176', 3.2],
  ['-4,-42 -46,-108 -130,-200 -250,-360', 3],
  ['-80,-72 -170,-96 -300,-96 -470,-110', 2.8],
  ['6,-16 16,-80 40,-190 60,-370', 2.8],
];
const MACULAR_ARTERIOLES = [
  ['-50,-68 -66,-42 -82,-10', 1.4],
  ['-110,-70 -112,-40 -96,-10', 1.4],
  ['2,-5 -24,-14 -50,-14 -72,-6', 1.2],
];

function createVesselTree(random, trunks, {widthScale, ...branchOptions}) {
  return [1, -1].flatMap((scaleY) =>
    trunks.flatMap(([points, width]) => {
      // The shear moves the axis of symmetry from the disc's meridian to the foveola's.
      const trunk = transformCurve(createCurve(points), {...DISC, scaleY}).map(({x, y}) => ({
        x,
        y: y - DISC.y * smoothstep(DISC.x, 0, x),
      }));
      return createBranches(random, trunk, width * widthScale, branchOptions).map(([curve, widths]) => [
        distortCurve(random, curve, 3, 44),
        widths,
      ]);
    }),
  );
}

function drawChoroidalLandmarks(scene) {
  const {random} = scene;
  times(260, () => {
    const start = getPolarPoint(random.sampleAngle(), random.sampleUniform(130, ORA_RADIUS));
    const vessel = createRandomWalk(random, start, getAngle(start, findNearest(VORTEX_AMPULLAE, start)), 100);
    fillOutline(scene, createTube(vessel, [0, 6, 6, 0]).outline, FUNDUS.light, {alpha: 0.11});
  });
  for (const ampulla of VORTEX_AMPULLAE) {
    for (const spread of sampleCurve(11, (fraction) => (fraction - 0.5) * 3.8)) {
      const tributary = createRandomWalk(random, ampulla, getAngle(ampulla, ORIGIN) + spread, 100);
      fillOutline(scene, createTube(tributary, [7, 4, 0]).outline, CHOROID.base, {alpha: 0.5, blur: 1.2});
    }
    drawGlow(scene, ampulla, 20, CHOROID.base, 0.7);
  }
  for (const points of ['-230,0 -440,0', '250,0 440,0']) {
    fillOutline(scene, createTube(createCurve(points), [0, 8, 6]).outline, NERVE.base, {alpha: 0.45, blur: 1.5});
  }
}

function drawPosteriorPole(scene) {
  drawGlow(scene, ORIGIN, MACULA_RADIUS * 1.2, FUNDUS.dark, 0.6);
  drawGlow(scene, ORIGIN, FOVEA_RADIUS * 1.4, PIGMENT.base, 0.55);
  drawGlow(scene, ORIGIN, 2, NERVE.light);
  fillOutline(scene, createEllipse(DISC, 18, 19.5), FUNDUS.dark, {alpha: 0.5, blur: 1});
  fillOutline(
    scene,
    createEllipse(DISC, 16.5, 18),
    createRadialGradient(scene, DISC, 18, [RETINA.light, RETINA.light, GLAND.base, CORAL.light]),
    {blur: 0.4},
  );
  const cup = createEllipse(movePoint(DISC, Math.PI, 2), 6.2, 5.8);
  fillOutline(scene, cup, SCLERA.light, {blur: 0.8});
  drawSpeckles(scene, cup, RETINA.dark, {count: 26, radius: 0.5});
}

// Every view starts the same random stream, so the insets magnify the same vessels.
// widthScale is smaller in the insets because the chart exaggerates vessel caliber.
function drawFundus(parentScene, widthScale) {
  const scene = {...parentScene, random: createRandom('fundus-landmarks')};
  const oraSerrata = sampleCurve(960, (fraction) => {
    const toothLength = 9 + 6 * Math.cos(fraction * TAU);
    return getPolarPoint(fraction * TAU, ORA_RADIUS + 6 - toothLength * Math.abs(Math.sin(fraction * TAU * 24)));
  });
  fillOutline(
    scene,
    createEllipse(ORIGIN, 478),
    createRadialGradient(scene, ORIGIN, 478, [...Array(18).fill(PIGMENT.base), BLACK]),
  );
  fillOutline(scene, oraSerrata, createRadialGradient(scene, ORIGIN, 640, [FUNDUS.light, FUNDUS.base, FUNDUS.dark]));
  const veins = createVesselTree(scene.random, VEINS, {widthScale, lengthRatio: 0.24, startFraction: 0.36});
  const arteries = createVesselTree(scene.random, ARTERIES, {
    widthScale,
    lengthRatio: 0.22,
    startFraction: 0.4,
    branchCount: 3,
  });
  const arterioles = createVesselTree(scene.random, MACULAR_ARTERIOLES, {
    widthScale,
    depth: 1,
    branchCount: 3,
    lengthRatio: 0.28,
  });
  drawClipped(scene, oraSerrata, () => {
    drawChoroidalLandmarks(scene);
    drawPosteriorPole(scene);
    drawTubes(scene, veins, RETINAL_VEIN);
    drawTubes(scene, [...arteries, ...arterioles], RETINAL_ARTERY);
  });
  return {arcade: getCurvePoint(veins[0][0], 0.3)};
}

function drawZones(scene) {
  drawGuideLine(scene, createEllipse(ORIGIN, EQUATOR_RADIUS));
  drawGuideLine(scene, createEllipse(ORIGIN, MACULA_RADIUS));
  [ZONE_1_RADIUS, ZONE_2_RADIUS].forEach((radius) => strokeCurve(scene, createEllipse(DISC, radius), ACCENT, 3.5));
  Object.entries(ZONE_MARKS).forEach(([numeral, position]) =>
    drawText(scene, numeral, position, {size: 36, color: TEAL.light}),
  );
}

export function drawFundusLandmarks(scene) {
  const {arcade} = drawTransformed(scene, CHART_VIEW, () => drawFundus(scene, 0.8));
  drawTransformed(scene, CHART_VIEW, () => drawZones(scene));
  drawInset(scene, MACULA_VIEW, INSET_RADIUS, () => drawTransformed(scene, MACULA_VIEW, () => drawFundus(scene, 0.7)));
  drawInset(scene, DISC_INSET, INSET_RADIUS, () => drawTransformed(scene, DISC_VIEW, () => drawFundus(scene, 0.5)));
  [MACULA_RADIUS, FOVEA_RADIUS, FOVEOLA_RADIUS].forEach((radius) =>
    drawGuideLine(scene, createEllipse(MACULA_VIEW, radius * MACULA_VIEW.scale)),
  );

  return [
    ...transformLabels(MACULA_VIEW, [
      createLabel(
        'Macula',
        getPolarPoint(-2.8, MACULA_RADIUS * 0.8),
        'About 5.5 mm across, between the temporal arcades.',
      ),
      createLabel(
        'Fovea',
        getPolarPoint(0.6, FOVEA_RADIUS * 0.7),
        'A 1.5 mm pit whose 0.35 mm floor, the foveola, has no rods or capillaries.',
      ),
    ]),
    ...transformLabels(DISC_VIEW, [
      createLabel(
        'Optic disc',
        movePoint(DISC, 2, 14),
        'About 1.8 mm tall, with a pink rim that is thickest inferiorly.',
      ),
      createLabel('Optic cup', movePoint(DISC, 3.7, 4.5), 'Pale center without axons; it enlarges in glaucoma.'),
    ]),
    ...transformLabels(CHART_VIEW, [
      createLabel('Superotemporal arcade', arcade, 'Arteries are brighter and about two thirds as wide as veins.'),
      createLabel(
        'Vortex vein ampulla',
        VORTEX_AMPULLAE[3],
        'Drains the choroid; at least one in each quadrant marks the equator.',
      ),
      createLabel(
        'Equator',
        getPolarPoint(toRadians(205), EQUATOR_RADIUS),
        'Most tears and lattice lie between this line and the ora serrata.',
      ),
      createLabel(
        'Long posterior ciliary nerve',
        {x: 380, y: 0},
        'Marks the horizontal meridian at 3 and 9 o’clock; laser here hurts.',
      ),
      createLabel(
        'Ora serrata',
        getPolarPoint(toRadians(270), ORA_RADIUS),
        'Front edge of the retina, with more prominent teeth nasally.',
      ),
      createLabel(
        'ROP zone I',
        movePoint(ZONE_MARKS.I, -0.8, 50),
        'Circle around the disc with a radius of twice the disc-to-fovea distance.',
      ),
      createLabel(
        'ROP zone II',
        movePoint(ZONE_MARKS.II, 0, 50),
        'From zone I out to a circle that touches the nasal ora serrata.',
      ),
      createLabel(
        'ROP zone III',
        movePoint(ZONE_MARKS.III, 1.3, 46),
        'The remaining temporal crescent, the last retina to vascularize.',
      ),
    ]),
  ];
}

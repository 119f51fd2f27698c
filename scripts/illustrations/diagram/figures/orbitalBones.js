// The right orbit from the front (nasal is right), above an enlargement of its apex.
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import {getDistance, getGaussian, smoothstep} from '../../common/math.js';
import {createCurve, createEllipse, createOutline, getCentroid, offsetCurve} from '../../drawing/curves.js';
import {drawShading} from '../../drawing/lighting.js';
import {drawInset} from '../../drawing/marks.js';
import {
  createRadialGradient,
  drawClipped,
  drawTransformed,
  fadeToBlack,
  fillOutline,
  setAlpha,
  strokeCurve,
} from '../../drawing/paint.js';
import {BONE, BONE_TINTS, PIGMENT, WHITE} from '../../drawing/palette.js';
import {createDistanceField, drawRelief} from '../../drawing/relief.js';
import {drawTube} from '../../drawing/tissue.js';
import {drawBoneSurface, drawForamen, getBoneGrain} from '../anatomy/bone.js';
import {drawOrbitalApex, ORBITAL_APEX} from '../anatomy/orbitalApex.js';
import {createLabel, transformLabels} from '../labels.js';

const APEX_VIEW = {x: 500, y: 962, scale: 0.92};
const APEX_INSET_RADIUS = 272;
const SKULL = createCurve(
  '196,-20 186,70 152,160 136,240 146,340 136,450 104,520 0,556! 0,616! 130,670 220,730 330,756 410,800 440,880! 1000,880! 1000,770! 930,772 890,756! 850,770 800,746 778,680 796,596 836,520! 890,490 944,520! 984,596 1000,680! 1000,-20! 196,-20',
);
const ORBITAL_RIM = createOutline(
  '226,240 290,166 420,134 560,138 660,178 716,270 734,380 728,470 664,542 540,580 400,598 290,572 228,490 210,360',
);
const BONES = mapValues(
  {
    maxilla: '300,400 560,300! 700,200! 1020,200! 1020,900! 300,900! 300,400',
    frontal: '100,-30 1020,-30! 1020,250! 890,226 790,240 706,270! 590,290! 318,280! 228,254 110,238! 100,-30',
    zygomatic: '110,238 228,254 318,268! 350,380! 345,492! 410,530 462,590 420,680 340,790! -10,700! -10,500! 110,238',
    greaterWing: '392,250 350,252 318,268! 304,340 316,430 345,496! 430,456 505,412! 520,390! 480,320 392,250',
    lesserWing: '392,250 450,238 530,248 592,280! 600,330 588,384! 520,394! 470,320 392,250',
    ethmoid: '592,280 630,272 672,270! 676,350 668,446! 606,434 548,414! 560,390 588,384! 600,330 592,280',
    lacrimal: '672,270 702,276! 716,360 708,468! 668,446! 676,350 672,270',
    palatine: '518,392 562,386! 552,416 526,434! 500,416! 518,392',
    nasal: '800,238 890,224! 892,500! 836,526! 818,400 800,238',
  },
  createCurve,
);
const APEX_CENTER = {x: 510, y: 340};
// The superciliary arch, glabella, malar eminence, canine fossa and nasal bridge.
const EMINENCES = [
  {x: 660, y: 90, sigma: 70, elevation: 34},
  {x: 850, y: 120, sigma: 80, elevation: 60},
  {x: 250, y: 640, sigma: 70, elevation: 40},
  {x: 570, y: 740, sigma: 80, elevation: -70},
  {x: 890, y: 420, sigma: 80, elevation: 70},
];
const OPTIC_CANAL = createEllipse({x: 556, y: 316}, 20, 23, 0.3);
const SUPERIOR_FISSURE = createOutline('388,248 424,260 474,298 512,344 526,380 504,396 478,372 456,322 420,282');
const INFERIOR_FISSURE = createOutline('506,410 470,444 410,478 360,514 332,510 340,484 396,454 460,424');
const FORAMINA = [
  createEllipse({x: 548, y: 648}, 17, 13, 0.5),
  createEllipse({x: 580, y: 124}, 14, 8, 0.2),
  createEllipse({x: 654, y: 270}, 5, 6),
  createEllipse({x: 610, y: 275}, 4, 5),
  createEllipse({x: 220, y: 606}, 6, 5),
];

function drawOrbitalDepth(scene) {
  const depthColors = [0.56, 0.44, 0.32, 0.16].map((alpha) => setAlpha(PIGMENT.dark, alpha));
  fillOutline(scene, ORBITAL_RIM, createRadialGradient(scene, APEX_CENTER, 320, depthColors), {blur: 8});
  drawClipped(scene, ORBITAL_RIM, () => {
    drawShading(scene, PIGMENT.dark, [
      ['300,590 226,490 218,340 244,236 310,176 430,148 570,152 660,196', 50, 0.5],
      ['706,330 710,400 702,470', 24, 0.6],
      ['436,466 476,500 506,536', 10, 0.8],
    ]);
    drawShading(scene, WHITE, [['684,300 688,380 680,450', 6, 0.5]]);
  });
  strokeCurve(scene, offsetCurve(ORBITAL_RIM, -12), WHITE, 16, {alpha: 0.4, blur: 8});
  strokeCurve(scene, SKULL, PIGMENT.dark, 26, {alpha: 0.55, blur: 12});
}

function drawSkullRelief(scene) {
  const getSkullDistance = createDistanceField(SKULL.toReversed());
  const getRimDistance = createDistanceField(ORBITAL_RIM);
  drawRelief(scene, {x: 0, y: 0, width: 1000, height: 880}, (point) => {
    const edge = 46 * (1 - Math.exp(-Math.abs(getSkullDistance(point)) / 22));
    const rimDistance = getRimDistance(point);
    const orbit = 16 * getGaussian(rimDistance + 14, 24) - 110 * smoothstep(-16, 150, rimDistance);
    const eminences = sumBy(
      EMINENCES,
      (eminence) => eminence.elevation * getGaussian(getDistance(point, eminence), eminence.sigma),
    );
    return edge + orbit + eminences + getBoneGrain(scene.random, point);
  });
}

function drawNasalCavity(scene) {
  fillOutline(scene, createEllipse({x: 890, y: 640}, 150, 170), PIGMENT.dark);
  for (const concha of ['770,650 826,664 848,706 826,728', '816,550 852,570 858,616']) {
    drawTube(scene, createCurve(concha), [20, 30, 36, 0], {light: BONE.base, base: BONE.dark, dark: PIGMENT.dark});
  }
  drawTube(scene, createCurve('890,480 893,640 890,780'), [12, 10, 22], BONE);
}

export function drawOrbitalBones(scene) {
  const {annulus, opticNerve, nerves} = ORBITAL_APEX;
  drawNasalCavity(scene);
  drawClipped(scene, SKULL, () => {
    Object.entries(BONES).forEach(([name, outline]) => drawBoneSurface(scene, outline, BONE_TINTS[name]));
    drawSkullRelief(scene);
    drawOrbitalDepth(scene);
    [OPTIC_CANAL, SUPERIOR_FISSURE, INFERIOR_FISSURE, ...FORAMINA].forEach((outline) => drawForamen(scene, outline));
  });
  ['0,80 0,0', '120,0 10,0', '880,0 980,0', '0,700 0,830'].forEach((axis) => fadeToBlack(scene, axis));
  drawInset(scene, APEX_VIEW, APEX_INSET_RADIUS, () => drawTransformed(scene, APEX_VIEW, () => drawOrbitalApex(scene)));

  return [
    createLabel('Frontal bone', {x: 420, y: 190}, 'Forms most of the roof and holds the lacrimal gland laterally.'),
    createLabel(
      'Zygomatic bone',
      {x: 262, y: 470},
      'Forms the front of the lateral wall, the strongest wall, and part of the floor.',
    ),
    createLabel(
      'Maxilla',
      {x: 590, y: 520},
      'Forms most of the floor, which blows out medial to the infraorbital groove.',
    ),
    createLabel(
      'Lacrimal bone',
      {x: 694, y: 420},
      'Forms the lacrimal sac fossa with the frontal process of the maxilla.',
    ),
    createLabel(
      'Ethmoid bone',
      {x: 636, y: 330},
      'Its paper-thin lamina papyracea lets sinus infection into the orbit.',
    ),
    createLabel('Palatine bone', getCentroid(BONES.palatine), 'A small process at the back of the floor.'),
    createLabel(
      'Lesser wing of sphenoid',
      {x: 492, y: 260},
      'Forms the back of the roof and surrounds the optic canal.',
    ),
    createLabel(
      'Greater wing of sphenoid',
      {x: 362, y: 366},
      'Forms the back of the lateral wall, between the two fissures.',
    ),
    createLabel(
      'Optic canal',
      getCentroid(OPTIC_CANAL),
      'About 8 to 10 mm long; the nerve is fixed here and vulnerable to blunt trauma.',
    ),
    createLabel(
      'Superior orbital fissure',
      {x: 478, y: 334},
      'Joins the orbit to the cavernous sinus, between the wings of the sphenoid.',
    ),
    createLabel(
      'Inferior orbital fissure',
      getCentroid(INFERIOR_FISSURE),
      'Carries the infraorbital and zygomatic nerves and a branch of the inferior ophthalmic vein.',
    ),
    ...transformLabels(APEX_VIEW, [
      createLabel(
        'Optic nerve and ophthalmic artery',
        opticNerve,
        'Share the optic canal, with the artery below and lateral to the nerve.',
      ),
      createLabel(
        'Annulus of Zinn',
        annulus.getPoint(0.6),
        'Origin of the four recti; encloses the optic canal and part of the superior fissure.',
      ),
      createLabel(
        'Lacrimal, frontal and trochlear nerves',
        nerves.frontal,
        'Enter above the annulus, from lateral to medial, with the superior ophthalmic vein.',
      ),
      createLabel(
        'Oculomotor nerve',
        nerves.superiorOculomotor,
        'Its superior and inferior divisions enter inside the annulus, with the nasociliary nerve (green) between them.',
      ),
      createLabel(
        'Abducens nerve',
        nerves.abducens,
        'Enters inside the annulus, next to the lateral rectus that it supplies.',
      ),
    ]),
  ];
}

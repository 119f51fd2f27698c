// Sagittal section of the upper eyelid with the skin to the left. The lid's thickness is exaggerated.
import {createBand, createTube} from '../../drawing/bands.js';
import {drawCell, drawCellLayer, drawLobularTissue} from '../../drawing/cells.js';
import {
  createCurve,
  createEllipse,
  createOutline,
  getCentroid,
  getCurvePoint,
  offsetCurve,
  parsePoints,
} from '../../drawing/curves.js';
import {drawTransformed, fadeToBlack, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {
  ARTERY,
  BONE,
  CONNECTIVE_TISSUE,
  CORAL,
  FAT,
  GLAND,
  HAIR,
  MUCOSA,
  MUSCLE,
  SCLERA,
  SKIN,
  TEAL,
} from '../../drawing/palette.js';
import {drawFibers, drawFibrousTissue, drawMuscle, drawTissue, drawTube, drawTubes} from '../../drawing/tissue.js';
import {drawBoneSection} from '../anatomy/bone.js';
import {drawMeibomianGland} from '../anatomy/glands.js';
import {createGlobeSection, drawGlobeSection} from '../anatomy/globeSection.js';
import {createLabel} from '../labels.js';

const GLOBE_VIEW = {x: 965, y: 985, scale: 1.42};
const SKIN_SURFACE = createCurve(
  '170,0 142,120 150,240 204,350 236,450 232,540 252,596 290,612! 262,660 236,750 226,840 234,900 266,926 330,932',
);
const PALPEBRAL_CONJUNCTIVA = createCurve(
  '330,932 384,930 406,912 422,852 456,786 500,724 546,650 600,578 660,516 700,490 716,500',
);
const BULBAR_CONJUNCTIVA = createCurve('716,500 704,528 650,574 590,632 546,688 512,738');
const TARSUS = createTube(createCurve('520,606 446,706 390,806 358,922'), [10, 84, 82, 82, 80, 66]);
const MEIBOMIAN_DUCT = createCurve('486,652 442,716 392,808 360,934');
const ORBICULARIS = createTube(
  createCurve('232,0 212,130 224,240 276,350 312,460 334,560 326,650 290,750 270,858'),
  [50, 64, 62, 58, 54, 48, 44, 52, 50, 50, 4],
);
const FRONTAL_BONE = createCurve(
  '290,0 272,110 288,206 340,252 400,236 500,180 680,150 1040,172! 1040,92! 720,70 560,50 480,0! 290,0',
);
const SEPTUM = createTube(createCurve('342,246 358,340 380,440 408,520 418,572'), [16, 10, 10, 10]);
const PREAPONEUROTIC_FAT = createOutline(
  '366,266 420,240 510,192 680,164 900,172 1060,186 1050,230 800,238 660,280 540,370 456,470 418,508 390,440 372,350',
);
const LEVATOR = createTube(
  createCurve('362,786 380,690 420,566 510,440 630,334 790,278 1020,268'),
  [8, 18, 22, 26, 44, 66, 68],
);
const MULLER_MUSCLE = createTube(createCurve('516,614 552,530 608,424 680,340 750,300'), [12, 34, 34, 26, 20]);
const SUPERIOR_RECTUS = createTube(createCurve('728,534 810,484 900,440 1020,410'), [8, 22, 54, 66]);
const WHITNALL_LIGAMENT = createEllipse({x: 610, y: 318}, 30, 13, -0.6);
const KRAUSE_GLAND = createEllipse({x: 690, y: 456}, 34, 18, -0.45);
const WOLFRING_GLAND = createEllipse({x: 566, y: 582}, 24, 12, -0.95);
const LASHES = ['296,856 270,912 216,972 140,1000 70,984', '312,874 290,924 246,990 176,1030 104,1030'].map(
  createCurve,
);
const ZEIS_GLAND = createEllipse({x: 266, y: 882}, 17, 11, -1.1);

function drawLidStroma(scene) {
  const outline = [
    ...SKIN_SURFACE,
    ...PALPEBRAL_CONJUNCTIVA,
    ...BULBAR_CONJUNCTIVA,
    ...parsePoints('720,620 1040,560 1040,130 600,100 400,0'),
  ];
  const dermis = createBand(SKIN_SURFACE, createCurve('420,0 440,300 640,440 480,700 390,930'));
  drawTissue(scene, outline, CONNECTIVE_TISSUE, {
    drawTexture() {
      drawFibers(scene, dermis, CONNECTIVE_TISSUE, {count: 300, length: 0.08, waviness: 2});
      [ORBICULARIS, LEVATOR, TARSUS, SEPTUM, MULLER_MUSCLE, SUPERIOR_RECTUS].forEach((band) =>
        strokeCurve(scene, band.outline, MUCOSA.dark, 22, {alpha: 0.45, blur: 10}),
      );
    },
  });
  drawLobularTissue(scene, createOutline('262,170 284,228 326,270 342,370 346,430 312,340 268,250'), FAT, 18);
  drawLobularTissue(scene, createOutline('720,372 800,330 1020,316 1020,366 880,400 790,446 748,440'), FAT, 30);
  drawLobularTissue(scene, PREAPONEUROTIC_FAT, FAT, 34);
}

function drawRetractors(scene) {
  const skinSlips = ['424,556 370,600 296,616', '410,590 350,650 272,668', '392,634 336,700 262,724'];
  drawMuscle(scene, SUPERIOR_RECTUS, {tendonFraction: 0.35});
  drawFibrousTissue(scene, MULLER_MUSCLE, CORAL, {count: 70});
  drawFibrousTissue(scene, SEPTUM, SCLERA, {count: 16, depth: 3});
  drawTubes(
    scene,
    skinSlips.map((points) => [createCurve(points), [7, 4, 2]]),
    SCLERA,
  );
  drawMuscle(scene, LEVATOR, {tendonFraction: 0.5});
  drawLobularTissue(scene, WHITNALL_LIGAMENT, SCLERA, 9);
}

function drawLidMargin(scene) {
  drawLobularTissue(scene, createEllipse({x: 322, y: 906}, 15, 10, -1.2), MUSCLE, 9);
  drawLobularTissue(scene, ZEIS_GLAND, FAT, 9);
  for (const center of parsePoints('312,826 322,838 311,846 322,853')) {
    drawTube(scene, createEllipse(center, 5), [4, 4], TEAL);
  }
  for (const lash of LASHES) {
    drawTube(scene, lash.slice(0, 30), [20, 15, 13], MUCOSA);
    drawCell(scene, createEllipse(lash[0], 11), MUCOSA);
    drawCell(scene, createEllipse(lash[0], 7), HAIR);
    drawTube(scene, lash, [8, 8, 7, 5, 0.5], {light: SKIN.base, base: SKIN.dark, dark: HAIR.light});
  }
}

export function drawEyelidCrossSection(scene) {
  drawLidStroma(scene);
  drawTransformed(scene, GLOBE_VIEW, () => drawGlobeSection(scene, createGlobeSection()));
  drawBoneSection(scene, FRONTAL_BONE, 17);
  drawLobularTissue(scene, ORBICULARIS.outline, MUSCLE, 21);
  drawFibrousTissue(scene, TARSUS, {...SCLERA, base: BONE.light}, {length: 0.2, waviness: 1.5});
  drawRetractors(scene);
  [KRAUSE_GLAND, WOLFRING_GLAND].forEach((gland) => drawLobularTissue(scene, gland, GLAND, 11));
  for (const arcade of parsePoints('338,812 514,568')) {
    drawCell(scene, createEllipse(arcade, 9), ARTERY);
    fillOutline(scene, createEllipse(arcade, 4), ARTERY.dark);
  }
  drawTube(scene, offsetCurve(SKIN_SURFACE, -3), [20, 14, 11, 11], SKIN);
  drawCellLayer(scene, createTube(PALPEBRAL_CONJUNCTIVA, [11, 13]), MUCOSA, {columnCount: 60});
  drawCellLayer(scene, createTube(BULBAR_CONJUNCTIVA, [13, 11, 4]), MUCOSA, {columnCount: 30});
  drawMeibomianGland(scene, MEIBOMIAN_DUCT, {pairCount: 13, acinusRadius: 11.5});
  drawLidMargin(scene);
  ['0,70 0,0', '0,1000 0,1100'].forEach((axis) => fadeToBlack(scene, axis));

  return [
    createLabel(
      'Superior orbital rim',
      {x: 350, y: 170},
      'Frontal bone; the septum arises from its edge at the arcus marginalis.',
    ),
    createLabel('Orbicularis oculi', ORBICULARIS.getPoint(0.36), 'Closes the lids. Supplied by the facial nerve.'),
    createLabel(
      'Orbital septum',
      SEPTUM.getPoint(0.55),
      'The barrier that separates preseptal from orbital cellulitis.',
    ),
    createLabel('Preaponeurotic fat', {x: 470, y: 300}, 'Fat in a lid wound means that the septum has been breached.'),
    createLabel(
      'Whitnall ligament',
      getCentroid(WHITNALL_LIGAMENT),
      'Suspends the levator where muscle turns into aponeurosis.',
    ),
    createLabel(
      'Levator palpebrae superioris',
      LEVATOR.getPoint(0.8),
      'Main lid elevator, supplied by the superior division of the third nerve.',
    ),
    createLabel(
      'Levator aponeurosis',
      LEVATOR.getPoint(0.34),
      'Inserts on the front of the tarsus; stretches in age-related ptosis.',
    ),
    createLabel(
      'Müller muscle',
      MULLER_MUSCLE.getPoint(0.52),
      'Sympathetic smooth muscle that adds about 2 mm of lift.',
    ),
    createLabel(
      'Gland of Krause',
      getCentroid(KRAUSE_GLAND),
      'Accessory lacrimal gland at the fornix; those of Wolfring lie just above the tarsus.',
    ),
    createLabel('Lid crease', {x: 288, y: 612}, 'Marks where slips of the aponeurosis reach the skin.'),
    createLabel(
      'Palpebral conjunctiva',
      getCurvePoint(PALPEBRAL_CONJUNCTIVA, 0.76),
      'Lines the lid and turns onto the globe at the fornix.',
    ),
    createLabel(
      'Tarsus',
      TARSUS.getPoint(0.09),
      'Dense fibrous plate, about 10 mm tall in the upper lid and 4 mm in the lower.',
    ),
    createLabel(
      'Meibomian gland',
      getCurvePoint(MEIBOMIAN_DUCT, 0.52),
      'Secretes tear lipid behind the gray line; blockage causes a chalazion.',
    ),
    createLabel(
      'Lash follicle with glands of Zeis and Moll',
      getCurvePoint(LASHES[0], 0.06),
      'Infection of these sebaceous and sweat glands is an external hordeolum.',
    ),
  ];
}

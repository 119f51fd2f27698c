// The right lacrimal system, in the coordinates of the frontal eye.
import {createBand} from '../../drawing/bands.js';
import {drawCell, drawLobularTissue} from '../../drawing/cells.js';
import {
  createCurve,
  createEllipse,
  createOutline,
  distortCurve,
  getCentroid,
  getCurvePoint,
  ORIGIN,
} from '../../drawing/curves.js';
import {drawShadow} from '../../drawing/lighting.js';
import {drawArrow} from '../../drawing/marks.js';
import {
  createRadialGradient,
  drawTransformed,
  drawVignette,
  fillOutline,
  setAlpha,
  strokeCurve,
} from '../../drawing/paint.js';
import {AQUEOUS, BLACK, BONE, CHOROID, GLAND, HAIR, MUCOSA, TEAL, WHITE} from '../../drawing/palette.js';
import {drawFibrousTissue, drawTissue, drawTube, drawTubes} from '../../drawing/tissue.js';
import {drawBoneSection} from '../anatomy/bone.js';
import {createFrontalEye, drawBrow, drawFrontalEye} from '../anatomy/frontalEye.js';
import {createLabel, transformLabels} from '../labels.js';

const VIEW = {x: 400, y: 346, scale: 0.68};
const EYE = createFrontalEye();
const FACE = createEllipse(ORIGIN, 1400);
const ORBITAL_LOBE = createOutline(
  '-420,-130 -404,-226 -320,-306 -200,-338 -120,-312 -150,-268 -250,-232 -330,-176 -376,-112',
);
const PALPEBRAL_LOBE = createOutline('-376,-92 -330,-160 -250,-212 -186,-222 -190,-184 -262,-140 -330,-80');
const EXCRETORY_DUCTS = [
  '-226,-250 -196,-196 -160,-166',
  '-270,-220 -232,-166 -198,-142',
  '-310,-190 -268,-138 -238,-116',
  '-350,-150 -306,-104 -280,-84',
].map(createCurve);
const UPPER_CANALICULUS = createCurve('244,-19 254,-44 272,-56 320,-30 376,18 410,42');
const LOWER_CANALICULUS = createCurve('232,88 236,116 256,132 316,118 376,76 410,46');
const COMMON_CANALICULUS = createCurve('402,44 452,44');
const SAC_AND_DUCT = createBand(
  createCurve('484,-50 516,-34 534,30 528,130 508,230 494,350 478,480 472,560 486,606'),
  createCurve('484,-50 452,-34 434,30 436,130 446,230 434,350 416,480 412,570 432,634'),
);
const LUMEN = createCurve(
  '444,628 426,570 430,480 448,350 460,230 452,130 450,30 462,-22 484,-33 506,-22 518,30 512,130 494,230 480,350 464,480 458,560 474,612',
);
const FACIAL_BONES = createOutline(
  '-250,290 -60,326 160,304 340,250 430,196 530,170 570,90 640,60 704,90 710,400 710,790 640,820 440,820 280,856 140,806 20,660 -90,530 -230,440',
);
const MAXILLARY_SINUS = createOutline(
  '-110,380 60,370 220,340 340,306 380,370 368,520 366,700 300,800 190,770 70,640 -30,500',
);
const NASAL_MUCOSA = createOutline(
  '646,160 686,240 688,500 684,750 600,786 470,776 410,710 416,610 490,540 510,430 536,320 590,230',
);
const NASAL_AIRWAY = createOutline(
  '650,200 664,300 664,520 660,730 600,762 480,752 432,700 436,630 480,600 520,596 544,636 540,690 580,722 624,690 624,600 580,534 540,500 536,440 556,350 574,330 578,380 566,436 596,472 630,444 630,350 620,270 632,216',
);
const MIDDLE_CONCHA = createCurve('572,200 600,310 606,400 596,444');
const INFERIOR_CONCHA = createCurve('486,530 546,562 588,630 578,686');

function drawFace(scene) {
  drawFrontalEye(scene, EYE, FACE);
  drawBrow(scene, EYE);
  fillOutline(
    scene,
    FACE,
    createRadialGradient(
      scene,
      {x: 60, y: 0},
      1000,
      [0, 0.1, 0.42, 0.76, 0.95].map((alpha) => setAlpha(HAIR.dark, alpha)),
    ),
  );
}

function drawCoronalSection(scene) {
  const drawAirSpace = (outline) =>
    drawTissue(scene, outline, {light: BLACK, base: CHOROID.dark, dark: MUCOSA.dark}, {depth: 16});
  drawShadow(scene, FACIAL_BONES, 14);
  drawBoneSection(scene, FACIAL_BONES, 18);
  drawAirSpace(MAXILLARY_SINUS);
  drawTube(scene, MAXILLARY_SINUS, [10, 10], MUCOSA);
  drawTissue(scene, NASAL_MUCOSA, MUCOSA, {
    drawTexture: () => strokeCurve(scene, NASAL_AIRWAY, MUCOSA.light, 16, {blur: 4}),
  });
  drawAirSpace(NASAL_AIRWAY);
  [MIDDLE_CONCHA, INFERIOR_CONCHA].forEach((concha) => drawTube(scene, concha, [0, 20, 12, 20, 4], BONE));
}

function drawDrainage(scene) {
  const canalicularWidths = [10, 30, 17, 17, 17, 18];
  drawTubes(
    scene,
    [
      [UPPER_CANALICULUS, canalicularWidths],
      [LOWER_CANALICULUS, canalicularWidths],
      [COMMON_CANALICULUS, [24, 28]],
    ],
    TEAL,
  );
  drawFibrousTissue(scene, SAC_AND_DUCT, TEAL, {depth: 8, count: 50});
  drawTissue(scene, LUMEN, {...AQUEOUS, light: AQUEOUS.dark, dark: TEAL.dark}, {depth: 10});
  [UPPER_CANALICULUS, LOWER_CANALICULUS, COMMON_CANALICULUS].forEach((curve) =>
    strokeCurve(scene, curve, AQUEOUS.base, 7),
  );
  for (const valve of ['444,22 462,38 464,62', '418,590 434,630 466,646']) {
    drawTube(scene, createCurve(valve), [14, 13, 2], TEAL);
  }
  for (const punctum of [EYE.upperPunctum, EYE.lowerPunctum]) {
    drawCell(scene, createEllipse(punctum, 11, 9), TEAL);
    fillOutline(scene, createEllipse(punctum, 5, 4), AQUEOUS.dark);
  }
  for (const points of ['486,60 484,120 479,190', '467,320 459,385 450,450', '466,626 484,676 490,730']) {
    drawArrow(scene, createCurve(points), {width: 6, color: WHITE});
  }
}

function drawLacrimalGland(scene) {
  drawTubes(
    scene,
    EXCRETORY_DUCTS.map((duct) => [duct, [11, 8]]),
    TEAL,
  );
  for (const lobe of [PALPEBRAL_LOBE, ORBITAL_LOBE]) {
    drawShadow(scene, lobe, 9);
    drawLobularTissue(scene, distortCurve(scene.random, lobe, 4, 34), GLAND, 27);
  }
}

export function drawLacrimalSystem(scene) {
  drawTransformed(scene, VIEW, () => {
    drawFace(scene);
    drawCoronalSection(scene);
    drawDrainage(scene);
    drawLacrimalGland(scene);
    for (const points of ['-236,-36 -206,36 -130,90', '-60,110 60,106 190,70', '130,-50 180,-16 226,30']) {
      drawArrow(scene, createCurve(points), {width: 8});
    }
  });
  drawVignette(scene);

  return transformLabels(VIEW, [
    createLabel(
      'Lacrimal gland, orbital lobe',
      {x: -230, y: -286},
      'The larger lobe, in a fossa of the frontal bone above the levator aponeurosis.',
    ),
    createLabel(
      'Lacrimal gland, palpebral lobe',
      {x: -338, y: -118},
      'Visible in the upper outer fornix; the ducts of both lobes pass through it.',
    ),
    createLabel(
      'Excretory ducts',
      getCurvePoint(EXCRETORY_DUCTS[0], 0.92),
      'About 8 to 12 ducts open into the superotemporal fornix.',
    ),
    createLabel(
      'Tear meniscus',
      EYE.lowerMargin.getPoint(0.36, 0),
      'Each blink moves tears along the lid margin toward the puncta.',
    ),
    createLabel('Lower punctum', EYE.lowerPunctum, 'About 0.3 mm wide and slightly lateral to the upper punctum.'),
    createLabel(
      'Upper canaliculus',
      getCurvePoint(UPPER_CANALICULUS, 0.35),
      'Each canaliculus runs 2 mm vertically, then 8 to 10 mm medially.',
    ),
    createLabel(
      'Common canaliculus',
      getCurvePoint(COMMON_CANALICULUS, 0.2),
      'Present in about 90%; enters the sac at the valve of Rosenmüller.',
    ),
    createLabel(
      'Lacrimal sac',
      SAC_AND_DUCT.getPoint(0.27, 0.15),
      'Dacryocystitis swells it below the medial canthal tendon.',
    ),
    createLabel(
      'Nasolacrimal duct',
      SAC_AND_DUCT.getPoint(0.62, 0.85),
      'Runs 12 to 18 mm down, back and slightly laterally through the maxilla.',
    ),
    createLabel(
      'Valve of Hasner',
      SAC_AND_DUCT.getPoint(0.99, 0.9),
      'Opens into the inferior meatus; the usual site of congenital obstruction.',
    ),
    createLabel(
      'Inferior turbinate',
      getCurvePoint(INFERIOR_CONCHA, 0.75),
      'Overhangs the inferior meatus, where tears enter the nose.',
    ),
    createLabel(
      'Maxillary sinus',
      getCentroid(MAXILLARY_SINUS),
      'The duct runs in its medial wall and can be injured in sinus surgery or midface fracture.',
    ),
    createLabel(
      'Middle turbinate',
      getCurvePoint(MIDDLE_CONCHA, 0.85),
      'Landmark for the opening made in dacryocystorhinostomy.',
    ),
  ]);
}

// Meridional section of an open angle with the cornea up and the pupil to the right.
import range from 'lodash/range.js';
import {createRandom} from '../../common/random.js';
import {createBand, createTube, sliceBand} from '../../drawing/bands.js';
import {drawCell, drawCellLayer, drawLobularTissue} from '../../drawing/cells.js';
import {
  createCurve,
  createEllipse,
  createOutline,
  distortCurve,
  getCentroid,
  getCurvePoint,
  joinCurves,
  offsetCurve,
  transformCurve,
} from '../../drawing/curves.js';
import {createInsetView, drawArrow, drawGuideLine, drawInset} from '../../drawing/marks.js';
import {
  createLinearGradient,
  createRadialGradient,
  drawTransformed,
  fadeToBlack,
  fillOutline,
  strokeCurve,
} from '../../drawing/paint.js';
import {
  AQUEOUS,
  ARTERY,
  BLACK,
  CORNEA,
  EPITHELIUM,
  GLAND,
  IRIS,
  LENS,
  LIGHT_RAY_COLOR,
  MUCOSA,
  MUSCLE,
  PIGMENT,
  SCLERA,
  VEIN,
  VIOLET,
} from '../../drawing/palette.js';
import {drawFibers, drawFibrousTissue, drawMuscle, drawSpeckles, drawTissue, drawTubes} from '../../drawing/tissue.js';
import {createLabel, transformLabels} from '../labels.js';

const VIEW = {y: 160};
const ANGLE_CENTER = {x: 356, y: 324};
const INSET_CENTER = {x: 206, y: 200};
const INSET_RADIUS = 186;
const INSET_VIEW = createInsetView(ANGLE_CENTER, INSET_CENTER, 1.6);

const OUTER_SURFACE = createCurve('-90,680 -40,590 80,428 210,300 340,208 450,126 600,58 800,20 1020,18');
const INNER_SURFACE = createCurve('-30,760 20,680 140,520 266,396 400,290 500,216 630,154 810,116 1020,112');
const WALL = createBand(OUTER_SURFACE, INNER_SURFACE);
const SCHWALBE_LINE = {x: 428, y: 270};
const MESHWORK = createBand(createCurve('286,352 350,306 428,266'), createCurve('316,392 360,328 430,272'));
const SCHLEMM_CANAL = createEllipse({x: 322, y: 314}, 44, 11, -0.62);
const SCLERAL_SPUR = createBand(createCurve('230,386 266,356 290,352 314,388'), createCurve('240,420 280,394 314,390'));
const COLLECTOR_CHANNEL = createCurve('312,312 280,300 240,308 196,326');
const EPISCLERAL_VEIN = createCurve('270,268 196,326 110,410 20,520 -20,580');
const CILIARY_MUSCLE = createBand(
  createCurve('290,386 240,420 140,520 20,680 -30,760'),
  createCurve('322,410 290,490 170,570 40,686 -20,770'),
);
const CIRCULAR_MUSCLE = createOutline('316,418 336,456 312,498 266,518 270,478');
const CILIARY_SURFACE = createCurve(
  '352,466 356,486 396,498 410,522 388,534 350,522 344,534 384,558 384,586 356,586 318,558 306,568 330,604 316,626 288,612 268,584 254,592 260,626 238,636 214,612 170,626 110,668 50,730 -10,810',
);
const IRIS_BAND = createBand(
  createCurve('312,420 400,408 500,388 620,358 700,346 790,358 846,384'),
  createCurve('330,462 420,458 510,450 620,432 710,420 790,410 846,394'),
);
const LENS_CENTER = {x: 1000, y: 610};
const ANTERIOR_LENS_POINTS = '0,-200 -190,-184 -360,-124 -462,-44 -476,20';
const LENS_PROFILE = createOutline(`${ANTERIOR_LENS_POINTS} -420,110 -250,220 0,270 300,200 470,0 300,-150`);
const ZONULE = createBand(
  createCurve('404,526 382,584 320,622 240,636'),
  createCurve('600,512 540,568 524,628 570,710'),
);
const CONVENTIONAL_FLOW = [
  '420,506 490,486 590,462',
  '640,450 760,427 850,414 884,372 842,316',
  '790,290 660,276 540,300',
  '500,316 440,344 390,348 354,338',
];
const UVEOSCLERAL_FLOW = createCurve('430,376 340,398 260,446 170,526');

function drawLens(scene) {
  const createShell = (scale) => transformCurve(LENS_PROFILE, {...LENS_CENTER, scale});
  for (const along of range(0, 1.01, 0.09)) {
    for (const insertion of [along, 0.15 + (1 - along) * 0.5]) {
      strokeCurve(scene, [ZONULE.getPoint(along, 0), ZONULE.getPoint(insertion, 1.05)], CORNEA.light, 1.1, {
        alpha: 0.55,
      });
    }
  }
  drawTissue(scene, createShell(1), LENS, {
    depth: 14,
    fillStyle: createRadialGradient(scene, LENS_CENTER, 500, [LENS.dark, LENS.base, LENS.light]),
    drawTexture: () =>
      range(0.3, 0.95, 0.05).forEach((scale) => strokeCurve(scene, createShell(scale), LENS.dark, 1.2, {alpha: 0.4})),
  });
  const epithelium = transformCurve(createCurve(ANTERIOR_LENS_POINTS), {...LENS_CENTER, scale: 0.975});
  drawCellLayer(scene, createTube(epithelium, [9, 9]), LENS, {columnCount: 40, nucleusRadii: [2.6, 2]});
}

function drawCiliaryBody(scene) {
  const stroma = joinCurves(CILIARY_SURFACE, createCurve('-30,760 20,670 140,510 290,380! 318,396 330,420 352,466'));
  drawTissue(scene, stroma, MUCOSA, {
    drawTexture: () => drawSpeckles(scene, stroma, ARTERY.base, {count: 520, radius: 4, alpha: 0.7}),
  });
  drawMuscle(scene, CILIARY_MUSCLE);
  strokeCurve(scene, CILIARY_SURFACE, PIGMENT.base, 7);
  drawCellLayer(scene, createBand(offsetCurve(CILIARY_SURFACE, -2), offsetCurve(CILIARY_SURFACE, -8)), EPITHELIUM, {
    columnCount: 90,
  });
}

function drawIrisSection(scene) {
  const iris = createBand(distortCurve(scene.random, IRIS_BAND.getCurve(0), 4.5, 36), IRIS_BAND.getCurve(1));
  drawFibrousTissue(scene, iris, IRIS, {count: 200, length: 0.12, waviness: 3, depth: 8});
  drawSpeckles(scene, iris.outline, PIGMENT.base, {count: 260, radius: 2, alpha: 0.7});
  strokeCurve(scene, IRIS_BAND.getCurve(0.84, 0.03, 0.76), MUSCLE.base, 4.5);
  drawLobularTissue(scene, createTube(IRIS_BAND.getCurve(0.58, 0.77, 0.97), [4, 26, 22, 6]).outline, MUSCLE, 9);
  drawCellLayer(
    scene,
    createTube(joinCurves(IRIS_BAND.getCurve(0.97), createCurve('848,390 846,380 838,376')), [10, 10]),
    PIGMENT,
    {columnCount: 48},
  );
}

function drawCorneoscleralWall(scene) {
  const fillStyle = createLinearGradient(scene, '370,250 450,200', [SCLERA.base, CORNEA.base]);
  drawTissue(scene, WALL.outline, SCLERA, {
    fillStyle,
    drawTexture() {
      drawFibers(scene, createBand(WALL.getCurve(0, 0, 0.52), WALL.getCurve(1, 0, 0.52)), SCLERA, {
        count: 240,
        length: 0.2,
        waviness: 2,
      });
      drawFibers(scene, createBand(WALL.getCurve(0, 0.5, 1), WALL.getCurve(1, 0.5, 1)), CORNEA, {
        count: 110,
        length: 0.5,
        waviness: 0,
      });
    },
  });
  drawCellLayer(scene, sliceBand(WALL, -0.12, 0.02), EPITHELIUM, {columnCount: 84, rowCount: 2});
  const endothelium = INNER_SURFACE.filter(({x}) => x > SCHWALBE_LINE.x);
  strokeCurve(scene, offsetCurve(endothelium, -4), VIOLET.base, 3);
  drawCellLayer(scene, createTube(endothelium, [6, 6]), GLAND, {columnCount: 34});
}

function drawOutflowPathway(scene) {
  drawTubes(
    scene,
    [
      [COLLECTOR_CHANNEL, [9, 7]],
      [EPISCLERAL_VEIN, [0, 16, 12, 12, 14]],
    ],
    VEIN,
  );
  drawTissue(scene, SCHLEMM_CANAL, {...VEIN, light: VEIN.dark}, {depth: 5});
  drawCellLayer(scene, createTube(joinCurves(SCHLEMM_CANAL), [3, 3]), EPITHELIUM, {columnCount: 14});
  fillOutline(scene, MESHWORK.outline, IRIS.light);
  range(0.12, 1, 0.19).forEach((across, row) =>
    range((row % 2) * 0.04, 0.8, 0.085).forEach((along) => {
      const poreWidth = (3 + 5 * across) * (1 - along);
      fillOutline(
        scene,
        createTube(MESHWORK.getCurve(across, along, along + 0.07), [0, poreWidth, poreWidth, 0]).outline,
        AQUEOUS.dark,
      );
    }),
  );
  fillOutline(scene, SCLERAL_SPUR.outline, SCLERA.base);
  drawFibers(scene, SCLERAL_SPUR, SCLERA, {count: 30, length: 0.8, width: 1});
  [0, 1].forEach((across) => strokeCurve(scene, SCLERAL_SPUR.getCurve(across, 0.5, 1), SCLERA.dark, 1));
  drawCell(scene, createEllipse(SCHWALBE_LINE, 8, 5.5, -0.6), SCLERA);
}

// Both views start the same random stream, so the inset magnifies the same fibers.
function drawSection(parentScene) {
  const scene = {...parentScene, random: createRandom('angle-section')};
  const cavity = [...INNER_SURFACE, {x: 1020, y: 800}, {x: -30, y: 800}];
  fillOutline(
    scene,
    cavity,
    createLinearGradient(scene, '0,60 0,800', [AQUEOUS.base, AQUEOUS.base, AQUEOUS.dark, BLACK]),
  );
  drawLens(scene);
  drawCiliaryBody(scene);
  drawIrisSection(scene);
  drawLobularTissue(scene, CIRCULAR_MUSCLE, MUSCLE, 13);
  drawCorneoscleralWall(scene);
  drawOutflowPathway(scene);
  CONVENTIONAL_FLOW.forEach((points) => drawArrow(scene, createCurve(points)));
  drawArrow(scene, UVEOSCLERAL_FLOW, {color: LIGHT_RAY_COLOR, width: 4});
}

export function drawAngleAndAqueousFlow(scene) {
  drawTransformed(scene, VIEW, () => {
    drawSection(scene);
    drawGuideLine(scene, createEllipse(ANGLE_CENTER, INSET_RADIUS / INSET_VIEW.scale));
  });
  fadeToBlack(scene, '0,850 0,950');
  drawInset(scene, INSET_CENTER, INSET_RADIUS, () => drawTransformed(scene, INSET_VIEW, () => drawSection(scene)));

  return [
    ...transformLabels(VIEW, [
      createLabel(
        'Ciliary processes',
        {x: 362, y: 568},
        'Their nonpigmented epithelium secretes 2 to 3 µL of aqueous a minute.',
      ),
      createLabel(
        'Posterior chamber',
        {x: 500, y: 500},
        'Space behind the iris; pressure builds here in pupillary block.',
      ),
      createLabel('Lens', {x: 760, y: 600}, 'Thickens with age and can crowd the angle.'),
      createLabel('Pupil', {x: 884, y: 388}, 'Aqueous passes forward through the narrow gap between iris and lens.'),
      createLabel('Iris', IRIS_BAND.getPoint(0.58), 'Its root bows forward over the meshwork in angle closure.'),
      createLabel('Anterior chamber', {x: 740, y: 214}, 'Aqueous circulates here and nourishes the cornea.'),
      createLabel(
        'Cornea',
        WALL.getPoint(0.72),
        'Total internal reflection at its surface hides the angle without a gonioscopy lens.',
      ),
    ]),
    ...transformLabels(INSET_VIEW, [
      createLabel('Schwalbe line', SCHWALBE_LINE, 'End of Descemet membrane and the most anterior angle landmark.'),
      createLabel(
        'Trabecular meshwork',
        MESHWORK.getPoint(0.56),
        'Main exit for aqueous and the site of most outflow resistance.',
      ),
      createLabel(
        'Schlemm canal',
        getCentroid(SCHLEMM_CANAL),
        'Circular channel that drains through collector channels.',
      ),
      createLabel(
        'Scleral spur',
        {x: 288, y: 376},
        'White band on gonioscopy; anchors the longitudinal ciliary muscle.',
      ),
    ]),
    ...transformLabels(VIEW, [
      createLabel(
        'Episcleral vein',
        getCurvePoint(EPISCLERAL_VEIN, 0.5),
        'Receives trabecular outflow at a pressure of about 8 to 10 mmHg.',
      ),
      createLabel(
        'Uveoscleral outflow',
        getCurvePoint(UVEOSCLERAL_FLOW, 0.92),
        'Passes through the ciliary muscle; prostaglandin analogs increase it.',
      ),
    ]),
  ];
}

// The pathway from above with the patient's right on the right, beside the fields as the patient sees them.
import range from 'lodash/range.js';
import {movePoint} from '../../common/math.js';
import {createBand} from '../../drawing/bands.js';
import {drawCell} from '../../drawing/cells.js';
import {
  createArc,
  createCurve,
  createEllipse,
  createOutline,
  getCurvePoint,
  ORIGIN,
  parsePoints,
  transformPoint,
} from '../../drawing/curves.js';
import {drawText} from '../../drawing/marks.js';
import {drawTransformed, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {BLACK, CORAL, TEAL, WHITE} from '../../drawing/palette.js';
import {drawTubes} from '../../drawing/tissue.js';
import {
  CROSSED_FIBERS,
  drawAnteriorPathway,
  OPTIC_NERVE,
  OPTIC_TRACT,
  RIGHT_EYE_VIEW,
  SIDES,
  UNCROSSED_FIBERS,
} from '../anatomy/anteriorPathway.js';
import {drawBrainSection} from '../anatomy/brain.js';
import {drawMidbrain} from '../anatomy/midbrain.js';
import {createLabel, transformLabels} from '../labels.js';
import {
  createFieldLabels,
  createSector,
  drawFieldCharts,
  drawFieldGrid,
  LEFT_HALF,
  LESIONS,
  RIGHT_HALF,
} from './fieldDefects.js';

const VIEW = {x: 335, y: 400};
const GENICULATE_NUCLEUS = {x: 118, y: 176};
const TEMPORAL_RADIATION = createBand(
  createCurve('124,170 150,120 184,116 196,200 186,330 130,450 44,510'),
  createCurve('120,164 150,66 216,60 240,190 224,350 156,484 50,540'),
);
const PARIETAL_RADIATION = createBand(
  createCurve('112,186 116,250 100,340 66,410 30,440'),
  createCurve('128,182 156,250 146,340 100,430 38,490'),
);

const mirrorPoint = (point) => transformPoint(point, {scaleX: -1});

function drawHemisphere(scene) {
  const outline = createOutline(
    '14,-60 60,-104 160,-90 236,-20 290,100 306,230 280,370 210,494 120,566 44,574 12,520 10,400 12,300 10,150 10,30',
  );
  drawBrainSection(scene, outline, {sulcusCount: 36, sulcusDepth: 48, cortexWidth: 24});
}

function drawHemifieldFibers(scene, material) {
  fillOutline(scene, createOutline('14,420 44,424 62,490 84,550 46,570 16,530'), material.base, {alpha: 0.7, blur: 6});
  for (const side of SIDES) {
    const hemiretina = createArc({x: side * RIGHT_EYE_VIEW.x, y: RIGHT_EYE_VIEW.y}, 59, -16, 90);
    const nodalPoint = {x: side * RIGHT_EYE_VIEW.x, y: RIGHT_EYE_VIEW.y - 30};
    fillOutline(scene, [nodalPoint, ...hemiretina], material.dark, {alpha: 0.9});
  }
  const radiations = [TEMPORAL_RADIATION, PARIETAL_RADIATION].flatMap((band) => {
    fillOutline(scene, band.outline, material.dark, {alpha: 0.5, blur: 3});
    return range(0, 1.01, 0.2).map((across) => [band.getCurve(across), [3, 4, 3]]);
  });
  drawTubes(scene, [[UNCROSSED_FIBERS, [9, 7, 7]], [CROSSED_FIBERS, [9, 7, 7]], ...radiations], material);
  [1, 0.7, 0.4].forEach((scale) =>
    drawCell(scene, createEllipse(GENICULATE_NUCLEUS, 22 * scale, 28 * scale, -0.3), material),
  );
}

function drawHemifieldKey(scene, side) {
  const center = {x: side * RIGHT_EYE_VIEW.x, y: -330};
  fillOutline(scene, createSector(center, 42, LEFT_HALF), TEAL.base);
  fillOutline(scene, createSector(center, 42, RIGHT_HALF), CORAL.base);
  drawFieldGrid(scene, center, 42);
  drawText(scene, side > 0 ? 'R' : 'L', {x: side * 226, y: RIGHT_EYE_VIEW.y}, {size: 34});
}

function drawLesion(scene, {letter, cut}) {
  const bar = parsePoints(cut);
  strokeCurve(scene, bar, BLACK, 11);
  strokeCurve(scene, bar, WHITE, 5);
  fillOutline(scene, createEllipse(bar[1], 19), WHITE);
  drawText(scene, letter, bar[1], {size: 27, color: BLACK});
}

export function drawVisualPathway(scene) {
  drawTransformed(scene, VIEW, () => {
    SIDES.forEach((scaleX) => drawTransformed(scene, {scaleX}, () => drawHemisphere(scene)));
    drawTransformed(scene, {y: 160, scale: 0.52}, () => drawMidbrain(scene));
    drawAnteriorPathway(scene);
    for (const side of SIDES) {
      drawTransformed(scene, {scaleX: side}, () => drawHemifieldFibers(scene, side > 0 ? TEAL : CORAL));
      drawHemifieldKey(scene, side);
    }
    LESIONS.forEach((lesion) => drawLesion(scene, lesion));
  });
  drawFieldCharts(scene);

  return [
    ...transformLabels(VIEW, [
      createLabel(
        'Nasal retina',
        getCurvePoint(CROSSED_FIBERS, 0.03),
        'Sees the temporal field; its fibers cross in the chiasm.',
      ),
      createLabel('Optic nerve', mirrorPoint(getCurvePoint(OPTIC_NERVE, 0.3)), 'Carries all the fibers of one eye.'),
      createLabel(
        'Optic chiasm',
        movePoint(ORIGIN, Math.PI, 18),
        'Just over half of the fibers cross here, about 10 mm above the pituitary.',
      ),
      createLabel(
        'Optic tract',
        mirrorPoint(getCurvePoint(OPTIC_TRACT, 0.58)),
        'Carries the opposite half of the field from both eyes.',
      ),
      createLabel(
        'Lateral geniculate nucleus',
        mirrorPoint(GENICULATE_NUCLEUS),
        'Six-layered thalamic relay where the ganglion cell axons end.',
      ),
      createLabel(
        'Meyer loop',
        mirrorPoint(TEMPORAL_RADIATION.getPoint(0.25, 0.8)),
        'Lower fibers sweep forward in the temporal lobe and carry the upper field.',
      ),
      createLabel(
        'Parietal optic radiation',
        mirrorPoint(PARIETAL_RADIATION.getPoint(0.45)),
        'Upper fibers run straight back and carry the lower field.',
      ),
      createLabel(
        'Primary visual cortex',
        mirrorPoint(TEMPORAL_RADIATION.getPoint(1, 0)),
        'Lines the calcarine fissure, with the macula at the occipital pole.',
      ),
    ]),
    ...createFieldLabels(),
  ];
}

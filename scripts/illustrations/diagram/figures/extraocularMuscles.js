// The right eye: its muscles from the side and from the front, above its nine positions of gaze.
import {getAngle, movePoint} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {createSpline, createSuperellipse, ORIGIN} from '../../drawing/curves.js';
import {drawArrow} from '../../drawing/marks.js';
import {drawTransformed} from '../../drawing/paint.js';
import {createFrontalEye, drawFrontalEye} from '../anatomy/frontalEye.js';
import {ANTERIOR_PARTS, drawAnteriorView, drawLateralView, LATERAL_PARTS} from '../anatomy/muscleViews.js';
import {createLabel, transformLabels} from '../labels.js';

const LATERAL_VIEW = {x: 384, y: 242, scale: 0.43};
const ANTERIOR_VIEW = {x: 768, y: 236, scale: 0.45};
const GAZE_PANEL = createSuperellipse(ORIGIN, 434, 232, 9);

const getGazeView = (column, row) => ({x: 500 + column * 322, y: 738 + row * 176, scale: 0.36});

// column and row are -1, 0 or 1. Column -1 is the examiner's left, which is abduction of the right eye.
function drawGazePosition(scene, column, row) {
  const gazeOffset = {x: column * (row === 0 ? 140 : 112) - Math.abs(column) * 20, y: row * 56};
  drawFrontalEye({...scene, random: createRandom('gaze-position')}, createFrontalEye(gazeOffset), GAZE_PANEL);
  if (column !== 0 || row !== 0) {
    const angle = getAngle(ORIGIN, {x: column, y: row * 0.7});
    drawArrow(scene, createSpline([64, 168].map((distance) => movePoint(gazeOffset, angle, distance))), {width: 14});
  }
}

function createGazeLabel(text, column, row, description) {
  const {x, y} = getGazeView(column, row);
  return createLabel(text, {x: x - column * 40, y: y + 30}, description);
}

export function drawExtraocularMuscles(scene) {
  drawTransformed(scene, ANTERIOR_VIEW, () => drawAnteriorView(scene));
  drawTransformed(scene, LATERAL_VIEW, () => drawLateralView(scene));
  for (const row of [-1, 0, 1]) {
    for (const column of [-1, 0, 1]) {
      drawTransformed(scene, getGazeView(column, row), () => drawGazePosition(scene, column, row));
    }
  }

  return [
    ...transformLabels(LATERAL_VIEW, [
      createLabel(
        'Annulus of Zinn',
        LATERAL_PARTS.annulus,
        'Tendinous origin of the four rectus muscles at the orbital apex.',
      ),
      createLabel(
        'Superior rectus',
        LATERAL_PARTS.superiorRectus.getPoint(0.42),
        'Third nerve. Elevates, intorts and adducts.',
      ),
      createLabel('Lateral rectus', LATERAL_PARTS.lateralRectus.getPoint(0.36), 'Sixth nerve. Abducts.'),
      createLabel(
        'Inferior rectus',
        LATERAL_PARTS.inferiorRectus.getPoint(0.55),
        'Third nerve. Depresses, extorts and adducts.',
      ),
      createLabel(
        'Inferior oblique',
        LATERAL_PARTS.inferiorOblique.getPoint(0.75),
        'Third nerve. Extorts, elevates and abducts; arises from the front of the orbital floor.',
      ),
    ]),
    ...transformLabels(ANTERIOR_VIEW, [
      createLabel(
        'Superior oblique and trochlea',
        ANTERIOR_PARTS.obliqueTendon.getPoint(0.85),
        'Fourth nerve. Intorts, depresses and abducts; its tendon turns at the trochlea.',
      ),
      createLabel('Medial rectus', ANTERIOR_PARTS.medialRectus.getPoint(0.55), 'Third nerve. Adducts.'),
    ]),
    createGazeLabel('Up and out', -1, -1, 'Tests the superior rectus. Its yoke is the other eye’s inferior oblique.'),
    createGazeLabel('Out (abduction)', -1, 0, 'Tests the lateral rectus. Its yoke is the other eye’s medial rectus.'),
    createGazeLabel('Down and out', -1, 1, 'Tests the inferior rectus. Its yoke is the other eye’s superior oblique.'),
    createGazeLabel(
      'Primary position',
      0,
      0,
      'Straight ahead, where the orbit’s axis lies 23° lateral to the visual axis.',
    ),
    createGazeLabel('Up and in', 1, -1, 'Tests the inferior oblique. Its yoke is the other eye’s superior rectus.'),
    createGazeLabel('In (adduction)', 1, 0, 'Tests the medial rectus. Its yoke is the other eye’s lateral rectus.'),
    createGazeLabel('Down and in', 1, 1, 'Tests the superior oblique. Its yoke is the other eye’s inferior rectus.'),
  ];
}

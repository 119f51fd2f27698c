// The lesions of the visual pathway diagram, and the field of each as the patient sees it.
import mean from 'lodash/mean.js';
import {movePoint, toRadians} from '../../common/math.js';
import {createArc, createEllipse} from '../../drawing/curves.js';
import {drawText} from '../../drawing/marks.js';
import {fillOutline, strokeCurve} from '../../drawing/paint.js';
import {MARK_COLOR, SLATE} from '../../drawing/palette.js';
import {createLabel} from '../labels.js';

const FIELD_RADIUS = 56;
const FIELD_COLUMNS = {letter: 706, left: 790, right: 918};
// A sector is [startDegrees, endDegrees], clockwise from the patient's right.
export const LEFT_HALF = [90, 270];
export const RIGHT_HALF = [-90, 90];
const UPPER_LEFT = [180, 270];
const LOWER_LEFT = [90, 180];
// cut is the bar across the pathway; the lesion's letter is at its end.
export const LESIONS = [
  {
    letter: 'A',
    cut: '52,-92 112,-60',
    right: [0, 360],
    text: 'Right monocular loss',
    description: 'Right optic nerve lesion, with a right afferent pupillary defect.',
  },
  {
    letter: 'B',
    cut: '0,26 0,-52',
    left: LEFT_HALF,
    right: RIGHT_HALF,
    text: 'Bitemporal hemianopia',
    description: 'Chiasmal lesion of the crossing nasal fibers, such as a pituitary adenoma.',
  },
  {
    letter: 'C',
    cut: '52,78 104,38',
    left: LEFT_HALF,
    right: LEFT_HALF,
    text: 'Left homonymous hemianopia',
    description: 'Right optic tract lesion; incongruous when partial, with a left afferent defect.',
  },
  {
    letter: 'D',
    cut: '176,132 264,82',
    left: UPPER_LEFT,
    right: UPPER_LEFT,
    text: 'Left superior quadrantanopia',
    description: 'Right temporal lobe lesion of the Meyer loop.',
  },
  {
    letter: 'E',
    cut: '166,306 78,292',
    left: LOWER_LEFT,
    right: LOWER_LEFT,
    text: 'Left inferior quadrantanopia',
    description: 'Right parietal lobe lesion of the upper radiations.',
  },
  {
    letter: 'F',
    cut: '48,526 26,394',
    left: LEFT_HALF,
    right: LEFT_HALF,
    hasMacularSparing: true,
    text: 'Left hemianopia with macular sparing',
    description: 'Right occipital lesion, usually a posterior cerebral artery stroke.',
  },
];

export const getFieldCenter = (column, rowIndex) => ({x: FIELD_COLUMNS[column], y: 160 + rowIndex * 146});

export const createSector = (center, radius, sector) => [center, ...createArc(center, radius, ...sector)];

export function drawFieldGrid(scene, center, radius) {
  for (const angle of [0, Math.PI / 2]) {
    strokeCurve(
      scene,
      [-radius, radius].map((distance) => movePoint(center, angle, distance)),
      SLATE.light,
      1.2,
    );
  }
  strokeCurve(scene, createEllipse(center, radius), MARK_COLOR, 2);
}

function drawFieldDefect(scene, lesion, rowIndex) {
  drawText(scene, lesion.letter, getFieldCenter('letter', rowIndex));
  for (const eye of ['left', 'right']) {
    const center = getFieldCenter(eye, rowIndex);
    fillOutline(scene, createEllipse(center, FIELD_RADIUS), MARK_COLOR);
    if (lesion[eye]) {
      fillOutline(scene, createSector(center, FIELD_RADIUS, lesion[eye]), SLATE.dark);
    }
    if (lesion.hasMacularSparing) {
      fillOutline(scene, createEllipse(center, 13), MARK_COLOR);
    }
    drawFieldGrid(scene, center, FIELD_RADIUS);
  }
}

export function drawFieldCharts(scene) {
  drawText(scene, 'L', {x: FIELD_COLUMNS.left, y: 66}, {size: 34});
  drawText(scene, 'R', {x: FIELD_COLUMNS.right, y: 66}, {size: 34});
  LESIONS.forEach((lesion, index) => drawFieldDefect(scene, lesion, index));
}

/** Labels the middle of each lesion's loss in the right eye, the eye that all of them affect. */
export function createFieldLabels() {
  return LESIONS.map(({letter, text, description, right}, rowIndex) => {
    const point = movePoint(getFieldCenter('right', rowIndex), toRadians(mean(right)), 0.6 * FIELD_RADIUS);
    return createLabel(`${text} (${letter})`, point, description);
  });
}

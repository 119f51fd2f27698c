import {addGradedStaining} from '../lesions/cornealStaining.js';
import {addMeibomianGlands} from '../lesions/meibomianGlands.js';
import {FLUORESCEIN, HELD_OPEN, UPPER_TARSUS} from './presets.js';

const STAINING_BASE = {
  ...FLUORESCEIN,
  seed: 15,
  view: {centerX: 0, centerY: 0.25, width: 16.4},
  skinTone: 'light',
  irisColor: 'hazel',
  reflex: {x: -2.6, y: -3.3, scale: 0.6},
  lids: {...HELD_OPEN, lowerRetraction: 0.1},
};
const MEIBOGRAPHY_BASE = {
  seed: 16,
  view: UPPER_TARSUS,
  skinTone: 'olive',
  irisColor: 'brown',
  lids: {upperRetraction: -7.2, upperEversion: 9.2, upperMarginWidth: 1, upperLashPose: 'everted'},
  illumination: 'infrared',
};
const MENISCUS_LABEL = ['Tear meniscus', 'Dye pools along the lid margin; this is not staining'];
const LID_MARGIN_LABEL = ['Lid margin', 'At the top because the upper lid is everted'];

const STAINING_LABELS_BY_GRADE = [
  {superiorCornea: ['Unstained cornea', 'An even, dark surface with no green dots'], meniscus: MENISCUS_LABEL},
  {
    erosion: ['Isolated dots', 'Ten dots, few enough to count at a glance'],
    superiorCornea: ['Unstained cornea', 'Most of the epithelium is intact'],
    meniscus: MENISCUS_LABEL,
  },
  {
    erosion: ['Scattered dots', 'About 30 separate dots, mostly below the pupil'],
    superiorCornea: ['Spared upper cornea', 'The upper lid protects this zone'],
  },
  {
    nasalCluster: ['Numerous dots', 'About 100 dots across the exposed cornea, still separate'],
    superiorCornea: ['Spared upper cornea', 'The upper lid protects this zone'],
  },
  {
    nasalCluster: ['Dense dots', 'About 300 dots, crowded into clusters'],
    centralErosion: ['Central staining', 'Dots over the pupil blur vision'],
  },
  {
    densestCluster: ['Confluent patch', 'Dots merge and can no longer be counted'],
    nasalCluster: ['Diffuse staining', 'Dots run from limbus to limbus and cross the pupil'],
  },
];
const GLAND_LABELS_BY_GRADE = [
  {
    gland: ['Meibomian gland', 'A bright string of acini, parallel to its neighbors'],
    glandTip: ['Full length', 'The glands reach the far edge of the tarsus'],
    upperLidMargin: LID_MARGIN_LABEL,
  },
  {
    dropout: ['Gland dropout', 'Dark, empty tarsus over less than a third of the lid'],
    gland: ['Preserved gland', 'Most glands keep nearly their full length'],
  },
  {
    dropout: ['Gland dropout', 'About half of the tarsus has no glands'],
    glandTip: ['Shortened gland', 'Ends well before the far edge of the tarsus'],
  },
  {
    dropout: ['Gland dropout', 'More than two thirds of the tarsus is empty'],
    glandTip: ['Gland remnant', 'Only short stumps remain beside the lid margin'],
  },
];

/** Every grade shares one base, so the pictures in a picker differ only in the graded sign. */
function createGradedSeries(idPrefix, base, addLesion, labelsByGrade) {
  return labelsByGrade.map((labels, grade) => ({
    id: `${idPrefix}-${grade}`,
    base,
    lesions: [[addLesion, {grade}]],
    labels,
  }));
}

export const GRADED_PLATES = [
  ...createGradedSeries('plate-corneal-staining', STAINING_BASE, addGradedStaining, STAINING_LABELS_BY_GRADE),
  ...createGradedSeries('plate-gland-loss', MEIBOGRAPHY_BASE, addMeibomianGlands, GLAND_LABELS_BY_GRADE),
  {
    id: 'plate-tortuous-glands',
    isLeftEye: true,
    base: {...MEIBOGRAPHY_BASE, seed: 17},
    lesions: [[addMeibomianGlands, {grade: 0, tortuosity: 0.7}]],
    labels: {
      glandBend: ['Tortuous gland', 'Bends by more than 45° and swings past its own width'],
      gland: ['Straight gland', 'The normal course, at right angles to the margin'],
      upperLidMargin: LID_MARGIN_LABEL,
    },
  },
];

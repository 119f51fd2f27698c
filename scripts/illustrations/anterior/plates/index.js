import {BINOCULAR_PLATES} from './binocular.js';
import {CHAMBER_PLATES} from './chamber.js';
import {CORNEA_PLATES} from './cornea.js';
import {EXTERNAL_PLATES} from './external.js';
import {FLUORESCEIN_PLATES} from './fluorescein.js';
import {GRADED_PLATES} from './graded.js';
import {LENS_PLATES} from './lens.js';

/**
 * A plate is {id, isLeftEye, base, lesions, labels}. Lengths are millimeters and angles are radians, always given for
 * a right eye: a left eye is its mirror image.
 *
 * base.seed, base.view, base.skinTone, base.irisColor  required
 * base.pupilDiameter  default 3.6
 * base.gaze           {x, y}: displacement of the cornea from primary position
 * base.illumination   'white' (default), 'cobaltBlue' or 'infrared'
 * base.lamp           'diffuser' (default) or 'flash'
 * base.reflex         {x, y, scale}: overrides the lamp's corneal reflex
 * base.focus          'wholeEye' (default), 'cornea' or 'lids'
 * base.lids           {upperRetraction, lowerRetraction, upperEversion, lowerEversion, skew, creaseDepth,
 *                     upperMarginWidth, upperLashPose}
 * lesions             [addLesion, parameters] pairs, applied in order. addLesion(eye, parameters) modifies the unlit
 *                     eye and returns its landmarks: the scene points of what it drew, by name.
 * labels              {landmarkName: [text, description]}; anatomy/landmarks.js has the landmarks of every eye.
 *
 * A plate of both eyes is {id, rows}. A row is {rightEye, leftEye}, each {base, lesions, labels} without base.view.
 */
export const PLATES = [
  ...EXTERNAL_PLATES,
  ...CORNEA_PLATES,
  ...CHAMBER_PLATES,
  ...LENS_PLATES,
  ...BINOCULAR_PLATES,
  ...FLUORESCEIN_PLATES,
  ...GRADED_PLATES,
];

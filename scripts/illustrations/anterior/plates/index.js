import {EXTERNAL_PLATES} from './external.js';
import {GRADED_PLATES} from './graded.js';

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
 *                     eye and returns its anchors: the scene points of what it drew, by name.
 * labels              {anchorName: [text, description]}; anatomy/landmarks.js has the anchors of every eye.
 */
export const PLATES = [...EXTERNAL_PLATES, ...GRADED_PLATES];

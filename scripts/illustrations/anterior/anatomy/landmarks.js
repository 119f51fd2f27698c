import {lerp, movePoint} from '../../common/math.js';
import {CORNEA_RADIUS, IRIS_RADIUS} from './dimensions.js';
import {CARUNCLE} from './medialCanthus.js';

/** Returns the landmarks of the normal anatomy, by name. */
export function getLandmarks({lids, pupil, gaze, meniscusHeight}) {
  return {
    pupil: movePoint(gaze, 1.2, 0.5 * pupil.getRadius(1.2)),
    iris: movePoint(gaze, -0.4, lerp(pupil.getRadius(-0.4), IRIS_RADIUS, 0.45)),
    superiorCornea: movePoint(gaze, -1.1, 3.4),
    inferiorCornea: movePoint(gaze, 1.7, 3.4),
    limbus: movePoint(gaze, 2.7, CORNEA_RADIUS - 0.1),
    perilimbalConjunctiva: movePoint(gaze, 2.45, CORNEA_RADIUS + 0.35),
    peripheralConjunctiva: {x: -10.6, y: 1.2},
    nasalConjunctiva: {x: 8.3, y: 1 + gaze.y},
    caruncle: CARUNCLE,
    meniscus: {x: -2, y: lids.aperture.getLowerY(-2) - meniscusHeight / 2},
    upperLidMargin: {x: -3, y: lids.margin.getUpperY(-3) - 0.4},
    nasalUpperLid: {x: 5, y: lids.margin.getUpperY(5) - 1.5},
    lowerLidMargin: {x: 4, y: lids.margin.getLowerY(4) + 0.5},
  };
}

import {clamp, getFalloff, getLength, getPolarPoint, movePoint, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {getClockAngle} from '../anatomy/dimensions.js';
import {mixColors, parseColor} from '../core/color.js';
import {addLight, paintPixel} from '../core/layer.js';
import {forEachPixel, translateView} from '../core/view.js';
import {LAMP_COLOR} from '../optics/lamp.js';

const UVEA_COLOR = parseColor('#1c0f0a');
const STROMA_COLOR = parseColor('#5a4429');
const EDEMA_COLOR = parseColor('#b9bebd');
const PUPIL_APEX_RADIUS = 5.3;
const PROLAPSE = {radius: 5.6, radialHalfWidth: 0.78, tangentialHalfWidth: 1.5};
const WOUND_HALF_LENGTH = 2.5;

/** A limbal laceration at clockHour, plugged by iris that drags the pupil into a teardrop. */
export function addIrisProlapse({view, seed, pupil, cornea}, {clockHour}) {
  const random = createRandom(`${seed}:irisProlapse`);
  const woundAngle = getClockAngle(clockHour);
  const getRoundRadius = pupil.getRadius;
  // The sides of the teardrop are the tangents from its apex to the round pupil, bowed slightly inward.
  pupil.getRadius = (angle) => {
    const radius = getRoundRadius(angle) * (1 + 0.2 * Math.cos(angle - woundAngle));
    const tangentAngle = Math.acos(radius / PUPIL_APEX_RADIUS) - Math.acos(Math.cos(angle - woundAngle));
    const peakWeight = Math.max(0, tangentAngle) / Math.acos(radius / PUPIL_APEX_RADIUS);
    return (radius / Math.cos(Math.max(0, tangentAngle))) * (1 - 0.09 * Math.sin(Math.PI * peakWeight ** 2));
  };

  const center = getPolarPoint(woundAngle, PROLAPSE.radius);
  const axis = getPolarPoint(woundAngle, 1);
  forEachPixel(translateView(view, center), (x, y, index) => {
    if (getLength(x, y) > 2 * WOUND_HALF_LENGTH) return;
    const [radial, tangential] = [x * axis.x + y * axis.y, y * axis.x - x * axis.y];
    const roughness = random.sampleFractal(x * 1.1, y * 1.1, 4);
    const woundOffset = radial + 0.45 + 0.13 * tangential ** 2 + 0.07 * roughness;
    const woundExtent = smoothstep(WOUND_HALF_LENGTH, 0.6 * WOUND_HALF_LENGTH, Math.abs(tangential));
    paintPixel(
      cornea,
      index,
      EDEMA_COLOR,
      woundExtent *
        (0.17 * getFalloff(woundOffset, 0.55) + 0.16 * getFalloff(woundOffset, 0.06)) *
        (1 + 0.4 * roughness),
    );

    const extent =
      getLength(
        (radial + 0.24 * tangential ** 2) / PROLAPSE.radialHalfWidth,
        tangential / PROLAPSE.tangentialHalfWidth,
      ) +
      0.16 * random.sampleFractal(x * 0.6, y * 0.6, 2);
    const dome = Math.sqrt(clamp(1 - extent ** 2));
    const folds = random.sampleFractal(radial * 1.6, (tangential * 3.5) / (1 + 0.6 * dome), 5);
    paintPixel(cornea, index, UVEA_COLOR, 0.6 * smoothstep(1.7, 0.8, extent) * smoothstep(-0.5, 0.4, radial));
    paintPixel(
      cornea,
      index,
      mixColors(UVEA_COLOR, STROMA_COLOR, clamp(dome * (0.45 + 0.55 * folds - 0.3 * (x + y)))),
      smoothstep(1.18, 0.8, extent),
    );
    const glint = getLength(x + 0.25 + 0.06 * folds, 0.7 * (y + 0.28) + 0.3 * (x + 0.25));
    addLight(cornea, index, LAMP_COLOR, 1.3 * getFalloff(glint, 0.07) + 0.05 * getFalloff(glint, 0.3));
  });
  return {pupilPeak: getPolarPoint(woundAngle, 2.4), prolapse: movePoint(center, woundAngle, 0.25)};
}

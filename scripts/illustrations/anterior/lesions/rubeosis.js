import times from 'lodash/times.js';
import {findNearest, getLength, getPolarPoint, smoothstep, TAU} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {getPupilDistance, IRIS_RADIUS} from '../anatomy/dimensions.js';
import {growVessel} from '../anatomy/vessels.js';
import {mixColors, parseColor} from '../core/color.js';
import {blurField} from '../core/field.js';
import {paintPixel} from '../core/layer.js';
import {drawStrokes} from '../core/mask.js';
import {forEachPixel} from '../core/view.js';

const VESSEL_COLOR = parseColor('#8e1f1c');
const PIGMENT_COLOR = parseColor('#422716');
const PIGMENT_SHADE_COLOR = parseColor('#120905');
const TUFT_COUNT = 210;
const TRUNK_COUNT = 19;
const ECTROPION_ANGLE = 2.2;
const ECTROPION_WIDTH = 0.5;

/** New vessels on the iris surface, with ectropion uveae where their membrane contracts. */
export function addRubeosis({view, seed, pupil, chamber}) {
  const random = createRandom(`${seed}:rubeosis`);
  const getMarginPoint = (angle, offset) => getPolarPoint(angle, pupil.getRadius(angle) + offset);
  const isAllowed = (x, y) => getPupilDistance(pupil, x, y) > 0.06 && getLength(x, y) < IRIS_RADIUS;
  const tufts = times(TUFT_COUNT, () =>
    growVessel(random, {
      ...getMarginPoint(random.sampleAngle(), random.sampleSkewed(0.1, 1)),
      heading: random.sampleAngle(),
      width: 0.042,
      length: 1.3,
      tortuosity: 2.2,
      branchRate: 1.5,
      isAllowed,
    }),
  );
  const trunks = times(TRUNK_COUNT, (index) => {
    const angle = (TAU * (index + random.sampleUniform())) / TRUNK_COUNT;
    return growVessel(random, {
      ...getMarginPoint(angle, 0.4),
      heading: angle + random.sampleNormal(0.6),
      width: random.sampleUniform(0.05, 0.11),
      length: random.sampleUniform(3, 6),
      tortuosity: 1.5,
      branchRate: 1.1,
      isAllowed,
    });
  });
  const vessels = drawStrokes(view, [...tufts, ...trunks].flat(), 0.012);
  const blush = blurField(view, vessels, 0.14);
  forEachPixel(view, (x, y, index) => {
    const pupilDistance = getPupilDistance(pupil, x, y);
    if (pupilDistance < 0 || getLength(x, y) > IRIS_RADIUS) return;
    const texture = random.sampleFractal(x * 2.5, y * 2.5);
    paintPixel(chamber, index, VESSEL_COLOR, vessels[index] * (0.88 + 0.2 * texture) + 0.35 * blush[index]);
    const folds = 0.5 + 0.3 * random.sampleNoise(11 * Math.atan2(-x, -y), pupilDistance) + 0.2 * texture;
    const ectropionWidth = ECTROPION_WIDTH * smoothstep(0.2, 1, Math.cos(Math.atan2(y, x) - ECTROPION_ANGLE));
    paintPixel(
      chamber,
      index,
      mixColors(PIGMENT_SHADE_COLOR, PIGMENT_COLOR, folds),
      smoothstep(0.1, -0.06, pupilDistance - ectropionWidth * (0.85 + 0.25 * folds)),
    );
  });
  const trunkPoints = trunks.flatMap(([{points}]) => points).filter(({width}) => width > 0.05);
  return {
    tufts: getMarginPoint(3.8, 0.35),
    newVessel: findNearest(trunkPoints, {x: 3.3, y: -2.3}),
    ectropionUveae: getMarginPoint(ECTROPION_ANGLE, ECTROPION_WIDTH / 2),
  };
}

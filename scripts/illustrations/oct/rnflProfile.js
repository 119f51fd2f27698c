// Circumpapillary nerve fiber layer thickness in microns. Angles are in degrees: 0 temporal, 90 superior, 180 nasal
// and 270 inferior. The normal values and limits are approximations, not an instrument's normative data.
import {interpolateBasisClosed} from 'd3-interpolate';
import sumBy from 'lodash/sumBy.js';
import {getGaussian, getSpanWeight, lerp} from '../common/math.js';
import {createRandom} from '../common/random.js';

/** Every 15 degrees. */
const MEAN_MICRONS = [
  48, 58, 78, 100, 132, 142, 118, 112, 108, 94, 82, 66, 56, 60, 72, 88, 106, 114, 134, 156, 136, 96, 70, 54,
];
/** Glia and vessels remain after every axon is lost. */
const RESIDUAL_MICRONS = 40;
const VESSEL_MICRONS_PER_MILLIMETER = 140;

/** The ratio of each percentile to the mean. */
export const PERCENTILE_RATIOS = {first: 0.6, fifth: 0.72, ninetyFifth: 1.3};

export const PERIPAPILLARY_VESSELS = [
  {angle: 62, diameter: 0.06},
  {angle: 77, diameter: 0.08},
  {angle: 108, diameter: 0.05},
  {angle: 126, diameter: 0.06},
  {angle: 162, diameter: 0.03},
  {angle: 224, diameter: 0.045},
  {angle: 246, diameter: 0.06},
  {angle: 277, diameter: 0.08},
  {angle: 296, diameter: 0.06},
];

const interpolateMeanMicrons = interpolateBasisClosed(MEAN_MICRONS);

export const getMeanMicrons = (angle) => interpolateMeanMicrons(angle / 360);

/** Returns `(angle) => microns`. Each defect removes the fraction axonLoss of the axons within its `span` of angles. */
export function createRnflProfile({id, defects}) {
  const noise = createRandom(`${id}/profile`).createNoise(38, 3);
  return (angle) => {
    const healthyMicrons = getMeanMicrons(angle) * (1 + 0.045 * noise(angle));
    const axonLoss = sumBy(defects, (defect) => defect.axonLoss * getSpanWeight(defect.span, 16, angle));
    const vesselDiameter = sumBy(
      PERIPAPILLARY_VESSELS,
      (vessel) => vessel.diameter * getGaussian(angle - vessel.angle, 3),
    );
    return lerp(healthyMicrons, RESIDUAL_MICRONS, axonLoss) + VESSEL_MICRONS_PER_MILLIMETER * vesselDiameter;
  };
}

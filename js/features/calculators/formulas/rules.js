import maxBy from 'lodash/maxBy';
import {roundForComparison} from './numbers';

/** Returns the band with the greatest `from` that `value` reaches. The first band has no lower bound. */
export function findBand([firstBand, ...boundedBands], value) {
  const reachedBands = boundedBands.filter((band) => roundForComparison(value) >= band.from);
  return maxBy(reachedBands, 'from') ?? firstBand;
}

export function listBandThresholds(bands) {
  return bands.slice(1).map((band) => band.from);
}

/** Returns the keys whose condition holds, in declaration order. */
export function listTrueKeys(conditionsByKey) {
  return Object.keys(conditionsByKey).filter((key) => conditionsByKey[key]);
}

export function rejectField(field, code) {
  return {errors: [{field, code}]};
}

import mapValues from 'lodash/mapValues';
import {roundForComparison} from '../numbers';
import {listExaminedEyes} from './fields';

/** Returns the median of the readings that are not null, or undefined if there are none. */
function calculateMedian(readings) {
  const sortedReadings = readings.filter(Number.isFinite).sort((first, second) => first - second);
  if (sortedReadings.length === 0) {
    return undefined;
  }
  const middleIndex = (sortedReadings.length - 1) / 2;
  return roundForComparison((sortedReadings[Math.floor(middleIndex)] + sortedReadings[Math.ceil(middleIndex)]) / 2);
}

/** Returns the values of each examined eye, keyed by eye, with each list of readings reduced to its median. */
export function collectMeasurements(inputs) {
  const reduceReadings = (value) => (Array.isArray(value) ? calculateMedian(value) : value);
  return Object.fromEntries(listExaminedEyes(inputs).map((eye) => [eye, mapValues(inputs[eye], reduceReadings)]));
}

/** Returns the value of each of `keys` in each eye of `recordsByEye`, including those that are undefined. */
export function listEyeValues(recordsByEye, ...keys) {
  const values = [];
  for (const record of Object.values(recordsByEye)) {
    keys.forEach((key) => values.push(record[key]));
  }
  return values;
}

/** Returns undefined unless both eyes have an osmolarity. */
export function calculateOsmolarityDifference({od, os}) {
  const difference = Math.abs(od?.osmolarity - os?.osmolarity);
  return Number.isNaN(difference) ? undefined : difference;
}

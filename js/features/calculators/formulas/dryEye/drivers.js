import mapValues from 'lodash/mapValues';
import {listEyeValues} from './measurements';
import {assessTest, combineLenient, combineStrict, NEGATIVE, POSITIVE, UNKNOWN} from './status';

/** Returns the status of each assessed driver, by eye. A driver's test is a marker or a per-eye input. */
export function assessDrivers({measurements, markersByEye}, {drivers, cutoffs}) {
  return mapValues(measurements, (values, eye) => {
    const statuses = {};
    for (const {driver, tests} of drivers) {
      const status = combineLenient(
        tests.map((key) => markersByEye[eye][key] ?? assessTest(values[key], cutoffs[key])),
      );
      if (status !== UNKNOWN) {
        statuses[driver] = status;
      }
    }
    return statuses;
  });
}

function assessEvaporation({blink, lipid, mgd}) {
  return blink === POSITIVE ? POSITIVE : combineLenient([lipid, mgd]);
}

function selectSubtype(aqueous, evaporative) {
  if (aqueous === POSITIVE) {
    return evaporative === POSITIVE ? 'mixed' : 'aqueousDeficient';
  }
  if (evaporative === POSITIVE) {
    return 'evaporative';
  }
  return aqueous === NEGATIVE && evaporative === NEGATIVE ? 'unclassified' : 'undetermined';
}

/** A subtype is provisional when one of its two axes is positive and the other is unknown. */
export function classifySubtype(outcome, drivers) {
  if (outcome !== 'dryEye') {
    return {subtype: null, isSubtypeProvisional: false};
  }
  const axes = [
    combineStrict(listEyeValues(drivers, 'aqueous')),
    combineStrict(Object.values(drivers).map(assessEvaporation)),
  ];
  return {subtype: selectSubtype(...axes), isSubtypeProvisional: axes.includes(POSITIVE) && axes.includes(UNKNOWN)};
}

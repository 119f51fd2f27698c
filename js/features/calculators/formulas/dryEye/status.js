import {roundForComparison} from '../numbers';

export const POSITIVE = 'positive';
export const NEGATIVE = 'negative';
export const UNKNOWN = 'unknown';

const COMPARATORS = {
  '<': (value, limit) => roundForComparison(value) < limit,
  '<=': (value, limit) => roundForComparison(value) <= limit,
  '>': (value, limit) => roundForComparison(value) > limit,
  '>=': (value, limit) => roundForComparison(value) >= limit,
  '!=': (value, normalValue) => value !== normalValue,
};

/** Returns the cut-offs that apply under `criteria`, as {operator, value} by test key. */
export function selectCutoffs(ruleTable, criteria) {
  return {...ruleTable.cutoffs, ...ruleTable.breakupCutoffs[criteria]};
}

/** Returns false if `value` or `cutoff` is undefined. */
export function meetsCutoff(value, cutoff) {
  return value !== undefined && cutoff !== undefined && COMPARATORS[cutoff.operator](value, cutoff.value);
}

/** `isPositive` takes precedence over `isNegative`. */
export function resolveStatus({isPositive, isNegative}) {
  if (isPositive) {
    return POSITIVE;
  }
  return isNegative ? NEGATIVE : UNKNOWN;
}

/** Returns the status of one test. A boolean needs no cut-off; any other value without one is unknown. */
export function assessTest(value, cutoff) {
  if (typeof value === 'boolean') {
    return value ? POSITIVE : NEGATIVE;
  }
  return resolveStatus({
    isPositive: meetsCutoff(value, cutoff),
    isNegative: value !== undefined && cutoff !== undefined,
  });
}

/** Positive if any status is positive, and negative only if all are negative. */
export function combineStrict(statuses) {
  return resolveStatus({
    isPositive: statuses.includes(POSITIVE),
    isNegative: statuses.every((status) => status === NEGATIVE),
  });
}

/** Positive if any status is positive, and otherwise negative if any is negative. */
export function combineLenient(statuses) {
  return resolveStatus({isPositive: statuses.includes(POSITIVE), isNegative: statuses.includes(NEGATIVE)});
}

export function findFirstKnown(statuses) {
  return statuses.find((status) => status !== UNKNOWN) ?? UNKNOWN;
}

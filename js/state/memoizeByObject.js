import memoize from 'lodash/memoize';

/** Caches compute(object) for as long as object is in use. */
export function memoizeByObject(compute) {
  return Object.assign(memoize(compute), {cache: new WeakMap()});
}

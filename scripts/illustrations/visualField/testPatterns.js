// Field coordinates are degrees from fixation as the patient sees them: +x is right and +y is up.
import range from 'lodash/range.js';
import {getLength} from '../common/math.js';
import {requireEntry} from '../common/validation.js';

/** `extent` is the half-length of the plot's axes. `nasalPoints` are given for a right eye. */
export const TEST_PATTERNS = {
  '24-2': {
    spacing: 6,
    radius: 24,
    extent: 30,
    tickInterval: 10,
    nasalPoints: [
      {x: -27, y: 3},
      {x: -27, y: -3},
    ],
  },
  '10-2': {spacing: 2, radius: 9.2, extent: 10, tickInterval: 5, nasalPoints: []},
};

/** The sign of x in each eye's temporal field. */
export const TEMPORAL_SIGNS = {OD: 1, OS: -1};

/** The grid is offset by half its spacing, so that no point lies on a meridian. */
export function listTestPoints(patternName, eye) {
  const {spacing, radius, extent, nasalPoints} = requireEntry(TEST_PATTERNS, 'patternName', patternName);
  const temporalSign = requireEntry(TEMPORAL_SIGNS, 'eye', eye);
  const coordinates = range(spacing / 2 - extent, extent, spacing);
  return [
    ...coordinates.flatMap((y) => coordinates.map((x) => ({x, y}))).filter(({x, y}) => getLength(x, y) < radius),
    ...nasalPoints.map(({x, y}) => ({x: temporalSign * x, y})),
  ];
}

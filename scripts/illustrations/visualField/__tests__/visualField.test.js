import {VISUAL_FIELD_PLATES} from '../plates.js';
import {renderVisualField} from '../renderVisualField.js';
import {getProbabilityLevel, interpolateSensitivity, measureField} from '../sensitivity.js';
import {listTestPoints} from '../testPatterns.js';

const findPlate = (name) => VISUAL_FIELD_PLATES.find(({id}) => id === `plate-field-${name}`);
const measurePlate = (name, eye) => measureField(findPlate(name), eye);

function listDefectiveQuadrants(field) {
  const quadrants = field.analyzedPoints
    .filter((point) => getProbabilityLevel(point, point.patternDeviation) <= 1)
    .map(({x, y}) => `${y > 0 ? 'superior' : 'inferior'} ${x > 0 ? 'right' : 'left'}`);
  return [...new Set(quadrants)].sort();
}

test.each([
  ['24-2', 54],
  ['10-2', 68],
])('the %s pattern has %i test points', (patternName, expectedCount) => {
  expect(listTestPoints(patternName, 'OD')).toHaveLength(expectedCount);
});

test.each([
  ['OD', 15],
  ['OS', -15],
])('the blind spot of %s is at x = %i and not on the nasal side', (eye, x) => {
  const field = measurePlate('normal', eye);

  expect(interpolateSensitivity(field, {x, y: -1.5})).toBeLessThan(0);
  expect(interpolateSensitivity(field, {x: -x, y: -1.5})).toBeGreaterThan(25);
});

test.each([
  ['normal', 'OD', []],
  ['nasal-step', 'OD', ['superior left']],
  ['arcuate', 'OD', ['superior left', 'superior right']],
  ['altitudinal', 'OS', ['inferior left', 'inferior right']],
  ['bitemporal-hemianopia', 'OS', ['inferior left', 'superior left']],
  ['bitemporal-hemianopia', 'OD', ['inferior right', 'superior right']],
  ['homonymous-hemianopia', 'OS', ['inferior right', 'superior right']],
  ['homonymous-hemianopia', 'OD', ['inferior right', 'superior right']],
  ['superior-quadrantanopia', 'OS', ['superior left']],
  ['superior-quadrantanopia', 'OD', ['superior left']],
])('%s in %s affects the quadrants %j', (name, eye, expectedQuadrants) => {
  expect(listDefectiveQuadrants(measurePlate(name, eye))).toEqual(expectedQuadrants);
});

test.each([
  ['horizontal', 'arcuate', {x: -18, y: 0.5}, {x: -18, y: -0.5}],
  ['vertical', 'homonymous-hemianopia', {x: 0.5, y: 9}, {x: -0.5, y: 9}],
])('interpolation does not cross the %s meridian', (meridian, name, affectedPosition, sparedPosition) => {
  const field = measurePlate(name, 'OD');

  expect(interpolateSensitivity(field, affectedPosition)).toBeLessThan(10);
  expect(interpolateSensitivity(field, sparedPosition)).toBeGreaterThan(25);
});

test('a plate renders the same pixels on every run', () => {
  const [first, second] = [renderVisualField(findPlate('nasal-step')), renderVisualField(findPlate('nasal-step'))];

  expect(first.canvas.data().equals(second.canvas.data())).toBe(true);
});

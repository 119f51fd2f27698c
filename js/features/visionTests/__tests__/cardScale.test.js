import {getDisplayKey, orientCard} from '../calibration/cardScale';

const DISPLAY = {width: 390, height: 844, scale: 3};

test('a calibration survives a rotation', () => {
  expect(getDisplayKey({width: 844, height: 390, scale: 3})).toBe(getDisplayKey(DISPLAY));
});

test.each([{width: 320, height: 693}, {scale: 2}])('a calibration does not survive the display change %j', (change) => {
  expect(getDisplayKey({...DISPLAY, ...change})).not.toBe(getDisplayKey(DISPLAY));
});

test.each([
  [585, 85.6],
  [450, 53.98],
])('an area %i units high measures the %p mm edge', (height, expectedEdgeMm) => {
  expect(orientCard(height).heightMm).toBe(expectedEdgeMm);
});

import {createCurve, getCurvePoint, parsePoints} from '../curves.js';

test('keeps the segment before a corner straight', () => {
  const point = getCurvePoint(createCurve('0,0 100,0! 100,100'), 0.25);

  expect(point).toMatchObject({x: expect.closeTo(50), y: expect.closeTo(0)});
});

test('names the malformed point', () => {
  expect(() => parsePoints('0,0 100')).toThrow('received "100"');
});

import {createRandom} from '../../common/random.js';
import {createLidGeometry} from '../anatomy/lidGeometry.js';
import {createView} from '../core/view.js';
import {createGradedDots} from '../lesions/cornealStaining.js';
import {createAcini} from '../lesions/meibomianGlands.js';
import {GRADED_PLATES} from '../plates/graded.js';

function getGlandLossFraction(grade) {
  const {seed, view, lids} = GRADED_PLATES.find(({id}) => id === `plate-gland-loss-${grade}`).base;
  const geometry = createLidGeometry(createView(view, {columnCount: 40, rowCount: 30}), seed, lids);
  const acini = createAcini({seed, lids: geometry}, {grade});
  return acini.filter(({remainingLength}) => remainingLength < 0).length / acini.length;
}

test.each([
  [0, 0, 1],
  [1, 2, 10],
  [2, 11, 32],
  [3, 33, 100],
  [4, 101, 316],
  [5, 317, Infinity],
])('Oxford grade %d draws between %d and %d dots', (grade, minCount, maxCount) => {
  const dots = createGradedDots(createRandom('test'), grade);

  expect(dots.length).toBeGreaterThanOrEqual(minCount);
  expect(dots.length).toBeLessThanOrEqual(maxCount);
});

test('an Oxford grade above 5 is rejected', () => {
  expect(() => createGradedDots(createRandom('test'), 6)).toThrow('grade must be one of 0, 1, 2, 3, 4, 5; received 6');
});

test('meiboscore 0 loses no gland tissue', () => {
  expect(getGlandLossFraction(0)).toBe(0);
});

test.each([
  [1, 0, 1],
  [2, 1, 2],
  [3, 2, 3],
])('meiboscore %d loses between %d/3 and %d/3 of the gland tissue', (grade, minThirds, maxThirds) => {
  const lossFraction = getGlandLossFraction(grade);

  expect(lossFraction).toBeGreaterThan(minThirds / 3);
  expect(lossFraction).toBeLessThan(maxThirds / 3);
});

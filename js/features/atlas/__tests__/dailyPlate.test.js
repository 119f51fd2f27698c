import range from 'lodash/range';
import {selectDailyPlate} from '../dailyPlate';

test.each([110, 111, 148])('shows each of %d plates before it repeats one', (plateCount) => {
  const plates = range(plateCount);

  const dailyPlates = range(plateCount).map((day) => selectDailyPlate(plates, new Date(2027, 0, day)));

  expect(new Set(dailyPlates).size).toBe(plateCount);
});

test('keeps the same plate from morning to night', () => {
  const plates = range(110);

  expect(selectDailyPlate(plates, new Date(2027, 6, 9, 0, 1))).toBe(
    selectDailyPlate(plates, new Date(2027, 6, 9, 23, 59)),
  );
});

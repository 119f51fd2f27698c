import dayjs from 'dayjs';

// A long step keeps the plates of a graded series, which sort together, off consecutive days. It is a prime above the
// plate count, because a common factor would skip most plates.
const DAILY_STEP = 1031;

/** Returns the plate for the local day of date, or undefined if plates is empty. */
export function selectDailyPlate(plates, date) {
  return plates[(dayjs(date).diff('2000-01-01', 'day') * DAILY_STEP) % plates.length];
}

import snapshot from '../../../../content/dist/snapshot.json';
import {CAPTION_AREA, PIN_RADIUS, placePins} from '../placePins';

const FRAME = {width: 390, height: 372};

const getDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

const layouts = snapshot.contentItems
  .filter(({details}) => details.labels)
  .map(({id, details}) => ({id, pins: placePins(details, FRAME)}));

function findPlateIds(hasConflict) {
  return layouts
    .filter(({pins}) => pins.some((pin) => pins.some((other) => other !== pin && hasConflict(pin, other))))
    .map(({id}) => id);
}

test('locates a finding inside a letterboxed image', () => {
  const [{finding}] = placePins({width: 1000, height: 500, labels: [{x: 0.25, y: 0}]}, {width: 400, height: 400});

  expect(finding).toEqual({x: 100, y: 100});
});

test('keeps the pin of a corner finding inside the frame', () => {
  const [{center}] = placePins({...FRAME, labels: [{x: 1, y: 0}]}, FRAME);

  expect(center.x).toBeLessThanOrEqual(FRAME.width - PIN_RADIUS);
  expect(center.y).toBeGreaterThanOrEqual(PIN_RADIUS);
});

test('keeps a pin clear of the caption', () => {
  const [{center}] = placePins({...FRAME, labels: [{x: 0.1, y: 0.9}]}, FRAME);

  expect(center.y).toBeLessThanOrEqual(FRAME.height - CAPTION_AREA.height - PIN_RADIUS);
});

test.each([1, 1.5, 2, 4])('no pin of a shipped plate covers a finding at zoom %d', (zoom) => {
  const getZoomedPoint = (point, origin) => ({
    x: origin.x + zoom * (point.x - origin.x),
    y: origin.y + zoom * (point.y - origin.y),
  });

  expect(
    findPlateIds((pin, other) => getDistance(pin.center, getZoomedPoint(other.finding, pin.finding)) < PIN_RADIUS),
  ).toEqual([]);
});

test('no two pins of a shipped plate overlap', () => {
  expect(findPlateIds((pin, other) => getDistance(pin.center, other.center) < 2 * PIN_RADIUS)).toEqual([]);
});

import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

export const PIN_RADIUS = 12;

const DIRECTION_COUNT = 24;
const PIN_DISTANCES = [36, 52, 68];
export const MAX_PIN_DISTANCE = Math.max(...PIN_DISTANCES);
// Space beyond this is not worth a longer leader or a worse direction.
const SUFFICIENT_GAP = 9;
const OUTWARD_WEIGHT = 6;

const getDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

function getDistanceToLeader(point, {finding, angle, distance}) {
  const projection = (point.x - finding.x) * Math.cos(angle) + (point.y - finding.y) * Math.sin(angle);
  return getDistance(point, movePoint(finding, angle, Math.min(distance, Math.max(0, projection))));
}

function movePoint({x, y}, angle, distance) {
  return {x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle)};
}

// The gaps between pin and the frame, the other findings and the pins placed so far. An overlap is negative.
function listGaps(pin, findings, placedPins, frame) {
  const {x, y} = pin.center;
  return [
    Math.min(x, y, frame.width - x, frame.height - y) - PIN_RADIUS,
    // Zooming moves a nearby finding outward along the leader, so the whole leader keeps a pin's radius from it.
    ...findings
      .filter((finding) => finding !== pin.finding)
      .map((finding) => getDistanceToLeader(finding, pin) - PIN_RADIUS),
    ...placedPins.flatMap((other) => [
      getDistance(pin.center, other.center) - 2 * PIN_RADIUS,
      getDistanceToLeader(pin.center, other) - PIN_RADIUS,
      getDistanceToLeader(other.center, pin) - PIN_RADIUS,
    ]),
  ];
}

const getCrowdingCost = (gaps) => sumBy(gaps, (gap) => Math.max(0, SUFFICIENT_GAP - gap) ** 2);

/** Returns the position and size of an image that is scaled to fit frame and centered in it. */
function fitImage(image, frame) {
  const scale = Math.min(frame.width / image.width, frame.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  return {left: (frame.width - width) / 2, top: (frame.height - height) / 2, width, height};
}

/**
 * Places a numbered pin beside each label of a plate that is fitted to frame, clear of every finding and other pin.
 * Returns {finding, center, angle, distance} for each: both points in frame coordinates, and the leader between them.
 */
export function placePins(plateDetails, frame) {
  const {left, top, width, height} = fitImage(plateDetails, frame);
  const findings = plateDetails.labels.map(({x, y}) => ({x: left + x * width, y: top + y * height}));
  const centroid = {x: meanBy(findings, 'x'), y: meanBy(findings, 'y')};
  const placedPins = [];
  for (const finding of findings) {
    const outwardAngle = Math.atan2(finding.y - centroid.y, finding.x - centroid.x);
    const candidates = PIN_DISTANCES.flatMap((distance) =>
      times(DIRECTION_COUNT, (index) => {
        const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
        return {finding, angle, distance, center: movePoint(finding, angle, distance)};
      }),
    );
    placedPins.push(
      minBy(
        candidates,
        (pin) =>
          getCrowdingCost(listGaps(pin, findings, placedPins, frame)) +
          pin.distance -
          OUTWARD_WEIGHT * Math.cos(pin.angle - outwardAngle),
      ),
    );
  }
  return placedPins;
}

import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

export const PIN_RADIUS = 12;

const DIRECTION_COUNT = 24;
const PIN_DISTANCES = [36, 52, 68];
export const MAX_PIN_DISTANCE = Math.max(...PIN_DISTANCES);
// Space beyond this is not worth a longer leader or a worse direction.
const SUFFICIENT_GAP = 9;
const OUTWARD_WEIGHT = 6;
/** The lower left corner of the frame, which the caption "Illustration" covers. */
export const CAPTION_AREA = {width: 104, height: 30};

// Every possible line from a finding to its pin, shortest first.
const LEADERS = PIN_DISTANCES.flatMap((distance) =>
  times(DIRECTION_COUNT, (index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return {angle, distance, direction: {x: Math.cos(angle), y: Math.sin(angle)}};
  }),
);

const getDistance = (from, to) => Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);

const movePoint = ({x, y}, direction, distance) => ({x: x + distance * direction.x, y: y + distance * direction.y});

function getDistanceToLeader(point, {finding, direction, distance}) {
  const projection = (point.x - finding.x) * direction.x + (point.y - finding.y) * direction.y;
  return getDistance(point, movePoint(finding, direction, Math.min(distance, Math.max(0, projection))));
}

// An overlap is a negative gap.
const getGapCost = (gap) => Math.max(0, SUFFICIENT_GAP - gap) ** 2;

function getCrowdingCost(pin, {frame, otherFindings, placedPins}) {
  const {x, y} = pin.center;
  const frameCost = getGapCost(Math.min(x, y, frame.width - x, frame.height - y) - PIN_RADIUS);
  const captionCost = getGapCost(Math.max(x - CAPTION_AREA.width, frame.height - CAPTION_AREA.height - y) - PIN_RADIUS);
  // Zooming moves a nearby finding outward along the leader, so the whole leader keeps a pin's radius from it.
  const findingCost = sumBy(otherFindings, (finding) => getGapCost(getDistanceToLeader(finding, pin) - PIN_RADIUS));
  const pinCost = sumBy(
    placedPins,
    (other) =>
      getGapCost(getDistance(pin.center, other.center) - 2 * PIN_RADIUS) +
      getGapCost(getDistanceToLeader(pin.center, other) - PIN_RADIUS) +
      getGapCost(getDistanceToLeader(other.center, pin) - PIN_RADIUS),
  );
  return frameCost + captionCost + findingCost + pinCost;
}

function findLowestCostPin(finding, outwardAngle, obstacles) {
  let best = {pin: null, cost: Infinity};
  for (const {angle, distance, direction} of LEADERS) {
    const leaderCost = distance - OUTWARD_WEIGHT * Math.cos(angle - outwardAngle);
    // The crowding cost is never negative, so most leaders are ruled out without computing it.
    if (leaderCost < best.cost) {
      const pin = {finding, angle, distance, direction, center: movePoint(finding, direction, distance)};
      const cost = leaderCost + getCrowdingCost(pin, obstacles);
      best = cost < best.cost ? {pin, cost} : best;
    }
  }
  return best.pin;
}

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
    const otherFindings = findings.filter((other) => other !== finding);
    placedPins.push(findLowestCostPin(finding, outwardAngle, {frame, otherFindings, placedPins}));
  }
  return placedPins;
}

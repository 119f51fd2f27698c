import times from 'lodash/times';

// Lengths are in plate diameters, with y downward. A centerline spans 0.22 (0.28 for the 4) by 0.44 around the origin.
const STROKE_WIDTH = 0.1;
const DIGIT_PITCH = 0.41;
const HALF_WIDTH = 0.14 + STROKE_WIDTH / 2;
const HALF_HEIGHT = 0.22 + STROKE_WIDTH / 2;
const ARC_SEGMENT_COUNT = 12;

function createArc(centerX, centerY, radiusX, radiusY, startDegrees, endDegrees) {
  return times(ARC_SEGMENT_COUNT + 1, (index) => {
    const angle = ((startDegrees + ((endDegrees - startDegrees) * index) / ARC_SEGMENT_COUNT) * Math.PI) / 180;
    return {x: centerX + radiusX * Math.cos(angle), y: centerY + radiusY * Math.sin(angle)};
  });
}

const SIX = [...createArc(0.06, 0.06, 0.17, 0.28, 270, 180), ...createArc(0, 0.105, 0.11, 0.115, 180, -180)];

const CENTERLINES = {
  0: [...createArc(0, -0.08, 0.11, 0.14, 180, 360), ...createArc(0, 0.08, 0.11, 0.14, 0, 180), {x: -0.11, y: -0.08}],
  2: [...createArc(0, -0.115, 0.105, 0.105, 190, 395), {x: -0.11, y: 0.22}, {x: 0.11, y: 0.22}],
  4: [
    {x: 0.085, y: 0.22},
    {x: 0.085, y: -0.22},
    {x: 0.05, y: -0.22},
    {x: -0.14, y: 0.1},
    {x: 0.14, y: 0.1},
  ],
  5: [
    {x: 0.1, y: -0.22},
    {x: -0.085, y: -0.22},
    {x: -0.1, y: -0.02},
    ...createArc(-0.02, 0.095, 0.13, 0.125, 260, 495),
  ],
  6: SIX,
  7: [
    {x: -0.11, y: -0.22},
    {x: 0.11, y: -0.22},
    {x: -0.04, y: 0.22},
  ],
  9: SIX.map(({x, y}) => ({x: -x, y: -y})),
};

function measureSegmentDistance(x, y, start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = ((x - start.x) * deltaX + (y - start.y) * deltaY) / (deltaX * deltaX + deltaY * deltaY);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(x - start.x - fraction * deltaX, y - start.y - fraction * deltaY);
}

function isOnStroke(x, y, points) {
  return (
    Math.abs(x) <= HALF_WIDTH &&
    Math.abs(y) <= HALF_HEIGHT &&
    points.some((end, index) => index > 0 && measureSegmentDistance(x, y, points[index - 1], end) <= STROKE_WIDTH / 2)
  );
}

/** Returns the index of the digit that covers the point when `digits` are centered on the plate, or -1. */
export function findDigitIndex({x, y}, digits) {
  return digits.findIndex((digit, index) =>
    isOnStroke(x - (index - (digits.length - 1) / 2) * DIGIT_PITCH, y, CENTERLINES[digit]),
  );
}

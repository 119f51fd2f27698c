// A curve is an array of evenly spaced {x, y} points. An outline is a curve that is filled as a closed polygon.
import {curveCatmullRom, curveCatmullRomClosed, line} from 'd3-shape';
import meanBy from 'lodash/meanBy.js';
import {clamp, getAngle, getDistance, lerp, lerpPoint, movePoint, sampleCurve, TAU, toRadians} from '../common/math.js';

const POINT_SPACING = 2;
const MIN_POINT_COUNT = 12;
const BEZIER_SAMPLE_COUNT = 24;

export const ORIGIN = {x: 0, y: 0};

/** Parses "x,y x,y …", the syntax of the SVG points attribute. */
export function parsePoints(text) {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [x, y] = pair.split(',').map(Number);
      if (!Number.isFinite(x) || !Number.isFinite(y)) {
        throw new SyntaxError(`point must have the form x,y; received "${pair}"`);
      }
      return {x, y};
    });
}

function getBezierPoint(points, fraction) {
  const reducedPoints = points.slice(1).map((point, index) => lerpPoint(points[index], point, fraction));
  return reducedPoints.length === 1 ? reducedPoints[0] : getBezierPoint(reducedPoints, fraction);
}

function flattenSpline(controlPoints, curveFactory) {
  const points = [];
  const addPoint = (x, y) => points.push({x, y});
  const addBezier = (x1, y1, x2, y2, x, y) => {
    const bezier = [points.at(-1), {x: x1, y: y1}, {x: x2, y: y2}, {x, y}];
    points.push(...sampleCurve(BEZIER_SAMPLE_COUNT, (fraction) => getBezierPoint(bezier, fraction)).slice(1));
  };
  const pathRecorder = {moveTo: addPoint, lineTo: addPoint, bezierCurveTo: addBezier, closePath() {}};
  line().curve(curveFactory).context(pathRecorder)(controlPoints.map(({x, y}) => [x, y]));
  return points;
}

function resamplePolyline(points) {
  const distances = [0];
  points.slice(1).forEach((point, index) => distances.push(distances[index] + getDistance(points[index], point)));
  const length = distances.at(-1);
  let index = 1;
  return sampleCurve(Math.max(MIN_POINT_COUNT, Math.round(length / POINT_SPACING)), (fraction) => {
    while (distances[index] < fraction * length) {
      index++;
    }
    const segmentFraction = (fraction * length - distances[index - 1]) / (distances[index] - distances[index - 1]);
    return lerpPoint(points[index - 1], points[index], segmentFraction);
  });
}

export const createSpline = (controlPoints) => resamplePolyline(flattenSpline(controlPoints, curveCatmullRom));

/** Creates an open spline through the points of text. A point with the suffix "!" is a corner. */
export function createCurve(text) {
  const segments = text.replace(/(\S+)!/g, '$1|$1').split('|');
  return resamplePolyline(segments.flatMap((segment) => flattenSpline(parsePoints(segment), curveCatmullRom)));
}

/** Creates a closed spline through the points of text. It starts at the second point. */
export const createOutline = (text) => resamplePolyline(flattenSpline(parsePoints(text), curveCatmullRomClosed));

export const joinCurves = (...curves) => resamplePolyline(curves.flat());

/** Angles are in degrees, clockwise from 3 o'clock. */
export function createArc(center, radius, startDegrees, endDegrees) {
  return sampleCurve(240, (fraction) => movePoint(center, toRadians(lerp(startDegrees, endDegrees, fraction)), radius));
}

/** Scales point, rotates it by angle radians and translates it by (x, y). */
export function transformPoint(point, {x = 0, y = 0, angle = 0, scale = 1, scaleX = scale, scaleY = scale}) {
  return movePoint(movePoint({x, y}, angle, point.x * scaleX), angle + Math.PI / 2, point.y * scaleY);
}

export const transformCurve = (curve, transform) => curve.map((point) => transformPoint(point, transform));

export function createEllipse({x, y}, radiusX, radiusY = radiusX, angle = 0) {
  const pointCount = Math.round(clamp(2 * (radiusX + radiusY), 20, 240));
  const unitCircle = sampleCurve(pointCount, (fraction) => movePoint(ORIGIN, fraction * TAU, 1));
  return transformCurve(unitCircle, {x, y, angle, scaleX: radiusX, scaleY: radiusY});
}

/** An exponent of 2 gives an ellipse; larger exponents approach a rectangle. */
export function createSuperellipse(center, radiusX, radiusY, exponent) {
  const getSignedPower = (value) => Math.sign(value) * Math.abs(value) ** (2 / exponent);
  return createArc(ORIGIN, 1, 0, 360).map(({x, y}) => ({
    x: center.x + radiusX * getSignedPower(x),
    y: center.y + radiusY * getSignedPower(y),
  }));
}

export const getCurveLength = (curve) => getDistance(curve[0], curve[1]) * (curve.length - 1);

/** Returns {x, y, angle} at a fraction of the curve's length; angle is the tangent direction. */
export function getCurvePoint(curve, fraction) {
  const position = clamp(fraction) * (curve.length - 1);
  const index = Math.min(Math.floor(position), curve.length - 2);
  return {
    ...lerpPoint(curve[index], curve[index + 1], position - index),
    angle: getAngle(curve[index], curve[index + 1]),
  };
}

export function sliceCurve(curve, startFraction, endFraction) {
  const pointCount = Math.max(MIN_POINT_COUNT, Math.round(curve.length * Math.abs(endFraction - startFraction)));
  return sampleCurve(pointCount, (fraction) => getCurvePoint(curve, lerp(startFraction, endFraction, fraction)));
}

/** distance is a number or `(fraction) => number`. A positive distance moves a left-to-right curve down. */
export function offsetCurve(curve, distance) {
  return sampleCurve(curve.length, (fraction) => {
    const point = getCurvePoint(curve, fraction);
    return movePoint(point, point.angle + Math.PI / 2, typeof distance === 'function' ? distance(fraction) : distance);
  });
}

/** Displaces points by a noise field of their position, so that outlines with a common edge still meet. */
export function distortCurve(random, curve, amplitude, wavelength) {
  return curve.map(({x, y}) => ({
    x: x + amplitude * random.sampleNoise(x / wavelength, y / wavelength),
    y: y + amplitude * random.sampleNoise(y / wavelength + 40, x / wavelength),
  }));
}

export const closeOutline = (outline) => [...outline, outline[0]];

export const getCentroid = (points) => ({x: meanBy(points, 'x'), y: meanBy(points, 'y')});

export function getBounds(outline) {
  const xValues = outline.map(({x}) => x);
  const yValues = outline.map(({y}) => y);
  return [Math.min(...xValues), Math.min(...yValues), Math.max(...xValues), Math.max(...yValues)];
}

// A defect is `({x, y, temporalX}) => loss` in decibels. temporalX is x with the eye's temporal field positive.
// `side` is 1 for the right or superior hemifield and -1 for the left or inferior one.
import {getLength, getSpanWeight, lerp, smoothstep, toRadians} from '../common/math.js';

/** Bundles converge just temporal to the center of the blind spot. */
const BUNDLE_ORIGIN_X = 18;
const BUNDLE_ASPECT_RATIO = 0.75;
const BUNDLE_EDGE_DEGREES = 2.5;

const isInHemifield = (coordinate, side) => Math.sign(coordinate) === side;

/**
 * Models each nerve fiber bundle as half an ellipse from the blind spot to the nasal horizontal meridian. Returns the
 * eccentricity at which the point's bundle ends, and the point's angle along it: 0 at that end and PI at the disc.
 */
function locateOnBundle({temporalX, y}) {
  const nasalOffset = BUNDLE_ORIGIN_X - temporalX;
  if (nasalOffset <= 0) {
    return {endEccentricity: Infinity, angle: Math.PI};
  }
  const height = Math.abs(y) / BUNDLE_ASPECT_RATIO;
  const radius = (nasalOffset ** 2 + height ** 2) / (2 * nasalOffset);
  return {endEccentricity: 2 * radius - BUNDLE_ORIGIN_X, angle: Math.atan2(height, nasalOffset - radius)};
}

/** Loss along the bundles that end within endEccentricities, for arcDegrees from the nasal horizontal meridian. */
export function createBundleDefect({side, endEccentricities, arcDegrees = Infinity, loss}) {
  return (point) => {
    if (!isInHemifield(point.y, side)) {
      return 0;
    }
    const {endEccentricity, angle} = locateOnBundle(point);
    const taper = smoothstep(1.4, 0.4, angle / toRadians(arcDegrees));
    return loss * taper * getSpanWeight(endEccentricities, BUNDLE_EDGE_DEGREES, endEccentricity);
  };
}

/** Loss of a superior or inferior hemifield that is densest nasally. */
export function createAltitudinalDefect({side, loss}) {
  return ({temporalX, y}) => (isInHemifield(y, side) ? loss * lerp(1, 0.5, smoothstep(0, 24, temporalX)) : 0);
}

/** An elliptical scotoma. softness is the half-width of its edge, relative to its radii. */
export function createScotoma({center, radiusX, radiusY, softness, loss}) {
  return ({temporalX, y}) => {
    const distance = getLength((temporalX - center.temporalX) / radiusX, (y - center.y) / radiusY);
    return loss * smoothstep(1 + softness, 1 - softness, distance);
  };
}

export function createRingScotoma({eccentricities, superiorLoss, inferiorLoss}) {
  return ({x, y}) => {
    const eccentricity = getLength(x, y);
    const loss = lerp(inferiorLoss, superiorLoss, smoothstep(-1, 1, y / eccentricity));
    return loss * getSpanWeight(eccentricities, 1.2, eccentricity);
  };
}

/** Loss everywhere except in `islands`, each of which has the shape parameters of a scotoma and a `sparing` in 0..1. */
export function createConstriction({islands, loss}) {
  const sparedRegions = islands.map(({sparing, ...shape}) => createScotoma({...shape, loss: sparing * loss}));
  return (point) => loss - Math.max(...sparedRegions.map((getSparing) => getSparing(point)));
}

/** A chiasmal defect, which grades from superiorLoss to inferiorLoss. */
export function createTemporalHemianopia({superiorLoss, inferiorLoss}) {
  return ({temporalX, y}) => (temporalX > 0 ? lerp(inferiorLoss, superiorLoss, smoothstep(-24, 9, y)) : 0);
}

export function createHomonymousHemianopia({side, loss}) {
  return ({x}) => (isInHemifield(x, side) ? loss : 0);
}

/** A homonymous wedge with a sharp edge on the superior vertical meridian and a sloping edge sectorDegrees from it. */
export function createSuperiorQuadrantanopia({side, sectorDegrees, loss}) {
  return ({x, y}) => {
    const sectorFraction = Math.atan2(Math.abs(x), y) / toRadians(sectorDegrees);
    return isInHemifield(x, side) ? loss * smoothstep(1.25, 0.75, sectorFraction) : 0;
  };
}

// A band is the region between two curves of the same direction. Textures follow its (along, across) coordinates.
import {interpolateBasis} from 'd3-interpolate';
import {getAngle, lerp, lerpPoint, sampleCurve} from '../common/math.js';
import {createCurve, getCurvePoint, offsetCurve} from './curves.js';

const TANGENT_STEP = 0.004;

export function createBand(firstEdge, secondEdge) {
  const getPoint = (along, across = 0.5) =>
    lerpPoint(getCurvePoint(firstEdge, along), getCurvePoint(secondEdge, along), across);
  return {
    outline: [...firstEdge, ...secondEdge.toReversed()],
    getPoint,
    getDirection: (along, across) =>
      getAngle(getPoint(along - TANGENT_STEP, across), getPoint(along + TANGENT_STEP, across)),
    getCurve: (across, start = 0, end = 1) =>
      sampleCurve(Math.ceil(8 + 160 * (end - start)), (fraction) => getPoint(lerp(start, end, fraction), across)),
  };
}

/** Creates a band around centerline. widths are interpolated from its start to its end. */
export function createTube(centerline, widths) {
  const getWidth = interpolateBasis(widths);
  const createEdge = (side) => offsetCurve(centerline, (fraction) => (side * getWidth(fraction)) / 2);
  return createBand(createEdge(-1), createEdge(1));
}

export const sliceBand = (band, startAcross, endAcross) =>
  createBand(band.getCurve(startAcross), band.getCurve(endAcross));

/** Creates a layer across the whole scene from y = top to y = bottom at its center, lower by sag at its ends. */
export function createArchedLayer(top, bottom, sag) {
  const createEdge = (y) =>
    createCurve(`-10,${y + sag} 245,${y + sag / 4} 500,${y} 755,${y + sag / 4} 1010,${y + sag}`);
  return createBand(createEdge(top), createEdge(bottom));
}

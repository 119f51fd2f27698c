import {convertToRadians, roundTo} from './numbers';
import {normalizeAxis} from './refraction';

function convertToDoubleAngleVector(cylinderD, axisDeg) {
  const angle = convertToRadians(2 * axisDeg);
  return {x: cylinderD * Math.cos(angle), y: cylinderD * Math.sin(angle)};
}

export function calculateInducedAstigmatism(inputs) {
  const before = convertToDoubleAngleVector(inputs.preCylinderD, inputs.preSteepAxisDeg);
  const after = convertToDoubleAngleVector(inputs.postCylinderD, inputs.postSteepAxisDeg);
  const [x, y] = [after.x - before.x, after.y - before.y];
  const magnitudeD = roundTo(Math.hypot(x, y), 2);
  if (magnitudeD === 0) {
    return {magnitudeD, steepeningAxisDeg: null, flatteningAxisDeg: null, warnings: []};
  }
  const axisDeg = roundTo(normalizeAxis((Math.atan2(y, x) * 90) / Math.PI), 0);
  return {
    magnitudeD,
    steepeningAxisDeg: normalizeAxis(axisDeg),
    flatteningAxisDeg: normalizeAxis(axisDeg + 90),
    warnings: [],
  };
}

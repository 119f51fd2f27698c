import {roundTo, roundToStep} from './numbers';

/** Returns the vergence in diopters after light travels `distanceMm` in air. */
export function propagateVergence(vergenceD, distanceMm) {
  return vergenceD / (1 - (vergenceD * distanceMm) / 1000);
}

/** Maps an angle to the prescription convention of 1 to 180 degrees. */
export function normalizeAxis(degrees) {
  return ((degrees % 180) + 180) % 180 || 180;
}

export function calculateTransposition({sphereD, cylinderD, axisDeg}) {
  return {
    sphereD: roundTo(sphereD + cylinderD, 2),
    cylinderD: roundTo(-cylinderD, 2),
    axisDeg: cylinderD === 0 ? null : normalizeAxis(axisDeg + 90),
    sphericalEquivalentD: roundTo(sphereD + cylinderD / 2, 2),
    warnings: [],
  };
}

export function calculateVertexDistance({sphereD, cylinderD, axisDeg, fromVertexMm, toVertexMm}, {powerStepD}) {
  const meridians = [sphereD, sphereD + cylinderD].map((powerD) =>
    propagateVergence(powerD, fromVertexMm - toVertexMm),
  );
  const [axisMeridianD, crossMeridianD] = meridians;
  const [roundedAxisMeridianD, roundedCrossMeridianD] = meridians.map((powerD) => roundToStep(powerD, powerStepD));
  return {
    sphereD: roundTo(axisMeridianD, 2),
    cylinderD: roundTo(crossMeridianD - axisMeridianD, 2),
    roundedSphereD: roundTo(roundedAxisMeridianD, 2),
    roundedCylinderD: roundTo(roundedCrossMeridianD - roundedAxisMeridianD, 2),
    axisDeg: cylinderD === 0 ? null : normalizeAxis(axisDeg),
    powerStepD,
    warnings: [],
  };
}

// Traction at the vitreoretinal interface.
import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import {getGaussian, getSpanWeight, lerp} from '../../common/math.js';
import {addThickness, getColumn, getLayerPoint, mapColumns, sumThicknesses, updateColumns} from '../scan.js';
import {paintMembrane} from '../tissue.js';

/** Foveal thickness in millimeters under a contracted membrane, which drags the inner layers across the pit. */
const PUCKERED_THICKNESS = {
  nerveFiber: 0.018,
  ganglionCell: 0.05,
  innerPlexiform: 0.046,
  innerNuclear: 0.058,
  outerPlexiform: 0.032,
};
/** The share of each surface fold that each layer absorbs. */
const FOLD_SHARES = {ganglionCell: 0.55, innerPlexiform: 0.25, innerNuclear: 0.2};
const FOLD_WAVELENGTH = 0.27;
/** The share of a foveal tent's height that each layer absorbs. */
const TENT_SHARES = {nerveFiber: 0.04, innerPlexiform: 0.14, outerPlexiform: 0.42, outerNuclear: 0.4};
const TENT_SAG = 0.012;
const TENT_DECAY_LENGTH = 0.3;

/** A taut membrane over `span` that flattens the foveal pit and bridges folds up to foldDepth deep. */
export function addEpiretinalMembrane(layers, random, {span, foldDepth}) {
  const noise = random.createNoise(0.6, 2);
  for (const [name, thickness] of Object.entries(PUCKERED_THICKNESS)) {
    updateColumns(layers[name].thickness, (value, x) => {
      const fovealThickness = thickness * (1.2 - 0.65 * getGaussian(x, 0.3));
      return lerp(value * (1 + 0.5 * getGaussian(x, 1.5)), fovealThickness, getSpanWeight([-1.1, 1.1], 0.55, x));
    });
  }
  addThickness(layers.outerNuclear, (x) => 0.06 * getGaussian(x, 1.1) + 0.068 * getGaussian(x, 0.26));

  const getFold = (x) => {
    const ridge = Math.abs(Math.sin((Math.PI * (x + 0.045 * noise(x))) / FOLD_WAVELENGTH)) ** 1.7;
    const envelope = getSpanWeight([span[0] + 0.3, span[1] - 0.3], 0.3, x) * (1 - getGaussian(x, 0.45));
    return foldDepth * envelope * ridge * (0.75 + 0.3 * noise(x, 3));
  };
  for (const [name, share] of Object.entries(FOLD_SHARES)) {
    addThickness(layers[name], (x) => -share * getFold(x));
  }
  // The ends of the membrane merge into the nerve fiber layer.
  const getEndInset = (x) => lerp(0.014, -0.002, getSpanWeight(span, 0.4, x));
  return (pixels) => {
    const getDepth = (x) => getLayerPoint(layers.nerveFiber, x, 0).depth - getFold(x) + getEndInset(x);
    paintMembrane(pixels, random, {xRange: span, getDepth, brightness: 0.92, sigma: 0.004});
    const foldX = maxBy(range(span[0], 0, 0.01), getFold);
    return {membrane: {x: 1.2, depth: getDepth(1.2)}, fold: getLayerPoint(layers.nerveFiber, foldX, 0)};
  };
}

/** A hyaloid that has detached around the fovea and stretches it to fovealThickness within adhesionRadius. */
export function addVitreomacularTraction(layers, random, {adhesionRadius, fovealThickness}) {
  const getEdgeDistance = (x) => Math.max(0, Math.abs(x) - adhesionRadius);
  const thicknesses = sumThicknesses(layers, 'nerveFiber', 'interdigitationZone');
  const lifts = mapColumns((x) => {
    const tentThickness = fovealThickness - 0.03 * x - TENT_SAG * getGaussian(x, 0.5 * adhesionRadius);
    return (tentThickness - thicknesses[getColumn(x)]) * Math.exp(-getEdgeDistance(x) / TENT_DECAY_LENGTH);
  });
  for (const [name, share] of Object.entries(TENT_SHARES)) {
    addThickness(layers[name], (x) => share * lifts[getColumn(x)]);
  }
  return (pixels) => {
    const noise = random.createNoise(1.4, 2);
    const getDepth = (x) => {
      const anchor = getLayerPoint(layers.nerveFiber, x - Math.sign(x) * getEdgeDistance(x), 0);
      const rise = 1 - Math.exp(-getEdgeDistance(x) / 0.75);
      return anchor.depth - rise * (0.17 - 0.012 * x + 0.006 * noise(x)) + 0.02 * getEdgeDistance(x) ** 2;
    };
    paintMembrane(pixels, random, {getDepth, brightness: 0.5, sigma: 0.0036});
    return {hyaloid: {x: -1.6, depth: getDepth(-1.6)}, adhesion: {x: adhesionRadius, depth: getDepth(adhesionRadius)}};
  };
}

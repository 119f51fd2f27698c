// Lesions between the photoreceptors and the RPE.
import {smoothstep, TAU} from '../../common/math.js';
import {listLayerNames} from '../layers.js';
import {addThickness, blendColumns, getLayerPoint} from '../scan.js';
import {compressOverlyingRetina, getDome} from './profiles.js';

const DETACHED_BRIGHTNESS = {myoidZone: 0.32, ellipsoidZone: 0.66, outerSegments: 0.52};
const DISRUPTED_PHOTORECEPTOR_BRIGHTNESS = 0.4;
const CORRUGATION_WAVELENGTH = 0.56;

/** Outer segments that the RPE no longer phagocytoses lengthen by `elongation` and hang into the fluid. */
function detachPhotoreceptors(layers, random, getHeight, elongation) {
  const getWeight = (x) => smoothstep(0, 0.04, getHeight(x));
  blendColumns(layers.interdigitationZone.thickness, 0, getWeight);
  for (const [name, brightness] of Object.entries(DETACHED_BRIGHTNESS)) {
    blendColumns(layers[name].brightness, brightness, getWeight);
  }
  const noise = random.createNoise(0.2, 3);
  const getElongation = (x) => elongation * (1 + 0.4 * noise(x)) * smoothstep(0, 8 * elongation, getHeight(x));
  addThickness(layers.outerSegments, getElongation);
  addThickness(layers.subretinalFluid, (x) => getHeight(x) - getElongation(x));
}

/** A dome of fluid, `height` tall, that lifts the neurosensory retina off the RPE within `radius` of centerX. */
export function addSubretinalFluid(layers, random, {centerX, radius, height, elongation = 0.006}) {
  detachPhotoreceptors(layers, random, (x) => height * getDome({centerX, radius}, 1.5, x), elongation);
  return () => ({
    fluid: getLayerPoint(layers.subretinalFluid, centerX),
    outerSegments: getLayerPoint(layers.outerSegments, centerX + 0.45 * radius),
  });
}

/** A rhegmatogenous detachment that rises temporally from edgeX, reaching `height` over `width`. */
export function addRetinalDetachment(layers, random, {edgeX, width, height, corrugationHeight}) {
  const noise = random.createNoise(1.3, 2);
  const getLift = (x) => height * smoothstep(edgeX, edgeX - width, x) ** 0.72;
  const getHydration = (x) => smoothstep(-0.1, -1, x);
  const getFold = (x) => (0.53 + 0.47 * Math.cos((TAU * (x + 0.05 * noise(x))) / CORRUGATION_WAVELENGTH)) ** 0.5;
  const getCorrugation = (x) => corrugationHeight * getHydration(x) * getFold(x) * (1 + 0.3 * noise(x, 4));
  detachPhotoreceptors(layers, random, (x) => getLift(x) - getCorrugation(x), 0.012);
  addThickness(layers.outerNuclear, getCorrugation);
  blendColumns(layers.myoidZone.brightness, 0.46, getHydration);
  return () => ({
    fluid: getLayerPoint(layers.subretinalFluid, -0.7, 0.6),
    corrugation: getLayerPoint(layers.outerSegments, -4 * CORRUGATION_WAVELENGTH),
    attachedRetina: getLayerPoint(layers.ellipsoidZone, edgeX + 0.2),
  });
}

/** A mound of neovascular tissue, fibrin and blood that replaces the photoreceptor bands above it. */
export function addSubretinalMaterial(layers, random, lesion) {
  const noise = random.createNoise(0.45, 2);
  const getHeight = (x) => lesion.height * getDome(lesion, 1.4, x) * (1 + 0.12 * noise(x));
  addThickness(layers.subretinalMaterial, getHeight);
  compressOverlyingRetina(layers, getHeight, 0.35);
  for (const name of listLayerNames('externalLimitingMembrane', 'interdigitationZone')) {
    blendColumns(layers[name].brightness, DISRUPTED_PHOTORECEPTOR_BRIGHTNESS, (x) => smoothstep(0, 0.04, getHeight(x)));
    blendColumns(layers[name].thickness, 0.004, (x) => getDome(lesion, 1.4, x));
  }
  return () => ({material: getLayerPoint(layers.subretinalMaterial, lesion.centerX)});
}

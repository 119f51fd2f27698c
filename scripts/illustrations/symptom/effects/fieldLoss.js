// Fixation is at the center of the scene. People with field loss report missing detail that fills in with the
// surrounding colors, so only the shadow of a retinal detachment is dark.
import {getLength, smoothstep} from '../../common/math.js';
import {fillBox} from '../../drawing/shapes.js';
import {blendLayer, createFilteredCopy} from './layers.js';

/** getLoss(x, y) is 0 where sight is normal and 1 where it is absent. Detail fades before color does. */
function applyFieldLoss(scene, veilColor, getLoss) {
  const blurredLayer = createFilteredCopy(scene, 'blur(8px)');
  const filledLayer = createFilteredCopy(scene, 'blur(75px) saturate(0.6)');
  fillBox(filledLayer, [0, 0, scene.width, scene.height], veilColor);
  blendLayer(scene, blurredLayer, (x, y) => smoothstep(0, 0.45, getLoss(x, y)));
  blendLayer(scene, filledLayer, (x, y) => smoothstep(0.15, 1, getLoss(x, y)));
}

/** Returns `(x, y) => distance` from fixation, made irregular by noise. */
function createEccentricityField({random, width, height}) {
  const getNoise = random.createNoise(240, 2);
  return (x, y) => getLength(x - width / 2, (y - height / 2) * 1.1) + 16 * getNoise(x, y);
}

export function applyCentralScotoma(scene) {
  const getEccentricity = createEccentricityField(scene);
  applyFieldLoss(scene, '#8d867c48', (x, y) => smoothstep(235, 85, getEccentricity(x, y)));
}

export function applyConstriction(scene) {
  const getEccentricity = createEccentricityField(scene);
  applyFieldLoss(scene, '#8f939660', (x, y) => smoothstep(140, 370, getEccentricity(x, y)));
}

export function applyHemianopia(scene) {
  const midlineX = scene.width / 2;
  applyFieldLoss(scene, '#9a989488', (x) => smoothstep(midlineX - 10, midlineX + 70, x));
}

export function applyCurtain(scene) {
  const getNoise = scene.random.createNoise(380);
  applyFieldLoss(scene, '#1b1a20dc', (x, y) =>
    smoothstep(830, 670, getLength(x - 1130, y + 190) + 26 * getNoise(x, y)),
  );
}

import {createPixelScene} from '../drawing/shapes.js';
import {applyCentralScotoma, applyConstriction, applyCurtain, applyHemianopia} from './effects/fieldLoss.js';
import {applyBlur, applyClouding, applyDiplopia, applyHalos, applyMetamorphopsia} from './effects/optical.js';
import {applyAura, applyFlashes, applyFloaters} from './effects/positivePhenomena.js';
import {drawKitchen} from './scenes/kitchen.js';
import {drawDimLivingRoom, drawLivingRoom} from './scenes/livingRoom.js';
import {drawNightRoad, ROAD_LIGHTS} from './scenes/nightRoad.js';
import {drawPark} from './scenes/park.js';
import {drawStreet} from './scenes/street.js';
import {drawTable} from './scenes/table.js';

const WIDTH = 1200;
const HEIGHT = 900;
const IMAGE_QUALITY = 80;

const SCENES = {
  'scene-street': drawStreet,
  'scene-night-road': drawNightRoad,
  'scene-park': drawPark,
  'scene-table': drawTable,
  'scene-kitchen': drawKitchen,
  'scene-living-room': drawLivingRoom,
  'scene-dim-living-room': drawDimLivingRoom,
};

// The random stream is keyed by sceneId, so a symptom's image aligns with the normal image of its scene.
function createIllustration(id, sceneId, applySymptom) {
  function render() {
    const scene = createPixelScene(sceneId, WIDTH, HEIGHT);
    SCENES[sceneId](scene);
    applySymptom?.(scene);
    return {canvas: scene.canvas};
  }
  return {id, directoryName: 'symptoms', imageQuality: IMAGE_QUALITY, hasThumbnail: Boolean(applySymptom), render};
}

export const ILLUSTRATIONS = [
  ...Object.keys(SCENES).map((sceneId) => createIllustration(sceneId, sceneId)),
  createIllustration('symptom-blur', 'scene-street', applyBlur),
  createIllustration('symptom-glare-and-halos', 'scene-night-road', (scene) => applyHalos(scene, ROAD_LIGHTS)),
  createIllustration('symptom-cloudy-and-faded-vision', 'scene-living-room', applyClouding),
  createIllustration('symptom-floaters', 'scene-park', applyFloaters),
  createIllustration('symptom-flashes', 'scene-dim-living-room', applyFlashes),
  createIllustration('symptom-curtain-or-shadow', 'scene-park', applyCurtain),
  createIllustration('symptom-central-blind-spot', 'scene-table', applyCentralScotoma),
  createIllustration('symptom-wavy-lines', 'scene-kitchen', applyMetamorphopsia),
  createIllustration('symptom-tunnel-vision', 'scene-street', applyConstriction),
  createIllustration('symptom-loss-of-one-side', 'scene-table', applyHemianopia),
  createIllustration('symptom-double-vision', 'scene-living-room', applyDiplopia),
  createIllustration('symptom-migraine-aura', 'scene-street', applyAura),
];

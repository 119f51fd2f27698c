import {createScene} from '../drawing/paint.js';
import {drawAngleAndAqueousFlow} from './figures/angleAndAqueousFlow.js';
import {drawCornealLayers} from './figures/cornealLayers.js';
import {drawExternalEye} from './figures/externalEye.js';
import {drawExtraocularMuscles} from './figures/extraocularMuscles.js';
import {drawEyeCrossSection} from './figures/eyeCrossSection.js';
import {drawEyelidCrossSection} from './figures/eyelidCrossSection.js';
import {drawFundusLandmarks} from './figures/fundusLandmarks.js';
import {drawLacrimalSystem} from './figures/lacrimalSystem.js';
import {drawOrbitalBones} from './figures/orbitalBones.js';
import {drawPupilPathways} from './figures/pupilPathways.js';
import {drawRefractiveErrors} from './figures/refractiveErrors.js';
import {drawRetinalLayers} from './figures/retinalLayers.js';
import {drawTearFilm} from './figures/tearFilm.js';
import {drawVisualPathway} from './figures/visualPathway.js';

// Flat-colored line drawings tolerate more WebP compression than the atlas plates.
const IMAGE_QUALITY = 70;

/** drawFigure draws on a scene `height` units high and returns its labels in scene units. */
function createIllustration(id, height, drawFigure) {
  function render() {
    const scene = createScene(id, height);
    const labels = drawFigure(scene).map((label) => ({...label, x: label.x / scene.width, y: label.y / height}));
    return {canvas: scene.canvas, labels};
  }
  return {id, directoryName: 'diagrams', imageQuality: IMAGE_QUALITY, render};
}

export const ILLUSTRATIONS = [
  createIllustration('diagram-eye-cross-section', 900, drawEyeCrossSection),
  createIllustration('diagram-external-eye', 820, drawExternalEye),
  createIllustration('diagram-eyelid-cross-section', 1100, drawEyelidCrossSection),
  createIllustration('diagram-tear-film', 950, drawTearFilm),
  createIllustration('diagram-lacrimal-system', 1000, drawLacrimalSystem),
  createIllustration('diagram-corneal-layers', 910, drawCornealLayers),
  createIllustration('diagram-angle-and-aqueous-flow', 950, drawAngleAndAqueousFlow),
  createIllustration('diagram-retinal-layers', 1100, drawRetinalLayers),
  createIllustration('diagram-fundus-landmarks-and-zones', 1150, drawFundusLandmarks),
  createIllustration('diagram-extraocular-muscles-and-gaze-positions', 1020, drawExtraocularMuscles),
  createIllustration('diagram-orbital-bones-and-apex', 1250, drawOrbitalBones),
  createIllustration('diagram-visual-pathway-with-field-defects', 1000, drawVisualPathway),
  createIllustration('diagram-pupil-pathways', 900, drawPupilPathways),
  createIllustration('diagram-refractive-errors', 1000, drawRefractiveErrors),
];

import {createGlobeSection} from '../../diagram/anatomy/globeSection.js';
import {drawBeam, EYES, SPECTACLE_X} from '../../diagram/figures/refractiveErrors.js';
import {transformCurve, transformPoint} from '../../drawing/curves.js';
import {drawTransformed} from '../../drawing/paint.js';
import {CORNEA} from '../../drawing/palette.js';
import {drawTissue} from '../../drawing/tissue.js';
import {drawEyeSection} from '../parts/eyeSection.js';
import {drawLabel} from '../parts/layout.js';

const VIEW = {x: 660, y: 350, scale: 0.82};
const LABEL_Y = 725;
const BEAM_COLOR = '#ffc233';

function drawFocusingEye(scene, eye) {
  drawTransformed(scene, VIEW, () => {
    drawEyeSection(scene, {
      globe: createGlobeSection({posteriorScale: eye.posteriorScale, isDilated: true}),
      isDim: true,
    });
    if (eye.lens) {
      drawTissue(scene, transformCurve(eye.lens.outline, {x: SPECTACLE_X}), CORNEA);
    }
    drawBeam(scene, eye, eye.foci[0], BEAM_COLOR);
  });
}

const drawViewLabel = (scene, text, x, target) => drawLabel(scene, text, {x, y: LABEL_Y}, transformPoint(target, VIEW));

export function drawMyopia(scene) {
  drawFocusingEye(scene, EYES.myopia);
  drawViewLabel(scene, 'Light', 190, {x: -574, y: 104});
  drawViewLabel(scene, 'Focus falls short', 824, {x: EYES.myopia.foci[0], y: 36});
}

export function drawSpectacleCorrection(scene) {
  drawFocusingEye(scene, EYES.correctedMyopia);
  drawViewLabel(scene, 'Glasses lens', 201, {x: SPECTACLE_X, y: 196});
  drawViewLabel(scene, 'Sharp focus', 980, {x: EYES.correctedMyopia.foci[0] - 5, y: 36});
}

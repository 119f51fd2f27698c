import {createPixelScene, fillBox} from '../drawing/shapes.js';
import {drawCataract, drawGlaucoma, drawLensImplant, drawNarrowAngle} from './pictures/anteriorSegment.js';
import {drawContactLensCare, drawDropTechnique, drawLidCare} from './pictures/eyeCare.js';
import {drawCapsulotomy, drawDilation, drawDryEye, drawLidRetraction} from './pictures/eyeComparisons.js';
import {drawEyeShield, drawPatching} from './pictures/eyeCovers.js';
import {
  drawAllergy,
  drawBlepharitis,
  drawBloodSpot,
  drawPinkEye,
  drawScratch,
  drawStye,
  drawUveitis,
} from './pictures/ocularSurface.js';
import {drawMyopia, drawSpectacleCorrection} from './pictures/refraction.js';
import {drawDiabeticRetina, drawDrusen, drawRetinalScan} from './pictures/retina.js';
import {drawAmslerGrids, drawMagnifier} from './pictures/visualAids.js';
import {drawInjection, drawRetinalDetachment, drawVitreousTraction} from './pictures/vitreous.js';

const WIDTH = 1200;
const HEIGHT = 800;
const IMAGE_QUALITY = 82;
const BACKGROUND_COLORS = ['#eef8f6', '#dcf0ee'];

const PICTURES = {
  'patient-how-to-use-eye-drops': drawDropTechnique,
  'patient-warm-compresses-and-lid-cleaning': drawLidCare,
  'patient-contact-lens-safety': drawContactLensCare,
  'patient-your-dilated-eye-exam': drawDilation,
  'patient-dry-eye': drawDryEye,
  'patient-cloudy-lens-capsule': drawCapsulotomy,
  'patient-thyroid-eye-disease': drawLidRetraction,
  'patient-blepharitis': drawBlepharitis,
  'patient-styes': drawStye,
  'patient-pink-eye': drawPinkEye,
  'patient-eye-allergies': drawAllergy,
  'patient-scratched-eye': drawScratch,
  'patient-blood-spot-on-the-eye': drawBloodSpot,
  'patient-uveitis': drawUveitis,
  'patient-cataracts': drawCataract,
  'patient-choosing-a-lens-implant': drawLensImplant,
  'patient-glaucoma': drawGlaucoma,
  'patient-narrow-angles': drawNarrowAngle,
  'patient-after-cataract-surgery': drawEyeShield,
  'patient-lazy-eye-and-patching': drawPatching,
  'patient-diabetes-and-your-eyes': drawDiabeticRetina,
  'patient-macular-degeneration': drawDrusen,
  'patient-plaquenil-eye-checks': drawRetinalScan,
  'patient-eye-injections': drawInjection,
  'patient-flashes-and-floaters': drawVitreousTraction,
  'patient-retinal-detachment-and-gas-bubbles': drawRetinalDetachment,
  'patient-nearsightedness-in-children': drawMyopia,
  'patient-why-you-need-glasses': drawSpectacleCorrection,
  'patient-using-an-amsler-grid': drawAmslerGrids,
  'patient-living-with-low-vision': drawMagnifier,
};

export const ILLUSTRATIONS = Object.entries(PICTURES).map(([id, drawPicture]) => ({
  id,
  directoryName: 'education',
  imageQuality: IMAGE_QUALITY,
  render() {
    const scene = createPixelScene(id, WIDTH, HEIGHT);
    fillBox(scene, [0, 0, WIDTH, HEIGHT], BACKGROUND_COLORS);
    drawPicture(scene);
    return {canvas: scene.canvas};
  },
}));

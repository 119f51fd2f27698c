// Variations on the globe section of the diagrams, in its coordinates.
import {createGlobeSection, drawGlobeSection} from '../../diagram/anatomy/globeSection.js';
import {drawVesselTree} from '../../diagram/anatomy/vessels.js';
import {createTube} from '../../drawing/bands.js';
import {createCurve, createEllipse, transformCurve} from '../../drawing/curves.js';
import {fillOutline} from '../../drawing/paint.js';
import {NERVE, RETINAL_ARTERY} from '../../drawing/palette.js';
import {drawFibrousTissue} from '../../drawing/tissue.js';
import {TEXT_COLOR} from './layout.js';

const OPTIC_DISC_FRACTION = 0.555;
const VESSEL_COURSES = [
  '305,92 240,-50 130,-160 -40,-200',
  '305,92 210,180 100,220 -40,215',
  '305,92 190,80 70,100 -50,70',
];

/** Draws the globe and its optic nerve. isDim darkens the inside, as a ground for light rays. */
export function drawEyeSection(scene, {globe = createGlobeSection(), isDim = false} = {}) {
  const nerve = transformCurve(createCurve('0,0 60,18 130,46'), globe.sclera.getPoint(OPTIC_DISC_FRACTION));
  const drawVessels = () =>
    VESSEL_COURSES.forEach((course) =>
      drawVesselTree(scene, createCurve(course), RETINAL_ARTERY.base, 5, {alpha: 0.4}),
    );
  fillOutline(scene, createEllipse({x: 0, y: 26}, 356), TEXT_COLOR, {alpha: 0.25, blur: 22});
  drawFibrousTissue(scene, createTube(nerve, [124, 84, 84]), NERVE, {count: 40, length: 0.9, depth: 12, width: 2.5});
  drawGlobeSection(scene, globe, isDim ? undefined : drawVessels);
}

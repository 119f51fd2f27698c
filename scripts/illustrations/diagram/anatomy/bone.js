import {lerpPoint} from '../../common/math.js';
import {createLobules} from '../../drawing/cells.js';
import {distortCurve, getCentroid, transformCurve} from '../../drawing/curves.js';
import {drawClipped, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {BLACK, BONE, GLAND, PIGMENT} from '../../drawing/palette.js';
import {drawSpeckles, drawTissue} from '../../drawing/tissue.js';

/** Draws cut bone: marrow spaces inside a compact cortex. */
export function drawBoneSection(scene, outline, marrowSpaceSize) {
  const {random} = scene;
  drawTissue(scene, outline, BONE, {
    drawTexture() {
      for (const lobule of createLobules(random, outline, marrowSpaceSize)) {
        const center = getCentroid(lobule);
        const scale = random.sampleUniform(0.45, 0.8);
        const marrowSpace = lobule.map((point) => lerpPoint(center, point, scale));
        fillOutline(scene, distortCurve(random, marrowSpace, 3, 22), GLAND.dark, {alpha: scale * 0.65});
      }
      strokeCurve(scene, outline, BONE.base, marrowSpaceSize * 1.4, {blur: 2});
    },
  });
}

/** Draws the grained surface of one bone, with a suture along its edge. */
export function drawBoneSurface(scene, outline, color) {
  const suture = distortCurve(scene.random, distortCurve(scene.random, outline, 3, 40), 2.4, 8);
  fillOutline(scene, suture, color);
  drawSpeckles(scene, suture, PIGMENT.base, {count: outline.length ** 2 / 1500, radius: 1.3, alpha: 0.3});
  strokeCurve(scene, suture, PIGMENT.base, 1.6, {alpha: 0.8});
}

export function drawForamen(scene, outline) {
  const edge = distortCurve(scene.random, outline, 1.6, 30);
  strokeCurve(scene, edge, PIGMENT.dark, 14, {alpha: 0.35, blur: 7});
  strokeCurve(scene, transformCurve(edge, {x: 1.5, y: 2.5}), BONE.light, 4, {alpha: 0.6, blur: 1.5});
  fillOutline(scene, edge, BLACK);
  drawClipped(scene, edge, () => strokeCurve(scene, transformCurve(edge, {x: -2, y: -3}), PIGMENT.base, 7, {blur: 3}));
}

/** Elevation of the fine irregularities of a bone's surface, for drawRelief. */
export const getBoneGrain = (random, {x, y}) => 1.5 * random.sampleFractal(x / 80, y / 80, 5);

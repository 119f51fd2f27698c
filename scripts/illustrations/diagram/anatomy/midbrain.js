// Axial section of the upper midbrain with the cerebral peduncles up, about 280 units wide.
import {createTube} from '../../drawing/bands.js';
import {createCurve, createEllipse, createOutline, transformCurve} from '../../drawing/curves.js';
import {drawTransformed, fillOutline} from '../../drawing/paint.js';
import {AQUEOUS, BRAIN, MUCOSA} from '../../drawing/palette.js';
import {drawFibers, drawTissue} from '../../drawing/tissue.js';

const RIGHT_SURFACE = createCurve(
  '0,-62 22,-84 52,-126 100,-122 138,-74 134,-24 114,10 108,60 84,112 44,134 14,126 0,116',
);

function drawNuclei(scene) {
  drawFibers(scene, createTube(createCurve('84,-70 112,-112'), [100, 100]), BRAIN, {count: 50, length: 0.9});
  fillOutline(scene, createTube(createCurve('30,-72 74,-58 114,-14'), [4, 34, 30, 4]).outline, BRAIN.dark, {
    alpha: 0.7,
    blur: 3,
  });
  fillOutline(scene, createEllipse({x: 42, y: -12}, 23), MUCOSA.dark, {alpha: 0.5, blur: 2});
}

export function drawMidbrain(scene) {
  const outline = [...RIGHT_SURFACE, ...transformCurve(RIGHT_SURFACE, {scaleX: -1}).toReversed()];
  drawTissue(scene, outline, BRAIN, {
    depth: 12,
    drawTexture: () => [1, -1].forEach((scaleX) => drawTransformed(scene, {scaleX}, () => drawNuclei(scene))),
  });
  fillOutline(scene, createEllipse({x: 0, y: 62}, 32, 36), BRAIN.dark, {alpha: 0.35, blur: 4});
  fillOutline(scene, createOutline('0,56 8,70 0,78 -8,70'), AQUEOUS.dark);
}

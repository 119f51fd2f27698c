import {sampleCurve} from '../../common/math.js';
import {getCurvePoint, offsetCurve} from '../../drawing/curves.js';
import {fillOutline, strokeCurve} from '../../drawing/paint.js';
import {BLACK, BRAIN} from '../../drawing/palette.js';
import {drawTissue} from '../../drawing/tissue.js';
import {createBranches, createRandomWalk} from './vessels.js';

/** Draws a dimmed slice of brain: white matter inside a folded cortex. outline runs clockwise. */
export function drawBrainSection(scene, outline, {sulcusCount, sulcusDepth, cortexWidth}) {
  const {random} = scene;
  const surface = offsetCurve(
    outline,
    (fraction) => -0.35 * cortexWidth * Math.abs(Math.sin(fraction * Math.PI * sulcusCount)) ** 0.6,
  );
  const sulci = sampleCurve(sulcusCount + 1, (fraction) => getCurvePoint(outline, fraction))
    .slice(1)
    .flatMap((start, index) => {
      const isDeep = index % 2 === 0;
      const sulcus = createRandomWalk(
        random,
        start,
        start.angle + Math.PI / 2,
        sulcusDepth * random.sampleUniform(0.8, 1.1) * (isDeep ? 1 : 0.45),
        0.35,
      );
      return createBranches(random, sulcus, 1, {
        depth: isDeep ? 1 : 0,
        branchCount: 1,
        startFraction: 0.6,
        lengthRatio: 0.5,
      }).map(([curve]) => curve);
    });
  drawTissue(scene, surface, BRAIN, {
    fillStyle: BRAIN.light,
    drawTexture() {
      [outline, ...sulci].forEach((curve) => strokeCurve(scene, curve, BRAIN.base, cortexWidth));
      sulci.forEach((curve) => strokeCurve(scene, curve, BRAIN.dark, cortexWidth / 10));
    },
  });
  fillOutline(scene, surface, BLACK, {alpha: 0.45});
}

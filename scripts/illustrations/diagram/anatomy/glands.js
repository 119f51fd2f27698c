import {lerp, movePoint, sampleCurve} from '../../common/math.js';
import {drawLobularTissue} from '../../drawing/cells.js';
import {createEllipse, createSpline, distortCurve, getCurvePoint} from '../../drawing/curves.js';
import {FAT} from '../../drawing/palette.js';
import {drawTubes} from '../../drawing/tissue.js';

/** Draws pairCount pairs of acini along duct, which runs from the gland's blind end to its orifice. */
export function drawMeibomianGland(scene, duct, {pairCount, acinusRadius}) {
  const {random} = scene;
  const ductules = [];
  for (const side of [1, -1]) {
    const junctions = sampleCurve(pairCount, (fraction) =>
      getCurvePoint(duct, lerp(0.02, 0.88, fraction) + side * 0.01),
    );
    for (const junction of junctions) {
      const angle = junction.angle + side * random.sampleUniform(1.9, 2.2);
      const radius = acinusRadius * random.sampleUniform(0.85, 1.1);
      const center = movePoint(junction, angle, radius * 1.5);
      const acinus = distortCurve(
        random,
        createEllipse(center, radius * 1.2, radius, angle),
        radius * 0.07,
        radius * 2,
      );
      drawLobularTissue(scene, acinus, FAT, 11);
      ductules.push([createSpline([junction, center]), [radius * 0.45, radius * 0.3, 0]]);
    }
  }
  const ductWidths = [0.3, 0.7, 0.8, 0.5].map((ratio) => ratio * acinusRadius);
  drawTubes(scene, [[duct, ductWidths], ...ductules], {...FAT, base: FAT.light});
}

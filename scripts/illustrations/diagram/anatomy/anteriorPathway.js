// The eyes, optic nerves, chiasm and tracts from above. The origin is the chiasm; the curves are the right side's.
import {createCurve, transformCurve} from '../../drawing/curves.js';
import {drawTransformed} from '../../drawing/paint.js';
import {BONE} from '../../drawing/palette.js';
import {drawTubes} from '../../drawing/tissue.js';
import {createGlobeSection, drawGlobeSection} from './globeSection.js';

/** The scaleX of the right and left sides. */
export const SIDES = [1, -1];

export const RIGHT_EYE_VIEW = {x: 120, y: -190, angle: Math.PI / 2, scale: 0.19};
export const OPTIC_NERVE = createCurve('98,-130 74,-80 36,-30 0,4');
export const OPTIC_TRACT = createCurve('0,-4 44,34 90,90 116,164');

// Both sets of fibers end in the right tract.
export const UNCROSSED_FIBERS = createCurve(
  '178,-204 168,-158 132,-133 104,-128 80,-78 44,-30 32,0 52,32 96,88 121,164',
);
export const CROSSED_FIBERS = createCurve(
  '-62,-204 -68,-164 -90,-138 -91,-124 -69,-82 -32,-34 0,0 40,39 85,94 111,164',
);

/** tractBranches continue the right tract, as [centerline, widths][]; they are mirrored to the left. */
export function drawAnteriorPathway(scene, tractBranches = []) {
  const rightBranches = [
    [OPTIC_NERVE, [26, 28, 30, 44]],
    [OPTIC_TRACT, [44, 28, 26, 26]],
    [createCurve('50,-46 26,0 50,42'), [24, 32, 24]],
    ...tractBranches,
  ];
  const branches = SIDES.flatMap((scaleX) =>
    rightBranches.map(([curve, widths]) => [transformCurve(curve, {scaleX}), widths]),
  );
  drawTubes(scene, branches, BONE);
  for (const scaleX of SIDES) {
    drawTransformed(scene, {scaleX}, () =>
      drawTransformed(scene, RIGHT_EYE_VIEW, () => drawGlobeSection(scene, createGlobeSection())),
    );
  }
}

import {
  findNearest,
  getGaussian,
  getLength,
  getPolarPoint,
  lerp,
  sampleCurve,
  smoothstep,
  toRadians,
} from '../../common/math.js';
import {strokePolyline} from '../../common/polyline.js';
import {findMaskPeak} from '../labelPoints.js';
import {createPatch} from '../patch.js';
import {absorbLight, blendColor, drawMask, multiplyMasks} from '../raster.js';
import {sampleWalk} from '../shapes.js';
import {drawVesselMask} from '../vesselPainting.js';
import {listNodes} from '../vesselTree.js';

const THIN_RETINA_COLOR = [190, 132, 96];
const PIGMENT_ABSORBANCE = [0.85, 0.92, 0.8];
const SCLEROSED_VESSEL_COLOR = [246, 220, 184];
const HOLE_COLOR = [196, 74, 44];
const WHITE_LINES_PER_MM = 2.6;

/**
 * A spindle of thinned retina parallel to the ora serrata, `eccentricity` from the fovea across `spanDegrees`.
 * Each of `holes` is `{position, radius}`, with position in 0..1 along the spindle.
 */
export function drawLattice(scene, random, {eccentricity, spanDegrees, width, holes = []}) {
  const {view, image} = scene;
  const getAxisAngle = (position) => toRadians(lerp(...spanDegrees, position));
  const getAxisPoint = (position) => getPolarPoint(getAxisAngle(position), eccentricity);
  const lobes = sampleCurve(32, (position) => ({
    ...getAxisPoint(position),
    radius: (width / 2) * (0.1 + 0.9 * Math.sin(Math.PI * position) ** 0.65),
  }));
  const patch = createPatch(view, random, {lobes, roughness: 0.09, wavelength: 1.4});
  const pigmentNoise = random.createNoise(1, 5);
  const speckNoise = random.createNoise(0.09);

  blendColor(
    image,
    patch.computeMask((offset) => 0.45 * smoothstep(0.14, -0.14, offset) + 0.3 * getGaussian(offset, 0.12)),
    THIN_RETINA_COLOR,
  );
  const pigmentMask = patch.computeMask(
    (offset, x, y) => smoothstep(0.2, -0.35, offset) * (0.14 + smoothstep(-0.7, 1.5, pigmentNoise(x, y))),
  );
  absorbLight(image, pigmentMask, PIGMENT_ABSORBANCE);
  const speckMask = patch.computeMask(
    (offset, x, y) => smoothstep(0.1, -0.1, offset) * smoothstep(0.55, 0.9, speckNoise(x, y)),
  );
  blendColor(image, speckMask, SCLEROSED_VESSEL_COLOR, 0.28);

  const lineMask = drawWhiteLines(scene, random, {patch, eccentricity, getAxisAngle, width});
  const holeLobes = holes.map(({position, radius}) => ({...getAxisPoint(position), radius}));
  holeLobes.forEach((lobe) => drawAtrophicHole(scene, random, lobe));
  return {
    whiteLine: findMaskPeak(view, lineMask, getAxisPoint(0.5)),
    pigment: findMaskPeak(view, pigmentMask, getAxisPoint(0.9)),
    hole: findNearest(holeLobes, getAxisPoint(0)),
  };
}

/** Vessels turn white where they cross the lesion, and their side branches form the lattice. Returns the mask. */
function drawWhiteLines({view, image, vessels}, random, {patch, eccentricity, getAxisAngle, width}) {
  const crossingNodes = listNodes(vessels).filter(
    ({x, y}) => Math.abs(getLength(x, y) - eccentricity) < width && patch.getOffset(x, y) < 0.2,
  );
  for (const node of crossingNodes) {
    node.opacity *= smoothstep(-0.1, 0.2, patch.getOffset(node.x, node.y));
  }
  const insideMask = patch.computeMask((offset) => smoothstep(0.1, -0.2, offset));
  const trunkMask = drawVesselMask(view, 0.014, crossingNodes, (node) => 0.012 + node.diameter);
  blendColor(image, multiplyMasks(trunkMask, insideMask), SCLEROSED_VESSEL_COLOR, 0.6);

  const lineCount = WHITE_LINES_PER_MM * eccentricity * Math.abs(getAxisAngle(1) - getAxisAngle(0));
  const branchMask = drawMask(view, 0.014, (context) => {
    for (let index = 0; index < lineCount; index++) {
      const angle = getAxisAngle(lerp(0.25, 0.85, (index + random.sampleUniform()) / lineCount));
      const start = getPolarPoint(angle, eccentricity - random.sampleUniform(0.1, 0.5) * width);
      const direction = angle + (-1) ** index * random.sampleUniform(0.6, 1.3);
      const points = sampleWalk(random, {
        start,
        direction,
        length: random.sampleUniform(0.6, 1.3) * width,
        stepCount: 14,
        turnSigma: 0.17,
      });
      context.globalAlpha = random.sampleUniform(0.4, 1);
      strokePolyline(context, points, random.sampleUniform(0.025, 0.05));
    }
  });
  const lineMask = multiplyMasks(branchMask, insideMask);
  blendColor(image, lineMask, SCLEROSED_VESSEL_COLOR, 0.55);
  return lineMask;
}

function drawAtrophicHole({view, image}, random, lobe) {
  const hole = createPatch(view, random, {lobes: [lobe], roughness: 0.025, wavelength: 0.6});
  blendColor(
    image,
    hole.computeMask((offset) => getGaussian(offset, 0.09)),
    SCLEROSED_VESSEL_COLOR,
    0.32,
  );
  blendColor(
    image,
    hole.computeMask((offset) => smoothstep(0.03, -0.05, offset)),
    HOLE_COLOR,
    0.85,
  );
  absorbLight(
    image,
    hole.computeMask((offset) => getGaussian(offset + 0.04, 0.04)),
    PIGMENT_ABSORBANCE,
    0.16,
  );
}

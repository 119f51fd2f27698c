import {sampleSpline} from '../../common/curve.js';
import {getAngle, getGaussian, movePoint, smoothstep} from '../../common/math.js';
import {fillPolygon} from '../../common/polyline.js';
import {CAST_SHADOW_ABSORBANCE} from '../absorbance.js';
import {DISC} from '../anatomy.js';
import {drawChoroidalVesselMask} from '../background.js';
import {addDefocus} from '../elevation.js';
import {createPatch} from '../patch.js';
import {absorbLight, blendColor, drawMask, modulateMask, multiplyMasks} from '../raster.js';
import {createWarp, fillTaperedStroke} from '../shapes.js';
import {listNodes} from '../vesselTree.js';
import {getPixelIndex} from '../view.js';

const ROLLED_EDGE_COLOR = [240, 220, 188];
const OPAQUE_RETINA_COLOR = [208, 176, 140];
const BARE_RPE_COLOR = [182, 70, 42];
const CHOROIDAL_VESSEL_COLOR = [216, 92, 52];

// Outlines as [anterior, lateral] fractions of the tear size. The apex of the horseshoe points at the disc.
// prettier-ignore
const OUTER_EDGE = [[0.52, -0.3], [0.2, -0.46], [-0.3, -0.42], [-0.66, -0.08], [-0.46, 0.32], [0, 0.47], [0.4, 0.4]];
// prettier-ignore
const FLAP_EDGE = [[0.4, 0.4], [0.14, 0.27], [-0.14, 0.23], [-0.32, 0.04], [-0.16, -0.18], [0.18, -0.22], [0.52, -0.3]];

/** A U-shaped break that shows RPE and choroid, with a raised flap hinged anteriorly and a cuff of subretinal fluid. */
export function drawHorseshoeTear(scene, random, {center, size, cuffOpacity = 0}) {
  const {view, image, vessels} = scene;
  const anteriorDirection = getAngle(DISC, center);
  const getRetinalPoint = ([anterior, lateral]) =>
    movePoint(movePoint(center, anteriorDirection, anterior * size), anteriorDirection + Math.PI / 2, lateral * size);
  const warpPoint = createWarp(random, 0.35 * size, 0.014 * size);
  const [outerEdge, flapEdge] = [OUTER_EDGE, FLAP_EDGE].map((outline) =>
    sampleSpline(outline.map(getRetinalPoint), 0.03).map(warpPoint),
  );
  const tear = {center, size, anteriorDirection, outerEdge, flapEdge, textureNoise: random.createNoise(0.25 * size, 3)};

  const cuff = createPatch(view, random, {
    lobes: [{...center, radius: 0.82 * size}],
    roughness: 0.16,
    wavelength: size,
  });
  blendColor(
    image,
    cuff.computeMask((offset) => smoothstep(0.25, -0.8, offset) + 0.15 * getGaussian(offset, 0.12)),
    OPAQUE_RETINA_COLOR,
    cuffOpacity,
  );
  const breakMask = drawBreak(scene, random, tear);
  drawFlap(scene, tear);

  const tornNodes = listNodes(vessels).filter((node) => breakMask[getPixelIndex(view, node)] > 0.9);
  for (const node of tornNodes) {
    node.opacity = 0;
  }
  return {tear: getRetinalPoint([-0.42, -0.1]), flap: getRetinalPoint([0.05, 0.02]), cuff: getRetinalPoint([0, 0.58])};
}

function drawEdgeMask(view, {size, textureNoise}, edge, width, blur) {
  const mask = drawMask(view, blur * size, (context) => {
    fillTaperedStroke(context, edge, (position) => width * size * Math.sin(Math.PI * position) ** 0.6);
  });
  return modulateMask(view, mask, (x, y) => 0.75 + 0.22 * textureNoise(x, y));
}

/** Returns the mask of the break. */
function drawBreak({view, image}, random, tear) {
  const {size, outerEdge, flapEdge, textureNoise} = tear;
  blendColor(image, drawEdgeMask(view, tear, outerEdge, 0.1, 0.018), ROLLED_EDGE_COLOR, 0.65);
  const breakMask = drawMask(view, 0.008 * size, (context) => fillPolygon(context, [...outerEdge, ...flapEdge]));
  blendColor(image, breakMask, BARE_RPE_COLOR);
  blendColor(image, multiplyMasks(drawChoroidalVesselMask(view, random, 0.04), breakMask), CHOROIDAL_VESSEL_COLOR, 0.7);
  absorbLight(
    image,
    modulateMask(view, breakMask, (x, y) => textureNoise(5 * x, 5 * y)),
    CAST_SHADOW_ABSORBANCE,
    0.1,
  );
  absorbLight(
    image,
    multiplyMasks(drawEdgeMask(view, tear, outerEdge, 0.08, 0.025), breakMask),
    CAST_SHADOW_ABSORBANCE,
    0.9,
  );
  const shadowEdge = flapEdge.map((point) => movePoint(point, Math.PI / 2, 0.05 * size));
  absorbLight(
    image,
    multiplyMasks(drawEdgeMask(view, tear, shadowEdge, 0.15, 0.035), breakMask),
    CAST_SHADOW_ABSORBANCE,
    1.5,
  );
  return breakMask;
}

/** The flap lifts toward its apex, where it is paler and out of focus. Traction creases run along it. */
function drawFlap(scene, tear) {
  const {view, image} = scene;
  const {center, size, anteriorDirection, flapEdge, textureNoise} = tear;
  const [cosine, sine] = [Math.cos(anteriorDirection), Math.sin(anteriorDirection)];
  const getAnterior = (x, y) => (x - center.x) * cosine + (y - center.y) * sine;
  const shapeMask = drawMask(view, 0.012 * size, (context) => fillPolygon(context, flapEdge));
  const liftMask = modulateMask(view, shapeMask, (x, y) => smoothstep(0.45, -0.2, getAnterior(x, y) / size));
  blendColor(image, liftMask, ROLLED_EDGE_COLOR, 0.5);
  const creaseMask = modulateMask(
    view,
    liftMask,
    (x, y) => 0.4 + textureNoise(0.25 * getAnterior(x, y), 1.3 * (y * cosine - x * sine)),
  );
  absorbLight(image, creaseMask, CAST_SHADOW_ABSORBANCE, 0.2);
  blendColor(image, drawEdgeMask(view, tear, flapEdge, 0.06, 0.012), ROLLED_EDGE_COLOR, 0.9);
  addDefocus(scene, liftMask, 0.8);
}

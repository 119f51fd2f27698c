import {sampleSpline} from '../../common/curve.js';
import {getAngle, movePoint} from '../../common/math.js';
import {DISC} from '../anatomy.js';
import {drawChoroidalVesselMask} from '../background.js';
import {absorbLight, blendColor, drawMask, modulateMask, multiplyMasks} from '../raster.js';
import {fillPolygon, strokePolyline} from '../shapes.js';

const ROLLED_EDGE_COLOR = [240, 220, 184];
const BARE_RPE_COLOR = [180, 86, 54];
const CHOROIDAL_VESSEL_COLOR = [210, 94, 54];
const SHADOW_ABSORBANCE = [0.4, 0.46, 0.44];

// Outlines as [anterior, lateral] fractions of the tear size. The apex of the horseshoe points at the disc.
// prettier-ignore
const OUTER_EDGE = [[0.58, -0.3], [0.2, -0.43], [-0.3, -0.38], [-0.66, -0.06], [-0.4, 0.3], [0, 0.44], [0.36, 0.46]];
// prettier-ignore
const FLAP_EDGE = [[0.36, 0.46], [0.12, 0.3], [-0.1, 0.2], [-0.3, 0.02], [-0.12, -0.16], [0.2, -0.28], [0.58, -0.3]];

/** A U-shaped break that shows RPE and choroid, with a pale flap hinged anteriorly. */
export function drawHorseshoeTear({view, image}, random, {center, size}) {
  const anteriorDirection = getAngle(DISC, center);
  const toRetina = ([anterior, lateral]) =>
    movePoint(movePoint(center, anteriorDirection, anterior * size), anteriorDirection + Math.PI / 2, lateral * size);
  const edgeNoise = random.createNoise(0.35 * size, 3);
  const warpPoint = ({x, y}) => ({x: x + 0.02 * size * edgeNoise(x, y), y: y + 0.02 * size * edgeNoise(y, x)});
  const sampleEdge = (outline) => sampleSpline(outline.map(toRetina), 0.03).map(warpPoint);
  const outerEdge = sampleEdge(OUTER_EDGE);
  const flapEdge = sampleEdge(FLAP_EDGE);
  const drawEdgeMask = (edge, width, blur) => {
    const mask = drawMask(view, blur * size, (context) => strokePolyline(context, edge, width * size));
    return modulateMask(view, mask, (x, y) => 0.7 + 0.35 * edgeNoise(x, y));
  };

  blendColor(image, drawEdgeMask(outerEdge, 0.1, 0.03), ROLLED_EDGE_COLOR, 0.6);
  const flapMask = drawMask(view, 0.08 * size, (context) => fillPolygon(context, flapEdge));
  blendColor(image, flapMask, ROLLED_EDGE_COLOR, 0.4);
  blendColor(image, drawEdgeMask(flapEdge, 0.12, 0.025), ROLLED_EDGE_COLOR, 0.9);

  const breakMask = drawMask(view, 0.017 * size, (context) => fillPolygon(context, [...outerEdge, ...flapEdge]));
  blendColor(image, breakMask, BARE_RPE_COLOR);
  const choroidMask = multiplyMasks(drawChoroidalVesselMask(view, random, 0.05), breakMask);
  blendColor(image, choroidMask, CHOROIDAL_VESSEL_COLOR, 0.7);
  const flapShadowMask = multiplyMasks(drawEdgeMask(flapEdge, 0.18, 0.05), breakMask);
  absorbLight(image, flapShadowMask, SHADOW_ABSORBANCE, 0.6);
  return {tear: toRetina([-0.42, -0.03]), flap: toRetina([0.05, 0])};
}

import {Delaunay} from 'd3-delaunay';
import {findNearest, getDistance, lerp, smoothstep} from '../../common/math.js';
import {getAxisY} from '../anatomy.js';
import {blendColor, drawMask, modulateMask} from '../raster.js';
import {drawVesselMask} from '../vesselPainting.js';
import {listSubtree} from '../vesselTree.js';
import {drawRetinalWhitening} from './ischemia.js';

const CHOLESTEROL_COLOR = [275, 250, 160];
const MIN_BRANCH_DIAMETER = 0.05;
const EMBOLUS_HALF_LENGTH = 0.055;

/** An embolus at the arterial bifurcation nearest to `target`, and infarction of the retina that it supplies. */
export function drawBranchArteryOcclusion(scene, random, {target, opacity}) {
  const {view, image, vessels} = scene;
  const isBifurcation = ({children}) => children.filter(({diameter}) => diameter > MIN_BRANCH_DIAMETER).length > 1;
  const embolus = findNearest(vessels.arteries.filter(isBifurcation), target);
  const distalNodes = listSubtree(embolus);
  const side = Math.sign(embolus.y - getAxisY(embolus.x));

  const supplyMask = drawSupplyMask(view, vessels.arteries, new Set(distalNodes));
  const territoryMask = modulateMask(view, supplyMask, (x, y) =>
    smoothstep(-0.25, 0.4, side * (y - getAxisY(x)) + 0.16 * random.sampleFractal(x, y)),
  );
  drawRetinalWhitening(scene, random, {opacity, territoryMask});

  const plugNodes = vessels.arteries.filter((node) => getDistance(node, embolus) < EMBOLUS_HALF_LENGTH);
  blendColor(
    image,
    drawVesselMask(view, 0.02, plugNodes, () => 1.2 * embolus.diameter),
    CHOLESTEROL_COLOR,
  );
  for (const node of vessels.arteries) {
    node.opacity *= smoothstep(0.1, 0.2, getDistance(node, embolus));
  }
  for (const node of distalNodes) {
    node.diameter *= lerp(1, 0.68, smoothstep(0, 0.4, getDistance(node, embolus)));
  }
  return {
    embolus,
    whitening: {x: -0.6, y: 1.5 * side},
    border: {x: -2.6, y: 0.25 * side},
    perfusedRetina: {x: 0.4, y: -1.8 * side},
  };
}

/** Each point of the retina is supplied by its nearest artery. */
function drawSupplyMask(view, arteries, suppliers) {
  const voronoi = Delaunay.from(arteries.map(({x, y}) => [x, y])).voronoi([-30, -30, 30, 30]);
  return drawMask(view, 0.36, (context) => {
    context.beginPath();
    arteries.forEach((node, index) => suppliers.has(node) && voronoi.renderCell(index, context));
    context.fill();
  });
}

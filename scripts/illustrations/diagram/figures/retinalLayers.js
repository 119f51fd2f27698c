import difference from 'lodash/difference.js';
import mapValues from 'lodash/mapValues.js';
import range from 'lodash/range.js';
import {createBand, sliceBand} from '../../drawing/bands.js';
import {drawCell, drawCellLayer} from '../../drawing/cells.js';
import {createCurve, createEllipse} from '../../drawing/curves.js';
import {drawArrow} from '../../drawing/marks.js';
import {fadeToBlack, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {
  ARTERY,
  BONE,
  CHOROID,
  CORNEA,
  IRIS,
  LIGHT_RAY_COLOR,
  MUCOSA,
  NERVE,
  PIGMENT,
  VEIN,
  VIOLET,
} from '../../drawing/palette.js';
import {drawFibers, drawFibrousTissue, drawSpeckles} from '../../drawing/tissue.js';
import {
  drawAmacrineCell,
  drawBipolarCell,
  drawCone,
  drawGanglionCell,
  drawHorizontalCell,
  drawMullerCell,
  drawRod,
} from '../anatomy/retinalCells.js';
import {drawVesselSection} from '../anatomy/vessels.js';
import {createLabel} from '../labels.js';

const PHOTORECEPTOR_SPACING = 27;
const CONE_INTERVAL = 6;
const ROD_NUCLEUS_DEPTHS = [586, 552, 648, 600, 548];
const MULLER_CELL_COLUMNS = [256, 742];
const LAYERS = mapValues(
  {
    nerveFiber: [72, 150],
    ganglionCell: [150, 240],
    innerPlexiform: [240, 340],
    innerNuclear: [340, 462],
    outerPlexiform: [462, 528],
    outerNuclear: [528, 680],
    segments: [680, 880],
    pigmentEpithelium: [880, 944],
    bruchMembrane: [944, 958],
    choroid: [958, 1120],
  },
  (depths) => createBand(...depths.map((y) => createCurve(`0,${y} 1000,${y}`))),
);

function drawLayerBackgrounds(scene) {
  for (const layer of [LAYERS.ganglionCell, LAYERS.innerNuclear, LAYERS.outerNuclear]) {
    fillOutline(scene, layer.outline, VIOLET.dark, {alpha: 0.5});
  }
  for (const layer of [LAYERS.innerNuclear, LAYERS.outerNuclear]) {
    range(0.14, 1, 0.24).forEach((across, row) =>
      range((row % 2) * 0.017, 1, 0.034).forEach((along) => {
        fillOutline(
          scene,
          createEllipse(layer.getPoint(along, across + scene.random.sampleNormal(0.02)), 13),
          VIOLET.dark,
          {alpha: 0.8},
        );
      }),
    );
  }
  for (const layer of [LAYERS.innerPlexiform, LAYERS.outerPlexiform]) {
    fillOutline(scene, layer.outline, MUCOSA.dark, {alpha: 0.5});
  }
  fillOutline(scene, LAYERS.segments.outline, PIGMENT.base, {alpha: 0.6});
  fillOutline(scene, LAYERS.nerveFiber.outline, NERVE.dark, {alpha: 0.6});
  drawFibers(scene, LAYERS.nerveFiber, NERVE, {count: 60, width: 3, length: 0.6});
}

function drawOuterCoats(scene) {
  const {pigmentEpithelium, bruchMembrane, choroid} = LAYERS;
  range(PHOTORECEPTOR_SPACING / 2, 1000, PHOTORECEPTOR_SPACING).forEach((x) =>
    drawCell(scene, createEllipse({x, y: 884}, 4.5, 42), IRIS),
  );
  drawCellLayer(scene, pigmentEpithelium, IRIS, {columnCount: 12, nucleusRadii: [15, 11], jitter: 0.04});
  drawSpeckles(scene, sliceBand(pigmentEpithelium, 0, 0.34).outline, PIGMENT.dark, {count: 380, radius: 2.8, alpha: 1});
  drawFibrousTissue(scene, choroid, CHOROID, {count: 50, length: 0.06, waviness: 3});
  drawFibrousTissue(scene, bruchMembrane, BONE, {count: 14, depth: 2});
  range(20, 1000, 50).forEach((x) => drawVesselSection(scene, {x, y: 975}, 22, 12, ARTERY));
  range(60, 1000, 146).forEach((x, index) =>
    drawVesselSection(scene, {x, y: 1036}, index % 2 ? 68 : 46, 32, index % 2 ? VEIN : ARTERY),
  );
}

function drawNeurons(scene) {
  MULLER_CELL_COLUMNS.forEach((x) => drawMullerCell(scene, x));
  const columns = range(0, 1010, PHOTORECEPTOR_SPACING);
  const coneColumns = columns.filter((_, index) => index % CONE_INTERVAL === 1);
  difference(columns, coneColumns).forEach((x, index) =>
    drawRod(scene, x, ROD_NUCLEUS_DEPTHS[index % ROD_NUCLEUS_DEPTHS.length] + scene.random.sampleNormal(5)),
  );
  coneColumns.forEach((x) => drawCone(scene, x));
  [135, 460, 892].forEach((x) => drawHorizontalCell(scene, x));
  [138, 464, 626, 890].forEach((x) => drawAmacrineCell(scene, x));
  [27, 84, 189, 304, 351, 408, 513, 572, 675, 790, 837, 945].forEach((x, index) =>
    drawBipolarCell(scene, x, index % 2 ? 416 : 394),
  );
  [-30, 80, 186, 330, 440, 672, 816, 930].forEach((x, index) => drawGanglionCell(scene, x, 92 + (index % 3) * 16));
}

export function drawRetinalLayers(scene) {
  const {nerveFiber, ganglionCell, innerPlexiform, innerNuclear, outerPlexiform, outerNuclear, segments} = LAYERS;
  drawLayerBackgrounds(scene);
  strokeCurve(scene, segments.getCurve(0), CORNEA.light, 4);
  drawNeurons(scene);
  drawOuterCoats(scene);
  drawVesselSection(scene, {x: 556, y: 164}, 42, 40, ARTERY);
  [
    {x: 222, y: 344},
    {x: 712, y: 344},
    {x: 224, y: 458},
    {x: 624, y: 458},
  ].forEach((center) => drawVesselSection(scene, center, 10, 10, ARTERY));
  strokeCurve(scene, nerveFiber.getCurve(0), CORNEA.light, 6);
  fadeToBlack(scene, '0,1040 0,1100');
  [420, 500, 580].forEach((x) => drawArrow(scene, createCurve(`${x},14 ${x},60`), {color: LIGHT_RAY_COLOR, width: 4}));

  return [
    createLabel(
      'Internal limiting membrane',
      nerveFiber.getPoint(0.14, 0),
      'Basement membrane of the Müller cells; peeled in macular hole surgery.',
    ),
    createLabel(
      'Nerve fiber layer',
      nerveFiber.getPoint(0.42),
      'Ganglion cell axons; site of flame hemorrhages and cotton-wool spots.',
    ),
    createLabel('Ganglion cell layer', ganglionCell.getPoint(0.816), 'Output neurons of the retina, lost in glaucoma.'),
    createLabel(
      'Inner plexiform layer',
      innerPlexiform.getPoint(0.14),
      'Synapses of bipolar, amacrine and ganglion cells.',
    ),
    createLabel(
      'Inner nuclear layer',
      innerNuclear.getPoint(0.351, 0.45),
      'Bodies of bipolar (teal), amacrine (pink), horizontal (green) and Müller cells.',
    ),
    createLabel(
      'Müller cell',
      {x: MULLER_CELL_COLUMNS[1], y: innerNuclear.getPoint(0).y},
      'Glial cell that spans the retina between the two limiting membranes.',
    ),
    createLabel(
      'Outer plexiform layer',
      outerPlexiform.getPoint(0.56),
      'Photoreceptor synapses; hard exudates and cystoid fluid collect here.',
    ),
    createLabel('Outer nuclear layer', outerNuclear.getPoint(0.162, 0.38), 'Nuclei of the rods and cones.'),
    createLabel(
      'External limiting membrane',
      segments.getPoint(0.877, 0),
      'Row of junctions between Müller cells and photoreceptors.',
    ),
    createLabel(
      'Ellipsoid zone',
      segments.getPoint(0.513, 0.36),
      'Mitochondria of the inner segments; its integrity on OCT predicts acuity.',
    ),
    createLabel(
      'Cone outer segment',
      segments.getPoint(0.189, 0.64),
      'Serves color and fine detail; cones are densest at the fovea.',
    ),
    createLabel('Rod outer segment', segments.getPoint(0.756, 0.72), 'Stack of rhodopsin discs for dim light.'),
    createLabel(
      'Retinal pigment epithelium',
      LAYERS.pigmentEpithelium.getPoint(0.38),
      'Outer blood-retinal barrier; recycles pigment and digests shed discs.',
    ),
    createLabel(
      'Bruch membrane',
      LAYERS.bruchMembrane.getPoint(0.62),
      'Drusen form on it, and new vessels grow through its breaks.',
    ),
    createLabel(
      'Choriocapillaris',
      LAYERS.choroid.getPoint(0.87, 0.11),
      'Fenestrated capillaries that supply the outer third of the retina.',
    ),
  ];
}

// The tear film in section, under three insets that show the source of each component.
import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {movePoint} from '../../common/math.js';
import {createArchedLayer, createBand, createTube} from '../../drawing/bands.js';
import {drawCell, drawCellLayer, drawLobularTissue} from '../../drawing/cells.js';
import {
  createArc,
  createCurve,
  createEllipse,
  createOutline,
  getCurveLength,
  getCurvePoint,
  offsetCurve,
  ORIGIN,
  parsePoints,
} from '../../drawing/curves.js';
import {drawArrow, drawInset} from '../../drawing/marks.js';
import {
  createLinearGradient,
  drawTransformed,
  fadeToBlack,
  fillOutline,
  setAlpha,
  strokeCurve,
} from '../../drawing/paint.js';
import {
  AQUEOUS,
  CONNECTIVE_TISSUE,
  CORNEA,
  EPITHELIUM,
  FAT,
  GLAND,
  GREEN,
  MUCOSA,
  VIOLET,
} from '../../drawing/palette.js';
import {drawFibers, drawFibrousTissue, drawSpeckles} from '../../drawing/tissue.js';
import {drawMeibomianGland} from '../anatomy/glands.js';
import {createRandomWalk} from '../anatomy/vessels.js';
import {createLabel} from '../labels.js';

const INSET_RADIUS = 130;
const [MEIBOMIAN_INSET, LACRIMAL_INSET, GOBLET_INSET] = parsePoints('180,160 500,160 820,160');

const createLayer = (top, bottom) => createArchedLayer(top, bottom, 26);

const LIPID_SURFACE = createLayer(310, 384);
const NONPOLAR_LIPID = createLayer(384, 412);
const POLAR_LIPID = createLayer(412, 436);
const AQUEOUS_LAYER = createLayer(436, 790);
const SURFACE_CELLS = createLayer(786, 960);

function drawMeibomianSource(scene) {
  drawFibrousTissue(scene, createTube(createCurve('0,-150 0,150'), [300, 300]), CONNECTIVE_TISSUE, {
    count: 70,
    waviness: 2,
  });
  drawMeibomianGland(scene, createCurve('0,-84 3,20 0,140'), {pairCount: 5, acinusRadius: 26});
}

function drawLacrimalAcinus(scene) {
  drawLobularTissue(scene, createEllipse(ORIGIN, 150), CONNECTIVE_TISSUE, 70);
  for (const x of [-24, 24]) {
    drawCellLayer(scene, createTube(createCurve(`${x},70 ${x},150`), [24, 24]), GLAND, {
      columnCount: 4,
      nucleusRadii: [5, 5],
    });
  }
  fillOutline(scene, createEllipse({x: 0, y: -12}, 40), AQUEOUS.light);
  strokeCurve(scene, parsePoints('0,0 0,150'), AQUEOUS.light, 25);
  const center = {x: 0, y: -12};
  drawCellLayer(scene, createBand(createArc(center, 98, 97, 443), createArc(center, 30, 112, 428)), GLAND, {
    columnCount: 11,
    nucleusRadii: [10, 10],
    jitter: 0.04,
  });
  drawSpeckles(scene, createTube(createArc(center, 42, 112, 428), [20, 20]).outline, MUCOSA.dark, {
    count: 260,
    radius: 2,
    alpha: 0.9,
  });
}

function drawGobletCell(scene) {
  fillOutline(scene, createEllipse(ORIGIN, 150), AQUEOUS.base);
  drawCellLayer(scene, createTube(createCurve('-150,55 150,55'), [180, 180]), EPITHELIUM, {
    columnCount: 6,
    rowCount: 3,
    nucleusRadii: [9, 12],
  });
  drawCell(scene, createOutline('-22,-40 22,-40 50,10 38,66 16,116 -16,116 -38,66 -50,10'), MUCOSA);
  drawLobularTissue(scene, createOutline('-18,-44 18,-44 43,10 28,60 0,72 -28,60 -43,10'), GREEN, 14);
  drawCell(scene, createEllipse({x: 0, y: 92}, 14, 12), VIOLET);
  [-2.6, -2, -1.4, -0.6].forEach((angle) =>
    drawMucin(scene, createRandomWalk(scene.random, movePoint({x: 0, y: -38}, angle, 14), angle, 62), GREEN),
  );
}

// A mucin is a protein core with sugar side chains.
function drawMucin(scene, core, material) {
  for (const fraction of range(0.15, 1, 6 / getCurveLength(core))) {
    const point = getCurvePoint(core, fraction);
    strokeCurve(
      scene,
      [movePoint(point, point.angle - 1.2, 5), point, movePoint(point, point.angle + 1.2, 5)],
      material.base,
      1.4,
    );
  }
  strokeCurve(scene, core, material.light, 1.8);
}

function drawSolutes(scene) {
  const {random} = scene;
  const sampleRowPoint = (index, count, across) =>
    AQUEOUS_LAYER.getPoint((index + random.sampleUniform(0.2, 0.8)) / count, across + random.sampleNormal(0.025));
  const proteins = [0.1, 0.2, 0.32].flatMap((across) => times(7, (index) => sampleRowPoint(index, 7, across)));
  for (const protein of proteins) {
    const angle = random.sampleAngle();
    times(3, (index) => drawCell(scene, createEllipse(movePoint(protein, angle + index * 2, 4.5), 6 - index), CORNEA));
  }
  const mucins = [
    [0.3, 3],
    [0.44, 5],
    [0.55, 7],
    [0.64, 9],
  ].flatMap(([across, count]) =>
    times(count, (index) =>
      createRandomWalk(random, sampleRowPoint(index - 0.4, count, across), random.sampleNormal(0.25), 92, 0.45),
    ),
  );
  mucins.forEach((core) => drawMucin(scene, core, GREEN));
  return {protein: proteins[11], mucin: getCurvePoint(mucins[13], 0.5)};
}

function drawEpithelialSurface(scene) {
  const roots = range(0.01, 1, 0.028).map((along) => SURFACE_CELLS.getPoint(along, 0));
  for (const {x, y} of roots) {
    [-1, 1].forEach((side) =>
      drawMucin(
        scene,
        createRandomWalk(scene.random, {x: x + side * 3, y: y - 32}, -Math.PI / 2 + side * 0.14, 48, 0.1),
        VIOLET,
      ),
    );
    drawCell(scene, createEllipse({x, y}, 8.5, 38, scene.random.sampleNormal(0.04)), EPITHELIUM);
  }
  drawCellLayer(scene, SURFACE_CELLS, EPITHELIUM, {columnCount: 4, rowCount: 3, nucleusRadii: [36, 12]});
  return roots;
}

function drawLipidLayer(scene) {
  fillOutline(
    scene,
    LIPID_SURFACE.outline,
    createLinearGradient(scene, '0,330 0,400', [setAlpha(FAT.dark, 0), FAT.dark, FAT.light]),
  );
  drawFibers(scene, createLayer(356, 384), FAT, {count: 30, width: 3, waviness: 0.4});
  fillOutline(scene, POLAR_LIPID.outline, FAT.dark);
  drawFibrousTissue(scene, NONPOLAR_LIPID, FAT, {count: 110, length: 0.03, waviness: 3, width: 2});
  for (const along of range(0, 1, 0.0125)) {
    const tail = [POLAR_LIPID.getPoint(along, 1), POLAR_LIPID.getPoint(along, 0)];
    [-2.4, 2.4].forEach((distance) => strokeCurve(scene, offsetCurve(tail, distance), FAT.light, 1.4));
    drawCell(scene, createEllipse(tail[0], 6), FAT);
  }
}

export function drawTearFilm(scene) {
  fillOutline(
    scene,
    AQUEOUS_LAYER.outline,
    createLinearGradient(scene, '0,400 0,820', [AQUEOUS.light, AQUEOUS.base, AQUEOUS.dark]),
  );
  const {protein, mucin} = drawSolutes(scene);
  const microvilli = drawEpithelialSurface(scene);
  drawLipidLayer(scene);
  fadeToBlack(scene, '0,870 0,950');
  for (const [center, drawSource, targetY, color] of [
    [MEIBOMIAN_INSET, drawMeibomianSource, 392, FAT.light],
    [LACRIMAL_INSET, drawLacrimalAcinus, 520, CORNEA.light],
    [GOBLET_INSET, drawGobletCell, 636, GREEN.light],
  ]) {
    drawArrow(scene, createCurve(`${center.x},${center.y} ${center.x},${targetY}`), {color});
    drawInset(scene, center, INSET_RADIUS, () => drawTransformed(scene, center, () => drawSource(scene)));
  }

  return [
    createLabel('Meibomian gland', MEIBOMIAN_INSET, 'Source of the lipid; its dysfunction causes evaporative dry eye.'),
    createLabel(
      'Lacrimal gland acinus',
      movePoint(LACRIMAL_INSET, 0, 76),
      'Source of water, salts and proteins; damaged in Sjögren syndrome.',
    ),
    createLabel(
      'Conjunctival goblet cell',
      GOBLET_INSET,
      'Source of gel-forming mucin; lost in scarring and vitamin A deficiency.',
    ),
    createLabel(
      'Lipid layer',
      NONPOLAR_LIPID.getPoint(0.34),
      'About 40 to 100 nm of wax and cholesterol esters that slow evaporation.',
    ),
    createLabel(
      'Polar lipids',
      POLAR_LIPID.getPoint(0.7, 1),
      'Let the oil spread over the water beneath it with each blink.',
    ),
    createLabel(
      'Mucoaqueous layer',
      AQUEOUS_LAYER.getPoint(0.14, 0.2),
      'Most of the film’s 2 to 5 µm, with more mucin toward the epithelium.',
    ),
    createLabel('Tear proteins', protein, 'Lysozyme, lactoferrin and secretory IgA defend the surface.'),
    createLabel('Gel-forming mucin', mucin, 'MUC5AC holds water, lubricates and traps debris.'),
    createLabel(
      'Glycocalyx',
      movePoint(microvilli[10], -Math.PI / 2, 60),
      'Membrane-bound MUC1, MUC4 and MUC16 make the surface wettable.',
    ),
    createLabel(
      'Microvilli',
      movePoint(microvilli[19], -Math.PI / 2, 18),
      'Enlarge the surface that anchors the film.',
    ),
    createLabel(
      'Corneal epithelium',
      SURFACE_CELLS.getPoint(0.74, 0.2),
      'Tight junctions between its surface cells keep fluorescein out.',
    ),
  ];
}

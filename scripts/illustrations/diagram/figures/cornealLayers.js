// A block of central cornea seen slightly from below, so that the endothelial mosaic shows.
import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {createArchedLayer, createBand, createTube, sliceBand} from '../../drawing/bands.js';
import {drawCell, drawCellLayer} from '../../drawing/cells.js';
import {createCurve, createEllipse, distortCurve, getCurvePoint} from '../../drawing/curves.js';
import {drawClipped, fadeToBlack, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {
  AQUEOUS,
  BLACK,
  BONE,
  CORNEA,
  EPITHELIUM,
  FAT,
  GLAND,
  MUCOSA,
  NERVE,
  VIOLET,
  WHITE,
} from '../../drawing/palette.js';
import {drawFibers, drawFibrousTissue, drawTissue, drawTubes} from '../../drawing/tissue.js';
import {createLabel} from '../labels.js';

const LAMELLA_COUNT = 22;

const createLayer = (top, bottom) => createArchedLayer(top, bottom, 56);

const TEAR_FILM = createLayer(44, 60);
const SURFACE_CELLS = createLayer(60, 84);
const WING_CELLS = createLayer(84, 132);
const BASAL_CELLS = createLayer(132, 182);
const BOWMAN_LAYER = createLayer(182, 216);
const STROMA = createLayer(216, 704);
const DESCEMET_MEMBRANE = createLayer(704, 730);
const ENDOTHELIUM = createLayer(730, 754);
const ENDOTHELIAL_SURFACE = createBand(ENDOTHELIUM.getCurve(1), createCurve('-10,956 500,900 1010,956'));
const STROMAL_NERVE = createCurve('-10,440 120,388 230,322 282,250 296,202 312,186 340,183');

function drawKeratocyte(scene, lamella, along) {
  const body = createTube(lamella.getCurve(0, along - 0.055, along + 0.055), [0, 1, 4, 17, 4, 1, 0]);
  drawCell(scene, body.outline, {...VIOLET, base: VIOLET.light, dark: VIOLET.base});
  drawCell(scene, createEllipse(body.getPoint(0.5), 11, 3.4, body.getDirection(0.5)), {...VIOLET, light: VIOLET.base});
  return body.getPoint(0.5);
}

// Alternate lamellae are cut along and across their fibrils. Returns the keratocyte positions of each lamella.
function drawStroma(scene) {
  const {random} = scene;
  const boundaries = range(-1, LAMELLA_COUNT + 2).map((index) =>
    distortCurve(random, STROMA.getCurve(index / LAMELLA_COUNT), 5 - index * 0.17, 130),
  );
  const lamellae = boundaries.slice(1).map((boundary, index) => createBand(boundaries[index], boundary));
  lamellae.forEach((lamella, index) => {
    fillOutline(scene, lamella.outline, CORNEA.base);
    fillOutline(scene, sliceBand(lamella, 0.05, 0.55).outline, CORNEA.light, {alpha: index % 2 ? 0.7 : 0.3, blur: 3});
    if (index % 2) {
      drawFibers(scene, lamella, CORNEA, {count: 22, width: 1.2, waviness: 0});
    } else {
      [0.3, 0.7].forEach((across) =>
        strokeCurve(scene, lamella.getCurve(across), CORNEA.dark, 3.4, {dash: [0.1, 9], alpha: 0.35}),
      );
    }
    strokeCurve(scene, lamella.getCurve(0), CORNEA.dark, 1.4, {alpha: 0.7});
  });
  return lamellae.slice(2, -1).map((lamella, index) => {
    const cellCount = index < 7 ? 3 : 2;
    return times(cellCount, (column) =>
      drawKeratocyte(
        scene,
        lamella,
        0.06 + (0.88 * (column + (index % 2) / 2 + random.sampleUniform(0, 0.5))) / cellCount,
      ),
    );
  });
}

function drawEpithelium(scene) {
  drawTissue(scene, TEAR_FILM.outline, CORNEA, {fillStyle: AQUEOUS.light, depth: 3});
  strokeCurve(scene, TEAR_FILM.getCurve(0), FAT.base, 2.5);
  drawCellLayer(scene, SURFACE_CELLS, EPITHELIUM, {columnCount: 10, rowCount: 2, nucleusRadii: [12, 2.6]});
  drawCellLayer(scene, WING_CELLS, EPITHELIUM, {columnCount: 19, rowCount: 2, nucleusRadii: [9.5, 6]});
  drawCellLayer(scene, BASAL_CELLS, MUCOSA, {columnCount: 32, nucleusRadii: [8, 11.5], jitter: 0.08});
  strokeCurve(scene, BASAL_CELLS.getCurve(1), MUCOSA.dark, 3.5);
}

function drawNerves(scene) {
  const plexus = BASAL_CELLS.getCurve(0.93, 0.335, 0.72);
  const endings = [0.14, 0.45, 0.75, 0.98].map((fraction) => {
    const {x, y} = getCurvePoint(plexus, fraction);
    return [
      createCurve(`${x - 8},${y} ${x},${y - 14} ${x},${y - 46} ${x + 9},${y - 68} ${x + 4},${y - 90}`),
      [3.5, 1.5],
    ];
  });
  drawTubes(
    scene,
    [
      [STROMAL_NERVE, [15, 11, 6]],
      [createCurve('120,388 250,384 400,340 520,330'), [8, 5, 1]],
      [plexus, [6, 3]],
      ...endings,
    ],
    NERVE,
  );
}

export function drawCornealLayers(scene) {
  const keratocytes = drawClipped(scene, STROMA.outline, () => drawStroma(scene));
  drawFibrousTissue(scene, BOWMAN_LAYER, BONE, {count: 160, length: 0.015, waviness: 4, width: 1});
  drawEpithelium(scene);
  drawNerves(scene);
  drawCellLayer(scene, ENDOTHELIAL_SURFACE, GLAND, {columnCount: 15, rowCount: 5, nucleusRadii: [10, 5], jitter: 0.07});
  fillOutline(scene, ENDOTHELIAL_SURFACE.outline, GLAND.dark, {alpha: 0.3});
  strokeCurve(scene, ENDOTHELIUM.getCurve(1), BLACK, 14, {alpha: 0.4, blur: 6});
  drawTissue(scene, DESCEMET_MEMBRANE.outline, VIOLET, {depth: 6});
  strokeCurve(scene, DESCEMET_MEMBRANE.getCurve(0.3), WHITE, 1, {alpha: 0.4});
  drawCellLayer(scene, ENDOTHELIUM, GLAND, {columnCount: 15, nucleusRadii: [13, 5.5], jitter: 0.05});
  fadeToBlack(scene, '0,820 0,905');

  return [
    createLabel(
      'Tear film',
      TEAR_FILM.getPoint(0.5),
      'Smooths the surface where most of the eye’s refraction happens.',
    ),
    createLabel(
      'Epithelium',
      WING_CELLS.getPoint(0.2),
      'About 50 µm: five or six layers of surface, wing and basal cells, renewed in 7 to 10 days.',
    ),
    createLabel(
      'Basal cells and basement membrane',
      BASAL_CELLS.getPoint(0.85, 0.8),
      'Anchor the epithelium; poor adhesion causes recurrent erosion.',
    ),
    createLabel(
      'Bowman layer',
      BOWMAN_LAYER.getPoint(0.6, 0.6),
      'About 10 µm of acellular collagen that scars and does not regenerate.',
    ),
    createLabel(
      'Corneal nerve',
      getCurvePoint(STROMAL_NERVE, 0.62),
      'From the ophthalmic nerve; pierces Bowman layer to form the subbasal plexus.',
    ),
    createLabel(
      'Stroma',
      STROMA.getPoint(0.35, 0.62),
      'About 90% of the thickness; evenly spaced collagen fibrils keep it clear.',
    ),
    createLabel(
      'Keratocyte',
      keratocytes[10][1],
      'Flat cell between the lamellae that maintains and repairs the stroma.',
    ),
    createLabel(
      'Descemet membrane',
      DESCEMET_MEMBRANE.getPoint(0.2),
      'Basement membrane of the endothelium; thickens with age to about 10 µm.',
    ),
    createLabel('Endothelium', ENDOTHELIUM.getPoint(0.75), 'A single layer that pumps water out of the stroma.'),
    createLabel(
      'Endothelial mosaic',
      ENDOTHELIAL_SURFACE.getPoint(0.5, 0.35),
      'Hexagonal cells facing the aqueous, 2,000 to 3,000 per mm² in adults.',
    ),
  ];
}

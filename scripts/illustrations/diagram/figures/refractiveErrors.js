// Light from a distant object in six relaxed eyes. Ray coordinates are those of the globe section.
import {lerp} from '../../common/math.js';
import {createTube} from '../../drawing/bands.js';
import {drawCell} from '../../drawing/cells.js';
import {createCurve, createEllipse, ORIGIN, transformCurve, transformPoint} from '../../drawing/curves.js';
import {drawGlow} from '../../drawing/lighting.js';
import {drawTransformed, fillOutline, setAlpha, strokeCurve} from '../../drawing/paint.js';
import {ACCENT, CORNEA, LIGHT_RAY_COLOR, NERVE, SCLERA, WHITE} from '../../drawing/palette.js';
import {drawFibrousTissue, drawTissue} from '../../drawing/tissue.js';
import {drawIris} from '../anatomy/frontalEye.js';
import {createGlobeSection, drawGlobeSection} from '../anatomy/globeSection.js';
import {createLabel} from '../labels.js';

const RETINA_X = 314;
const SOURCE_X = -710;
export const SPECTACLE_X = -560;
const CORNEA_X = -368;
const LENS_X = -220;
const CORNEAL_HEIGHT = 104;
const CORNEAL_POWER_FRACTION = 0.8;
const MERIDIAN_COLORS = [LIGHT_RAY_COLOR, ACCENT];
const MERIDIAN_KEY_VIEW = {x: 574, y: 76, scale: 0.29};
const MYOPIC_SCALE = 1.26;
const HYPEROPIC_SCALE = 0.78;

// rayHeight is where a ray must meet the lens to reach the cornea at CORNEAL_HEIGHT.
const MINUS_LENS = {
  outline: createCurve('-42,-210 42,-210! 18,-110 9,0 18,110 42,210! -42,210! -18,110 -9,0 -18,-110 -42,-210'),
  rayHeight: 74,
};
const PLUS_LENS = {
  outline: createCurve('0,-210 30,-110 42,0 30,110 0,210! -30,110 -42,0 -30,-110 0,-210'),
  rayHeight: 119,
};

const createView = (column, row) => ({x: 298 + column * 490, y: 176 + row * 324, scale: 0.385});

export const EYES = {
  emmetropia: {view: createView(0, 0), posteriorScale: 1, foci: [RETINA_X]},
  astigmatism: {view: createView(1, 0), posteriorScale: 1, foci: [70, RETINA_X]},
  myopia: {view: createView(0, 1), posteriorScale: MYOPIC_SCALE, foci: [200]},
  correctedMyopia: {
    view: createView(1, 1),
    posteriorScale: MYOPIC_SCALE,
    foci: [RETINA_X * MYOPIC_SCALE],
    lens: MINUS_LENS,
  },
  hyperopia: {view: createView(0, 2), posteriorScale: HYPEROPIC_SCALE, foci: [440]},
  correctedHyperopia: {
    view: createView(1, 2),
    posteriorScale: HYPEROPIC_SCALE,
    foci: [RETINA_X * HYPEROPIC_SCALE],
    lens: PLUS_LENS,
  },
};

export function drawBeam(scene, {posteriorScale, lens}, focusX, color) {
  const focus = {x: focusX, y: 0};
  const sourceHeight = lens?.rayHeight ?? CORNEAL_HEIGHT;
  const lensExit = {
    x: LENS_X,
    y: CORNEAL_HEIGHT * (1 - (CORNEAL_POWER_FRACTION * (LENS_X - CORNEA_X)) / (focusX - CORNEA_X)),
  };
  const retinaX = RETINA_X * posteriorScale;
  const retinalPoint = {x: retinaX, y: lerp(lensExit.y, 0, (retinaX - lensExit.x) / (focusX - lensExit.x))};
  const ray = [
    {x: SOURCE_X, y: sourceHeight},
    {x: SPECTACLE_X, y: sourceHeight},
    {x: CORNEA_X, y: CORNEAL_HEIGHT},
    lensExit,
    retinalPoint,
  ];
  fillOutline(scene, [...ray, ...transformCurve(ray, {scaleY: -1}).toReversed()], color, {alpha: 0.24});
  for (const scaleY of [1, -1]) {
    strokeCurve(scene, transformCurve(ray, {scaleY}), color, 6.5);
    if (focusX > retinaX) {
      strokeCurve(scene, transformCurve([retinalPoint, focus], {scaleY}), color, 6, {dash: [12, 16]});
    }
  }
  drawGlow(scene, focus, 50, color);
  fillOutline(scene, createEllipse(focus, 12), WHITE);
}

function drawEye(scene, eye) {
  const {posteriorScale, foci, lens} = eye;
  const globe = createGlobeSection({posteriorScale, isDilated: true});
  const opticNerve = transformCurve(createCurve('-20,116 40,136 100,162'), {x: 320 * posteriorScale});
  drawFibrousTissue(scene, createTube(opticNerve, [170, 104, 100]), SCLERA, {
    count: 20,
    length: 0.9,
    depth: 16,
    width: 3,
  });
  drawCell(scene, createEllipse(opticNerve.at(-1), 18, 48, 0.41), NERVE);
  drawGlobeSection(scene, globe);
  if (lens) {
    drawTissue(scene, transformCurve(lens.outline, {x: SPECTACLE_X}), CORNEA, {
      fillStyle: setAlpha(CORNEA.base, 0.7),
      depth: 14,
    });
  }
  foci.forEach((focusX, index) => drawBeam(scene, eye, focusX, MERIDIAN_COLORS[index]));
}

// The astigmatic cornea from the front, with its steep vertical and flat horizontal meridians.
function drawMeridianKey(scene) {
  drawCell(scene, createEllipse(ORIGIN, 160), SCLERA);
  drawIris(scene);
  ['0,-140 22,0 0,140', '-140,0 0,10 140,0'].forEach((points, index) =>
    strokeCurve(scene, createCurve(points), MERIDIAN_COLORS[index], 14),
  );
}

const getFocus = ({view, foci}) => transformPoint({x: foci[0], y: 0}, view);
const getSpectacleLens = ({view}) => transformPoint({x: SPECTACLE_X, y: -165}, view);

export function drawRefractiveErrors(scene) {
  Object.values(EYES).forEach((eye) => drawTransformed(scene, eye.view, () => drawEye(scene, eye)));
  drawTransformed(scene, MERIDIAN_KEY_VIEW, () => drawMeridianKey(scene));

  return [
    createLabel(
      'Emmetropia',
      getFocus(EYES.emmetropia),
      'Parallel rays focus on the retina with accommodation relaxed.',
    ),
    createLabel(
      'Astigmatism',
      getFocus(EYES.astigmatism),
      'The steep meridian (yellow) focuses in front of the flat one (teal); a cylinder corrects it.',
    ),
    createLabel(
      'Myopia',
      getFocus(EYES.myopia),
      'The eye is too long or too strong, so rays focus in front of the retina.',
    ),
    createLabel(
      'Minus (concave) lens',
      getSpectacleLens(EYES.correctedMyopia),
      'Diverges light and moves the focus back onto the retina.',
    ),
    createLabel(
      'Hyperopia',
      getFocus(EYES.hyperopia),
      'The eye is too short or too weak, so rays would focus behind the retina.',
    ),
    createLabel(
      'Plus (convex) lens',
      getSpectacleLens(EYES.correctedHyperopia),
      'Converges light and moves the focus forward onto the retina.',
    ),
  ];
}

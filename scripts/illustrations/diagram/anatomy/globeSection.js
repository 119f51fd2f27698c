// A section through the globe, centered on the origin with the cornea to the left, at 30 units per millimeter.
import range from 'lodash/range.js';
import {getGaussian, getPolarPoint, lerp, sampleCurve, smoothstep, toRadians} from '../../common/math.js';
import {createBand} from '../../drawing/bands.js';
import {
  createCurve,
  createEllipse,
  createOutline,
  getCurvePoint,
  offsetCurve,
  transformCurve,
} from '../../drawing/curves.js';
import {drawGlow} from '../../drawing/lighting.js';
import {
  createLinearGradient,
  createRadialGradient,
  drawClipped,
  drawTransformed,
  fillOutline,
  setAlpha,
  strokeCurve,
} from '../../drawing/paint.js';
import {
  AQUEOUS,
  ARTERY,
  BLACK,
  CHOROID,
  CORNEA,
  FUNDUS,
  IRIS,
  LENS,
  MUSCLE,
  PIGMENT,
  RETINA,
  SCLERA,
  WHITE,
} from '../../drawing/palette.js';
import {drawFibers, drawFibrousTissue, drawSpeckles, drawTissue} from '../../drawing/tissue.js';

const GLOBE_RADIUS = 360;

// Angles are in degrees from the posterior pole.
const LIMBUS_DEGREES = 150.5;
const ORA_DEGREES = 118;
const IRIS_ROOT_Y = -186;
const LENS_CENTER = {x: -226, y: 0};

const getInnerScleraRadius = (degrees) => lerp(333, 341, smoothstep(10, 90, Math.abs(degrees)));
const getInnerChoroidRadius = (degrees) => getInnerScleraRadius(degrees) - lerp(13, 9, Math.abs(degrees) / ORA_DEGREES);

function getInnerRetinaRadius(degrees) {
  const thickness =
    lerp(14, 7, Math.abs(degrees) / ORA_DEGREES) * smoothstep(ORA_DEGREES + 1, ORA_DEGREES - 3, Math.abs(degrees));
  return getInnerChoroidRadius(degrees) - thickness + 8 * getGaussian(degrees, 1.8);
}

/** posteriorScale stretches the half behind the equator, which changes the axial length. */
export function createGlobeSection({posteriorScale = 1, isDilated = false} = {}) {
  const createIrisSurface = (points) =>
    createCurve(points).map(({x, y}) => ({x, y: lerp(IRIS_ROOT_Y, y, isDilated ? 0.58 : 1)}));
  const createCoat = (getRadius, extent) =>
    sampleCurve(480, (fraction) => {
      const degrees = lerp(-extent, extent, fraction);
      const {x, y} = getPolarPoint(toRadians(degrees), getRadius(degrees));
      return {x: x > 0 ? x * posteriorScale : x, y};
    });
  return {
    sclera: createBand(
      createCoat(() => GLOBE_RADIUS, LIMBUS_DEGREES),
      createCoat(getInnerScleraRadius, 148),
    ),
    choroid: createBand(
      createCoat(getInnerScleraRadius, ORA_DEGREES + 2),
      createCoat(getInnerChoroidRadius, ORA_DEGREES + 2),
    ),
    retina: createBand(createCoat(getInnerChoroidRadius, ORA_DEGREES), createCoat(getInnerRetinaRadius, ORA_DEGREES)),
    cornea: createBand(
      createCurve('-306,-190 -326,-162 -363,-114 -386,-58 -394,0 -386,58 -363,114 -326,162 -306,190'),
      createCurve('-287,-184 -308,-156 -345,-108 -368,-55 -376,0 -368,55 -345,108 -308,156 -287,184'),
    ),
    lens: createOutline(
      '-279,0 -273,-58 -256,-112 -234,-137 -208,-120 -174,-66 -160,0 -174,66 -208,120 -234,137 -256,112 -273,58',
    ),
    lensCenter: LENS_CENTER,
    iris: createBand(
      createIrisSurface('-279,-186 -283,-150 -292,-105 -294,-78 -290,-58 -281,-50'),
      createIrisSurface('-270,-182 -270,-150 -274,-105 -276,-78 -278,-51'),
    ),
    ciliaryBody: createBand(
      createCurve('-287,-184 -261,-219 -219,-261 -160,-301'),
      createCurve('-279,-180 -262,-176 -244,-180 -230,-204 -211,-246 -155,-292'),
    ),
    zonule: createBand(createCurve('-250,-170 -257,-110'), createCurve('-222,-206 -204,-116')),
  };
}

function drawInterior(scene, {sclera, cornea}, drawFundusDetails) {
  const cavity = sclera.getCurve(0.5);
  fillOutline(
    scene,
    [...cavity, ...cornea.getCurve(0.5).toReversed()],
    createLinearGradient(scene, '-390,0 -190,0', [AQUEOUS.light, AQUEOUS.base, AQUEOUS.dark]),
  );
  drawClipped(scene, cavity, () => {
    fillOutline(scene, cavity, createLinearGradient(scene, '-245,0 -190,0', [setAlpha(PIGMENT.base, 0), PIGMENT.base]));
    const oraSerrata = offsetCurve(
      createCurve('-158,-296 -122,-150 -110,0 -122,150 -158,296'),
      (fraction) => 9 - 13 * Math.abs(Math.sin(fraction * Math.PI * 19)),
    );
    for (const fraction of range(0, 1, 1 / 38)) {
      const start = getCurvePoint(oraSerrata, fraction);
      strokeCurve(scene, [start, {x: start.x - 70, y: start.y * 0.72}], PIGMENT.light, 2, {alpha: 0.35});
    }
    const fundus = [...oraSerrata, {x: -158, y: 400}, {x: 600, y: 400}, {x: 600, y: -400}, {x: -158, y: -400}];
    fillOutline(
      scene,
      fundus,
      createRadialGradient(scene, {x: 110, y: 50}, 440, [FUNDUS.light, FUNDUS.base, FUNDUS.dark]),
    );
    drawClipped(scene, fundus, drawFundusDetails ?? (() => fillOutline(scene, fundus, BLACK, {alpha: 0.45})));
    drawGlow(scene, {x: -90, y: 0}, 260, CORNEA.base, 0.16);
    strokeCurve(scene, sclera.getCurve(1, 0.08, 0.92), PIGMENT.dark, 90, {alpha: 0.5, blur: 22});
  });
}

function drawLens(scene, outline) {
  const centeredOutline = transformCurve(outline, {x: -LENS_CENTER.x});
  drawTissue(scene, outline, LENS, {
    depth: 12,
    fillStyle: createRadialGradient(scene, LENS_CENTER, 150, [LENS.base, LENS.light, CORNEA.base]),
    drawTexture() {
      fillOutline(scene, transformCurve(centeredOutline, {...LENS_CENTER, scale: 0.6}), RETINA.base, {
        alpha: 0.25,
        blur: 4,
      });
      for (const scale of range(0.24, 1, 0.09)) {
        strokeCurve(scene, transformCurve(centeredOutline, {...LENS_CENTER, scale}), LENS.dark, 0.9, {alpha: 0.4});
      }
      fillOutline(scene, createEllipse({x: -250, y: -52}, 7, 40, 0.2), WHITE, {alpha: 0.8, blur: 4});
    },
  });
}

function drawAnteriorUvea(scene, {iris, ciliaryBody, zonule}) {
  for (const across of range(0, 1.01, 0.2)) {
    for (const insertion of [across, 1 - across * 0.8]) {
      strokeCurve(scene, [zonule.getPoint(0, across), zonule.getPoint(1, insertion)], CORNEA.light, 0.9, {alpha: 0.75});
    }
  }
  const processEdge = offsetCurve(
    createCurve('-268,-180 -254,-166 -236,-168 -222,-196 -208,-246'),
    (fraction) => 5 * Math.abs(Math.sin(fraction * Math.PI * 7)),
  );
  drawTissue(scene, [...processEdge, {x: -250, y: -215}], CHOROID, {depth: 3, fillStyle: CHOROID.light});
  drawFibrousTissue(scene, ciliaryBody, MUSCLE, {count: 50, length: 0.5, depth: 4});
  strokeCurve(scene, [...processEdge, ...ciliaryBody.getCurve(1, 0.62, 1)], PIGMENT.dark, 2.6);
  drawFibrousTissue(scene, iris, IRIS, {count: 40, depth: 3, waviness: 1.5});
  strokeCurve(scene, iris.getCurve(1), PIGMENT.dark, 3.5);
}

/** drawFundusDetails is called inside the far wall of the vitreous cavity. Without it, that wall is dimmed. */
export function drawGlobeSection(scene, globe, drawFundusDetails) {
  const {sclera, choroid, retina, cornea, lens} = globe;
  drawInterior(scene, globe, drawFundusDetails);
  drawTissue(scene, choroid.outline, CHOROID, {depth: 2});
  drawSpeckles(scene, choroid.outline, ARTERY.light, {count: 7000, radius: 2.2, alpha: 0.6});
  drawTissue(scene, retina.outline, RETINA, {depth: 2});
  strokeCurve(scene, retina.getCurve(0.6), RETINA.light, 1.6);
  [1, -1].forEach((scaleY) => drawTransformed(scene, {scaleY}, () => drawAnteriorUvea(scene, globe)));
  drawLens(scene, lens);
  drawFibrousTissue(scene, sclera, SCLERA, {count: 420, length: 0.05, depth: 4, width: 1.1});
  const limbusColors = [...Array(7).fill(CORNEA.base), SCLERA.base];
  fillOutline(scene, cornea.outline, createRadialGradient(scene, cornea.getPoint(0.5), 200, limbusColors));
  drawFibers(scene, cornea, CORNEA, {count: 36, width: 0.9, waviness: 0});
  strokeCurve(scene, cornea.getCurve(0.06), CORNEA.light, 2);
  strokeCurve(scene, cornea.getCurve(1), CORNEA.dark, 1.2);
}

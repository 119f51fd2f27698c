// The right globe and its muscles from the temporal side and from the front, at 22 units per millimeter.
import {getGaussian} from '../../common/math.js';
import {createTube} from '../../drawing/bands.js';
import {createCurve, createEllipse, createOutline, offsetCurve, ORIGIN, transformCurve} from '../../drawing/curves.js';
import {drawShadow} from '../../drawing/lighting.js';
import {
  createRadialGradient,
  drawClipped,
  drawTransformed,
  fillOutline,
  setAlpha,
  strokeCurve,
} from '../../drawing/paint.js';
import {ARTERY, BLACK, BONE, CORNEA, NERVE, PIGMENT, SCLERA, TENDON} from '../../drawing/palette.js';
import {createDistanceField, drawRelief} from '../../drawing/relief.js';
import {drawFibrousTissue, drawMuscle, drawTissue, drawTube} from '../../drawing/tissue.js';
import {drawBoneSection, getBoneGrain} from './bone.js';
import {drawIris} from './frontalEye.js';
import {drawVesselTree} from './vessels.js';

const GLOBE = createEllipse(ORIGIN, 264);
const MEDIAL_WALL = createOutline('-820,-90 -380,-330 40,-440 270,-400 220,0 260,390 0,400 -400,270 -820,100');
const ORBITAL_ROOF = createOutline(
  '-850,-76 -700,-150 -380,-322 20,-424 210,-414 290,-384 336,-430 310,-500 20,-490 -400,-376 -720,-206 -850,-136',
);
const ORBITAL_FLOOR = createOutline(
  '-850,86 -700,136 -400,256 -20,384 170,376 260,360 296,410 250,470 -20,440 -420,304 -720,190 -850,140',
);

const createMuscle = (points, widths) => createTube(createCurve(points), widths);

export const LATERAL_PARTS = {
  superiorRectus: createMuscle('122,-210 10,-262 -140,-250 -420,-160 -790,-36', [34, 50, 84, 84, 30]),
  inferiorRectus: createMuscle('140,200 10,262 -140,252 -420,172 -790,50', [34, 50, 84, 84, 30]),
  lateralRectus: createMuscle('122,6 -120,14 -420,26 -790,16', [176, 160, 160, 120, 40]),
  obliqueBelly: createMuscle('216,-378 20,-362 -380,-256 -790,-56', [16, 22, 64, 64, 20]),
  obliqueTendon: createMuscle('-110,-150 -40,-226 90,-306 220,-376', [130, 60, 22, 16]),
  inferiorOblique: createMuscle('-170,50 -110,180 10,300 190,400', [130, 100, 76, 40]),
  opticNerve: createMuscle('-230,-60 -460,-66 -700,-18 -850,0', [76, 70, 60]),
  trochlea: {x: 212, y: -376},
  annulus: {x: -786, y: 4},
};
export const ANTERIOR_PARTS = {
  superiorRectus: createMuscle('0,-204 4,-290 14,-392', [200, 190, 150, 110]),
  inferiorRectus: createMuscle('0,186 4,280 14,340', [186, 180, 140, 110]),
  medialRectus: createMuscle('176,0 280,0 404,0', [200, 196, 160, 110]),
  lateralRectus: createMuscle('-194,0 -290,0 -410,0', [180, 180, 150, 110]),
  obliqueTendon: createMuscle('-190,-180 -110,-236 0,-266 140,-282 270,-296', [4, 70, 44, 26, 22]),
  obliqueBelly: createMuscle('272,-298 268,-230 210,-120', [20, 50, 76]),
  inferiorOblique: createMuscle('-262,60 -210,214 -56,306 110,322 320,322', [20, 70, 80, 64, 40]),
  trochlea: {x: 262, y: -294},
  orbitalRim: createOutline(
    '0,-392 250,-350 380,-200 404,40 350,280 150,384 -130,396 -340,310 -410,60 -390,-200 -250,-354',
  ),
};

function drawShadedMuscle(scene, band, tendonFraction) {
  drawShadow(scene, band.outline, 10);
  drawMuscle(scene, band, {tendonFraction, depth: 16});
}

function createScleraGradient(scene) {
  return createRadialGradient(scene, {x: -10, y: -40}, 330, [SCLERA.light, SCLERA.light, SCLERA.base, SCLERA.dark]);
}

// Paints sclera over the first end of each band, so that its tendon merges into the globe.
function blendInsertions(scene, bands) {
  drawClipped(scene, GLOBE, () =>
    bands.forEach((band) =>
      strokeCurve(scene, [band.getPoint(0, -0.1), band.getPoint(0, 1.1)], createScleraGradient(scene), 34, {blur: 9}),
    ),
  );
}

function drawOrbitalRim(scene) {
  const {orbitalRim} = ANTERIOR_PARTS;
  const rim = createTube(offsetCurve(orbitalRim, -36), [100, 100]);
  const getRimDistance = createDistanceField(orbitalRim);
  const surface = [...rim.getCurve(0), rim.getPoint(0, 0), rim.getPoint(0, 1), ...rim.getCurve(1).toReversed()];
  strokeCurve(scene, orbitalRim, PIGMENT.dark, 110, {blur: 16});
  drawClipped(scene, surface, () => {
    fillOutline(scene, surface, BONE.base);
    drawRelief(
      scene,
      {x: -520, y: -520, width: 1040, height: 1040},
      (point) => 30 * getGaussian(getRimDistance(point) + 14, 26) + getBoneGrain(scene.random, point),
    );
  });
  strokeCurve(scene, rim.getCurve(0), BLACK, 60, {blur: 12});
}

const drawTrochlea = (scene, center) => drawTube(scene, createEllipse(center, 17, 28, -0.3), [17, 17], CORNEA);

export function drawLateralView(scene) {
  fillOutline(scene, MEDIAL_WALL, PIGMENT.base, {alpha: 0.7, blur: 20});
  drawShadedMuscle(scene, LATERAL_PARTS.obliqueBelly, 0.25);
  drawFibrousTissue(scene, LATERAL_PARTS.opticNerve, NERVE, {depth: 16, count: 40});
  fillOutline(scene, GLOBE, createScleraGradient(scene));
  drawTransformed(scene, {x: 232, scaleX: 0.27}, () => drawIris(scene));
  drawTissue(scene, createCurve('228,-130 280,-70 298,0 280,70 228,130! 204,70 198,0 204,-70 228,-130'), CORNEA, {
    fillStyle: setAlpha(CORNEA.base, 0.22),
    depth: 8,
  });
  drawFibrousTissue(scene, LATERAL_PARTS.obliqueTendon, TENDON, {length: 0.8, count: 60});
  drawTrochlea(scene, LATERAL_PARTS.trochlea);
  drawShadedMuscle(scene, LATERAL_PARTS.superiorRectus, 0.13);
  drawShadedMuscle(scene, LATERAL_PARTS.inferiorRectus, 0.13);
  drawShadedMuscle(scene, LATERAL_PARTS.inferiorOblique, 0);
  drawShadedMuscle(scene, LATERAL_PARTS.lateralRectus, 0.2);
  blendInsertions(scene, [
    LATERAL_PARTS.superiorRectus,
    LATERAL_PARTS.inferiorRectus,
    LATERAL_PARTS.lateralRectus,
    LATERAL_PARTS.obliqueTendon,
  ]);
  [ORBITAL_ROOF, ORBITAL_FLOOR].forEach((outline) => drawBoneSection(scene, outline, 20));
  drawTissue(scene, createEllipse(LATERAL_PARTS.annulus, 24, 72), TENDON, {depth: 12});
}

export function drawAnteriorView(scene) {
  fillOutline(scene, ANTERIOR_PARTS.orbitalRim, PIGMENT.base);
  drawShadedMuscle(scene, ANTERIOR_PARTS.obliqueBelly, 0.4);
  drawShadow(scene, GLOBE, 24);
  fillOutline(scene, GLOBE, createScleraGradient(scene));
  [0.8, 2.4, 3.9, 5.5].forEach((angle) =>
    drawVesselTree(scene, transformCurve(createCurve('260,0 200,10 146,0'), {angle}), ARTERY.base, 3, {
      alpha: 0.45,
      depth: 1,
    }),
  );
  drawIris(scene);
  drawFibrousTissue(scene, ANTERIOR_PARTS.obliqueTendon, TENDON, {length: 0.8, count: 60});
  drawShadedMuscle(scene, ANTERIOR_PARTS.inferiorRectus, 0.3);
  drawShadedMuscle(scene, ANTERIOR_PARTS.inferiorOblique, 0);
  [ANTERIOR_PARTS.superiorRectus, ANTERIOR_PARTS.medialRectus, ANTERIOR_PARTS.lateralRectus].forEach((band) =>
    drawShadedMuscle(scene, band, 0.3),
  );
  blendInsertions(scene, [
    ANTERIOR_PARTS.superiorRectus,
    ANTERIOR_PARTS.inferiorRectus,
    ANTERIOR_PARTS.medialRectus,
    ANTERIOR_PARTS.lateralRectus,
  ]);
  drawOrbitalRim(scene);
  drawTrochlea(scene, ANTERIOR_PARTS.trochlea);
}

// Variations on the frontal eye of the diagrams, in its coordinates.
import range from 'lodash/range.js';
import {getPolarPoint, lerp} from '../../common/math.js';
import {createFrontalEye, drawBrow, drawFrontalEye, IRIS_RADIUS, shiftLid} from '../../diagram/anatomy/frontalEye.js';
import {drawVesselTree} from '../../diagram/anatomy/vessels.js';
import {createBand, createTube} from '../../drawing/bands.js';
import {createCurve, createEllipse, createSpline, getCurvePoint, ORIGIN} from '../../drawing/curves.js';
import {drawShading} from '../../drawing/lighting.js';
import {createRadialGradient, drawClipped, drawTransformed, fillOutline, setAlpha} from '../../drawing/paint.js';
import {ARTERY, BLACK, HAIR, SKIN} from '../../drawing/palette.js';
import {drawWithState, fillEllipse, fillPath} from '../../drawing/shapes.js';

export const DILATED_PUPIL_RADIUS = 94;

const SKIN_OUTLINE = createEllipse(ORIGIN, 1100);
const SKIN_TINTS = {
  light: {globalCompositeOperation: 'soft-light', color: '#fff8ffe0'},
  medium: {globalCompositeOperation: 'soft-light', color: '#ffffff40'},
  dark: {globalCompositeOperation: 'multiply', color: '#b49a90'},
};

const createExterior = (outline) => [...SKIN_OUTLINE, ...outline.toReversed(), outline.at(-1)];

/** Moves the middle of each lid margin down by the given distance. */
export function displaceLids(eye, upperDistance, lowerDistance) {
  const displaceMargin = (margin, distance) =>
    createBand(...[0, 1].map((across) => shiftLid(margin.getCurve(across), distance)));
  const upperMargin = displaceMargin(eye.upperMargin, upperDistance);
  const lowerMargin = displaceMargin(eye.lowerMargin, lowerDistance);
  return {
    ...eye,
    upperMargin,
    lowerMargin,
    fissure: createBand(upperMargin.getCurve(0), lowerMargin.getCurve(0)).outline,
    crease: shiftLid(eye.crease, upperDistance * 0.6),
    lowerPunctum: lowerMargin.getPoint(0.83),
  };
}

/** drawSurface(eye) paints between the lids, and drawOverlay(eye) paints over everything. */
export function drawOpenEye(scene, view, {eye = createFrontalEye(), skinTone = 'medium', drawSurface, drawOverlay}) {
  const {globalCompositeOperation, color} = SKIN_TINTS[skinTone];
  drawTransformed(scene, view, () => {
    drawFrontalEye(scene, eye, SKIN_OUTLINE);
    drawWithState(scene, {globalCompositeOperation}, () => fillOutline(scene, createExterior(eye.fissure), color));
    drawBrow(scene, eye);
    drawClipped(scene, eye.fissure, () => drawSurface?.(eye));
    drawOverlay?.(eye);
  });
}

export function drawClosedEye(scene) {
  const lashLine = createCurve('-325,8 -190,84 -20,112 170,92 340,40');
  fillOutline(scene, SKIN_OUTLINE, SKIN.base);
  drawShading(scene, SKIN.dark, [
    ['-370,-20 -240,-130 -20,-180 220,-130 350,0', 70, 0.4],
    ['-300,50 -20,150 300,80', 50, 0.35],
  ]);
  drawShading(scene, SKIN.light, [
    ['-150,-20 -20,-30 130,-14', 130, 0.8],
    ['-330,300 -120,360 140,350', 140, 0.6],
  ]);
  fillOutline(scene, createTube(lashLine, [4, 20, 18, 10, 2]).outline, HAIR.base);
  for (const along of range(0.03, 0.86, 0.014)) {
    const view = {
      ...getCurvePoint(lashLine, along),
      angle: lerp(0.7, -0.7, along) + scene.random.sampleNormal(0.08),
      scale: lerp(1.2, 0.7, along),
    };
    drawTransformed(scene, view, () => fillPath(scene, 'M-3 0Q2 34-12 62Q8 36 3 0Z', HAIR.base));
  }
  drawBrow(scene, createFrontalEye());
}

/** Calls draw to stain the white of the eye, keeping its shading. */
export function drawOnSclera(scene, draw) {
  drawClipped(scene, createExterior(createEllipse(ORIGIN, IRIS_RADIUS)), () =>
    drawWithState(scene, {globalCompositeOperation: 'multiply'}, draw),
  );
}

/** alphas give the redness at even steps from the pupil to the corners of the eye. */
export function drawRedness(scene, alphas) {
  drawOnSclera(scene, () => {
    fillOutline(
      scene,
      SKIN_OUTLINE,
      createRadialGradient(
        scene,
        ORIGIN,
        320,
        alphas.map((alpha) => setAlpha('#ee5566', alpha)),
      ),
    );
    for (const angle of range(0, 6.2, 0.2)) {
      const trunk = createSpline([
        getPolarPoint(angle, 330),
        getPolarPoint(angle + scene.random.sampleNormal(0.12), 140),
      ]);
      drawVesselTree(scene, trunk, ARTERY.base, 3, {alpha: 0.15 + alphas.at(-1) / 2});
    }
  });
}

export function drawDilatedPupil(scene) {
  fillOutline(scene, createEllipse(ORIGIN, DILATED_PUPIL_RADIUS), BLACK, {blur: 1.2});
}

export const drawCornealReflex = (scene) => fillEllipse(scene, [-42, -41, 19], '#ffffffe8');

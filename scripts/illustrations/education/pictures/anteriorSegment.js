import range from 'lodash/range.js';
import {getGaussian, getPolarPoint, smoothstep, toRadians} from '../../common/math.js';
import {createGlobeSection} from '../../diagram/anatomy/globeSection.js';
import {createBand} from '../../drawing/bands.js';
import {drawCell} from '../../drawing/cells.js';
import {
  createCurve,
  createEllipse,
  createSpline,
  ORIGIN,
  transformCurve,
  transformPoint,
} from '../../drawing/curves.js';
import {drawArrow} from '../../drawing/marks.js';
import {createRadialGradient, drawTransformed, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {AQUEOUS, CORNEA, LENS, TEAL, WHITE} from '../../drawing/palette.js';
import {drawWithShadow, fillPath, strokePath} from '../../drawing/shapes.js';
import {drawSpeckles, drawTissue} from '../../drawing/tissue.js';
import {drawEyeSection} from '../parts/eyeSection.js';
import {drawCaption, drawLabel, drawPair, drawPanelPair} from '../parts/layout.js';

const DRAIN_CENTER = {x: -293, y: -181};

export function drawCataract(scene) {
  const {lens, lensCenter} = createGlobeSection();
  drawPair(scene, ['Clear lens', 'Cloudy lens'], (center, isCloudy) =>
    drawTransformed(scene, {x: center.x - 16, y: center.y, scale: 0.64}, () => {
      drawEyeSection(scene);
      const colors = isCloudy ? ['#a8803c', '#cdb070', '#ddd2b0'] : [WHITE, CORNEA.light, CORNEA.base];
      drawTissue(scene, lens, isCloudy ? LENS : CORNEA, {
        fillStyle: createRadialGradient(scene, lensCenter, 140, colors),
      });
      if (isCloudy) {
        drawSpeckles(scene, lens, LENS.light, {count: 70, radius: 15, alpha: 0.25});
      }
    }),
  );
}

function drawImplantFace(scene) {
  for (const angle of [0, Math.PI]) {
    drawTransformed(scene, {angle}, () =>
      drawWithShadow(scene, 4, () =>
        fillPath(scene, 'M-104-20C-140-150-70-250 84-232Q98-222 82-214C-40-222-92-160-62-84Z', '#8cc6d8'),
      ),
    );
  }
  drawTissue(scene, createEllipse(ORIGIN, 112), CORNEA, {
    fillStyle: createRadialGradient(scene, {x: -30, y: -30}, 150, [WHITE, CORNEA.light, CORNEA.base]),
  });
  strokePath(scene, 'M-78-22Q-68-68-22-80', WHITE, 9);
}

export function drawLensImplant(scene) {
  const view = {x: 790, y: 350, scale: 0.78};
  const {lens, lensCenter} = createGlobeSection();
  drawTransformed(scene, view, () => {
    drawEyeSection(scene);
    fillOutline(scene, lens, AQUEOUS.base);
    strokeCurve(scene, lens, CORNEA.light, 3);
    strokePath(scene, 'M-233-132L-226-80V80L-233 132', CORNEA.base, 8);
    drawTissue(scene, createEllipse(lensCenter, 19, 92), CORNEA, {fillStyle: CORNEA.light});
  });
  // Seen from the front, the haptics of an implant form a reversed S.
  drawTransformed(scene, {x: 240, y: 350, scaleX: -1}, () => drawImplantFace(scene));
  drawCaption(scene, 'The implant', {x: 240, y: 715});
  drawLabel(scene, 'In place in the eye', {x: 720, y: 715}, transformPoint({x: -222, y: 50}, view));
}

export function drawGlaucoma(scene) {
  const view = {x: 540, y: 355, scale: 0.84};
  drawTransformed(scene, view, () => {
    drawEyeSection(scene);
    for (const degrees of range(-104, 100, 40)) {
      const arrow = createSpline([140, 255].map((radius) => getPolarPoint(toRadians(degrees), radius)));
      drawArrow(scene, transformCurve(arrow, {x: 24}), {color: WHITE, width: degrees === 16 ? 17 : 9});
    }
  });
  drawLabel(scene, 'Eye pressure', {x: 200, y: 725}, transformPoint({x: 0, y: 10}, view));
  drawLabel(scene, 'Optic nerve', {x: 940, y: 725}, transformPoint({x: 410, y: 130}, view));
}

function createNarrowAngleGlobe() {
  const globe = createGlobeSection();
  const displaceIrisPoint = ({x, y}) => ({x: x - 31 * getGaussian(y + 124, 40) * smoothstep(-192, -150, y), y});
  return {...globe, iris: createBand(...[0, 1].map((across) => globe.iris.getCurve(across).map(displaceIrisPoint)))};
}

export function drawNarrowAngle(scene) {
  drawPanelPair(scene, ['Open angle', 'Narrow angle'], ({x, y}, isNarrow) => {
    const view = {x: x - 250, y: y + 810, scale: 2.4, angle: Math.PI / 2};
    const globe = isNarrow ? createNarrowAngleGlobe() : createGlobeSection();
    drawTransformed(scene, view, () => {
      drawEyeSection(scene, {globe});
      drawCell(scene, createEllipse(DRAIN_CENTER, 6, 10, 0.6), TEAL);
      const flow = isNarrow ? '-286,-36 -320,-34 -340,-58 -338,-94' : '-286,-36 -318,-40 -322,-90 -298,-156';
      drawArrow(scene, createCurve(flow), {color: WHITE, width: 4});
    });
    drawLabel(scene, 'Drain', {x: x + 160, y: y - 170}, transformPoint({x: -302, y: -184}, view));
    drawLabel(scene, 'Iris', {x: x - 10, y: y - 200}, transformPoint(globe.iris.getPoint(0.5), view));
  });
}

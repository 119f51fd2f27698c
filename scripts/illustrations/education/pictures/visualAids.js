import range from 'lodash/range.js';
import {getDistance, getGaussian, lerpPoint} from '../../common/math.js';
import {createCurve, createEllipse, distortCurve} from '../../drawing/curves.js';
import {createInsetView} from '../../drawing/marks.js';
import {drawClipped, drawTransformed, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {drawWithShadow, fillEllipse, strokePath} from '../../drawing/shapes.js';
import {drawTable} from '../../symptom/scenes/table.js';
import {createFrame, drawPanel, drawPanelPair, TEXT_COLOR} from '../parts/layout.js';

const GRID_RADIUS = 210;
const GRID_SPACING = 21;
const DISTORTION_CENTER = {x: 60, y: -50};

function distortGridLine(random, line) {
  return distortCurve(random, line, 14, 85).map((point, index) =>
    lerpPoint(line[index], point, getGaussian(getDistance(line[index], DISTORTION_CENTER), 70)),
  );
}

export function drawAmslerGrids(scene) {
  const lines = range(-GRID_RADIUS, GRID_RADIUS + 1, GRID_SPACING)
    .flatMap((offset) => [
      `${offset},${-GRID_RADIUS} ${offset},${GRID_RADIUS}`,
      `${-GRID_RADIUS},${offset} ${GRID_RADIUS},${offset}`,
    ])
    .map(createCurve);
  drawPanelPair(scene, ['Straight lines', 'Wavy or missing'], (center, isAffected) =>
    drawTransformed(scene, center, () => {
      lines.forEach((line) =>
        strokeCurve(scene, isAffected ? distortGridLine(scene.random, line) : line, TEXT_COLOR, 2),
      );
      if (isAffected) {
        fillOutline(scene, createEllipse({x: -70, y: 70}, 56, 44, 0.5), '#dcdedd', {blur: 11});
      }
      fillEllipse(scene, [0, 0, 9], TEXT_COLOR);
    }),
  );
}

export function drawMagnifier(scene) {
  const center = {x: 590, y: 400};
  const lens = createEllipse(center, 185);
  drawPanel(scene, createFrame({x: 600, y: 400}, 540, 345), () => {
    drawTable(scene);
    drawWithShadow(scene, 16, () => {
      strokePath(scene, 'M740 530L920 686', TEXT_COLOR, 50);
      strokeCurve(scene, lens, TEXT_COLOR, 36);
    });
    drawClipped(scene, lens, () =>
      drawTransformed(scene, createInsetView({x: 528, y: 334}, center, 2.4), () => drawTable(scene)),
    );
    strokeCurve(scene, lens, '#b9d6d8', 6);
  });
}

// The cells of the retina with the vitreous up. Each function draws one cell in the column at x.
import range from 'lodash/range.js';
import {drawCell} from '../../drawing/cells.js';
import {createCurve, createEllipse, createOutline, distortCurve, transformCurve} from '../../drawing/curves.js';
import {drawClipped, strokeCurve} from '../../drawing/paint.js';
import {CORAL, CORNEA, GREEN, MUCOSA, NERVE, TEAL, VEIN, VIOLET} from '../../drawing/palette.js';
import {drawTubes} from '../../drawing/tissue.js';
import {createBranches} from './vessels.js';

const createProcess = ({random}, x, points) => distortCurve(random, transformCurve(createCurve(points), {x}), 2.5, 50);

function createArbor(scene, x, points, width) {
  return [1, -1].flatMap((scaleX) => {
    const trunk = distortCurve(scene.random, transformCurve(createCurve(points), {x, scaleX}), 2.5, 50);
    return createBranches(scene.random, trunk, width, {depth: 1, branchCount: 3, lengthRatio: 0.4});
  });
}

function drawSoma(scene, center, radiusX, radiusY, material) {
  drawCell(scene, distortCurve(scene.random, createEllipse(center, radiusX, radiusY), radiusX * 0.06, 46), material);
  drawCell(scene, createEllipse(center, radiusX * 0.58, radiusY * 0.58), VIOLET);
}

function drawOuterSegment(scene, outline, material) {
  drawCell(scene, outline, material);
  const {x} = outline[0];
  drawClipped(scene, outline, () =>
    range(786, 890, 7).forEach((y) =>
      strokeCurve(
        scene,
        [
          {x: x - 30, y},
          {x: x + 30, y},
        ],
        material.dark,
        1.6,
        {alpha: 0.6},
      ),
    ),
  );
}

export function drawRod(scene, x, nucleusY) {
  drawTubes(scene, [[createProcess(scene, x, '0,506 0,690'), [2.5, 3, 4]]], VEIN);
  drawCell(scene, createEllipse({x, y: 506}, 6), VEIN);
  drawSoma(scene, {x, y: nucleusY}, 14, 17, VEIN);
  drawOuterSegment(
    scene,
    transformCurve(createOutline('0,778 8,786 8,830 8,880 0,888 -8,880 -8,830 -8,786'), {x}),
    VEIN,
  );
  drawCell(scene, transformCurve(createOutline('0,676 7,696 9,750 7,772 0,779 -7,772 -9,750 -7,696'), {x}), VEIN);
  drawCell(scene, createEllipse({x, y: 754}, 5, 18), MUCOSA);
}

export function drawCone(scene, x) {
  drawTubes(scene, [[createProcess(scene, x, '0,506 0,650'), [16, 4, 5, 5, 10]]], CORAL);
  drawCell(scene, transformCurve(createOutline('-18,498 0,500 18,498 12,512 0,520 -12,512'), {x}), CORAL);
  drawOuterSegment(scene, transformCurve(createOutline('0,774 12,782 8,820 3,852 -3,852 -8,820 -12,782'), {x}), CORAL);
  drawCell(
    scene,
    transformCurve(createOutline('0,664 11,684 17,736 13,770 0,779 -13,770 -17,736 -11,684'), {x}),
    CORAL,
  );
  drawSoma(scene, {x, y: 654}, 16, 22, CORAL);
  drawCell(scene, createEllipse({x, y: 752}, 11, 20), MUCOSA);
}

export function drawBipolarCell(scene, x, somaY) {
  const axis = [createProcess(scene, x, '0,306 0,474'), [3, 3, 8, 4]];
  drawTubes(
    scene,
    [axis, ...createArbor(scene, x, '0,470 12,486 24,500', 4), ...createArbor(scene, x, '0,310 10,294 26,282', 4)],
    TEAL,
  );
  drawSoma(scene, {x, y: somaY}, 17, 23, TEAL);
}

export function drawGanglionCell(scene, x, axonY) {
  const axon = [
    createProcess(scene, x, `0,186 8,156 50,${axonY + 8} 140,${axonY} 400,${axonY}`),
    [14, 4, 4, 4, 4, 4, 4, 2],
  ];
  drawTubes(scene, [axon, ...createArbor(scene, x, '0,206 20,246 50,270 84,284', 10)], NERVE);
  drawSoma(scene, {x, y: 196}, 31, 30, NERVE);
}

export function drawAmacrineCell(scene, x) {
  drawTubes(scene, createArbor(scene, x, '0,356 12,328 56,314 120,312', 6), MUCOSA);
  drawSoma(scene, {x, y: 362}, 21, 19, MUCOSA);
}

export function drawHorizontalCell(scene, x) {
  drawTubes(scene, createArbor(scene, x, '0,448 36,466 84,478 130,496', 7), GREEN);
  drawSoma(scene, {x, y: 446}, 25, 16, GREEN);
}

export function drawMullerCell(scene, x) {
  const trunk = createProcess(scene, x, '0,72 0,680');
  const sideProcesses = createBranches(scene.random, trunk, 9, {depth: 1, branchCount: 24, lengthRatio: 0.05}).slice(1);
  const endFoot = [createCurve(`${x},72 ${x},150`), [110, 26, 18, 10]];
  drawTubes(scene, [[trunk, [12, 10, 16, 8, 12]], endFoot, ...sideProcesses], CORNEA);
  drawSoma(scene, {x, y: 404}, 16, 30, CORNEA);
}

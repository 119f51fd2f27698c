import times from 'lodash/times.js';
import {getPolarPoint} from '../../common/math.js';
import {createFrontalEye} from '../../diagram/anatomy/frontalEye.js';
import {createArc, createEllipse, distortCurve, ORIGIN, parsePoints} from '../../drawing/curves.js';
import {drawClipped, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {BLACK, WHITE} from '../../drawing/palette.js';
import {
  DILATED_PUPIL_RADIUS,
  displaceLids,
  drawCornealReflex,
  drawDilatedPupil,
  drawOpenEye,
  drawRedness,
} from '../parts/eyeFront.js';
import {drawPanelPair} from '../parts/layout.js';

const EYE_SCALE = 0.72;
const TEAR_COLOR = '#6cc8f5';

export function drawDilation(scene) {
  drawPanelPair(scene, ['Before drops', 'After drops'], (center, isDilated) =>
    drawOpenEye(
      scene,
      {...center, scale: 1.05},
      {
        drawSurface() {
          if (isDilated) {
            drawDilatedPupil(scene);
            drawCornealReflex(scene);
          }
        },
      },
    ),
  );
}

function drawIntactTearFilm(scene, {fissure, lowerMargin}) {
  fillOutline(scene, fissure, TEAR_COLOR, {alpha: 0.24});
  strokeCurve(scene, lowerMargin.getCurve(0), TEAR_COLOR, 30, {alpha: 0.75, blur: 3});
  strokeCurve(scene, createArc(ORIGIN, 104, 0, 55), WHITE, 8, {alpha: 0.7, blur: 2});
}

function drawBrokenTearFilm(scene, {fissure}) {
  const drySpots = parsePoints('-205,20 -72,62 36,84 84,4 186,36').map((center, index) =>
    distortCurve(scene.random, createEllipse(center, 38 - (index % 2) * 8, 22), 6, 40),
  );
  drawRedness(scene, [0, 0.1, 0.2, 0.3]);
  const film = [...fissure, ...drySpots.flatMap((spot) => [fissure[0], ...spot.toReversed(), fissure[0]])];
  fillOutline(scene, film, TEAR_COLOR, {alpha: 0.24});
  drySpots.forEach((spot) => strokeCurve(scene, spot, WHITE, 4, {alpha: 0.9}));
}

export function drawDryEye(scene) {
  drawPanelPair(scene, ['Smooth coat of tears', 'Dry spots'], (center, isDry) => {
    const drawTearFilm = isDry ? drawBrokenTearFilm : drawIntactTearFilm;
    drawOpenEye(scene, {...center, scale: 1}, {skinTone: 'light', drawSurface: (eye) => drawTearFilm(scene, eye)});
  });
}

export function drawLidRetraction(scene) {
  drawPanelPair(scene, ['Usual lids', 'Lids pulled back'], ({x, y}, isRetracted) =>
    drawOpenEye(
      scene,
      {x, y: y + 80, scale: EYE_SCALE},
      {
        skinTone: 'light',
        ...(isRetracted && {
          eye: displaceLids(createFrontalEye(), -66, 32),
          drawSurface: () => drawRedness(scene, [0, 0, 0.05, 0.3]),
        }),
      },
    ),
  );
}

function drawCapsuleHaze(scene) {
  const {random} = scene;
  const pupil = createEllipse(ORIGIN, DILATED_PUPIL_RADIUS - 2);
  drawClipped(scene, pupil, () => {
    fillOutline(scene, pupil, '#b9c4c6', {alpha: 0.7, blur: 4});
    times(260, () => {
      const center = getPolarPoint(random.sampleAngle(), DILATED_PUPIL_RADIUS * Math.sqrt(random.sampleUniform()));
      fillOutline(scene, createEllipse(center, random.sampleSkewed(2, 8)), WHITE, {alpha: 0.16});
    });
  });
}

export function drawCapsulotomy(scene) {
  drawPanelPair(scene, ['Cloudy capsule', 'After the laser'], (center, isTreated) =>
    drawOpenEye(
      scene,
      {...center, scale: 1.55},
      {
        drawSurface() {
          drawDilatedPupil(scene);
          drawCapsuleHaze(scene);
          if (isTreated) {
            fillOutline(scene, distortCurve(scene.random, createEllipse(ORIGIN, 56), 4, 40), BLACK);
          }
        },
      },
    ),
  );
}

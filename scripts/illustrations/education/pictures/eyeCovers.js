import times from 'lodash/times.js';
import {getPolarPoint, TAU} from '../../common/math.js';
import {transformPoint} from '../../drawing/curves.js';
import {drawTransformed} from '../../drawing/paint.js';
import {WHITE} from '../../drawing/palette.js';
import {drawWithShadow, fillBox, fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';
import {createFrame, drawLabel, drawPanel} from '../parts/layout.js';
import {CHILD, drawPortrait, EYE_OFFSET, OLDER_ADULT} from '../parts/portrait.js';

const VIEW = {x: 600, y: 370, scale: 1.02};
const COVER_OUTLINE = 'M-60 0C-60-44-10-62 24-60C92-56 92 58 24 60C-10 62-60 40-60 0Z';

function drawFramedPortrait(scene, person, drawCover) {
  drawPanel(scene, createFrame({x: 600, y: 400}, 290, 345), () => {
    fillBox(scene, [0, 0, scene.width, scene.height], ['#fff6e8', '#fbe2c8']);
    drawTransformed(scene, VIEW, () => {
      drawPortrait(scene, person);
      drawCover();
    });
  });
}

export function drawEyeShield(scene) {
  drawFramedPortrait(scene, OLDER_ADULT, () =>
    drawTransformed(scene, {x: EYE_OFFSET, scale: 1.08}, () => {
      fillPath(scene, COVER_OUTLINE, ['#ffffff90', '#d6f0fa40', '#d6f0fa70']);
      strokePath(scene, COVER_OUTLINE, '#f0fbff', 5);
      times(12, (index) => {
        const {x, y} = getPolarPoint((index * TAU) / 12, 44);
        fillEllipse(scene, [10 + x * 1.15, y, 4], '#74462c90');
      });
      drawTransformed(scene, {x: 8, angle: -0.42}, () =>
        [-112, 46].forEach((y) => drawWithShadow(scene, 1.5, () => fillBox(scene, [-16, y, 32, 66, 2], '#fffdf8e8'))),
      );
    }),
  );
  drawLabel(scene, 'Tape', {x: 160, y: 170}, transformPoint({x: 32, y: -92}, VIEW));
  drawLabel(scene, 'Clear\nshield', {x: 1045, y: 220}, transformPoint({x: 152, y: 0}, VIEW));
}

export function drawPatching(scene) {
  drawFramedPortrait(scene, CHILD, () => {
    drawTransformed(scene, {x: EYE_OFFSET, scale: 1.08}, () => {
      fillPath(scene, COVER_OUTLINE, ['#6fd4d0', '#35aeb0']);
      times(18, (index) => {
        const {x, y} = getPolarPoint(index * 2.4, 12.2 * Math.sqrt(index));
        fillEllipse(scene, [10 + x * 1.1, y, 5], index % 3 ? WHITE : '#ffe07a');
      });
    });
    for (const scaleX of [1, -1]) {
      drawTransformed(scene, {scaleX}, () =>
        drawWithShadow(scene, 2, () =>
          strokePath(scene, 'M0-12Q12-12 20-6C18-54 130-54 130-8C132 62 22 62 20-6M130-12L168-20', '#2a55b8', 8),
        ),
      );
    }
  });
  drawLabel(scene, 'Weaker\neye works', {x: 155, y: 580}, transformPoint({x: -100, y: 22}, VIEW));
  drawLabel(scene, 'Stronger\neye rests', {x: 1045, y: 580}, transformPoint({x: 106, y: 22}, VIEW));
}

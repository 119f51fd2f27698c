import {fillTextLine} from '../../common/text.js';
import {createSuperellipse, parsePoints} from '../../drawing/curves.js';
import {drawClipped, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {WHITE} from '../../drawing/palette.js';
import {drawWithState, fillEllipse} from '../../drawing/shapes.js';

export const TEXT_COLOR = '#0a3a40';
export const PRIMARY_COLOR = '#08767a';

// About 14 points when the picture fills the width of a phone.
const TEXT_SIZE = 48;
const LINE_HEIGHT = 58;
const LEADER_GAP = 12;
const PAIR_CENTERS = parsePoints('310,355 890,355');
const PAIR_CAPTION_Y = 700;

/** Draws text centered on (x, y). A newline starts another line. */
export function drawCaption({context}, text, {x, y}) {
  text.split('\n').forEach((line, index, lines) =>
    fillTextLine(context, line, {
      x,
      y: y + (index - (lines.length - 1) / 2) * LINE_HEIGHT,
      size: TEXT_SIZE,
      color: TEXT_COLOR,
    }),
  );
}

/** Draws text at position, with a leader line to a target above or below it. */
export function drawLabel(scene, text, position, target) {
  const halfHeight = (text.split('\n').length * LINE_HEIGHT) / 2 + LEADER_GAP;
  const leader = [{x: position.x, y: position.y + Math.sign(target.y - position.y) * halfHeight}, target];
  strokeCurve(scene, leader, WHITE, 8, {alpha: 0.85});
  fillEllipse(scene, [target.x, target.y, 10], WHITE);
  strokeCurve(scene, leader, PRIMARY_COLOR, 4);
  fillEllipse(scene, [target.x, target.y, 7], PRIMARY_COLOR);
  drawCaption(scene, text, position);
}

export const createFrame = (center, radiusX, radiusY = radiusX) => createSuperellipse(center, radiusX, radiusY, 5);

/** Calls draw clipped to frame, inside a white border. */
export function drawPanel(scene, frame, draw) {
  drawWithState(scene, {shadowColor: '#0a3a4038', shadowBlur: 30, shadowOffsetY: 12}, () =>
    strokeCurve(scene, frame, WHITE, 18),
  );
  fillOutline(scene, frame, WHITE);
  drawClipped(scene, frame, draw);
}

/** Draws a two-part comparison. drawSide(center, isSecond) draws each part above its caption. */
export function drawPair(scene, captions, drawSide) {
  PAIR_CENTERS.forEach((center, index) => {
    drawSide(center, index === 1);
    drawCaption(scene, captions[index], {x: center.x, y: PAIR_CAPTION_Y});
  });
}

export function drawPanelPair(scene, captions, drawSide) {
  drawPair(scene, captions, (center, isSecond) =>
    drawPanel(scene, createFrame(center, 262), () => drawSide(center, isSecond)),
  );
}

import range from 'lodash/range.js';
import {parsePoints} from '../../drawing/curves.js';
import {drawClipped, drawTransformed} from '../../drawing/paint.js';
import {drawWithShadow, fillBox} from '../../drawing/shapes.js';
import {drawPark} from './park.js';

const FRAME_COLOR = '#fffaf0';

/** Draws a window of columnCount by rowCount panes that looks onto the park. */
export function drawParkWindow(scene, {x, y, width, height, columnCount, rowCount}) {
  const scale = height / scene.height;
  drawTransformed(scene, {x, y}, () => {
    drawWithShadow(scene, 8, () => fillBox(scene, [-18, -18, width + 36, height + 36, 3], FRAME_COLOR));
    drawClipped(scene, parsePoints(`0,0 ${width},0 ${width},${height} 0,${height}`), () =>
      drawTransformed(scene, {x: (width - scene.width * scale) / 2, scale}, () => drawPark(scene)),
    );
    range(1, columnCount).forEach((column) =>
      fillBox(scene, [(column * width) / columnCount - 5, 0, 10, height], FRAME_COLOR),
    );
    range(1, rowCount).forEach((row) =>
      fillBox(scene, [0, (row * height) / rowCount - 5, width, 10], [FRAME_COLOR, FRAME_COLOR, '#b8b0a0']),
    );
    drawWithShadow(scene, 8, () => fillBox(scene, [-34, height + 10, width + 68, 16, 3], FRAME_COLOR));
  });
}

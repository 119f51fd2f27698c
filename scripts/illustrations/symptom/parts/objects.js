import range from 'lodash/range.js';
import {getPolarPoint, TAU} from '../../common/math.js';
import {fillTextLine} from '../../common/text.js';
import {drawTransformed} from '../../drawing/paint.js';
import {drawWithShadow, fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';

export const INK_COLOR = '#1f3038';

/** The clock has a radius of 100 units. */
export function drawClock(scene, transform) {
  drawTransformed(scene, transform, () => {
    drawWithShadow(scene, 7, () => fillEllipse(scene, [0, 0, 100], INK_COLOR));
    fillEllipse(scene, [0, 0, 91], ['#ebe5d8', '#fffdf7', '#fffdf7']);
    for (const hour of range(1, 13)) {
      fillTextLine(scene.context, String(hour), {
        ...getPolarPoint(((hour - 3) / 12) * TAU, 72),
        size: 22,
        color: INK_COLOR,
      });
    }
    strokePath(scene, 'M-34-24L0 0 50-29', INK_COLOR, 6);
    strokePath(scene, 'M5-12L-22 54', '#d9553c', 2);
    fillEllipse(scene, [0, 0, 6], '#d9553c');
  });
}

/** Draws a person who walks to the right, 170 units high. */
export function drawPedestrian(scene, transform, {coatColors, skinColor, hairColor}) {
  drawTransformed(scene, transform, () => {
    fillEllipse(scene, [10, 1, 44, 5], '#17333a38');
    fillPath(scene, 'M-12-78H6L-6-40-25-5-33-9-17-44Z', '#1f2c3c');
    fillPath(scene, 'M-6-78H12L22-42 27-5H18L9-40Z', '#30425a');
    strokePath(scene, 'M-31-6L-19-2M21-3H34', '#f7f2e8', 7);
    strokePath(scene, 'M2-148V-134M8-112L24-92 33-88', skinColor, 7);
    fillPath(scene, 'M-6-139Q12-142 14-120L19-66Q0-60-21-68L-15-122Q-14-136-6-139Z', coatColors);
    fillEllipse(scene, [-17, -77, 4.5, 6], skinColor);
    strokePath(scene, 'M-2-128L-13-104-16-85', coatColors[1], 10);
    fillEllipse(scene, [4, -155, 10.5, 12.5], skinColor);
    fillPath(scene, 'M15-160C10-175-12-172-10-152Q-10-143-3-144L2-157Q9-157 15-160Z', hairColor);
  });
}

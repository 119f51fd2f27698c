import range from 'lodash/range.js';
import {createLinearGradient, drawTransformed} from '../../drawing/paint.js';
import {SKIN} from '../../drawing/palette.js';
import {drawWithShadow, fillBox, fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';

/** The droplet is 100 units high, and its round part is centered on the origin. */
export function drawDroplet(scene, transform) {
  drawTransformed(scene, transform, () => {
    const outline = 'M0-68C10-42 32-24 32 0A32 32 0 0 1-32 0C-32-24-10-42 0-68Z';
    fillPath(scene, outline, ['#e2f7ff', '#8fd4f2', '#3f9fd4']);
    strokePath(scene, outline, '#ffffffc0', 2);
    strokePath(scene, 'M-19-10Q-24 8-10 18', '#ffffffd0', 5);
  });
}

/** The bottle is upright and 400 units high, with its tip at the origin. */
export function drawBottle(scene, transform) {
  drawTransformed(scene, transform, () => {
    const createPlastic = (radius) =>
      createLinearGradient(scene, `${-radius},0 ${radius},0`, ['#d5e0e4', '#ffffff', '#f1f5f6', '#b4c4ca']);
    const body = 'M-40 120H40C44 150 92 146 92 196V376Q92 400 68 400H-68Q-92 400-92 376V196C-92 146-44 150-40 120Z';
    drawWithShadow(scene, 8, () => fillPath(scene, body, '#ffffff'));
    fillPath(scene, body, createPlastic(92));
    fillPath(scene, 'M-9 6Q0-5 9 6L24 76H-24Z', createPlastic(22));
    fillBox(scene, [-42, 72, 84, 54, 8], createPlastic(42));
    range(86, 120, 13).forEach((y) => strokePath(scene, `M-42 ${y + 3}L42 ${y - 2}`, '#a9bac0', 3));
    fillBox(
      scene,
      [-92, 214, 184, 146],
      createLinearGradient(scene, '-92,0 92,0', ['#0d7c80', '#2fb0b0', '#14898c', '#075a5e']),
    );
    drawDroplet(scene, {y: 288, scale: 0.8});
    strokePath(scene, 'M-44 336H44', '#ffffffb0', 7);
  });
}

/** The finger points up, with its tip at the origin. */
export function drawFinger(scene, transform) {
  drawTransformed(scene, transform, () => {
    const outline = 'M-92 110C-92-36 92-36 92 110L108 700H-108Z';
    drawWithShadow(scene, 10, () => fillPath(scene, outline, SKIN.base));
    fillPath(
      scene,
      outline,
      createLinearGradient(scene, '-100,0 100,0', ['#b57a56', SKIN.light, '#e6b48e', '#a86c4a']),
    );
    fillBox(scene, [-54, 26, 108, 132, 48], ['#fff3ea', '#f2bfb0', '#eab0a2', '#eab0a2']);
    fillEllipse(scene, [0, 143, 28, 14], '#fadfd4');
    strokePath(scene, 'M-50 250Q0 236 50 250M-42 274Q0 284 42 274', '#74432d50', 4);
  });
}

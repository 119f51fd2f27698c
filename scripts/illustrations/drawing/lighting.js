// The light source is at the upper left in every picture.
import {createCurve, createEllipse, transformCurve} from './curves.js';
import {createRadialGradient, fillOutline, setAlpha, strokeCurve} from './paint.js';
import {BLACK} from './palette.js';

export function drawShadow(scene, outline, distance = 5) {
  fillOutline(scene, transformCurve(outline, {x: distance / 2, y: distance}), BLACK, {alpha: 0.5, blur: distance});
}

export function drawGlow(scene, center, radius, color, alpha = 1) {
  const colors = [1, 0.8, 0.42, 0.12, 0].map((weight) => setAlpha(color, weight * alpha));
  fillOutline(scene, createEllipse(center, radius), createRadialGradient(scene, center, radius, colors));
}

/** Shades a surface with blurred strokes. strokes: [points text, width, alpha][]. */
export function drawShading(scene, color, strokes) {
  strokes.forEach(([points, width, alpha]) =>
    strokeCurve(scene, createCurve(points), color, width, {alpha, blur: width * 0.42}),
  );
}

// Usage: npm run build:icons. Draws the logo into assets/, from which `npm run generate:native` makes the native icons.
import fs from 'node:fs';
import {createCanvas, Path2D} from '@napi-rs/canvas';
import logo from '../js/theme/logo.json' with {type: 'json'};
import palettes from '../js/theme/palettes.js';

// tsx loads the app's modules as CommonJS, which have only a default export here.
const {lightPalette} = palettes;

const ICON_SIZE = 1024;

const ICONS = [
  {fileName: 'icon.png', logoFraction: 0.72, hasBackground: true},
  // Android launchers crop this layer to its central 61%.
  {fileName: 'adaptive-icon.png', logoFraction: 0.52},
  {fileName: 'launch-logo.png', logoFraction: 1},
];

function fillCircle(context, {cx, cy, r}, color) {
  context.fillStyle = color;
  context.beginPath();
  context.arc(cx, cy, r, 0, 2 * Math.PI);
  context.fill();
}

function drawIcon({logoFraction, hasBackground}) {
  const canvas = createCanvas(ICON_SIZE, ICON_SIZE);
  const context = canvas.getContext('2d');
  if (hasBackground) {
    context.fillStyle = lightPalette.brand;
    context.fillRect(0, 0, ICON_SIZE, ICON_SIZE);
  }
  const scale = (ICON_SIZE * logoFraction) / logo.size;
  const margin = (ICON_SIZE * (1 - logoFraction)) / 2;
  context.setTransform(scale, 0, 0, scale, margin, margin);
  Object.assign(context, {strokeStyle: lightPalette.accent, lineWidth: logo.strokeWidth, lineJoin: 'round'});
  context.stroke(new Path2D(logo.lidPath));
  fillCircle(context, logo.iris, lightPalette.accent);
  fillCircle(context, logo.highlight, lightPalette.brand);
  return canvas;
}

for (const icon of ICONS) {
  fs.writeFileSync(`assets/${icon.fileName}`, drawIcon(icon).encodeSync('png'));
}

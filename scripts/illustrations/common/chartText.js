import {GlobalFonts} from '@napi-rs/canvas';

const FONT_FAMILY = 'Inter Medium';
const FONT_PATH = 'node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';

if (!GlobalFonts.registerFromPath(FONT_PATH, FONT_FAMILY)) {
  throw new Error(`cannot load the font ${FONT_PATH}; run from the project root after npm ci`);
}

/** Draws one line of text, vertically centered on y. size is in pixels. */
export function drawChartText(context, text, {x, y, size, color, align = 'center'}) {
  Object.assign(context, {
    font: `${size}px "${FONT_FAMILY}"`,
    fillStyle: color,
    textAlign: align,
    textBaseline: 'middle',
  });
  context.fillText(text, x, y);
}

import {GlobalFonts} from '@napi-rs/canvas';

/** Registers one weight of Inter and returns its font family. */
function registerFont(weightName) {
  const fontPath = `node_modules/@expo-google-fonts/inter/${weightName}/Inter_${weightName}.ttf`;
  const fontFamily = `Inter ${weightName}`;
  if (!GlobalFonts.registerFromPath(fontPath, fontFamily)) {
    throw new Error(`cannot load the font ${fontPath}; run from the project root after npm ci`);
  }
  return fontFamily;
}

const MEDIUM_FONT_FAMILY = registerFont('500Medium');
export const SEMIBOLD_FONT_FAMILY = registerFont('600SemiBold');

/** Draws one line of text, vertically centered on y. size is in pixels. */
export function fillTextLine(context, text, {x, y, size, color, align = 'center'}) {
  Object.assign(context, {
    font: `${size}px "${MEDIUM_FONT_FAMILY}"`,
    fillStyle: color,
    textAlign: align,
    textBaseline: 'middle',
  });
  context.fillText(text, x, y);
}

// Each article embeds its fonts. These Latin subsets are a fourteenth of the size of the app's TrueType files.
import regularFont from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semiboldFont from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import boldFont from '@fontsource/inter/files/inter-latin-700-normal.woff2';

const FONTS_BY_WEIGHT = {400: regularFont, 600: semiboldFont, 700: boldFont};

/** Resolves to the data URI of each font, keyed by weight. */
export async function readFontUris(assets) {
  const entries = await Promise.all(
    Object.entries(FONTS_BY_WEIGHT).map(async ([weight, font]) => [
      weight,
      `data:font/woff2;base64,${await assets.readBase64(font)}`,
    ]),
  );
  return Object.fromEntries(entries);
}

import {wcagContrast} from 'culori';
import {darkPalette, lightPalette} from '../palettes';

const TONES = ['primary', 'error', 'warning', 'success', 'info', 'violet', 'neutral'];
const COLOR_PAIRS = [
  ...TONES.map((tone) => [tone, `${tone}Container`]),
  ...['background', 'surface', 'surfaceVariant'].flatMap((surface) =>
    ['text', 'muted', 'primary'].map((text) => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onAccent', 'accent'],
  ['onBrandMuted', 'brand'],
];

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('every text color of the %s palette has a contrast of 4.5', (_, palette) => {
  expect(COLOR_PAIRS.filter(([text, background]) => wcagContrast(palette[text], palette[background]) < 4.5)).toEqual(
    [],
  );
});

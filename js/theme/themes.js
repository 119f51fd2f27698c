import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import mapValues from 'lodash/mapValues';
import {fontFamilies} from './metrics';
import {darkPalette, lightPalette} from './palettes';

function createTheme(baseTheme, palette) {
  return {
    ...baseTheme,
    fonts: configureFonts({config: {fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0}}),
    colors: {
      ...baseTheme.colors,
      ...palette,
      onPrimaryContainer: palette.primary,
      secondary: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      onBackground: palette.text,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outlineVariant: palette.outline,
      // Snackbars stay dark in the dark theme, which is used in dark rooms.
      inverseSurface: baseTheme.dark ? darkPalette.surfaceRaised : darkPalette.surfaceVariant,
      inverseOnSurface: darkPalette.text,
      inversePrimary: darkPalette.primary,
      elevation: mapValues(baseTheme.colors.elevation, () => palette.surface),
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

/** The dark theme on a black page, for pictures, video and the camera. Apply it with Paper's ThemeProvider. */
export const viewerTheme = createTheme(MD3DarkTheme, {...darkPalette, background: '#000000'});

export function createNavigationTheme({dark, colors}) {
  const {regular, medium, semibold, bold} = fontFamilies;
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.error,
    },
    fonts: mapValues({regular, medium, bold: semibold, heavy: bold}, (fontFamily) => ({
      fontFamily,
      fontWeight: 'normal',
    })),
  };
}

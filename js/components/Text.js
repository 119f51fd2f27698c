import {Text as NativeText} from 'react-native';
import {fontFamilies, typography, useTheme} from '../theme';

// As in the system's own text styles, a heading grows less than body text, so that its words still fit a line.
const MAX_FONT_SCALES = {result: 1.4, largeTitle: 1.4, title: 1.6, section: 1.8};

/** variant is a key of typography, weight a key of fontFamilies and color a key of the palette. */
export function Text({variant = 'body', weight, color = 'text', align, style, ...props}) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        weight && {fontFamily: fontFamilies[weight]},
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}

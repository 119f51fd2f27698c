import {Text as NativeText} from 'react-native';
import {fontFamilies, typography, useTheme} from '../theme';

/** variant is a key of typography, weight a key of fontFamilies and color a key of the palette. */
export function Text({variant = 'body', weight, color = 'text', align, style, ...props}) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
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

import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {radii, useTheme} from '../../theme';

function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

/** The initials of `name` in a circle. `color` and `background` are keys of the palette. */
export function Avatar({name, size = 38, color = 'primary', background = 'primaryContainer'}) {
  const {colors} = useTheme();
  const textSize = {fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.5)};
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size, backgroundColor: colors[background]}]}>
      <Text weight="bold" color={color} allowFontScaling={false} style={textSize}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({circle: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.round}});

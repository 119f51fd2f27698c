import {StyleSheet, View} from 'react-native';
import {radii, useTheme} from '../theme';
import {Icon} from './Icon';

/** An icon on a rounded square of its tone. */
export function IconBadge({icon, tone = 'primary', size = 38}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {width: size, height: size, backgroundColor: colors[`${tone}Container`]}]}>
      <Icon name={icon} size={Math.round(size * 0.58)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({badge: {borderRadius: radii.tile, alignItems: 'center', justifyContent: 'center'}});

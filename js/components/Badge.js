import {StyleSheet, View} from 'react-native';
import {radii, spacing, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** A small status pill. */
export function Badge({label, tone = 'neutral', icon, style}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Container`]}, style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: {flexShrink: 1},
});

import {ActivityIndicator, StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, radii, spacing, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  filled: {background: 'primary', foreground: 'onPrimary'},
  tonal: {background: 'primaryContainer', foreground: 'primary'},
  accent: {background: 'accent', foreground: 'onAccent'},
  destructive: {background: 'error', foreground: 'onError'},
  text: {foreground: 'primary'},
  destructiveText: {foreground: 'error'},
};

export function Button({
  label,
  variant = 'filled',
  icon,
  trailingIcon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, isCompact && styles.compact, {backgroundColor: colors[background]}, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <Text weight="semibold" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg},
  label: {flexShrink: 1},
});

import {ScrollView, StyleSheet, View} from 'react-native';
import {createThemedStyles, MIN_TOUCH_SIZE, radii, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function Chip({label, isSelected, icon, trailingIcon, leading, ...props}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable style={styles.touchArea} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading ?? (icon && <Icon name={icon} size={18} color={color} />)}
        <Text weight={isSelected ? 'semibold' : 'medium'} color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** Wraps its chips onto as many lines as they need. */
export function ChipGroup({style, ...props}) {
  return <View style={[rowStyles.group, style]} {...props} />;
}

/** A scrolling row of chips, one of which is selected. It spans the screen, so it has its own gutter. */
export function ChipRow({label, options, value, onChange}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={rowStyles.scroll}
    >
      <View role="radiogroup" aria-label={label} style={rowStyles.row}>
        {options.map(({value: optionValue, ...option}) => (
          <Chip
            key={String(optionValue)}
            role="radio"
            aria-checked={optionValue === value}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...option}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const rowStyles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  scroll: {flexGrow: 0, flexShrink: 0},
  row: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg},
});

const useStyles = createThemedStyles((colors) => ({
  touchArea: {minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs},
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  label: {flexShrink: 1, fontSize: 14},
}));

import {View} from 'react-native';
import chunk from 'lodash/chunk';
import {createThemedStyles, MIN_TOUCH_SIZE, radii, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

/**
 * Tiles for one choice among {value, label, description?}[]. A tap on the selected tile clears it to undefined,
 * unless isRequired. With large text, tiles take the width of their labels and wrap.
 */
export function OptionGrid({label, options, value, onChange, columnCount = 3, isRequired}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  function renderTile(option) {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(isSelected && !isRequired ? undefined : option.value)}
        style={[styles.tile, isLargeText ? styles.labelWidth : styles.equalWidth, isSelected && styles.selected]}
      >
        <Text
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'primary' : 'text'}
          align="center"
          style={styles.label}
        >
          {option.label}
        </Text>
        {Boolean(option.description) && (
          <Text variant="caption" color={isSelected ? 'primary' : 'muted'} align="center">
            {option.description}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {chunk(options, columnCount).map((rowOptions) => (
        <View key={String(rowOptions[0].value)} style={[styles.row, isLargeText && styles.wrapping]}>
          {rowOptions.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
  wrapping: {flexWrap: 'wrap'},
  equalWidth: {flex: 1},
  labelWidth: {flexGrow: 1, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%'},
  tile: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryContainer},
  label: {fontSize: 14, lineHeight: 19},
}));

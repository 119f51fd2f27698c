import {View} from 'react-native';
import {createThemedStyles, MIN_TOUCH_SIZE, radii, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

const MAX_EQUAL_SEGMENT_COUNT = 3;

/** A choice of two to four short options: {value, label}[]. */
export function SegmentedControl({label, options, value, onChange, style}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const widthStyle = isLargeText || options.length > MAX_EQUAL_SEGMENT_COUNT ? styles.labelWidth : styles.equalWidth;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isLargeText && styles.wrapping, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchArea, widthStyle]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'muted'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {flexDirection: 'row', borderRadius: radii.tile, backgroundColor: colors.surfaceVariant},
  wrapping: {flexWrap: 'wrap'},
  equalWidth: {flex: 1},
  labelWidth: {flexGrow: 1, maxWidth: '100%'},
  touchArea: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: 3},
  segment: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.tile - 3},
  selected: {backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}`},
  label: {fontSize: 14, lineHeight: 18},
}));

import {StyleSheet, View} from 'react-native';
import NativeSlider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import {MIN_TOUCH_SIZE, useTheme} from '../theme';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
// The iOS control reports single-precision values, such as 2.0999999 for 2.1.
const DECIMAL_COUNT = 4;

/**
 * A slider from min to max. onChange follows the thumb, and onCommit receives the value at which it is released.
 * A screen reader speaks valueText and adjusts the value by accessibilityStep.
 */
export function Slider({
  label,
  value,
  valueText,
  min = 0,
  max = 1,
  step = 0,
  accessibilityStep = step || (max - min) / 10,
  disabled = false,
  onChange,
  onCommit,
  style,
}) {
  const {colors, dark} = useTheme();
  const normalizeValue = (rawValue) => clamp(round(rawValue, DECIMAL_COUNT), min, max);

  function adjustValue({nativeEvent: {actionName}}) {
    const nextValue = normalizeValue(value + (actionName === 'increment' ? accessibilityStep : -accessibilityStep));
    onChange?.(nextValue);
    onCommit?.(nextValue);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={disabled}
      // React Native accepts only integers here.
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * (value - min)) / (max - min || 1))}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={disabled ? undefined : adjustValue}
      style={[disabled && styles.disabled, style]}
    >
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          disabled={disabled}
          tapToSeek
          onValueChange={(rawValue) => onChange?.(normalizeValue(rawValue))}
          onSlidingComplete={(rawValue) => onCommit?.(normalizeValue(rawValue))}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.control}
          thumbTintColor={dark ? colors.onBrand : colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a row, the library's inner control stretches to the full touch height.
  slider: {height: MIN_TOUCH_SIZE, flexDirection: 'row'},
  disabled: {opacity: 0.45},
});

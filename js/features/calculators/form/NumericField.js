import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {NumericInput} from '../keypad/NumericInput';
import {InputRow} from './InputRow';
import {useStackedLayout} from './useStackedLayout';

/** A CardList row for one number and its unit. Other props go to the NumericInput. */
export function NumericField({label, hint, unit, error, ...props}) {
  const isStacked = useStackedLayout();
  return (
    <InputRow label={label} hint={hint} error={error}>
      <View style={styles.value}>
        <NumericInput
          label={unit ? `${label}, ${unit}` : label}
          isInvalid={Boolean(error)}
          style={isStacked ? styles.stackedInput : styles.input}
          {...props}
        />
        <Text aria-hidden variant="secondary" color="muted" style={styles.unit}>
          {unit}
        </Text>
      </View>
    </InputRow>
  );
}

const styles = StyleSheet.create({
  value: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  input: {width: 88},
  stackedInput: {flex: 1},
  unit: {minWidth: 46, marginRight: -6},
});

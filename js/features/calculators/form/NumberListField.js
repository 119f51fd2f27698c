import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, spacing} from '../../../theme';
import {isBlank} from '../formulas/activeFields';
import {NumericInput} from '../keypad/NumericInput';
import {InputRow} from './InputRow';

/** A number for each of `field.itemLabels`, such as a dose for each day of the week. */
export function NumberListField({field, value, error, onChange}) {
  const {t} = useTranslation();
  const {key, label, unit, hint, itemLabels} = field;
  const items = itemLabels.map((itemLabel, index) => value?.[index] ?? '');
  const changeItem = (changedIndex, text) =>
    onChange(items.map((item, index) => (index === changedIndex ? text : item)));
  return (
    <InputRow label={`${label} (${unit})`} hint={hint} error={error?.message} isStacked>
      <View style={styles.grid}>
        {itemLabels.map((itemLabel, index) => (
          <View key={itemLabel} style={styles.cell}>
            <Text aria-hidden variant="caption" weight="semibold" color="muted" align="center">
              {itemLabel}
            </Text>
            <NumericInput
              id={`${key}.${index}`}
              label={`${itemLabel}, ${unit}`}
              value={items[index]}
              isInvalid={error?.inputIds.includes(`${key}.${index}`)}
              onChange={(text) => changeItem(index, text)}
            />
          </View>
        ))}
        <Touchable
          disabled={isBlank(items[0])}
          onPress={() => onChange(items.map(() => items[0]))}
          style={[styles.cell, styles.copy]}
        >
          <Text
            variant="secondary"
            weight="semibold"
            color="primary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.copyLabel}
          >
            {t('calculators.form.copyToAll', {label: itemLabels[0]})}
          </Text>
        </Touchable>
      </View>
    </InputRow>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: spacing.sm, marginHorizontal: -3},
  cell: {width: '25%', gap: 2, paddingHorizontal: 3},
  copy: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', alignItems: 'center', paddingHorizontal: 0},
  copyLabel: {maxWidth: 80},
});

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, spacing} from '../../../theme';
import {EYES} from '../formulas/validateInputs';
import {NumericInput} from '../keypad/NumericInput';
import {InputRow} from './InputRow';
import {useStackedLayout} from './useStackedLayout';

export const EYE_COLUMN_WIDTH = 72;

/** The first row of a card of EyePairInputs: "Copy to OS" and the column headings. */
export function EyePairHeader({canCopy, onCopy}) {
  const {t} = useTranslation();
  const isStacked = useStackedLayout();
  return (
    <View style={styles.header}>
      <Touchable disabled={!canCopy} onPress={onCopy} style={styles.copy}>
        <Text variant="secondary" weight="semibold" color="primary">
          {t('calculators.form.copyToOs')}
        </Text>
        <Icon name="chevron-double-right" size={18} color="primary" />
      </Touchable>
      {!isStacked && EYES.map((eye) => <EyeHeading key={eye} eye={eye} style={styles.column} />)}
    </View>
  );
}

export function EyeHeading({eye, style}) {
  const {t} = useTranslation();
  return (
    <Text aria-hidden variant="secondary" weight="semibold" color="muted" align="center" style={style}>
      {t(`calculators.eyes.${eye}`)}
    </Text>
  );
}

/** A CardList row with the control `renderEye(eye)` in the OD and OS columns. */
export function EyePairRow({renderEye, hasLabeledCells, ...props}) {
  const isStacked = useStackedLayout();
  return (
    <InputRow {...props}>
      <View style={styles.columns}>
        {EYES.map((eye) => (
          <View key={eye} style={isStacked ? styles.stackedColumn : styles.column}>
            {isStacked && !hasLabeledCells && <EyeHeading eye={eye} />}
            {renderEye(eye)}
          </View>
        ))}
      </View>
    </InputRow>
  );
}

/** A number for each eye. `getInputProps(eye)` returns its NumericInput props: id, value, onChange and any others. */
export function EyePairInput({label, getInputProps, ...props}) {
  const {t} = useTranslation();
  const renderEye = (eye) => (
    <NumericInput label={`${label}, ${t(`calculators.eyes.${eye}`)}`} {...getInputProps(eye)} />
  );
  return <EyePairRow label={label} renderEye={renderEye} {...props} />;
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 14},
  copy: {flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2},
  columns: {flexDirection: 'row', gap: spacing.sm},
  column: {width: EYE_COLUMN_WIDTH},
  stackedColumn: {flex: 1},
});

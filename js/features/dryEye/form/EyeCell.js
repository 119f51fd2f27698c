import get from 'lodash/get';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {createThemedStyles, MIN_TOUCH_SIZE, radii} from '../../../theme';
import {meetsCutoff} from '../../calculators/formulas/dryEye/status';
import {NumericInput} from '../../calculators/keypad/NumericInput';
import {useWorkup} from '../state/WorkupContext';
import {formatFieldLabel} from '../text/describeFields';

const EMPTY_VALUE = '–';

function useCellAppearance({field, eye, label = field.label, isMarked = true}) {
  const {t} = useTranslation();
  const {measurements, cutoffs} = useWorkup();
  const cutoff = cutoffs[field.key];
  const eyeLabel = formatFieldLabel({label, eye});
  if (!isMarked || !meetsCutoff(measurements[eye]?.[field.key], cutoff)) {
    return {accessibleLabel: eyeLabel};
  }
  return {
    accessibleLabel: t('dryEye.form.abnormal', {label: eyeLabel}),
    tone: 'warning',
    arrowIcon: cutoff.operator.startsWith('<') ? 'arrow-down' : 'arrow-up',
  };
}

/** A read-only box with an eye's measurement, such as the median of its readings. */
export function EyeValueCell({field, eye}) {
  const styles = useStyles();
  const value = useWorkup().measurements[eye]?.[field.key] ?? EMPTY_VALUE;
  const {accessibleLabel, tone, arrowIcon} = useCellAppearance({field, eye});
  return (
    <View
      accessible
      role="status"
      aria-label={`${accessibleLabel}: ${value}`}
      style={[styles.value, tone && styles.abnormalValue]}
    >
      <Text variant="section" color={tone} maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
      {arrowIcon && <Icon name={arrowIcon} size={14} color={tone} />}
    </View>
  );
}

/** The input at `inputId`. With `isMarked`, a color and an arrow show that the eye's measurement is abnormal. */
export function EyeInputCell({field, eye, inputId, label, isMarked, isInvalid}) {
  const styles = useStyles();
  const {inputs, eyes, changeInput} = useWorkup();
  const {accessibleLabel, tone, arrowIcon} = useCellAppearance({field, eye, label, isMarked});
  if (!eyes.includes(eye)) {
    return <EyeValueCell field={field} eye={eye} />;
  }
  return (
    <View style={styles.inputFrame}>
      <NumericInput
        id={inputId}
        label={accessibleLabel}
        value={get(inputs, inputId)}
        placeholder={field.unit ?? `${field.min}–${field.max}`}
        tone={tone}
        isInvalid={isInvalid}
        onChange={(text) => changeInput(inputId, text)}
        style={arrowIcon && styles.markedInput}
      />
      {arrowIcon && <Icon name={arrowIcon} size={14} color={tone} style={styles.arrow} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  value: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: radii.tile,
  },
  abnormalValue: {backgroundColor: colors.warningContainer},
  inputFrame: {justifyContent: 'center'},
  markedInput: {paddingRight: 20},
  arrow: {position: 'absolute', right: 8, pointerEvents: 'none'},
}));

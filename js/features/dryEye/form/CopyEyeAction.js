import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {hasEntry} from '../../calculators/formulas/activeFields';
import {useWorkup} from '../state/WorkupContext';
import {CardAction} from './CardAction';

/** "Same for both eyes". It needs a valid value in one eye and no entry in the other, so it never overwrites. */
export function CopyEyeAction({field: {key, label}, isInFooter}) {
  const {t} = useTranslation();
  const {inputs, measurements, eyes, changeInput} = useWorkup();
  const sourceEye = eyes.find((eye) => measurements[eye][key] !== undefined);
  const targetEye = eyes.find((eye) => !hasEntry(inputs[eye]?.[key]));
  if (!sourceEye || !targetEye) {
    return null;
  }
  const actionLabel = t('dryEye.form.sameForBothEyes');
  return (
    <CardAction
      icon={targetEye === 'os' ? 'chevron-double-right' : 'chevron-double-left'}
      label={actionLabel}
      aria-label={`${actionLabel}: ${label}`}
      onPress={() => changeInput(`${targetEye}.${key}`, inputs[sourceEye][key])}
      style={!isInFooter && styles.belowRow}
    />
  );
}

const styles = StyleSheet.create({belowRow: {marginLeft: 'auto', marginTop: -8}});

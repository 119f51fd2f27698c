import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../../components/Notice';
import {useOpenTarget} from '../../../components/useOpenTarget';

// The other flags describe the data, not the patient, and are neutral.
const TONES_BY_FLAG = {
  urgentReview: 'error',
  considerDifferential: 'warning',
  neurotrophicRisk: 'warning',
  neuropathicPain: 'warning',
  sjogrenWorkup: 'warning',
  treatBeforeSurgery: 'warning',
};

export function Alerts({run: {definition, result}, onOpenTriage}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye'});
  const openTarget = useOpenTarget();

  function getAction(flag) {
    if (flag === 'triageSkipped') {
      return {actionLabel: t('result.add'), onAction: onOpenTriage};
    }
    const itemId = definition.details.itemIdsByFlag[flag];
    return itemId && {actionLabel: t('result.read'), onAction: () => openTarget(itemId)};
  }

  if (result.flags.length === 0) {
    return null;
  }
  return (
    <View style={styles.alerts}>
      {result.flags.map((flag) => (
        <Notice
          key={flag}
          tone={TONES_BY_FLAG[flag]}
          title={flag === 'urgentReview' && t('flagTitles.urgentReview')}
          message={t(`flags.${flag}`)}
          {...getAction(flag)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({alerts: {gap: 6}});

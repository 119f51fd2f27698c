import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {CheckboxRow} from '../../../components/CheckboxRow';
import {IconBadge} from '../../../components/IconBadge';
import {ScrollContent} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {formatDistance} from '../presentRun';
import {VISION_TESTS} from '../visionTests';
import {useIsTallWindow} from './useIsTallWindow';

/** What the patient reads before a test begins. Begin scrolls with the steps, so that none is passed unseen. */
export function TestInstructions({testName, settings, onBegin}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests'});
  const {distanceMm, needsTrueColors} = VISION_TESTS[testName];
  const [areFiltersOff, setAreFiltersOff] = useState(false);
  // On a short window the heading and wide gaps would push every control out of view.
  const isTallWindow = useIsTallWindow();
  const steps = [
    {icon: 'eye-outline', text: t(`instructions.eyes.${settings.eye}`)},
    {icon: 'glasses', text: t(`instructions.corrections.${settings.correction}`)},
    {icon: 'ruler', text: t('instructions.distance', {distance: formatDistance(distanceMm)})},
    {icon: 'gesture-tap', text: t(`instructions.tasks.${settings.chartType ?? testName}`)},
  ];
  return (
    <ScrollContent tabIndex={0} persistentScrollbar contentStyle={isTallWindow && styles.tallContent}>
      {isTallWindow && (
        <Text role="heading" variant="largeTitle">
          {t('instructions.title')}
        </Text>
      )}
      {steps.map(({icon, text}) => (
        <View key={icon} style={styles.step}>
          <IconBadge icon={icon} size={44} />
          <Text variant="patient" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
      <View style={styles.actions}>
        {needsTrueColors && (
          <CardList>
            <CheckboxRow title={t('instructions.filtersOff')} value={areFiltersOff} onChange={setAreFiltersOff} />
          </CardList>
        )}
        <Button label={t('instructions.begin')} disabled={needsTrueColors && !areFiltersOff} onPress={onBegin} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  tallContent: {gap: spacing.xl},
  step: {flexDirection: 'row', gap: spacing.lg},
  actions: {marginTop: 'auto', gap: spacing.md},
  text: {flex: 1, alignSelf: 'center'},
});

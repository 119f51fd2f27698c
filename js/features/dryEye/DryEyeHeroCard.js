import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {HeroCard} from '../../components/HeroCard';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useOpenTarget} from '../../components/useOpenTarget';
import {createCalculatorTargetId} from '../../database/targetIds';
import {MIN_TOUCH_SIZE, spacing} from '../../theme';
import {NewPatientDialog} from './NewPatientDialog';
import {useStoredDraft} from './state/useStoredDraft';
import {formatEditTime} from './text/formatEditTime';

const TARGET_ID = createCalculatorTargetId('dryEye');

/** Starts a dry eye work-up, or offers to resume the unfinished one. */
export function DryEyeHeroCard() {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye'});
  const openTarget = useOpenTarget();
  const [storedDraft, setStoredDraft] = useStoredDraft();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function startNewPatient() {
    setStoredDraft(null);
    openTarget(TARGET_ID);
  }

  return (
    <HeroCard>
      <Text role="heading" variant="title" color="onBrand">
        {t('title')}
      </Text>
      <Text variant="secondary" color="onBrandMuted">
        {storedDraft ? t('hero.unfinished', {time: formatEditTime(storedDraft)}) : t('hero.summary')}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="accent"
          label={t(storedDraft ? 'resume.action' : 'hero.start')}
          trailingIcon="arrow-right"
          onPress={() => openTarget(TARGET_ID, storedDraft && {shouldResume: true})}
          isCompact
          style={styles.mainAction}
        />
        {storedDraft && (
          <Touchable onPress={() => setIsDialogVisible(true)} style={styles.secondaryAction}>
            <Text weight="semibold" color="onBrand">
              {t('newPatient.action')}
            </Text>
          </Touchable>
        )}
      </View>
      <NewPatientDialog
        isVisible={isDialogVisible}
        onConfirm={startNewPatient}
        onClose={() => setIsDialogVisible(false)}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm},
  mainAction: {paddingHorizontal: 20},
  secondaryAction: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md},
});

import {t} from 'i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {spacing} from '../../../theme';
import {useStackedLayout} from '../../calculators/form/useStackedLayout';
import {useKeypad} from '../../calculators/keypad/KeypadContext';
import {Disclaimer} from '../../calculators/result/Disclaimer';
import {PinnedText} from '../../calculators/result/PinnedText';
import {SheetSurface} from '../../calculators/result/SheetSurface';
import {STEPS} from '../state/sections';
import {useFieldErrors} from '../state/useFieldErrors';
import {useWorkup} from '../state/WorkupContext';
import {formatFieldLabel} from '../text/describeFields';
import {formatEvidence, formatOutcome} from '../text/describeResult';

function describeProgress(run, {fieldErrors, pendingFields}) {
  if (fieldErrors.length > 0) {
    return {title: t('dryEye.live.invalid'), detail: formatFieldLabel(fieldErrors[0].field), tone: 'error'};
  }
  if (run.result.errors) {
    return {title: t('dryEye.live.pending'), detail: formatFieldLabel(pendingFields[0])};
  }
  if (run.result.flags.includes('urgentReview')) {
    return {title: t('dryEye.flagTitles.urgentReview'), detail: t('dryEye.flags.urgentReview'), tone: 'error'};
  }
  return {title: formatOutcome(run), detail: formatEvidence(run)};
}

/** The footer of an input step: the outcome so far and the button for the next step. */
export function LiveOutcome({step}) {
  const {definition, values, result, openStep} = useWorkup();
  const {isOpen: isKeypadOpen} = useKeypad();
  const isStacked = useStackedLayout();
  const {title, detail, tone} = describeProgress({definition, inputs: values, result}, useFieldErrors());
  const nextStep = STEPS[STEPS.indexOf(step) + 1];
  useAnnouncement(title);
  return (
    <SheetSurface>
      <View style={[styles.content, isKeypadOpen && styles.compactContent]}>
        <View style={styles.row}>
          <View accessible aria-live="polite" style={styles.texts}>
            <PinnedText weight="semibold" color={tone}>
              {title}
            </PinnedText>
            <PinnedText variant="secondary" color="muted" numberOfLines={isKeypadOpen ? 1 : 2}>
              {detail}
            </PinnedText>
          </View>
          <Button
            label={t(`dryEye.steps.${nextStep}`)}
            trailingIcon={isStacked ? undefined : 'arrow-right'}
            isCompact
            onPress={() => openStep(nextStep)}
          />
        </View>
        {!isKeypadOpen && <Disclaimer />}
      </View>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
  compactContent: {paddingTop: spacing.sm, paddingBottom: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
});

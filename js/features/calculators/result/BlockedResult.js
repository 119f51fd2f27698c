import get from 'lodash/get';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconBadge} from '../../../components/IconBadge';
import {Touchable} from '../../../components/Touchable';
import {spacing} from '../../../theme';
import {classifyErrors} from '../form/fieldErrors';
import {listInputIds} from '../form/formInputs';
import {isBlank} from '../formulas/activeFields';
import {useKeypad} from '../keypad/KeypadContext';
import {PinnedText} from './PinnedText';
import {SheetSurface} from './SheetSurface';

/** Takes the place of the result sheet, and names the fields to correct or complete. A tap opens the first number. */
export function BlockedResult({fields, inputs, errors}) {
  const {t} = useTranslation();
  const {activeId, focusInput} = useKeypad();
  const {fieldErrors, pendingFields} = classifyErrors({fields, inputs, errors, activeId});
  const isInvalid = fieldErrors.length > 0;
  const blockingFields = isInvalid ? fieldErrors.map((error) => error.field) : pendingFields;
  const labels = blockingFields.map((field) => field.label).join(', ');
  const blockingInputIds = isInvalid
    ? fieldErrors[0].inputIds
    : pendingFields.flatMap(listInputIds).filter((id) => isBlank(get(inputs, id)));
  const Container = blockingInputIds.length > 0 ? Touchable : View;
  const keyPrefix = isInvalid ? 'calculators.result.invalid' : 'calculators.result.pending';
  return (
    <SheetSurface>
      <Container accessible onPress={() => focusInput(blockingInputIds[0])} style={styles.row}>
        <IconBadge
          icon={isInvalid ? 'alert-circle-outline' : 'calculator-variant-outline'}
          tone={isInvalid ? 'error' : 'neutral'}
        />
        <View style={styles.texts}>
          <PinnedText variant="section">{t(`${keyPrefix}.title`)}</PinnedText>
          <PinnedText variant="secondary" color="muted" numberOfLines={2}>
            {t(`${keyPrefix}.message`, {labels})}
          </PinnedText>
        </View>
      </Container>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm},
  texts: {flex: 1},
});

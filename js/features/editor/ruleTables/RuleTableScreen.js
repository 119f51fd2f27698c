import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {z} from 'zod';
import {createTextSchema} from '../../../api/validation';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {DraftNotice} from '../../../components/DraftNotice';
import {ErrorState} from '../../../components/EmptyState';
import {FormTextField} from '../../../components/FormTextField';
import {HeroCard} from '../../../components/HeroCard';
import {QueryView} from '../../../components/QueryView';
import {BottomBar} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useSystemActions} from '../../../components/useSystemActions';
import {useDraftForm} from '../../../state/useDraftForm';
import {useCalculatorDefinition} from '../../calculators/useCalculatorDefinition';
import {createEditorScreen} from '../EditorScreen';
import {FormContent} from '../fields/FormContent';
import {formatJson} from './ruleTableText';
import {TableChangesSheet} from './TableChangesSheet';
import {TableErrorSheet} from './TableErrorSheet';
import {TableSources} from './TableSources';
import {isTableError, useTableCheck} from './useTableCheck';

const MAX_TEXT_LENGTH = 200_000;

const ruleTableSchema = z.object({
  text: createTextSchema({min: 1, max: MAX_TEXT_LENGTH}),
  sourceNote: createTextSchema({max: 2000}),
});

function RuleTableForm({definition}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {copyText} = useSystemActions();
  const {id, name, version, sourceNote, ruleTable} = definition;
  const defaultValues = {text: formatJson(ruleTable), sourceNote: '', version};
  const draft = useDraftForm(`ruleTable:${id}`, {schema: ruleTableSchema, defaultValues});
  const {control, getValues, handleSubmit, setValue, watch} = draft.form;
  const draftVersion = watch('version');
  const check = useTableCheck(definition);

  function closeForm() {
    check.reset();
    draft.clearDraft();
    navigation.goBack();
  }

  return (
    <>
      <FormContent isLocked={check.isPending}>
        <HeroCard>
          <Text variant="secondary" color="onBrandMuted">
            {t('editor.version', {version: draftVersion})}
          </Text>
          <Text variant="title" color="onBrand" maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
        </HeroCard>
        <DraftNotice draft={draft} />
        <TableSources
          maxLength={MAX_TEXT_LENGTH}
          getText={() => getValues('text')}
          onChange={(text) => setValue('text', text, {shouldValidate: true})}
        />
        <FormTextField
          multiline
          control={control}
          name="text"
          label={t('editor.ruleTables.table')}
          hint={t('editor.ruleTables.tableHint')}
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={1.5}
          inputStyle={styles.table}
        />
        <FormTextField
          multiline
          control={control}
          name="sourceNote"
          label={t('editor.ruleTables.sourceNote')}
          hint={t('editor.ruleTables.sourceNoteHint', {sourceNote})}
          inputStyle={styles.sourceNote}
        />
      </FormContent>
      <BottomBar>
        <ButtonRow>
          <Button variant="tonal" label={t('editor.ruleTables.copy')} onPress={() => copyText(getValues('text'))} />
          <Button
            label={t('editor.ruleTables.check')}
            isLoading={check.isPending}
            onPress={handleSubmit((values) => check.mutate(values))}
          />
        </ButtonRow>
      </BottomBar>
      {isTableError(check.error) && <TableErrorSheet error={check.error} onClose={check.reset} />}
      {check.data && (
        <TableChangesSheet
          {...check.data}
          calculatorId={id}
          draftVersion={draftVersion}
          onPublished={closeForm}
          onClose={check.reset}
        />
      )}
    </>
  );
}

function RuleTable({calculatorId}) {
  const {t} = useTranslation();
  return (
    <QueryView query={useCalculatorDefinition(calculatorId)}>
      {(definition) =>
        definition ? <RuleTableForm definition={definition} /> : <ErrorState message={t('editor.ruleTables.missing')} />
      }
    </QueryView>
  );
}

export const RuleTableScreen = createEditorScreen('editor.ruleTables.table', RuleTable);

const styles = StyleSheet.create({
  table: {height: 240, fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}), fontSize: 13, lineHeight: 20},
  sourceNote: {minHeight: 72},
});

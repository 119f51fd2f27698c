import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {z} from 'zod';
import {checkRuleTable, publishRuleTable} from '../../../api/editing';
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
import {showSnackbar} from '../../../state/snackbarStore';
import {useDraftForm} from '../../../state/useDraftForm';
import {useCalculatorDefinition} from '../../calculators/useCalculatorDefinition';
import {createEditorScreen} from '../EditorScreen';
import {FormContent} from '../fields/FormContent';
import {useEditorMutation, usePublication} from '../useEditorRequests';
import {TableChangesSheet, TableErrorSheet} from './CheckSheets';
import {formatJson} from './ruleTableText';
import {TableSources} from './TableSources';

const MAX_TEXT_LENGTH = 200_000;

const ruleTableSchema = z.object({
  text: createTextSchema({min: 1, max: MAX_TEXT_LENGTH}),
  sourceNote: createTextSchema({max: 2000}),
});

const isTableError = (error) => error?.code === 'invalid_rule_table';

function CheckBar({calculatorId, draft: {form, clearDraft}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {copyText} = useSystemActions();
  const check = useEditorMutation((api, {text}) => checkRuleTable(api, calculatorId, text), {
    onMutate: () => Keyboard.dismiss(),
    onSuccess: ({changes}) => changes.length === 0 && showSnackbar(t('editor.ruleTables.unchanged')),
    onError: (error) => !isTableError(error) && showSnackbar(error.userMessage),
  });
  const publication = usePublication((api, table) => publishRuleTable(api, calculatorId, table), {
    onSuccess({version}) {
      check.reset();
      clearDraft();
      navigation.goBack();
      showSnackbar(t('editor.publish.done', {version}));
    },
    onError(error) {
      check.reset();
      showSnackbar(error.userMessage);
    },
  });
  return (
    <BottomBar>
      <ButtonRow>
        <Button
          variant="tonal"
          icon="content-copy"
          label={t('editor.ruleTables.copy')}
          onPress={() => copyText(form.getValues('text'))}
        />
        <Button
          label={t('editor.ruleTables.check')}
          isLoading={check.isPending}
          onPress={form.handleSubmit((values) => check.mutate(values))}
        />
      </ButtonRow>
      {isTableError(check.error) && <TableErrorSheet error={check.error} onClose={check.reset} />}
      {check.data?.changes.length > 0 && (
        <TableChangesSheet
          check={check.data}
          draftVersion={form.getValues('version')}
          isPublishing={publication.isPending}
          onPublish={() => publication.mutate({...check.variables, baseVersion: check.data.baseVersion})}
          onClose={() => !publication.isPending && check.reset()}
        />
      )}
    </BottomBar>
  );
}

function RuleTableForm({definition: {id, name, version, sourceNote, ruleTable}}) {
  const {t} = useTranslation();
  const defaultValues = {text: formatJson(ruleTable), sourceNote: '', version};
  const draft = useDraftForm(`ruleTable:${id}`, {schema: ruleTableSchema, defaultValues});
  const {control, getValues, setValue} = draft.form;
  return (
    <>
      <FormContent>
        <HeroCard>
          <Text variant="secondary" color="onBrandMuted">
            {t('editor.version', {version})}
          </Text>
          <Text variant="title" color="onBrand">
            {name}
          </Text>
        </HeroCard>
        <DraftNotice draft={draft} />
        <TableSources
          maxBytes={MAX_TEXT_LENGTH}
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
      <CheckBar calculatorId={id} draft={draft} />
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

const styles = StyleSheet.create({table: {height: 240, fontSize: 14, lineHeight: 20}, sourceNote: {minHeight: 72}});

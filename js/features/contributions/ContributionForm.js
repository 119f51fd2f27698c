import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import without from 'lodash/without';
import {Button} from '../../components/Button';
import {DraftNotice} from '../../components/DraftNotice';
import {FormTextField} from '../../components/FormTextField';
import {OfflineBanner} from '../../components/Notice';
import {BottomBar, ScrollContent} from '../../components/Screen';
import {useIsOnline} from '../../state/connectivityStore';
import {showSnackbar} from '../../state/snackbarStore';
import {useDraftForm} from '../../state/useDraftForm';
import {ItemChanges} from '../editor/diff/ItemChanges';
import {ErrorSummary} from '../editor/fields/ErrorSummary';
import {FormContent} from '../editor/fields/FormContent';
import {ItemField} from '../editor/fields/ItemField';
import {KindField} from '../editor/fields/KindField';
import {MarkdownField} from '../editor/fields/MarkdownField';
import {createFormValues} from '../editor/items/formValues';
import {ITEM_KINDS} from '../editor/items/itemFields';
import {ItemPreview} from '../editor/items/ItemPreview';
import {listChangedFields} from '../editor/items/itemValues';
import {ViewSwitch} from '../editor/ViewSwitch';
import {useEnqueue} from '../outbox/useOutbox';
import {
  CONTRIBUTION_FIELD_NAMES,
  contributionSchema,
  createContributionPayload,
  getContributionDraftId,
} from './contribution';

// Only editors can upload the pictures that the other kinds need.
const SUGGESTED_KINDS = without(ITEM_KINDS, 'atlas', 'diagram', 'symptomCard');

/** Suggests an edit of item or, without one, a new item. */
export function ContributionForm({item}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const enqueue = useEnqueue();
  const [view, setView] = useState('text');
  const draft = useDraftForm(getContributionDraftId(item?.id), {
    schema: contributionSchema,
    defaultValues: {...createFormValues(item ?? {kind: 'wiki'}), comment: '', params: item ? {itemId: item.id} : {}},
  });
  const {control, handleSubmit, watch} = draft.form;
  const values = watch();

  function closeForm() {
    draft.clearDraft();
    navigation.goBack();
    showSnackbar(t(isOnline ? 'editor.contributions.sent' : 'editor.contributions.queued'));
  }

  function enqueueContribution(validValues) {
    const payload = createContributionPayload(item?.id, validValues);
    enqueue.mutate({kind: 'contribution', payload}, {onSuccess: closeForm});
  }

  return (
    <>
      <ViewSwitch views={item ? ['text', 'preview', 'changes'] : ['text', 'preview']} value={view} onChange={setView} />
      {view === 'text' && (
        <FormContent>
          {!isOnline && <OfflineBanner message={t('editor.contributions.offline')} />}
          <DraftNotice draft={draft} />
          {!item && <KindField control={control} kinds={SUGGESTED_KINDS} />}
          <ItemField form={draft.form} name="title" />
          <ItemField form={draft.form} name="summary" />
          <MarkdownField form={draft.form} />
          <FormTextField
            multiline
            control={control}
            name="comment"
            label={t('editor.fields.comment')}
            hint={t('editor.hints.comment')}
            inputStyle={styles.comment}
          />
        </FormContent>
      )}
      {view === 'preview' && <ItemPreview itemId={item?.id} values={values} />}
      {view === 'changes' && (
        <ScrollContent tabIndex={0}>
          <ItemChanges before={values.base} after={values} />
        </ScrollContent>
      )}
      <BottomBar>
        <ErrorSummary control={control} names={CONTRIBUTION_FIELD_NAMES} />
        <Button
          icon="send"
          label={t('editor.contributions.send')}
          disabled={Boolean(item) && listChangedFields(values.base, values).length === 0}
          isLoading={enqueue.isPending}
          onPress={handleSubmit(enqueueContribution, () => setView('text'))}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({comment: {minHeight: 92}});

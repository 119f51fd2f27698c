import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {acceptContribution} from '../../../api/contributions';
import {publishItem} from '../../../api/editing';
import {setFieldErrors} from '../../../api/validation';
import {Button} from '../../../components/Button';
import {BottomBar} from '../../../components/Screen';
import {showSnackbar} from '../../../state/snackbarStore';
import {ErrorSummary} from '../fields/ErrorSummary';
import {NoteDialog} from '../NoteDialog';
import {RequestDialog} from '../RequestDialog';
import {usePublication} from '../useEditorRequests';
import {listFieldNames} from './itemFields';
import {createItemDraft, createItemId} from './itemValues';
import {getAcceptanceNoteId, getPublishMessageKey} from './publication';

const REQUEST_PATH_PREFIX_PATTERN = /^(draft\.)?(details\.)?/;

function listFormErrors({code, userMessage, details = []}) {
  return code === 'item_exists'
    ? [{field: 'title', message: userMessage}]
    : details.map(({field, message}) => ({field: field.replace(REQUEST_PATH_PREFIX_PATTERN, ''), message}));
}

/** Publishes `draft`, as the acceptance of contributionId if given. onInvalid receives the names of invalid fields. */
export function PublishBar({draft: {form, clearDraft}, publishedItem, contributionId, disabled, onInvalid}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [validValues, setValidValues] = useState(null);
  const closeDialog = () => setValidValues(null);

  function reportRefusal(error) {
    closeDialog();
    const details = listFormErrors(error);
    if (setFieldErrors(form, {details})) {
      onInvalid(details.map(({field}) => field));
    } else if (error.code !== 'version_conflict') {
      // After a conflict the item is fetched again, and the MergeBar explains it.
      showSnackbar(error.userMessage);
    }
  }

  const publication = usePublication(
    (api, note) => {
      const itemId = publishedItem?.id ?? createItemId(validValues);
      const draft = createItemDraft(validValues, publishedItem?.details);
      return contributionId
        ? acceptContribution(api, contributionId, {itemId, draft, note})
        : publishItem(api, itemId, draft);
    },
    {
      onSuccess({version}) {
        closeDialog();
        clearDraft();
        showSnackbar(t('editor.publish.done', {version}));
        navigation.goBack();
      },
      onError: (error) => !error.isRetryable && reportRefusal(error),
    },
  );

  function openDialog(values) {
    publication.reset();
    setValidValues(values);
  }

  const dialogProps = {
    isVisible: validValues !== null,
    title: t('editor.publish.title', {version: form.getValues('version') + 1}),
    message: t(getPublishMessageKey(publishedItem)),
    confirmLabel: t('editor.publish.confirm'),
    mutation: publication,
    onClose: closeDialog,
  };
  return (
    <BottomBar>
      <ErrorSummary control={form.control} names={listFieldNames(form.getValues('kind'))} />
      <Button
        icon="publish"
        label={t(contributionId ? 'editor.publish.accept' : 'editor.publish.confirm')}
        disabled={disabled}
        onPress={form.handleSubmit(openDialog, (errors) => onInvalid(Object.keys(errors)))}
      />
      {contributionId ? (
        <NoteDialog noteId={getAcceptanceNoteId(contributionId)} {...dialogProps} />
      ) : (
        <RequestDialog {...dialogProps} />
      )}
    </BottomBar>
  );
}

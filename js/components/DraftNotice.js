import {useTranslation} from 'react-i18next';
import {showSnackbar} from '../state/snackbarStore';
import {Notice} from './Notice';

/** Offers to discard a restored draft. `draft` is the result of useDraftForm. */
export function DraftNotice({draft: {form, isRestored, clearDraft, restoreDraft}}) {
  const {t} = useTranslation();

  function discardDraft() {
    const values = form.getValues();
    clearDraft();
    showSnackbar(t('community.draft.discarded'), {label: t('common.undo'), onPress: () => restoreDraft(values)});
  }

  return (
    isRestored && (
      <Notice
        icon="pencil-outline"
        message={t('community.draft.restored')}
        actionLabel={t('community.draft.discard')}
        onAction={discardDraft}
      />
    )
  );
}

import {useTranslation} from 'react-i18next';
import omitBy from 'lodash/omitBy';
import {showSnackbar} from '../../state/snackbarStore';
import {useDrafts} from '../../state/useDraftForm';

/** Returns {id, values, discard} for each stored draft whose identifier starts with prefix, the latest first. */
export function useStoredDrafts(prefix) {
  const {t} = useTranslation();
  const [drafts, setDrafts] = useDrafts();

  function discardDraft(id, values) {
    setDrafts((current) => omitBy(current, (_, otherId) => otherId === id));
    const restoreDraft = () => setDrafts((current) => ({...current, [id]: values}));
    showSnackbar(t('community.draft.discarded'), {label: t('common.undo'), onPress: restoreDraft});
  }

  return Object.entries(drafts)
    .filter(([id]) => id.startsWith(prefix))
    .map(([id, values]) => ({id, values, discard: () => discardDraft(id, values)}))
    .reverse();
}

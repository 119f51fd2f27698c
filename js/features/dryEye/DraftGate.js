import {useIsFocused, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {ResumePrompt} from './ResumePrompt';
import {useStoredDraft} from './state/useStoredDraft';
import {useWorkup} from './state/WorkupContext';

/**
 * Stores the work-up's Draft while it has unsaved changes. A Draft that another screen has stored, even one opened
 * above this screen, may be another patient's: the prompt then replaces `children`, and nothing overwrites it.
 */
export function DraftGate({isOpeningCopy, onResume, onDiscard, children}) {
  const {definition, draft} = useWorkup();
  const [storedDraft, setStoredDraft] = useStoredDraft();
  const {key: routeKey} = useRoute();
  const hasOtherDraft = storedDraft !== null && storedDraft !== draft && storedDraft.routeKey !== routeKey;
  const canStore = useIsFocused() && !hasOtherDraft;

  useEffect(() => {
    if (canStore) {
      setStoredDraft(draft.editedAt === null ? null : {...draft, routeKey});
    }
  }, [canStore, draft, routeKey, setStoredDraft]);

  function discardOtherDraft() {
    setStoredDraft(null);
    onDiscard();
  }

  if (!hasOtherDraft) {
    return children;
  }
  return (
    <ResumePrompt
      definition={definition}
      draft={storedDraft}
      isOpeningCopy={isOpeningCopy}
      onResume={() => onResume(storedDraft)}
      onDiscard={discardOtherDraft}
    />
  );
}

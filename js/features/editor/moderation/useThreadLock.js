import {useTranslation} from 'react-i18next';
import {setThreadLocked} from '../../../api/moderation';
import {showSnackbar} from '../../../state/snackbarStore';
import {useEditorMutation} from '../useEditorRequests';

/** Returns the props of a Button or IconButton that locks or unlocks a thread. */
export function useThreadLock(threadId, isLocked, onChange) {
  const {t} = useTranslation();
  const mutation = useEditorMutation((api, shouldLock) => setThreadLocked(api, threadId, shouldLock), {
    onSuccess(_, shouldLock) {
      showSnackbar(t(shouldLock ? 'editor.reports.locked' : 'editor.reports.unlocked'));
      return onChange?.();
    },
  });
  return {
    icon: isLocked ? 'lock-open-variant-outline' : 'lock-outline',
    label: t(isLocked ? 'editor.reports.unlock' : 'editor.reports.lock'),
    disabled: mutation.isPending,
    onPress: () => mutation.mutate(!isLocked),
  };
}

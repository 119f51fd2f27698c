import {useTranslation} from 'react-i18next';
import {setMemberSuspended} from '../../../api/moderation';
import {Button} from '../../../components/Button';
import {showSnackbar} from '../../../state/snackbarStore';
import {useEditorMutation} from '../useEditorRequests';

export function ReinstateButton({member: {id, displayName}}) {
  const {t} = useTranslation();
  const reinstatement = useEditorMutation((api) => setMemberSuspended(api, id, false), {
    onSuccess: () => showSnackbar(t('editor.suspensions.reinstated', {name: displayName})),
  });
  return (
    <Button
      variant="text"
      isCompact
      label={t('editor.suspensions.reinstate')}
      aria-label={`${t('editor.suspensions.reinstate')} ${displayName}`}
      disabled={reinstatement.isPending}
      onPress={() => reinstatement.mutate()}
    />
  );
}

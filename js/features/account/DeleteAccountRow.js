import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {ListRow} from '../../components/ListRow';
import {ConfirmDialog} from '../../components/Sheet';
import {useServices} from '../../services/ServicesContext';
import {showSnackbar} from '../../state/snackbarStore';
import {RequestError} from './RequestError';
import {deleteCurrentAccount} from './session';

export function DeleteAccountRow() {
  const {t} = useTranslation();
  const services = useServices();
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteCurrentAccount(services),
    onSuccess: () => showSnackbar(t('account.deletion.done')),
    meta: {showsOwnError: true},
  });

  function openDialog() {
    deletion.reset();
    setIsAsking(true);
  }

  return (
    <>
      <ListRow
        icon="account-remove-outline"
        tone="error"
        title={t('account.deletion.action')}
        titleColor="error"
        hasChevron={false}
        onPress={openDialog}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isAsking}
        isLoading={deletion.isPending}
        title={t('account.deletion.title')}
        message={t('account.deletion.message')}
        confirmLabel={t('common.delete')}
        onConfirm={deletion.mutate}
        onCancel={() => setIsAsking(false)}
      >
        <RequestError error={deletion.error} />
      </ConfirmDialog>
    </>
  );
}

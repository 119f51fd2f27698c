import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ConfirmDialog} from '../../components/Sheet';
import {useServices} from '../../services/ServicesContext';
import {showSnackbar} from '../../state/snackbarStore';
import {useOutboxEntries} from '../outbox/useOutbox';
import {useAccount} from './accountStore';
import {RequestError} from './RequestError';
import {deleteCurrentAccount, endSession} from './session';

function SignOutRow() {
  const {t} = useTranslation();
  const services = useServices();
  const outboxQuery = useOutboxEntries();
  const [unsentCount, setUnsentCount] = useState(0);
  const [isAsking, setIsAsking] = useState(false);
  const signOut = useMutation({
    mutationFn: () => endSession(services),
    onMutate: () => setIsAsking(false),
    onSuccess: () => showSnackbar(t('account.signOut.done')),
  });

  async function startSignOut() {
    const {data = []} = await outboxQuery.refetch();
    // An entry without an owner survives the sign-out.
    const entries = data.filter(({ownerId}) => ownerId !== null);
    if (entries.length > 0) {
      setUnsentCount(entries.length);
      setIsAsking(true);
    } else {
      signOut.mutate();
    }
  }

  return (
    <>
      <ListRow
        icon="logout"
        tone="neutral"
        title={t('account.signOut.action')}
        hasChevron={false}
        onPress={startSignOut}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isAsking}
        title={t('account.signOut.title')}
        message={t('account.signOut.message', {count: unsentCount})}
        confirmLabel={t('account.signOut.action')}
        onConfirm={signOut.mutate}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

function DeleteAccountRow() {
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

export function AccountActions() {
  const {isSignedIn} = useAccount();
  return (
    <CardList>
      <SignOutRow />
      {isSignedIn && <DeleteAccountRow />}
    </CardList>
  );
}

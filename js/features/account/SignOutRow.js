import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import compact from 'lodash/compact';
import {ListRow} from '../../components/ListRow';
import {ConfirmDialog} from '../../components/Sheet';
import {useServices} from '../../services/ServicesContext';
import {showSnackbar} from '../../state/snackbarStore';
import {listDrafts} from '../../state/useDraftForm';
import {listOutboxEntries} from '../outbox/outboxRepository';
import {getOwnerId} from './accountStore';
import {endSession} from './session';

/** Counts what a sign-out would lose. An outbox entry without an owner survives it. */
async function countUnsentWork(database) {
  const entries = await listOutboxEntries(database, {ownerId: getOwnerId()});
  return {changeCount: entries.filter(({ownerId}) => ownerId !== null).length, draftCount: listDrafts().length};
}

function describeUnsentWork(t, {changeCount, draftCount}) {
  return compact([
    changeCount > 0 && t('account.signOut.changeCount', {count: changeCount}),
    draftCount > 0 && t('account.signOut.draftCount', {count: draftCount}),
    t('account.signOut.loss', {count: changeCount + draftCount}),
  ]).join('\n');
}

export function SignOutRow() {
  const {t} = useTranslation();
  const services = useServices();
  const [isAsking, setIsAsking] = useState(false);
  const signOut = useMutation({
    mutationFn: () => endSession(services),
    onMutate: () => setIsAsking(false),
    onSuccess: () => showSnackbar(t('account.signOut.done')),
  });
  const unsentWork = useMutation({
    mutationFn: () => countUnsentWork(services.database),
    onSuccess: ({changeCount, draftCount}) => (changeCount + draftCount > 0 ? setIsAsking(true) : signOut.mutate()),
  });
  return (
    <>
      <ListRow
        icon="logout"
        tone="neutral"
        title={t('account.signOut.action')}
        hasChevron={false}
        onPress={() => unsentWork.mutate()}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isAsking}
        title={t('account.signOut.title')}
        message={unsentWork.data && describeUnsentWork(t, unsentWork.data)}
        confirmLabel={t('account.signOut.action')}
        onConfirm={signOut.mutate}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

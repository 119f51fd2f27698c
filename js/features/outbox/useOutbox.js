import {useState} from 'react';
import uuid from 'react-native-uuid';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import omit from 'lodash/omit';
import {useServices} from '../../services/ServicesContext';
import {refreshQueries} from '../../state/refreshQueries';
import {useDrafts} from '../../state/useDraftForm';
import {getOwnerId} from '../account/accountStore';
import {
  createEnqueueStatements,
  createOutboxEntry,
  deleteEntry,
  listOutboxEntries,
  requeueEntry,
} from './outboxRepository';
import {notifyOutboxChanged, OUTBOX_QUERY_KEY} from './outboxStore';

/** A query for the current account's entries, oldest first. Without kinds, it lists every kind. */
export function useOutboxEntries(kinds) {
  const {database} = useServices();
  return useQuery({
    queryKey: [...OUTBOX_QUERY_KEY, kinds],
    queryFn: () => listOutboxEntries(database, {ownerId: getOwnerId(), kinds}),
  });
}

function useOutboxMutation(changeOutbox) {
  const {database} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => changeOutbox(database, variables),
    onSuccess() {
      notifyOutboxChanged();
      return refreshQueries(queryClient, OUTBOX_QUERY_KEY);
    },
  });
}

/** A mutation that queues {kind, payload} for the current account, and resolves to the stored entry. */
export function useEnqueue() {
  // Two taps can both arrive before isPending disables their button. With one identifier they write one entry.
  const [entryId, setEntryId] = useState(() => uuid.v4());
  return useOutboxMutation(async (database, change) => {
    const entry = createOutboxEntry(getOwnerId(), {id: entryId, ...change});
    await database.executeBatch(createEnqueueStatements(entry.ownerId, [entry]));
    setEntryId(uuid.v4());
    return entry;
  });
}

/** A mutation that queues the failed entry {id} again, with a new `payload` if one is given. */
export const useResendEntry = () => useOutboxMutation(requeueEntry);

/** Returns the identifier of the draft that corrects a failed entry. */
export const getEntryDraftId = (entryId) => `unsent:${entryId}`;

/** A mutation that deletes the entry with the given identifier, and the draft of its correction. */
export function useDiscardEntry() {
  const [, setDrafts] = useDrafts();
  return useOutboxMutation(async (database, entryId) => {
    await deleteEntry(database, entryId);
    setDrafts((drafts) => omit(drafts, getEntryDraftId(entryId)));
  });
}

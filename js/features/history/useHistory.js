import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../../services/ServicesContext';
import {refreshQueries} from '../../state/refreshQueries';
import {showSnackbar} from '../../state/snackbarStore';
import {
  addHistoryEntry,
  deleteHistoryEntry,
  findHistoryEntry,
  HISTORY_QUERY_KEY,
  listHistoryEntries,
} from './historyRepository';

export function useHistoryEntries() {
  const {database} = useServices();
  return useQuery({queryKey: HISTORY_QUERY_KEY, queryFn: () => listHistoryEntries(database)});
}

export function useHistoryEntry(entryId) {
  const {database} = useServices();
  return useQuery({queryKey: [...HISTORY_QUERY_KEY, entryId], queryFn: () => findHistoryEntry(database, entryId)});
}

/** A mutation that stores {kind, toolId, version, inputs, result} as a new entry, and resolves to that entry. */
export function useSaveHistoryEntry(options) {
  const {database} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(fields) {
      const entry = {createdAt: new Date().toISOString(), ...fields, id: uuid.v4()};
      await addHistoryEntry(database, entry);
      return entry;
    },
    onSettled: () => refreshQueries(queryClient, HISTORY_QUERY_KEY),
    ...options,
  });
}

/** A mutation that deletes an entry and offers Undo. */
export function useDeleteHistoryEntry() {
  const {t} = useTranslation();
  const {database} = useServices();
  const queryClient = useQueryClient();
  const {mutate: restoreEntry} = useSaveHistoryEntry();
  return useMutation({
    mutationFn: (entry) => deleteHistoryEntry(database, entry.id),
    onSuccess(_, entry) {
      queryClient.invalidateQueries({queryKey: HISTORY_QUERY_KEY, exact: true});
      showSnackbar(t('history.deleted'), {label: t('common.undo'), onPress: () => restoreEntry(entry)});
    },
  });
}

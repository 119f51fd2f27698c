import {useEffect, useState} from 'react';
import {useInfiniteQuery, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  findOwnDirectoryEntry,
  listDirectoryEntries,
  saveDirectoryEntry,
  withdrawDirectoryEntry,
} from '../../api/directory';
import {CURSOR_PAGING_OPTIONS, useServerQueryOptions} from '../../state/useServerQueryOptions';
import {useApi} from '../account/useApi';
import {useFormMutation} from '../account/useFormMutation';

const OWN_ENTRY_QUERY_KEY = ['directory', 'ownEntry'];
const REGION_DEBOUNCE_MS = 300;

/** An infinite query whose data is the listed entries. specialty is null for all. */
export function useDirectoryEntries({specialty, regionText}) {
  const api = useApi();
  const [region, setRegion] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setRegion(regionText.trim()), REGION_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [regionText]);
  return useInfiniteQuery({
    queryKey: ['directory', 'entries', specialty, region],
    queryFn: ({pageParam: cursor}) => listDirectoryEntries(api, {specialty, region, cursor}),
    select: ({pages}) => pages.flatMap(({items}) => items),
    ...CURSOR_PAGING_OPTIONS,
    ...useServerQueryOptions(),
  });
}

/** A query for {entry}, where entry is null if the user has not opted in. */
export function useOwnEntry() {
  const api = useApi();
  return useQuery({
    queryKey: OWN_ENTRY_QUERY_KEY,
    queryFn: async () => ({entry: await findOwnDirectoryEntry(api)}),
    ...useServerQueryOptions(),
  });
}

/** onChanged is called even if the form has closed. */
function useOwnEntryMutation(sendRequest, onChanged) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useFormMutation({
    mutationFn: (values) => sendRequest(api, values),
    onSuccess(entry) {
      queryClient.setQueryData(OWN_ENTRY_QUERY_KEY, {entry});
      onChanged(entry);
    },
  });
}

export const useSaveEntry = (onSaved) => useOwnEntryMutation(saveDirectoryEntry, onSaved);

export const useWithdrawEntry = (onWithdrawn) => useOwnEntryMutation(withdrawDirectoryEntry, onWithdrawn);

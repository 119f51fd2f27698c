import {useEffect} from 'react';
import {useInfiniteQuery} from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import {listOwnContributions} from '../../api/contributions';
import {useSetting} from '../../state/settingsStore';
import {CURSOR_PAGING_OPTIONS, useServerQueryOptions} from '../../state/useServerQueryOptions';
import {useAccount} from '../account/accountStore';
import {useApi} from '../account/useApi';
import {CONTRIBUTIONS_QUERY_KEY} from '../editor/outboxSenders';
import {joinPages} from '../editor/useEditorRequests';
import {useOutboxEntries} from '../outbox/useOutbox';

const OUTBOX_KINDS = ['contribution'];
const STORED_COUNT = 20;

const convertOutboxEntry = ({id, payload, state, errorMessage, createdAt}) => ({
  ...payload,
  id,
  state,
  errorMessage,
  createdAt,
});

/**
 * Returns {query, contributions}, newest first. An unsent one has the `state` and `errorMessage` of its outbox entry. The
 * latest are stored for offline reading; `contributions` is null while there is nothing to show yet.
 */
export function useContributions() {
  const api = useApi();
  const {user} = useAccount();
  const [storedItems, storeItems] = useSetting('account.contributions', null);
  const query = useInfiniteQuery({
    queryKey: [...CONTRIBUTIONS_QUERY_KEY, user.id],
    queryFn: ({pageParam}) => listOwnContributions(api, pageParam),
    select: joinPages,
    ...CURSOR_PAGING_OPTIONS,
    ...useServerQueryOptions(),
  });
  const fetchedItems = query.data?.items;
  useEffect(() => {
    if (fetchedItems) {
      storeItems(fetchedItems.slice(0, STORED_COUNT));
    }
  }, [fetchedItems, storeItems]);

  const unsentItems = (useOutboxEntries(OUTBOX_KINDS).data ?? []).map(convertOutboxEntry).reverse();
  const sentItems = fetchedItems ?? storedItems;
  const isUnknown = sentItems === null && unsentItems.length === 0;
  return {query, contributions: isUnknown ? null : uniqBy([...unsentItems, ...(sentItems ?? [])], 'id')};
}

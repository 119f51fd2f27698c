import {keepPreviousData, useQuery, useQueryClient} from '@tanstack/react-query';
import xor from 'lodash/xor';
import {useServices} from '../../services/ServicesContext';
import {refreshQueries} from '../../state/refreshQueries';
import {useSetting} from '../../state/settingsStore';
import {useServerQueryOptions} from '../../state/useServerQueryOptions';
import {useApi} from '../account/useApi';
import {readFeeds, readHeadlines} from './feedRepository';
import {fetchFeeds} from './fetchFeeds';

const CACHE_QUERY_KEY = ['feedCache'];
const NO_SUBSCRIPTIONS = [];
const STALE_TIME_MS = 15 * 60_000;

/** Subscriptions belong to the phone, so they need no account. */
export function useSubscriptions() {
  const [subscribedIds, setSubscribedIds] = useSetting('feeds.subscribedIds', NO_SUBSCRIPTIONS);
  return {subscribedIds, toggleSubscription: (feedId) => setSubscribedIds((ids) => xor(ids, [feedId]))};
}

/** A query that stores the server's feeds and the subscribed headlines. */
export function useFeedFetch({isEnabled = true} = {}) {
  const api = useApi();
  const {database} = useServices();
  const queryClient = useQueryClient();
  const {subscribedIds} = useSubscriptions();
  return useQuery({
    queryKey: ['feedServer', subscribedIds],
    async queryFn() {
      await fetchFeeds({api, database}, subscribedIds).finally(() => refreshQueries(queryClient, CACHE_QUERY_KEY));
      return null;
    },
    staleTime: STALE_TIME_MS,
    ...useServerQueryOptions(isEnabled),
  });
}

/** Returns the stored {feeds, headlines}, or undefined while they are being read. */
export function useCachedFeeds(maxHeadlineCount) {
  const {database} = useServices();
  const {subscribedIds} = useSubscriptions();
  return useQuery({
    queryKey: [...CACHE_QUERY_KEY, subscribedIds, maxHeadlineCount],
    queryFn: async () => ({
      feeds: await readFeeds(database),
      headlines: await readHeadlines(database, subscribedIds, maxHeadlineCount),
    }),
    placeholderData: keepPreviousData,
  }).data;
}

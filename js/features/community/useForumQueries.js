import {useInfiniteQuery, useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../../services/ServicesContext';
import {CURSOR_PAGING_OPTIONS, useServerQueryOptions} from '../../state/useServerQueryOptions';
import {useApi} from '../account/useApi';
import {fetchForums, fetchPosts, fetchThread, fetchThreadPage} from './cache/forumCache';
import {readForums, readThreads, readThreadWithPosts} from './cache/forumRepository';
import {
  CACHE_QUERY_KEY,
  FORUMS_QUERY_KEY,
  getPostsQueryKey,
  getThreadListQueryKey,
  getThreadQueryKey,
} from './cache/queryKeys';

/** @returns {import('./cache/forumCache').ForumContext} */
export function useForumContext() {
  return {api: useApi(), services: useServices(), queryClient: useQueryClient()};
}

function useCachedData(key, read) {
  const {database} = useServices();
  const queryKey = [...CACHE_QUERY_KEY, ...key];
  return useQuery({queryKey, queryFn: () => read(database), staleTime: Infinity, gcTime: 0, throwOnError: true}).data;
}

function useFetch(queryKey, fetchIntoCache, isEnabled) {
  const context = useForumContext();
  return useQuery({
    queryKey,
    queryFn: () => fetchIntoCache(context).then(() => null),
    ...useServerQueryOptions(isEnabled),
  });
}

const useCachedForums = () => useCachedData(['forums'], readForums);

export const useCachedThread = (threadId) =>
  useCachedData(['thread', threadId], (database) => readThreadWithPosts(database, threadId));

/** An empty list means "not stored" until the server has confirmed it. */
const getListData = (items, serverQuery) => (items?.length === 0 && serverQuery.data === undefined ? null : items);

// The hooks below return the {data, serverQuery} props of ServerDataView.

export function useForums() {
  const serverQuery = useFetch(FORUMS_QUERY_KEY, fetchForums);
  return {data: getListData(useCachedForums(), serverQuery), serverQuery};
}

/** forumId is null for the followed threads. */
export function useThreadList(forumId) {
  const context = useForumContext();
  const threads = useCachedData(['threads', forumId], (database) => readThreads(database, forumId));
  const serverQuery = useInfiniteQuery({
    queryKey: getThreadListQueryKey(forumId),
    queryFn: ({pageParam}) => fetchThreadPage(context, forumId, pageParam),
    ...CURSOR_PAGING_OPTIONS,
    ...useServerQueryOptions(),
  });
  // While the server answers, the list ends where its loaded pages do, so that reaching the end loads the next one.
  const loadedIds = new Set(serverQuery.data?.pages.flatMap(({threadIds}) => threadIds));
  const isPaging = serverQuery.isSuccess && serverQuery.isEnabled;
  const listedThreads = isPaging ? threads?.filter(({id}) => loadedIds.has(id)) : threads;
  return {data: getListData(listedThreads, serverQuery), serverQuery};
}

/** `data` is {thread, posts}. */
export function useThread(threadId) {
  const queries = [
    useFetch(getThreadQueryKey(threadId), (context) => fetchThread(context, threadId)),
    useFetch(getPostsQueryKey(threadId), (context) => fetchPosts(context, threadId)),
  ];
  const error = queries.find(({isError}) => isError)?.error;
  return {
    data: useCachedThread(threadId),
    serverQuery: {
      error,
      isError: Boolean(error),
      isCurrent: queries.every(({isSuccess, isFetchedAfterMount}) => isSuccess && isFetchedAfterMount),
      refetch: () => Promise.all(queries.map(({refetch}) => refetch())),
    },
  };
}

/** Returns the forum with forumId, or undefined until it has been read or fetched. */
export function useForum(forumId) {
  const forums = useCachedForums();
  const forum = forums?.find(({id}) => id === forumId);
  useFetch(FORUMS_QUERY_KEY, fetchForums, Boolean(forumId && forums && !forum));
  return forum;
}

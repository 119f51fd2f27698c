import {useInfiniteQuery, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {refreshQueries} from '../../state/refreshQueries';
import {CURSOR_PAGING_OPTIONS, useServerQueryOptions} from '../../state/useServerQueryOptions';
import {useApi} from '../account/useApi';
import {requestSync} from '../sync/syncStore';

const EDITOR_QUERY_KEY = 'editor';

export const joinPages = ({pages}) => ({items: pages.flatMap(({items}) => items)});

/** A query for request(api), which runs again whenever its screen is shown. */
export function useEditorQuery(key, request) {
  const api = useApi();
  return useQuery({queryKey: [EDITOR_QUERY_KEY, ...key], queryFn: () => request(api), ...useServerQueryOptions()});
}

/** Like useEditorQuery, for requestPage(api, cursor). Its data is {items}. */
export function useEditorPages(key, requestPage) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [EDITOR_QUERY_KEY, ...key],
    queryFn: ({pageParam}) => requestPage(api, pageParam),
    select: joinPages,
    ...CURSOR_PAGING_OPTIONS,
    ...useServerQueryOptions(),
  });
}

/** A mutation for request(api, variables). A failure also refreshes the console: another editor may have acted first. */
export function useEditorMutation(request, options) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => request(api, variables),
    onSettled: () => refreshQueries(queryClient, [EDITOR_QUERY_KEY]),
    ...options,
  });
}

/** A useEditorMutation that changes the reference data, which this phone then syncs. */
export function usePublication(request, options) {
  return useEditorMutation(async (api, variables) => {
    const result = await request(api, variables);
    requestSync();
    return result;
  }, options);
}

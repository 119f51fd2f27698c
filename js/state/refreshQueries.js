/**
 * Repeats the queries under queryKey after their data has changed. Invalidation alone does not restart a first load,
 * which would then complete with the data from before the change.
 */
export function refreshQueries(queryClient, queryKey) {
  queryClient.cancelQueries({queryKey, predicate: ({state}) => state.data === undefined});
  return queryClient.invalidateQueries({queryKey});
}

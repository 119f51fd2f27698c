import {ErrorState} from './EmptyState';
import {ListSkeleton} from './Skeleton';

/** Renders children(data) once query has data, and its skeleton or error state until then. */
export function QueryView({query, skeleton = <ListSkeleton />, children}) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

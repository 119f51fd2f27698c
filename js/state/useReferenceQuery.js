import {useQuery} from '@tanstack/react-query';
import {useServices} from '../services/ServicesContext';

/** The first element of the key of every query that reads reference data. A sync invalidates them all. */
export const REFERENCE_QUERY_KEY = 'reference';

/** Runs read(database) as a query that is refreshed when the reference data changes. */
export function useReferenceQuery(key, read, options) {
  const {database} = useServices();
  return useQuery({
    queryKey: [REFERENCE_QUERY_KEY, ...key],
    queryFn: () => read(database),
    staleTime: Infinity,
    ...options,
  });
}

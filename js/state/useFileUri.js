import {useQuery} from '@tanstack/react-query';
import {useServices} from '../services/ServicesContext';

/** Returns the URI of a path of the files service, or undefined until it is resolved. */
export function useFileUri(path) {
  const {files} = useServices();
  const query = useQuery({
    queryKey: ['fileUri', path],
    queryFn: () => files.getUri(path),
    enabled: Boolean(path),
    staleTime: Infinity,
  });
  return query.data;
}

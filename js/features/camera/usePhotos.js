import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../../services/ServicesContext';
import {refreshQueries} from '../../state/refreshQueries';
import {listPhotos} from './photoRepository';

const PHOTOS_QUERY_KEY = ['photos'];

/** A query for every Photo, newest first. */
export function usePhotos() {
  const {database} = useServices();
  return useQuery({queryKey: PHOTOS_QUERY_KEY, queryFn: () => listPhotos(database)});
}

/** A mutation that runs changePhotos(services, variables) and then refreshes the gallery. */
export function usePhotoMutation(changePhotos, options) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => changePhotos(services, variables),
    onSettled: () => refreshQueries(queryClient, PHOTOS_QUERY_KEY),
    ...options,
  });
}

import {useQuery} from '@tanstack/react-query';
import {listMedia} from '../../api/media';
import {useServices} from '../../services/ServicesContext';
import {useIsOnline} from '../../state/connectivityStore';
import {useApi} from '../account/useApi';
import {listStoredMediaItems, replaceStoredMediaItems} from './mediaRepository';

/** Returns {items, serverQuery} for a ServerDataView: the server's media list, or else the copy last stored. */
export function useMediaItems() {
  const {database} = useServices();
  const api = useApi();
  const storedQuery = useQuery({queryKey: ['media', 'stored'], queryFn: () => listStoredMediaItems(database)});
  const serverQuery = useQuery({
    queryKey: ['media', 'server'],
    async queryFn() {
      const {items} = await listMedia(api);
      await replaceStoredMediaItems(database, items);
      return items;
    },
    enabled: useIsOnline(),
  });
  const storedItems = storedQuery.data?.length === 0 ? null : storedQuery.data;
  return {items: serverQuery.data ?? storedItems, serverQuery};
}

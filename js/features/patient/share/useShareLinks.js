import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {createShareLink, getSharedItem, listShareLinks, revokeShareLink} from '../../../api/share';
import {refreshQueries} from '../../../state/refreshQueries';
import {useAccount} from '../../account/accountStore';
import {useApi} from '../../account/useApi';

const SHARE_LINKS_QUERY_KEY = ['shareLinks'];

export function useShareLinks() {
  const api = useApi();
  const {isSignedIn} = useAccount();
  return useQuery({queryKey: SHARE_LINKS_QUERY_KEY, queryFn: () => listShareLinks(api), enabled: isSignedIn});
}

function useLinkMutation(sendRequest) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (argument) => sendRequest(api, argument),
    onSettled() {
      refreshQueries(queryClient, SHARE_LINKS_QUERY_KEY);
    },
  });
}

/** A mutation from an item's id to a new ShareLink. */
export const useCreateShareLink = () => useLinkMutation(createShareLink);

/** A mutation that takes a link's token. */
export const useRevokeShareLink = () => useLinkMutation(revokeShareLink);

/** Never cached, because the link can expire or be revoked between two visits. */
export function useSharedItem(token) {
  const api = useApi();
  return useQuery({queryKey: ['sharedItem', token], queryFn: () => getSharedItem(api, token), gcTime: 0});
}

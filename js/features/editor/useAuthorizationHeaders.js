import {useMemo} from 'react';
import {useAccountStore} from '../account/accountStore';

/** Returns the headers of a request for an image that only editors may see. */
export function useAuthorizationHeaders() {
  const token = useAccountStore((state) => state.token);
  return useMemo(() => ({Authorization: `Bearer ${token}`}), [token]);
}

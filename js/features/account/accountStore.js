import noop from 'lodash/noop';
import {create} from 'zustand';

/**
 * `user` owns the account data on this phone. After a 401, `token` is null and `user` remains, so that signing in again
 * resumes the outbox. `expiryCount` counts those 401s.
 */
export const useAccountStore = create(() => ({user: null, token: null, expiryCount: 0}));

export function useAccount() {
  const {user, token} = useAccountStore();
  const isSignedIn = token !== null;
  return {user, isSignedIn, isExpired: user !== null && !isSignedIn, isEditor: isSignedIn && user.role === 'editor'};
}

export function getOwnerId() {
  return useAccountStore.getState().user?.id ?? null;
}

let lastTask = Promise.resolve();

/** Runs task after every earlier one, so that no write of account data overlaps a change of account. Not reentrant. */
export function runWithAccountLock(task) {
  const result = lastTask.then(task);
  lastTask = result.catch(noop);
  return result;
}

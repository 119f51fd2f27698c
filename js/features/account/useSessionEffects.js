import {useEffect} from 'react';
import {useQueryClient} from '@tanstack/react-query';
import {REFERENCE_QUERY_KEY} from '../../state/useReferenceQuery';
import {isPatientMode} from '../patient/mode/patientMode';
import {STARTUP_QUERY_KEY} from '../startup/StartupGate';
import {useAccountStore} from './accountStore';

const ACCOUNT_QUERY_FILTER = {
  predicate: ({queryKey}) => ![REFERENCE_QUERY_KEY, STARTUP_QUERY_KEY].includes(queryKey[0]),
};

/** Drops the cached queries of an account that has left, refetches them after a sign-in, and opens SignIn on a 401. */
export function useSessionEffects(navigationRef) {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      useAccountStore.subscribe((state, previous) => {
        if (previous.user && previous.user.id !== state.user?.id) {
          queryClient.resetQueries(ACCOUNT_QUERY_FILTER);
        } else if (state.token && state.token !== previous.token) {
          // Without the cancellation, a first fetch that began with no token would not be repeated.
          queryClient.cancelQueries(ACCOUNT_QUERY_FILTER);
          queryClient.invalidateQueries(ACCOUNT_QUERY_FILTER);
        }
        if (state.expiryCount > previous.expiryCount && navigationRef.isReady() && !isPatientMode()) {
          navigationRef.navigate('SignIn');
        }
      }),
    [navigationRef, queryClient],
  );
}

import {useEffect} from 'react';
import {useQueryClient} from '@tanstack/react-query';
import {REFERENCE_QUERY_KEY} from '../../state/useReferenceQuery';
import {isPatientMode} from '../patient/mode/patientMode';
import {STARTUP_QUERY_KEY} from '../startup/StartupGate';
import {useAccountStore} from './accountStore';

const ACCOUNT_QUERY_FILTER = {
  predicate: ({queryKey}) => ![REFERENCE_QUERY_KEY, STARTUP_QUERY_KEY].includes(queryKey[0]),
};

function updateAccountQueries(queryClient, state, previous) {
  if (previous.user && previous.user.id !== state.user?.id) {
    queryClient.resetQueries(ACCOUNT_QUERY_FILTER);
  } else if (state.token && state.token !== previous.token) {
    // Without the cancellation, a first fetch that began with no token would not be repeated.
    queryClient.cancelQueries(ACCOUNT_QUERY_FILTER);
    queryClient.invalidateQueries(ACCOUNT_QUERY_FILTER);
  }
}

function updateNavigation(navigationRef, state, previous) {
  if (previous.user && state.user && previous.user.id !== state.user.id) {
    // The screens below SignIn hold the previous account's text in their state and parameters.
    const signInRoutes = navigationRef.getRootState().routes.filter(({name}) => name === 'SignIn');
    navigationRef.resetRoot({routes: [{name: 'Tabs'}, ...signInRoutes]});
  } else if (state.expiryCount > previous.expiryCount && !isPatientMode()) {
    navigationRef.navigate('SignIn');
  }
}

/** Drops the queries and screens of an account that has left, refetches after a sign-in, and opens SignIn on a 401. */
export function useSessionEffects(navigationRef) {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      useAccountStore.subscribe((state, previous) => {
        updateAccountQueries(queryClient, state, previous);
        if (navigationRef.isReady()) {
          updateNavigation(navigationRef, state, previous);
        }
      }),
    [navigationRef, queryClient],
  );
}

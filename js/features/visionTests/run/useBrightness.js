import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useMutation, useQuery} from '@tanstack/react-query';
import noop from 'lodash/noop';
import {useServices} from '../../../services/ServicesContext';

// Neither platform's library reports a change, such as one by automatic brightness.
export const POLL_INTERVAL_MS = 1000;

/**
 * `percent` is undefined until it is read, and null when it cannot be. The mutation `raise` sets full brightness until
 * the component unmounts or the app leaves the foreground.
 */
export function useBrightness() {
  const {brightness} = useServices();
  const {data: percent, refetch} = useQuery({
    queryKey: ['brightness'],
    async queryFn() {
      const level = await brightness.readLevel().catch(() => null);
      return level === null ? null : Math.round(100 * level);
    },
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const raise = useMutation({
    mutationFn: () => brightness.overrideLevel(1),
    onSuccess: () => refetch(),
    meta: {showsOwnError: true},
  });

  useEffect(() => {
    // It rejects only when the window, and with it the override, no longer exists.
    const restoreLevel = () => brightness.restoreLevel().catch(noop);
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && restoreLevel());
    return () => {
      subscription.remove();
      restoreLevel();
    };
  }, [brightness]);

  return {percent, raise};
}

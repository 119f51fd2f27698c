import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useQueryClient} from '@tanstack/react-query';
import {useServices} from '../../services/ServicesContext';
import {SENDER_GROUPS} from '../outbox/senders';
import {startOutbox} from '../outbox/startOutbox';
import {startSync} from './startSync';

/** Runs the outbox and the sync while the calling component is mounted. */
export function useBackgroundSync() {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    const outbox = startOutbox(SENDER_GROUPS, {services, queryClient});
    const sync = startSync({services, queryClient, flushOutbox: outbox.flush});
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && sync.scheduleSync());
    return () => {
      subscription.remove();
      sync.stop();
      outbox.stop();
    };
  }, [services, queryClient]);
}

import {useEffect} from 'react';
import {useQueryClient} from '@tanstack/react-query';
import {useServices} from '../../services/ServicesContext';
import {SENDER_GROUPS} from '../outbox/senders';
import {startOutbox} from '../outbox/startOutbox';

/** Runs the outbox while it is mounted. */
export function SyncProvider({children}) {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(() => startOutbox(SENDER_GROUPS, {services, queryClient}).stop, [services, queryClient]);
  return children;
}

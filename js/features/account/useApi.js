import {useMemo} from 'react';
import {useServices} from '../../services/ServicesContext';
import {createSessionApi} from './session';

/** Returns the client that the functions in js/api take. */
export function useApi() {
  const services = useServices();
  return useMemo(() => createSessionApi(services), [services]);
}

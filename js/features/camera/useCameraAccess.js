import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useServices} from '../../services/ServicesContext';

/** Returns {query, wasRefused, requestAccess}. The query's {permission, capabilities} follow the system settings. */
export function useCameraAccess() {
  const {camera, cameraPermission} = useServices();
  const query = useQuery({
    queryKey: ['cameraAccess'],
    queryFn: async () => ({
      permission: await cameraPermission.getStatus(),
      capabilities: await camera.getCapabilities(),
    }),
    gcTime: 0,
  });
  const {refetch} = query;
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refetch());
    return () => subscription.remove();
  }, [refetch]);
  const request = useMutation({mutationFn: () => cameraPermission.requestAccess(), onSettled: () => refetch()});
  return {query, wasRefused: request.data === false, requestAccess: request.mutate};
}

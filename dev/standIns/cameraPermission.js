import {showSnackbar} from '../../js/state/snackbarStore';
import {getDeviceState, setDeviceState, subscribeToDeviceState} from '../deviceState';

export const cameraPermission = {
  getStatus: async () => getDeviceState().cameraPermission,
  async requestAccess() {
    if (getDeviceState().cameraPermission === 'undetermined') {
      setDeviceState({cameraPermission: 'granted'});
    }
    return getDeviceState().cameraPermission === 'granted';
  },
  async openSettings() {
    showSnackbar('A phone opens its settings here. Change the permission of the simulated phone.');
    // The next change stands for the return from the settings, which react-native-web's AppState learns by this event.
    const unsubscribe = subscribeToDeviceState(() => {
      unsubscribe();
      document.dispatchEvent(new Event('visibilitychange'));
    });
  },
};

import {Platform} from 'react-native';
import {check, openSettings, PERMISSIONS, request, RESULTS} from 'react-native-permissions';

const PERMISSION = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
// The library's DENIED means that the permission can still be requested.
const STATUSES = {[RESULTS.GRANTED]: 'granted', [RESULTS.DENIED]: 'undetermined'};

export const cameraPermission = {
  getStatus: async () => STATUSES[await check(PERMISSION)] ?? 'denied',
  requestAccess: async () => (await request(PERMISSION)) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};

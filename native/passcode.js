import {authenticateAsync, getEnrolledLevelAsync, SecurityLevel} from 'expo-local-authentication';

export const passcode = {
  isSet: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateOwner: async (promptMessage) =>
    (await authenticateAsync({promptMessage, disableDeviceFallback: false})).success,
};

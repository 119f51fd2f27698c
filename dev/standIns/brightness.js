import {getDeviceState, setDeviceState} from '../deviceState';

let userLevel = null;

export const brightness = {
  readLevel: async () => getDeviceState().brightness,
  async overrideLevel(level) {
    userLevel ??= getDeviceState().brightness;
    setDeviceState({brightness: level});
  },
  async restoreLevel() {
    if (userLevel !== null) {
      setDeviceState({brightness: userLevel});
      userLevel = null;
    }
  },
};

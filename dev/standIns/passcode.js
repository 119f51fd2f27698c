import {getDeviceState} from '../deviceState';

export const passcode = {
  isSet: async () => getDeviceState().passcode === 'set',
  async authenticateOwner(promptMessage) {
    // eslint-disable-next-line no-alert
    return window.confirm(`${promptMessage}\n\nA phone asks for its passcode here. OK stands for the correct one.`);
  },
};

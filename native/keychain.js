import {ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

const SERVICE = 'app.canthus.session';
const USERNAME = 'session';

export const keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    const options = {service: SERVICE, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};
    if (!(await setGenericPassword(USERNAME, secret, options))) {
      throw new Error(`The keychain did not store the secret of service "${SERVICE}"`);
    }
  },
  async deleteSecret() {
    await resetGenericPassword({service: SERVICE});
  },
};

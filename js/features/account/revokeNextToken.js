import without from 'lodash/without';
import {signOut} from '../../api/account';
import {createApiClient} from '../../api/client';
import {runWithAccountLock} from './accountStore';
import {readCredentials, writeCredentials} from './credentials';

/** Revokes the oldest signed-out token and removes it from the keychain. Resolves to false if there is none. */
export async function revokeNextToken({apiBaseUrl, keychain}) {
  const [token] = (await readCredentials(keychain)).signedOutTokens;
  if (!token) {
    return false;
  }
  try {
    await signOut(createApiClient({baseUrl: apiBaseUrl, getToken: () => token}));
  } catch (error) {
    // Status 401 means that the token is already invalid.
    if (error.status !== 401) {
      throw error;
    }
  }
  await runWithAccountLock(async () => {
    const credentials = await readCredentials(keychain);
    await writeCredentials(keychain, {...credentials, signedOutTokens: without(credentials.signedOutTokens, token)});
  });
  return true;
}

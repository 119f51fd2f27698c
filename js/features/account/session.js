import compact from 'lodash/compact';
import noop from 'lodash/noop';
import {deleteAccount} from '../../api/account';
import {createApiClient} from '../../api/client';
import {createDiscardAllStatement} from '../outbox/outboxRepository';
import {assignOwner, eraseAccountData, readOwner, writeOwner} from './accountData';
import {getOwnerId, runWithAccountLock, useAccountStore} from './accountStore';
import {readCredentialsOrDefault, writeCredentials} from './credentials';

/** Loads the stored session at launch. An unreadable keychain counts as an expired session. */
export async function restoreSession(services) {
  const credentials = await readCredentialsOrDefault(services.keychain);
  let user = await readOwner(services.database);
  // iOS keeps the keychain, but not the database, when the app is reinstalled.
  if (credentials.token && credentials.user.id !== user?.id) {
    user = credentials.user;
    await assignOwner(services, user);
  }
  useAccountStore.setState({user, token: credentials.token});
}

/** Stores session, which may be null, in the keychain, and queues the token that it replaces for revocation. */
async function replaceStoredSession(keychain, session) {
  const {token, signedOutTokens} = await readCredentialsOrDefault(keychain);
  await writeCredentials(keychain, {...session, signedOutTokens: compact([...signedOutTokens, token])});
}

export function startSession(services, {token, user}) {
  return runWithAccountLock(async () => {
    await assignOwner(services, user);
    // If the keychain fails, the store must not keep the previous owner.
    useAccountStore.setState({user, token: null});
    await replaceStoredSession(services.keychain, {token, user});
    useAccountStore.setState({token});
  });
}

async function eraseSession(services) {
  await replaceStoredSession(services.keychain, null);
  await eraseAccountData(services, [createDiscardAllStatement(getOwnerId())]);
  useAccountStore.setState({user: null, token: null});
}

/** Signs out, and erases the account's data and outbox entries from this phone. It needs no connection. */
export function endSession(services) {
  return runWithAccountLock(() => eraseSession(services));
}

/** Deletes the account on the server, then signs out. */
export function deleteCurrentAccount(services) {
  // The lock keeps a 401 on a concurrent request from opening the sign-in screen.
  return runWithAccountLock(async () => {
    await deleteAccount(createSessionApi(services));
    await eraseSession(services);
  });
}

/** Drops refusedToken, unless a newer one has replaced it. The account's data and outbox entries remain. */
export function expireSession({keychain}, refusedToken) {
  return runWithAccountLock(async () => {
    const {token, expiryCount} = useAccountStore.getState();
    if (token === refusedToken) {
      useAccountStore.setState({token: null, expiryCount: expiryCount + 1});
      // A token that stays in the keychain is refused again at the next launch.
      await replaceStoredSession(keychain, null).catch(noop);
    }
  });
}

/** Stores a newer copy of the current user. Any other user is ignored. */
export function saveUser({database}, user) {
  return runWithAccountLock(async () => {
    if (user.id === getOwnerId()) {
      await writeOwner(database, user);
      useAccountStore.setState({user});
    }
  });
}

/** Returns an API client that expires the session on a 401. By default each request sends the current token. */
export function createSessionApi(services, getToken = () => useAccountStore.getState().token) {
  return createApiClient({
    baseUrl: services.apiBaseUrl,
    getToken,
    onUnauthorized: (token) => expireSession(services, token),
  });
}

import noop from 'lodash/noop';
import {deleteAccount, signOut} from '../../api/account';
import {createApiClient} from '../../api/client';
import {createDiscardAllStatement} from '../outbox/outboxRepository';
import {assignOwner, eraseAccountData, readOwner, writeOwner} from './accountData';
import {getOwnerId, runWithAccountLock, useAccountStore} from './accountStore';

/** Loads the stored session at launch. An unreadable keychain counts as an expired session. */
export async function restoreSession(services) {
  const session = JSON.parse(await services.keychain.readSecret().catch(() => null));
  let user = await readOwner(services.database);
  // iOS keeps the keychain, but not the database, when the app is reinstalled.
  if (session && session.user.id !== user?.id) {
    user = session.user;
    await assignOwner(services, user);
  }
  useAccountStore.setState({user, token: session?.token ?? null});
}

export function startSession(services, {token, user}) {
  return runWithAccountLock(async () => {
    await assignOwner(services, user);
    // If the keychain fails, the store must not keep the previous owner.
    useAccountStore.setState({user, token: null});
    await services.keychain.writeSecret(JSON.stringify({token, user}));
    useAccountStore.setState({token});
  });
}

async function eraseSession(services) {
  await services.keychain.deleteSecret();
  await eraseAccountData(services, [createDiscardAllStatement(getOwnerId())]);
  useAccountStore.setState({user: null, token: null});
}

/** Signs out, and erases the account's data and outbox entries from this phone. */
export function endSession(services) {
  return runWithAccountLock(async () => {
    const {token} = useAccountStore.getState();
    await eraseSession(services);
    if (token) {
      // Sign-out has to work offline, so it neither waits for the revocation nor fails with it.
      signOut(createSessionApi(services, () => token)).catch(noop);
    }
  });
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
      await keychain.deleteSecret().catch(noop);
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

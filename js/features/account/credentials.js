/**
 * The JSON secret in the keychain. A missing key has its value in NO_CREDENTIALS.
 *
 * @typedef {object} Credentials
 * @property {string | null} token The token of the current session.
 * @property {object | null} user The user of token.
 * @property {string[]} signedOutTokens Tokens of ended sessions that the server has not revoked yet.
 */

/** @type {Credentials} */
const NO_CREDENTIALS = {token: null, user: null, signedOutTokens: []};

/** @returns {Promise<Credentials>} */
export async function readCredentials(keychain) {
  return {...NO_CREDENTIALS, ...JSON.parse(await keychain.readSecret())};
}

/** Like readCredentials, but an unreadable keychain counts as empty, so that it blocks no launch, sign-in or sign-out. */
export function readCredentialsOrDefault(keychain) {
  return readCredentials(keychain).catch(() => NO_CREDENTIALS);
}

export function writeCredentials(keychain, credentials) {
  const isEmpty = !credentials.token && credentials.signedOutTokens.length === 0;
  return isEmpty ? keychain.deleteSecret() : keychain.writeSecret(JSON.stringify(credentials));
}

const {randomUUID} = require('node:crypto');
const {queryDatabase} = require('./postgres');

const createUniqueEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

/** Returns functions that set up data on a local server. An account is the API's Session: {token, user}. */
function createServerClient({apiUrl, databaseUrl, listMessages}) {
  const runSql = (sql, parameters) => queryDatabase(databaseUrl, sql, parameters);

  /** Resolves to the JSON body. Rejects with an error that has `status` and `code`. */
  async function callApi(method, path, {account, body} = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(account && {Authorization: `Bearer ${account.token}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const {status} = response;
    const result = status === 204 ? null : await response.json();
    if (!response.ok) {
      const error = new Error(`${method} ${path} returned status ${status}: ${JSON.stringify(result)}`);
      throw Object.assign(error, {status, code: result.code});
    }
    return result;
  }

  /** Resolves to the latest code that was mailed to email. */
  async function readMailedCode(email) {
    const message = (await listMessages()).findLast(({to}) => to === email);
    if (!message) {
      throw new Error(`The mail sink has no message to ${email}`);
    }
    return message.code;
  }

  /** Creates an account, or signs in if email already has one. */
  async function createAccount({email = createUniqueEmail(), ...profile} = {}) {
    await callApi('POST', '/auth/codes', {body: {email}});
    const code = await readMailedCode(email);
    return callApi('POST', '/auth/sign-up', {
      body: {email, code, displayName: 'Test Clinician', profession: 'optometrist', country: 'US', ...profile},
    });
  }

  async function createEditor(fields) {
    const {token, user} = await createAccount({displayName: 'Test Editor', profession: 'ophthalmologist', ...fields});
    await runSql("UPDATE users SET role = 'editor' WHERE id = $1", [user.id]);
    return {token, user: {...user, role: 'editor'}};
  }

  return {callApi, createAccount, createEditor, readMailedCode, runSql};
}

module.exports = {createServerClient, createUniqueEmail};

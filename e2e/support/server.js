const {createServerClient, createUniqueEmail} = require('../../dev/servers/serverClient');

/** Returns the address of the Go server, which is also its PUBLIC_URL. */
const getServerUrl = () => process.env.E2E_API_URL;

const client = createServerClient({
  apiUrl: getServerUrl(),
  databaseUrl: process.env.E2E_DATABASE_URL,
  async listMessages() {
    const response = await fetch(`${process.env.PREVIEW_URL}/mailbox`);
    return (await response.json()).messages;
  },
});

/** Waits for the code field, and types the code that was mailed to email. */
async function enterMailedCode(page, email) {
  const codeField = page.getByRole('textbox', {name: 'Six-digit code'});
  await codeField.waitFor();
  await codeField.fill(await client.readMailedCode(email));
  await codeField.waitFor({state: 'detached'});
}

/** Completes the open SignIn screen. */
async function signInThroughForm(page, email) {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Email me a code'}).click();
  await enterMailedCode(page, email);
}

module.exports = {...client, createUniqueEmail, enterMailedCode, getServerUrl, signInThroughForm};

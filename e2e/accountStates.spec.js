const {RESPONSES} = require('../dev/servers/fakeServer');
const {
  breakDatabaseReads,
  callApi,
  captureScreen,
  createAccount,
  createEditor,
  expect,
  getButton,
  getField,
  openApp,
  openAppSignedIn,
  setDeviceState,
  test,
} = require('./support');

async function typeFeedback(page) {
  await getButton(page, 'Send feedback').click();
  await getField(page, 'Your feedback').fill('Please add a toric calculator.');
}

/** Opens Me offline for a new account that has one outbox entry and one draft, and resolves to the account. */
async function openMeWithUnsentWork(page) {
  const account = await createAccount();
  await openAppSignedIn(page, account, '/me', {connection: 'airplane'});
  await typeFeedback(page);
  await getButton(page, 'Send').click();
  await typeFeedback(page);
  await getButton(page, 'Back').click();
  await page.getByText('It will send when you reconnect.').waitFor({state: 'hidden'});
  await getButton(page, /^Profile/).scrollIntoViewIfNeeded();
  return account;
}

test.describe('account states', {tag: '@screenshots'}, () => {
  test('signing in', async ({page}) => {
    await openApp(page, '/me');
    await captureScreen(page, 'me-signed-out');
    await getButton(page, 'Sign in').click();
    await expect(page.getByText('Welcome to Canthus')).toBeVisible();
    await captureScreen(page, 'account-sign-in');

    await setDeviceState(page, {connection: 'airplane'});
    await getField(page, 'Email').fill('name@example.com');
    await expect(page.getByText('Connect to get your code.')).toBeVisible();
    await captureScreen(page, 'account-sign-in-offline');
  });

  test('creating an account', async ({page}) => {
    await openApp(page, '/profile');
    await captureScreen(page, 'account-required');
    await getButton(page, 'Create account').click();
    await captureScreen(page, 'account-create');
    await getButton(page, 'Email me a code').click();
    await expect(page.getByText('Choose your profession.')).toBeVisible();
    await captureScreen(page, 'account-create-errors');

    await getButton(page, /^Country/).click();
    await page.getByRole('searchbox').fill('united');
    await expect(page.getByRole('radio', {name: 'United Kingdom'})).toBeVisible();
    await captureScreen(page, 'account-country');
    await page.getByRole('searchbox').fill('qqq');
    await expect(page.getByText('No country has that name.')).toBeVisible();
    await captureScreen(page, 'account-country-no-match');
  });

  test("an editor's profile and its discard dialog", async ({page}) => {
    await openAppSignedIn(page, await createEditor({displayName: 'Test Editor With A Long Family Name'}), '/me');
    await captureScreen(page, 'me-editor');
    await getButton(page, /^Profile/).click();
    await getField(page, 'Display name').fill('Renamed Editor');
    await captureScreen(page, 'account-profile');
    await getButton(page, 'Back').click();
    await expect(page.getByText('Discard your changes?')).toBeVisible();
    await captureScreen(page, 'account-profile-discard');
  });

  test('the sign-out and deletion dialogs', async ({page}) => {
    await openMeWithUnsentWork(page);
    await captureScreen(page, 'me-offline');
    await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
    await captureScreen(page, 'me-settings');
    await getButton(page, 'Sign out').click();
    await expect(page.getByText('Sign out with unsent work?')).toBeVisible();
    await captureScreen(page, 'account-sign-out');
    await getButton(page, 'Cancel').click();

    await getButton(page, 'Delete account').click();
    await getButton(page, 'Delete').click();
    await expect(page.getByRole('alert')).toContainText('could not be reached');
    await captureScreen(page, 'account-delete-failed');
  });

  test('an expired session', async ({page}) => {
    const account = await openMeWithUnsentWork(page);
    await callApi('POST', '/auth/sign-out', {account});
    await setDeviceState(page, {connection: 'cellular'});
    await getField(page, 'Email').fill('other@example.com');
    await expect(page.getByText('erases the drafts of')).toBeVisible();
    await captureScreen(page, 'account-expired');
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await captureScreen(page, 'me-expired');
    await getButton(page, /^Unsent changes/).click();
    await expect(page.getByText('These send when you sign in.')).toBeVisible();
    await captureScreen(page, 'me-outbox-expired');
  });

  test('unsent changes', async ({page}) => {
    const {status, body} = RESPONSES.duplicateId;
    await page.route('**/api/feedback', (route) => route.fulfill({status, json: body}));
    await openMeWithUnsentWork(page);
    await getButton(page, /^Unsent changes/).click();
    await expect(page.getByText('Queued')).toBeVisible();
    await captureScreen(page, 'me-outbox');
    await setDeviceState(page, {connection: 'cellular'});
    await expect(page.getByText(body.message)).toBeVisible();
    await captureScreen(page, 'me-outbox-failed');
    await getButton(page, 'Discard').click();
    await captureScreen(page, 'me-outbox-discard');
    await getButton(page.getByRole('dialog'), 'Discard').click();
    await expect(page.getByText('Nothing is waiting')).toBeVisible();
    await captureScreen(page, 'me-outbox-empty');
  });

  test('storage', async ({page}) => {
    await openApp(page, '/storage');
    await expect(page.getByText('Stored by Canthus')).toBeVisible();
    await captureScreen(page, 'me-storage');
  });

  test('the skeleton of storage', async ({page}) => {
    await openApp(page, '/me');
    await breakDatabaseReads(page, 'page_count', 'hang');
    await getButton(page, 'Storage').click();
    await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
    await captureScreen(page, 'me-storage-loading');
  });

  test('about and licenses', async ({page}) => {
    await openApp(page, '/about');
    await captureScreen(page, 'me-about');
    await getButton(page, 'Open-source licenses').click();
    await captureScreen(page, 'me-licenses');
    await getButton(page, /^@expo-google-fonts\/inter/).click();
    await expect(page.getByText(/SIL Open Font License/)).toBeVisible();
    await captureScreen(page, 'me-license-text');
  });
});

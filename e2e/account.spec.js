const {RESPONSES} = require('../dev/servers/fakeServer');
const {
  callApi,
  captureScreen,
  createAccount,
  createEditor,
  createUniqueEmail,
  enterMailedCode,
  expect,
  openApp,
  openAppSignedIn,
  readMailedCode,
  restartApp,
  runSql,
  setDeviceState,
  signInThroughForm,
  test,
} = require('./support');

const ARTICLE_PATH = '/item/acute-retinal-necrosis';

const getButton = (scope, name) => scope.getByRole('button', {name, exact: true});
const getField = (page, name) => page.getByRole('textbox', {name});

async function bookmarkArticleAndOpenMe(page) {
  await getButton(page, 'Bookmark').click();
  await getButton(page, 'Remove bookmark').waitFor();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Me', exact: true}).click();
}

test('a new account carries a bookmark to a second phone', async ({page, secondPage}) => {
  const email = createUniqueEmail();
  await openApp(page, ARTICLE_PATH);
  await bookmarkArticleAndOpenMe(page);
  await captureScreen(page, 'me-signed-out');
  await getButton(page, 'Create account').click();
  await getButton(page, 'Email me a code').click();
  await expect(page.getByText('Choose your profession.')).toBeVisible();
  await captureScreen(page, 'account-create-errors');

  await getField(page, 'Email').fill(` ${email.toUpperCase()} `);
  await getField(page, 'Display name').fill('Test Resident');
  await page.getByRole('radio', {name: 'Resident'}).click();
  await getButton(page, /^Country/).click();
  await page.getByRole('searchbox').fill('united');
  await captureScreen(page, 'account-country');
  await page.getByRole('radio', {name: 'United Kingdom'}).click();
  await captureScreen(page, 'account-create');
  await getButton(page, 'Email me a code').click();
  await enterMailedCode(page, email);
  await expect(page.getByText('Resident · United Kingdom')).toBeVisible();

  await openApp(secondPage, '/me');
  await getButton(secondPage, 'Sign in').click();
  await captureScreen(secondPage, 'account-sign-in');
  await signInThroughForm(secondPage, email);
  await getButton(secondPage, /^Bookmarks/).click();
  await expect(getButton(secondPage, /^Acute retinal necrosis/)).toBeVisible();
});

test('a deleted account loses its data and its token, and cannot sign in', async ({page}) => {
  const account = await createAccount();
  await openAppSignedIn(page, account, ARTICLE_PATH);
  await bookmarkArticleAndOpenMe(page);

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'account-delete');
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(callApi('GET', '/me', {account})).rejects.toMatchObject({status: 401});
  await getButton(page, /^Bookmarks/).click();
  await expect(page.getByText('No bookmarks yet').last()).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign in').click();
  await signInThroughForm(page, account.user.email);
  await expect(page.getByText('No account uses this email.')).toBeVisible();
  await captureScreen(page, 'account-not-found');
});

test('signing in with an unknown email creates the account with the same code', async ({page}) => {
  const email = createUniqueEmail();
  await openApp(page, '/profile');
  await captureScreen(page, 'account-required');
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await getField(page, 'Six-digit code').waitFor();
  await getField(page, 'Six-digit code').fill((await readMailedCode(email)) === '123456' ? '654321' : '123456');
  await expect(page.getByText('That code is not right.')).toBeVisible();
  await captureScreen(page, 'account-wrong-code');
  await getButton(page, 'Send a new code').click();
  await page.getByText('We sent a new code.').waitFor();
  await enterMailedCode(page, email);

  await getField(page, 'Display name').fill('Test Student');
  await page.getByRole('radio', {name: 'Student'}).click();
  await getButton(page, /^Country/).click();
  await page.getByRole('radio', {name: 'Albania'}).click();
  await getButton(page, 'Create account').click();

  await expect(page.getByText(/^Member · Joined/)).toBeVisible();
});

test('a refused token leads to sign-in and back to the typed profile', async ({page}) => {
  const account = await createEditor();
  await openAppSignedIn(page, account, '/profile');
  await getField(page, 'Display name').fill('Renamed Editor');
  await captureScreen(page, 'account-profile');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await page.route('**/api/me', (route) =>
    route.continue({headers: {...route.request().headers(), authorization: 'Bearer expired'}}),
  );

  await getButton(page, 'Save').click();
  await expect(getField(page, 'Email')).toHaveValue(account.user.email);
  await captureScreen(page, 'account-expired');
  await page.unrouteAll();
  await signInThroughForm(page, account.user.email);
  await expect(getField(page, 'Display name')).toHaveValue('Renamed Editor');
  await getButton(page, 'Save').click();

  await page.getByRole('tab', {name: 'Me', exact: true}).click();
  await expect(getButton(page, 'Profile: Renamed Editor')).toBeVisible();
  await captureScreen(page, 'me-editor');
});

test('sign-out asks about unsent changes, and the next account gets none of them', async ({page}) => {
  const [account, nextAccount] = await Promise.all([createAccount(), createAccount()]);
  await openAppSignedIn(page, account, ARTICLE_PATH, {connection: 'airplane'});
  await bookmarkArticleAndOpenMe(page);
  await expect(page.getByText('1 is waiting to send')).toBeVisible();
  await captureScreen(page, 'me-offline');

  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 change has not reached your account.')).toBeVisible();
  await captureScreen(page, 'account-sign-out');
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Sign in').click();
  await setDeviceState(page, {connection: 'cellular'});
  await Promise.all([page.waitForResponse(/\/api\/runs/), signInThroughForm(page, nextAccount.user.email)]);

  await getButton(page, /^Bookmarks/).click();
  await expect(page.getByText('No bookmarks yet').last()).toBeVisible();
  expect((await callApi('GET', '/bookmarks', {account: nextAccount})).items).toEqual([]);
});

test('feedback written offline without an account survives a restart and a refusal', async ({page}) => {
  const text = `Please add a toric calculator. Reply to ${createUniqueEmail()}`;
  await openApp(page, '/me', {connection: 'airplane'});
  await getButton(page, 'Send feedback').click();
  await getField(page, 'Your feedback').fill(text);
  await getButton(page, 'Back').click();
  await getButton(page, 'Send feedback').click();
  await expect(getField(page, 'Your feedback')).toHaveValue(text);
  await captureScreen(page, 'me-feedback');
  await getButton(page, 'Send').click();
  await getButton(page, 'Send feedback').click();
  await expect(getField(page, 'Your feedback')).toBeEmpty();

  await restartApp(page, '/outbox');
  await expect(page.getByText('Queued')).toBeVisible();
  await captureScreen(page, 'me-outbox');
  const {status, body} = RESPONSES.duplicateId;
  await page.route('**/api/feedback', (route) => route.fulfill({status, json: body}), {times: 1});
  await setDeviceState(page, {connection: 'cellular'});
  await expect(page.getByText(body.message)).toBeVisible();
  await captureScreen(page, 'me-outbox-failed');
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  await captureScreen(page, 'me-outbox-empty');
  expect(await runSql('SELECT user_id, app_version FROM feedback_messages WHERE text = $1', [text])).toEqual([
    {user_id: null, app_version: expect.stringMatching(/^\d+\.\d+\.\d+/)},
  ]);
});

test('Me shows the storage in use, the provenance of the content and the licenses', async ({page}) => {
  await openApp(page, '/me');
  await getButton(page, 'Storage').click();
  await expect(page.getByText(/^[\d.]+ MB$/).first()).toBeVisible();
  await captureScreen(page, 'me-storage');
  await getButton(page, 'Back').click();

  await getButton(page, 'About Canthus').click();
  await expect(page.getByText(/^Model-written/)).toBeVisible();
  await captureScreen(page, 'me-about');
  await getButton(page, 'Open-source licenses').click();
  await captureScreen(page, 'me-licenses');
  await getButton(page, /^@expo-google-fonts\/inter/).click();
  await expect(page.getByText(/SIL Open Font License/)).toBeVisible();
  await captureScreen(page, 'me-license-text');
});

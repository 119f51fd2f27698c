const {
  callApi,
  captureScreen,
  createAccount,
  createUniqueEmail,
  enterMailedCode,
  expect,
  getButton,
  getField,
  getHeading,
  openApp,
  openAppSignedIn,
  readMailedCode,
  runSql,
  setDeviceState,
  signInThroughForm,
  test,
} = require('./support');

const ARTICLE_PATH = '/item/acute-retinal-necrosis';

const openMeTab = (page) => page.getByRole('tab', {name: 'Me', exact: true}).click();

async function bookmarkArticleAndOpenMe(page) {
  await getButton(page, 'Bookmark').click();
  await getButton(page, 'Remove bookmark').waitFor();
  await getButton(page, 'Back').click();
  await openMeTab(page);
}

async function fillProfile(page) {
  await getField(page, 'Display name').fill('Test Resident');
  await page.getByRole('radio', {name: 'Resident'}).click();
  await getButton(page, /^Country/).click();
  await page.getByRole('searchbox').fill('united');
  await page.getByRole('radio', {name: 'United Kingdom'}).click();
}

/** Revokes the token of an offline phone, and reconnects it so that its next request gets a 401. */
async function expireSession(page, account) {
  await callApi('POST', '/auth/sign-out', {account});
  await setDeviceState(page, {connection: 'cellular'});
  await expect(getField(page, 'Email')).toHaveValue(account.user.email);
}

test('a new account carries a bookmark to a second phone', async ({page, secondPage}) => {
  const email = createUniqueEmail();
  await openApp(page, ARTICLE_PATH);
  await bookmarkArticleAndOpenMe(page);

  await getButton(page, 'Create account').click();
  await getField(page, 'Email').fill(email);
  await fillProfile(page);
  await getButton(page, 'Email me a code').click();
  await Promise.all([page.waitForResponse(/\/api\/bookmark/), enterMailedCode(page, email)]);

  await openAppSignedIn(secondPage, await createAccount({email}), '/bookmarks');
  await expect(getButton(secondPage, /^Acute retinal necrosis/)).toBeVisible();
});

test('signing in with an unknown email creates the account with the same code', async ({page}) => {
  await openApp(page, '/profile');
  await getButton(page, 'Sign in').click();
  await signInThroughForm(page, createUniqueEmail());
  await captureScreen(page, 'account-not-found');

  await fillProfile(page);
  await getButton(page, 'Create account').click();

  await expect(page.getByText(/^Member · Joined/)).toBeVisible();
});

test('a new code signs in after a wrong one', async ({page}) => {
  const {email} = (await createAccount()).user;
  await openApp(page, '/me');
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await getField(page, 'Six-digit code').waitFor();
  await getField(page, 'Six-digit code').fill((await readMailedCode(email)) === '123456' ? '654321' : '123456');
  await expect(page.getByText('That code is not right.')).toBeVisible();
  await captureScreen(page, 'account-wrong-code');

  await getButton(page, 'Send a new code').click();
  await page.getByText('We sent a new code.').waitFor();
  await captureScreen(page, 'account-code');
  await enterMailedCode(page, email);

  await expect(getButton(page, 'Profile: Test Clinician')).toBeVisible();
});

test('a refused token leads to sign-in and back to the typed profile', async ({page}) => {
  const account = await createAccount();
  await openAppSignedIn(page, account, '/profile', {connection: 'airplane'});
  await getField(page, 'Display name').fill('Renamed Clinician');
  await expireSession(page, account);

  await signInThroughForm(page, account.user.email);
  await getButton(page, 'Save').click();

  await openMeTab(page);
  await expect(getButton(page, 'Profile: Renamed Clinician')).toBeVisible();
});

test('another account that signs in after an expiry does not see the typed text', async ({page}) => {
  const [account, nextAccount] = await Promise.all([createAccount(), createAccount()]);
  await openAppSignedIn(page, account, '/feedback', {connection: 'airplane'});
  await getField(page, 'Your feedback').fill('Text of the first account');
  await expireSession(page, account);

  await signInThroughForm(page, nextAccount.user.email);

  await openMeTab(page);
  await getButton(page, 'Send feedback').click();
  await expect(getField(page, 'Your feedback')).toBeEmpty();
});

test('the next account gets none of the unsent changes that a sign-out discarded', async ({page}) => {
  const [account, nextAccount] = await Promise.all([createAccount(), createAccount()]);
  await openAppSignedIn(page, account, ARTICLE_PATH, {connection: 'airplane'});
  await bookmarkArticleAndOpenMe(page);

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Sign in').click();
  await setDeviceState(page, {connection: 'cellular'});
  await Promise.all([page.waitForResponse(/\/api\/runs/), signInThroughForm(page, nextAccount.user.email)]);

  await getButton(page, /^Bookmarks/).click();
  await expect(getHeading(page, 'No bookmarks yet')).toBeVisible();
  expect((await callApi('GET', '/bookmarks', {account: nextAccount})).items).toEqual([]);
});

test('the token of an offline sign-out is revoked on reconnect', async ({page}) => {
  const account = await createAccount();
  await openAppSignedIn(page, account, '/me', {connection: 'airplane'});
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in').waitFor();

  await Promise.all([page.waitForResponse(/\/api\/auth\/sign-out/), setDeviceState(page, {connection: 'cellular'})]);

  await expect(callApi('GET', '/me', {account})).rejects.toMatchObject({status: 401});
});

test('feedback written offline without an account is sent on reconnect', async ({page}) => {
  const text = `Please add a toric calculator. Reply to ${createUniqueEmail()}`;
  await openApp(page, '/feedback', {connection: 'airplane'});
  await getField(page, 'Your feedback').fill(text);
  await captureScreen(page, 'me-feedback');
  await getButton(page, 'Send').click();
  await page.getByText('It will send when you reconnect.').waitFor();

  await Promise.all([page.waitForResponse(/\/api\/feedback/), setDeviceState(page, {connection: 'cellular'})]);

  expect(await runSql('SELECT user_id, app_version FROM feedback_messages WHERE text = $1', [text])).toEqual([
    {user_id: null, app_version: expect.stringMatching(/^\d+\.\d+\.\d+/)},
  ]);
});

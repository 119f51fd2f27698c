const {randomUUID} = require('node:crypto');
const {openAsBlob} = require('node:fs');
const {
  callApi,
  captureScreen,
  createAccount,
  createEditor,
  expect,
  getArticle,
  openApp,
  openAppSignedIn,
  restartApp,
  setDeviceState,
  syncNow,
  test,
} = require('./support');

const FIRST_SYNC_TIMEOUT_MS = 60_000;

async function searchFromHome(page, query) {
  await page.getByRole('tab', {name: 'Home'}).click();
  await page.getByRole('button', {name: 'Search', exact: true}).click();
  await page.getByRole('searchbox').fill(query);
}

async function uploadImage(editor) {
  const body = new FormData();
  body.append('file', await openAsBlob('assets/icon.png'), 'icon.png');
  return (await callApi('POST', '/editor/images', {account: editor, body})).key;
}

test('after the first sync on Wi-Fi, search works in airplane mode', async ({page}) => {
  await openApp(page, '/me', {connection: 'wifi'});
  await expect(page.getByText('Up to date')).toBeVisible({timeout: FIRST_SYNC_TIMEOUT_MS});
  await captureScreen(page, 'me-synced');

  await setDeviceState(page, {connection: 'airplane'});
  await searchFromHome(page, 'uveitis');

  await expect(page.getByText('Offline results')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Wiki'})).toBeVisible();
  await expect(page.getByRole('button', {name: /^Anterior uveitis/}).first()).toBeVisible();
});

test('an item that is published, changed and withdrawn on the server follows in the app', async ({page}) => {
  const editor = await createEditor();
  const itemId = `sample-${randomUUID()}`;
  const draft = {kind: 'term', title: 'Sync sample', summary: 'A sample.', aliases: [], tags: [], details: {}};
  const publishItem = (baseVersion, bodyMd) =>
    callApi('PUT', `/editor/items/${itemId}`, {account: editor, body: {...draft, baseVersion, bodyMd}});
  await publishItem(0, 'First version.');
  await openApp(page, `/item/${itemId}`, {connection: 'wifi'});
  const article = getArticle(page, draft.title);
  await expect(article.getByText('First version.')).toBeVisible({timeout: FIRST_SYNC_TIMEOUT_MS});

  await publishItem(1, `Second version.\n\n![Sample picture](${await uploadImage(editor)})`);
  await syncNow(page);
  await setDeviceState(page, {connection: 'airplane'});
  await restartApp(page, `/item/${itemId}`);
  await expect(article.getByText('Second version.')).toBeVisible();
  await expect(article.locator('img')).toHaveAttribute('src', /^data:image\/\w+;base64,.{100}/);

  await callApi('POST', `/editor/items/${itemId}/withdraw`, {account: editor, body: {baseVersion: 2}});
  await setDeviceState(page, {connection: 'wifi'});
  await expect(page.getByTitle(draft.title)).toHaveCount(0);
});

test('a captive portal leaves the local copy searchable until a sync succeeds', async ({page}) => {
  await page.route('**/api/sync*', (route) => route.fulfill({contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>'}));
  await openApp(page, '/me', {connection: 'wifi'});
  await expect(page.getByText('Sync failed')).toBeVisible();
  await captureScreen(page, 'me-sync-failed');
  await searchFromHome(page, 'uveitis');
  await expect(page.getByText('Offline results')).toBeVisible();
  await expect(page.getByRole('button', {name: /^Anterior uveitis/}).first()).toBeVisible();

  await page.unrouteAll();
  await setDeviceState(page, {connection: 'cellular'});

  await expect(page.getByText('Offline results')).toBeHidden({timeout: FIRST_SYNC_TIMEOUT_MS});
});

test('a result saved on one phone is deleted from another', async ({page, secondPage}) => {
  const account = await createAccount();
  const countRuns = async () => (await callApi('GET', '/runs', {account})).items.length;
  await openAppSignedIn(page, account, '/calculator/ocularTraumaScore');
  await page.getByRole('radio', {name: '20/200–20/50'}).click();
  await page.getByRole('button', {name: 'Save to history'}).click();
  await expect.poll(countRuns).toBe(1);

  await openAppSignedIn(secondPage, account, '/history');
  await secondPage.getByRole('button', {name: /^Ocular trauma score Category 4/}).click();
  await secondPage.getByRole('button', {name: 'Delete result'}).click();
  await expect.poll(countRuns).toBe(0);

  await restartApp(page, '/history');
  await expect(page.getByText('No saved results yet')).toBeVisible();
});

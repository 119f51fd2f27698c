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

function publishItem(editor, bodyMd) {
  const draft = {kind: 'term', title: 'Sync sample', summary: 'A sample.', aliases: [], tags: [], details: {}, bodyMd};
  return callApi('PUT', `/editor/items/sample-${randomUUID()}`, {account: editor, body: {...draft, baseVersion: 0}});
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

test('an item and its picture that were published on the server open offline', async ({page}) => {
  const editor = await createEditor();
  const item = await publishItem(editor, `![Sample picture](${await uploadImage(editor)})`);
  await openApp(page, '/me', {connection: 'wifi'});
  await page.getByText('Up to date').waitFor({timeout: FIRST_SYNC_TIMEOUT_MS});

  await setDeviceState(page, {connection: 'airplane'});
  await restartApp(page, `/item/${item.id}`);

  await expect(getArticle(page, item.title).locator('img')).toHaveAttribute('src', /^data:image\/\w+;base64,.{100}/);
});

test('an open article closes when a sync withdraws its item', async ({page}) => {
  const editor = await createEditor();
  const item = await publishItem(editor, 'First version.');
  await openApp(page, `/item/${item.id}`, {connection: 'wifi'});
  await page.getByTitle(item.title).waitFor({timeout: FIRST_SYNC_TIMEOUT_MS});
  await setDeviceState(page, {connection: 'airplane'});
  await restartApp(page, `/item/${item.id}`);
  await page.getByTitle(item.title).waitFor();

  await callApi('POST', `/editor/items/${item.id}/withdraw`, {account: editor, body: {baseVersion: item.version}});
  await setDeviceState(page, {connection: 'wifi'});

  await expect(page.getByTitle(item.title)).toHaveCount(0);
});

test('shows a sync in progress', {tag: '@screenshots'}, async ({page}) => {
  await page.route('**/api/sync*', () => {});

  await openApp(page, '/me', {connection: 'wifi'});

  await expect(page.getByText('Syncing')).toBeVisible();
  await captureScreen(page, 'me-syncing');
});

test('reports a partial sync when a picture cannot be downloaded', {tag: '@screenshots'}, async ({page}) => {
  const editor = await createEditor();
  await publishItem(editor, `![Sample picture](${await uploadImage(editor)})`);
  await page.route('**/api/images/*', (route) => route.abort());

  await openApp(page, '/me', {connection: 'wifi'});

  await expect(page.getByText('Partly synced')).toBeVisible({timeout: FIRST_SYNC_TIMEOUT_MS});
  await captureScreen(page, 'me-partly-synced');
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

const noop = require('lodash/noop');
const {seedDirectory} = require('../dev/demo/seedDirectory');
const {
  callApi,
  captureScreen,
  createAccount,
  createEditor,
  expect,
  getButton,
  getField,
  getHeading,
  openApp,
  openAppSignedIn,
  runSql,
  test,
} = require('./support');

const ENTRY = {name: 'A Test Practice', region: 'Leeds', specialty: 'uveitis', contactUrl: 'tel:+441134960123'};

/** Resolves to a new account whose entry has received an editor's decision. */
async function createDecidedEntry(decision) {
  const [account, editor] = await Promise.all([createAccount(), createEditor()]);
  const {id, version} = await callApi('PUT', '/me/directory-entry', {account, body: ENTRY});
  await callApi('POST', `/editor/directory/${id}/decision`, {account: editor, body: {...decision, version}});
  return account;
}

test('the directory filters its entries by specialty and region', async ({page}) => {
  await seedDirectory({callApi, createAccount, runSql, editor: await createEditor()});
  const entries = page.getByRole('link', {name: /^Sample/});
  await openAppSignedIn(page, await createAccount(), '/directory');
  await expect(entries).toHaveCount(6);
  await captureScreen(page, 'directory');

  await page.getByRole('radio', {name: 'Retina'}).click();
  await page.getByRole('searchbox').fill('portland');

  await expect(entries).toHaveText([/Sample Retina Associates/]);
});

test('a new entry waits for approval once the server accepts its contact', async ({page}) => {
  await openAppSignedIn(page, await createAccount(), '/directory');
  await getButton(page, /^List your practice/).click();
  await getField(page, 'Practice or clinician name').fill('A Pending Practice');
  await getField(page, 'Region').fill('Leeds, United Kingdom');
  await getField(page, 'Contact').fill('ftp://example.com');
  await page.getByRole('radio', {name: 'Uveitis'}).click();
  await getButton(page, 'Send for approval').click();
  await expect(page.getByRole('alert')).toContainText('Enter an https website');
  await captureScreen(page, 'directory-entry-invalid');

  await getField(page, 'Contact').fill('+44 (0)113 496 0123');
  await getButton(page, 'Send for approval').click();

  await expect(getButton(page, /Waiting for approval/)).toBeVisible();
});

test('a withdrawn entry leaves the directory', async ({page}) => {
  const account = await createDecidedEntry({state: 'listed'});
  const listedEntry = page.getByRole('link', {name: /^A Test Practice/});
  await openAppSignedIn(page, account, '/directory');
  await listedEntry.waitFor();

  await getButton(page, /^Your directory entry/).click();
  await captureScreen(page, 'directory-entry-listed');
  await getButton(page, 'Withdraw from the directory').click();
  await captureScreen(page, 'directory-withdraw');
  await getButton(page, 'Withdraw').click();

  await expect(getButton(page, /^List your practice/)).toBeVisible();
  await expect(listedEntry).toBeHidden();
});

test.describe('directory states', {tag: '@screenshots'}, () => {
  test('signed out', async ({page}) => {
    await openApp(page, '/directory');
    await expect(page.getByText('is for signed-in members')).toBeVisible();
    await captureScreen(page, 'directory-signed-out');
  });

  test('an entry that waits for approval', async ({page}) => {
    const account = await createAccount();
    await callApi('PUT', '/me/directory-entry', {account, body: ENTRY});
    await openAppSignedIn(page, account, '/directory-entry');
    await expect(page.getByText('Waiting for approval')).toBeVisible();
    await captureScreen(page, 'directory-entry-pending');
  });

  test('an entry that an editor did not list', async ({page}) => {
    const account = await createDecidedEntry({state: 'removed', note: 'Please give the city and the country.'});
    await openAppSignedIn(page, account, '/directory-entry');
    await expect(page.getByText('Please give the city and the country.')).toBeVisible();
    await captureScreen(page, 'directory-entry-removed');
  });

  test('loading', async ({page}) => {
    await page.route('**/api/directory*', noop);
    await openAppSignedIn(page, await createAccount(), '/directory');
    await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
    await captureScreen(page, 'directory-loading');
  });

  test('offline', async ({page}) => {
    await openAppSignedIn(page, await createAccount(), '/directory', {connection: 'airplane'});
    await expect(getHeading(page, 'You’re offline')).toBeVisible();
    await captureScreen(page, 'directory-offline');
  });

  test('no entries', async ({page}) => {
    await page.route('**/api/directory*', (route) => route.fulfill({json: {items: [], cursor: '', hasMore: false}}));
    await openAppSignedIn(page, await createAccount(), '/directory');
    await expect(page.getByText('No one is listed yet')).toBeVisible();
    await captureScreen(page, 'directory-empty');
    await page.getByRole('searchbox').fill('Antarctica');
    await expect(page.getByText('No matching entries')).toBeVisible();
    await captureScreen(page, 'directory-no-match');
  });
});

const {breakDatabaseReads, captureScreen, expect, openApp, restoreDatabase, test} = require('./support');

const SNAPSHOT_URL_PATTERN = /\/[\da-f]+\.json$/;

test('the first launch shows its progress until the reference is stored', async ({page}) => {
  await page.route(SNAPSHOT_URL_PATTERN, () => {});

  await page.goto('/');

  await expect(page.getByText('Getting your reference ready')).toBeVisible();
  await captureScreen(page, 'launch');
});

test('a failed first launch succeeds after Retry', async ({page}) => {
  await page.route(SNAPSHOT_URL_PATTERN, (route) => route.abort(), {times: 1});
  await openApp(page, '/', {skipsFirstLaunch: false});
  await captureScreen(page, 'launch-failed');

  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByText('Ready offline')).toBeVisible({timeout: 60_000});
});

test('a list shows a skeleton while it loads', async ({page}) => {
  await openApp(page, '/reference');
  await breakDatabaseReads(page, 'WHERE kind = ?', 'hang');

  await page.getByRole('button', {name: /^Drugs/}).click();

  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(page, 'list-loading');
});

test('a list that could not be read appears after Retry', async ({page}) => {
  await openApp(page, '/reference');
  await breakDatabaseReads(page, 'WHERE kind = ?', 'reject');
  await page.getByRole('button', {name: /^Patient pages/}).click();
  await expect(page.getByRole('heading', {name: 'Something went wrong'})).toBeVisible();
  await captureScreen(page, 'list-failed');
  await restoreDatabase(page);

  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByRole('button', {name: /^Blepharitis/})).toBeVisible();
  await captureScreen(page, 'library-patient-pages');
});

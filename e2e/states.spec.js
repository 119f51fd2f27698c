const {captureScreen, expect, openApp, test} = require('./support');

const SNAPSHOT_URL_PATTERN = /\/[\da-f]+\.json$/;

// Makes the reads of a list hang or fail, until restoreListReads is called.
function breakListReads(page, failureName) {
  return page.evaluate((name) => {
    const {database} = window.preview.services;
    const {queryRows} = database;
    const failures = {
      hang: () => new Promise(() => {}),
      reject: () => Promise.reject(new Error('disk I/O error')),
    };
    database.queryRows = (sql, parameters) =>
      sql.includes('WHERE kind = ?') ? failures[name]() : queryRows(sql, parameters);
    window.restoreListReads = () => Object.assign(database, {queryRows});
  }, failureName);
}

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
  await breakListReads(page, 'hang');

  await page.getByRole('button', {name: /^Drugs/}).click();

  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(page, 'list-loading');
});

test('a list that could not be read appears after Retry', async ({page}) => {
  await openApp(page, '/reference');
  await breakListReads(page, 'reject');
  await page.getByRole('button', {name: /^Patient pages/}).click();
  await expect(page.getByRole('heading', {name: 'Something went wrong'})).toBeVisible();
  await captureScreen(page, 'list-failed');
  await page.evaluate(() => window.restoreListReads());

  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByRole('button', {name: /^Blepharitis/})).toBeVisible();
  await captureScreen(page, 'library-patient-pages');
});

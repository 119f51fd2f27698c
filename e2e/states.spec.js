const {breakDatabaseReads, captureScreen, expect, openApp, restoreDatabase, test} = require('./support');

const SNAPSHOT_URL_PATTERN = /\/[\da-f]+\.json$/;

// React logs each error that a boundary catches, and a console error fails a test.
function silenceConsoleErrors(page) {
  return page.evaluate(() => {
    console.error = () => {};
  });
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

test('a list shows a skeleton while it loads', {tag: '@screenshots'}, async ({page}) => {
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

test('Back leaves a screen that has crashed', async ({page}) => {
  await openApp(page, '/reference');
  await silenceConsoleErrors(page);
  await page.evaluate(() =>
    window.preview.services.database.executeBatch([["UPDATE content_item SET details = 'null' WHERE kind = 'drug'"]]),
  );
  await page.getByRole('button', {name: /^Drugs/}).click();
  await page.getByRole('heading', {name: 'Something went wrong'}).waitFor();
  await captureScreen(page, 'screen-crashed');

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page.getByRole('button', {name: /^Wiki/})).toBeVisible();
});

test('offers Retry when the navigator has crashed', {tag: '@screenshots'}, async ({page}) => {
  await openApp(page);
  await silenceConsoleErrors(page);
  await page.evaluate(() => {
    window.preview.services.linking = {config: {unknownKey: true}};
  });

  // A change of theme renders the navigator again.
  await page.emulateMedia({colorScheme: 'dark'});

  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'app-crashed');
});

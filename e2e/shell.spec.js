const {captureScreen, expect, openApp, restartApp, test} = require('./support');

test('the empty history leads to the calculators', async ({page}) => {
  await openApp(page, '/history');
  await captureScreen(page, 'history-empty');

  await page.getByRole('button', {name: 'Open a calculator'}).click();

  await expect(page.getByRole('button', {name: /^Ocular trauma score/})).toBeVisible();
  await captureScreen(page, 'tools');
});

test('the empty bookmark list leads to the reference', async ({page}) => {
  await openApp(page, '/bookmarks');
  await captureScreen(page, 'bookmarks-empty');

  await page.getByRole('button', {name: 'Browse the reference'}).click();

  await expect(page.getByRole('button', {name: /^Wiki/})).toBeVisible();
  await captureScreen(page, 'reference');
});

test('the chosen appearance survives a restart', async ({page}) => {
  await openApp(page, '/me');
  await page.getByRole('radio', {name: 'Dark'}).click();

  await restartApp(page, '/me');

  await expect(page.getByRole('heading', {name: 'Me', exact: true})).toHaveCSS('color', 'rgb(230, 240, 240)');
});

const {captureScreen, expect, getArticle, openApp, setDeviceState, test} = require('./support');

test('finds wiki results under the offline banner in airplane mode', async ({page}) => {
  await openApp(page, '/', {skipsFirstLaunch: false});
  await captureScreen(page, 'home-first-launch');
  await setDeviceState(page, {connection: 'airplane'});

  await page.getByRole('button', {name: 'Search'}).click();
  await page.getByRole('searchbox').fill('uveitis');

  await expect(page.getByText('Offline results')).toBeVisible();
  await expect(page.getByRole('heading').first()).toHaveText('Wiki');
  await expect(page.getByRole('button', {name: /^Anterior uveitis/}).first()).toBeVisible();
  await captureScreen(page, 'search-offline');
});

test('names the corrected spelling of a misspelled query', async ({page}) => {
  await openApp(page, '/search');

  await page.getByRole('searchbox').fill('retnal necrosis');

  await expect(page.getByText('Showing results for retinal necrosis')).toBeVisible();
  await captureScreen(page, 'search-corrected');
});

test('a filter chip limits the results to one kind', async ({page}) => {
  await openApp(page, '/search');
  await page.getByRole('searchbox').fill('uveitis');

  await page.getByRole('radio', {name: /^Drugs \d+/}).click();

  await expect(page.getByRole('heading')).toHaveText(['Drugs']);
  await captureScreen(page, 'search-filtered');
});

test('says when nothing matches', async ({page}) => {
  await openApp(page, '/search');

  await page.getByRole('searchbox').fill('"qqxz*');

  await expect(page.getByRole('heading', {name: 'No results for “"qqxz*”'})).toBeVisible();
  await captureScreen(page, 'search-empty');
});

test('offers a query again after one of its results was opened', async ({page}) => {
  await openApp(page, '/search');
  await page.getByRole('searchbox').fill('ARN');
  await page
    .getByRole('button', {name: /^Acute retinal necrosis/})
    .first()
    .click();
  await expect(getArticle(page, 'Acute retinal necrosis').getByRole('heading', {name: 'Do now'})).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Clear text'}).click();

  await expect(page.getByRole('button', {name: 'ARN'})).toBeVisible();
  await captureScreen(page, 'search-recent');
});

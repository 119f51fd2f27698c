const noop = require('lodash/noop');
const {seedFeeds} = require('../dev/demo/seedFeeds');
const {callApi, captureScreen, createEditor, expect, getButton, getHeading, openApp, test} = require('./support');

test('subscribing without an account brings the latest headlines to Home', async ({page}) => {
  await seedFeeds({callApi, editor: await createEditor()});
  const headlines = page.getByRole('link', {name: /^Sample headline/});
  await openApp(page);
  await getButton(page, /^Follow journals and news/).click();

  for (const name of ['Sample Journal', 'Sample News', 'Sample Unavailable Journal']) {
    await page.getByRole('switch', {name}).click();
  }
  await captureScreen(page, 'feeds-sources');
  await page.getByRole('radio', {name: 'Headlines'}).click();
  await expect(headlines).toHaveCount(6);
  await captureScreen(page, 'feeds-headlines');
  await getButton(page, 'Back').click();

  await expect(headlines).toHaveText([/conference report/, /randomized trial/, /coding update/]);
  await headlines.last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'feeds-home');
});

test.describe('feed states', {tag: '@screenshots'}, () => {
  test('loading', async ({page}) => {
    await page.route('**/api/feeds', noop);
    await openApp(page, '/feeds');
    await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
    await captureScreen(page, 'feeds-loading');
  });

  test('no headlines', async ({page}) => {
    const feed = {id: 'empty', title: 'Sample Journal', category: 'journal', isStale: false};
    await page.route('**/api/feeds', (route) => route.fulfill({json: {items: [feed]}}));
    await page.route('**/api/feeds/empty/items', (route) => route.fulfill({json: {items: []}}));
    await openApp(page, '/feeds');
    await page.getByRole('switch', {name: feed.title}).click();
    await page.getByRole('radio', {name: 'Headlines'}).click();
    await expect(getHeading(page, 'No headlines yet')).toBeVisible();
    await captureScreen(page, 'feeds-no-headlines');
  });

  test('no sources and no subscriptions', async ({page}) => {
    await page.route('**/api/feeds', (route) => route.fulfill({json: {items: []}}));
    await openApp(page, '/feeds');
    await expect(page.getByText('No sources yet')).toBeVisible();
    await captureScreen(page, 'feeds-no-sources');
    await page.getByRole('radio', {name: 'Headlines'}).click();
    await expect(getHeading(page, 'Follow journals and news')).toBeVisible();
    await captureScreen(page, 'feeds-no-subscriptions');
  });
});

const {seedFeeds} = require('../dev/demo/seedFeeds');
const {callApi, captureScreen, createEditor, expect, openApp, restartApp, setDeviceState, test} = require('./support');

test('subscribed headlines need no account, stay on Home offline and open in the browser', async ({page}) => {
  await seedFeeds({callApi, editor: await createEditor()});
  const headlines = page.getByRole('link', {name: /^Sample headline/});
  await openApp(page);
  await page.getByRole('button', {name: /^Follow journals and news/}).click();

  for (const name of ['Sample Journal', 'Sample News', 'Sample Unavailable Journal']) {
    await page.getByRole('switch', {name}).click();
  }
  await captureScreen(page, 'feeds-sources');
  await page.getByRole('radio', {name: 'Headlines'}).click();
  await expect(headlines).toHaveCount(6);
  await expect(page.getByText('Not updating at the moment: Sample Unavailable Journal')).toBeVisible();
  await captureScreen(page, 'feeds-headlines');
  await page.getByRole('radio', {name: 'Sample Journal'}).click();
  await expect(headlines).toHaveText([/randomized trial/, /review of Acanthamoeba keratitis/, /case series/]);

  await setDeviceState(page, {connection: 'airplane'});
  await restartApp(page);
  await expect(headlines).toHaveText([/conference report/, /randomized trial/, /coding update/]);
  await page.evaluate(() => (window.open = (url) => (window.openedUrl = url)));
  await headlines.last().click();
  expect(await page.evaluate(() => window.openedUrl)).toBe('https://example.com/news/2');
  await captureScreen(page, 'feeds-home');
});

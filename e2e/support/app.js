const STARTUP_TIMEOUT_MS = 60_000;

async function waitForFirstScreen(page) {
  await page.getByRole('button').first().waitFor({timeout: STARTUP_TIMEOUT_MS});
}

/** Launches the app at a canthus:// path, such as "/item/hyphema", on a phone in deviceState (dev/deviceState.js). */
async function openApp(page, path = '/', deviceState = {}) {
  await page.addInitScript(
    (state) => {
      localStorage['canthus.device'] ??= JSON.stringify(state);
    },
    {skipsImageCache: true, ...deviceState},
  );
  await page.goto(path);
  await waitForFirstScreen(page);
}

/** Closes the app and launches it again, with its stored data, at path. */
async function restartApp(page, path = '/') {
  await page.evaluate(() => window.preview.services.database.flushWrites());
  await page.goto(path);
  await waitForFirstScreen(page);
}

function setDeviceState(page, changes) {
  return page.evaluate((state) => window.preview.setDeviceState(state), changes);
}

/** Returns the locator root of the article titled title. */
function getArticle(page, title) {
  return page.getByTitle(title, {exact: true}).last().contentFrame();
}

function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

module.exports = {getArticle, openApp, readClipboard, restartApp, setDeviceState};

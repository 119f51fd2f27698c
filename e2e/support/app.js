const STARTUP_TIMEOUT_MS = 60_000;

async function waitForFirstScreen(page) {
  await page.getByRole('button').first().waitFor({timeout: STARTUP_TIMEOUT_MS});
}

/**
 * Launches the app at a canthus:// path, such as "/item/hyphema", on a phone in deviceState (dev/deviceState.js).
 * The default connection is cellular, on which a new installation does not sync its content for 24 hours.
 * The bundled content is already stored, unless skipsFirstLaunch is false.
 */
async function openApp(page, path = '/', deviceState = {}) {
  await page.addInitScript(
    (state) => {
      localStorage['canthus.device'] ??= JSON.stringify(state);
    },
    {skipsImageCache: true, skipsFirstLaunch: true, connection: 'cellular', ...deviceState},
  );
  await page.goto(path);
  await waitForFirstScreen(page);
}

/** Like openApp, on a phone whose keychain holds the session of account. */
async function openAppSignedIn(page, account, path, deviceState) {
  await page.addInitScript((session) => {
    // The script runs again at each restart, which must not undo a sign-out.
    if (!localStorage['canthus.isKeychainSeeded']) {
      localStorage['canthus.isKeychainSeeded'] = true;
      localStorage['canthus.keychain'] = JSON.stringify(session);
    }
  }, account);
  await openApp(page, path, deviceState);
}

/** Closes the app and launches it again, with its stored data, at path. */
async function restartApp(page, path = '/') {
  await page.evaluate(() => window.preview.services.database.flushWrites());
  await page.goto(path);
  await waitForFirstScreen(page);
}

/** Restarts the app on the Me tab and completes a sync. */
async function syncNow(page) {
  await restartApp(page, '/me');
  const syncButton = page.getByRole('button', {name: 'Sync now', disabled: false});
  await Promise.all([page.waitForResponse(/\/api\/sync/), syncButton.click()]);
  await syncButton.waitFor({timeout: STARTUP_TIMEOUT_MS});
  // A parallel test can withdraw an item between its sync page and the download of its image.
  await page.getByText(/Up to date|Partly synced/).waitFor();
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

module.exports = {getArticle, openApp, openAppSignedIn, readClipboard, restartApp, setDeviceState, syncNow};

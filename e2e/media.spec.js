const fs = require('node:fs');
const mediaItems = require('../content/media/media.json');
const {captureScreen, expect, getButton, openApp, restartApp, setDeviceState, test} = require('./support');

const [VIDEO, OTHER_VIDEO] = mediaItems.filter(({kind}) => kind === 'video');
const AUDIO = mediaItems.find(({kind}) => kind === 'audio');
const VIDEO_BYTES = fs.statSync(`content/media/${VIDEO.remoteKey}`).size;
const PARTIAL_BYTES = Math.round(0.6 * VIDEO_BYTES);
const LIST_URL = '**/api/media';
const VIDEO_URL = `**/api/media/${VIDEO.remoteKey}`;

const getRow = (page, {title}) => page.getByRole('button', {name: new RegExp(`^${title}`)});
const readVideoProperty = (page, name) => page.locator('video').evaluate((video, key) => video[key], name);
const listDownloadSizes = (page) =>
  page.evaluate(async () => (await window.preview.services.files.listFiles('downloads')).map(({size}) => size));

const startDownload = (page, {title}) => getButton(page, `Download ${title}`).click();
const holdRequests = (page, url) => page.route(url, () => {});

async function downloadVideo(page) {
  await openApp(page, '/media');
  await startDownload(page, VIDEO);
  await getRow(page, VIDEO).getByText('Downloaded').waitFor();
}

async function downloadPartOfVideo(page) {
  async function truncateResponse(route) {
    const response = await route.fetch();
    await route.fulfill({response, body: (await response.body()).subarray(0, PARTIAL_BYTES)});
  }
  await openApp(page, '/media');
  await page.route(VIDEO_URL, truncateResponse, {times: 1});
  await startDownload(page, VIDEO);
  await getButton(page, 'Retry').waitFor();
}

test('a downloaded video plays offline after a restart', async ({page}) => {
  await downloadVideo(page);
  await setDeviceState(page, {connection: 'airplane'});
  await restartApp(page, '/media');
  await page.getByText('You’re offline. Your downloads still play.').waitFor();
  await captureScreen(page, 'media-offline');

  await getRow(page, VIDEO).click();

  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeGreaterThan(1);
  expect(await readVideoProperty(page, 'webkitDecodedFrameCount')).toBeGreaterThan(0);
  await captureScreen(page, 'player-video');
});

test('deleting a download frees its space', async ({page}) => {
  await downloadVideo(page);
  await getButton(page, 'Downloads').click();
  await page.getByText(/^Downloads use \d\.\d MB/).waitFor();
  await captureScreen(page, 'downloads');

  await getButton(page, `Delete the download of ${VIDEO.title}`).click();
  await captureScreen(page, 'downloads-delete');
  await getButton(page, 'Delete').click();

  await expect(page.getByText(/^Download deleted\. \d\.\d MB freed/)).toBeVisible();
  await expect(page.getByText('No downloads yet')).toBeVisible();
  expect(await listDownloadSizes(page)).toEqual([]);
  await captureScreen(page, 'downloads-empty');
});

test('the server continues a short download from its offset after a restart', async ({page}) => {
  await downloadPartOfVideo(page);
  await captureScreen(page, 'media-failed');
  await restartApp(page, '/media');

  const [response] = await Promise.all([page.waitForResponse(VIDEO_URL), getButton(page, 'Retry').click()]);

  await expect(getRow(page, VIDEO)).toContainText('Downloaded');
  expect(response.headers()['content-range']).toBe(`bytes ${PARTIAL_BYTES}-${VIDEO_BYTES - 1}/${VIDEO_BYTES}`);
  expect(await listDownloadSizes(page)).toEqual([VIDEO_BYTES]);
});

test('a download that was started offline continues by itself on reconnection', async ({page}) => {
  await openApp(page, '/media');
  await getRow(page, AUDIO).waitFor();
  await setDeviceState(page, {connection: 'airplane'});
  await startDownload(page, AUDIO);
  await page.getByText('The connection was lost').waitFor();

  await setDeviceState(page, {connection: 'cellular'});

  await expect(getRow(page, AUDIO)).toContainText('Downloaded');
});

test('the scrubber seeks in a streamed audio summary', async ({page}) => {
  await openApp(page, '/media');
  await getRow(page, AUDIO).click();
  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeGreaterThan(0);
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'player-audio');

  await page.getByRole('slider', {name: 'Position'}).click();

  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeCloseTo(AUDIO.durationSec / 2, -1);
});

test.describe('states', {tag: '@screenshots'}, () => {
  test('a loading list', async ({page}) => {
    await holdRequests(page, LIST_URL);

    await openApp(page, '/media');

    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, 'media-loading');
  });

  test('a server without recordings', async ({page}) => {
    await page.route(LIST_URL, async (route) => route.fulfill({response: await route.fetch(), json: {items: []}}));

    await openApp(page, '/media');

    await expect(page.getByText('No recordings yet')).toBeVisible();
    await captureScreen(page, 'media-empty');
  });

  test('offline with no stored list', async ({page}) => {
    await openApp(page, '/media', {connection: 'airplane'});

    await expect(page.getByRole('heading', {name: /offline/})).toBeVisible();
    await captureScreen(page, 'media-offline-empty');
  });

  test('a running and a queued download', async ({page}) => {
    await downloadPartOfVideo(page);
    await holdRequests(page, VIDEO_URL);

    await getButton(page, 'Retry').click();
    await startDownload(page, OTHER_VIDEO);

    await expect(getRow(page, OTHER_VIDEO)).toContainText('Queued');
    await captureScreen(page, 'media-downloading');
  });

  test('a loading player', async ({page}) => {
    await holdRequests(page, LIST_URL);

    await openApp(page, `/media/${VIDEO.id}`);

    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, 'player-loading');
  });

  test('a player that is offline without a download', async ({page}) => {
    await openApp(page, '/media');
    await getRow(page, AUDIO).waitFor();
    await setDeviceState(page, {connection: 'airplane'});

    await getRow(page, AUDIO).click();

    await expect(page.getByText('this recording is not downloaded')).toBeVisible();
    await captureScreen(page, 'player-offline');
  });

  test('a download from the player on a full phone', async ({page}) => {
    await openApp(page, `/media/${VIDEO.id}`, {storage: 'full'});

    await startDownload(page, VIDEO);

    await expect(page.getByText('There is not enough free storage')).toBeVisible();
    await captureScreen(page, 'player-storage-full');
  });

  test('a player whose list request fails', async ({page}) => {
    await page.route(LIST_URL, (route) => route.abort());

    await openApp(page, `/media/${VIDEO.id}`);

    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, 'player-list-failed');
  });

  test('a withdrawn recording', async ({page}) => {
    await openApp(page, '/media/withdrawn');

    await expect(page.getByText('Recording not found')).toBeVisible();
    await captureScreen(page, 'player-missing');
  });
});

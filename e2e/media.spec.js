const fs = require('node:fs');
const mediaItems = require('../content/media/media.json');
const {captureScreen, expect, openApp, restartApp, setDeviceState, test} = require('./support');

const [VIDEO, OTHER_VIDEO] = mediaItems.filter(({kind}) => kind === 'video');
const AUDIO = mediaItems.find(({kind}) => kind === 'audio');
const VIDEO_BYTES = fs.statSync(`content/media/${VIDEO.remoteKey}`).size;
const VIDEO_URL = `**/api/media/${VIDEO.remoteKey}`;

const getButton = (page, name) => page.getByRole('button', {name, exact: true});
const getRow = (page, {title}) => page.getByRole('button', {name: new RegExp(`^${title}`)});
const readVideoProperty = (page, name) => page.locator('video').evaluate((video, key) => video[key], name);
const listDownloadSizes = (page) =>
  page.evaluate(async () => (await window.preview.services.files.listFiles('downloads')).map(({size}) => size));

test('a downloaded video plays offline, and deleting it frees its space', async ({page}) => {
  await openApp(page, '/media');
  await getButton(page, `Download ${VIDEO.title}`).click();
  await expect(getRow(page, VIDEO)).toContainText('Downloaded');
  expect(await listDownloadSizes(page)).toEqual([VIDEO_BYTES]);

  await setDeviceState(page, {connection: 'airplane'});
  await restartApp(page, '/media');
  await expect(page.getByText('You’re offline. Your downloads still play.')).toBeVisible();
  await captureScreen(page, 'media-offline');
  await getRow(page, VIDEO).click();
  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeGreaterThan(1);
  expect(await readVideoProperty(page, 'webkitDecodedFrameCount')).toBeGreaterThan(0);
  await captureScreen(page, 'player-video');
  await getButton(page, 'Back').click();

  await getButton(page, 'Downloads').click();
  await expect(page.getByText(/^Downloads use \d\.\d MB/)).toBeVisible();
  await captureScreen(page, 'downloads');
  await getButton(page, `Delete the download of ${VIDEO.title}`).click();
  await captureScreen(page, 'downloads-delete');
  await getButton(page, 'Delete').click();
  await expect(page.getByText(/^Download deleted\. \d\.\d MB freed/)).toBeVisible();
  await expect(page.getByText('No downloads yet')).toBeVisible();
  expect(await listDownloadSizes(page)).toEqual([]);
  await captureScreen(page, 'downloads-empty');

  await getButton(page, 'Browse audio and video').click();
  await getRow(page, VIDEO).click();
  await expect(page.getByText('this recording is not downloaded')).toBeVisible();
  await captureScreen(page, 'player-offline');
});

test('a short download fails, and Retry resumes it from its offset after a restart', async ({page}) => {
  const partialBytes = Math.round(0.6 * VIDEO_BYTES);
  await openApp(page, '/media');
  async function truncateResponse(route) {
    const response = await route.fetch();
    await route.fulfill({response, body: (await response.body()).subarray(0, partialBytes)});
  }
  await page.route(VIDEO_URL, truncateResponse, {times: 1});
  await getButton(page, `Download ${VIDEO.title}`).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'media-failed');

  await restartApp(page, '/media');
  const pausedRoute = new Promise((resolve) => page.route(VIDEO_URL, resolve));
  await getButton(page, 'Retry').click();
  const route = await pausedRoute;
  expect(route.request().headers().range).toBe(`bytes=${partialBytes}-`);

  await getButton(page, `Download ${OTHER_VIDEO.title}`).click();
  await expect(getRow(page, OTHER_VIDEO)).toContainText('Queued');
  await captureScreen(page, 'media-downloading');
  await getButton(page, `Cancel the download of ${OTHER_VIDEO.title}`).click();
  await getButton(page, `Download ${OTHER_VIDEO.title}`).waitFor();

  await route.continue();
  await expect(getRow(page, VIDEO)).toContainText('Downloaded');
  expect((await route.request().response()).status()).toBe(206);
  expect(await listDownloadSizes(page)).toEqual([VIDEO_BYTES]);
});

test('a student streams an audio summary, and moves through it by transcript, scrubber and speed', async ({page}) => {
  await openApp(page, '/media');
  await getRow(page, AUDIO).click();
  await expect(page.getByText('Synthetic narration.')).toBeVisible();
  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeGreaterThan(0);
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'player-audio');

  await page.getByRole('slider', {name: 'Position'}).click();
  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeCloseTo(AUDIO.durationSec / 2, -1);
  await getButton(page, 'Speed: 1×').click();
  await expect.poll(() => readVideoProperty(page, 'playbackRate')).toBe(1.25);
  const lastCue = AUDIO.transcript.at(-1);
  await page.getByRole('button', {name: lastCue.text}).click();
  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeCloseTo(lastCue.startSec);

  await getButton(page, 'Play').click();
  await getButton(page, 'Play again').click();
  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeLessThan(lastCue.startSec);
});

test('a download is refused on a full phone, and continues by itself on reconnection', async ({page}) => {
  await openApp(page, '/media', {connection: 'airplane', storage: 'full'});
  await expect(page.getByRole('heading', {name: /offline/})).toBeVisible();
  await captureScreen(page, 'media-empty');

  await setDeviceState(page, {connection: 'cellular'});
  await getButton(page, `Download ${AUDIO.title}`).click();
  await expect(page.getByText('There is not enough free storage')).toBeVisible();

  await setDeviceState(page, {storage: 'free', connection: 'airplane'});
  await getButton(page, 'Retry').click();
  await expect(page.getByText('The connection was lost')).toBeVisible();

  await setDeviceState(page, {connection: 'cellular'});
  await expect(getRow(page, AUDIO)).toContainText('Downloaded');
});

const {
  breakDatabaseReads,
  breakDatabaseWrites,
  captureScreen,
  expect,
  getButton,
  getField,
  openApp,
  restartApp,
  setDeviceState,
  test,
} = require('./support');

const NOTE = 'Healthy rim, cup-to-disc ratio 0.3.';

const listPhotoFiles = (page) => page.evaluate(() => window.preview.services.files.listFiles('photos'));
const openCamera = (page, deviceState) => openApp(page, '/camera', {cameraPermission: 'granted', ...deviceState});

async function takePhoto(page) {
  await getButton(page, 'Take photo').click();
  await page.getByText(/^Saved · /).waitFor();
}

async function openLatestPhoto(page) {
  await getButton(page, 'Saved photos').click();
  await page
    .getByRole('button', {name: /No note$/})
    .first()
    .click();
}

test('a denied permission shows the explanation and Open settings', async ({page}) => {
  await openCamera(page, {cameraPermission: 'denied'});

  await expect(page.getByText('Canthus needs the camera and its light')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'camera-denied');
});

test('the camera starts on return from the settings in which it was allowed', async ({page}) => {
  await openCamera(page, {cameraPermission: 'denied'});
  await getButton(page, 'Open settings').click();

  await setDeviceState(page, {cameraPermission: 'granted'});

  await expect(getButton(page, 'Take photo')).toBeVisible();
});

test('an empty gallery leads through the permission request to the camera', async ({page}) => {
  await openApp(page, '/photos');
  await page.getByText('No photos yet').waitFor();
  await captureScreen(page, 'photos-empty');

  await getButton(page, 'Open the camera').click();
  await captureScreen(page, 'camera-introduction');
  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Take photo')).toBeVisible();
});

test('a photo and its note are in the gallery after a restart', async ({page}) => {
  await openCamera(page);
  await takePhoto(page);
  await getButton(page, 'Add note').click();
  await getField(page, 'Note').fill(NOTE);
  await captureScreen(page, 'photo-edit');
  await getButton(page, 'Save').click();
  await getField(page, 'Note').waitFor({state: 'detached'});
  await captureScreen(page, 'photo');

  await restartApp(page, '/photos');

  await expect(page.getByRole('button', {name: /^OD/})).toContainText(NOTE);
  await captureScreen(page, 'photos');
});

test('deleting the last photo leaves an empty gallery and no file', async ({page}) => {
  await openCamera(page);
  await takePhoto(page);
  await openLatestPhoto(page);

  await getButton(page, 'Delete photo').click();
  await captureScreen(page, 'photo-delete');
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Open the camera')).toBeVisible();
  expect(await listPhotoFiles(page)).toEqual([]);
});

test.describe('states', {tag: '@screenshots'}, () => {
  test('an upright preview', async ({page}) => {
    await openCamera(page);

    await page.getByRole('switch', {name: 'Turn the view upright'}).click();
    await page.getByRole('slider', {name: 'Light'}).click();

    await expect(page.getByText('View turned upright')).toBeVisible();
    await captureScreen(page, 'camera-live');
  });

  test('a frozen frame', async ({page}) => {
    await openCamera(page);

    await getButton(page, 'Freeze').click();

    await expect(page.getByRole('img', {name: 'Frozen frame'})).toBeVisible();
    await captureScreen(page, 'camera-frozen');
  });

  test('a saved photo', async ({page}) => {
    await openCamera(page);
    // The confirmation would time out between two screenshots.
    await page.evaluate(() => {
      const {setTimeout} = window;
      window.setTimeout = (callback, delayMs) => (delayMs > 5000 ? 0 : setTimeout(callback, delayMs));
    });

    await takePhoto(page);

    await expect(page.getByText('Saved · Right eye')).toBeVisible();
    await captureScreen(page, 'camera-saved');
  });

  test('a torch without levels', async ({page}) => {
    await openCamera(page, {camera: 'on/off torch'});

    await expect(page.getByText('light cannot be dimmed')).toBeVisible();
    await captureScreen(page, 'camera-torch-off');
  });

  test('a camera without a torch', async ({page}) => {
    await openApp(page, '/tools', {cameraPermission: 'granted'});
    await page.evaluate(() => {
      window.preview.services.camera.getCapabilities = async () => ({torch: 'none', minZoom: 1, maxZoom: 10});
    });

    await getButton(page, /^Camera/).click();

    await expect(page.getByText('has no light')).toBeVisible();
    await captureScreen(page, 'camera-no-torch');
  });

  test('a torch that has timed out', async ({page}) => {
    await page.clock.install();
    await openCamera(page);
    await getButton(page, 'Take photo').waitFor();

    await page.clock.fastForward('01:00');

    await expect(page.getByText('The light went off after 60 seconds')).toBeVisible();
    await captureScreen(page, 'camera-torch-timeout');
  });

  test('full storage', async ({page}) => {
    await openCamera(page, {storage: 'full'});

    await getButton(page, 'Take photo').click();

    await expect(page.getByText('Not saved: storage is full')).toBeVisible();
    await captureScreen(page, 'camera-storage-full');
  });

  test('a photo that cannot be stored', async ({page}) => {
    await openCamera(page);
    await breakDatabaseWrites(page, 'INTO photo');

    await getButton(page, 'Take photo').click();

    await expect(page.getByText('The photo was not saved')).toBeVisible();
    await captureScreen(page, 'camera-save-failed');
  });

  test('a camera that another app is using', async ({page}) => {
    await openCamera(page, {camera: 'in use'});

    await expect(page.getByText('The camera stopped')).toBeVisible();
    await captureScreen(page, 'camera-stopped');
  });

  test('a device without a camera', async ({page}) => {
    await openCamera(page, {camera: 'none'});

    await expect(page.getByText('No rear camera found')).toBeVisible();
    await captureScreen(page, 'camera-missing');
  });

  test('a loading gallery', async ({page}) => {
    await openCamera(page, {camera: 'none'});
    await breakDatabaseReads(page, 'FROM photo', 'hang');

    await getButton(page, 'View saved photos').click();

    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, 'photos-loading');
  });

  test.describe('of a note', () => {
    test.beforeEach(async ({page}) => {
      await openCamera(page);
      await takePhoto(page);
      await getButton(page, 'Add note').click();
      await getField(page, 'Note').fill(NOTE);
    });

    test('that is too long', async ({page}) => {
      await getField(page, 'Note').fill(`${NOTE} `.repeat(15));

      await expect(page.getByText(/500 characters/)).toBeVisible();
      await captureScreen(page, 'photo-edit-too-long');
    });

    test('that cannot be stored', async ({page}) => {
      await breakDatabaseWrites(page, 'UPDATE photo');

      await getButton(page, 'Save').click();

      await expect(page.getByText('That was not saved')).toBeVisible();
      await captureScreen(page, 'photo-edit-failed');
    });

    test('that is about to be discarded', async ({page}) => {
      await getButton(page, 'Close').click();

      await expect(page.getByText('Discard your changes?')).toBeVisible();
      await captureScreen(page, 'photo-edit-discard');
    });
  });
});

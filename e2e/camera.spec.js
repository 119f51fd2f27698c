const {captureScreen, expect, openApp, restartApp, setDeviceState, test} = require('./support');

const getButton = (page, name) => page.getByRole('button', {name, exact: true});
const listPhotoFiles = (page) => page.evaluate(() => window.preview.services.files.listFiles('photos'));

test('a denied permission shows the explanation and Open settings', async ({page}) => {
  await openApp(page, '/camera', {cameraPermission: 'denied'});

  await expect(page.getByText('Canthus needs the camera and its light')).toBeVisible();
  await captureScreen(page, 'camera-denied');
  await getButton(page, 'Open settings').click();
  await expect(page.getByText('A phone opens its settings here')).toBeVisible();

  await setDeviceState(page, {cameraPermission: 'granted'});
  await expect(getButton(page, 'Take photo')).toBeVisible();
});

test('a clinician allows the camera, saves a frozen frame, adds a note and deletes the photos', async ({page}) => {
  await openApp(page, '/photos');
  await expect(page.getByText('No photos yet')).toBeVisible();
  await captureScreen(page, 'photos-empty');
  await getButton(page, 'Open the camera').click();
  await expect(page.getByText('Photograph the fundus')).toBeVisible();
  await captureScreen(page, 'camera-introduction');
  await getButton(page, 'Continue').click();

  const lightSlider = page.getByRole('slider', {name: 'Light'});
  await expect(lightSlider).toHaveAttribute('aria-valuetext', '10%');
  await lightSlider.click();
  await expect(lightSlider).toHaveAttribute('aria-valuetext', '50%');
  await page.getByRole('switch', {name: 'Turn the view upright'}).click();
  await page.mouse.click(270, 300);
  await expect(page.getByText('View turned upright')).toBeVisible();
  await captureScreen(page, 'camera-live');
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('Saved · Right eye')).toBeVisible();

  await page.getByRole('slider', {name: 'Zoom'}).click();
  await expect(page.getByText('3.5×')).toBeVisible();
  await getButton(page, 'Freeze').click();
  await expect(page.getByRole('img', {name: 'Frozen frame'})).toBeVisible();
  await captureScreen(page, 'camera-frozen');
  await getButton(page, 'Save this frame').click();
  await getButton(page, 'Add note').click();

  const noteField = page.getByRole('textbox', {name: 'Note'});
  await noteField.fill('x'.repeat(501));
  await getButton(page, 'Save').click();
  await expect(page.getByText(/500 characters/)).toBeVisible();
  await noteField.fill('Healthy rim, cup-to-disc ratio 0.3.');
  await page.getByRole('dialog').getByRole('radio', {name: 'OS'}).click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await captureScreen(page, 'photo-edit');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Left eye', {exact: true})).toBeVisible();

  await restartApp(page, '/photos');
  const photoCard = page.getByRole('button', {name: /^OS.*Healthy rim/});
  await expect(photoCard).toBeVisible();
  await captureScreen(page, 'photos');
  await photoCard.click();
  await expect(page.getByRole('heading', {name: 'Photo 1 of 2'})).toBeVisible();
  await captureScreen(page, 'photo');
  await getButton(page, 'Delete photo').click();
  await captureScreen(page, 'photo-delete');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Right eye', {exact: true})).toBeVisible();
  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Open the camera')).toBeVisible();
  expect(await listPhotoFiles(page)).toEqual([]);
});

test('a torch without levels starts off, and goes off again after a minute', async ({page}) => {
  await page.clock.install();
  await openApp(page, '/camera', {cameraPermission: 'granted', camera: 'on/off torch'});
  await expect(page.getByRole('radio', {name: 'Off'})).toBeChecked();
  await getButton(page, 'Turn on').click();
  await expect(page.getByRole('radio', {name: 'On'})).toBeChecked();

  await page.clock.fastForward('01:00');

  await expect(page.getByText('The light went off after 60 seconds')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Off'})).toBeChecked();
  await captureScreen(page, 'camera-torch-timeout');
});

test('a frozen frame survives full storage, and is saved once there is space', async ({page}) => {
  await openApp(page, '/camera', {cameraPermission: 'granted'});
  await getButton(page, 'Freeze').click();
  await getButton(page, 'Resume').waitFor();
  await setDeviceState(page, {storage: 'full'});

  await getButton(page, 'Save this frame').click();
  await expect(page.getByText('Not saved: storage is full')).toBeVisible();
  await captureScreen(page, 'camera-storage-full');

  await setDeviceState(page, {storage: 'free'});
  await getButton(page, 'Save this frame').click();
  await getButton(page, 'Take photo').waitFor();
  expect(await listPhotoFiles(page)).toHaveLength(1);
});

test('a device without a camera offers the saved photos', async ({page}) => {
  await openApp(page, '/camera', {camera: 'none'});
  await expect(page.getByText('No rear camera found')).toBeVisible();
  await captureScreen(page, 'camera-missing');

  await getButton(page, 'View saved photos').click();

  await expect(page.getByRole('heading', {name: 'Saved photos'})).toBeVisible();
});

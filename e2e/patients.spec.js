const {
  callApi,
  captureScreen,
  createAccount,
  expect,
  getArticle,
  openApp,
  openAppSignedIn,
  readClipboard,
  restartApp,
  runSql,
  setDeviceState,
  test,
} = require('./support');
const {answerPlates, beginColorTest, PLATE_ANSWERS, pressButton} = require('./support/visionTests');

const ITEM_ID = 'patient-color-vision-test';
const TITLE = 'Color vision test';

const getExitButton = (page) => page.getByRole('button', {name: 'Hold to exit'});

/** Holds the exit button until waitForOutcome resolves. */
async function holdExitButton(page, waitForOutcome) {
  await getExitButton(page).hover();
  await Promise.all([waitForOutcome(), page.mouse.down()]);
  await page.mouse.up();
}

/** `response` is 'accept' for the correct passcode, or 'dismiss'. */
function answerPasscodePrompt(page, response) {
  return holdExitButton(page, async () => (await page.waitForEvent('dialog'))[response]());
}

test('patient mode survives a canceled prompt, a restart and a deep link, and ends with the passcode', async ({
  page,
}) => {
  await openApp(page, `/item/${ITEM_ID}`, {connection: 'airplane'});
  await captureScreen(page, 'patient-actions');
  await pressButton(page, 'Show to patient');
  await expect(page.getByRole('button')).toHaveText([/Hold to exit/, 'Start test']);
  await captureScreen(page, 'patient-mode');

  await answerPasscodePrompt(page, 'dismiss');
  await expect(page.getByText('Still locked')).toBeVisible();
  await restartApp(page, '/history');

  await expect(page.getByRole('button')).toHaveText([/Hold to exit/, 'Start test']);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await pressButton(page, 'Start test');
  await captureScreen(page, 'patient-test-settings');
  await answerPasscodePrompt(page, 'accept');
  await expect(page.getByRole('tab', {name: 'Home', selected: true})).toBeVisible();
});

test('a test that the patient finishes is saved, and the clinician returns to its setup', async ({page}) => {
  await openApp(page, '/testing');
  await page.getByRole('button', {name: /^Color vision/}).click();
  await page.getByRole('radio', {name: 'Left eye'}).click();
  await pressButton(page, 'Show to patient');
  await beginColorTest(page);
  await captureScreen(page, 'patient-test');

  await answerPlates(page, PLATE_ANSWERS.slice(0, 16));
  await expect(page.getByRole('heading', {name: 'All done'})).toBeVisible();
  await captureScreen(page, 'patient-test-done');
  await answerPasscodePrompt(page, 'accept');

  await expect(page.getByRole('radio', {name: 'Left eye'})).toBeChecked();
  await expect(page.getByRole('button', {name: 'OS 16/16'})).toBeVisible();
  await captureScreen(page, 'patient-test-saved');
});

test('a symptom card is shown after a warning on a phone with no passcode, and a long press ends it', async ({
  page,
}) => {
  await openApp(page, '/item/symptom-central-blind-spot', {passcode: 'none'});
  await captureScreen(page, 'symptom-card');

  await pressButton(page, 'Show to patient');
  await expect(page.getByRole('heading', {name: 'This phone has no passcode'})).toBeVisible();
  await captureScreen(page, 'patient-no-passcode');
  await pressButton(page, 'Show anyway');
  await expect(getExitButton(page)).toBeVisible();
  await page.getByRole('slider').click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[45]\d$/);
  await captureScreen(page, 'patient-symptom-card');
  await holdExitButton(page, () => expect(getExitButton(page)).toBeHidden());

  await pressButton(page, 'Share link');
  await expect(page.getByText('Links belong to your account')).toBeVisible();
});

test('a share link opens its item without an account until it is revoked', async ({page, secondPage}) => {
  await openAppSignedIn(page, await createAccount(), `/item/${ITEM_ID}`);
  await pressButton(page, 'Share link');
  await expect(page.getByRole('img', {name: 'QR code'})).toBeVisible();
  await captureScreen(page, 'share-sheet');
  await pressButton(page, 'Copy link');
  const appPath = `/share/${(await readClipboard(page)).split('/').at(-1)}`;
  await openApp(secondPage, appPath);
  await expect(getArticle(secondPage, TITLE).getByRole('heading', {level: 1})).toHaveText(TITLE);
  await captureScreen(secondPage, 'share-item');

  await restartApp(page, '/share-links');
  await expect(page.getByText('1 active link')).toBeVisible();
  await captureScreen(page, 'share-links');
  await pressButton(page, `Revoke the link to ${TITLE}`);
  await captureScreen(page, 'share-revoke');
  await pressButton(page, 'Revoke');

  await expect(page.getByRole('heading', {name: 'No active links'})).toBeVisible();
  await captureScreen(page, 'share-links-empty');
  await restartApp(secondPage, appPath);
  await expect(secondPage.getByRole('heading', {name: 'This link is not available.'})).toBeVisible();
});

test("a link that is 15 days old has expired, in the app and on the server's page", async ({page}) => {
  const {token, url} = await callApi('POST', '/share', {account: await createAccount(), body: {itemId: ITEM_ID}});
  await runSql(
    `UPDATE share_links SET created_at = created_at - interval '15 days', expires_at = expires_at - interval '15 days'
     WHERE token = $1`,
    [token],
  );
  await openApp(page, `/share/${token}`, {connection: 'airplane'});
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'share-offline');

  await setDeviceState(page, {connection: 'cellular'});
  await pressButton(page, 'Retry');

  await expect(page.getByRole('heading', {name: 'This link has expired.'})).toBeVisible();
  await captureScreen(page, 'share-expired');
  expect((await page.goto(url)).status()).toBe(410);
  await expect(page.getByRole('heading', {name: 'This link has expired.'})).toBeVisible();
});

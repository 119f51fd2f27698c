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
  test,
} = require('./support');
const {beginColorTest, pressButton} = require('./support/visionTests');

const ITEM_ID = 'patient-color-vision-test';
const TITLE = 'Color vision test';
const SYMPTOM_CARD_ID = 'symptom-central-blind-spot';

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

async function lockOnItem(page, itemId = ITEM_ID) {
  await openApp(page, `/item/${itemId}`, {connection: 'airplane'});
  await pressButton(page, 'Show to patient');
  await getExitButton(page).waitFor();
}

const createShareLink = (account) => callApi('POST', '/share', {account, body: {itemId: ITEM_ID}});

test('patient mode survives a restart through a deep link', async ({page}) => {
  await lockOnItem(page);

  await restartApp(page, '/history');

  await expect(page.getByRole('button')).toHaveText([/Hold to exit/, 'Start test']);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await captureScreen(page, 'patient-mode');
});

test('the clinician who unlocks the app sees the result of the test that the patient finished', async ({page}) => {
  await openApp(page, '/testing');
  await page.getByRole('button', {name: /^Color vision/}).click();
  await page.getByRole('radio', {name: 'Left eye'}).click();
  await pressButton(page, 'Show to patient');
  await beginColorTest(page);
  await captureScreen(page, 'patient-test');
  await page.getByRole('button', {name: 'Nothing seen'}).click({clickCount: 16});
  await page.getByRole('heading', {name: 'All done'}).waitFor();
  await captureScreen(page, 'patient-test-done');

  await answerPasscodePrompt(page, 'accept');

  await expect(page.getByRole('button', {name: 'OS 1/16'})).toBeVisible();
  await captureScreen(page, 'patient-test-saved');
});

test('on a phone with no passcode, a long press alone ends patient mode', async ({page}) => {
  await openApp(page, `/item/${SYMPTOM_CARD_ID}`, {passcode: 'none'});
  await pressButton(page, 'Show to patient');
  await captureScreen(page, 'patient-no-passcode');
  await pressButton(page, 'Show anyway');

  await holdExitButton(page, () => getExitButton(page).waitFor({state: 'hidden'}));

  await expect(page.getByRole('button', {name: 'Show to patient'})).toBeVisible();
  await captureScreen(page, 'symptom-card');
});

test('a copied share link opens its item without an account', async ({page, secondPage}) => {
  await openAppSignedIn(page, await createAccount(), `/item/${ITEM_ID}`);
  await captureScreen(page, 'patient-actions');
  await pressButton(page, 'Share link');
  await page.getByRole('img', {name: 'QR code'}).waitFor();
  await captureScreen(page, 'share-sheet');
  await pressButton(page, 'Copy link');

  await openApp(secondPage, `/share/${(await readClipboard(page)).split('/').at(-1)}`);

  await expect(getArticle(secondPage, TITLE).getByRole('heading', {level: 1})).toHaveText(TITLE);
  await captureScreen(secondPage, 'share-item');
});

test('a revoked share link no longer opens', async ({page}) => {
  const account = await createAccount();
  const {token} = await createShareLink(account);
  await openAppSignedIn(page, account, '/share-links');
  await page.getByText('1 active link').waitFor();
  await captureScreen(page, 'share-links');
  await pressButton(page, `Revoke the link to ${TITLE}`);
  await captureScreen(page, 'share-revoke');
  await pressButton(page, 'Revoke');
  await page.getByRole('heading', {name: 'No active links'}).waitFor();
  await captureScreen(page, 'share-links-empty');

  await restartApp(page, `/share/${token}`);

  await expect(page.getByRole('heading', {name: 'This link is not available.'})).toBeVisible();
  await captureScreen(page, 'share-unavailable');
});

test("a link that is 15 days old has expired, in the app and on the server's page", async ({page}) => {
  const {token, url} = await createShareLink(await createAccount());
  await runSql(
    `UPDATE share_links SET created_at = created_at - interval '15 days', expires_at = expires_at - interval '15 days'
     WHERE token = $1`,
    [token],
  );

  await openApp(page, `/share/${token}`);

  await expect(page.getByRole('heading', {name: 'This link has expired.'})).toBeVisible();
  await captureScreen(page, 'share-expired');
  expect((await page.goto(url)).status()).toBe(410);
  await expect(page.getByRole('heading', {name: 'This link has expired.'})).toBeVisible();
});

test.describe('states', {tag: '@screenshots'}, () => {
  test('a canceled passcode prompt on a symptom card', async ({page}) => {
    await lockOnItem(page, SYMPTOM_CARD_ID);

    await answerPasscodePrompt(page, 'dismiss');

    await expect(page.getByText('Still locked')).toBeVisible();
    await captureScreen(page, 'patient-symptom-card');
  });

  test('the settings of a test in patient mode', async ({page}) => {
    await lockOnItem(page);

    await pressButton(page, 'Start test');

    await expect(page.getByRole('radio', {name: 'Right eye'})).toBeChecked();
    await captureScreen(page, 'patient-test-settings');
  });

  test('patient mode on a withdrawn item', async ({page}) => {
    await lockOnItem(page);
    await page.evaluate(
      (id) => window.preview.services.database.executeBatch([['DELETE FROM content_item WHERE id = ?', [id]]]),
      ITEM_ID,
    );

    await restartApp(page);

    await expect(page.getByText('This page is no longer available')).toBeVisible();
    await captureScreen(page, 'patient-missing');
  });

  test('share links that cannot be updated', async ({page}) => {
    const account = await createAccount();
    await createShareLink(account);
    await openAppSignedIn(page, account, '/share-links');
    await page.getByText('1 active link').waitFor();
    await pressButton(page, 'Back');
    await page.route('**/api/share', (route) => route.abort());

    await page.getByRole('button', {name: /^Share links/}).click();

    await expect(page.getByText('This list could not be updated')).toBeVisible();
    await captureScreen(page, 'share-links-outdated');
  });

  test('share links while signed out', async ({page}) => {
    await openApp(page, '/share-links');

    await expect(page.getByText('Links belong to your account')).toBeVisible();
    await captureScreen(page, 'share-links-signed-out');
  });

  test('a loading shared item', async ({page}) => {
    await page.route('**/api/share/*', () => {});

    await openApp(page, '/share/pending');

    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, 'share-loading');
  });

  test('a share link that is opened offline', async ({page}) => {
    await openApp(page, '/share/unreachable', {connection: 'airplane'});

    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
    await captureScreen(page, 'share-offline');
  });
});

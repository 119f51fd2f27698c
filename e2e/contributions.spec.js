const {randomUUID} = require('node:crypto');
const {
  callApi,
  captureScreen,
  createAccount,
  createEditor,
  expect,
  getArticle,
  openAppSignedIn,
  restartApp,
  setDeviceState,
  syncNow,
  test,
} = require('./support');
const {confirmDialog, createTerm, getField, pressButton, selectOption} = require('./support/editorConsole');

const SYNC_TIMEOUT_MS = 60_000;
const BODY = '## Dosing\n\nGive one drop of 0.5% twice daily for a week.\n\n## Follow-up\n\nRecheck in one month.';

test('a suggestion written offline is accepted and reaches its author’s phone by sync', async ({page, secondPage}) => {
  const [author, editor] = await Promise.all([createAccount(), createEditor()]);
  const {itemId} = await createTerm(editor, 'Practice drops', BODY);
  const suggestedBody = BODY.replace('0.5%', '0.25%');

  await test.step('the draft survives a restart', async () => {
    await openAppSignedIn(page, author, `/item/${itemId}`, {connection: 'wifi'});
    await page.getByRole('button', {name: 'Suggest edit'}).click({timeout: SYNC_TIMEOUT_MS});
    await getField(page, 'Text').fill(suggestedBody);
    await getField(page, 'Reason or source').fill('The label now starts at the lower strength.');
    await captureScreen(page, 'contribution-form');
    await pressButton(page, 'Back');
    await expect(page.getByLabel('Reason or source')).toHaveCount(0);
    await setDeviceState(page, {connection: 'airplane'});
    await restartApp(page, '/contributions');
    await pressButton(page, /^Practice drops/);
    await expect(getField(page, 'Text')).toHaveValue(suggestedBody);
  });

  await test.step('it is previewed, queued and sent on reconnection', async () => {
    await selectOption(page, 'Preview');
    await expect(getArticle(page, 'Practice drops').getByText('0.25%')).toBeVisible();
    await captureScreen(page, 'contribution-preview');
    await pressButton(page, 'Send for review');
    await expect(page.getByRole('button', {name: /^Practice drops.*Queued/})).toBeVisible();
    await expect(page.getByRole('heading', {name: 'Drafts'})).toBeHidden();
    await captureScreen(page, 'contributions-queued');
    await setDeviceState(page, {connection: 'cellular'});
    await expect(page.getByText('In review')).toBeVisible();
  });

  await test.step('an editor sees the changed dose and accepts it', async () => {
    await openAppSignedIn(secondPage, editor, '/editor');
    await pressButton(secondPage, /^Review queue.* \d+$/);
    await pressButton(secondPage, /^Practice drops/);
    await expect(secondPage.getByLabel('(removed: 0.5%) (added: 0.25%)')).toBeVisible();
    await captureScreen(secondPage, 'editor-suggestion');
    await pressButton(secondPage, 'Accept');
    await getField(secondPage, 'Note to the author (optional)').fill('Checked against the label. Thank you.');
    await captureScreen(secondPage, 'editor-accept');
    await confirmDialog(secondPage, 'Publish');
    await expect(secondPage.getByText('Version 2 is published')).toBeVisible();
    await secondPage.close();
  });

  await syncNow(page);
  await restartApp(page, '/contributions');
  await expect(page.getByText('Editor: Checked against the label.')).toBeVisible();
  await captureScreen(page, 'contributions');
  await pressButton(page, /^Practice drops.*Accepted/);
  await captureScreen(page, 'contribution-sheet');
  await pressButton(page, 'Open in the reference');
  await expect(getArticle(page, 'Practice drops').getByText('0.25%')).toBeVisible();
});

test('a member suggests a new item, and reads why it was rejected', async ({page, secondPage}) => {
  const [author, editor] = await Promise.all([createAccount(), createEditor()]);
  await openAppSignedIn(page, author, '/contributions');
  await expect(page.getByText('No contributions yet')).toBeVisible();
  await captureScreen(page, 'contributions-empty');
  await pressButton(page, 'Suggest a new item');
  await pressButton(page, 'Send for review');
  await expect(page.getByText('Check: Title, Summary')).toBeVisible();
  await captureScreen(page, 'contribution-invalid');
  await getField(page, 'Title').fill('Practice condition');
  await getField(page, 'Summary').fill('Blood in the front of the eye');
  await pressButton(page, 'Link to the reference');
  await page.getByRole('searchbox').fill('hyphema');
  await captureScreen(page, 'editor-link-picker');
  await page
    .getByRole('button', {name: /^Hyphema/})
    .first()
    .click();
  await expect(getField(page, 'Text')).toHaveValue('[Hyphema](canthus://item/hyphema)');
  await pressButton(page, 'Send for review');
  await expect(page.getByText('In review')).toBeVisible();

  await openAppSignedIn(secondPage, editor, '/editor');
  await pressButton(secondPage, /^Review queue/);
  await captureScreen(secondPage, 'editor-review-queue');
  await pressButton(secondPage, /^Practice condition/);
  await expect(secondPage.getByText('Add this item’s details in the editor')).toBeVisible();
  await captureScreen(secondPage, 'editor-suggestion-new');
  await pressButton(secondPage, 'Reject');
  await getField(secondPage, 'Note to the author').fill('Hyphema already covers this.');
  await confirmDialog(secondPage, 'Reject');

  await restartApp(page, '/contributions');
  await expect(page.getByRole('button', {name: /Not accepted/})).toContainText('Editor: Hyphema already covers this.');
  await restartApp(page, '/editor');
  await expect(page.getByText('For editors only')).toBeVisible();
  await captureScreen(page, 'editor-forbidden');
});

test('a suggestion made on an older version is merged, and the newer edit stays', async ({page}) => {
  const [author, editor] = await Promise.all([createAccount(), createEditor()]);
  const title = 'Practice ointment';
  const {itemId, publishBody} = await createTerm(editor, title, BODY);
  const bodyMd = BODY.replace('0.5%', '0.25%');
  await callApi('POST', '/contributions', {
    account: author,
    body: {id: randomUUID(), itemId, baseVersion: 1, title, bodyMd},
  });
  await publishBody(1, BODY.replace('one month', 'two weeks'));

  await openAppSignedIn(page, editor, '/editor');
  await pressButton(page, /^Review queue/);
  await pressButton(page, /^Practice ointment/);
  await expect(page.getByText('The item has changed since this was written.')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Accept'})).toBeHidden();
  await pressButton(page, 'Open in editor');
  await pressButton(page, 'Review and merge');
  await confirmDialog(page, 'Merge into the draft');
  await pressButton(page, 'Accept and publish');
  await confirmDialog(page, 'Publish');

  const {item} = await callApi('GET', `/editor/items/${itemId}`, {account: editor});
  expect(item).toMatchObject({version: 3, bodyMd: bodyMd.replace('one month', 'two weeks')});
});

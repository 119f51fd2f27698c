const {randomUUID} = require('node:crypto');
const {
  callApi,
  captureScreen,
  createAccount,
  createEditor,
  expect,
  getArticle,
  getField,
  openAppSignedIn,
  restartApp,
  setDeviceState,
  test,
} = require('./support');
const {
  abortRequests,
  confirmDialog,
  createTerm,
  openConsoleLink,
  pressButton,
  selectOption,
} = require('./support/editorConsole');

const SYNC_TIMEOUT_MS = 60_000;
const BODY = '## Dosing\n\nGive one drop of 0.5% twice daily for a week.\n\n## Follow-up\n\nRecheck in one month.';
const SUGGESTED_BODY = BODY.replace('0.5%', '0.25%');

const submitContribution = (author, fields) =>
  callApi('POST', '/contributions', {account: author, body: {id: randomUUID(), ...fields}});

/** Publishes a term with BODY, and suggests SUGGESTED_BODY for it. */
async function createSuggestedEdit(title) {
  const [author, editor] = await Promise.all([createAccount(), createEditor()]);
  const {itemId, publishBody} = await createTerm(editor, title, BODY);
  const comment = 'The label now starts at the lower strength.';
  await submitContribution(author, {itemId, baseVersion: 1, title, bodyMd: SUGGESTED_BODY, comment});
  return {author, itemId, publishBody};
}

async function openSuggestion(page, title) {
  const editor = await openConsoleLink(page, 'Review queue');
  await pressButton(page, new RegExp(`^${title}`));
  return editor;
}

async function fillNewItem(page, author, title) {
  await openAppSignedIn(page, author, '/contributions');
  await pressButton(page, 'Suggest a new item');
  await getField(page, 'Title').fill(title);
  await getField(page, 'Summary').fill('Blood in the front of the eye');
}

test('a suggestion written offline is sent on reconnection', async ({page}) => {
  await fillNewItem(page, await createAccount(), 'Practice syndrome');
  await setDeviceState(page, {connection: 'airplane'});
  await captureScreen(page, 'contribution-offline');
  await pressButton(page, 'Send for review');
  await expect(page.getByRole('button', {name: /^Practice syndrome.*Queued/})).toBeVisible();
  await captureScreen(page, 'contributions-queued');

  await setDeviceState(page, {connection: 'cellular'});

  await expect(page.getByRole('button', {name: /^Practice syndrome/})).toContainText('In review');
});

test('the pencil of an item that is being edited returns to the open form', async ({page}) => {
  await openAppSignedIn(page, await createAccount(), '/suggest/hyphema');
  await getField(page, 'Text').fill('See the [published text](canthus://item/hyphema).');
  await selectOption(page, 'Preview');
  await getArticle(page, 'Hyphema').getByText('published text').click();

  await pressButton(page, 'Suggest edit');

  await expect(page.getByRole('radio', {name: 'Preview'})).toBeChecked();
});

test('an accepted suggestion reaches its author’s phone by sync', async ({page, secondPage}) => {
  const {author} = await createSuggestedEdit('Practice drops');
  await openSuggestion(page, 'Practice drops');
  await expect(page.getByLabel('(removed: 0.5%) (added: 0.25%)')).toBeVisible();
  await captureScreen(page, 'editor-suggestion');

  await pressButton(page, 'Accept');
  await getField(page, 'Note to the author (optional)').fill('Checked against the label. Thank you.');
  await captureScreen(page, 'editor-accept');
  await confirmDialog(page, 'Publish');
  await page.close();

  await openAppSignedIn(secondPage, author, '/contributions');
  await pressButton(secondPage, /^Practice drops.*Accepted/);
  await expect(secondPage.getByRole('dialog')).toContainText('Editor: Checked against the label.');
  await captureScreen(secondPage, 'contribution-sheet');
  await pressButton(secondPage, 'Open in the reference');
  await expect(getArticle(secondPage, 'Practice drops').getByText('0.25%')).toBeVisible({timeout: SYNC_TIMEOUT_MS});
});

test('a suggested item is rejected with a note for its author', async ({page}) => {
  const author = await createAccount();
  const editorNote = 'Hyphema already covers this.';
  await submitContribution(author, {
    kind: 'wiki',
    title: 'Practice condition',
    summary: 'Blood in the eye',
    bodyMd: BODY,
  });
  await openSuggestion(page, 'Practice condition');
  await expect(page.getByText('Add this item’s details in the editor')).toBeVisible();
  await captureScreen(page, 'editor-suggestion-new');

  await pressButton(page, 'Reject');
  await getField(page, 'Note to the author').fill(editorNote);
  await confirmDialog(page, 'Reject');

  const {items} = await callApi('GET', '/contributions', {account: author});
  expect(items).toMatchObject([{state: 'rejected', editorNote}]);
});

test('a suggestion made on an older version is merged, and the newer edit stays', async ({page}) => {
  const {itemId, publishBody} = await createSuggestedEdit('Practice ointment');
  await publishBody(1, BODY.replace('one month', 'two weeks'));
  const editor = await openSuggestion(page, 'Practice ointment');
  await expect(page.getByText('The item has changed since this was written.')).toBeVisible();
  await captureScreen(page, 'editor-suggestion-outdated');

  await pressButton(page, 'Edit');
  await pressButton(page, 'Review and merge');
  await confirmDialog(page, 'Merge into the draft');
  await pressButton(page, 'Accept and publish');
  await confirmDialog(page, 'Publish');

  const {item} = await callApi('GET', `/editor/items/${itemId}`, {account: editor});
  expect(item).toMatchObject({version: 3, bodyMd: SUGGESTED_BODY.replace('one month', 'two weeks')});
});

test.describe('contributions', {tag: '@screenshots'}, () => {
  test('show an edit, its preview and its changes', async ({page}) => {
    await openAppSignedIn(page, await createAccount(), '/suggest/hyphema');
    await getField(page, 'Summary').fill('Blood in the anterior chamber');
    await captureScreen(page, 'contribution-form');
    await pressButton(page, 'Link to the reference');
    await page.getByRole('searchbox').fill('glaucoma');
    await captureScreen(page, 'editor-link-picker');
    await confirmDialog(page, 'Close');
    await selectOption(page, 'Preview');
    await expect(getArticle(page, 'Hyphema').getByRole('heading').first()).toBeVisible();
    await captureScreen(page, 'contribution-preview');
    await selectOption(page, 'Changes');

    await expect(page.getByRole('heading', {name: 'Summary'})).toBeVisible();
    await captureScreen(page, 'contribution-changes');
  });

  test('show an empty list and an invalid form', async ({page}) => {
    await openAppSignedIn(page, await createAccount(), '/contributions');
    await expect(page.getByText('No contributions yet')).toBeVisible();
    await captureScreen(page, 'contributions-empty');
    await pressButton(page, 'Suggest a new item');
    await pressButton(page, 'Send for review');

    await expect(page.getByText('Check: Title, Summary')).toBeVisible();
    await captureScreen(page, 'contribution-invalid');
  });

  test('show a draft beside a waiting and a rejected suggestion', async ({page}) => {
    const {author} = await createSuggestedEdit('Practice solution');
    const {id} = await submitContribution(author, {
      kind: 'wiki',
      title: 'Practice bleed',
      summary: 'Blood',
      bodyMd: '',
    });
    const rejection = {account: await createEditor(), body: {note: 'Hyphema already covers this.'}};
    await callApi('POST', `/editor/contributions/${id}/reject`, rejection);
    await openAppSignedIn(page, author, '/contributions');
    await pressButton(page, 'New item');
    await getField(page, 'Title').fill('Practice keratopathy after long-term use of preserved eye drops');
    await pressButton(page, 'Back');
    await expect(page.getByRole('heading', {name: 'Drafts'})).toBeVisible();
    await captureScreen(page, 'contributions');
    await pressButton(page, /^Practice keratopathy/);

    await expect(page.getByText('Your draft was kept.')).toBeVisible();
    await captureScreen(page, 'contribution-restored');
  });

  test('show a refused suggestion and the question before it is discarded', async ({page}) => {
    const author = await createAccount();
    await fillNewItem(page, author, 'Practice sign');
    await callApi('PUT', `/editor/suspensions/${author.user.id}`, {account: await createEditor()});
    await pressButton(page, 'Send for review');
    await pressButton(page, /^Practice sign.*Not sent/);
    await captureScreen(page, 'contribution-failed');
    await pressButton(page, 'Discard');

    await expect(page.getByRole('alertdialog')).toBeVisible();
    await captureScreen(page, 'contribution-discard');
  });

  test('show the draft of an item that has left the reference', async ({page}) => {
    await openAppSignedIn(page, await createAccount(), '/suggest/hyphema');
    await getField(page, 'Text').fill(SUGGESTED_BODY);
    await pressButton(page, 'Back');
    await expect(page.getByLabel('Reason or source')).toHaveCount(0);
    await page.evaluate(() =>
      window.preview.services.database.executeBatch([['DELETE FROM content_item WHERE id = ?', ['hyphema']]]),
    );
    await restartApp(page, '/suggest/hyphema');

    await expect(page.getByText('This item has left the reference')).toBeVisible();
    await captureScreen(page, 'contribution-missing-item');
  });

  test('show a list that could not be loaded', async ({page}) => {
    await abortRequests(page, '/contributions*');
    await openAppSignedIn(page, await createAccount(), '/contributions');

    await expect(page.getByText('Canthus could not be reached')).toBeVisible();
    await captureScreen(page, 'contributions-error');
  });

  test('show a suggestion that the editor has changed', async ({page}) => {
    await createSuggestedEdit('Practice emulsion');
    await openSuggestion(page, 'Practice emulsion');
    await pressButton(page, 'Edit');
    await getField(page, 'Text').fill(BODY);
    await pressButton(page, 'Back');
    await pressButton(page, /^Practice emulsion/);

    await expect(page.getByText('You have unpublished changes to this suggestion.')).toBeVisible();
    await captureScreen(page, 'editor-suggestion-edited');
  });

  test('show a suggestion that another editor has decided', async ({page}) => {
    const fields = {kind: 'wiki', title: 'Practice lesion', summary: 'A lesion', bodyMd: BODY};
    const {id} = await submitContribution(await createAccount(), fields);
    const editor = await openConsoleLink(page, 'Review queue');
    await page.getByText(fields.title).waitFor();
    await callApi('POST', `/editor/contributions/${id}/reject`, {account: editor, body: {note: 'Already covered.'}});
    await pressButton(page, /^Practice lesion/);

    await expect(page.getByText('This suggestion has been rejected.')).toBeVisible();
    await captureScreen(page, 'editor-suggestion-decided');
  });

  test('show the review queue', async ({page}) => {
    const {author} = await createSuggestedEdit('Practice suspension');
    await submitContribution(author, {kind: 'drug', title: 'Practice tablets', summary: 'A new drug', bodyMd: BODY});
    await openConsoleLink(page, 'Review queue');

    await expect(page.getByText('Practice tablets')).toBeVisible();
    await captureScreen(page, 'editor-review-queue');
  });
});

const {randomUUID} = require('node:crypto');
const {openAsBlob} = require('node:fs');
const {
  callApi,
  captureScreen,
  createEditor,
  expect,
  getArticle,
  getField,
  openAppSignedIn,
  test,
} = require('./support');
const {
  abortRequests,
  chooseFile,
  confirmDialog,
  createTerm,
  findFile,
  openConsoleLink,
  pressButton,
  selectOption,
  stallRequests,
} = require('./support/editorConsole');

const PICTURE_PATH = findFile('content/images', 'plate-hyphema.webp');

test.describe('a published item', () => {
  const FIRST_BODY = 'Use at night.\n\nKeep cool.';

  async function openTerm(page) {
    const editor = await createEditor();
    const {itemId, publishBody} = await createTerm(editor, 'Practice gel', FIRST_BODY);
    await openAppSignedIn(page, editor, `/edit/${itemId}`);
    return {publishBody, readItem: () => callApi('GET', `/editor/items/${itemId}`, {account: editor})};
  }

  async function publishConflictingDraft(page) {
    const term = await openTerm(page);
    await getField(page, 'Text').fill('Use at bedtime.\n\nKeep cool.');
    await term.publishBody(1, 'Use in the evening.\n\nKeep refrigerated.');
    await pressButton(page, 'Publish');
    await confirmDialog(page, 'Publish');
    return term;
  }

  test('merges a draft with the version that another editor published first', async ({page}) => {
    const {readItem} = await publishConflictingDraft(page);
    await expect(page.getByText('Version 2 came out after this draft was started.')).toBeVisible();
    await captureScreen(page, 'editor-conflict');

    await pressButton(page, 'Review and merge');
    await selectOption(page, /^This draft/);
    await captureScreen(page, 'editor-merge');
    await confirmDialog(page, 'Merge into the draft');
    await captureScreen(page, 'editor-changes');
    await pressButton(page, 'Publish');
    await confirmDialog(page, 'Publish');

    expect((await readItem()).item.bodyMd).toBe('Use at bedtime.\n\nKeep refrigerated.');
  });

  test('comes back from withdrawal when a version is restored', async ({page}) => {
    const {readItem} = await openTerm(page);
    await pressButton(page, /^Version 1/);
    await pressButton(page, /^Withdraw/);
    await captureScreen(page, 'editor-withdraw');
    await confirmDialog(page, 'Withdraw');
    expect(await readItem()).toMatchObject({isWithdrawn: true});
    await captureScreen(page, 'editor-withdrawn');

    await pressButton(page, /^Version 1/);
    await confirmDialog(page, 'Restore this version');

    expect(await readItem()).toMatchObject({isWithdrawn: false, item: {version: 3, bodyMd: FIRST_BODY}});
  });

  test('shows its review and versions', {tag: '@screenshots'}, async ({page}) => {
    const {publishBody} = await openTerm(page);
    await expect(getField(page, 'Text')).toHaveValue(FIRST_BODY);
    await captureScreen(page, 'editor-item');
    await publishBody(1, 'Use at bedtime.\n\nKeep cool.');
    await pressButton(page, /^Version 1/);
    await expect(page.getByText('Latest', {exact: true})).toBeVisible();
    await pressButton(page, /^Version 1/);
    await captureScreen(page, 'editor-restore');
    await confirmDialog(page, 'Close');
    await pressButton(page, /^Mark as clinically reviewed/);
    await captureScreen(page, 'editor-clinical-review');
    await confirmDialog(page, 'Record');

    await expect(page.getByRole('button', {name: /^Record a new review Test Editor/})).toBeVisible();
    await captureScreen(page, 'editor-item-status');
  });

  test('shows a failed publication', {tag: '@screenshots'}, async ({page}) => {
    await openTerm(page);
    await getField(page, 'Text').fill('Use at bedtime.');
    await abortRequests(page, '/editor/items/*');
    await pressButton(page, 'Publish');
    await pressButton(page.getByRole('dialog'), 'Publish');

    await expect(page.getByRole('dialog')).toContainText('Canthus could not be reached');
    await captureScreen(page, 'editor-publish-failed');
  });

  test('shows a skeleton while it loads', {tag: '@screenshots'}, async ({page}) => {
    await stallRequests(page, '/editor/items/*');
    await openAppSignedIn(page, await createEditor(), '/item/hyphema');
    await pressButton(page, 'Suggest edit');
    await captureScreen(page, 'editor-edit-choice');
    await pressButton(page, /^Edit and publish/);

    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, 'editor-item-loading');
  });
});

test.describe('a withdrawn item, whose pictures only editors may load,', () => {
  /** createFields receives the uploaded ContentImage, and returns the fields of the ItemDraft that use it. */
  async function openWithdrawnItem(page, createFields) {
    const account = await createEditor();
    const upload = new FormData();
    upload.append('file', await openAsBlob('assets/icon.png'), 'icon.png');
    const image = await callApi('POST', '/editor/images', {account, body: upload});
    const itemId = `withdrawn-${randomUUID()}`;
    const draft = {
      baseVersion: 0,
      title: 'Practice icon',
      summary: 'An icon',
      aliases: [],
      tags: [],
      ...createFields(image),
    };
    await callApi('PUT', `/editor/items/${itemId}`, {account, body: draft});
    await callApi('POST', `/editor/items/${itemId}/withdraw`, {account, body: {baseVersion: 1}});
    await openAppSignedIn(page, account, `/edit/${itemId}`);
  }

  const expectLoadedImage = (scope) => expect(scope.locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);

  test('previews the picture in its text', async ({page}) => {
    await openWithdrawnItem(page, ({key}) => ({kind: 'term', bodyMd: `![Icon](${key})`, details: {}}));

    await selectOption(page, 'Preview');

    await expectLoadedImage(getArticle(page, 'Practice icon'));
  });

  test('shows the picture to label', async ({page}) => {
    const details = {labels: [{text: 'Iris', x: 0.5, y: 0.5}], credit: 'Illustration', region: 'cornea'};
    await openWithdrawnItem(page, ({key, thumbnailKey, width, height}) => ({
      kind: 'diagram',
      bodyMd: '',
      details: {...details, imageKey: key, thumbnailKey, width, height},
    }));

    await selectOption(page, 'Details');

    await expectLoadedImage(page.getByRole('group', {name: 'Picture'}));
    await expectLoadedImage(page.getByRole('group', {name: 'Labels'}));
  });
});

test.describe('a new atlas plate', () => {
  async function startPlate(page) {
    const editor = await openConsoleLink(page, 'Content');
    await pressButton(page, 'New item');
    await pressButton(page, /^Wiki/);
    await selectOption(page, /^Atlas/);
    await getField(page, 'Title').fill('Practice plate');
    await getField(page, 'Summary').fill('A level of blood in the anterior chamber');
    return editor;
  }

  async function addLabeledPicture(page) {
    await chooseFile(page.getByRole('button', {name: 'Upload'}), PICTURE_PATH);
    const picture = page.getByRole('button', {name: /^Tap /});
    await picture.click({position: {x: 40, y: 40}});
    await getField(page, 'Finding').fill('Layered blood');
    await pressButton(page, 'Move this label');
    const {width, height} = await picture.boundingBox();
    await picture.click({position: {x: 0.5 * width, y: 0.7 * height}});
  }

  test('is published with its label and details', async ({page}) => {
    const editor = await startPlate(page);
    await selectOption(page, 'Details');
    await addLabeledPicture(page);
    await captureScreen(page, 'editor-labels');
    await getField(page, 'Credit').fill('Illustration');
    for (const name of ['Anterior chamber', 'Slit lamp', 'Right eye']) {
      await selectOption(page, name);
    }
    await captureScreen(page, 'editor-choices');
    await pressButton(page, 'Add a calculator');
    await pressButton(page, /^Ocular trauma score/);
    await pressButton(page, 'Add a source');
    await getField(page, 'Citation').fill('Example source');
    await getField(page, 'Web address').fill('example.org/plate');
    await captureScreen(page, 'editor-references');
    await selectOption(page, 'Preview');
    await captureScreen(page, 'editor-plate-preview');

    await pressButton(page, 'Publish');
    await confirmDialog(page, 'Publish');

    const {item} = await callApi('GET', '/editor/items/plate-practice-plate', {account: editor});
    expect(item.details).toMatchObject({
      region: 'anteriorChamber',
      eye: 'OD',
      calculatorIds: ['ocularTraumaScore'],
      sources: [{title: 'Example source', url: 'https://example.org/plate'}],
      labels: [{text: 'Layered blood', x: expect.closeTo(0.5, 1), y: expect.closeTo(0.7, 1)}],
    });
  });

  test('shows its unfinished draft', {tag: '@screenshots'}, async ({page}) => {
    await startPlate(page);
    await pressButton(page, /^Atlas/);
    await captureScreen(page, 'editor-kinds');
    await confirmDialog(page, 'Close');
    await pressButton(page, 'Publish');
    await expect(page.getByText('Check: Picture, Labels, Credit, Region, Imaging, Eye')).toBeVisible();
    await captureScreen(page, 'editor-invalid');
    await addLabeledPicture(page);
    await pressButton(page, /^1 Layered blood/);
    await getField(page, 'Description (optional)').fill('With a flat top');
    await captureScreen(page, 'editor-label-list');
    await pressButton(page, 'Remove Label 1');
    await captureScreen(page, 'editor-label-remove');
    await confirmDialog(page, 'Cancel');
    await pressButton(page, 'Back');

    await expect(page.getByRole('button', {name: /^Practice plate.*On this phone/})).toBeVisible();
    await captureScreen(page, 'editor-items');
  });
});

test('shows the withdrawn items', {tag: '@screenshots'}, async ({page}) => {
  const account = await createEditor();
  const {itemId} = await createTerm(account, 'Practice lotion', 'No longer made.');
  await callApi('POST', `/editor/items/${itemId}/withdraw`, {account, body: {baseVersion: 1}});
  await openConsoleLink(page, 'Content');

  await expect(page.getByText('Practice lotion')).toBeVisible();
  await captureScreen(page, 'editor-items-withdrawn');
});

test('shows that no item matches a search', {tag: '@screenshots'}, async ({page}) => {
  await openConsoleLink(page, 'Content');
  await page.getByRole('searchbox').fill('zzzzzz');

  await expect(page.getByText(/Nothing matches/)).toBeVisible();
  await captureScreen(page, 'editor-items-no-match');
});

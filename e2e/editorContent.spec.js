const {randomUUID} = require('node:crypto');
const {openAsBlob, readdirSync} = require('node:fs');
const {
  callApi,
  captureScreen,
  createEditor,
  expect,
  getArticle,
  getField,
  openApp,
  openAppSignedIn,
  syncNow,
  test,
} = require('./support');
const {
  abortRequests,
  chooseFile,
  confirmDialog,
  createTerm,
  openConsoleLink,
  pressButton,
  selectOption,
  stallRequests,
} = require('./support/editorConsole');

const findFile = (directory, suffix) =>
  `${directory}/${readdirSync(directory, {recursive: true}).find((name) => name.endsWith(suffix))}`;

const createTextFile = (name, text) => ({name, mimeType: 'text/plain', buffer: Buffer.from(text)});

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

test.describe('a rule table', () => {
  async function openRuleTable(page, calculatorName) {
    await openConsoleLink(page, 'Calculator tables');
    await pressButton(page, new RegExp(`^${calculatorName}`));
  }

  async function saveAltitudeRun(page) {
    await openApp(page, '/calculator/altitudeGat');
    await page.getByRole('textbox', {name: 'Measured IOP'}).fill('16');
    await page.getByRole('textbox', {name: 'Altitude'}).fill('2000');
    await pressButton(page, 'Done');
    await pressButton(page, 'Save to history');
  }

  test('that is pasted changes a result on another phone and marks its saved run', async ({page, secondPage}) => {
    const result = secondPage.getByRole('region', {name: 'Result'});
    await saveAltitudeRun(secondPage);
    await expect(result).toContainText('16–18 mmHg');
    await openRuleTable(page, 'IOP at altitude');
    const copiedText = '```json\n{\n  “mmHgPer1000M”: 1.5, // revised\n  “extrapolatedAboveM”: 2500,\n}\n```';
    await page.evaluate((text) => navigator.clipboard.writeText(text), copiedText);

    await pressButton(page, 'Paste');
    await expect(getField(page, 'Rule table')).toHaveValue(copiedText);
    await getField(page, 'New source (optional)').fill('A practice study of tonometry at altitude.');
    await pressButton(page, 'Check table');
    await expect(page.getByLabel('From 1 to 1.5')).toBeVisible();
    await captureScreen(page, 'editor-rule-changes');
    await confirmDialog(page, 'Publish version 2');
    await page.close();

    await syncNow(secondPage);
    await pressButton(secondPage, /^History/);
    await pressButton(secondPage, /^IOP at altitude.*Updated rules available/);
    await pressButton(secondPage, 'Recalculate');
    await expect(result).toContainText('16–19 mmHg');
  });

  test('from a file is refused with each invalid field named', async ({page}) => {
    await openRuleTable(page, 'IOP at altitude');
    const file = createTextFile('altitude.json', '\uFEFF{\r\n\t"mmHgPer1000M": 15\r\n}\r\n');

    await chooseFile(page.getByRole('button', {name: 'Choose a file'}), file);
    await expect(page.getByText('Loaded from altitude.json')).toBeVisible();
    await pressButton(page, 'Check table');

    await expect(page.getByRole('dialog')).toContainText(
      /extrapolatedAboveM.*This is required.*mmHgPer1000M.*Enter [\d.]+ or less/,
    );
    await captureScreen(page, 'editor-rule-errors');
  });

  test('warns that a newer version exists', {tag: '@screenshots'}, async ({page}) => {
    await page.route('**/rule-table/check', async (route) => {
      const check = await (await route.fetch()).json();
      await route.fulfill({json: {...check, baseVersion: check.baseVersion + 1}});
    });
    await openRuleTable(page, 'Hydroxychloroquine');
    await getField(page, 'New source (optional)').fill('A practice guideline.');
    await pressButton(page, 'Check table');

    await expect(page.getByText('is newer than the table that you started from')).toBeVisible();
    await captureScreen(page, 'editor-rule-outdated');
  });

  test('is missing after its calculator is deleted', {tag: '@screenshots'}, async ({page}) => {
    await openConsoleLink(page, 'Calculator tables');
    await page.getByText('IOP at altitude').waitFor();
    await page.evaluate(() => window.preview.services.database.executeBatch([['DELETE FROM calculator_definition']]));
    await pressButton(page, /^IOP at altitude/);

    await expect(page.getByText('This calculator is no longer in the reference.')).toBeVisible();
    await captureScreen(page, 'editor-rule-missing');
  });

  test('is shown, and locked while it is checked', {tag: '@screenshots'}, async ({page}) => {
    await stallRequests(page, '/editor/calculators/**');
    await openConsoleLink(page, 'Calculator tables');
    await captureScreen(page, 'editor-rule-tables');
    await pressButton(page, /^Hydroxychloroquine/);
    await captureScreen(page, 'editor-rule-table');
    await pressButton(page, 'Check table');

    await expect(page.getByRole('button', {name: 'Check table'})).toBeDisabled();
    await captureScreen(page, 'editor-rule-checking');
  });
});

test.describe('a recording', () => {
  async function fillRecordingForm(page) {
    await openConsoleLink(page, 'Audio and video');
    await pressButton(page, 'Add a recording');
    await chooseFile(page.getByRole('button', {name: /MP4, M4A or MP3/}), findFile('content/media', '.mp4'));
    await expect(page.getByRole('group', {name: 'Recording'})).toContainText(/Video · \d+:\d\d/);
    await getField(page, 'Title').fill('Practice lecture');
    await getField(page, 'Summary').fill('A recording for practice');
  }

  test('is published with its transcript', async ({page}) => {
    await fillRecordingForm(page);
    const captions = createTextFile('lecture.srt', '1\n00:00:00,000 --> 00:00:02,000\nWelcome.\n');
    await chooseFile(page.getByRole('button', {name: /WebVTT or SRT/}), captions);
    await expect(page.getByText('1 caption')).toBeVisible();
    await captureScreen(page, 'editor-media-form');

    await pressButton(page, 'Upload and publish');

    await expect(page.getByRole('button', {name: 'Remove Practice lecture'})).toBeAttached();
    await captureScreen(page, 'editor-media');
    const {items} = await callApi('GET', '/media');
    expect(items.find(({title}) => title === 'Practice lecture')).toMatchObject({
      kind: 'video',
      transcript: [{startSec: 0, endSec: 2, text: 'Welcome.'}],
    });
  });

  test('stops uploading when the editor confirms leaving', async ({page}) => {
    await stallRequests(page, '/editor/recordings');
    await fillRecordingForm(page);
    await Promise.all([page.waitForRequest(/recordings$/), pressButton(page, 'Upload and publish')]);
    await captureScreen(page, 'editor-media-uploading');

    await pressButton(page, 'Back');
    await captureScreen(page, 'editor-media-stop');
    const [request] = await Promise.all([page.waitForEvent('requestfailed'), confirmDialog(page, 'Stop')]);

    expect(request.url()).toMatch(/\/editor\/recordings$/);
  });

  test('shows a failed upload and an unusable file', {tag: '@screenshots'}, async ({page}) => {
    await abortRequests(page, '/editor/recordings');
    await fillRecordingForm(page);
    await chooseFile(page.getByRole('button', {name: /WebVTT or SRT/}), createTextFile('notes.txt', 'Plain notes'));
    await pressButton(page, 'Upload and publish');

    await expect(page.getByText('Canthus could not be reached')).toBeVisible();
    await captureScreen(page, 'editor-media-failed');
  });

  test('shows the question before its removal', {tag: '@screenshots'}, async ({page}) => {
    await openConsoleLink(page, 'Audio and video');
    await page
      .getByRole('button', {name: /^Remove /})
      .first()
      .click();

    await expect(page.getByRole('dialog')).toContainText('Remove this recording?');
    await captureScreen(page, 'editor-media-remove');
  });
});

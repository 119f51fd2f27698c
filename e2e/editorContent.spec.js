const {readdirSync} = require('node:fs');
const {
  callApi,
  captureScreen,
  createEditor,
  expect,
  getArticle,
  openApp,
  openAppSignedIn,
  restartApp,
  syncNow,
  test,
} = require('./support');
const {chooseFile, confirmDialog, createTerm, getField, pressButton, selectOption} = require('./support/editorConsole');

const findFile = (directory, suffix) =>
  `${directory}/${readdirSync(directory, {recursive: true}).find((name) => name.endsWith(suffix))}`;

const createTextFile = (name, text) => ({name, mimeType: 'text/plain', buffer: Buffer.from(text)});

const PICTURE_PATH = findFile('content/images', 'plate-hyphema.webp');

test('two editors cannot overwrite each other, and an earlier version is restored', async ({page}) => {
  const editor = await createEditor();
  const {itemId, publishBody} = await createTerm(editor, 'Practice gel', 'Use at night.\n\nKeep cool.');
  const readItem = () => callApi('GET', `/editor/items/${itemId}`, {account: editor});
  await openAppSignedIn(page, editor, `/edit/${itemId}`);

  await test.step('the refused text is kept and merged', async () => {
    await getField(page, 'Text').fill('Use at bedtime.\n\nKeep cool.');
    await publishBody(1, 'Use in the evening.\n\nKeep refrigerated.');
    await pressButton(page, 'Publish');
    await confirmDialog(page, 'Publish');
    await expect(page.getByText('Version 2 came out after this draft was started.')).toBeVisible();
    await expect(getField(page, 'Text')).toHaveValue(/^Use at bedtime/);
    await captureScreen(page, 'editor-conflict');
    await pressButton(page, 'Review and merge');
    await selectOption(page, /^This draft/);
    await captureScreen(page, 'editor-merge');
    await confirmDialog(page, 'Merge into the draft');
  });

  await test.step('an uploaded picture is previewed and published', async () => {
    await selectOption(page, 'Write');
    await chooseFile(page.getByRole('button', {name: 'Insert a picture'}), PICTURE_PATH);
    await expect(getField(page, 'Text')).toHaveValue(/!\[Caption]/);
    await selectOption(page, 'Preview');
    await expect(getArticle(page, 'Practice gel').locator('img')).toBeVisible();
    await pressButton(page, 'Publish');
    await confirmDialog(page, 'Publish');
    expect((await readItem()).item.bodyMd).toMatch(/^Use at bedtime\.\n\nKeep refrigerated\.\n\n!\[/);
  });

  await test.step('the item is reviewed, withdrawn and restored', async () => {
    await syncNow(page);
    await restartApp(page, `/item/${itemId}`);
    await pressButton(page, 'Suggest edit');
    await captureScreen(page, 'editor-edit-choice');
    await pressButton(page, /^Edit and publish/);
    await pressButton(page, /^Version 3/);
    await pressButton(page, /^Mark as clinically reviewed/);
    await captureScreen(page, 'editor-clinical-review');
    await confirmDialog(page, 'Record');
    await expect(page.getByRole('button', {name: /^Record a new review Test Editor/})).toBeVisible();
    await captureScreen(page, 'editor-item-status');
    await pressButton(page, /^Withdraw/);
    await confirmDialog(page, 'Withdraw');
    await expect(page.getByRole('button', {name: /^Version 4/})).toBeVisible();
    expect(await readItem()).toMatchObject({isWithdrawn: true});
    await pressButton(page, /^Version 1/);
    await captureScreen(page, 'editor-restore');
    await confirmDialog(page, 'Restore this version');
    await pressButton(page, 'Back');
    await expect(getField(page, 'Text')).toHaveValue('Use at night.\n\nKeep cool.');
    expect(await readItem()).toMatchObject({isWithdrawn: false, item: {version: 6}});
  });
});

test('an uploaded picture is labeled and published as an atlas plate', async ({page}) => {
  const editor = await createEditor();
  await openAppSignedIn(page, editor, '/editor');
  await pressButton(page, /^Content/);
  await pressButton(page, 'New item');
  await pressButton(page, /^Wiki/);
  await captureScreen(page, 'editor-kinds');
  await selectOption(page, /^Atlas/);
  await getField(page, 'Title').fill('Practice plate');
  await getField(page, 'Summary').fill('A level of blood in the anterior chamber');
  await pressButton(page, 'Back');
  await captureScreen(page, 'editor-items');
  await pressButton(page, /^Practice plate/);
  await pressButton(page, 'Publish');
  await expect(page.getByText('Check: Picture, Labels, Credit, Region, Imaging, Eye')).toBeVisible();
  await captureScreen(page, 'editor-invalid');

  await chooseFile(page.getByRole('button', {name: 'Upload'}), PICTURE_PATH);
  const picture = page.getByRole('button', {name: /^Tap /});
  await picture.click({position: {x: 40, y: 40}});
  await getField(page, 'Finding').fill('Layered blood');
  await pressButton(page, 'Move this label');
  const {width, height} = await picture.boundingBox();
  await picture.click({position: {x: 0.5 * width, y: 0.7 * height}});
  await captureScreen(page, 'editor-labels');
  await pressButton(page, /^1 Layered blood/);
  await getField(page, 'Description (optional)').fill('With a flat top');
  await captureScreen(page, 'editor-label-list');
  await getField(page, 'Credit').fill('Credit of the first picture');
  await chooseFile(page.getByRole('button', {name: 'Replace'}), PICTURE_PATH);
  await expect(getField(page, 'Credit')).toHaveValue('');
  await getField(page, 'Credit').fill('Illustration');
  for (const name of ['Anterior chamber', 'Slit lamp', 'Right eye']) {
    await selectOption(page, name);
  }
  await captureScreen(page, 'editor-choices');
  await getField(page, 'Topics').fill('Practice \n\npractice\nDemo');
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
  expect(item.tags).toEqual(['practice', 'demo']);
  expect(item.details).toMatchObject({
    region: 'anteriorChamber',
    eye: 'OD',
    calculatorIds: ['ocularTraumaScore'],
    sources: [{title: 'Example source', url: 'https://example.org/plate'}],
    labels: [
      {text: 'Layered blood', description: 'With a flat top', x: expect.closeTo(0.5, 1), y: expect.closeTo(0.7, 1)},
    ],
  });
});

test('a new rule table changes a result on another phone and marks its saved run', async ({page, secondPage}) => {
  const result = secondPage.getByRole('region', {name: 'Result'});
  await openApp(secondPage, '/calculator/altitudeGat');
  await secondPage.getByRole('textbox', {name: 'Measured IOP'}).fill('16');
  await secondPage.getByRole('textbox', {name: 'Altitude'}).fill('2000');
  await pressButton(secondPage, 'Done');
  await expect(result).toContainText('16–18 mmHg');
  await pressButton(secondPage, 'Save to history');

  await openAppSignedIn(page, await createEditor(), '/editor');
  await pressButton(page, /^Calculator tables/);
  await captureScreen(page, 'editor-rule-tables');
  await pressButton(page, /^IOP at altitude/);
  await captureScreen(page, 'editor-rule-table');
  await getField(page, 'Rule table').fill('{"mmHgPer1000M": 15}');
  await pressButton(page, 'Check table');
  await expect(page.getByRole('dialog')).toContainText(
    /extrapolatedAboveM.*This is required.*mmHgPer1000M.*Enter 5 or less/,
  );
  await captureScreen(page, 'editor-rule-errors');
  await confirmDialog(page, 'Back to the table');
  const text = '\uFEFF{\r\n\t"mmHgPer1000M": 1.5, // revised\r\n\t"extrapolatedAboveM": 2500,\r\n}\r\n';
  await chooseFile(page.getByRole('button', {name: 'Choose a file'}), createTextFile('altitude.json', text));
  await expect(page.getByText('Loaded from altitude.json')).toBeVisible();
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

test('a recording is added with its transcript, then removed', async ({page}) => {
  const findRecording = async () =>
    (await callApi('GET', '/media')).items.find(({title}) => title === 'Practice lecture');
  await openAppSignedIn(page, await createEditor(), '/editor');
  await pressButton(page, /^Audio and video/);
  await pressButton(page, 'Add a recording');
  await chooseFile(page.getByRole('button', {name: /MP4, M4A or MP3/}), findFile('content/media', '.mp4'));
  await expect(page.getByRole('group', {name: 'Recording'})).toContainText(/Video · \d+:\d\d/);
  const captions = createTextFile('lecture.srt', '1\n00:00:00,000 --> 00:00:02,000\nWelcome.\n');
  await chooseFile(page.getByRole('button', {name: /WebVTT or SRT/}), captions);
  await getField(page, 'Title').fill('Practice lecture');
  await getField(page, 'Summary').fill('A recording for practice');
  await expect(page.getByText('1 caption')).toBeVisible();
  await captureScreen(page, 'editor-media-form');
  await pressButton(page, 'Upload and publish');
  await expect(page.getByText('Practice lecture is published')).toBeVisible();
  expect(await findRecording()).toMatchObject({
    kind: 'video',
    transcript: [{startSec: 0, endSec: 2, text: 'Welcome.'}],
  });
  await captureScreen(page, 'editor-media');

  await pressButton(page, 'Remove Practice lecture');
  await confirmDialog(page, 'Remove');

  expect(await findRecording()).toBeUndefined();
});

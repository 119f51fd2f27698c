const {callApi, captureScreen, expect, getField, test} = require('./support');
const {
  abortRequests,
  chooseFile,
  confirmDialog,
  createTextFile,
  findFile,
  openConsoleLink,
  pressButton,
  stallRequests,
} = require('./support/editorConsole');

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

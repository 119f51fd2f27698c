const {randomUUID} = require('node:crypto');
const {openAsBlob} = require('node:fs');
const {startFeedServer} = require('../dev/demo/feedServer');
const {
  callApi,
  captureScreen,
  createAccount,
  createEditor,
  expect,
  getField,
  openApp,
  openAppSignedIn,
  setDeviceState,
  test,
} = require('./support');
const {
  abortRequests,
  confirmDialog,
  openConsoleLink,
  pressButton,
  selectOption,
  stallRequests,
} = require('./support/editorConsole');

const getCard = (page, hasText) => page.getByRole('article').filter({hasText});

async function createMember(displayName) {
  const account = await createAccount({displayName});
  await callApi('PUT', '/me/rules-acceptance', {account});
  return account;
}

test.describe('a post with three reports', () => {
  /** Resolves to readPost(), which reads the reply as a signed-out user. */
  async function createReportedReply(body) {
    const names = ['Test Seller', 'Test Resident', 'Test Student', 'Test Fellow'];
    const [author, ...reporters] = await Promise.all(names.map(createMember));
    const thread = {
      id: randomUUID(),
      title: 'Which lens for the far periphery?',
      body: 'I use a 20 D. Is a 28 D worth it?',
    };
    await callApi('POST', '/forums/retina/threads', {account: reporters[0], body: thread});
    const upload = new FormData();
    upload.append('file', await openAsBlob('assets/icon.png'), 'icon.png');
    const {key: imageKey} = await callApi('POST', '/uploads', {account: author, body: upload});
    const postsPath = `/threads/${thread.id}/posts`;
    const post = await callApi('POST', postsPath, {account: author, body: {id: randomUUID(), body, imageKey}});
    for (const [index, reason] of ['spam', 'spam', 'other'].entries()) {
      await callApi('POST', `/posts/${post.id}/reports`, {account: reporters[index], body: {reason}});
    }
    return async () => (await callApi('GET', postsPath)).items[1];
  }

  test('is hidden and waits in the report queue', async ({page}) => {
    const readPost = await createReportedReply('Lenses at half price, this week only.');
    const card = getCard(page, 'Lenses at half price');

    await openAppSignedIn(page, await createEditor(), '/me');
    await pressButton(page, /^Editor console/);
    await expect(page.getByText(/things? to look at/)).toBeVisible();
    await captureScreen(page, 'editor-console');
    await pressButton(page, /^Report queue.* \d+$/);

    expect(await readPost()).toMatchObject({state: 'hidden'});
    await expect(card).toContainText(/Hidden.*Which lens for the far periphery.*Is a 28 D worth it/);
    await expect(card).toContainText(/Spam or advertising.*Test Resident, Test Student/);
    await expect(card.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
    await captureScreen(page, 'editor-reports');
  });

  test('leaves the queue and stays hidden when its reports are upheld', async ({page}) => {
    const readPost = await createReportedReply('Buy two lenses and get a third.');
    const card = getCard(page, 'Buy two lenses');
    await openConsoleLink(page, 'Report queue');

    await pressButton(card, 'Uphold');
    await captureScreen(page, 'editor-report-uphold');
    await confirmDialog(page, 'Uphold');

    await expect(card).toBeHidden();
    expect(await readPost()).toMatchObject({state: 'hidden', body: ''});
  });

  test('shows the actions on its thread and author', {tag: '@screenshots'}, async ({page}) => {
    await createReportedReply('Message me for cheap lenses.');
    const card = getCard(page, 'cheap lenses');
    await openConsoleLink(page, 'Report queue');
    await pressButton(card, 'Lock thread');
    await expect(card.getByRole('button', {name: 'Unlock thread'})).toBeVisible();
    await pressButton(card, 'Suspend');
    await captureScreen(page, 'editor-report-suspend');
    await confirmDialog(page, 'Suspend');
    await captureScreen(page, 'editor-report-actions');
    await pressButton(page, 'Back');
    await pressButton(page, /^Suspended members/);
    await captureScreen(page, 'editor-suspensions');
    await pressButton(page, 'Reinstate Test Seller');
    await expect(page.getByText('Test Seller can post again')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, /^Activity/);

    await expect(page.getByText(/^Reinstated a memberTest SellerTest Editor/)).toBeVisible();
    await captureScreen(page, 'editor-activity');
  });
});

test.describe('a directory entry', () => {
  async function openPendingEntry(page, name) {
    const owner = await createMember('Test Owner');
    const entry = {name, specialty: 'lowVision', region: 'Tasmania', contactUrl: 'example.org'};
    await callApi('PUT', '/me/directory-entry', {account: owner, body: entry});
    await openConsoleLink(page, 'Directory approvals');
    return {owner, card: getCard(page, name)};
  }

  test('is declined with a note for its owner', async ({page}) => {
    const {owner, card} = await openPendingEntry(page, 'Practice Lens Shop');
    const editorNote = 'Please list a practice, not a shop.';

    await pressButton(card, 'Decline');
    await getField(page, 'Note to the author').fill(editorNote);
    await captureScreen(page, 'editor-directory-decline');
    await confirmDialog(page, 'Decline');

    await expect(card).toBeHidden();
    expect(await callApi('GET', '/me/directory-entry', {account: owner})).toMatchObject({state: 'removed', editorNote});
  });

  test('is shown waiting, listed and after a failed removal', {tag: '@screenshots'}, async ({page}) => {
    const {card} = await openPendingEntry(page, 'Practice Eye Clinic');
    await expect(card).toBeVisible();
    await captureScreen(page, 'editor-directory');
    await pressButton(card, 'Approve');
    await selectOption(page, 'Listed');
    await expect(card.getByRole('button', {name: 'Remove'})).toBeVisible();
    await captureScreen(page, 'editor-directory-listed');
    await abortRequests(page, '/editor/directory/*/decision');
    await pressButton(card, 'Remove');
    await getField(page, 'Note to the author').fill('The practice has closed.');
    await pressButton(page.getByRole('dialog'), 'Remove');

    await expect(page.getByRole('dialog')).toContainText('Canthus could not be reached');
    await captureScreen(page, 'editor-directory-failed');
  });
});

test.describe('a feed', () => {
  const findFeedUrl = async (path) => (await startFeedServer()).find(({url}) => url.endsWith(path)).url;

  test('is added, and shows why its address fails', async ({page}) => {
    await openConsoleLink(page, 'Feeds');
    await pressButton(page, 'Add a feed');
    await getField(page, 'Title').fill('A failing feed');
    await getField(page, 'Feed address').fill(await findFeedUrl('/unavailable'));
    await captureScreen(page, 'editor-feed-form');

    await pressButton(page, 'Save');

    await expect(getCard(page, 'A failing feed')).toContainText('503');
    await captureScreen(page, 'editor-feed-failing');
  });

  test('has its address checked while it is inactive', async ({page}) => {
    const feed = {title: 'An inactive feed', url: await findFeedUrl('/news'), category: 'news', active: false};
    await callApi('POST', '/editor/feeds', {account: await createEditor(), body: feed});
    const card = getCard(page, feed.title);
    await openConsoleLink(page, 'Feeds');
    await expect(card).toContainText('Not fetched yet');

    await pressButton(card, 'Check');

    await expect(card).toContainText('Working');
    await captureScreen(page, 'editor-feeds');
  });

  test('shows that it is stale', {tag: '@screenshots'}, async ({page}) => {
    const account = await createEditor();
    const feed = {title: 'A dead feed', url: await findFeedUrl('/unavailable'), category: 'news', active: true};
    const {id} = await callApi('POST', '/editor/feeds', {account, body: feed});
    await callApi('POST', `/editor/feeds/${id}/fetch`, {account});
    await callApi('POST', `/editor/feeds/${id}/fetch`, {account});
    await openConsoleLink(page, 'Feeds');

    await expect(getCard(page, feed.title)).toContainText('Stale');
    await captureScreen(page, 'editor-feed-stale');
  });

  test('shows its invalid fields', {tag: '@screenshots'}, async ({page}) => {
    await openConsoleLink(page, 'Feeds');
    await pressButton(page, 'Add a feed');
    await pressButton(page, 'Save');

    await expect(page.getByText('Enter an address such as')).toBeVisible();
    await captureScreen(page, 'editor-feed-invalid');
  });
});

test.describe('the console', {tag: '@screenshots'}, () => {
  test('shows feedback', async ({page}) => {
    const text = 'Please add a contact lens calculator.';
    await callApi('POST', '/feedback', {body: {id: randomUUID(), text, appVersion: '0.1.0'}});
    await openConsoleLink(page, 'User feedback');

    await expect(getCard(page, text)).toContainText('Not signed in');
    await captureScreen(page, 'editor-feedback');
  });

  test('shows an empty queue', async ({page}) => {
    await page.route('**/api/editor/reports', (route) => route.fulfill({json: {items: []}}));
    await openConsoleLink(page, 'Report queue');

    await expect(page.getByText('No open reports')).toBeVisible();
    await captureScreen(page, 'editor-reports-empty');
  });

  test('shows the skeletons of its queues', async ({page}) => {
    await stallRequests(page, '/editor/**');
    await openConsoleLink(page, 'Report queue');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, 'editor-cards-loading');
    await pressButton(page, 'Back');
    await pressButton(page, /^Review queue/);

    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, 'editor-rows-loading');
  });

  test('shows failed requests', async ({page}) => {
    await abortRequests(page, '/editor/**');
    await openConsoleLink(page, 'Review queue');
    await expect(page.getByText('Canthus could not be reached')).toBeVisible();
    await captureScreen(page, 'editor-queue-error');
    await pressButton(page, 'Back');

    await expect(page.getByText('Your queues')).toBeVisible();
    await captureScreen(page, 'editor-console-error');
  });

  test('shows that a queue needs a connection', async ({page}) => {
    await openAppSignedIn(page, await createEditor(), '/editor');
    await setDeviceState(page, {connection: 'airplane'});
    await pressButton(page, /^User feedback/);

    await expect(page.getByRole('heading', {name: /offline/})).toBeVisible();
    await captureScreen(page, 'editor-offline');
  });

  test('shows that a member has no access', async ({page}) => {
    await openAppSignedIn(page, await createAccount(), '/editor');

    await expect(page.getByText('For editors only')).toBeVisible();
    await captureScreen(page, 'editor-forbidden');
  });

  test('shows that it needs a sign-in', async ({page}) => {
    await openApp(page, '/editor');

    await expect(page.getByText('Sign in with an editor’s account')).toBeVisible();
    await captureScreen(page, 'editor-signed-out');
  });
});

const {randomUUID} = require('node:crypto');
const {openAsBlob} = require('node:fs');
const {startFeedServer} = require('../dev/demo/feedServer');
const {
  callApi,
  captureScreen,
  createAccount,
  createEditor,
  expect,
  openAppSignedIn,
  setDeviceState,
  test,
} = require('./support');
const {confirmDialog, getField, pressButton, selectOption} = require('./support/editorConsole');

const getCard = (page, hasText) => page.getByRole('article').filter({hasText});

async function createMember(displayName) {
  const account = await createAccount({displayName});
  await callApi('PUT', '/me/rules-acceptance', {account});
  return account;
}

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
  const post = await callApi('POST', `/threads/${thread.id}/posts`, {
    account: author,
    body: {id: randomUUID(), body, imageKey},
  });
  for (const [index, reason] of ['spam', 'spam', 'other'].entries()) {
    await callApi('POST', `/posts/${post.id}/reports`, {account: reporters[index], body: {reason}});
  }
  return {author, threadId: thread.id};
}

test('a post with three reports is hidden and waits in the report queue', async ({page}) => {
  const {author, threadId} = await createReportedReply('Lenses at half price, this week only.');
  const readPostState = async () => (await callApi('GET', `/threads/${threadId}/posts`)).items[1].state;
  const card = getCard(page, 'Lenses at half price');
  expect(await readPostState()).toBe('hidden');

  await openAppSignedIn(page, await createEditor({displayName: 'Test Moderator'}), '/me');
  await pressButton(page, /^Editor console/);
  await expect(page.getByText(/things? to look at/)).toBeVisible();
  await captureScreen(page, 'editor-console');
  await pressButton(page, /^Report queue.* \d+$/);
  await expect(card).toContainText(/Hidden.*Which lens for the far periphery.*Is a 28 D worth it/);
  await expect(card).toContainText(/Spam or advertising.*Test Resident, Test Student/);
  await expect(card.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await captureScreen(page, 'editor-reports');

  await pressButton(card, 'Lock thread');
  await expect(card.getByRole('button', {name: 'Unlock thread'})).toBeVisible();
  await pressButton(card, /^Which lens/);
  await page.getByLabel('Unlock thread').click();
  await expect(page.getByLabel('Lock thread', {exact: true})).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(card, 'Suspend');
  await confirmDialog(page, 'Suspend');
  expect(await callApi('GET', '/me', {account: author})).toMatchObject({isSuspended: true});
  await pressButton(card, 'Dismiss');
  await confirmDialog(page, 'Dismiss');
  await expect(card).toBeHidden();
  expect(await readPostState()).toBe('visible');
  await captureScreen(page, 'editor-reports-empty');

  await pressButton(page, 'Back');
  await pressButton(page, /^Suspended members/);
  await captureScreen(page, 'editor-suspensions');
  await pressButton(page, 'Reinstate Test Seller');
  await expect(page.getByText('Test Seller can post again')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Activity/);
  await expect(page.getByText(/^Reinstated a memberTest SellerTest Moderator/)).toBeVisible();
  await captureScreen(page, 'editor-activity');
});

test('an editor approves a directory entry, adds a feed and reads feedback', async ({page}) => {
  const [member, editor, feeds] = await Promise.all([createMember('Test Owner'), createEditor(), startFeedServer()]);
  const entry = {name: 'Practice Eye Clinic', specialty: 'lowVision', region: 'Tasmania', contactUrl: 'example.org'};
  await callApi('PUT', '/me/directory-entry', {account: member, body: entry});
  await callApi('POST', '/feedback', {
    body: {id: randomUUID(), text: 'Please add a contact lens calculator.', appVersion: '0.1.0'},
  });
  await openAppSignedIn(page, editor, '/editor');

  await test.step('directory', async () => {
    await pressButton(page, /^Directory approvals.* \d+$/);
    await captureScreen(page, 'editor-directory');
    await pressButton(getCard(page, entry.name), 'Approve');
    await selectOption(page, 'Listed');
    await expect(getCard(page, entry.name).getByRole('button', {name: 'Remove'})).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('feed', async () => {
    const card = getCard(page, 'A failing feed');
    await pressButton(page, /^Feeds/);
    await pressButton(page, 'Add a feed');
    await getField(page, 'Title').fill('A failing feed');
    await getField(page, 'Feed address').fill(feeds.find(({url}) => url.endsWith('/unavailable')).url);
    await captureScreen(page, 'editor-feed-form');
    await pressButton(page, 'Save');
    await expect(card).toContainText('503');
    await captureScreen(page, 'editor-feeds');
    await card.getByRole('switch').click();
    const listActiveTitles = async () => (await callApi('GET', '/feeds')).items.map(({title}) => title);
    await expect.poll(listActiveTitles).not.toContain('A failing feed');
    await pressButton(page, 'Back');
  });

  await test.step('feedback, which waits for a connection', async () => {
    const card = getCard(page, 'contact lens calculator');
    await setDeviceState(page, {connection: 'airplane'});
    await pressButton(page, /^User feedback/);
    await captureScreen(page, 'editor-offline');
    await setDeviceState(page, {connection: 'cellular'});
    await expect(card).toContainText('Not signed in');
    await captureScreen(page, 'editor-feedback');
    await pressButton(card, 'Mark as read');
    await expect(card.getByRole('button')).toBeHidden();
  });
});

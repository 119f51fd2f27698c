const {randomUUID} = require('node:crypto');
const fs = require('node:fs/promises');
const {seedThreads} = require('../dev/demo/seedThreads');
const support = require('./support');

const {callApi, captureScreen, createAccount, createEditor, expect, openApp, openAppSignedIn} = support;
const {restartApp, setDeviceState, signInThroughForm, test} = support;

const GPS_PHOTO_PATH = 'server/internal/api/testdata/rotated-with-gps.jpg';
const PLATE_PATH = 'content/images/atlas/plate-pterygium.webp';

const getButton = (root, name) => root.getByRole('button', {name, exact: true});
const getField = (page, name) => page.getByRole('textbox', {name, exact: true});
const getPost = (page, text) => page.getByRole('article').filter({hasText: text});
const listPosts = async (threadId) => (await callApi('GET', `/threads/${threadId}/posts`)).items;
const listAccountFiles = (page) => page.evaluate(() => window.preview.services.files.listFiles('account'));

async function createMember(profile) {
  const account = await createAccount(profile);
  return {...account, user: await callApi('PUT', '/me/rules-acceptance', {account})};
}

function createThread(account, {forumId = 'oculoplastics', title = 'A question about ptosis'} = {}) {
  const body = {id: randomUUID(), title, body: 'How do you measure levator function?'};
  return callApi('POST', `/forums/${forumId}/threads`, {account, body});
}

function createReply(account, threadId, text) {
  return callApi('POST', `/threads/${threadId}/posts`, {account, body: {id: randomUUID(), body: text}});
}

async function sendReply(page, text) {
  await getField(page, 'Write a reply').fill(text);
  await getButton(page, 'Send reply').click();
}

async function attachFromLibrary(page, path) {
  await getButton(page, 'Attach an image').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from your library').click();
  await (await fileChooser).setFiles(path);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function choosePostAction(page, postText, action) {
  await getButton(getPost(page, postText), /^Options/).click();
  await getButton(page, action).click();
}

test('a reply composed offline is queued, survives a restart and posts once on reconnect', async ({page}) => {
  const clinician = await createAccount();
  await seedThreads({...support, clinician, editor: await createEditor()});
  const {items: threads} = await callApi('GET', '/follows', {account: clinician});
  const threadId = threads.find(({title}) => title.includes('pterygium')).id;
  await openAppSignedIn(page, clinician, '/community');
  await expect(getButton(page, /pterygium.*2 new/)).toBeVisible();
  await captureScreen(page, 'community');
  await getButton(page, /^Cornea/).click();
  await expect(getButton(page, /pseudodendrite/)).toBeVisible();
  await captureScreen(page, 'community-forum');
  await getButton(page, /pterygium/).click();
  await expect(getPost(page, 'Induced astigmatism')).toContainText('New');
  await expect(page.getByAltText('Attached image')).toBeVisible();

  await setDeviceState(page, {connection: 'airplane'});
  await sendReply(page, 'Topography would settle it.');
  await captureScreen(page, 'community-rules');
  await getButton(page, 'Accept and post').click();
  const reply = getPost(page, 'Topography would settle it.');
  await expect(reply).toContainText('Queued');
  await expect(getField(page, 'Write a reply')).toBeEmpty();
  await captureScreen(page, 'community-thread-queued');
  await getField(page, 'Write a reply').fill('An unfinished thought');
  await getButton(page, 'Back').click();
  await expect(page.getByLabel('Write a reply')).toHaveCount(0);

  await restartApp(page, `/thread/${threadId}`);
  await expect(page.getByText('Replies send when you reconnect.')).toBeVisible();
  await expect(page.getByAltText('Attached image')).toBeVisible();
  await expect(reply).toContainText('Queued');
  await expect(getField(page, 'Write a reply')).toHaveValue('An unfinished thought');
  await captureScreen(page, 'community-thread-offline');

  await setDeviceState(page, {connection: 'cellular'});
  await expect(getButton(reply, /^Options/)).toBeVisible();
  expect((await listPosts(threadId)).filter(({author}) => author.id === clinician.user.id)).toHaveLength(1);
});

test('a reply arrives live on a second phone, and marks a followed thread unread', async ({page, secondPage}) => {
  const [reader, writer] = await Promise.all([createAccount(), createMember({displayName: 'Test Writer'})]);
  const thread = await createThread(writer);
  await Promise.all([
    openApp(page, `/thread/${thread.id}`),
    openAppSignedIn(secondPage, writer, `/thread/${thread.id}`),
  ]);
  await expect(getPost(page, 'levator function')).toBeVisible();

  await sendReply(secondPage, 'Hold the brow still.');
  await expect(getPost(page, 'Hold the brow still.')).toContainText('Test Writer');
  await captureScreen(page, 'community-thread-signed-out');

  await getButton(page, 'Sign in to reply').click();
  await signInThroughForm(page, reader.user.email);
  await getButton(page, 'Follow thread').click();
  await expect(getButton(page, 'Unfollow thread')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Community'}).click();
  await getButton(page, 'See all: Following').click();
  await expect(getButton(page, /ptosis/)).toContainText('1 reply');
  await sendReply(secondPage, 'Then measure from downgaze to upgaze.');
  await expect(getButton(page, /ptosis/)).toContainText('1 new');
  await captureScreen(page, 'community-following');

  await getButton(page, /ptosis/).click();
  await expect(getPost(page, 'downgaze')).toContainText('New');
  await callApi('PUT', `/editor/threads/${thread.id}/lock`, {account: await createEditor()});
  await expect(page.getByText('This thread is locked')).toBeVisible();
  await expect(getField(page, 'Write a reply')).toBeHidden();
  await captureScreen(page, 'community-thread-locked');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /ptosis/)).not.toContainText('1 new');
});

test('a new thread keeps its draft, and is corrected after the server finds an identifier', async ({page}) => {
  await openAppSignedIn(page, await createMember(), '/forum/optometry');
  await expect(page.getByText('No threads yet')).toBeVisible();
  await captureScreen(page, 'community-forum-empty');
  await getButton(page, 'New thread').click();
  await getField(page, 'Title').fill('Scleral lens over a pterygium');
  await getField(page, 'Message').fill('MRN 4471823, 20/40 with -2.25 -0.75 x 180.');
  await attachFromLibrary(page, PLATE_PATH);
  await getButton(page, 'Back').click();
  await getButton(page, 'New thread').click();
  await expect(getField(page, 'Title')).toHaveValue('Scleral lens over a pterygium');
  await captureScreen(page, 'community-new-thread');

  await getButton(page, /^Post in/).click();
  await expect(getPost(page, 'MRN 4471823')).toContainText(/Not sent.*record number/);
  await captureScreen(page, 'community-post-failed');
  await getButton(page, 'Edit and resend').click();
  await captureScreen(page, 'community-edit-unsent');
  await getField(page, 'Message').fill('20/40 with -2.25 -0.75 x 180.');
  await getButton(page, 'Post').click();
  await getButton(page, /^Scleral lens/).click();
  await getButton(page, 'Open the attached image').click();
  await captureScreen(page, 'community-image');
  await getButton(page, 'Back').click();

  await choosePostAction(page, '20/40', 'Edit post');
  await getField(page, 'Title').fill('Notching a scleral lens');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Notching a scleral lens'})).toBeVisible();
  await expect(getButton(getPost(page, 'Edited'), 'Open the attached image')).toBeVisible();

  await choosePostAction(page, '20/40', 'Delete post');
  await captureScreen(page, 'community-delete');
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', {name: 'Deleted thread'})).toBeVisible();
  await expect.poll(() => listAccountFiles(page)).toEqual([]);
});

test('a third report hides a post, and puts it in the editor queue', async ({page}) => {
  const [author, editor, ...reporters] = await Promise.all([
    createMember({displayName: 'Test Advertiser'}),
    createEditor(),
    ...[1, 2, 3].map(() => createAccount()),
  ]);
  const thread = await createThread(author);
  const post = await createReply(author, thread.id, 'Buy cheap frames here.');
  for (const account of reporters.slice(1)) {
    await callApi('POST', `/posts/${post.id}/reports`, {account, body: {reason: 'spam'}});
  }
  await openAppSignedIn(page, reporters[0], `/thread/${thread.id}`);

  await getButton(getPost(page, 'cheap frames'), /^Options/).click();
  await captureScreen(page, 'community-post-options');
  await getButton(page, 'Report post').click();
  await page.getByRole('radio', {name: 'Spam or advertising'}).click();
  await captureScreen(page, 'community-report');
  await getButton(page, 'Send report').click();

  await expect(page.getByText('This post was reported and is hidden.')).toBeVisible();
  await expect(page.getByText('cheap frames')).toBeHidden();
  await captureScreen(page, 'community-post-hidden');
  const {items: queue} = await callApi('GET', '/editor/reports', {account: editor});
  expect(queue.find((item) => item.post.id === post.id)).toMatchObject({state: 'hidden', reports: [{}, {}, {}]});
  await callApi('POST', `/editor/posts/${post.id}/ruling`, {account: editor, body: {decision: 'uphold'}});
});

test('blocking a member hides their posts until they are unblocked', async ({page}) => {
  const [reader, member] = await Promise.all([createMember(), createMember({displayName: 'Test Member'})]);
  const thread = await createThread(reader);
  await createReply(member, thread.id, 'An unhelpful reply.');
  await openAppSignedIn(page, reader, `/thread/${thread.id}`);

  await choosePostAction(page, 'unhelpful', 'Block Test Member');
  await getButton(page, 'Block').click();
  await expect(page.getByText('This post is by a member you blocked.')).toBeVisible();
  await expect(page.getByText('unhelpful')).toBeHidden();

  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Me', exact: true}).click();
  await getButton(page, 'Blocked members').click();
  await expect(getButton(page, 'Unblock Test Member')).toBeVisible();
  await captureScreen(page, 'community-blocked');
  await getButton(page, 'Unblock Test Member').click();
  await expect(page.getByText('No blocked members')).toBeVisible();
  await restartApp(page, `/thread/${thread.id}`);
  await expect(getPost(page, 'unhelpful')).toBeVisible();
});

test('after account deletion, posts show "Former member" and sign-in fails', async ({page}) => {
  const account = await createMember({displayName: 'Test Leaver'});
  const thread = await createThread(account);
  await openAppSignedIn(page, account, '/me');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Sign in').click();
  await signInThroughForm(page, account.user.email);

  await expect(page.getByText('No account uses this email.')).toBeVisible();
  await restartApp(page, `/thread/${thread.id}`);
  await expect(getPost(page, 'levator function')).toContainText('Former member');
  await expect(page.getByText('Test Leaver')).toBeHidden();
  await captureScreen(page, 'community-former-member');
});

test('an attached photo leaves the phone without its metadata or its gallery note', async ({page}) => {
  const account = await createMember();
  const thread = await createThread(account);
  await openAppSignedIn(page, account, `/thread/${thread.id}`);
  const photo = await fs.readFile(GPS_PHOTO_PATH);
  expect(photo.includes('Exif')).toBe(true);
  await page.evaluate(async (base64) => {
    const {database, files} = window.preview.services;
    await files.importFile(`data:image/jpeg;base64,${base64}`, 'photos/1.jpg');
    await database.executeBatch([
      ["INSERT INTO photo(id, path, eye, note, taken_at) VALUES ('1', 'photos/1.jpg', 'OD', 'Bed 4', '2027-01-09')"],
    ]);
  }, photo.toString('base64'));

  await getButton(page, 'Attach an image').click();
  await expect(getButton(page, /^OD photo/)).toBeVisible();
  await captureScreen(page, 'community-attach');
  await getButton(page, /^OD photo/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'community-reply-attachment');
  const [{name}] = await listAccountFiles(page);
  const attachment = await page.evaluate((path) => window.preview.services.files.readBase64(path), `account/${name}`);
  await sendReply(page, 'Here is the lid.');

  await expect(getButton(page, 'Open the attached image')).toBeVisible();
  expect(Buffer.from(attachment, 'base64').includes('Exif')).toBe(false);
  expect((await listPosts(thread.id))[1].body).toBe('Here is the lid.');
});

test('forums load after a connection failure, and long lists page to their end', async ({page}) => {
  const account = await createMember();
  const thread = await createThread(account, {forumId: 'pediatrics', title: 'The oldest thread'});
  for (let number = 1; number <= 31; number++) {
    await createReply(account, thread.id, `Reply number ${number}`);
  }
  for (let number = 1; number <= 21; number++) {
    await createThread(account, {forumId: 'pediatrics', title: `Thread number ${number}`});
  }
  const scrollUntilVisible = (locator) =>
    expect(async () => {
      await page.mouse.move(160, 300);
      await page.mouse.wheel(0, 3000);
      await expect(locator).toBeInViewport({timeout: 500});
    }).toPass({timeout: 30_000});
  await openApp(page, '/community', {connection: 'airplane'});
  await expect(page.getByText('This is not on your phone yet.')).toBeVisible();
  await captureScreen(page, 'community-offline-empty');

  await page.route('**/api/forums', (route) => route.abort());
  await setDeviceState(page, {connection: 'cellular'});
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'community-error');

  await page.unroute('**/api/forums');
  await page.getByRole('tab', {name: 'Home'}).click();
  await page.getByRole('tab', {name: 'Community'}).click();
  await getButton(page, /^Pediatrics/).click();
  await expect(getButton(page, /^Thread number 21/)).toBeVisible();
  await scrollUntilVisible(getButton(page, /^The oldest thread/));
  await getButton(page, /^The oldest thread/).click();
  await scrollUntilVisible(getPost(page, 'Reply number 31'));
});

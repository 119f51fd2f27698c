const fs = require('node:fs/promises');
const {
  callApi,
  captureScreen,
  createAccount,
  createEditor,
  expect,
  getButton,
  getField,
  getHeading,
  openApp,
  openAppSignedIn,
  restartApp,
  setDeviceState,
  signInThroughForm,
  test,
} = require('./support');
const {
  choosePostAction,
  composeThreadWithIdentifier,
  createMember,
  createReply,
  createThread,
  getPost,
  GPS_PHOTO_PATH,
  sendReply,
  uploadPhoto,
} = require('./support/forums');

const listPostTexts = async (threadId) =>
  (await callApi('GET', `/threads/${threadId}/posts`)).items.map(({body}) => body);
const listAccountFiles = (page) => page.evaluate(() => window.preview.services.files.listFiles('account'));

async function openOwnThreadWithImage(page) {
  const account = await createMember();
  const thread = await createThread(account, {imageKey: await uploadPhoto(account)});
  await openAppSignedIn(page, account, `/thread/${thread.id}`);
  await page.getByAltText('Attached image').waitFor();
}

function addGalleryPhoto(page, photo) {
  return page.evaluate(async (base64) => {
    const {database, files} = window.preview.services;
    await files.importFile(`data:image/jpeg;base64,${base64}`, 'photos/1.jpg');
    await database.executeBatch([
      ["INSERT INTO photo(id, path, eye, note, taken_at) VALUES ('1', 'photos/1.jpg', 'OD', 'Bed 4', '2027-01-09')"],
    ]);
  }, photo.toString('base64'));
}

test('a first reply composed offline is queued, survives a restart and posts once on reconnect', async ({page}) => {
  const [account, author] = await Promise.all([createAccount(), createMember()]);
  const thread = await createThread(author, {imageKey: await uploadPhoto(author)});
  const reply = getPost(page, 'Hold the brow still.');
  await openAppSignedIn(page, account, `/thread/${thread.id}`);
  await page.getByAltText('Attached image').waitFor();
  await setDeviceState(page, {connection: 'airplane'});

  await sendReply(page, 'Hold the brow still.');
  await getButton(page, 'Accept and post').click();
  await expect(reply).toContainText('Queued');
  await restartApp(page, `/thread/${thread.id}`);
  await expect(reply).toContainText('Queued');
  await expect(page.getByAltText('Attached image')).toBeVisible();
  await setDeviceState(page, {connection: 'cellular'});

  await expect(getButton(reply, /^Options/)).toBeVisible();
  expect((await listPostTexts(thread.id)).slice(1)).toEqual(['Hold the brow still.']);
});

test('a reply arrives live on a second phone that has no account', async ({page, secondPage}) => {
  const writer = await createMember({displayName: 'Test Writer'});
  const path = `/thread/${(await createThread(writer)).id}`;
  await Promise.all([openApp(page, path), openAppSignedIn(secondPage, writer, path)]);
  await getPost(page, 'levator function').waitFor();

  await sendReply(secondPage, 'Hold the brow still.');

  await expect(getPost(page, 'Hold the brow still.')).toContainText('Test Writer');
  await captureScreen(page, 'community-thread-signed-out');
});

test('a reply marks a followed thread unread until it is opened', async ({page}) => {
  const [reader, writer] = await Promise.all([createAccount(), createMember({displayName: 'Test Writer'})]);
  const thread = await createThread(writer);
  const threadRow = getButton(page, /ptosis/);
  await openAppSignedIn(page, reader, `/thread/${thread.id}`);
  await getButton(page, 'Follow thread').click();
  await getButton(page, 'Unfollow thread').waitFor();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Community'}).click();
  await threadRow.waitFor();

  await createReply(writer, thread.id, 'Measure from downgaze to upgaze.');

  await expect(threadRow).toContainText('1 new');
  await threadRow.click();
  await expect(getPost(page, 'downgaze')).toContainText('New');
  await getButton(page, 'Back').click();
  await expect(threadRow).toContainText('1 reply');
});

test('a new thread is corrected after the server finds an identifier in it', async ({page}) => {
  await openAppSignedIn(page, await createMember(), '/forum/optometry');
  await composeThreadWithIdentifier(page);
  await getButton(page, /^Post in/).click();
  await expect(getPost(page, 'MRN 4471823')).toContainText(/Not sent.*record number/);

  await getButton(page, 'Edit and resend').click();
  await getField(page, 'Message').fill('20/40 with -2.25 -0.75 x 180.');
  await getButton(page, 'Post').click();

  await getButton(page, /^Scleral lens/).click();
  await expect(getButton(getPost(page, '20/40'), 'Open the attached image')).toBeVisible();
});

test('an edit changes the title and keeps the image', async ({page}) => {
  await openOwnThreadWithImage(page);

  await choosePostAction(page, 'levator function', 'Edit post');
  await getField(page, 'Title').fill('Measuring levator function');
  await getButton(page, 'Save').click();

  await expect(getHeading(page, 'Measuring levator function')).toBeVisible();
  await expect(getButton(getPost(page, 'Edited'), 'Open the attached image')).toBeVisible();
});

test('deleting an opening post erases its title and its image file', async ({page}) => {
  await openOwnThreadWithImage(page);

  await choosePostAction(page, 'levator function', 'Delete post');
  await captureScreen(page, 'community-delete');
  await getButton(page, 'Delete').click();

  await expect(getHeading(page, 'Deleted thread')).toBeVisible();
  await expect.poll(() => listAccountFiles(page)).toEqual([]);
  await captureScreen(page, 'community-thread-deleted');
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

  await choosePostAction(page, 'cheap frames', 'Report post');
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
  await getButton(page, 'Unblock Test Member').waitFor();
  await captureScreen(page, 'community-blocked');
  await getButton(page, 'Unblock Test Member').click();
  await getButton(page, 'Browse the forums').click();
  await getButton(page, /ptosis/).click();
  await expect(getPost(page, 'unhelpful')).toBeVisible();
});

test('after account deletion, posts show "Former member" and sign-in fails', async ({page}) => {
  const account = await createMember({displayName: 'Test Author'});
  const thread = await createThread(account);
  await openAppSignedIn(page, account, '/me');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Sign in').click();
  await signInThroughForm(page, account.user.email);

  await expect(page.getByText('No account uses this email.')).toBeVisible();
  await restartApp(page, `/thread/${thread.id}`);
  await expect(getPost(page, 'levator function')).toContainText('Former member');
  await expect(page.getByText('Test Author')).toBeHidden();
  await captureScreen(page, 'community-former-member');
});

test('an attached photo leaves the phone without its metadata or its gallery note', async ({page}) => {
  const account = await createMember();
  const thread = await createThread(account);
  const photo = await fs.readFile(GPS_PHOTO_PATH);
  expect(photo.includes('Exif')).toBe(true);
  await openAppSignedIn(page, account, `/thread/${thread.id}`);
  await addGalleryPhoto(page, photo);

  await getButton(page, 'Attach an image').click();
  await getButton(page, /^OD photo/).waitFor();
  await captureScreen(page, 'community-attach');
  await getButton(page, /^OD photo/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'community-reply-attachment');
  const [{name}] = await listAccountFiles(page);
  const attachment = await page.evaluate((path) => window.preview.services.files.readBase64(path), `account/${name}`);
  await sendReply(page, 'Here is the lid.');

  await expect(getButton(page, 'Open the attached image')).toBeVisible();
  expect(Buffer.from(attachment, 'base64').includes('Exif')).toBe(false);
  expect((await listPostTexts(thread.id))[1]).toBe('Here is the lid.');
});

test('forums that failed to load are fetched again when their tab is shown', async ({page}) => {
  await page.route('**/api/forums', (route) => route.abort());
  await openApp(page, '/community');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'community-error');

  await page.getByRole('tab', {name: 'Home'}).click();
  await page.unrouteAll();
  await page.getByRole('tab', {name: 'Community'}).click();

  await expect(getButton(page, /^Pediatrics/)).toBeVisible();
});

test('a long thread list pages to its end', async ({page}) => {
  const account = await createMember();
  for (let number = 1; number <= 22; number++) {
    await createThread(account, {forumId: 'pediatrics', title: `Thread ${number} of 22`});
  }
  await openApp(page, '/forum/pediatrics');
  await getButton(page, /^Thread 22 of/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, /^Thread 1 of/)).toBeInViewport({timeout: 500});
  }).toPass({timeout: 30_000});
});

const noop = require('lodash/noop');
const {seedThreads} = require('../dev/demo/seedThreads');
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
  runSql,
  setDeviceState,
  test,
} = require('./support');
const {
  attachFile,
  choosePostAction,
  composeThreadWithIdentifier,
  createMember,
  createReply,
  createThread,
  getPost,
  sendReply,
  uploadPhoto,
} = require('./support/forums');

const LONG_NAME = 'Test Member With A Very Long Family Name';
const LONG_TITLE =
  'Which blepharoptosis repair would you choose for poor levator function after two failed frontalis suspensions?';

const getSkeleton = (page) => page.getByRole('progressbar', {name: 'Loading'});

test.describe('forum states', {tag: '@screenshots'}, () => {
  test('sample threads, and a reply that is queued in one', async ({page}) => {
    const clinician = await createAccount();
    await seedThreads({callApi, createAccount, runSql, clinician, editor: await createEditor()});
    await openAppSignedIn(page, clinician, '/following');
    await expect(getButton(page, /pterygium.*2 new/)).toBeVisible();
    await captureScreen(page, 'community-following');
    await getButton(page, 'Back').click();
    await expect(getButton(page, /^Cornea/)).toBeVisible();
    await captureScreen(page, 'community');
    await getButton(page, /^Cornea/).click();
    await expect(getButton(page, /pseudodendrite/)).toBeVisible();
    await captureScreen(page, 'community-forum');
    await getButton(page, /pterygium/).click();
    await expect(page.getByAltText('Attached image')).toBeVisible();
    await captureScreen(page, 'community-thread');

    await setDeviceState(page, {connection: 'airplane'});
    await sendReply(page, 'Topography would settle it.');
    await captureScreen(page, 'community-rules');
    await getButton(page, 'Accept and post').click();
    await expect(getPost(page, 'Queued')).toBeInViewport();
    await captureScreen(page, 'community-thread-queued');
    await getButton(page, 'Open the attached image').click();
    await captureScreen(page, 'community-image');
  });

  test('a new thread from its draft to its refusal', async ({page}) => {
    await openAppSignedIn(page, await createMember(), '/forum/neuro');
    await expect(page.getByText('No threads yet')).toBeVisible();
    await captureScreen(page, 'community-forum-empty');
    await composeThreadWithIdentifier(page);
    await getButton(page, 'Back').click();
    await getButton(page, 'New thread').click();
    await expect(page.getByText('Your draft was kept.')).toBeVisible();
    await captureScreen(page, 'community-new-thread');

    await getButton(page, /^Post in/).click();
    await expect(getPost(page, 'MRN')).toContainText('Not sent');
    await captureScreen(page, 'community-post-failed');
    await getButton(page, 'Back').click();
    await expect(page.getByText('A post was not sent.')).toBeVisible();
    await captureScreen(page, 'community-failed-notice');
    await getButton(page, 'Review').click();
    await captureScreen(page, 'community-edit-unsent');
    await getButton(page, 'Discard this post').click();
    await expect(page.getByText('Discard this post?')).toBeVisible();
    await captureScreen(page, 'community-discard');
  });

  test('a new thread with invalid fields, offline', async ({page}) => {
    await openAppSignedIn(page, await createMember(), '/forum/neuro');
    await getButton(page, 'New thread').click();
    await setDeviceState(page, {connection: 'airplane'});
    await getButton(page, /^Post in/).click();
    await expect(page.getByText('Use at least 5 characters.')).toBeVisible();
    await captureScreen(page, 'community-new-thread-invalid');
    await getButton(page, 'Attach an image').click();
    await expect(page.getByText('Photos you take with the Canthus camera')).toBeVisible();
    await captureScreen(page, 'community-attach-empty');
  });

  test('a locked thread with a long title and name, and its post actions', async ({page}) => {
    const [reader, editor] = await Promise.all([createAccount(), createEditor()]);
    const author = await createMember({displayName: LONG_NAME, profession: 'ophthalmologist'});
    const thread = await createThread(author, {forumId: 'cataract', title: LONG_TITLE});
    await createReply(author, thread.id, `https://example.com/${'a-long-address'.repeat(6)}`);
    await callApi('PUT', `/editor/threads/${thread.id}/lock`, {account: editor});
    await openAppSignedIn(page, reader, '/forum/cataract');
    await expect(getButton(page, /blepharoptosis/)).toContainText('Locked');
    await captureScreen(page, 'community-forum-long-text');
    await getButton(page, /blepharoptosis/).click();
    await expect(page.getByText('This thread is locked')).toBeVisible();
    await captureScreen(page, 'community-thread-locked');

    await getButton(getPost(page, 'levator function'), /^Options/).click();
    await captureScreen(page, 'community-post-options');
    await getButton(page, /^Block Test/).click();
    await setDeviceState(page, {connection: 'airplane'});
    await getButton(page, 'Block').click();
    await expect(page.getByRole('alert')).toContainText('could not be reached');
    await captureScreen(page, 'community-block-failed');
  });

  test('an edit that the server refuses', async ({page}) => {
    const account = await createMember();
    await openAppSignedIn(page, account, `/thread/${(await createThread(account)).id}`);
    await choosePostAction(page, 'levator function', 'Edit post');
    await getField(page, 'Message').fill('MRN 4471823 has 4 mm of levator function.');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('record number');
    await captureScreen(page, 'community-edit-refused');
  });

  test('a thread that is locked while a reply is typed, with an image that fails to load', async ({page}) => {
    const [account, editor] = await Promise.all([createMember(), createEditor()]);
    const thread = await createThread(account, {imageKey: await uploadPhoto(account)});
    await page.route('**/api/uploads/*', (route) => route.abort());
    await openAppSignedIn(page, account, `/thread/${thread.id}`);
    await getField(page, 'Write a reply').fill('An unfinished reply');
    await callApi('PUT', `/editor/threads/${thread.id}/lock`, {account: editor});
    await expect(page.getByText('Image not loaded')).toBeVisible();
    await expect(page.getByText('This thread is locked')).toBeVisible();
    await captureScreen(page, 'community-thread-locked-draft');
  });

  test('an own hidden reply and the reply of a blocked member', async ({page}) => {
    const [account, peer] = await Promise.all([createMember(), createMember()]);
    const thread = await createThread(account);
    const reply = await createReply(account, thread.id, 'A reply that is reported.');
    await createReply(peer, thread.id, 'A reply that is blocked.');
    await callApi('POST', `/posts/${reply.id}/reports`, {account: peer, body: {reason: 'patientData'}});
    await callApi('PUT', `/blocks/${peer.user.id}`, {account});
    await openAppSignedIn(page, account, `/thread/${thread.id}`);
    await expect(page.getByText('This post is by a member you blocked.')).toBeVisible();
    await captureScreen(page, 'community-thread-placeholders');
  });

  test('an open image whose post is deleted', async ({page}) => {
    const account = await createMember();
    const thread = await createThread(account, {imageKey: await uploadPhoto(account)});
    await openAppSignedIn(page, account, `/thread/${thread.id}`);
    await getButton(page, 'Open the attached image').click();
    await callApi('DELETE', `/posts/${thread.id}`, {account});
    await expect(page.getByText('This image is no longer available')).toBeVisible();
    await captureScreen(page, 'community-image-removed');
  });

  test('an attachment that is not an image', async ({page}) => {
    await openAppSignedIn(page, await createMember(), '/forum/neuro');
    await getButton(page, 'New thread').click();
    await attachFile(page, 'README.md');
    await expect(page.getByText('That image could not be attached.')).toBeVisible();
    await captureScreen(page, 'community-attach-failed');
  });

  test('no forums', async ({page}) => {
    await page.route('**/api/forums', (route) => route.fulfill({json: {items: []}}));
    await openApp(page, '/community');
    await expect(page.getByText('No forums have been opened yet.')).toBeVisible();
    await captureScreen(page, 'community-no-forums');
  });

  test('a suspended member', async ({page}) => {
    const [account, editor] = await Promise.all([createMember(), createEditor()]);
    await createThread(account, {title: 'A thread of a suspended member'});
    await callApi('PUT', `/editor/suspensions/${account.user.id}`, {account: editor});
    await openAppSignedIn(page, account, '/forum/oculoplastics');
    await getButton(page, 'New thread').click();
    await expect(getButton(page, /^Post in/)).toBeDisabled();
    await captureScreen(page, 'community-new-thread-suspended');
    await getButton(page, 'Back').click();
    await getButton(page, /suspended member/).click();
    await expect(getPost(page, 'levator function')).toBeVisible();
    await expect(page.getByRole('status').filter({hasText: 'suspended your account'})).toBeVisible();
    await captureScreen(page, 'community-thread-suspended');
  });

  for (const {name, path, text} of [
    {name: 'community-following-empty', path: '/following', text: 'No followed threads'},
    {name: 'community-blocked-empty', path: '/blocked-members', text: 'No blocked members'},
    {name: 'community-thread-missing', path: '/thread/ffffffff-0000-4000-8000-000000000000', text: 'Thread not found'},
  ]) {
    test(`the state "${text}"`, async ({page}) => {
      await openAppSignedIn(page, await createAccount(), path);
      await expect(getHeading(page, text)).toBeVisible();
      await captureScreen(page, name);
    });
  }

  for (const {name, path} of [
    {name: 'community-loading', path: '/community'},
    {name: 'community-thread-loading', path: '/thread/ffffffff-0000-4000-8000-000000000000'},
  ]) {
    test(`the skeleton of ${path}`, async ({page}) => {
      await page.route('**/api/post-changes*', noop);
      await openApp(page, path);
      await expect(getSkeleton(page)).toBeVisible();
      await captureScreen(page, name);
    });
  }

  test('the skeleton of a thread list', async ({page}) => {
    await page.route('**/api/forums/cornea/threads*', noop);
    await openApp(page, '/forum/cornea');
    await getButton(page, 'New thread').waitFor();
    await expect(getSkeleton(page)).toBeVisible();
    await captureScreen(page, 'community-forum-loading');
  });

  test('stored forums that fail to refresh', async ({page}) => {
    await openApp(page, '/community');
    await getButton(page, /^Cornea/).waitFor();
    await page.route('**/api/forums', (route) => route.abort());
    await restartApp(page, '/community');
    await expect(page.getByText('Could not refresh.')).toBeVisible();
    await captureScreen(page, 'community-refresh-failed');
  });

  test('offline with nothing stored', async ({page}) => {
    await openApp(page, '/community', {connection: 'airplane'});
    await expect(page.getByText('This is not on your phone yet.')).toBeVisible();
    await captureScreen(page, 'community-offline-empty');
  });
});

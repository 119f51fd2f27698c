import times from 'lodash/times';
import {RESPONSES} from '../../../../dev/servers/fakeServer';
import {buildUser} from '../../../../dev/testing/builders';
import {setUpDevice} from '../../../../dev/testing/setUpDevice';
import {endSession, startSession} from '../../account/session';
import {fetchPosts, fetchThread, fetchThreadPage, syncPostChanges} from '../cache/forumCache';
import {
  deleteOldThreads,
  MAX_UNFOLLOWED_THREAD_COUNT,
  readThreads,
  readThreadWithPosts,
  redactMember,
  writePosts,
  writeThreads,
} from '../cache/forumRepository';
import {getPostImagePath} from '../cache/postImageFiles';
import {getThreadQueryKey} from '../cache/queryKeys';
import {startLiveUpdates} from '../cache/startLiveUpdates';
import {
  buildHiddenPost,
  buildOpeningPost,
  buildPageResponse,
  buildReply,
  buildThread,
  createForumContext,
  installFakeWebSocket,
  THREAD_ID,
} from './forumFixtures';

const POSTS_ROUTE = `GET /threads/${THREAD_ID}/posts`;
const CHANGES_ROUTE = 'GET /post-changes';
const IMAGE = {key: 'eye.jpg', width: 800, height: 600};
const REPLY = buildReply({image: IMAGE});

const device = setUpDevice();
const readCachedThread = () => readThreadWithPosts(device.database, THREAD_ID);
const listSentCursors = () =>
  device.server.requests.filter(({route}) => route === CHANGES_ROUTE).map(({query}) => query.since);

let context;

async function fetchThreadWithPosts() {
  await fetchThread(context, THREAD_ID);
  await fetchPosts(context, THREAD_ID);
}

async function receiveEvent(event) {
  const sockets = installFakeWebSocket();
  const stopLiveUpdates = startLiveUpdates(device, null);
  await sockets[0].receiveEvent(event);
  stopLiveUpdates();
}

const receiveChangedPost = (post) => receiveEvent({type: 'postChanged', threadId: post.threadId, post});

beforeEach(async () => {
  context = createForumContext(device);
  Object.assign(device.server.routes, {
    [CHANGES_ROUTE]: [buildPageResponse([], '2')],
    [`GET /threads/${THREAD_ID}`]: [{body: buildThread()}],
    [POSTS_ROUTE]: [buildPageResponse([buildOpeningPost(), REPLY])],
  });
  await fetchThreadWithPosts();
  device.services.files.paths.add(getPostImagePath(IMAGE));
});

test('gets the change cursor once, before the first thread', () => {
  expect(device.server.requests.map(({route}) => route)).toEqual([
    CHANGES_ROUTE,
    `GET /threads/${THREAD_ID}`,
    POSTS_ROUTE,
  ]);
});

test('stores every page of the posts of a thread', async () => {
  device.server.routes[POSTS_ROUTE] = [
    buildPageResponse([buildOpeningPost(), REPLY], '2', true),
    buildPageResponse([buildReply({id: 'reply-2', position: 3})], '3'),
  ];

  await fetchPosts(context, THREAD_ID);

  expect((await readCachedThread()).posts.map(({id}) => id)).toEqual([THREAD_ID, 'reply-1', 'reply-2']);
});

test('invalidates a thread that is locked or unlocked', async () => {
  const queryKey = getThreadQueryKey(THREAD_ID);
  device.queryClient.setQueryData(queryKey, null);

  await receiveEvent({type: 'threadChanged', threadId: THREAD_ID});

  expect(device.queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

test('appends a post that arrives on the socket, and keeps the stored images', async () => {
  const post = buildReply({id: 'reply-2', position: 3, revision: 3});

  await receiveEvent({type: 'postCreated', threadId: THREAD_ID, post});

  expect((await readCachedThread()).posts.map(({id}) => id)).toEqual([THREAD_ID, 'reply-1', 'reply-2']);
  expect(device.services.files.paths.size).toBe(1);
});

test('fetches every page of missed changes after a ready event', async () => {
  device.server.routes[CHANGES_ROUTE] = [
    buildPageResponse([buildReply({id: 'reply-2', position: 3, revision: 3, body: 'Missed'})], '3', true),
    buildPageResponse([buildReply({revision: 4, body: 'Edited'})], '4'),
  ];

  await receiveEvent({type: 'ready'});

  expect((await readCachedThread()).posts.map(({body}) => body)).toEqual(['Opening text', 'Edited', 'Missed']);
});

test('resumes an interrupted catch-up at the last stored page', async () => {
  device.server.routes[CHANGES_ROUTE] = [
    buildPageResponse([], '3', true),
    RESPONSES.unavailable,
    buildPageResponse([], '4'),
  ];

  await receiveEvent({type: 'ready'});
  await receiveEvent({type: 'ready'});

  expect(listSentCursors()).toEqual([undefined, '2', '3', '3']);
});

test.each([
  ['on the socket', receiveChangedPost],
  [
    'in a catch-up',
    (post) => {
      device.server.routes[CHANGES_ROUTE] = [buildPageResponse([post], '12')];
      return receiveEvent({type: 'ready'});
    },
  ],
])('removes the text and image of a post that is hidden %s', async (channel, deliverPost) => {
  await deliverPost(buildHiddenPost(REPLY));

  expect((await readCachedThread()).posts[1]).toMatchObject({state: 'hidden', body: '', image: null});
  expect(device.services.files.paths.size).toBe(0);
});

test('removes the title and excerpt of a thread whose opening post is hidden', async () => {
  await receiveChangedPost(buildHiddenPost(buildOpeningPost()));

  expect((await readCachedThread()).thread).toMatchObject({state: 'hidden', title: '', excerpt: ''});
  expect(await readThreads(device.database, 'cornea')).toEqual([]);
});

test('does not restore a hidden thread from responses that predate the change', async () => {
  await receiveChangedPost(buildHiddenPost(buildOpeningPost()));

  await fetchThreadWithPosts();

  expect(JSON.stringify(await readCachedThread())).not.toMatch(/corneal ulcer|Opening text/);
});

test('shows a thread again after an editor restores it', async () => {
  await receiveChangedPost(buildHiddenPost(buildOpeningPost()));

  await receiveChangedPost(buildOpeningPost({revision: 20}));
  await fetchThread(context, THREAD_ID);

  expect((await readCachedThread()).thread).toMatchObject({state: 'visible', title: 'A corneal ulcer'});
});

test('removes the name of a deleted account from its thread', async () => {
  const author = {id: null, displayName: 'Former member', profession: null, isEditor: false};

  await receiveChangedPost(buildOpeningPost({revision: 5, author}));

  expect((await readCachedThread()).thread.author).toEqual(author);
});

test('empties the cache when the server does not know the cursor', async () => {
  device.server.routes[CHANGES_ROUTE] = [RESPONSES.unknownCursor, buildPageResponse([], '1')];

  await syncPostChanges(context);

  expect(await readCachedThread()).toBeNull();
  expect(device.services.files.paths.size).toBe(0);
});

test('redacts only the posts of a blocked member', async () => {
  await writePosts(device.database, [buildReply({author: {id: 'member-2', displayName: '"id":"member-1"'}})]);

  await redactMember(device.database, 'member-1');

  expect(await readCachedThread()).toMatchObject({
    thread: {state: 'blocked', title: ''},
    posts: [{state: 'blocked', body: ''}, {state: 'visible'}],
  });
});

test('drops a response that arrives after a sign-out', async () => {
  await startSession(device.services, {token: 'token-1', user: buildUser()});
  device.server.routes['GET /follows'] = [
    async () => {
      await endSession(device.services);
      return buildPageResponse([buildThread({isFollowed: true})]);
    },
  ];

  await fetchThreadPage(context, null, '');

  expect(await readThreads(device.database, null)).toEqual([]);
});

test('clears a follow that was ended on another device', async () => {
  await writeThreads(device.database, [buildThread({isFollowed: true})]);
  device.server.routes['GET /follows'] = [buildPageResponse([])];

  await fetchThreadPage(context, null, '');

  expect(await readThreads(device.database, null)).toEqual([]);
});

test('evicts the least recently stored thread that is not followed, with its posts', async () => {
  const newerThreads = times(MAX_UNFOLLOWED_THREAD_COUNT, (index) => buildThread({id: `newer-${index}`}));
  await writeThreads(device.database, [buildThread({id: 'followed', isFollowed: true}), ...newerThreads]);

  await deleteOldThreads(device.database);

  expect(await readThreads(device.database, 'cornea')).toHaveLength(MAX_UNFOLLOWED_THREAD_COUNT + 1);
  expect(await device.database.queryRows('SELECT id FROM account_post')).toEqual([]);
});

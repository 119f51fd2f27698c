import {RESPONSES} from '../../../../dev/servers/fakeServer';
import {buildUser} from '../../../../dev/testing/builders';
import {setUpDevice} from '../../../../dev/testing/setUpDevice';
import {uploadPostImage} from '../../../api/forums';
import {startSession} from '../../account/session';
import {createOutboxWorker} from '../../outbox/createOutboxWorker';
import {createEnqueueStatements, listOutboxEntries} from '../../outbox/outboxRepository';
import {deleteUnusedAttachments} from '../compose/attachments';
import {communitySenders} from '../outboxSenders';
import {buildPageResponse, buildReply, THREAD_ID} from './forumFixtures';

// The fake server reads only JSON bodies.
jest.mock('../../../api/forums', () => ({...jest.requireActual('../../../api/forums'), uploadPostImage: jest.fn()}));

const USER = buildUser();
const POST_ROUTE = `POST /threads/${THREAD_ID}/posts`;
const CREATED = {status: 201, body: buildReply()};
const ATTACHMENT = {path: 'account/post-attachment-1.jpg', width: 800, height: 600};

const device = setUpDevice();
const listEntries = () => listOutboxEntries(device.database, {ownerId: USER.id});
const listSentPosts = () => device.server.requests.filter(({route}) => route === POST_ROUTE).map(({body}) => body);

function enqueueReply(fields) {
  const payload = {threadId: THREAD_ID, body: 'Reply text', image: ATTACHMENT, ...fields};
  return device.database.executeBatch(createEnqueueStatements(USER.id, [{id: 'reply-1', kind: 'post', payload}]));
}

async function flushOutbox() {
  const worker = createOutboxWorker(communitySenders, device);
  await worker.flush();
  worker.stop();
}

beforeEach(async () => {
  const {services, server} = device;
  const {paths} = services.files;
  paths.add(ATTACHMENT.path);
  Object.assign(services.files, {getSize: async (path) => (paths.has(path) ? 1 : null), getUri: async (path) => path});
  services.imagePicker = {async appendFile() {}};
  server.routes['GET /post-changes'] = [buildPageResponse([])];
  uploadPostImage.mockReset().mockResolvedValue({key: 'uploaded.jpg'});
  await startSession(services, {token: 'token-1', user: USER});
});

test('repeats a post whose response was lost with the same identifier and no second upload', async () => {
  device.server.routes[POST_ROUTE] = [RESPONSES.truncated, CREATED];
  await enqueueReply();

  await flushOutbox();
  await flushOutbox();

  const expectedRequest = {id: 'reply-1', body: 'Reply text', imageKey: 'uploaded.jpg'};
  expect(listSentPosts()).toEqual([expectedRequest, expectedRequest]);
  expect(uploadPostImage).toHaveBeenCalledTimes(1);
  expect(await listEntries()).toEqual([]);
  expect(device.services.files.paths.size).toBe(0);
});

test('uploads the image again when the earlier upload has expired', async () => {
  device.server.routes[POST_ROUTE] = [{status: 422, body: {code: 'image_not_found', message: 'Expired.'}}, CREATED];
  await enqueueReply({imageKey: 'expired.jpg'});

  await flushOutbox();

  expect(listSentPosts().map(({imageKey}) => imageKey)).toEqual(['expired.jpg', 'uploaded.jpg']);
});

test('keeps the text and attachment of a refused post', async () => {
  device.server.routes[POST_ROUTE] = [RESPONSES.threadLocked];
  await enqueueReply();

  await flushOutbox();

  expect(await listEntries()).toMatchObject([
    {state: 'failed', errorMessage: RESPONSES.threadLocked.body.message, payload: {body: 'Reply text'}},
  ]);
  expect([...device.services.files.paths]).toEqual([ATTACHMENT.path]);
});

test('does not mark a post failed when the server has accepted it and the cleanup fails', async () => {
  device.server.routes[POST_ROUTE] = [CREATED];
  jest.spyOn(device.services.files, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));
  await enqueueReply();

  await flushOutbox();
  await flushOutbox();

  expect(await listEntries()).toEqual([]);
});

test('resumes with the uploaded image after a 401 between the upload and the post', async () => {
  device.server.routes[POST_ROUTE] = [RESPONSES.unauthorized, CREATED];
  await enqueueReply();
  await flushOutbox();

  await startSession(device.services, {token: 'token-2', user: USER});
  await flushOutbox();

  expect(device.server.requests.at(-1)).toMatchObject({
    authorization: 'Bearer token-2',
    body: {id: 'reply-1', imageKey: 'uploaded.jpg'},
  });
  expect(uploadPostImage).toHaveBeenCalledTimes(1);
});

test('fails a post whose attachment file is missing', async () => {
  device.services.files.paths.clear();
  await enqueueReply();

  await flushOutbox();

  expect(await listEntries()).toMatchObject([{state: 'failed', errorMessage: expect.stringMatching(/no longer on/)}]);
});

test('deletes only the attachments that no draft or outbox entry uses', async () => {
  const {paths} = device.services.files;
  const draftPath = 'account/post-attachment-2.jpg';
  [draftPath, 'account/post-attachment-3.jpg', 'account/other.jpg'].forEach((path) => paths.add(path));
  await enqueueReply();

  await deleteUnusedAttachments(device.services, [{body: '', image: {path: draftPath}}]);

  expect([...paths]).toEqual([ATTACHMENT.path, draftPath, 'account/other.jpg']);
});

test("keeps the attachment of another account's queued post", async () => {
  await enqueueReply();
  await startSession(device.services, {token: 'token-2', user: buildUser({id: 'other'})});

  await deleteUnusedAttachments(device.services, []);

  expect([...device.services.files.paths]).toEqual([ATTACHMENT.path]);
});

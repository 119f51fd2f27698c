import {RESPONSES} from '../../../../dev/servers/fakeServer';
import {buildUser} from '../../../../dev/testing/builders';
import {installFakeClock, setUpDevice} from '../../../../dev/testing/setUpDevice';
import {useConnectivityStore} from '../../../state/connectivityStore';
import {useAccountStore} from '../../account/accountStore';
import {startSession} from '../../account/session';
import {createOutboxWorker} from '../createOutboxWorker';
import {createEnqueueStatements, listOutboxEntries, requeueEntry} from '../outboxRepository';

const user = buildUser();
const senders = {
  async note({id, payload}, {api, savePayload}) {
    if (payload.needsUpload) {
      await api.post('/uploads', {});
      await savePayload({text: payload.text});
    }
    await api.post('/notes', {id, text: payload.text});
  },
};
const device = setUpDevice();
let worker;

beforeEach(async () => {
  installFakeClock();
  await startSession(device.services, {token: 'first', user});
  worker = createOutboxWorker(senders, device);
});

afterEach(() => worker.stop());

function enqueueNotes(...payloads) {
  const changes = payloads.map((payload) => ({kind: 'note', payload}));
  return device.database.executeBatch(createEnqueueStatements(user.id, changes));
}

function acceptNotesAfter(...failures) {
  device.server.routes['POST /notes'] = [...failures, RESPONSES.noContent];
}

const listEntries = () => listOutboxEntries(device.database, {ownerId: user.id});
const listSentTexts = () => device.server.requests.map(({body}) => body.text);

test('sends the entries in order, once, when flushes overlap', async () => {
  acceptNotesAfter();
  await enqueueNotes({text: 'a'}, {text: 'b'});

  await Promise.all([worker.flush(), worker.flush()]);

  expect(listSentTexts()).toEqual(['a', 'b']);
  expect(await listEntries()).toEqual([]);
});

test('sends nothing while offline', async () => {
  useConnectivityStore.setState({isOnline: false});
  await enqueueNotes({text: 'a'});

  await worker.flush();

  expect(device.server.requests).toEqual([]);
});

test.each(['truncated', 'unavailable', 'captivePortal'])(
  'repeats the same identifier, in order, after %s',
  async (name) => {
    acceptNotesAfter(RESPONSES[name]);
    await enqueueNotes({text: 'a'}, {text: 'b'});

    await worker.flush();
    await worker.flush();

    expect(listSentTexts()).toEqual(['a', 'a', 'b']);
    expect(device.server.requests[1].body.id).toBe(device.server.requests[0].body.id);
  },
);

test('doubles the delay after each failure', async () => {
  acceptNotesAfter(RESPONSES.unavailable, RESPONSES.unavailable, RESPONSES.unavailable);
  await enqueueNotes({text: 'a'});
  await Promise.all([worker.flush(), worker.flush(), worker.flush()]);
  const failedAt = Date.now();

  jest.advanceTimersToNextTimer();

  expect(Date.now() - failedAt).toBe(8000);
  await worker.flush();
});

test('sends nothing until Retry-After has passed', async () => {
  acceptNotesAfter(RESPONSES.rateLimited);
  await enqueueNotes({text: 'a'});
  await worker.flush();

  jest.advanceTimersByTime(599_000);
  await worker.flush();
  expect(listSentTexts()).toEqual(['a']);

  jest.advanceTimersByTime(1000);
  await worker.flush();
  expect(await listEntries()).toEqual([]);
});

test.each(['threadLocked', 'notFound', 'duplicateId', 'invalidDisplayName'])(
  'marks an entry failed after %s, keeps its payload and sends the next',
  async (name) => {
    acceptNotesAfter(RESPONSES[name]);
    await enqueueNotes({text: 'a'}, {text: 'b'});

    await worker.flush();

    expect(await listEntries()).toMatchObject([
      {state: 'failed', payload: {text: 'a'}, errorMessage: RESPONSES[name].body.message},
    ]);
  },
);

test('sends a failed entry again with its edited payload', async () => {
  acceptNotesAfter(RESPONSES.threadLocked);
  await enqueueNotes({text: 'a'});
  await worker.flush();
  const [{id}] = await listEntries();

  await requeueEntry(device.database, {id, payload: {text: 'edited'}});
  await worker.flush();

  expect(listSentTexts()).toEqual(['a', 'edited']);
});

test('keeps the queue after a 401, and sends it with the next token', async () => {
  acceptNotesAfter(RESPONSES.unauthorized);
  await enqueueNotes({text: 'a'});
  await worker.flush();
  expect(useAccountStore.getState()).toMatchObject({user, token: null, expiryCount: 1});

  await startSession(device.services, {token: 'second', user});
  await worker.flush();

  expect(device.server.requests.map(({authorization}) => authorization)).toEqual(['Bearer first', 'Bearer second']);
});

test("neither lists nor sends another account's entries", async () => {
  await enqueueNotes({text: 'a'});
  await startSession(device.services, {token: 'second', user: buildUser({id: 'other'})});

  await worker.flush();

  expect(device.server.requests).toEqual([]);
  expect(await listOutboxEntries(device.database, {ownerId: 'other'})).toEqual([]);
});

test('sends an entry that was written without an account without a token', async () => {
  acceptNotesAfter();
  await device.database.executeBatch(createEnqueueStatements(null, [{kind: 'note', payload: {text: 'a'}}]));

  await worker.flush();

  expect(device.server.requests).toMatchObject([{authorization: undefined}]);
});

test('does not repeat an upload when only the second request failed', async () => {
  device.server.routes['POST /uploads'] = [RESPONSES.noContent];
  acceptNotesAfter(RESPONSES.unavailable);
  await enqueueNotes({text: 'a', needsUpload: true});

  await worker.flush();
  await worker.flush();

  expect(device.server.requests.map(({route}) => route)).toEqual(['POST /uploads', 'POST /notes', 'POST /notes']);
});

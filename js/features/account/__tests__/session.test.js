import {RESPONSES} from '../../../../dev/servers/fakeServer';
import {buildHistoryEntry, buildUser} from '../../../../dev/testing/builders';
import {setUpDevice} from '../../../../dev/testing/setUpDevice';
import {loadSettings, saveSetting, useSettingsStore} from '../../../state/settingsStore';
import {addBookmark, listBookmarks} from '../../bookmarks/bookmarkRepository';
import {addHistoryEntry, listHistoryEntries} from '../../history/historyRepository';
import {createEnqueueStatements, listOutboxEntries} from '../../outbox/outboxRepository';
import {useAccountStore} from '../accountStore';
import {deleteCurrentAccount, endSession, expireSession, restoreSession, startSession} from '../session';

const session = {token: 'token', user: buildUser()};
const bookmark = {targetId: 'hyphema', createdAt: '2020-01-01T00:00:00.000Z'};
const otherSession = {token: 'second', user: buildUser({id: 'other'})};
const attachmentPath = 'account/post-attachment-1.jpg';
const device = setUpDevice();

const listEntries = (ownerId = session.user.id) => listOutboxEntries(device.database, {ownerId});

async function saveBookmarkAndRun() {
  await addBookmark(device.database, bookmark);
  await addHistoryEntry(device.database, buildHistoryEntry());
}

async function enqueueReplyWithImage() {
  const payload = {threadId: 'thread-1', body: 'Reply text', image: {path: attachmentPath}};
  await device.database.executeBatch(createEnqueueStatements(session.user.id, [{kind: 'post', payload}]));
  device.services.files.paths.add(attachmentPath);
}

async function restartApp() {
  useAccountStore.setState(useAccountStore.getInitialState());
  await restoreSession(device.services);
  return useAccountStore.getState();
}

test('sign-in queues what was saved without an account, with its original dates', async () => {
  await saveBookmarkAndRun();

  await startSession(device.services, session);

  expect(await listEntries()).toMatchObject([
    {kind: 'bookmark', payload: {itemId: 'hyphema', action: 'add', changedAt: bookmark.createdAt}},
    {kind: 'run', payload: buildHistoryEntry()},
  ]);
});

test('restores a session that release 0.1.0 stored', async () => {
  await device.services.keychain.writeSecret(JSON.stringify({token: session.token, user: session.user}));

  expect(await restartApp()).toMatchObject(session);
});

describe('when signed in', () => {
  beforeEach(async () => {
    await startSession(device.services, session);
    await saveBookmarkAndRun();
  });

  test('a restart restores the session', async () => {
    expect(await restartApp()).toMatchObject(session);
  });

  test('an unreadable keychain counts as an expired session', async () => {
    device.services.keychain.readSecret = () => Promise.reject(new Error('keystore is locked'));

    expect(await restartApp()).toMatchObject({user: session.user, token: null});
  });

  test('a bookmark that Undo restores is sent with the current time', async () => {
    const [{payload}] = await listEntries();

    expect(Date.parse(payload.changedAt)).toBeGreaterThan(Date.parse(bookmark.createdAt));
  });

  test('a late 401 for an earlier token does not end the session', async () => {
    await expireSession(device.services, 'earlier');

    expect(useAccountStore.getState().token).toBe(session.token);
  });

  test('sign-out erases the session, the bookmarks, the history and the outbox', async () => {
    await endSession(device.services);

    expect(await restartApp()).toMatchObject({user: null, token: null});
    expect(await listBookmarks(device.database)).toEqual([]);
    expect(await listHistoryEntries(device.database)).toEqual([]);
    expect(await listEntries()).toEqual([]);
  });

  test("sign-out erases the account's tables, settings and files, and no others", async () => {
    const {database, files} = device.services;
    await database.executeBatch([['CREATE TABLE account_sample AS SELECT 1 AS value']]);
    await saveSetting(database, 'account.draft', 'text');
    await saveSetting(database, 'appearance', 'dark');
    files.paths.add('account/attachment.jpg').add('photos/fundus.jpg');

    await endSession(device.services);

    await loadSettings(database);
    expect(await database.queryRows('SELECT * FROM account_sample')).toEqual([]);
    expect(useSettingsStore.getState()).toEqual({appearance: 'dark'});
    expect([...files.paths]).toEqual(['photos/fundus.jpg']);
  });

  test('another account that signs in after an expiry gets none of the data', async () => {
    await expireSession(device.services, session.token);

    await startSession(device.services, otherSession);

    expect(await listBookmarks(device.database)).toEqual([]);
    expect(await listHistoryEntries(device.database)).toEqual([]);
    expect(await listEntries('other')).toEqual([]);
  });

  test('a queued post keeps its image while another account signs in and out', async () => {
    await enqueueReplyWithImage();
    await expireSession(device.services, session.token);

    await startSession(device.services, otherSession);
    await endSession(device.services);

    expect([...device.services.files.paths]).toEqual([attachmentPath]);
  });

  test('sign-out deletes the image of a queued post', async () => {
    await enqueueReplyWithImage();

    await endSession(device.services);

    expect([...device.services.files.paths]).toEqual([]);
  });

  test('a sign-out that cannot be stored keeps the image of a queued post', async () => {
    await enqueueReplyWithImage();
    jest.spyOn(device.database, 'executeBatch').mockRejectedValue(new Error('database or disk is full'));

    await expect(endSession(device.services)).rejects.toThrow('disk is full');

    expect([...device.services.files.paths]).toEqual([attachmentPath]);
  });

  test('a deletion erases the session and the bookmarks', async () => {
    device.server.routes['DELETE /me'] = [RESPONSES.noContent];

    await deleteCurrentAccount(device.services);

    expect(await restartApp()).toMatchObject({user: null, token: null});
    expect(await listBookmarks(device.database)).toEqual([]);
  });

  test('a deletion that fails on the server erases nothing', async () => {
    device.server.routes['DELETE /me'] = [RESPONSES.unavailable];

    await expect(deleteCurrentAccount(device.services)).rejects.toMatchObject({status: 503});

    expect(await restartApp()).toMatchObject(session);
    expect(await listBookmarks(device.database)).toEqual([bookmark]);
  });
});

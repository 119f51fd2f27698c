import {buildHistoryEntry, buildUser} from '../../../../dev/testing/builders';
import {setUpDevice} from '../../../../dev/testing/setUpDevice';
import {useAccountStore} from '../../account/accountStore';
import {endSession, startSession} from '../../account/session';
import {addBookmark, listBookmarks, removeBookmark} from '../../bookmarks/bookmarkRepository';
import {deleteHistoryEntry, listHistoryEntries} from '../../history/historyRepository';
import {syncAccount} from '../syncAccount';

const createdAt = '2027-01-09T00:00:00.000Z';
const run = buildHistoryEntry();
const withBookmark = {body: {items: [{itemId: 'hyphema', createdAt}], removedItemIds: []}};
const withRemoval = {body: {items: [], removedItemIds: ['hyphema']}};
const createRunPage = (fields) => ({body: {items: [], deletedIds: [], cursor: 'last', hasMore: false, ...fields}});

const device = setUpDevice();

beforeEach(async () => {
  await startSession(device.services, {token: 'token', user: buildUser()});
  Object.assign(device.server.routes, {
    'GET /me': [{body: buildUser({role: 'editor'})}],
    'GET /bookmarks': [withBookmark],
    'GET /runs': [createRunPage({items: [run]})],
  });
});

test("stores the account's role, bookmarks and runs", async () => {
  await syncAccount(device);

  expect(useAccountStore.getState().user.role).toBe('editor');
  expect(await listBookmarks(device.database)).toEqual([{targetId: 'hyphema', createdAt}]);
  expect(await listHistoryEntries(device.database)).toMatchObject([run]);
});

test('removes what another device removed', async () => {
  device.server.routes['GET /bookmarks'].push(withRemoval);
  device.server.routes['GET /runs'].push(createRunPage({deletedIds: [run.id]}));
  await syncAccount(device);

  await syncAccount(device);

  expect(await listBookmarks(device.database)).toEqual([]);
  expect(await listHistoryEntries(device.database)).toEqual([]);
});

test('does not undo removals that are still queued', async () => {
  await removeBookmark(device.database, 'hyphema');
  await deleteHistoryEntry(device.database, run.id);

  await syncAccount(device);

  expect(await listBookmarks(device.database)).toEqual([]);
  expect(await listHistoryEntries(device.database)).toEqual([]);
});

test('keeps a bookmark that was added while the request was in flight', async () => {
  const addThenRespond = () => addBookmark(device.database, {targetId: 'hyphema', createdAt}).then(() => withRemoval);
  device.server.routes['GET /bookmarks'] = [addThenRespond, withRemoval];

  await syncAccount(device);

  expect(await listBookmarks(device.database)).toHaveLength(1);
});

test('drops a response that arrives after sign-out', async () => {
  device.server.routes['GET /bookmarks'] = [() => endSession(device.services).then(() => withBookmark)];

  await expect(syncAccount(device)).rejects.toThrow('session ended');

  expect(await listBookmarks(device.database)).toEqual([]);
});

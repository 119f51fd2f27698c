import {getAccount} from '../../api/account';
import {getBookmarkList} from '../../api/bookmarks';
import {readChangePages} from '../../api/readChangePages';
import {getRunPage} from '../../api/runs';
import {createMetadataStatement, readMetadata} from '../../database/metadata';
import {refreshQueries} from '../../state/refreshQueries';
import {runWithAccountLock, useAccountStore} from '../account/accountStore';
import {createSessionApi, saveUser} from '../account/session';
import {BOOKMARKS_QUERY_KEY, createBookmarkStatements} from '../bookmarks/bookmarkRepository';
import {createHistoryStatements, HISTORY_QUERY_KEY} from '../history/historyRepository';
import {listOutboxEntries, readLastSequence} from '../outbox/outboxRepository';

const RUN_CURSOR_KEY = 'account.runCursor';

/**
 * Commits createStatements(response, unsentPayloads), and resolves to the response. The request is repeated if the user
 * changed something while it was in flight, and its response is dropped if the session has ended.
 */
async function pullChanges({database, user, token}, {kinds, sendRequest, createStatements}) {
  for (;;) {
    const sequence = await readLastSequence(database);
    const unsentEntries = await listOutboxEntries(database, {ownerId: user.id, kinds});
    const unsentPayloads = unsentEntries.map(({payload}) => payload);
    const response = await sendRequest();
    const isCommitted = await runWithAccountLock(async () => {
      if (useAccountStore.getState().token !== token) {
        throw new Error('The session ended during the account sync');
      }
      if ((await readLastSequence(database)) !== sequence) {
        return false;
      }
      await database.executeBatch(createStatements(response, unsentPayloads));
      return true;
    });
    if (isCommitted) {
      return response;
    }
  }
}

function pullBookmarks(session) {
  return pullChanges(session, {
    kinds: ['bookmark'],
    sendRequest: () => getBookmarkList(session.api),
    createStatements({items, removedItemIds}, unsentPayloads) {
      const unsentIds = new Set(unsentPayloads.map(({itemId}) => itemId));
      const bookmarks = items.map(({itemId, createdAt}) => ({targetId: itemId, createdAt}));
      return createBookmarkStatements({
        bookmarks: bookmarks.filter(({targetId}) => !unsentIds.has(targetId)),
        removedIds: removedItemIds.filter((targetId) => !unsentIds.has(targetId)),
      });
    },
  });
}

function pullRunPage(session, since) {
  return pullChanges(session, {
    kinds: ['runDeletion'],
    sendRequest: () => getRunPage(session.api, since),
    createStatements({items, deletedIds, cursor}, unsentPayloads) {
      const unsentIds = new Set(unsentPayloads.map(({id}) => id));
      return [
        ...createHistoryStatements({entries: items.filter(({id}) => !unsentIds.has(id)), deletedIds}),
        createMetadataStatement(RUN_CURSOR_KEY, cursor),
      ];
    },
  });
}

/** Fetches the profile, bookmarks and history of the signed-in account, if there is one. */
export async function syncAccount({services, queryClient}) {
  const {database} = services;
  const {user, token} = useAccountStore.getState();
  if (!token) {
    return;
  }
  const session = {database, user, token, api: createSessionApi(services, () => token)};
  const currentUser = await getAccount(session.api);
  // A profile that was saved while the request was in flight is newer than the response.
  if (useAccountStore.getState().user === user) {
    await saveUser(services, currentUser);
  }
  await pullBookmarks(session);
  refreshQueries(queryClient, BOOKMARKS_QUERY_KEY);
  await readChangePages(await readMetadata(database, RUN_CURSOR_KEY), (cursor) => pullRunPage(session, cursor));
  refreshQueries(queryClient, HISTORY_QUERY_KEY);
}

import {getThread, listFollowedThreads, listForums, listPostChanges, listPosts, listThreads} from '../../../api/forums';
import {readChangePages} from '../../../api/readChangePages';
import {refreshQueries} from '../../../state/refreshQueries';
import {saveSetting, useSettingsStore} from '../../../state/settingsStore';
import {getOwnerId, runWithAccountLock} from '../../account/accountStore';
import {deleteAllThreads, replaceForums, writePosts, writeThreads} from './forumRepository';
import {deleteUnusedPostImages} from './postImageFiles';
import {CACHE_QUERY_KEY, SERVER_QUERY_KEY} from './queryKeys';

/** @typedef {{api: object, services: object, queryClient: object}} ForumContext */

/** The setting that holds the cursor of GET /post-changes. It is unset while no thread is stored. */
export const CHANGE_CURSOR_KEY = 'account.postChangeCursor';

const getChangeCursor = () => useSettingsStore.getState()[CHANGE_CURSOR_KEY] ?? null;

/**
 * Returns a function that runs write(database), deletes the images that no post has any more, and updates the screens.
 * Create it before the request: it drops the write if the account has changed since.
 *
 * @param {ForumContext} context
 */
export function createCacheWriter({services, queryClient}) {
  const ownerId = getOwnerId();
  return async function writeCache(write) {
    await runWithAccountLock(async () => {
      if (ownerId === getOwnerId()) {
        await write(services.database);
        await deleteUnusedPostImages(services);
      }
    });
    await refreshQueries(queryClient, CACHE_QUERY_KEY);
  };
}

/** Resolves to the response of sendRequest() after write(database, response). */
export async function requestAndCache(context, sendRequest, write) {
  const writeCache = createCacheWriter(context);
  // The cursor must be older than every stored post, or a change between the two would be missed.
  if (getChangeCursor() === null) {
    const {cursor} = await listPostChanges(context.api, null);
    await writeCache((database) => saveSetting(database, CHANGE_CURSOR_KEY, getChangeCursor() ?? cursor));
  }
  const response = await sendRequest();
  await writeCache((database) => write(database, response));
  return response;
}

/** Applies every post change since the stored cursor. If the server does not know that cursor, the cache is emptied. */
export async function syncPostChanges(context) {
  const writeCache = createCacheWriter(context);
  if (getChangeCursor() === null) {
    return;
  }
  await readChangePages(getChangeCursor(), async (cursor) => {
    const page = await listPostChanges(context.api, cursor);
    const isReset = cursor === null;
    await writeCache(async (database) => {
      await (isReset ? deleteAllThreads(database) : writePosts(database, page.items));
      await saveSetting(database, CHANGE_CURSOR_KEY, page.cursor);
    });
    if (isReset) {
      refreshQueries(context.queryClient, SERVER_QUERY_KEY);
    }
    return page;
  });
}

export async function fetchForums(context) {
  // Hidden posts must also leave the cache on a network that blocks WebSockets.
  await syncPostChanges(context);
  await requestAndCache(
    context,
    () => listForums(context.api),
    (database, {items}) => replaceForums(database, items),
  );
}

/** Stores a page of the threads of forumId, or of the followed ones if it is null. */
export async function fetchThreadPage(context, forumId, pageCursor) {
  const {api} = context;
  const {items, cursor, hasMore} = await requestAndCache(
    context,
    () => (forumId ? listThreads(api, forumId, pageCursor) : listFollowedThreads(api, pageCursor)),
    (database, page) => writeThreads(database, page.items, {replacesFollows: !forumId && !pageCursor && !page.hasMore}),
  );
  return {threadIds: items.map(({id}) => id), cursor, hasMore};
}

export async function fetchThread(context, threadId) {
  await requestAndCache(
    context,
    () => getThread(context.api, threadId),
    (database, thread) => writeThreads(database, [thread]),
  );
}

/** Stores every page of posts, so that an opened thread can be read offline to its end. */
export function fetchPosts(context, threadId) {
  return readChangePages(null, (cursor) =>
    requestAndCache(
      context,
      () => listPosts(context.api, threadId, cursor),
      (database, {items}) => writePosts(database, items),
    ),
  );
}

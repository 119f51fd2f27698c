import keyBy from 'lodash/keyBy';
import {defineTable} from '../../../database/defineTable';
import {queryRowsForList} from '../../../database/statements';

export const MAX_UNFOLLOWED_THREAD_COUNT = 300;

const forumTable = defineTable('forum', {
  id: 'plain',
  title: 'plain',
  description: 'plain',
  threadCount: 'plain',
  lastPostAt: 'plain',
});

const threadTable = defineTable('account_thread', {
  id: 'plain',
  forumId: 'plain',
  title: 'plain',
  excerpt: 'plain',
  state: 'plain',
  author: 'json',
  replyCount: 'plain',
  locked: 'boolean',
  isFollowed: 'boolean',
  unreadCount: 'plain',
  lastPostAt: 'plain',
});

const postTable = defineTable('account_post', {
  id: 'plain',
  threadId: 'plain',
  position: 'plain',
  revision: 'plain',
  state: 'plain',
  author: 'json',
  body: 'plain',
  image: 'json',
  createdAt: 'plain',
  editedAt: 'plain',
});

async function findById(database, table, objects) {
  const ids = objects.map(({id}) => id);
  const rows = await queryRowsForList(database, `SELECT * FROM ${table.name} WHERE id IN (?)`, ids);
  return keyBy(rows.map(table.decodeRow), 'id');
}

async function selectRows(database, table, clauses, parameters) {
  return (await database.queryRows(`SELECT * FROM ${table.name} ${clauses}`, parameters)).map(table.decodeRow);
}

/** A thread has the identifier, state and author of its opening post. */
function applyOpeningPost(thread, {state, author}) {
  return state === 'visible' ? {...thread, author} : {...thread, author, state, title: '', excerpt: ''};
}

export const readForums = (database) => selectRows(database, forumTable, 'ORDER BY rowid');

export const replaceForums = (database, forums) =>
  database.executeBatch([['DELETE FROM forum'], ...forumTable.createWriteStatements(forums)]);

/** Resolves to the visible threads of forumId, or to the followed ones if it is null, most recently active first. */
export function readThreads(database, forumId) {
  const [condition, parameters] = forumId ? ['forum_id = ?', [forumId]] : ['is_followed', []];
  const clauses = `WHERE state = 'visible' AND ${condition} ORDER BY julianday(last_post_at) DESC`;
  return selectRows(database, threadTable, clauses, parameters);
}

/** Resolves to {thread, posts}, or to null unless both the thread and its opening post are stored. */
export async function readThreadWithPosts(database, threadId) {
  const [thread] = await selectRows(database, threadTable, 'WHERE id = ?', [threadId]);
  const posts = await selectRows(database, postTable, 'WHERE thread_id = ? ORDER BY position', [threadId]);
  return thread && posts[0]?.id === threadId ? {thread, posts} : null;
}

export async function readPostImages(database) {
  return (await selectRows(database, postTable, "WHERE image <> 'null'")).map(({image}) => image);
}

/** A thread has no revision, so its stored opening post keeps a late response from restoring a removed title. */
export async function writeThreads(database, threads, {replacesFollows} = {}) {
  const openingPosts = await findById(database, postTable, threads);
  const isRemoved = ({id}) => ['hidden', 'deleted'].includes(openingPosts[id]?.state);
  await database.executeBatch([
    ...(replacesFollows ? [['UPDATE account_thread SET is_followed = 0, unread_count = 0']] : []),
    ...threadTable.createWriteStatements(
      threads.map((thread) => (isRemoved(thread) ? applyOpeningPost(thread, openingPosts[thread.id]) : thread)),
    ),
  ]);
}

/** Stores each of posts unless a higher revision of it is stored. */
export async function writePosts(database, posts) {
  const storedPosts = await findById(database, postTable, posts);
  const currentPosts = posts.filter(({id, revision}) => revision >= (storedPosts[id]?.revision ?? 0));
  const threads = await findById(database, threadTable, currentPosts);
  const openingPosts = currentPosts.filter(({id}) => id in threads);
  await database.executeBatch([
    ...postTable.createWriteStatements(currentPosts),
    ...threadTable.createWriteStatements(openingPosts.map((post) => applyOpeningPost(threads[post.id], post))),
  ]);
}

/** Gives the threads and posts of memberId the form in which the server sends them after a block. */
export function redactMember(database, memberId) {
  const parameters = [`"id":"${memberId}"`];
  return database.executeBatch([
    ["UPDATE account_thread SET state = 'blocked', title = '', excerpt = '' WHERE instr(author, ?)", parameters],
    ["UPDATE account_post SET state = 'blocked', body = '', image = 'null' WHERE instr(author, ?)", parameters],
  ]);
}

export const deleteAllThreads = (database) =>
  database.executeBatch([['DELETE FROM account_thread'], ['DELETE FROM account_post']]);

/** Keeps the followed threads and the most recently written others; each write gives a row the highest rowid. */
export function deleteOldThreads(database) {
  return database.executeBatch([
    [
      `DELETE FROM account_thread WHERE rowid IN (
        SELECT rowid FROM account_thread WHERE NOT is_followed
        ORDER BY rowid DESC LIMIT -1 OFFSET ${MAX_UNFOLLOWED_THREAD_COUNT})`,
    ],
    ['DELETE FROM account_post WHERE thread_id NOT IN (SELECT id FROM account_thread)'],
  ]);
}

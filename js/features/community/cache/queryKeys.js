/** Queries under this key read SQLite, and screens render their data. */
export const CACHE_QUERY_KEY = ['forumCache'];

/** Queries under this key call the server and write to SQLite. */
export const SERVER_QUERY_KEY = ['forumServer'];

export const FORUMS_QUERY_KEY = [...SERVER_QUERY_KEY, 'forums'];
export const BLOCKS_QUERY_KEY = [...SERVER_QUERY_KEY, 'blocks'];

/** forumId is null for the followed threads. */
export const getThreadListQueryKey = (forumId) => [...SERVER_QUERY_KEY, 'threads', forumId];
export const getThreadQueryKey = (threadId) => [...SERVER_QUERY_KEY, 'thread', threadId];
export const getPostsQueryKey = (threadId) => [...SERVER_QUERY_KEY, 'posts', threadId];

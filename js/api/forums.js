/** @typedef {import('./schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 120_000;

/** @type {(api: object) => Promise<Schemas['ForumList']>} */
export const listForums = (api) => api.get('/forums');

/** @type {(api: object, forumId: string, cursor: string) => Promise<Schemas['ThreadPage']>} */
export const listThreads = (api, forumId, cursor) =>
  api.get(`/forums/${encodeURIComponent(forumId)}/threads`, {params: {cursor}});

/** @type {(api: object, forumId: string, thread: Schemas['ThreadRequest']) => Promise<Schemas['Thread']>} */
export const createThread = (api, forumId, thread) =>
  api.post(`/forums/${encodeURIComponent(forumId)}/threads`, thread);

/** @type {(api: object, threadId: string) => Promise<Schemas['Thread']>} */
export const getThread = (api, threadId) => api.get(`/threads/${encodeURIComponent(threadId)}`);

/** @type {(api: object, threadId: string, cursor: string | null) => Promise<Schemas['PostPage']>} */
export const listPosts = (api, threadId, cursor) =>
  api.get(`/threads/${encodeURIComponent(threadId)}/posts`, {params: {cursor}});

/** @type {(api: object, since: string | null) => Promise<Schemas['PostPage']>} */
export const listPostChanges = (api, since) => api.get('/post-changes', {params: {since}});

/** @type {(api: object, threadId: string, post: Schemas['PostRequest']) => Promise<Schemas['Post']>} */
export const createPost = (api, threadId, post) => api.post(`/threads/${threadId}/posts`, post);

/** @type {(api: object, postId: string, update: Schemas['PostUpdate']) => Promise<Schemas['Post']>} */
export const updatePost = (api, postId, update) => api.put(`/posts/${postId}`, update);

export const deletePost = (api, postId) => api.delete(`/posts/${postId}`);

/** @type {(api: object, postId: string, reason: Schemas['ReportReason']) => Promise<null>} */
export const reportPost = (api, postId, reason) => api.post(`/posts/${postId}/reports`, {reason});

/** @type {(api: object, formData: FormData) => Promise<Schemas['Image']>} */
export const uploadPostImage = (api, formData) =>
  api.post('/uploads', formData, {headers: {'Content-Type': 'multipart/form-data'}, timeout: UPLOAD_TIMEOUT_MS});

export const getPostImageUrl = (apiBaseUrl, imageKey) => `${apiBaseUrl}/uploads/${encodeURIComponent(imageKey)}`;

/** @type {(api: object, cursor: string) => Promise<Schemas['ThreadPage']>} */
export const listFollowedThreads = (api, cursor) => api.get('/follows', {params: {cursor}});

export const followThread = (api, threadId) => api.put(`/threads/${threadId}/follow`);

export const unfollowThread = (api, threadId) => api.delete(`/threads/${threadId}/follow`);

export const markThreadRead = (api, threadId, position) => api.put(`/threads/${threadId}/read`, {position});

/** @type {(api: object) => Promise<Schemas['MemberList']>} */
export const listBlockedMembers = (api) => api.get('/blocks');

export const blockMember = (api, memberId) => api.put(`/blocks/${memberId}`);

export const unblockMember = (api, memberId) => api.delete(`/blocks/${memberId}`);

/** @type {(api: object) => Promise<Schemas['User']>} */
export const acceptRules = (api) => api.put('/me/rules-acceptance');

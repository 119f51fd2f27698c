/** @typedef {import('./schema').components['schemas']} Schemas */

// The server fetches the feed before it responds, which may take 20 seconds.
const FEED_OPTIONS = {timeout: 40_000};

/** @type {(api: object) => Promise<Schemas['QueueCounts']>} */
export const getQueueCounts = (api) => api.get('/editor/queues');

/** @type {(api: object, cursor: string) => Promise<Schemas['AuditPage']>} */
export const listAuditEntries = (api, cursor) => api.get('/editor/audit-log', {params: {cursor}});

/** @type {(api: object, cursor: string) => Promise<Schemas['FeedbackPage']>} */
export const listFeedback = (api, cursor) => api.get('/editor/feedback', {params: {cursor}});

export const markFeedbackRead = (api, messageId) => api.put(`/editor/feedback/${messageId}/read`);

/** @type {(api: object) => Promise<Schemas['ReportedPostList']>} */
export const listReportedPosts = (api) => api.get('/editor/reports');

/** @type {(api: object, postId: string, decision: Schemas['Ruling']['decision']) => Promise<null>} */
export const ruleOnReports = (api, postId, decision) => api.post(`/editor/posts/${postId}/ruling`, {decision});

export const setThreadLocked = (api, threadId, isLocked) =>
  api.request({method: isLocked ? 'PUT' : 'DELETE', url: `/editor/threads/${threadId}/lock`});

/** @type {(api: object) => Promise<Schemas['MemberList']>} */
export const listSuspendedMembers = (api) => api.get('/editor/suspensions');

export const setMemberSuspended = (api, memberId, isSuspended) =>
  api.request({method: isSuspended ? 'PUT' : 'DELETE', url: `/editor/suspensions/${memberId}`});

/** @type {(api: object) => Promise<Schemas['DirectoryEntryList']>} */
export const listPendingDirectoryEntries = (api) => api.get('/editor/directory');

/** @type {(api: object, entryId: string, decision: Schemas['DirectoryDecision']) => Promise<null>} */
export const decideDirectoryEntry = (api, entryId, decision) =>
  api.post(`/editor/directory/${entryId}/decision`, decision);

/** @type {(api: object) => Promise<Schemas['FeedStatusList']>} */
export const listFeedStatuses = (api) => api.get('/editor/feeds');

/** @type {(api: object, feed: Schemas['FeedRequest']) => Promise<Schemas['FeedStatus']>} */
export const createFeed = (api, feed) => api.post('/editor/feeds', feed, FEED_OPTIONS);

/** @type {(api: object, feedId: string, feed: Schemas['FeedRequest']) => Promise<Schemas['FeedStatus']>} */
export const updateFeed = (api, feedId, feed) => api.put(`/editor/feeds/${feedId}`, feed, FEED_OPTIONS);

/** @type {(api: object, feedId: string) => Promise<Schemas['FeedStatus']>} */
export const fetchFeed = (api, feedId) => api.post(`/editor/feeds/${feedId}/fetch`, undefined, FEED_OPTIONS);

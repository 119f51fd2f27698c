/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(api: object) => Promise<Schemas['FeedList']>} */
export const listFeeds = (api) => api.get('/feeds');

/** @type {(api: object, feedId: string) => Promise<Schemas['FeedItemList']>} */
export const listFeedItems = (api, feedId) => api.get(`/feeds/${feedId}/items`);

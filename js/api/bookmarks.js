/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(api: object) => Promise<Schemas['BookmarkList']>} */
export const getBookmarkList = (api) => api.get('/bookmarks');

/** @type {(api: object, change: Schemas['BookmarkChange']) => Promise<null>} */
export const changeBookmark = (api, change) => api.post('/bookmarks/changes', change);

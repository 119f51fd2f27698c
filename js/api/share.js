/** @typedef {import('./schema').components['schemas']} Schemas */

const getLinkPath = (token) => `/share/${encodeURIComponent(token)}`;

/** @type {(api: object) => Promise<Schemas['ShareLinkList']>} */
export const listShareLinks = (api) => api.get('/share');

/** @type {(api: object, itemId: string) => Promise<Schemas['ShareLink']>} */
export const createShareLink = (api, itemId) => api.post('/share', {itemId});

/** @type {(api: object, token: string) => Promise<Schemas['SharedItem']>} */
export const getSharedItem = (api, token) => api.get(getLinkPath(token));

export const revokeShareLink = (api, token) => api.delete(getLinkPath(token));

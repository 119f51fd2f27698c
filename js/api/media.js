/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(api: object) => Promise<Schemas['MediaList']>} */
export const listMedia = (api) => api.get('/media');

export const getMediaFileUrl = (apiBaseUrl, remoteKey) => `${apiBaseUrl}/media/${encodeURIComponent(remoteKey)}`;

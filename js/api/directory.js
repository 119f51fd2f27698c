/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(api: object, params: {specialty?: string, region: string, cursor: string}) => Promise<Schemas['DirectoryPage']>} */
export const listDirectoryEntries = (api, params) => api.get('/directory', {params});

/** @type {(api: object) => Promise<Schemas['DirectoryEntry'] | null>} Resolves to null if the user has not opted in. */
export const findOwnDirectoryEntry = (api) =>
  api.get('/me/directory-entry').catch((error) => (error.code === 'not_found' ? null : Promise.reject(error)));

/** @type {(api: object, entry: Schemas['DirectoryEntryRequest']) => Promise<Schemas['DirectoryEntry']>} */
export const saveDirectoryEntry = (api, entry) => api.put('/me/directory-entry', entry);

export const withdrawDirectoryEntry = (api) => api.delete('/me/directory-entry');

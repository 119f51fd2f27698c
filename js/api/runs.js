/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(api: object, since: string | null) => Promise<Schemas['RunPage']>} */
export const getRunPage = (api, since) => api.get('/runs', {params: {since}});

/** @type {(api: object, run: Schemas['Run']) => Promise<null>} */
export const createRun = (api, run) => api.post('/runs', run);

export const deleteRun = (api, runId) => api.delete(`/runs/${runId}`);

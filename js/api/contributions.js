/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(api: object, cursor: string) => Promise<Schemas['ContributionPage']>} */
export const listOwnContributions = (api, cursor) => api.get('/contributions', {params: {cursor}});

/** @type {(api: object, contribution: Schemas['ContributionRequest']) => Promise<Schemas['Contribution']>} */
export const createContribution = (api, contribution) => api.post('/contributions', contribution);

/** @type {(api: object) => Promise<Schemas['ContributionList']>} */
export const listSubmittedContributions = (api) => api.get('/editor/contributions');

/** @type {(api: object, id: string) => Promise<Schemas['ContributionReview']>} */
export const getContributionReview = (api, id) => api.get(`/editor/contributions/${id}`);

/** @type {(api: object, id: string, acceptance: Schemas['Acceptance']) => Promise<Schemas['ContentItem']>} */
export const acceptContribution = (api, id, acceptance) => api.post(`/editor/contributions/${id}/accept`, acceptance);

export const rejectContribution = (api, id, note) => api.post(`/editor/contributions/${id}/reject`, {note});

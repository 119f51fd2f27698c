/** @type {(api: object, feedback: import('./schema').components['schemas']['FeedbackRequest']) => Promise<null>} */
export const sendFeedback = (api, feedback) => api.post('/feedback', feedback);

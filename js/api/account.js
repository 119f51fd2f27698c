/** @typedef {import('./schema').components['schemas']} Schemas */

export const requestSignInCode = (api, email) => api.post('/auth/codes', {email});

/** @type {(api: object, request: Schemas['SignInRequest']) => Promise<Schemas['Session']>} */
export const signIn = (api, request) => api.post('/auth/sign-in', request);

/** @type {(api: object, request: Schemas['SignUpRequest']) => Promise<Schemas['Session']>} */
export const signUp = (api, request) => api.post('/auth/sign-up', request);

export const signOut = (api) => api.post('/auth/sign-out');

/** @type {(api: object) => Promise<Schemas['User']>} */
export const getAccount = (api) => api.get('/me');

/** @type {(api: object, profile: Schemas['Profile']) => Promise<Schemas['User']>} */
export const updateProfile = (api, profile) => api.put('/me', profile);

export const deleteAccount = (api) => api.delete('/me');

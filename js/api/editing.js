/** @typedef {import('./schema').components['schemas']} Schemas */

const IMAGE_TIMEOUT_MS = 5 * 60_000;
const RECORDING_TIMEOUT_MS = 60 * 60_000;
const MULTIPART_HEADERS = {'Content-Type': 'multipart/form-data'};

const getItemPath = (itemId) => `/editor/items/${encodeURIComponent(itemId)}`;
const getRuleTablePath = (calculatorId) => `/editor/calculators/${encodeURIComponent(calculatorId)}/rule-table`;

/** @type {(api: object, itemId: string) => Promise<Schemas['EditableItem']>} */
export const getEditableItem = (api, itemId) => api.get(getItemPath(itemId));

/** @type {(api: object, itemId: string, draft: Schemas['ItemDraft']) => Promise<Schemas['ContentItem']>} */
export const publishItem = (api, itemId, draft) => api.put(getItemPath(itemId), draft);

export const withdrawItem = (api, itemId, baseVersion) => api.post(`${getItemPath(itemId)}/withdraw`, {baseVersion});

/** @type {(api: object, itemId: string, review: Schemas['ClinicalReview']) => Promise<Schemas['ContentItem']>} */
export const reviewItem = (api, itemId, review) => api.post(`${getItemPath(itemId)}/review`, review);

/** @type {(api: object, itemId: string) => Promise<Schemas['ItemVersionList']>} */
export const listItemVersions = (api, itemId) => api.get(`${getItemPath(itemId)}/versions`);

/** @type {(api: object, itemId: string, restoration: Schemas['Restoration']) => Promise<Schemas['ContentItem']>} */
export const restoreItem = (api, itemId, restoration) => api.post(`${getItemPath(itemId)}/restore`, restoration);

/** @type {(api: object) => Promise<Schemas['ContentItemList']>} */
export const listWithdrawnItems = (api) => api.get('/editor/withdrawn-items');

/** @type {(api: object, formData: FormData) => Promise<Schemas['ContentImage']>} */
export const uploadContentImage = (api, formData) =>
  api.post('/editor/images', formData, {headers: MULTIPART_HEADERS, timeout: IMAGE_TIMEOUT_MS});

/** @type {(api: object, formData: FormData, options: {onUploadProgress: Function}) => Promise<Schemas['Recording']>} */
export const uploadRecording = (api, formData, options) =>
  api.post('/editor/recordings', formData, {headers: MULTIPART_HEADERS, timeout: RECORDING_TIMEOUT_MS, ...options});

/** @type {(api: object, item: Schemas['MediaItemRequest']) => Promise<Schemas['MediaItem']>} */
export const addMediaItem = (api, item) => api.post('/editor/media', item);

export const removeMediaItem = (api, mediaId) => api.delete(`/editor/media/${encodeURIComponent(mediaId)}`);

/** @type {(api: object, calculatorId: string, text: string) => Promise<Schemas['RuleTableCheck']>} */
export const checkRuleTable = (api, calculatorId, text) => api.post(`${getRuleTablePath(calculatorId)}/check`, {text});

/** @type {(api: object, calculatorId: string, table: Schemas['RuleTableRequest']) => Promise<Schemas['CalculatorDef']>} */
export const publishRuleTable = (api, calculatorId, table) => api.put(getRuleTablePath(calculatorId), table);

import {t} from 'i18next';

/** A failed request. `status` is 0 unless the Canthus server answered it. */
export class ApiError extends Error {
  constructor({code, status = 0, userMessage, details = [], retryAfterMs = null}) {
    super(`API request failed with code "${code}" and status ${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.userMessage = userMessage ?? t(`account.apiErrors.${code}`);
    /** @type {import('./schema').components['schemas']['FieldError'][]} */
    this.details = details;
    this.retryAfterMs = retryAfterMs;
    this.isRetryable = status === 0 || status === 429 || status >= 500;
  }
}

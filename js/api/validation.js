import {t} from 'i18next';
import {z} from 'zod';

/** Counts as the server does: code points, after trimming. */
export function countCharacters(text) {
  return Array.from(text.trim()).length;
}

/** Returns a zod schema for trimmed text of min to max characters. */
export function createTextSchema({min = 0, max}) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= min, {
      error: () => (min === 1 ? t('account.validation.required') : t('account.validation.tooShort', {min})),
    })
    .refine((text) => countCharacters(text) <= max, {
      error: ({input}) => t('account.validation.tooLong', {max, length: countCharacters(input)}),
    });
}

/** Shows the details of an ApiError beside the fields of a react-hook-form form. Returns whether any has a field. */
export function setFieldErrors(form, error) {
  const fieldErrors = (error.details ?? []).filter(({field}) => form.getValues(field) !== undefined);
  fieldErrors.forEach(({field, message}) => form.setError(field, {message}, {shouldFocus: true}));
  return fieldErrors.length > 0;
}

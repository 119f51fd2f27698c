import {t} from 'i18next';
import {z} from 'zod';
import {createTextSchema} from '../../api/validation';

export const PROFESSIONS = ['ophthalmologist', 'optometrist', 'resident', 'student', 'other'];
export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const invalidEmail = {error: () => t('account.validation.email')};

export const emailSchema = z.object({
  email: z
    .string()
    .overwrite((email) => email.replace(/\s/g, '').toLowerCase())
    .max(MAX_EMAIL_LENGTH, {...invalidEmail, abort: true})
    .regex(/^[^@]+@[^@]+\.[^@.]+$/, invalidEmail),
});

export const profileSchema = z.object({
  displayName: createTextSchema({min: 2, max: 40}),
  profession: z.enum(PROFESSIONS, {error: () => t('account.validation.profession')}),
  country: z.string().length(2, {error: () => t('account.validation.country')}),
});

export const newAccountSchema = emailSchema.extend(profileSchema.shape);

/** Returns the code in typed or pasted text, such as "123 456" or "123456 is your Canthus code". */
export function parseCode(text) {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

import dayjs from 'dayjs';
import {t} from 'i18next';
import {z} from 'zod';
import {createTextSchema} from '../../../api/validation';

const joinDate = ({year, month, day}) => [year, month, day].map((part) => part.trim().padStart(2, '0')).join('-');

/** Converts {reviewedBy, reviewedAt: {year, month, day}}, all typed text, to the fields of a ClinicalReview. */
export const reviewSchema = z.object({
  reviewedBy: createTextSchema({min: 2, max: 100}),
  reviewedAt: z
    .any()
    .transform(joinDate)
    .pipe(z.iso.date({error: () => t('editor.validation.date')}))
    .refine((date) => !dayjs(date).isAfter(dayjs()), {error: () => t('editor.validation.futureDate')}),
});

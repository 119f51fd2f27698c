import {t} from 'i18next';
import {z} from 'zod';
import {createTextSchema} from '../../api/validation';

export const SPECIALTIES = [
  'comprehensive',
  'optometry',
  'cataract',
  'cornea',
  'glaucoma',
  'retina',
  'uveitis',
  'pediatrics',
  'oculoplastics',
  'oncology',
  'contactLenses',
  'lowVision',
  'neuro',
];

export const ENTRY_STATE_APPEARANCES = {
  pending: {icon: 'clock-outline', tone: 'warning'},
  listed: {icon: 'check-circle-outline', tone: 'success'},
  removed: {icon: 'alert-circle-outline', tone: 'error'},
};

/** The server converts contactUrl to an https, mailto or tel URL, or refuses it. */
export const entrySchema = z.object({
  name: createTextSchema({min: 2, max: 100}),
  region: createTextSchema({min: 2, max: 100}),
  contactUrl: createTextSchema({min: 1, max: 300}),
  specialty: z.enum(SPECIALTIES, {error: () => t('community.directory.fields.specialtyRequired')}),
});

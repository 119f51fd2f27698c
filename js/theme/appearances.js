/** Each kind of content has one icon and one tone everywhere. */
export const KIND_APPEARANCES = {
  wiki: {icon: 'book-open-variant', tone: 'primary'},
  drug: {icon: 'pill', tone: 'success'},
  workup: {icon: 'clipboard-list-outline', tone: 'warning'},
  treatment: {icon: 'medical-bag', tone: 'primary'},
  atlas: {icon: 'image-multiple-outline', tone: 'violet'},
  diagram: {icon: 'eye-outline', tone: 'violet'},
  term: {icon: 'book-alphabet', tone: 'violet'},
  acronym: {icon: 'format-letter-case', tone: 'violet'},
  eponym: {icon: 'account-school-outline', tone: 'violet'},
  gene: {icon: 'dna', tone: 'violet'},
  mnemonic: {icon: 'lightbulb-outline', tone: 'violet'},
  journal: {icon: 'newspaper-variant-outline', tone: 'violet'},
  education: {icon: 'account-heart-outline', tone: 'primary'},
  symptomCard: {icon: 'image-filter-center-focus-weak', tone: 'primary'},
  calculator: {icon: 'calculator-variant-outline', tone: 'primary'},
  code: {icon: 'pound', tone: 'info'},
};

/** The tone of each calculator category, in the order of the Tools list. */
export const CALCULATOR_CATEGORY_TONES = {
  ocularSurface: 'primary',
  retina: 'warning',
  glaucoma: 'primary',
  trauma: 'error',
  cataract: 'info',
  orbitAndOncology: 'violet',
  optics: 'success',
};

/** Routine conditions have no badge. */
export const URGENCY_APPEARANCES = {
  emergency: {icon: 'alarm-light-outline', tone: 'error'},
  urgent: {icon: 'clock-outline', tone: 'warning'},
};

/** Returns the {icon, tone} of a ListEntry. */
export function getEntryAppearance({kind, details}) {
  return kind === 'calculator'
    ? {icon: details.icon, tone: CALCULATOR_CATEGORY_TONES[details.category]}
    : KIND_APPEARANCES[kind];
}

import {INSTRUMENTS} from '../../calculators/formulas/dryEye/questionnaires';

export const STEPS = ['symptoms', 'signs', 'subtype', 'result'];

export const BREAKUP_TEST_KEYS = ['nibutSeconds', 'fbutSeconds'];
export const SCHIRMER_TEST_KEYS = ['schirmerMm', 'schirmerAnesthetizedMm'];
export const RATING_KEYS = ['discomfortLevel', 'visualLevel', 'failedStep'];

/** The sections of each input step, least invasive test first. A test key is an input key without its eye. */
export const SECTIONS_BY_STEP = {
  symptoms: [
    {id: 'questionnaires', kind: 'questionnaire', testKeys: INSTRUMENTS},
    {id: 'followUp', kind: 'previousScore', testKeys: ['previous']},
  ],
  signs: [
    {id: 'tearFilm', kind: 'eyeTests', testKeys: ['nibutSeconds', 'osmolarity', 'fbutSeconds']},
    {id: 'cornealStaining', kind: 'pictures', testKeys: ['oxfordCornea'], mediaKeyPrefix: 'plate-corneal-staining'},
    {id: 'cornea', kind: 'eyeTests', testKeys: ['cornealSpotCount', 'hasFilaments', 'hasCornealDefect']},
    {id: 'conjunctiva', kind: 'eyeTests', testKeys: ['conjunctivalSpotCount', 'oxfordNasal', 'oxfordTemporal']},
    {id: 'lidWiper', kind: 'eyeTests', testKeys: ['lidWiperLengthMm', 'lidWiperWidthPercent']},
    {
      id: 'stainingScores',
      kind: 'eyeTests',
      testKeys: ['siccaScore', 'vanBijsterveldScore', 'neiCornealScore', 'neiConjunctivalScore'],
    },
  ],
  subtype: [
    {id: 'tearVolume', kind: 'eyeTests', testKeys: ['tearMeniscusHeightMm', ...SCHIRMER_TEST_KEYS]},
    {
      id: 'glands',
      kind: 'eyeTests',
      testKeys: [
        'lipidLayerThicknessNm',
        'meibumScore',
        'meibumGrade',
        'expressibilityGrade',
        'hasLidMarginSigns',
        'hasShortGlands',
      ],
    },
    {
      id: 'meibography',
      kind: 'pictures',
      testKeys: ['meiboscoreUpper', 'meiboscoreLower'],
      mediaKeyPrefix: 'plate-gland-loss',
    },
    {
      id: 'lids',
      kind: 'eyeTests',
      testKeys: [
        'partialBlinkPercent',
        'hasIncompleteClosure',
        'hasAnteriorBlepharitis',
        'hasCollarettes',
        'hasMisalignment',
      ],
    },
    {id: 'inflammation', kind: 'eyeTests', testKeys: ['efronRednessGrade', 'isMmp9Positive']},
    {id: 'nerves', kind: 'eyeTests', testKeys: ['cornealSensation', 'anestheticRelief']},
    {id: 'ratings', kind: 'rating', testKeys: RATING_KEYS},
  ],
};

/** The tests that a new work-up shows. The others are under "Add test". */
export const DEFAULT_TEST_KEYS = [
  'osdi6',
  'nibutSeconds',
  'osmolarity',
  'fbutSeconds',
  'oxfordCornea',
  'tearMeniscusHeightMm',
  'schirmerMm',
  'meibumGrade',
  'meiboscoreUpper',
];

export function listTestKeys(step) {
  return SECTIONS_BY_STEP[step].flatMap((section) => section.testKeys);
}

export function findStep(testKey) {
  return Object.keys(SECTIONS_BY_STEP).find((step) => listTestKeys(step).includes(testKey));
}

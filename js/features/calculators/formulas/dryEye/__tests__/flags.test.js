import {calculate, calculateWithDryEye, NORMAL_EYE, UNSTAINED_EYE} from './workups';

test.each([
  ['urgentReview', {os: {hasCornealDefect: true}}],
  ['urgentReview', {triageFindings: ['severePain', 'contactLensWear']}],
  ['considerDifferential', {triageFindings: ['itchOrDischarge']}],
  ['neurotrophicRisk', {od: {oxfordCornea: 2, cornealSensation: 'reduced'}}],
  ['neurotrophicRisk', {osdi6: {total: 0}, od: {oxfordCornea: 2}}],
  ['neuropathicPain', {osdi6: {total: 12}, od: NORMAL_EYE, os: NORMAL_EYE}],
  ['neuropathicPain', {od: {anestheticRelief: 'none'}}],
  ['sjogrenWorkup', {triageFindings: ['dryMouth']}],
  ['sjogrenWorkup', {od: {schirmerMm: 5}}],
  ['sjogrenWorkup', {deq5: {total: 13}}],
  ['treatBeforeSurgery', {triageFindings: ['surgeryPlanned'], od: {fbutSeconds: [8]}}],
  ['triageSkipped', {triageFindings: undefined}],
  ['substituteQuestionnaire', {osdi12: {total: 20}}],
  ['questionnairesDisagree', {osdi12: {total: 5}, deq5: {total: 8}}],
  ['breakupMethodsDisagree', {od: {nibutSeconds: [12], fbutSeconds: [4]}}],
  ['schirmerBorderline', {od: {schirmerAnesthetizedMm: 9}}],
  ['mmp9LowVolume', {od: {isMmp9Positive: false, schirmerMm: 3}}],
])('raises %s for %j', (flag, inputs) => {
  expect(calculate(inputs).flags).toContain(flag);
});

test.each([
  ['urgentReview', {triageFindings: ['severePain']}],
  ['urgentReview', {triageFindings: ['asymmetry', 'contactLensWear']}],
  ['considerDifferential', {triageFindings: ['contactLensWear']}],
  ['neurotrophicRisk', {od: {oxfordCornea: 2}, os: {cornealSensation: 'reduced'}}],
  ['neurotrophicRisk', {osdi6: {total: 0}, od: {oxfordCornea: 2, cornealSensation: 'normal'}}],
  ['neuropathicPain', {osdi6: {total: 12}, od: NORMAL_EYE, os: {...UNSTAINED_EYE, fbutSeconds: [7]}}],
  ['sjogrenWorkup', {deq5: {total: 12}, od: {schirmerAnesthetizedMm: 2}}],
  ['treatBeforeSurgery', {triageFindings: ['surgeryPlanned']}],
  ['triageSkipped', {triageFindings: []}],
  ['schirmerBorderline', {od: {schirmerMm: 5}, os: {schirmerMm: 10}}],
  ['mmp9LowVolume', {od: {isMmp9Positive: false}, os: {schirmerMm: 3}}],
])('does not raise %s for %j', (flag, inputs) => {
  expect(calculate(inputs).flags).not.toContain(flag);
});

test('an evaporative subtype is provisional while aqueous production is untested', () => {
  expect(calculateWithDryEye({od: {meibumGrade: 2}}).flags).toEqual(['subtypeProvisional']);
});

test.each([
  [{}, null],
  [{schirmerMm: 6, siccaScore: 4, vanBijsterveldScore: 3}, 0],
  [{siccaScore: 5, vanBijsterveldScore: 4}, 1],
  [{schirmerMm: 5, vanBijsterveldScore: 4}, 2],
])('%j gives %p Sjögren ocular points', (od, expectedPoints) => {
  expect(calculate({od}).sjogrenOcularPoints).toBe(expectedPoints);
});

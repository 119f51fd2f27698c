import {isBuildable, loadCandidates, resolveSelections} from '../codeBuilder';
import {loadShippedCodes, openCodeDatabase} from './codeDatabase';

const loadFamily = async (familyCode) => loadCandidates(await openCodeDatabase(), [familyCode]);

test('offers the eye and the stage of H40.11 at once', async () => {
  const {axes} = resolveSelections(await loadFamily('H40.11'), {});

  expect(axes).toMatchObject([
    {kind: 'eye', values: ['right', 'left', 'bilateral', 'unspecified']},
    {kind: 'stage', values: ['Mild', 'Moderate', 'Severe', 'Indeterminate', 'Unspecified']},
  ]);
});

test.each([
  ['H40.11', {eye: 'bilateral', stage: 'Moderate'}, 'H40.1132'],
  ['H40.10', {stage: 'Severe'}, 'H40.10X3'],
  ['H40.3', {eye: 'left', stage: 'Mild'}, 'H40.32X1'],
  ['S05.0', {eye: 'right', encounter: 'Initial'}, 'S05.01XA'],
  ['H01.00', {eye: 'left', eyelid: 'both'}, 'H01.00B'],
  ['H01.00', {eye: 'right', eyelid: 'unspecified'}, 'H01.003'],
  ['C44.11', {eye: 'left', eyelid: 'lower'}, 'C44.1192'],
  ['H53.46', {side: 'unspecified'}, 'H53.469'],
  ['H35.32', {eye: 'right', stage: 'With inactive scar'}, 'H35.3213'],
  ['E11.32', {type6: 'With macular edema', eye: 'left'}, 'E11.3212'],
])('builds %s with %j into %s', async (familyCode, selections, expectedCode) => {
  expect(resolveSelections(await loadFamily(familyCode), selections).code.code).toBe(expectedCode);
});

test('has no code until every axis has a selection', async () => {
  expect(resolveSelections(await loadFamily('H40.11'), {stage: 'Mild'}).code).toBeNull();
});

test('ignores an eyelid that the selected eye rules out', async () => {
  const {axes, code} = resolveSelections(await loadFamily('H00.01'), {eye: 'unspecified', eyelid: 'upper'});

  expect(axes.map(({kind}) => kind)).toEqual(['eye']);
  expect(code.code).toBe('H00.019');
});

test('leaves a family of unrelated diagnoses to the list', async () => {
  expect(isBuildable(await loadFamily('H53.5'))).toBe(false);
});

function listReachableCodes(candidates, selections = {}) {
  const {axes, code} = resolveSelections(candidates, selections);
  const pendingAxis = axes.find(({selectedValue}) => !selectedValue);
  return pendingAxis
    ? pendingAxis.values.flatMap((value) =>
        listReachableCodes(candidates, {...selections, [pendingAxis.axisKey]: value}),
      )
    : [code?.code];
}

test('the tiles of every shipped heading reach each of its billable codes exactly once', async () => {
  const icd10Codes = loadShippedCodes().codes.filter(({system}) => system === 'icd10');
  const billableCodes = icd10Codes.filter(({billable}) => billable).map(({code}) => code);

  for (const heading of icd10Codes.filter(({billable, code}) => !billable && !code.includes('-'))) {
    const expectedCodes = billableCodes.filter((code) => code.startsWith(heading.code));
    expect(listReachableCodes(await loadFamily(heading.code)).sort()).toEqual(expectedCodes.sort());
  }
});

import countBy from 'lodash/countBy';
import {buildCode} from '../../../../dev/testing/builders';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {loadCandidates, resolveSelections} from '../codeBuilder';
import {convertText} from '../conversion';
import {loadShippedCodes, openCodeDatabase} from './codeDatabase';

const convertShippedCode = async (text) => convertText(await openCodeDatabase(), text);
const listFamilies = async (text) => (await convertShippedCode(text)).conversion.alternatives.families;
const loadFamilyCandidates = async ({codes}) => loadCandidates(await openCodeDatabase(), codes);
const listTargetCodes = ({conversion}) => conversion.targets.map(({icd10}) => icd10);

test('36511 has 20 approximate targets in one family', async () => {
  const {conversion} = await convertShippedCode('36511');

  expect(conversion.targets.map(({flag}) => flag)).toEqual(Array(20).fill('approximate'));
  expect(conversion.alternatives.families).toMatchObject([{label: 'H40.11–', warnings: []}]);
});

test('an exact billable target has no warning', async () => {
  const {conversion} = await convertShippedCode('367.4');

  expect(conversion.alternatives).toMatchObject({flag: 'exact', families: [{label: 'H52.4', warnings: []}]});
});

test.each(['077.0', '0770'])('%s keeps its leading zero', async (text) => {
  expect(listTargetCodes(await convertShippedCode(text))).toEqual(['A74.0']);
});

test('the heading 365.1 offers its children', async () => {
  const {type, codes} = await convertShippedCode('365.1');

  expect(type).toBe('heading');
  expect(codes.map(({code}) => code)).toEqual(['365.10', '365.11', '365.12', '365.13', '365.14', '365.15']);
});

test('365.70 is a known code without targets', async () => {
  expect((await convertShippedCode('365.70')).conversion).toMatchObject({targets: [], alternatives: null});
});

test.each(['365.19', '770'])('%s has no match', async (text) => {
  expect(await convertShippedCode(text)).toEqual({type: 'noMatch', icd10Code: null});
});

test('an ICD-10 code has no match, and is recognized', async () => {
  expect(await convertShippedCode(' h40.1132 ')).toMatchObject({type: 'noMatch', icd10Code: {code: 'H40.1132'}});
});

test('a name suggests the codes to convert', async () => {
  expect(await convertShippedCode('POAG')).toMatchObject({type: 'suggestions', codes: [{code: '365.11'}]});
});

test.each([
  ['362.31', 'eye.bilateral', {eye: 'right'}, 'H34.11'],
  ['374.34', 'eye.left', {eye: 'right', eyelid: 'upper'}, 'H02.31'],
  ['365.12', 'eye.unspecified', {eye: 'left', stage: 'Severe'}, 'H40.1223'],
  ['369.8', 'eye.unspecified', {eye: 'left'}, 'H54.62'],
  ['918.1', 'eye.unspecified', {eye: 'left', encounter: 'Subsequent'}, 'S05.02XD'],
  ['371.57', 'notBillable', {eye: 'bilateral'}, 'H18.513'],
  ['362.04', 'diabetes.E11', {diabetes: 'E10', type6: 'With macular edema', eye: 'right'}, 'E10.3211'],
])('%s warns of %s, and its builder turns %j into %s', async (text, reason, selections, expectedCode) => {
  const [family] = await listFamilies(text);
  const candidates = await loadFamilyCandidates(family);

  expect(family.warnings).toMatchObject([{reason}]);
  expect(resolveSelections(candidates, {}).code).toBeNull();
  expect(resolveSelections(candidates, selections).code.code).toBe(expectedCode);
});

test('the outdated target of 371.57 keeps its official flag', async () => {
  const {conversion} = await convertShippedCode('371.57');

  expect(conversion.targets).toMatchObject([{icd10: 'H18.51', flag: 'exact', code: {billable: false}}]);
});

test('targets in every diabetes category form one family that assumes no type', async () => {
  expect(await listFamilies('366.41')).toMatchObject([
    {title: 'Diabetes mellitus with diabetic cataract', warnings: []},
  ]);
});

test.each([
  ['115.02', [['B39.4'], ['H32']]],
  ['250.52', [['E11.311', 'E11.319', 'E11.36', 'E11.39'], ['E11.65']]],
])('%s is one scenario with the choice lists %j', async (text, expectedLists) => {
  const {scenarios} = (await convertShippedCode(text)).conversion;

  expect(scenarios).toMatchObject([expectedLists.map((labels) => labels.map((label) => ({label})))]);
});

test('249.51 has alternatives and a combination', async () => {
  const {conversion} = await convertShippedCode('249.51');

  expect(conversion.alternatives.families).toMatchObject([{label: 'E08.39'}, {label: 'E09.39'}]);
  expect(conversion.scenarios).toHaveLength(1);
});

function createMappedDatabase(icd9, icd10, icd10Codes) {
  return createTestDatabase({
    codes: [buildCode({system: 'icd9', code: icd9}), ...icd10Codes],
    codeMaps: [{id: 'mapping', icd9, icd10, flag: 'exact', scenario: 0, choiceList: 0}],
  });
}

test('V72.0 converts as an ICD-9 code although ICD-10 has it too', async () => {
  const database = await createMappedDatabase('V72.0', 'Z01.00', [
    buildCode({code: 'V72.0'}),
    buildCode({code: 'Z01.00'}),
  ]);

  const outcome = await convertText(database, 'V72.0');

  expect(outcome.conversion.source.system).toBe('icd9');
  expect(listTargetCodes(outcome)).toEqual(['Z01.00']);
});

test('a deleted target leads to the nearest code above it', async () => {
  const database = await createMappedDatabase('386.2', 'H81.49', [buildCode({code: 'H81.4'})]);

  const {conversion} = await convertText(database, '386.2');

  expect(conversion.alternatives.families).toMatchObject([
    {label: 'H81.4', warnings: [{reason: 'deleted', code: 'H81.49'}]},
  ]);
});

test('a target whose encounter has irregular wording still asks for the encounter', async () => {
  const buildEncounter = (character, text) =>
    buildCode({code: `M48.50X${character}`, title: `Collapsed vertebra, ${text}`, parentCode: 'M48.50'});
  const database = await createMappedDatabase('733.13', 'M48.50XA', [
    buildCode({code: 'M48.50', title: 'Collapsed vertebra', billable: false}),
    buildEncounter('A', 'initial encounter for fracture'),
    buildEncounter('S', 'sequela of fracture'),
  ]);

  const [family] = (await convertText(database, '733.13')).conversion.alternatives.families;

  expect(resolveSelections(await loadCandidates(database, family.codes), {})).toMatchObject({
    axes: [{kind: 'encounter'}],
    code: null,
  });
});

test('a side that the ICD-9 title states is not an assumption', async () => {
  const database = await createTestDatabase({
    codes: [
      buildCode({system: 'icd9', code: '367.1', title: 'Myopia, bilateral'}),
      ...loadShippedCodes().codes.filter(({code}) => code.startsWith('H52.1')),
    ],
    codeMaps: loadShippedCodes().codeMaps.filter(({icd9}) => icd9 === '367.1'),
  });

  const {conversion} = await convertText(database, '367.1');

  expect(conversion.alternatives.families).toMatchObject([{label: 'H52.1–', warnings: []}]);
});

test('no shipped code converts to a single target with an eye in its title without a warning', async () => {
  const {codes, codeMaps} = loadShippedCodes();
  // A title that grades each eye, such as that of H54.0X33, assumes no side.
  const hasSide = ({title}) =>
    /\b(right|left|unspecified eye)|, bilateral/.test(title) && !/right eye.*left eye/.test(title);
  const sidedCodes = new Set(codes.filter(hasSide).map(({code}) => code));
  const targetCounts = countBy(codeMaps, 'icd9');

  for (const {icd9} of codeMaps.filter((row) => targetCounts[row.icd9] === 1 && sidedCodes.has(row.icd10))) {
    const [{warnings}] = await listFamilies(icd9);

    expect({icd9, warnings}).not.toEqual({icd9, warnings: []});
  }
});

test('every shipped target is among the codes that its conversion can end in', async () => {
  for (const {code} of loadShippedCodes().codes.filter(({system, billable}) => system === 'icd9' && billable)) {
    const {targets, alternatives, scenarios} = (await convertShippedCode(code)).conversion;
    const families = [...(alternatives?.families ?? []), ...scenarios.flat(2)];
    const candidates = (await Promise.all(families.map(loadFamilyCandidates))).flat();

    expect(targets.filter(({icd10}) => !candidates.some((candidate) => candidate.code.code.startsWith(icd10)))).toEqual(
      [],
    );
  }
});

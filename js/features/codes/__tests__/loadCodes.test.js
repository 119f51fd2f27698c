import {buildCode, buildContentItem} from '../../../../dev/testing/builders';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {loadCodeDetails, loadOutline} from '../loadCodes';
import {openCodeDatabase} from './codeDatabase';

test('the outline starts with the eye blocks and omits chapters without codes', async () => {
  const outline = await loadOutline(await openCodeDatabase(), 'icd10');

  expect(outline).toMatchObject({release: 'FY2027', isComplete: false});
  expect(outline.eyeCodes).toHaveLength(12);
  expect(outline.otherChapters.map(({code}) => code)).not.toContain('K00-K95');
});

test.each([
  ['H22', 'H15-H22'],
  ['H40.10X2', 'H40.10'],
  ['H21.1X1', 'H21.1X'],
])('%s is billable and part of %s', async (code, parentCode) => {
  expect(await loadCodeDetails(await openCodeDatabase(), 'icd10', code)).toMatchObject({
    code: {code, billable: true},
    parent: {code: parentCode},
  });
});

test.each([
  ['icd10', 'H40.11X1'],
  ['icd11', 'H22'],
])('%s has no details for %s', async (system, code) => {
  expect(await loadCodeDetails(await openCodeDatabase(), system, code)).toBeNull();
});

test('a code lists the articles of its family and not those of its siblings', async () => {
  const database = await createTestDatabase({
    codes: [buildCode({code: 'H21.01'})],
    contentItems: [
      buildContentItem({title: 'Hyphema', details: {icd10Families: ['H21.0']}}),
      buildContentItem({title: 'Iridodialysis', details: {icd10Families: ['H21.53']}}),
    ],
  });

  expect((await loadCodeDetails(database, 'icd10', 'H21.01')).articles).toMatchObject([{title: 'Hyphema'}]);
});

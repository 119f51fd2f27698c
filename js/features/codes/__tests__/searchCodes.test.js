import {searchCodes} from '../searchCodes';
import {openCodeDatabase} from './codeDatabase';

const searchShippedCodes = async (system, text) => searchCodes(await openCodeDatabase(), system, text);

test.each([
  ['icd10', ' h40.1132 ', 'H40.1132'],
  ['icd10', 'h401132', 'H40.1132'],
  ['icd10', 'H22', 'H22'],
  ['icd10', 'h4010x2', 'H40.10X2'],
  ['icd9', '36511', '365.11'],
  ['icd9', '077.0', '077.0'],
  ['icd10', 'Fuchs', 'H18.51'],
  ['icd9', 'Fuchs', '371.57'],
  ['icd10', 'dry eye', 'H04.12'],
  ['icd9', 'dry eyes', '375.15'],
  ['icd10', 'POAG', 'H40.11'],
  ['icd10', 'poag left', 'H40.11'],
  ['icd10', 'CRVO', 'H34.81'],
  ['icd10', 'wet AMD', 'H35.32'],
  ['icd10', 'stye', 'H00.01'],
  ['icd10', 'primary open angle', 'H40.11'],
  ['icd10', 'myopia left', 'H52.12'],
])('in %s, "%s" finds %s first', async (system, text, expectedCode) => {
  const {codes} = await searchShippedCodes(system, text);

  expect(codes[0]).toMatchObject({system, code: expectedCode});
});

test('lists the codes under a typed heading in code order', async () => {
  const {codes} = await searchShippedCodes('icd10', 'h521');

  expect(codes.map(({code}) => code)).toEqual(['H52.1', 'H52.10', 'H52.11', 'H52.12', 'H52.13']);
});

test('corrects a misspelled word', async () => {
  expect(await searchShippedCodes('icd10', 'chalazoin')).toMatchObject({isCorrected: true, searchedText: 'chalazion'});
});

test.each(['365.11', 'H40.1199', '.', '%', '"*'])('finds no ICD-10 code for "%s"', async (text) => {
  expect((await searchShippedCodes('icd10', text)).codes).toEqual([]);
});

import {fireEventAsync, screen, within} from '@testing-library/react-native';
import once from 'lodash/once';
import times from 'lodash/times';
import {codeMaps, codes} from '../../../../content/dist/snapshot.json';
import {buildCode} from '../../../../dev/testing/builders';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {CodesScreen} from '../CodesScreen';

const CATEGORY_PATTERN = /^(250|36[257]|371|E(08|09|1[013])|H(18|34|40|52))/;

const openCodeDatabase = once(() =>
  createTestDatabase({codes: codes.filter(({code}) => CATEGORY_PATTERN.test(code)), codeMaps}),
);

const pressControl = async (role, name) => fireEventAsync.press(await screen.findByRole(role, {name}));
const findHeading = (name) => screen.findByRole('heading', {name});

async function renderConversion(text, database) {
  await renderWithServices(CodesScreen, {database: database ?? (await openCodeDatabase())});
  await pressControl('radio', 'Convert');
  await fireEventAsync.changeText(screen.getByRole('searchbox'), text);
}

test.each([
  ['367.4', /^Exact match/],
  ['36231', /The mapping assumes both eyes/],
  ['371.57', /H18.51 is no longer billable/],
  ['362.04', /The mapping assumes type 2 diabetes/],
  ['250.52', /Report one code from each list below/],
  ['365.1', /365.1 is a heading/],
  ['365.70', /No ICD-10 equivalent/],
  ['365.19', /No match in this code set/],
  ['H40.1132', /H40.1132 is an ICD-10 code/],
])('converting %s shows %s', async (text, expectedMessage) => {
  await renderConversion(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a code under a heading converts with one tap', async () => {
  await renderConversion('365.1');

  await pressControl('button', /^365\.12/);

  expect(await findHeading('H40.12–')).toBeOnTheScreen();
});

test('a combination ends in one code from each choice list', async () => {
  await renderConversion('250.52');

  await pressControl('radio', /^E11\.36/);

  expect(await findHeading('E11.36')).toBeOnTheScreen();
  expect(await findHeading('E11.65')).toBeOnTheScreen();
});

test('a search without a match offers the other code set', async () => {
  await renderWithServices(CodesScreen, {database: await openCodeDatabase()});
  await fireEventAsync.changeText(screen.getByRole('searchbox'), '371.57');

  await pressControl('button', 'Search ICD-9');

  expect(await screen.findByText('Endothelial corneal dystrophy')).toBeOnTheScreen();
});

describe('a code with 30 families', () => {
  const listChoices = async () => within(await screen.findByLabelText('Choose one')).getAllByRole('radio');

  beforeEach(async () => {
    const targets = times(30, (index) => buildCode({code: `S${index + 10}`}));
    const database = await createTestDatabase({
      codes: [buildCode({system: 'icd9', code: 'V54.12'}), ...targets],
      codeMaps: targets.map(({code}) => ({
        id: code,
        icd9: 'V54.12',
        icd10: code,
        flag: 'approximate',
        scenario: 0,
        choiceList: 0,
      })),
    });
    await renderConversion('V54.12', database);
  });

  test('renders the first twelve', async () => {
    expect(await listChoices()).toHaveLength(12);
    expect(screen.getByText(/The first 12 of 30 choices/)).toBeOnTheScreen();
  });

  test('reaches the last one through the filter', async () => {
    await fireEventAsync.changeText(await screen.findByLabelText('Word or code'), 's39');

    await pressControl('radio', 'S39');

    expect(await findHeading('S39')).toBeOnTheScreen();
  });

  test('returns from a choice to the list', async () => {
    await pressControl('radio', 'S10');

    await pressControl('button', 'Choose another');

    expect(await listChoices()).toHaveLength(12);
  });
});

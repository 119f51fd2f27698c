import {screen, userEvent} from '@testing-library/react-native';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {calculateResult} from '../../calculators/formulas';
import {readDefinition} from '../../calculators/formulas/__tests__/definitions';
import {calculatorsRoutes} from '../../calculators/routes';
import {addHistoryEntry, listHistoryEntries} from '../historyRepository';
import {HistoryScreen} from '../HistoryScreen';

const definition = readDefinition('altitudeGat');
const inputs = {iopMmHg: 16, altitudeM: 1000};
const savedFields = {
  kind: 'calculator',
  toolId: definition.id,
  version: 1,
  inputs,
  result: {...calculateResult(definition, inputs), headline: '16–17 mmHg'},
  createdAt: '2020-01-01T09:00:00Z',
};

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', {name}));

async function renderHistory({currentVersion = 1} = {}) {
  const database = await createTestDatabase({calculatorDefs: [{...definition, version: currentVersion}]});
  await addHistoryEntry(database, {id: 'run', ...savedFields});
  return renderWithServices(HistoryScreen, {database, routes: calculatorsRoutes});
}

async function deleteRun() {
  await pressButton(/^IOP at altitude/);
  await pressButton('Delete result');
}

test('marks a run from an older version of the rules', async () => {
  await renderHistory({currentVersion: 2});

  expect(await screen.findByText('Updated rules available')).toBeOnTheScreen();
});

test('a deleted run leaves the list', async () => {
  await renderHistory();

  await deleteRun();

  expect(await screen.findByText('No saved results yet')).toBeOnTheScreen();
});

test('Undo restores a deleted run with its date', async () => {
  const {database} = await renderHistory();
  await deleteRun();

  await pressButton('Undo');
  await screen.findByRole('button', {name: /^IOP at altitude/});

  expect(await listHistoryEntries(database)).toMatchObject([savedFields]);
});

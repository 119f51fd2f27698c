import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {addHistoryEntry, listHistoryEntries} from '../../history/historyRepository';
import {CalculatorScreen} from '../CalculatorScreen';
import {calculateResult} from '../formulas';
import {readDefinition} from '../formulas/__tests__/definitions';
import {calculatorsRoutes} from '../routes';
import {SavedRunScreen} from '../SavedRunScreen';

const definition = readDefinition('altitudeGat');
const inputs = {iopMmHg: 16, altitudeM: 1000};

function renderCalculator(params) {
  return renderWithServices(CalculatorScreen, {
    snapshot: {calculatorDefs: [definition]},
    params: {calculatorId: definition.id, ...params},
  });
}

afterEach(() => jest.restoreAllMocks());

test("Android's back button closes the keypad", async () => {
  await renderCalculator();
  const input = await screen.findByLabelText('Altitude, m');
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent(input, 'focus');
  const [, pressBack] = addListener.mock.lastCall;

  act(() => {
    pressBack();
  });

  expect(screen.queryByLabelText('Number pad')).toBeNull();
});

test('a failed save is reported and can be tried again', async () => {
  const {database} = await renderCalculator({initialInputs: inputs});
  const saveButton = await screen.findByRole('button', {name: 'Save to history'});
  jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('database or disk is full'));

  await userEvent.press(saveButton);

  expect(await screen.findByText(/not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save to history'})).toBeEnabled();
});

test('clearing the form can be undone', async () => {
  await renderCalculator({initialInputs: inputs});
  await userEvent.press(await screen.findByRole('button', {name: 'Clear all'}));
  expect(screen.getByText('No result yet')).toBeOnTheScreen();

  await userEvent.press(await screen.findByRole('button', {name: 'Undo'}));

  expect(screen.getByText('16–17 mmHg')).toBeOnTheScreen();
});

test('an unknown calculator says that it is not available', async () => {
  await renderCalculator({calculatorId: 'unknown'});

  expect(await screen.findByText('Calculator not available')).toBeOnTheScreen();
});

describe('a run saved under older rules', () => {
  async function renderOutdatedRun() {
    const updatedDefinition = {...definition, version: 2, ruleTable: {...definition.ruleTable, mmHgPer1000M: 1.5}};
    const database = await createTestDatabase({calculatorDefs: [updatedDefinition]});
    const result = calculateResult(definition, inputs);
    await addHistoryEntry(database, {
      id: 'run',
      kind: 'calculator',
      toolId: definition.id,
      version: 1,
      inputs,
      result,
      createdAt: '2020-01-01T09:00:00Z',
    });
    return renderWithServices(SavedRunScreen, {database, params: {entryId: 'run'}, routes: calculatorsRoutes});
  }

  test('keeps its result and says that updated rules are available', async () => {
    await renderOutdatedRun();

    expect(await screen.findByText('Updated rules available')).toBeOnTheScreen();
    expect(screen.getByText('16–17 mmHg')).toBeOnTheScreen();
  });

  test('is recalculated as a new run', async () => {
    const {database} = await renderOutdatedRun();

    await userEvent.press(await screen.findByRole('button', {name: 'Recalculate'}));
    await userEvent.press(await screen.findByRole('button', {name: 'Save to history'}));
    await screen.findByText('Saved to history');

    expect(await listHistoryEntries(database)).toMatchObject([
      {version: 2, inputs, result: {estimatedIopMmHg: 17.5}},
      {version: 1, inputs, result: {estimatedIopMmHg: 17}},
    ]);
  });
});

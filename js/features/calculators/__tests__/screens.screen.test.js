import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import fc from 'fast-check';
import {BackHandler, Platform} from 'react-native';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {addHistoryEntry, listHistoryEntries} from '../../history/historyRepository';
import {CalculatorScreen} from '../CalculatorScreen';
import {calculateResult} from '../formulas';
import {createValidInputsArbitrary} from '../formulas/__tests__/arbitraries';
import {FORM_CALCULATOR_IDS, readDefinition} from '../formulas/__tests__/definitions';
import {presentResult} from '../presenters';
import {calculatorsRoutes} from '../routes';
import {SavedRunScreen} from '../SavedRunScreen';

const definition = readDefinition('altitudeGat');
const inputs = {iopMmHg: 16, altitudeM: 1000};

function renderCalculator(params) {
  return renderWithServices(CalculatorScreen, {
    snapshot: {calculatorDefs: FORM_CALCULATOR_IDS.map(readDefinition)},
    params: {calculatorId: definition.id, ...params},
  });
}

async function pressKeys(inputLabel, keyNames) {
  fireEvent(await screen.findByLabelText(inputLabel), 'focus');
  keyNames.forEach((name) => fireEvent.press(screen.getByRole('button', {name})));
}

afterEach(() => jest.restoreAllMocks());

test.each(FORM_CALCULATOR_IDS)('the %s form shows the result of its inputs', async (calculatorId) => {
  const [initialInputs] = fc.sample(createValidInputsArbitrary(readDefinition(calculatorId)), {seed: 1, numRuns: 1});
  const result = calculateResult(readDefinition(calculatorId), initialInputs);

  await renderCalculator({calculatorId, initialInputs});

  const {summary} = presentResult(calculatorId, {inputs: initialInputs, result});
  expect(await screen.findByText(summary)).toBeOnTheScreen();
});

test('the keypad enters and corrects a negative decimal', async () => {
  await renderCalculator({calculatorId: 'transposition'});

  await pressKeys('Sphere, D', ['Change sign', 'Decimal point', ...'26', 'Backspace', '5']);

  expect(screen.getByLabelText('Sphere, D')).toHaveDisplayValue('-0.25');
});

test('typing in a filled input replaces its value', async () => {
  await renderCalculator({initialInputs: inputs});

  await pressKeys('Altitude, m', [...'500']);

  expect(screen.getByLabelText('Altitude, m')).toHaveDisplayValue('500');
});

test('Monday’s dose is copied to the whole week', async () => {
  await renderCalculator({calculatorId: 'hydroxychloroquine', initialInputs: {weightKg: 80}});
  await userEvent.press(await screen.findByRole('radio', {name: 'By day'}));
  fireEvent.changeText(screen.getByLabelText('Mon, mg'), '400');

  await userEvent.press(screen.getByRole('button', {name: 'Copy Mon to all'}));

  expect(screen.getByText('Maximum 400 mg/day · Taking 5.00 mg/kg/day')).toBeOnTheScreen();
});

test('"Copy note" copies the result and its inputs', async () => {
  const {clipboard} = await renderCalculator({initialInputs: inputs});

  await userEvent.press(await screen.findByRole('button', {name: 'Copy note'}));

  expect(clipboard.writeText).toHaveBeenCalledWith(expect.stringMatching(/^IOP at altitude: 16–17.*Altitude: 1000 m/s));
});

test('the source of a result says what is unconfirmed', async () => {
  await renderCalculator({initialInputs: inputs});

  await userEvent.press(await screen.findByRole('button', {name: 'About this calculator'}));

  expect(await screen.findByText(/^No published coefficient could be confirmed/)).toBeOnTheScreen();
});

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

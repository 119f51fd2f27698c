import {useNavigation} from '@react-navigation/native';
import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {Button} from '../../../components/Button';
import {CalculatorScreen} from '../../calculators/CalculatorScreen';
import {readDefinition} from '../../calculators/formulas/__tests__/definitions';
import {calculatorsRoutes} from '../../calculators/routes';
import {getStoredDraft} from '../state/useStoredDraft';

const DRY_EYE_INPUTS = {triageFindings: [], osdi6: {total: 11}, od: {nibutSeconds: [6.2]}};

const pressControl = async (role, name) => userEvent.press(await screen.findByRole(role, {name}));
const pressButton = (name) => pressControl('button', name);
const openStep = (name) => pressControl('tab', name);
const findTotalInput = () => screen.findByLabelText(/^OSDI-6 total/);
const enterTotal = async (text) => fireEvent.changeText(await findTotalInput(), text);

// Moves the clock without running the timers in between, as when the app is in the background.
function advanceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

function WorkupWithLink(props) {
  const navigation = useNavigation();
  return (
    <>
      <CalculatorScreen {...props} />
      <Button label="Open again" onPress={() => navigation.push('Calculator', {calculatorId: 'dryEye'})} />
    </>
  );
}

function renderWorkup(initialInputs) {
  return renderWithServices(WorkupWithLink, {
    snapshot: {calculatorDefs: [readDefinition('dryEye')]},
    params: {calculatorId: 'dryEye', initialInputs},
    routes: calculatorsRoutes,
  });
}

describe('the stored draft', () => {
  test('keeps the edits of a second work-up screen after returning to the first', async () => {
    await renderWorkup();
    await enterTotal('7');
    await pressButton('Open again');
    await pressButton('Resume');
    await enterTotal('12');

    await pressButton('Back');
    await pressButton('Resume');

    expect(await findTotalInput()).toHaveDisplayValue('12');
  });

  test('is cleared for a new patient', async () => {
    await renderWorkup();
    await enterTotal('7');

    await pressButton('New patient');
    await pressButton('Clear and start');

    expect(await findTotalInput()).toHaveDisplayValue('');
    expect(getStoredDraft()).toBeNull();
  });

  test('is cleared by a save', async () => {
    await renderWorkup();
    await enterTotal('7');
    await openStep('Result');

    await pressButton('Save to history');
    await screen.findByRole('button', {name: 'Saved'});

    expect(getStoredDraft()).toBeNull();
  });

  test('is kept when the save fails', async () => {
    const {database} = await renderWorkup();
    await enterTotal('7');
    await openStep('Result');
    jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('database or disk is full'));

    await pressButton('Save to history');
    await screen.findByText(/not saved/);

    expect(getStoredDraft().inputs).toEqual({osdi6: {total: '7'}});
  });
});

test('a saved work-up cannot be saved again after a visit to another step', async () => {
  await renderWorkup(DRY_EYE_INPUTS);
  await openStep('Result');
  await pressButton('Save to history');

  await openStep('Symptoms');
  await openStep('Result');

  expect(await screen.findByRole('button', {name: 'Saved'})).toBeDisabled();
});

test('urgent triage findings replace the live outcome', async () => {
  await renderWorkup(DRY_EYE_INPUTS);

  await pressControl('checkbox', 'Severe pain');
  await pressControl('checkbox', 'Contact lens wear');

  expect(screen.getByText('Exclude keratitis and other acute disease today')).toBeOnTheScreen();
});

test('an urgent result says why it has no plan', async () => {
  await renderWorkup({...DRY_EYE_INPUTS, os: {hasCornealDefect: true}});

  await openStep('Result');

  expect(screen.getByText('No plan is suggested until acute disease is excluded.')).toBeOnTheScreen();
});

test('an invalid value blocks the result and links to its field', async () => {
  await renderWorkup({od: {lidWiperLengthMm: 45}});
  await openStep('Result');

  await pressButton(/^Lid wiper length, OD/);

  expect(screen.getByLabelText('Lid wiper length, OD')).toHaveDisplayValue('45');
});

test('the keypad offers Done at the previous total, the last input of its step', async () => {
  await renderWorkup({previous: {instrument: 'osdi6'}});

  fireEvent(await screen.findByLabelText(/^Previous total/), 'focus');

  expect(screen.getByRole('button', {name: 'Done'})).toBeOnTheScreen();
});

describe('the stopwatch', () => {
  async function timeReadings(durationsMs) {
    await renderWorkup();
    await openStep('Signs');
    await pressButton('Stopwatch');
    for (const durationMs of durationsMs) {
      fireEvent.press(screen.getByText(/^Start reading/));
      advanceClock(durationMs);
      fireEvent.press(screen.getByText('Stop'));
    }
  }

  test('enters the median of its readings', async () => {
    await timeReadings([9000, 3800, 4200]);

    await pressButton('Close');

    expect(screen.getByLabelText('Fluorescein break-up, OD, abnormal: 4.2')).toBeOnTheScreen();
  });

  test('does not record a reading over 60 s', async () => {
    await timeReadings([60_100]);

    expect(screen.getByText('That ran over 60 s, so it was not recorded.')).toBeOnTheScreen();
  });
});

test('the Schirmer countdown ends after five minutes in the background', async () => {
  await renderWorkup();
  await openStep('Subtype');
  await pressButton('5-minute timer');

  advanceClock(300_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText(/^Read the Schirmer strips/)).toBeOnTheScreen();
});

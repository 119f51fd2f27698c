import {Dimensions, View} from 'react-native';
import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {saveSetting} from '../../../state/settingsStore';
import {listHistoryEntries} from '../../history/historyRepository';
import {getDisplayKey, NOMINAL_UNITS_PER_MM} from '../calibration/cardScale';
import {visionTestsRoutes} from '../routes';
import {POLL_INTERVAL_MS} from '../run/useBrightness';
import {TestSetupScreen} from '../TestSetupScreen';

const KeepAwake = () => <View testID="keep-awake" />;

let services, brightnessLevel;

async function pressButton(name, pressCount = 1) {
  const button = await screen.findByRole('button', {name});
  for (let index = 0; index < pressCount; index++) {
    await fireEventAsync.press(button);
  }
}

/** Starts a test from its setup screen, on a calibrated display. */
async function startTest(testName) {
  const database = await createTestDatabase();
  await saveSetting(database, `calibration.${getDisplayKey(Dimensions.get('screen'))}`, NOMINAL_UNITS_PER_MM);
  const brightness = {
    readLevel: async () => brightnessLevel,
    overrideLevel: async (level) => (brightnessLevel = level),
    restoreLevel: jest.fn(async () => {}),
  };
  const options = {brightness, database, KeepAwake, params: {testName}, routes: visionTestsRoutes};
  services = await renderWithServices(TestSetupScreen, options);
  await pressButton('Start test');
}

async function beginColorTest() {
  await fireEventAsync.press(await screen.findByRole('checkbox'));
  await pressButton('Begin');
}

async function changeBrightness(level) {
  brightnessLevel = level;
  await act(() => jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS));
}

beforeEach(() => {
  brightnessLevel = 1;
});

test('restores a raised brightness when the test ends', async () => {
  brightnessLevel = 0.4;
  await startTest('color');
  await pressButton('Raise brightness');
  await beginColorTest();

  await pressButton('Nothing seen', 16);

  await waitFor(() => expect(services.brightness.restoreLevel).toHaveBeenCalledTimes(1));
});

describe('a running color test', () => {
  beforeEach(async () => {
    await startTest('color');
    await beginColorTest();
    await pressButton('Nothing seen', 15);
  });

  test('keeps the screen awake', () => {
    expect(screen.getByTestId('keep-awake')).toBeOnTheScreen();
  });

  test('hides its plate at 69% brightness', async () => {
    await changeBrightness(0.69);

    expect(screen.getByText(/The screen is at 69%/)).toBeOnTheScreen();
    expect(screen.queryByText('Plate 16 of 16')).toBeNull();
  });

  test('continues at the same plate once the brightness is 70%', async () => {
    await changeBrightness(0.69);

    await changeBrightness(0.7);

    expect(screen.getByText('Plate 16 of 16')).toBeOnTheScreen();
  });

  test('saves nothing when it is stopped', async () => {
    await pressButton('Close');

    await pressButton('Stop test');

    await screen.findByRole('button', {name: 'Start test'});
    expect(await listHistoryEntries(services.database)).toEqual([]);
  });

  test('keeps its answers through a failed save', async () => {
    jest.spyOn(services.database, 'executeBatch').mockRejectedValueOnce(new Error('database or disk is full'));
    await pressButton('Nothing seen');

    await pressButton('Retry');

    expect(await screen.findByText('1/16')).toBeOnTheScreen();
  });
});

describe('an acuity test in which no line is read', () => {
  beforeEach(async () => {
    await startTest('acuity');
    await pressButton('Begin');
    await pressButton('I can’t tell', 10);
    await pressButton('Hand motion');
  });

  test('copies the low-vision grade as a chart note', async () => {
    await pressButton('Copy note');

    expect(services.clipboard.writeText).toHaveBeenCalledWith(
      expect.stringMatching(/^Near acuity: OD HM · Largest line not read\n/),
    );
  });

  test('offers the same test for the other eye', async () => {
    await pressButton('Test left eye');

    expect(await screen.findByText(/^Cover your right eye/)).toBeOnTheScreen();
  });
});

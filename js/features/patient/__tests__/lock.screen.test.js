import {BackHandler, Linking, Platform} from 'react-native';
import {act, fireEvent, renderAsync, screen} from '@testing-library/react-native';
import {buildContentItem} from '../../../../dev/testing/builders';
import {openMemoryDatabase} from '../../../../dev/testing/createTestDatabase';
import {createFakeNetwork, createFakeServices} from '../../../../dev/testing/renderWithServices';
import {App} from '../../../App';
import {showSnackbar, useSnackbarStore} from '../../../state/snackbarStore';
import {useAccountStore} from '../../account/accountStore';

const ITEM = buildContentItem({title: 'Dry eye', kind: 'education', patientFacing: true});
const STARTUP_OPTIONS = {timeout: 60_000};

let passcode;
let backListeners;
let urlListeners;

function collectListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return listeners;
}

const getExitButton = () => screen.getByRole('button', {name: 'Hold to exit'});

async function runAndSettle(action) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

function expectLocked() {
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(getExitButton()).toBeOnTheScreen();
}

beforeEach(async () => {
  const database = await openMemoryDatabase();
  useSnackbarStore.setState(useSnackbarStore.getInitialState());
  jest.useFakeTimers();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`canthus://item/${ITEM.id}`);
  backListeners = collectListeners(BackHandler);
  urlListeners = collectListeners(Linking);
  passcode = {isSet: async () => true, authenticateOwner: jest.fn(async () => false)};
  const services = {
    ...createFakeServices(),
    bundledContent: {images: {}, snapshotHash: 'test', loadSnapshot: async () => ({contentItems: [ITEM]})},
    database,
    network: createFakeNetwork({isOnline: false, isWifi: false}),
    passcode,
  };
  await renderAsync(<App services={services} />);
  const showButton = await screen.findByRole('button', {name: 'Show to patient'}, STARTUP_OPTIONS);
  jest.replaceProperty(Platform, 'OS', 'android');
  await runAndSettle(() => fireEvent.press(showButton));
});

afterEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.useRealTimers();
});

test.each([
  // Android calls the newest listener first, and stops at the first one that returns true.
  ["Android's back button", () => [...backListeners].reverse().some((listener) => listener())],
  ['a deep link', () => urlListeners.forEach((listener) => listener({url: 'canthus://history'}))],
  ['a snackbar with an action', () => showSnackbar('New reply', {label: 'Open', onPress: jest.fn()})],
  ['an expired session', () => useAccountStore.setState(({expiryCount}) => ({expiryCount: expiryCount + 1}))],
  ['a short press', () => fireEvent.press(getExitButton())],
])("%s neither unlocks the app nor changes the clinician's screen", async (_, attemptExit) => {
  passcode.authenticateOwner.mockResolvedValue(true);

  await runAndSettle(attemptExit);

  expectLocked();
  await runAndSettle(() => fireEvent(getExitButton(), 'longPress'));
  expect(screen.getByRole('button', {name: 'Show to patient'})).toBeOnTheScreen();
});

test.each([
  ['a long press', 'longPress'],
  ["a screen reader's long press", 'accessibilityAction'],
])('%s asks for the passcode, and stays locked without it', async (_, eventName) => {
  await runAndSettle(() => fireEvent(getExitButton(), eventName, {nativeEvent: {actionName: 'longpress'}}));

  expect(passcode.authenticateOwner).toHaveBeenCalledTimes(1);
  expectLocked();
});

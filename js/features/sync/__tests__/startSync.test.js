import noop from 'lodash/noop';
import {RESPONSES} from '../../../../dev/servers/fakeServer';
import {buildSyncPage} from '../../../../dev/testing/builders';
import {installFakeClock, setUpDevice} from '../../../../dev/testing/setUpDevice';
import {useConnectivityStore} from '../../../state/connectivityStore';
import {startSync} from '../startSync';
import {requestSync} from '../syncStore';

const HOUR_MS = 60 * 60_000;

const device = setUpDevice();
let sync;

beforeEach(() => {
  installFakeClock();
  device.server.routes['GET /sync'] = [{body: buildSyncPage()}];
});

afterEach(() => sync.stop());

function launchApp(connectivity) {
  useConnectivityStore.setState(connectivity);
  sync = startSync({...device, flushOutbox: noop});
  return sync.scheduleSync();
}

test('syncs once a launch on Wi-Fi', async () => {
  await launchApp({isWifi: true});
  await sync.scheduleSync();

  expect(device.server.requests).toHaveLength(1);
});

test.each([
  [23, 0],
  [24, 1],
  [-48, 1],
])('on cellular, a clock change of %d hours causes %d syncs', async (hourCount, expectedCount) => {
  await launchApp({isWifi: false});

  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  await sync.scheduleSync();

  expect(device.server.requests).toHaveLength(expectedCount);
});

test('syncs on cellular when the user asks', async () => {
  await launchApp({isWifi: false});

  requestSync();
  await sync.scheduleSync();

  expect(device.server.requests).toHaveLength(1);
});

test('does not sync on Wi-Fi that has no internet access', async () => {
  await launchApp({isWifi: true, isOnline: false});

  expect(device.server.requests).toEqual([]);
});

test('sets hasSyncFailed from a failure until the next success', async () => {
  device.server.routes['GET /sync'].unshift(RESPONSES.unavailable);
  await launchApp({isWifi: true});
  expect(useConnectivityStore.getState().hasSyncFailed).toBe(true);

  await sync.scheduleSync();

  expect(useConnectivityStore.getState().hasSyncFailed).toBe(false);
});

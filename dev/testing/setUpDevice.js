/* eslint-env jest */
import {useAccountStore} from '../../js/features/account/accountStore';
import {useSyncStore} from '../../js/features/sync/syncStore';
import '../../js/locales';
import {useConnectivityStore} from '../../js/state/connectivityStore';
import {createQueryClient} from '../../js/state/createQueryClient';
import {useSettingsStore} from '../../js/state/settingsStore';
import {startFakeServer} from '../servers/fakeServer';
import {createFakeKeychain} from './createFakeKeychain';
import {createTestDatabase} from './createTestDatabase';

function createFakeFiles() {
  const paths = new Set();
  return {
    paths,
    downloadFile: jest.fn(async (url, path) => paths.add(path)),
    deleteFile: async (path) => paths.delete(path),
    listFiles: async (directory) =>
      [...paths]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => ({name: path.split('/').at(-1), size: 1})),
  };
}

/**
 * Gives each test of the file a new installation and a fake server. Returns the object that holds the current test's
 * {server, services, database, queryClient}.
 */
export function setUpDevice(snapshot = {}) {
  const device = {};
  beforeEach(async () => {
    for (const store of [useAccountStore, useConnectivityStore, useSettingsStore, useSyncStore]) {
      store.setState(store.getInitialState(), true);
    }
    const [server, database] = await Promise.all([startFakeServer(), createTestDatabase(snapshot)]);
    const services = {
      apiBaseUrl: server.url,
      bundledContent: {images: {}, loadSnapshot: async () => snapshot},
      database,
      files: createFakeFiles(),
      keychain: createFakeKeychain(),
    };
    Object.assign(device, {server, services, database, queryClient: createQueryClient()});
  });
  afterEach(() => {
    jest.useRealTimers();
    device.server.stop();
  });
  return device;
}

/** Fakes the clock and the timeouts, and leaves real what sockets need. */
export function installFakeClock() {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
}

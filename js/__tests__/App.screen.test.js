// Mounts the whole app on React Native's own components, which reject some trees that react-native-web accepts.
import {Linking, Pressable, View} from 'react-native';
import {act, fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import uniqBy from 'lodash/uniqBy';
import {bundledImages} from '../../content/dist/images';
import snapshot from '../../content/dist/snapshot.json';
import {buildUser} from '../../dev/testing/builders';
import {createMemoryFiles} from '../../dev/testing/createMemoryFiles';
import {openMemoryDatabase} from '../../dev/testing/createTestDatabase';
import {listNativeRenderFaults} from '../../dev/testing/listNativeRenderFaults';
import {createFakeNetwork, createFakeServices} from '../../dev/testing/renderWithServices';
import {ApiError} from '../api/ApiError';
import {App} from '../App';
import {ErrorState} from '../components/EmptyState';
import {Skeleton} from '../components/Skeleton';
import {ROUTES, TABS} from '../navigation/routes';

const PATH_PARAMETERS = {
  'item/:itemId': uniqBy(snapshot.contentItems, 'kind').map(({id}) => id),
  'list/:kind': ['wiki', 'drug', 'term', 'mnemonic', 'journal'],
  'calculator/:calculatorId': snapshot.calculatorDefs.map(({id}) => id),
  'code/:system/:code': ['icd10/H40.11', 'icd9/365.11'],
  'suggest/:itemId?': ['hyphema'],
};

// A route without an entry in PATH_PARAMETERS shows its state for a missing record.
const CASES = [...TABS, ...ROUTES]
  .filter(({path}) => path !== undefined)
  .flatMap(({path, component}) =>
    (PATH_PARAMETERS[path] ?? ['missing']).map((value) => [`canthus://${path.replace(/:.*/, value)}`, component]),
  );

const consoleError = jest.spyOn(console, 'error');
let services;

beforeAll(async () => {
  services = {
    ...createFakeServices(),
    bundledContent: {snapshotHash: 'test', loadSnapshot: async () => snapshot, images: bundledImages},
    camera: {getCapabilities: async () => ({torch: 'dimmable', minZoom: 1, maxZoom: 8})},
    cameraPermission: {getStatus: async () => 'granted'},
    CameraView: () => <View />,
    database: await openMemoryDatabase(),
    files: createMemoryFiles(),
    network: createFakeNetwork({isOnline: false, isWifi: false}),
  };
  await services.keychain.writeSecret(JSON.stringify({token: 'token', user: buildUser({role: 'editor'})}));
  jest.useFakeTimers();
});

beforeEach(() => consoleError.mockClear());

// Each round resolves the queries of the components that the previous round mounted.
async function settleQueries() {
  for (let round = 0; round < 6; round++) {
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
}

async function launchApp(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  await renderAsync(<App services={services} />);
  await settleQueries();
}

function listScreenFaults() {
  // There is no server, so a screen that needs one shows an ApiError.
  const errorStates = screen.UNSAFE_queryAllByType(ErrorState).filter(({props}) => !(props.error instanceof ApiError));
  return [
    ...consoleError.mock.calls,
    ...errorStates.map(({props}) => `ErrorState: ${props.error ?? props.message}`),
    ...screen.UNSAFE_queryAllByType(Skeleton).map(() => 'Skeleton: a query is still pending'),
    ...listNativeRenderFaults(screen.toJSON()),
  ];
}

test.each(CASES)('renders %s', async (url, component) => {
  await launchApp(url);

  expect(listScreenFaults()).toEqual([]);
  expect(screen.UNSAFE_queryAllByType(component)).toHaveLength(1);
});

test.each([1, 2, 3])('renders the dry eye step at index %d', async (stepIndex) => {
  await launchApp('canthus://calculator/dryEye');

  await fireEventAsync.press(screen.getAllByRole('tab')[stepIndex]);
  await settleQueries();

  expect(listScreenFaults()).toEqual([]);
});

test.each([
  ['a number outside Text', <View>{0}</View>],
  ['a fractional accessibilityValue', <View accessibilityValue={{now: 0.5}} />],
  [
    'a control inside a control',
    <Pressable>
      <Pressable />
    </Pressable>,
  ],
])('detects %s', async (description, element) => {
  await renderAsync(element);

  expect(listScreenFaults()).toHaveLength(1);
});

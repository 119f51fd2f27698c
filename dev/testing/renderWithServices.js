/* eslint-env jest */
import {View} from 'react-native';
import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {renderAsync} from '@testing-library/react-native';
import {AppProviders} from '../../js/AppProviders';
import {useAccountStore} from '../../js/features/account/accountStore';
import {createQueryClient} from '../../js/state/createQueryClient';
import {useModalQueue} from '../../js/state/modalQueue';
import {loadSettings} from '../../js/state/settingsStore';
import {useSnackbarStore} from '../../js/state/snackbarStore';
import {createFakeKeychain} from './createFakeKeychain';
import {createTestDatabase} from './createTestDatabase';

const Stack = createStackNavigator();
const STACK_OPTIONS = {headerShown: false, animation: 'none'};

export function createFakeNetwork(state = {isOnline: true, isWifi: true}) {
  return {
    subscribe(listener) {
      listener(state);
      return () => {};
    },
  };
}

export function createFakeServices() {
  return {
    apiBaseUrl: 'http://127.0.0.1',
    appVersion: '1.0.0 (1)',
    assets: {getUri: String, readBase64: async () => ''},
    browser: {openUrl: jest.fn(async () => {})},
    bundledContent: {images: {}},
    clipboard: {writeText: jest.fn(async () => {}), readText: jest.fn(async () => '')},
    files: {getSize: async () => null, listFiles: async () => []},
    HtmlView: ({title, ...props}) => <View aria-label={title} {...props} />,
    KeepAwake: () => null,
    keychain: createFakeKeychain(),
    network: createFakeNetwork(),
    sharing: {shareText: jest.fn(async () => {})},
  };
}

/**
 * Renders a screen component in a navigator, on fake timers, and resolves to the services that it received.
 *
 * @param {{snapshot?: object, params?: object, user?: object, routes?: {name: string, component: Function}[]}} options
 *   `user` is signed in. Further keys replace services.
 */
export async function renderWithServices(component, {snapshot, params, user, routes = [], ...overrides} = {}) {
  const services = {
    ...createFakeServices(),
    database: overrides.database ?? (await createTestDatabase(snapshot)),
    ...overrides,
  };
  await loadSettings(services.database);
  useModalQueue.setState(useModalQueue.getInitialState());
  useSnackbarStore.setState(useSnackbarStore.getInitialState());
  useAccountStore.setState({user: user ?? null, token: user ? 'token' : null});
  jest.useFakeTimers();
  await renderAsync(
    <AppProviders services={services} queryClient={createQueryClient()}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="ScreenUnderTest" component={component} initialParams={params} />
          {routes.map((route) => (
            <Stack.Screen key={route.name} name={route.name} component={route.component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return services;
}

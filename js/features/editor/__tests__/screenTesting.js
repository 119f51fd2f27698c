import {act, fireEvent, screen} from '@testing-library/react-native';
import axios, {AxiosError} from 'axios';
import {buildUser} from '../../../../dev/testing/builders';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {saveSetting} from '../../../state/settingsStore';
import {editorRoutes} from '../routes';

export const rejectWithNetworkError = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

/** Runs what is due in the next second, which includes the throttled write of a draft. */
export const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** Presses the last match, because a dialog follows the control that opens it, which may have the same name. */
export async function pressControl(role, name) {
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));
  await advanceTimers();
}

export const pressButton = (name) => pressControl('button', name);

export const selectOption = (name) => pressControl('radio', name);

export const getField = (label) => screen.getAllByLabelText(label).find(({type}) => type === 'TextInput');

export async function fillField(label, text) {
  fireEvent.changeText(getField(label), text);
  await advanceTimers();
}

/**
 * Opens the route `name` above an empty screen, as an editor unless `user` is given. Resolves to {writes, navigate},
 * where `writes` collects the {route, body} of each request other than a GET.
 *
 * @param {{params?: object, drafts?: object, responses?: object}} options `responses` maps a route such as 'GET /media'
 *   to a body, or to a function that resolves to one. Further keys go to renderWithServices.
 */
export async function openScreen(name, {params, drafts = {}, responses = {}, snapshot, ...options} = {}) {
  const writes = [];
  axios.defaults.adapter = async ({method, url, data}) => {
    const route = `${method.toUpperCase()} ${url}`;
    if (method !== 'get') {
      writes.push({route, body: typeof data === 'string' ? JSON.parse(data) : data});
    }
    const response = responses[route] ?? {};
    return {status: 200, data: typeof response === 'function' ? await response() : response};
  };
  const database = await createTestDatabase(snapshot);
  await saveSetting(database, 'account.drafts', drafts);

  let rootNavigation;
  function RootScreen({navigation}) {
    rootNavigation = navigation;
    return null;
  }
  await renderWithServices(RootScreen, {database, routes: editorRoutes, user: buildUser({role: 'editor'}), ...options});

  async function navigate(...target) {
    await act(async () => rootNavigation.navigate(...target));
    await advanceTimers();
  }
  await navigate(name, params);
  return {writes, navigate};
}

import {RESPONSES} from '../../../../dev/servers/fakeServer';
import {buildUser} from '../../../../dev/testing/builders';
import {setUpDevice} from '../../../../dev/testing/setUpDevice';
import {useConnectivityStore} from '../../../state/connectivityStore';
import {startOutbox} from '../../outbox/startOutbox';
import {useAccountStore} from '../accountStore';
import {endSession, expireSession, restoreSession, startSession} from '../session';

const SIGN_OUT_ROUTE = 'POST /auth/sign-out';
const FIRST_SESSION = {token: 'first', user: buildUser()};
const SECOND_SESSION = {token: 'second', user: buildUser({id: 'other'})};

const device = setUpDevice();
const listSentTokens = () => device.server.requests.map(({authorization}) => authorization.replace('Bearer ', ''));

/** Launches the app, and resolves to its account state after one flush of the outbox. */
async function launchApp() {
  useAccountStore.setState(useAccountStore.getInitialState());
  await restoreSession(device.services);
  const outbox = startOutbox([], device);
  await outbox.flush();
  outbox.stop();
  return useAccountStore.getState();
}

beforeEach(async () => {
  device.server.routes[SIGN_OUT_ROUTE] = [RESPONSES.noContent];
  await startSession(device.services, FIRST_SESSION);
  await endSession(device.services);
});

test('a token that awaits revocation restores no session', async () => {
  useConnectivityStore.setState({isOnline: false});

  expect(await launchApp()).toMatchObject({user: null, token: null});
});

test('revokes a signed-out token once', async () => {
  await launchApp();
  await launchApp();

  expect(listSentTokens()).toEqual(['first']);
});

test.each(['noContent', 'unauthorized'])('empties the keychain after the response %s', async (name) => {
  device.server.routes[SIGN_OUT_ROUTE] = [RESPONSES[name]];

  await launchApp();

  expect(await device.services.keychain.readSecret()).toBeNull();
});

test.each(['unavailable', 'captivePortal', 'truncated'])(
  'repeats the revocation after the response %s',
  async (name) => {
    device.server.routes[SIGN_OUT_ROUTE] = [RESPONSES[name], RESPONSES.noContent];

    await launchApp();
    await launchApp();

    expect(listSentTokens()).toEqual(['first', 'first']);
  },
);

test('revokes the tokens of two sign-outs', async () => {
  await startSession(device.services, SECOND_SESSION);
  await endSession(device.services);

  await launchApp();

  expect(listSentTokens()).toEqual(['first', 'second']);
});

test('revokes a signed-out token after the next session has expired', async () => {
  await startSession(device.services, SECOND_SESSION);
  await expireSession(device.services, SECOND_SESSION.token);

  await launchApp();

  expect(listSentTokens()).toContain('first');
});

test('keeps a session that starts during a revocation', async () => {
  device.server.routes[SIGN_OUT_ROUTE] = [
    async () => {
      await startSession(device.services, SECOND_SESSION);
      return RESPONSES.noContent;
    },
  ];
  await launchApp();

  expect(await launchApp()).toMatchObject(SECOND_SESSION);
  expect(listSentTokens()).toEqual(['first']);
});

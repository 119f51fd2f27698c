import times from 'lodash/times';
import {connectEventSocket} from '../cache/eventSocket';
import {installFakeWebSocket} from './forumFixtures';

const ABNORMAL_CLOSE = {code: 1006};

let sockets;

function connect(options) {
  return connectEventSocket({apiBaseUrl: 'https://127.0.0.1/api', token: 'token-1', async onEvent() {}, ...options});
}

function measureReconnectDelay() {
  const closeTime = Date.now();
  sockets.at(-1).onclose(ABNORMAL_CLOSE);
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = installFakeWebSocket();
});

afterEach(() => jest.useRealTimers());

test.each([
  ['token-1', {token: 'token-1'}],
  [null, {}],
])('sends the token %s in its first message and not in the URL', (token, expectedMessage) => {
  connect({token});

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://127.0.0.1/api/ws');
  expect(sockets[0].sentMessages).toEqual([expectedMessage]);
});

test('doubles the reconnect delay up to a minute', () => {
  connect();

  for (const maxDelayMs of [1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]) {
    const delayMs = measureReconnectDelay();
    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  }
  expect(sockets).toHaveLength(9);
});

test('resets the delay after a ready event', async () => {
  connect();
  times(5, measureReconnectDelay);

  await sockets.at(-1).receiveEvent({type: 'ready'});

  expect(measureReconnectDelay()).toBeLessThanOrEqual(1000);
});

test('keeps a ready socket open', async () => {
  connect();
  await sockets[0].receiveEvent({type: 'ready'});

  jest.advanceTimersByTime(600_000);

  expect(sockets).toMatchObject([{isClosed: false}]);
});

test('replaces a socket that never becomes ready', () => {
  connect();

  jest.advanceTimersByTime(16_000);

  expect(sockets).toMatchObject([{isClosed: true}, {isClosed: false}]);
});

test('reconnects when onEvent rejects', async () => {
  connect({onEvent: () => Promise.reject(new Error('catch-up failed'))});

  await sockets[0].receiveEvent({type: 'ready'});
  jest.advanceTimersByTime(1000);

  expect(sockets).toMatchObject([{isClosed: true}, {isClosed: false}]);
});

test('reports close code 4401 and does not reconnect', () => {
  const onUnauthorized = jest.fn();
  connect({onUnauthorized});

  sockets[0].onclose({code: 4401});
  jest.advanceTimersByTime(600_000);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('cancels a scheduled reconnect when disconnected', () => {
  const disconnect = connect();
  sockets[0].onclose(ABNORMAL_CLOSE);

  disconnect();
  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});

import {RESPONSES} from '../../../dev/servers/fakeServer';
import {setUpDevice} from '../../../dev/testing/setUpDevice';
import {createApiClient} from '../client';

const device = setUpDevice();

function sendRequest(response, {timeout, ...options} = {}) {
  device.server.routes['GET /me'] = [response];
  return createApiClient({baseUrl: device.server.url, getToken: () => 'token', ...options}).get('/me', {timeout});
}

test('sends the bearer token and resolves to the body', async () => {
  expect(await sendRequest({body: {id: 'a'}})).toEqual({id: 'a'});
  expect(device.server.requests[0].authorization).toBe('Bearer token');
});

test("rejects with the server's code, message and field details", async () => {
  await expect(sendRequest(RESPONSES.invalidDisplayName)).rejects.toMatchObject({
    status: 422,
    code: 'invalid_request',
    userMessage: 'Check the display name. Use at least 2 characters.',
    details: [{field: 'displayName'}],
  });
});

test.each([
  ['shareLinkExpired', {status: 410, userMessage: 'This link has expired.', isRetryable: false}],
  ['rateLimited', {status: 429, retryAfterMs: 600_000, isRetryable: true}],
  ['unavailable', {status: 503, isRetryable: true}],
  ['captivePortal', {status: 0, code: 'unexpected_response', isRetryable: true}],
  ['truncated', {status: 0, isRetryable: true}],
])('converts the response %s', async (name, expected) => {
  await expect(sendRequest(RESPONSES[name])).rejects.toMatchObject(expected);
});

test('rejects with a timeout when the server never answers', async () => {
  await expect(sendRequest(RESPONSES.timeout, {timeout: 50})).rejects.toMatchObject({
    code: 'timeout',
    isRetryable: true,
  });
});

test('reports the token that the server refused', async () => {
  const onUnauthorized = jest.fn();

  await expect(sendRequest(RESPONSES.unauthorized, {onUnauthorized})).rejects.toMatchObject({status: 401});

  expect(onUnauthorized).toHaveBeenCalledWith('token');
});

test("does not take a captive portal's 401 for a refused token", async () => {
  const onUnauthorized = jest.fn();

  await expect(sendRequest({...RESPONSES.captivePortal, status: 401}, {onUnauthorized})).rejects.toMatchObject({
    isRetryable: true,
  });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

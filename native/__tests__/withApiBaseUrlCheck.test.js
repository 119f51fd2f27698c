import withApiBaseUrlCheck from '../plugins/withApiBaseUrlCheck';

const PLACEHOLDER_URL = 'https://api.canthus.example';

function applyPlugin(apiBaseUrl, environment) {
  jest.replaceProperty(process, 'env', {NODE_ENV: 'production', ...environment});
  return withApiBaseUrlCheck({extra: {apiBaseUrl}}).extra.apiBaseUrl;
}

afterEach(() => jest.restoreAllMocks());

test.each(['https://canthus.internal', 'https://clinic.internal:8443/api'])('a release accepts %s', (url) => {
  expect(applyPlugin(url)).toBe(url);
});

test.each(['http://canthus.internal', 'https://canthus.internal/', 'canthus.internal', undefined])(
  'a release rejects the form of %s',
  (url) => {
    expect(() => applyPlugin(url)).toThrow('needs an HTTPS address without a trailing slash');
  },
);

test.each([PLACEHOLDER_URL, 'https://example.com', 'https://localhost:8080'])(
  'a release rejects the host of %s',
  (url) => {
    expect(() => applyPlugin(url)).toThrow('a reserved name');
  },
);

test('an offline release accepts the placeholder', () => {
  expect(applyPlugin(PLACEHOLDER_URL, {CANTHUS_OFFLINE_RELEASE: '1'})).toBe(PLACEHOLDER_URL);
});

test('a development build accepts the placeholder', () => {
  expect(applyPlugin(PLACEHOLDER_URL, {NODE_ENV: 'development'})).toBe(PLACEHOLDER_URL);
});

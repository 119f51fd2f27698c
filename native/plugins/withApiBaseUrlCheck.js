// An Expo config plugin. Gradle and Xcode bundle a release through the Expo CLI, which sets NODE_ENV to "production"
// and then evaluates every plugin, so an error here stops the build.

const BASE_URL_PATTERN = /^https:\/\/[^\s/?#]+(\/[^\s/?#]+)*$/;
// RFC 2606 and RFC 6761.
const RESERVED_HOST_PATTERN = /(^|\.)(example|invalid|localhost|test|example\.(com|net|org))$/;

function checkApiBaseUrl(apiBaseUrl) {
  const subject = `extra.apiBaseUrl in app.json is "${apiBaseUrl}"`;
  if (!BASE_URL_PATTERN.test(apiBaseUrl)) {
    throw new Error(`${subject}, and a release needs an HTTPS address without a trailing slash`);
  }
  if (RESERVED_HOST_PATTERN.test(new URL(apiBaseUrl).hostname) && process.env.CANTHUS_OFFLINE_RELEASE !== '1') {
    throw new Error(
      `${subject}, a reserved name. Set the server's address, or CANTHUS_OFFLINE_RELEASE=1 for a release without one`,
    );
  }
}

module.exports = (config) => {
  if (process.env.NODE_ENV === 'production') {
    checkApiBaseUrl(config.extra?.apiBaseUrl);
  }
  return config;
};

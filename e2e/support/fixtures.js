const {test: baseTest, expect} = require('@playwright/test');

// Chromium logs every refused or failed request, which the offline and error tests cause on purpose.
const NETWORK_ERROR_PATTERN = /^Failed to load resource|^WebSocket connection to/;

/** Returns a list that collects the console errors and uncaught exceptions of every page of context. */
function collectErrors(context) {
  const errors = [];
  context.on('weberror', (webError) => {
    errors.push(webError.error().stack);
    // Ends the test now, instead of at the timeout of its next step.
    webError.page()?.close();
  });
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

// Every test fails on a console error, which includes a missing translation.
const test = baseTest.extend({
  baseURL: process.env.PREVIEW_URL,
  async context({context}, provide) {
    const errors = collectErrors(context);
    await provide(context);
    expect(errors).toEqual([]);
  },
  /** A second phone, with its own storage. */
  async secondPage({browser}, provide) {
    const context = await browser.newContext();
    const errors = collectErrors(context);
    await provide(await context.newPage());
    await context.close();
    expect(errors).toEqual([]);
  },
});

module.exports = {test, expect};

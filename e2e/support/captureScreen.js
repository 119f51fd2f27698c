const {AxeBuilder} = require('@axe-core/playwright');
const {expect} = require('@playwright/test');

const OUTPUT_DIRECTORY = 'build/screenshots';
const SETTLE_DELAY_MS = 500;
const DEVICES_BY_WIDTH = {
  320: {height: 568, insets: {top: 20, bottom: 0}},
  390: {height: 844, insets: {top: 47, bottom: 34}},
  820: {height: 1180, insets: {top: 24, bottom: 20}},
};

async function findSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().options({iframes: false}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
}

/**
 * Marks a screen or state. When SCREENSHOT_WIDTHS is set (such as "320,390"), it writes a light and a dark screenshot
 * at each width, and fails the test on a serious accessibility finding.
 */
async function captureScreen(page, name) {
  const widths = process.env.SCREENSHOT_WIDTHS?.split(',').map(Number) ?? [];
  if (widths.length === 0) {
    return;
  }
  const originalViewport = page.viewportSize();
  const session = await page.context().newCDPSession(page);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    for (const width of widths) {
      const {height, insets} = DEVICES_BY_WIDTH[width];
      await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
      await page.setViewportSize({width, height});
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({path: `${OUTPUT_DIRECTORY}/${name}-${width}-${colorScheme}.png`});
    }
    expect.soft(await findSeriousViolations(page), `accessibility of ${name} (${colorScheme})`).toEqual([]);
  }
  await page.setViewportSize(originalViewport);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

module.exports = {captureScreen};

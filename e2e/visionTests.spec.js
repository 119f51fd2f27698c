const optotypes = require('../js/features/visionTests/acuity/optotypes.json');
const {captureScreen, expect, openApp, readClipboard, restartApp, setDeviceState, test} = require('./support');
const {answerPlates, beginColorTest, PLATE_ANSWERS, pressButton} = require('./support/visionTests');

const CARD_LENGTH_MM = 85.6;

// A phone's display keeps its size, and so its calibration, while captureScreen resizes the window.
test.beforeEach(({page}) =>
  page.addInitScript(() => {
    Object.defineProperties(window.screen, {width: {value: 390}, height: {value: 844}});
    window.devicePixelRatio = 3;
  }),
);

async function openSetup(page, title, deviceState) {
  await openApp(page, '/testing', {connection: 'airplane', ...deviceState});
  await page.getByRole('button', {name: new RegExp(`^${title}`)}).click();
}

/** Enlarges and accepts the card outline, and resolves to its pixels per millimeter. */
async function calibrateScreen(page) {
  await page.getByRole('button', {name: 'Larger'}).click({clickCount: 3});
  const {height} = await page.getByLabel('Card outline').boundingBox();
  await pressButton(page, 'It matches the card');
  return height / CARD_LENGTH_MM;
}

const getOptotypes = (page) => page.getByLabel('Eye chart').locator('path[fill="#000000"]');

async function readLine(page) {
  const paths = await getOptotypes(page).evaluateAll((elements) =>
    elements.map((element) => element.getAttribute('d')),
  );
  for (const path of paths) {
    await pressButton(
      page,
      Object.keys(optotypes.letters).find((letter) => optotypes.letters[letter] === path),
    );
  }
}

const missLine = (page) => page.getByRole('button', {name: "I can't tell"}).click({clickCount: 5});

const readBrightness = (page) => page.evaluate(() => window.preview.services.brightness.readLevel());

test('24 correct plates score 24/24, which is saved in history', async ({page}) => {
  await openSetup(page, 'Color vision');
  await page.getByRole('radio', {name: '24 plates'}).click();
  await captureScreen(page, 'vision-setup');
  await pressButton(page, 'Start test');
  await captureScreen(page, 'vision-instructions');
  await beginColorTest(page);
  await expect(page.getByTestId('keep-awake')).toBeAttached();

  await answerPlates(page, PLATE_ANSWERS);

  await expect(page.getByRole('heading', {name: '24/24'})).toBeVisible();
  await expect(page.getByTestId('keep-awake')).not.toBeAttached();
  await restartApp(page, '/history');
  await page.getByRole('button', {name: /Color vision, 24 plates.*OD 24\/24 · No defect found/}).click();
  await expect(page.getByRole('heading', {name: '24/24'})).toBeVisible();
  await captureScreen(page, 'vision-color-result');
});

test('a dim screen pauses the color test until it is raised, and is restored afterwards', async ({page}) => {
  await openSetup(page, 'Color vision', {brightness: 0.4});
  await pressButton(page, 'Start test');
  await expect(page.getByText('The screen is at 40%')).toBeVisible();
  await captureScreen(page, 'vision-brightness');
  await pressButton(page, 'Raise brightness');
  await beginColorTest(page);
  await answerPlates(page, ['27', '']);

  await setDeviceState(page, {brightness: 0.69});
  await expect(page.getByRole('img', {name: 'Plate 3'})).toBeHidden();
  await setDeviceState(page, {brightness: 0.7});
  await expect(page.getByRole('img', {name: 'Plate 3'})).toBeVisible();
  await captureScreen(page, 'vision-plate');
  await answerPlates(page, [...Array(10).fill(''), '49', '72', '2', '5']);

  await expect(page.getByRole('heading', {name: '4/16'})).toBeVisible();
  await expect(page.getByText('Red-green defect suspected, deutan pattern', {exact: true})).toBeVisible();
  await expect.poll(() => readBrightness(page)).toBe(0.4);
  await captureScreen(page, 'vision-color-defect');
});

test('near acuity draws letters at their calibrated size and stops at the first failed line', async ({page}) => {
  await openSetup(page, 'Near acuity');
  await pressButton(page, 'Start test');
  await captureScreen(page, 'vision-calibration');
  const pixelsPerMm = await calibrateScreen(page);
  await pressButton(page, 'Begin');

  const {height} = await getOptotypes(page).first().boundingBox();
  expect(height / pixelsPerMm).toBeCloseTo(5.818, 1);
  await readLine(page);
  await captureScreen(page, 'vision-acuity');
  await readLine(page);
  await missLine(page);

  await expect(page.getByRole('heading', {name: '20/160'})).toBeVisible();
  await captureScreen(page, 'vision-acuity-result');
  await pressButton(page, 'Copy note');
  expect(await readClipboard(page)).toContain('Near acuity: OD 20/160 · logMAR 0.9 · J10–J16');
});

test('an unread chart ends in a low-vision grade, and a stopped test saves nothing', async ({page}) => {
  await openSetup(page, 'Near acuity');
  await page.getByRole('radio', {name: 'Tumbling E'}).click();
  await pressButton(page, 'Start test');
  await calibrateScreen(page);
  await pressButton(page, 'Begin');
  await missLine(page);
  await expect(getOptotypes(page)).toHaveCount(1);
  await captureScreen(page, 'vision-tumbling-e');
  await missLine(page);
  await captureScreen(page, 'vision-low-vision');
  await pressButton(page, 'Hand motion');

  await pressButton(page, 'Test left eye');
  await expect(page.getByText('Cover your right eye.')).toBeVisible();
  await pressButton(page, 'Begin');
  await pressButton(page, 'Close');
  await captureScreen(page, 'vision-stop');
  await pressButton(page, 'Stop test');

  await restartApp(page, '/testing');
  await expect(page.getByRole('button', {name: /^O[DS] /})).toHaveText([/OD HM/]);
  await captureScreen(page, 'vision-tests');
});

test('the Amsler grid has 5 mm cells and keeps its marks through a second pass', async ({page}) => {
  await openSetup(page, 'Amsler grid');
  await pressButton(page, 'Start test');
  const cellSize = 5 * (await calibrateScreen(page));
  await pressButton(page, 'Begin');
  const grid = page.getByRole('img', {name: 'Amsler grid with'});
  const {x, y, width} = await grid.boundingBox();
  expect(width / cellSize).toBeCloseTo(12, 1);

  await page.mouse.move(x + 6.5 * cellSize, y + 8.5 * cellSize);
  await page.mouse.down();
  await page.mouse.move(x + 8.5 * cellSize, y + 8.5 * cellSize, {steps: 6});
  await page.mouse.up();
  await captureScreen(page, 'vision-amsler');
  await pressButton(page, 'Done');
  await captureScreen(page, 'vision-amsler-turn');
  await page.setViewportSize({width: 844, height: 390});
  await page.getByRole('radio', {name: 'Missing'}).click();
  await expect.poll(async () => (await grid.boundingBox()).width / cellSize).toBeCloseTo(20, 1);
  await grid.click({position: {x: 1.5 * cellSize, y: 1.5 * cellSize}});
  await pressButton(page, 'Done');
  await page.setViewportSize({width: 390, height: 844});

  await expect(page.getByText('4 squares marked', {exact: true})).toBeVisible();
  await captureScreen(page, 'vision-amsler-result');
});

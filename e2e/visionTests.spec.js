const optotypes = require('../js/features/visionTests/acuity/optotypes.json');
const {
  breakDatabaseReads,
  breakDatabaseWrites,
  captureScreen,
  expect,
  openApp,
  restartApp,
  test,
} = require('./support');
const {beginColorTest, pressButton} = require('./support/visionTests');

const CARD_LENGTH_MM = 85.6;
const AMSLER_CELL_MM = 5;
// An empty string is the answer "Nothing seen".
const PLATE_ANSWERS = '27,4,52,9,64,25,,79,46,92,54,67,49,72,24,75,20,47,59,76,94,56,95,62'.split(',');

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

const missLine = (page) => page.getByRole('button', {name: 'I can’t tell'}).click({clickCount: 5});

async function answerPlates(page, answers) {
  for (const answer of answers) {
    for (const digit of answer) {
      await page.getByLabel(digit, {exact: true}).click();
    }
    await pressButton(page, answer ? 'Next' : 'Nothing seen');
  }
}

const missAllPlates = (page) => page.getByRole('button', {name: 'Nothing seen'}).click({clickCount: 16});

async function openColorTest(page) {
  await openSetup(page, 'Color vision');
  await pressButton(page, 'Start test');
  await beginColorTest(page);
}

/** Goes from a test's setup to its first stimulus, and resolves to the calibrated pixels per millimeter. */
async function beginCalibratedTest(page) {
  await pressButton(page, 'Start test');
  const pixelsPerMm = await calibrateScreen(page);
  await pressButton(page, 'Begin');
  return pixelsPerMm;
}

const getAmslerGrid = (page) => page.getByRole('img', {name: 'Amsler grid with'});

/** Drags across the cells of a row, counted from the grid's top left corner. */
async function markCells(page, cellSize, {row, firstColumn, lastColumn}) {
  const {x, y} = await getAmslerGrid(page).boundingBox();
  const moveToColumn = (column) =>
    page.mouse.move(x + (column + 0.5) * cellSize, y + (row + 0.5) * cellSize, {steps: 6});
  await moveToColumn(firstColumn);
  await page.mouse.down();
  await moveToColumn(lastColumn);
  await page.mouse.up();
}

test('24 correct plates score 24/24, which is saved in history', async ({page}) => {
  await openSetup(page, 'Color vision');
  await page.getByRole('radio', {name: '24 plates'}).click();
  await captureScreen(page, 'vision-setup');
  await pressButton(page, 'Start test');
  await captureScreen(page, 'vision-instructions');
  await beginColorTest(page);

  await answerPlates(page, PLATE_ANSWERS);

  await expect(page.getByRole('heading', {name: '24/24'})).toBeVisible();
  await restartApp(page, '/history');
  await page.getByRole('button', {name: /Color vision, 24 plates.*OD 24\/24 · No defect found/}).click();
  await expect(page.getByRole('heading', {name: '24/24'})).toBeVisible();
  await captureScreen(page, 'vision-color-result');
});

test('a letter of the 20/200 line is 5.8 mm high', async ({page}) => {
  await openSetup(page, 'Near acuity');

  const pixelsPerMm = await beginCalibratedTest(page);

  const {height} = await getOptotypes(page).first().boundingBox();
  expect(height / pixelsPerMm).toBeCloseTo(5.818, 1);
});

test('near acuity stops at the first failed line', async ({page}) => {
  await openSetup(page, 'Near acuity');
  await beginCalibratedTest(page);

  await readLine(page);
  await captureScreen(page, 'vision-acuity');
  await readLine(page);
  await missLine(page);

  await expect(page.getByRole('heading', {name: '20/160'})).toBeVisible();
  await captureScreen(page, 'vision-acuity-result');
});

test('the Amsler grid counts the marked 5 mm cells of both passes', async ({page}) => {
  await openSetup(page, 'Amsler grid');
  const cellSize = AMSLER_CELL_MM * (await beginCalibratedTest(page));
  await markCells(page, cellSize, {row: 8, firstColumn: 6, lastColumn: 8});
  await captureScreen(page, 'vision-amsler');
  await pressButton(page, 'Done');
  await captureScreen(page, 'vision-amsler-turn');

  await page.setViewportSize({width: 844, height: 390});
  await page.getByRole('radio', {name: 'Missing'}).click();
  await expect.poll(async () => (await getAmslerGrid(page).boundingBox()).width / cellSize).toBeCloseTo(20, 1);
  await markCells(page, cellSize, {row: 1, firstColumn: 1, lastColumn: 1});
  await pressButton(page, 'Done');

  await expect(page.getByText('4 squares marked', {exact: true})).toBeVisible();
  await captureScreen(page, 'vision-amsler-result');
});

test.describe('states', {tag: '@screenshots'}, () => {
  test('the tests with a recent result', async ({page}) => {
    await openColorTest(page);
    await answerPlates(page, PLATE_ANSWERS.slice(0, 16));
    await page.getByRole('heading', {name: '16/16'}).waitFor();

    await restartApp(page, '/testing');

    await expect(page.getByRole('button', {name: 'OD 16/16'})).toBeVisible();
    await captureScreen(page, 'vision-tests');
  });

  test('the calibration', async ({page}) => {
    await openSetup(page, 'Calibrate the screen');

    await expect(page.getByLabel('Card outline')).toBeVisible();
    await captureScreen(page, 'vision-calibration');
  });

  test('a dim screen', async ({page}) => {
    await openSetup(page, 'Color vision', {brightness: 0.4});

    await pressButton(page, 'Start test');

    await expect(page.getByText('The screen is at 40%')).toBeVisible();
    await captureScreen(page, 'vision-brightness');
  });

  test('a brightness that can be neither read nor raised', async ({page}) => {
    await openSetup(page, 'Color vision');
    await page.evaluate(() => {
      const rejectCall = () => Promise.reject(new Error('brightness is unavailable'));
      Object.assign(window.preview.services.brightness, {readLevel: rejectCall, overrideLevel: rejectCall});
    });

    await pressButton(page, 'Start test');
    await pressButton(page, 'Raise brightness');

    await expect(page.getByText('The brightness could not be changed.')).toBeVisible();
    await captureScreen(page, 'vision-brightness-failed');
  });

  test.describe('of a color test', () => {
    test.beforeEach(({page}) => openColorTest(page));

    test('on a red-green plate', async ({page}) => {
      await answerPlates(page, PLATE_ANSWERS.slice(0, 2));

      await expect(page.getByRole('img', {name: 'Plate 3'})).toBeVisible();
      await captureScreen(page, 'vision-plate');
    });

    test('that is about to be stopped', async ({page}) => {
      await pressButton(page, 'Close');

      await expect(page.getByText('Stop this test?')).toBeVisible();
      await captureScreen(page, 'vision-stop');
    });

    test('with a deutan pattern', async ({page}) => {
      await answerPlates(page, ['27', ...Array(11).fill(''), '49', '72', '2', '5']);

      await expect(page.getByText('Red-green defect suspected, deutan pattern', {exact: true})).toBeVisible();
      await captureScreen(page, 'vision-color-defect');
    });

    test('whose result cannot be stored', async ({page}) => {
      await breakDatabaseWrites(page, 'history');

      await missAllPlates(page);

      await expect(page.getByText('The result was not saved')).toBeVisible();
      await captureScreen(page, 'vision-save-failed');
    });

    test('whose result is loading', async ({page}) => {
      await breakDatabaseReads(page, 'WHERE id = ?', 'hang');

      await missAllPlates(page);

      await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
      await captureScreen(page, 'vision-result-loading');
    });

    test('whose result is from a newer app', async ({page}) => {
      await missAllPlates(page);
      await page.getByRole('heading', {name: '1/16'}).waitFor();
      await page.evaluate(() =>
        window.preview.services.database.executeBatch([['UPDATE history_entry SET version = 99']]),
      );
      await restartApp(page, '/history');

      await page.getByRole('button', {name: /^Color vision, 16 plates/}).click();

      await expect(page.getByText('This result cannot be shown')).toBeVisible();
      await captureScreen(page, 'vision-result-missing');
    });
  });

  test.describe('of a tumbling E chart', () => {
    test.beforeEach(async ({page}) => {
      await openSetup(page, 'Near acuity');
      await page.getByRole('radio', {name: 'Tumbling E'}).click();
      await beginCalibratedTest(page);
      await missLine(page);
    });

    test('on the 20/400 line', async ({page}) => {
      await expect(getOptotypes(page)).toHaveCount(1);
      await captureScreen(page, 'vision-tumbling-e');
    });

    test('that was not read', async ({page}) => {
      await missLine(page);

      await expect(page.getByRole('button', {name: 'Hand motion'})).toBeVisible();
      await captureScreen(page, 'vision-low-vision');
    });
  });
});

const {
  breakDatabaseReads,
  breakDatabaseWrites,
  captureScreen,
  expect,
  getButton,
  openApp,
  restartApp,
  test,
} = require('./support');

const KEYSTROKE_DELAY_MS = 30;

const getResult = (page) => page.getByRole('region', {name: 'Result'});
const getKeypad = (page) => page.getByRole('group', {name: 'Number pad'});
const getInput = (page, name) => page.getByRole('textbox', {name});

async function pressKeys(page, keyNames) {
  for (const name of keyNames) {
    await getKeypad(page).getByRole('button', {name, exact: true}).click();
  }
}

async function scoreRupturedGlobe(page) {
  await openApp(page, '/calculator/ocularTraumaScore');
  await page.getByRole('radio', {name: '20/200–20/50'}).click();
  await page.getByRole('switch', {name: 'Globe rupture'}).click();
}

async function saveRun(page) {
  await getButton(page, 'Save to history').click();
  await expect(getButton(page, 'Saved')).toBeDisabled();
}

async function reopenSavedRun(page) {
  await restartApp(page, '/history');
  await getButton(page, /^Ocular trauma score Category 3/).click();
}

test('a rupture at 20/200 has a raw score of 67, category 3', async ({page}) => {
  await scoreRupturedGlobe(page);

  await expect(getResult(page)).toContainText('Category 3');
  await expect(getResult(page)).toContainText('Raw score 67');
  await expect(getResult(page)).toContainText('Clinical decision support; verify clinically');
  await captureScreen(page, 'calculator-result');
});

test('400 mg a day at 60 kg is over a maximum of 300 mg/day', async ({page}) => {
  await openApp(page, '/calculator/hydroxychloroquine');

  await getInput(page, 'Real body weight').click();
  await pressKeys(page, [...'60', 'Next', ...'400']);

  await expect(getResult(page)).toContainText('Maximum 300 mg/day');
  await expect(getResult(page)).toContainText('Over the limit');
  await captureScreen(page, 'calculator-keypad');
});

test('a corneal thickness of 350 blocks the result with its range', async ({page}) => {
  await openApp(page, '/calculator/iopCct');

  await getInput(page, 'Measured IOP').click();
  await pressKeys(page, [...'20', 'Next', ...'350']);

  await expect(page.getByRole('alert')).toContainText('Must be between 400 and 700 µm');
  await expect(getResult(page)).toContainText('Check: Central corneal thickness');
  await expect(getResult(page)).not.toContainText('mmHg');
  await captureScreen(page, 'calculator-error');
});

test('a pasted decimal comma and a hardware keyboard give a result', async ({page}) => {
  await openApp(page, '/calculator/iopCct');
  await page.evaluate(() => navigator.clipboard.writeText(' 20,5 '));

  await getInput(page, 'Measured IOP').click();
  await page.keyboard.press('ControlOrMeta+V');
  await page.keyboard.type('\n500', {delay: KEYSTROKE_DELAY_MS});

  await expect(getResult(page)).toContainText('23.5 mmHg');
});

test('Next scrolls the input above the keypad of a small phone', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openApp(page, '/calculator/iolSelector');
  await getInput(page, 'Axial length').click();

  await pressKeys(page, Array(4).fill('Next'));

  await expect(getInput(page, 'Target refraction')).toBeFocused();
  await expect(getInput(page, 'Target refraction')).toBeInViewport({ratio: 1});
});

test('a saved run reopens after a restart', async ({page}) => {
  await scoreRupturedGlobe(page);
  await saveRun(page);

  await reopenSavedRun(page);

  await expect(page.getByText('Raw score 67 = 90 − 23', {exact: true})).toBeVisible();
  await captureScreen(page, 'calculator-saved-run');
});

// `numbers` fill the boxes in form order.
const WORKED_EXAMPLES = {
  ocularTraumaScore: {tiles: ['LP / HM'], switches: ['Retinal detachment'], expected: 'Category 2'},
  rdOgi: {tiles: ['HM', 'Zone III'], switches: ['Vitreous hemorrhage'], expected: 'High risk'},
  hydroxychloroquine: {numbers: ['60', '400'], expected: 'Over the limit'},
  diabeticRetinopathy: {
    tiles: ['Type 2', 'OD', 'Center involved'],
    switches: ['Other lesions'],
    expected: 'Moderate NPDR',
  },
  iopCct: {numbers: ['20', '500'], expected: '23 mmHg'},
  altitudeGat: {numbers: ['16', '2400'], expected: '16–18.4 mmHg'},
  glaucomaRisk: {numbers: ['55', '23', '25', '535', '545', '0.4', '0.4', '2.1', '2.3'], expected: '16.9% in 5 years'},
  thyroidEyeDisease: {
    switches: ['Spontaneous orbital pain', 'Eyelid swelling', 'Chemosis'],
    numbers: ['2', '3'],
    expected: 'Active, CAS 3/7',
  },
  retinoblastoma: {tiles: ['Up to 5 mm'], numbers: ['12', '4', '2'], expected: 'ICRB group C'},
  iolSelector: {numbers: ['23.6', '43.25', '43.75', '119', '-0.25'], expected: '+21.5 D'},
  inducedAstigmatism: {numbers: ['1', '90', '1', '120'], expected: 'Flattening at 60°'},
  visualAcuity: {numbers: ['6', '12'], expected: 'logMAR 0.30'},
  transposition: {numbers: ['2', '1', '70'], expected: '+3.00 −1.00 × 160'},
  vertexDistance: {numbers: ['-8', '-2.5', '180', '12', '0'], expected: '−7.25 −2.00 × 180'},
  prenticeRule: {tiles: ['Up'], numbers: ['-5.25', '2.5'], expected: '1.31 Δ base down'},
  acaRatio: {numbers: ['30', '8', '3'], expected: '7.3 Δ/D'},
};

async function openFromTools(page, calculatorId) {
  const {name} = require(`../content/calculators/${calculatorId}.json`);
  await page.getByRole('button', {name}).click();
}

/** Enters a worked example and expands its result. */
async function enterExample(page, {tiles = [], switches = [], numbers = [], expected}) {
  await expect(getResult(page)).toContainText('No result yet');
  for (const name of switches) {
    await page.getByRole('switch', {name}).click();
  }
  for (const name of tiles) {
    await page.getByRole('radio', {name}).click();
  }
  for (const [index, text] of numbers.entries()) {
    await page.getByRole('textbox').nth(index).fill(text);
  }
  await getResult(page).getByRole('button', {name: expected}).click();
  await expect(getResult(page).getByRole('button', {name: expected, expanded: true})).toBeVisible();
}

const collapseResult = (page) => getResult(page).getByRole('button', {expanded: true}).click();

function updateDatabase(page, sql) {
  return page.evaluate((statement) => window.preview.services.database.executeBatch([[statement]]), sql);
}

test.describe('screens', {tag: '@screenshots'}, () => {
  for (const [calculatorId, example] of Object.entries(WORKED_EXAMPLES)) {
    test(`the form and result of ${calculatorId}`, async ({page}) => {
      await openApp(page, '/tools');
      await openFromTools(page, calculatorId);
      await captureScreen(page, `calculator-${calculatorId}-empty`);

      await enterExample(page, example);

      await captureScreen(page, `calculator-${calculatorId}-expanded`);
    });
  }

  test('a weekly regimen', async ({page}) => {
    await openApp(page, '/calculator/hydroxychloroquine');
    const numbers = ['150', ...Array(5).fill('400'), '0', '0'];

    await enterExample(page, {tiles: ['lb', 'By day'], numbers, expected: 'Within the limit'});

    await collapseResult(page);
    await captureScreen(page, 'calculator-weekly-dose');
  });

  test('a result with several cautions', async ({page}) => {
    await openApp(page, '/calculator/iolSelector');

    await enterExample(page, {numbers: ['29', '47.5', '48', '119', '-1'], expected: 'Wang-Koch'});

    await collapseResult(page);
    await captureScreen(page, 'calculator-cautions');
  });

  test('the source of a calculator', async ({page}) => {
    await scoreRupturedGlobe(page);

    await getButton(page, 'Kuhn 2002 · v1').click();

    await expect(page.getByRole('dialog')).toContainText('has not been confirmed');
    await captureScreen(page, 'calculator-info');
  });

  test('a failed save', async ({page}) => {
    await scoreRupturedGlobe(page);
    await breakDatabaseWrites(page, 'history_entry');

    await getButton(page, 'Save to history').click();

    await expect(page.getByText(/not saved/)).toBeVisible();
    await captureScreen(page, 'calculator-save-failed');
  });

  test('a calculator that is loading', async ({page}) => {
    await openApp(page, '/tools');
    await breakDatabaseReads(page, 'calculator_definition WHERE id = ?', 'hang');

    await openFromTools(page, 'iopCct');

    await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
    await captureScreen(page, 'calculator-loading');
  });

  test('the Tools list while it loads', async ({page}) => {
    await openApp(page);
    await breakDatabaseReads(page, 'calculator_definition ORDER BY', 'hang');

    await page.getByRole('tab', {name: 'Tools'}).click();

    await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
    await captureScreen(page, 'tools-loading');
  });

  test('a withdrawn calculator', async ({page}) => {
    await openApp(page, '/calculator/withdrawn');

    await expect(page.getByText('Calculator not available')).toBeVisible();
    await captureScreen(page, 'calculator-missing');
  });

  test('a deleted run', async ({page}) => {
    await openApp(page, '/run/deleted');

    await expect(page.getByText('Result not found')).toBeVisible();
    await captureScreen(page, 'calculator-run-missing');
  });

  test('a history of several days with a run under older rules', async ({page}) => {
    await openApp(page, '/tools');
    for (const calculatorId of ['iolSelector', 'glaucomaRisk', 'hydroxychloroquine', 'ocularTraumaScore']) {
      await openFromTools(page, calculatorId);
      await enterExample(page, WORKED_EXAMPLES[calculatorId]);
      await saveRun(page);
      await getButton(page, 'Back').click();
    }
    await updateDatabase(
      page,
      "UPDATE history_entry SET created_at = '2026-12-18T15:20:00Z' WHERE tool_id = 'iolSelector'",
    );
    await updateDatabase(page, "UPDATE calculator_definition SET version = 2 WHERE id = 'hydroxychloroquine'");

    await restartApp(page, '/history');

    await expect(getButton(page, /Updated rules available/)).toBeVisible();
    await captureScreen(page, 'history');
    await getButton(page, /Updated rules available/).click();
    await expect(getButton(page, 'Recalculate')).toBeVisible();
    await captureScreen(page, 'calculator-outdated-run');
  });
});

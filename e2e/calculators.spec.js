const {captureScreen, expect, openApp, readClipboard, restartApp, test} = require('./support');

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

test('numbers are entered and corrected on the keypad of a small phone', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openApp(page, '/calculator/iolSelector');
  const target = getInput(page, 'Target refraction');

  await test.step('a decimal comma is pasted and a hardware keyboard moves on', async () => {
    await page.evaluate(() => navigator.clipboard.writeText(' 23,6 '));
    await getInput(page, 'Axial length').click();
    await page.keyboard.press('ControlOrMeta+V');
    await page.keyboard.type('\n43.25\n43,75\n118', {delay: KEYSTROKE_DELAY_MS});
    await expect(getInput(page, 'A-constant')).toHaveValue('118');
  });

  await test.step('Next scrolls the box above the keypad', async () => {
    await pressKeys(page, ['Next']);
    await expect(target).toBeFocused();
    await expect(target).toBeInViewport({ratio: 1});
  });

  await test.step('the keypad enters a negative decimal', async () => {
    await pressKeys(page, ['Change sign', 'Decimal point', ...'26', 'Backspace', '5', 'Done']);
    await expect(target).toHaveValue('-0.25');
  });

  await test.step('typing in a filled box replaces its value', async () => {
    await getInput(page, 'A-constant').click();
    await pressKeys(page, [...'119']);
    await expect(getResult(page)).toContainText('Holladay 1 predicts −0.38 D');
  });
});

test('a weekly regimen is averaged against a weight in pounds', async ({page}) => {
  await openApp(page, '/calculator/hydroxychloroquine');

  await page.getByRole('radio', {name: 'lb'}).click();
  await getInput(page, 'Real body weight, lb').fill('150');
  await page.getByRole('radio', {name: 'By day'}).click();
  await getInput(page, 'Mon').fill('400');
  await page.getByRole('button', {name: 'Copy Mon to all'}).click();
  await getInput(page, 'Sat').click();
  await pressKeys(page, ['0', 'Next', '0', 'Hide number pad']);

  await expect(getResult(page)).toContainText('Maximum 340.2 mg/day · Taking 4.20 mg/kg/day');
  await captureScreen(page, 'calculator-weekly-dose');
});

test('a run is copied, saved, reopened after a restart, deleted and restored', async ({page}) => {
  const historyRow = page.getByRole('button', {name: /^Ocular trauma score Category 3/});
  await scoreRupturedGlobe(page);

  await page.getByRole('button', {name: 'Copy note'}).click();
  await expect.poll(() => readClipboard(page)).toMatch(/^Ocular trauma score: Category 3.*Globe rupture: Yes/s);

  await page.getByRole('button', {name: 'Save to history'}).click();
  await expect(page.getByRole('button', {name: 'Saved'})).toBeDisabled();
  await restartApp(page, '/history');
  await historyRow.click();
  await expect(page.getByText('Raw score 67 = 90 − 23', {exact: true})).toBeVisible();
  await captureScreen(page, 'calculator-saved-run');

  await page.getByRole('button', {name: 'Kuhn 2002 · v1'}).click();
  await expect(page.getByRole('dialog')).toContainText('has not been confirmed');
  await captureScreen(page, 'calculator-info');
  await page.getByRole('button', {name: 'Close'}).click();

  await page.getByRole('button', {name: 'Delete result'}).click();
  await expect(page.getByText('No saved results yet')).toBeVisible();
  await page.getByRole('button', {name: 'Undo'}).click();
  await expect(historyRow).toBeVisible();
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

test('every calculator goes from the Tools list to a worked result', async ({page}) => {
  test.slow();
  await openApp(page, '/tools');

  for (const [calculatorId, {tiles = [], switches = [], numbers = [], expected}] of Object.entries(WORKED_EXAMPLES)) {
    await test.step(calculatorId, async () => {
      const definition = require(`../content/calculators/${calculatorId}.json`);
      await page.getByRole('button', {name: definition.name}).click();
      await expect(getResult(page)).toContainText('No result yet');
      await captureScreen(page, `calculator-${calculatorId}-empty`);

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
      await captureScreen(page, `calculator-${calculatorId}-expanded`);
      await page.getByRole('button', {name: 'Back', exact: true}).click();
    });
  }
});

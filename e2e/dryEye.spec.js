const {
  breakDatabaseWrites,
  captureScreen,
  expect,
  getArticle,
  getButton,
  getHeading,
  openApp,
  readClipboard,
  restartApp,
  test,
} = require('./support');

const WORKUP_PATH = '/calculator/dryEye';
const MAX_SHORT_PATH_TAP_COUNT = 15;

const getInput = (page, name) => page.getByRole('textbox', {name});
const getLiveOutcome = (page) => page.getByRole('region', {name: 'Result'});
const openStep = (page, name) => page.getByRole('tab', {name}).click();
const toggleCheckbox = (page, name) => page.getByRole('checkbox', {name}).click();

function selectOption(page, groupName, name) {
  return page.getByRole('radiogroup', {name: groupName}).getByRole('radio', {name}).click();
}

async function enterNumber(page, inputName, text) {
  await getInput(page, inputName).click();
  for (const character of text) {
    await getButton(
      page.getByRole('group', {name: 'Number pad'}),
      character === '.' ? 'Decimal point' : character,
    ).click();
  }
}

async function addTests(page, names) {
  await getButton(page, 'Add test').click();
  for (const name of names) {
    await toggleCheckbox(page.getByRole('dialog'), name);
  }
  await getButton(page, 'Done').click();
  await expect(page.getByRole('heading', {name: 'Add test'})).toBeHidden();
}

async function captureSection(page, heading, name) {
  await getHeading(page, heading).evaluate((element) => {
    element.scrollIntoView();
    // captureScreen resizes the window, which moves the content.
    window.onresize = () => requestAnimationFrame(() => element.scrollIntoView());
  });
  await expect(getHeading(page, heading)).toBeInViewport();
  await captureScreen(page, name);
}

async function enterShortPath(page) {
  await toggleCheckbox(page, 'None of these');
  await enterNumber(page, 'OSDI-6 total', '11');
  await getButton(page, 'Signs').click();
  await enterNumber(page, 'Non-invasive break-up, OD', '6.2');
}

async function enterSymptoms(page) {
  await toggleCheckbox(page, 'Dry mouth');
  await selectOption(page, 'How to enter OSDI-6', 'By item');
  for (const [index, answer] of [...'321221'].entries()) {
    await selectOption(page, `${index + 1}. `, answer);
  }
  await addTests(page, ['Previous score']);
  await selectOption(page, 'Previous questionnaire', 'OSDI-6');
  await enterNumber(page, 'Previous total', '15');
}

async function enterSigns(page) {
  await openStep(page, 'Signs');
  await enterNumber(page, 'Non-invasive break-up, OD', '6.2');
  await enterNumber(page, 'Non-invasive break-up, OS', '7.5');
  await enterNumber(page, 'Osmolarity, OD', '312');
  await enterNumber(page, 'Osmolarity, OS', '301');
  await selectOption(page, 'Corneal staining, OD', 'Grade 2');
  await getButton(page, 'Same for both eyes: Corneal staining').click();
}

async function enterSubtype(page) {
  await openStep(page, 'Subtype');
  await enterNumber(page, 'Schirmer, no anesthetic, OD', '4');
  await addTests(page, ['Collarettes', 'Discomfort level']);
  await selectOption(page, 'Meibum grade, OD', 'Granular');
  await selectOption(page, 'Meibum grade, OS', 'Clear');
  await selectOption(page, 'Upper lid gland loss, OD', 'Grade 2');
  await selectOption(page, 'Collarettes, OD', 'Yes');
  await selectOption(page, 'Discomfort level', 'Moderate');
}

async function enterFullWorkup(page) {
  await openApp(page, WORKUP_PATH);
  await enterSymptoms(page);
  await enterSigns(page);
  await enterSubtype(page);
  await openStep(page, 'Result');
  await toggleCheckbox(page, 'Warm compresses');
  await toggleCheckbox(page, 'Lipid-based tears');
}

async function openShortResult(page) {
  await openApp(page, WORKUP_PATH);
  await enterShortPath(page);
  await openStep(page, 'Result');
}

async function saveRun(page) {
  await getButton(page, 'Save to history').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
}

test('the short path reaches a diagnosis in at most 15 taps', async ({page}) => {
  await openApp(page, '/tools');
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, {capture: true});
  });

  await getButton(page, 'Start').click();
  await captureScreen(page, 'dry-eye-symptoms');
  await enterShortPath(page);
  await expect(getLiveOutcome(page)).toContainText('Dry eye disease');
  await captureScreen(page, 'dry-eye-keypad');
  await openStep(page, 'Result');

  await expect(getHeading(page, 'Dry eye disease')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_SHORT_PATH_TAP_COUNT);
  await captureScreen(page, 'dry-eye-short-result');
});

test('a full work-up gives a chart note', async ({page}) => {
  const expectedNote = [
    'Dry eye work-up (TFOS DEWS III, rules v1)',
    'History: dry mouth or swollen glands',
    'Symptoms: OSDI-6 11/24 (severe); previous 15, change -4',
    'Discomfort level (1-4): 2',
    'NIBUT (s): OD 6.2, OS 7.5',
    'Osmolarity (mOsm/L): OD 312, OS 301',
    'Oxford cornea (0-5): OD 2, OS 2',
    'Schirmer, no anesthetic (mm): OD 4, OS not tested',
    'Meibum grade (0-3): OD 2, OS 0',
    'Meiboscore upper lid (0-3): OD 2, OS not tested',
    'Collarettes: OD yes, OS not tested',
    'Assessment: Dry eye disease, mixed. Drivers: lipid OD, aqueous OD, anterior blepharitis OD, MGD OD, surface damage OU. DEWS 2007 level (estimate): 2',
    'Alerts: Consider anti-SSA/Ro testing and rheumatology referral',
    'Plan: Lipid-based tears; Warm compresses and lid massage',
    'Clinical decision support; verify clinically',
  ].join('\n');
  await enterFullWorkup(page);

  await getButton(page, 'Copy note').click();

  await expect.poll(() => readClipboard(page)).toBe(expectedNote);
});

test('a saved work-up reopens with its plan after a restart', async ({page}) => {
  await openShortResult(page);
  await toggleCheckbox(page, 'Artificial tears');
  await saveRun(page);

  await restartApp(page, '/history');
  await page.getByRole('button', {name: 'Dry eye disease · OSDI-6 11'}).click();

  await expect(page.getByRole('checkbox', {name: 'Artificial tears'})).toBeChecked();
  await captureScreen(page, 'dry-eye-saved-run');
});

test('an unfinished work-up survives a restart and opens only through Resume', async ({page}) => {
  await openApp(page, WORKUP_PATH);
  await enterShortPath(page);

  await restartApp(page, WORKUP_PATH);
  await expect(getHeading(page, 'Resume the last work-up?')).toBeVisible();
  await captureScreen(page, 'dry-eye-resume');
  await getButton(page, 'Resume').click();

  await expect(getInput(page, 'Non-invasive break-up, OD')).toHaveValue('6.2');
});

test('a missing test links to its field', async ({page}) => {
  await openApp(page, WORKUP_PATH);
  await enterNumber(page, 'OSDI-6 total', '7');
  await openStep(page, 'Result');
  await captureScreen(page, 'dry-eye-incomplete');

  await page.getByRole('button', {name: 'Lid wiper staining'}).click();

  await expect(getInput(page, 'Lid wiper length, OD')).toBeFocused();
  await expect(getInput(page, 'Lid wiper length, OD')).toBeInViewport();
});

test('a plan option opens its article', async ({page}) => {
  await openShortResult(page);

  await getButton(page, 'Read about: Artificial tears').click();
  await captureScreen(page, 'dry-eye-plan-links');
  await page.getByRole('button', {name: 'Artificial tears and ointments'}).click();

  await expect(getArticle(page, 'Artificial tears and ointments').getByRole('heading', {level: 1})).toBeVisible();
});

// The heading to scroll to for each further screenshot of a step.
const HEADINGS_BY_STEP = {
  Symptoms: {items: 'OSDI-6'},
  Signs: {staining: 'Corneal staining'},
  Subtype: {glands: 'Upper lid gland loss', lids: 'Lids and blink'},
  Result: {plan: 'Suggested plan', drivers: 'Drivers', severity: 'Severity'},
};

test.describe('screens', {tag: '@screenshots'}, () => {
  test('each step of a full work-up', async ({page}) => {
    await enterFullWorkup(page);

    for (const [step, headingsByName] of Object.entries(HEADINGS_BY_STEP)) {
      await openStep(page, step);
      await captureScreen(page, `dry-eye-full-${step.toLowerCase()}`);
      for (const [name, heading] of Object.entries(headingsByName)) {
        await captureSection(page, heading, `dry-eye-${name}`);
      }
    }
  });

  test('an unfinished work-up on Tools, and its discard dialog', async ({page}) => {
    await openApp(page, '/tools');
    await getButton(page, 'Start').click();
    await toggleCheckbox(page, 'None of these');

    await getButton(page, 'Back').click();
    await captureScreen(page, 'dry-eye-hero');
    await getButton(page, 'New patient').click();

    await expect(getButton(page, 'Clear and start')).toBeVisible();
    await captureScreen(page, 'dry-eye-new-patient');
  });

  test('an invalid value and the result that it blocks', async ({page}) => {
    await openApp(page, WORKUP_PATH);
    await openStep(page, 'Signs');

    await enterNumber(page, 'Osmolarity, OD', '512');
    await captureScreen(page, 'dry-eye-field-error');
    await openStep(page, 'Result');

    await expect(page.getByText('Must be between 250 and 450 mOsm/L')).toBeVisible();
    await captureScreen(page, 'dry-eye-blocked');
  });

  test('the timers', async ({page}) => {
    let now = Date.now();
    const advanceClock = (durationMs) => page.clock.setFixedTime((now += durationMs));
    await openApp(page, WORKUP_PATH);
    await advanceClock(0);
    await openStep(page, 'Subtype');
    await getButton(page, '5-minute timer').click();
    await openStep(page, 'Signs');

    await getButton(page, 'Stopwatch').click();
    for (const durationMs of [9000, 3800, 4200]) {
      await page.getByRole('button', {name: 'Start reading'}).click();
      await advanceClock(durationMs);
      await getButton(page, 'Stop').click();
    }
    await captureScreen(page, 'dry-eye-stopwatch');
    await getButton(page, 'Close').click();
    await expect(page.getByRole('timer')).toHaveText('Schirmer 4:43');
    await captureScreen(page, 'dry-eye-readings');
    await advanceClock(283_000);

    await expect(page.getByText('Read the Schirmer strips')).toBeVisible();
    await captureScreen(page, 'dry-eye-schirmer-finished');
  });

  test('the instructions of a test', async ({page}) => {
    await openApp(page, WORKUP_PATH);
    await openStep(page, 'Signs');

    await getButton(page, 'How to measure: Tear film').click();

    await expect(page.getByRole('dialog')).toContainText('ask for two blinks');
    await captureScreen(page, 'dry-eye-instructions');
  });

  test('the list of optional tests', async ({page}) => {
    await openApp(page, WORKUP_PATH);

    await getButton(page, 'Add test').click();

    await expect(page.getByRole('checkbox', {name: 'DEQ-5'})).toBeVisible();
    await captureScreen(page, 'dry-eye-add-test');
  });

  test('the saved scores to compare with', async ({page}) => {
    await openShortResult(page);
    await saveRun(page);
    await getButton(page, 'Compare with a previous score').click();
    await captureScreen(page, 'dry-eye-previous');

    await getButton(page, 'Pick a saved run').click();

    await expect(page.getByRole('button', {name: 'OSDI-6: 11'})).toBeVisible();
    await captureScreen(page, 'dry-eye-saved-scores');
  });

  test('a saved run that would replace an unfinished work-up', async ({page}) => {
    await openShortResult(page);
    await saveRun(page);
    await restartApp(page, WORKUP_PATH);
    await enterNumber(page, 'OSDI-6 total', '7');
    await restartApp(page, '/history');
    await page.getByRole('button', {name: 'Dry eye disease · OSDI-6 11'}).click();

    await getButton(page, 'Edit as new').click();

    await expect(getButton(page, 'Use the saved values')).toBeVisible();
    await captureScreen(page, 'dry-eye-resume-or-copy');
  });

  test('an urgent result', async ({page}) => {
    await openApp(page, WORKUP_PATH);
    await toggleCheckbox(page, 'Severe pain');
    await toggleCheckbox(page, 'Contact lens wear');

    await openStep(page, 'Result');

    await expect(page.getByText('Exclude keratitis')).toBeVisible();
    await captureScreen(page, 'dry-eye-urgent');
  });

  test('a failed save', async ({page}) => {
    await openShortResult(page);
    await breakDatabaseWrites(page, 'history_entry');

    await getButton(page, 'Save to history').click();

    await expect(page.getByText(/not saved/)).toBeVisible();
    await captureScreen(page, 'dry-eye-save-failed');
  });
});

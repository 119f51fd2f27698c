const {captureScreen, expect, getArticle, openApp, readClipboard, restartApp, test} = require('./support');

const WORKUP_PATH = '/calculator/dryEye';
const MAX_SHORT_PATH_TAP_COUNT = 15;

const getButton = (scope, name) => scope.getByRole('button', {name, exact: true});
const getInput = (page, name) => page.getByRole('textbox', {name});
const getHeading = (page, name) => page.getByRole('heading', {name, exact: true});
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
  await getHeading(page, heading).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

async function enterShortPath(page) {
  await toggleCheckbox(page, 'None of these');
  await enterNumber(page, 'OSDI-6 total', '11');
  await getButton(page, 'Signs').click();
  await enterNumber(page, 'Non-invasive break-up, OD', '6.2');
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

test('a full work-up gives a chart note and reopens from history', async ({page}) => {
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
  await openApp(page, WORKUP_PATH);

  await test.step('symptoms', async () => {
    await toggleCheckbox(page, 'Dry mouth');
    await selectOption(page, 'How to enter OSDI-6', 'By item');
    for (const [index, answer] of [...'321221'].entries()) {
      await selectOption(page, `${index + 1}. `, answer);
    }
    await captureSection(page, 'OSDI-6', 'dry-eye-items');
    await addTests(page, ['Previous score']);
    await selectOption(page, 'Previous questionnaire', 'OSDI-6');
    await captureSection(page, 'Previous score', 'dry-eye-previous');
    await enterNumber(page, 'Previous total', '15');
  });

  await test.step('signs', async () => {
    await openStep(page, 'Signs');
    await enterNumber(page, 'Non-invasive break-up, OD', '6.2');
    await enterNumber(page, 'Non-invasive break-up, OS', '7.5');
    await enterNumber(page, 'Osmolarity, OD', '312');
    await enterNumber(page, 'Osmolarity, OS', '301');
    await selectOption(page, 'Corneal staining, OD', 'Grade 2');
    await getButton(page, 'Same for both eyes: Corneal staining').click();
    await captureSection(page, 'Corneal staining', 'dry-eye-staining');
    await captureSection(page, 'Tear film', 'dry-eye-signs');
  });

  await test.step('subtype', async () => {
    await openStep(page, 'Subtype');
    await enterNumber(page, 'Schirmer, no anesthetic, OD', '4');
    await addTests(page, ['Collarettes', 'Discomfort level']);
    await selectOption(page, 'Meibum grade, OD', 'Granular');
    await selectOption(page, 'Meibum grade, OS', 'Clear');
    await selectOption(page, 'Upper lid gland loss, OD', 'Grade 2');
    await selectOption(page, 'Collarettes, OD', 'Yes');
    await selectOption(page, 'Discomfort level', 'Moderate');
    await captureSection(page, 'Tear volume', 'dry-eye-subtype');
    await captureSection(page, 'Upper lid gland loss', 'dry-eye-glands');
    await captureSection(page, 'Lids and blink', 'dry-eye-lids');
  });

  await test.step('result', async () => {
    await openStep(page, 'Result');
    await captureScreen(page, 'dry-eye-result');
    await toggleCheckbox(page, 'Warm compresses');
    await toggleCheckbox(page, 'Lipid-based tears');
    await captureSection(page, 'Suggested plan', 'dry-eye-plan');
    await captureSection(page, 'Drivers', 'dry-eye-drivers');
    await captureSection(page, 'Severity', 'dry-eye-severity');
    await getButton(page, 'Save to history').click();
    await expect(getButton(page, 'Saved')).toBeVisible();
  });

  await restartApp(page, '/history');
  await page.getByRole('button', {name: 'Dry eye disease, mixed · OSDI-6 11'}).first().click();
  await expect(page.getByRole('checkbox', {name: 'Warm compresses'})).toBeChecked();
  await captureScreen(page, 'dry-eye-saved-run');
  await getButton(page, 'Copy note').click();
  expect(await readClipboard(page)).toBe(expectedNote);
});

test('an unfinished work-up survives a restart and is offered, not prefilled', async ({page}) => {
  await openApp(page, WORKUP_PATH);
  await enterShortPath(page);

  await restartApp(page, WORKUP_PATH);
  await expect(getHeading(page, 'Resume the unfinished work-up?')).toBeVisible();
  await captureScreen(page, 'dry-eye-resume');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Tools'}).click();
  await captureScreen(page, 'dry-eye-hero');
  await getButton(page, 'Resume').click();
  await expect(getInput(page, 'Non-invasive break-up, OD')).toHaveValue('6.2');

  await getButton(page, 'New patient').click();
  await captureScreen(page, 'dry-eye-new-patient');
  await getButton(page, 'Clear and start').click();
  await expect(getLiveOutcome(page)).toContainText('No symptom score, signs still to test');
});

test('a missing test and an invalid value link to their fields', async ({page}) => {
  await openApp(page, WORKUP_PATH);
  await enterNumber(page, 'OSDI-6 total', '7');
  await openStep(page, 'Result');
  await captureScreen(page, 'dry-eye-incomplete');

  await page.getByRole('button', {name: 'Lid wiper staining'}).click();
  await expect(getInput(page, 'Lid wiper length, OD')).toBeFocused();
  await page.keyboard.type('45');
  await expect(page.getByRole('alert')).toContainText('between 0 and 40 mm');
  await captureScreen(page, 'dry-eye-field-error');

  await openStep(page, 'Result');
  await captureScreen(page, 'dry-eye-blocked');
  await page.getByRole('button', {name: 'Lid wiper length, OD'}).click();
  await expect(getInput(page, 'Lid wiper length, OD')).toBeInViewport();
});

test('the timers follow the clock, and the stopwatch enters the median', async ({page}) => {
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

  await expect(page.getByRole('status', {name: 'Fluorescein break-up, OD, abnormal: 4.2'})).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('Schirmer 4:43');
  await captureScreen(page, 'dry-eye-readings');
  await advanceClock(283_000);
  await expect(page.getByText('Read the Schirmer strips')).toBeVisible();
  await getButton(page, 'How to measure: Tear film').click();
  await captureScreen(page, 'dry-eye-instructions');
});

test('urgent triage findings withhold the plan, whose options otherwise open their articles', async ({page}) => {
  await openApp(page, WORKUP_PATH);
  await enterShortPath(page);
  await openStep(page, 'Result');
  await getButton(page, 'Read about: Artificial tears').click();
  await captureScreen(page, 'dry-eye-plan-links');
  await page.getByRole('button', {name: 'Artificial tears and ointments'}).click();
  await expect(getArticle(page, 'Artificial tears and ointments').getByRole('heading', {level: 1})).toBeVisible();
  await getButton(page, 'Back').last().click();

  await openStep(page, 'Symptoms');
  await toggleCheckbox(page, 'Severe pain');
  await toggleCheckbox(page, 'Contact lens wear');
  await expect(getLiveOutcome(page)).toContainText('Exclude keratitis');
  await openStep(page, 'Result');

  await expect(page.getByText('No plan is suggested until acute disease is excluded.')).toBeVisible();
  await captureScreen(page, 'dry-eye-urgent');
});

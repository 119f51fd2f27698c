const {captureScreen, expect, getField, openApp, syncNow, test} = require('./support');
const {
  chooseFile,
  confirmDialog,
  createTextFile,
  openConsoleLink,
  pressButton,
  stallRequests,
} = require('./support/editorConsole');

test.describe('a rule table', () => {
  async function openRuleTable(page, calculatorName) {
    await openConsoleLink(page, 'Calculator tables');
    await pressButton(page, new RegExp(`^${calculatorName}`));
  }

  async function saveAltitudeRun(page) {
    await openApp(page, '/calculator/altitudeGat');
    await page.getByRole('textbox', {name: 'Measured IOP'}).fill('16');
    await page.getByRole('textbox', {name: 'Altitude'}).fill('2000');
    await pressButton(page, 'Done');
    await pressButton(page, 'Save to history');
  }

  test('that is pasted changes a result on another phone and marks its saved run', async ({page, secondPage}) => {
    const result = secondPage.getByRole('region', {name: 'Result'});
    await saveAltitudeRun(secondPage);
    await expect(result).toContainText('16–18 mmHg');
    await openRuleTable(page, 'IOP at altitude');
    const copiedText = '```json\n{\n  “mmHgPer1000M”: 1.5, // revised\n  “extrapolatedAboveM”: 2500,\n}\n```';
    await page.evaluate((text) => navigator.clipboard.writeText(text), copiedText);

    await pressButton(page, 'Paste');
    await expect(getField(page, 'Rule table')).toHaveValue(copiedText);
    await getField(page, 'New source (optional)').fill('A practice study of tonometry at altitude.');
    await pressButton(page, 'Check table');
    await expect(page.getByLabel('From 1 to 1.5')).toBeVisible();
    await captureScreen(page, 'editor-rule-changes');
    await confirmDialog(page, 'Publish version 2');
    await page.close();

    await syncNow(secondPage);
    await pressButton(secondPage, /^History/);
    await pressButton(secondPage, /^IOP at altitude.*Updated rules available/);
    await pressButton(secondPage, 'Recalculate');
    await expect(result).toContainText('16–19 mmHg');
  });

  test('from a file is refused with each invalid field named', async ({page}) => {
    await openRuleTable(page, 'IOP at altitude');
    const file = createTextFile('altitude.json', '\uFEFF{\r\n\t"mmHgPer1000M": 15\r\n}\r\n');

    await chooseFile(page.getByRole('button', {name: 'Choose a file'}), file);
    await expect(page.getByText('Loaded from altitude.json')).toBeVisible();
    await pressButton(page, 'Check table');

    await expect(page.getByRole('dialog')).toContainText(
      /extrapolatedAboveM.*This is required.*mmHgPer1000M.*Enter [\d.]+ or less/,
    );
    await captureScreen(page, 'editor-rule-errors');
  });

  test('warns that a newer version exists', {tag: '@screenshots'}, async ({page}) => {
    await page.route('**/rule-table/check', async (route) => {
      const check = await (await route.fetch()).json();
      await route.fulfill({json: {...check, baseVersion: check.baseVersion + 1}});
    });
    await openRuleTable(page, 'Hydroxychloroquine');
    await getField(page, 'New source (optional)').fill('A practice guideline.');
    await pressButton(page, 'Check table');

    await expect(page.getByText('is newer than the table that you started from')).toBeVisible();
    await captureScreen(page, 'editor-rule-outdated');
  });

  test('is missing after its calculator is deleted', {tag: '@screenshots'}, async ({page}) => {
    await openConsoleLink(page, 'Calculator tables');
    await page.getByText('IOP at altitude').waitFor();
    await page.evaluate(() => window.preview.services.database.executeBatch([['DELETE FROM calculator_definition']]));
    await pressButton(page, /^IOP at altitude/);

    await expect(page.getByText('This calculator is no longer in the reference.')).toBeVisible();
    await captureScreen(page, 'editor-rule-missing');
  });

  test('is shown, and locked while it is checked', {tag: '@screenshots'}, async ({page}) => {
    await stallRequests(page, '/editor/calculators/**');
    await openConsoleLink(page, 'Calculator tables');
    await captureScreen(page, 'editor-rule-tables');
    await pressButton(page, /^Hydroxychloroquine/);
    await captureScreen(page, 'editor-rule-table');
    await pressButton(page, 'Check table');

    await expect(page.getByRole('button', {name: 'Check table'})).toBeDisabled();
    await captureScreen(page, 'editor-rule-checking');
  });
});

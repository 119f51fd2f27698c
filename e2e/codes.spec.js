const {
  breakDatabaseReads,
  captureScreen,
  expect,
  getButton,
  getHeading,
  openApp,
  readClipboard,
  test,
} = require('./support');

function selectTile(page, groupName, name) {
  return page.getByRole('radiogroup', {name: groupName, exact: true}).getByRole('radio', {name}).click();
}

const openRow = (page, name) => page.getByRole('button', {name}).first().click();

async function enterQuery(page, mode, query) {
  await selectTile(page, 'Code set', mode);
  await page.getByRole('searchbox').fill(query);
}

test.beforeEach(({page}) => openApp(page, '/codes'));

test('365.11 lists its 20 approximate targets', async ({page}) => {
  // The list is virtualized, so only a tall window mounts every row.
  await page.setViewportSize({width: 390, height: 3400});

  await enterQuery(page, 'Convert', '365.11');

  const expectedCodes = [1, 2, 3, 9].flatMap((eye) => [0, 1, 2, 3, 4].map((stage) => `H40.11${eye}${stage}`));
  await expect(getButton(page, /Approximate$/)).toHaveText(expectedCodes.map((code) => new RegExp(`^${code}`)));
});

test('a conversion ends in a billable code that can be copied', async ({page}) => {
  await enterQuery(page, 'Convert', '365.11');
  await selectTile(page, 'Eye', 'Both');
  await selectTile(page, 'Stage', 'Moderate');
  await captureScreen(page, 'codes-convert');

  await getButton(page, 'Copy H40.1132').first().click();

  expect(await readClipboard(page)).toBe('H40.1132');
});

test('browsing leads from a block to a billable code', async ({page}) => {
  await openRow(page, /^Disorders of eyelid, lacrimal/);
  await getHeading(page, 'Under H00–H05').waitFor();
  await captureScreen(page, 'codes-block');
  await openRow(page, /^H00 /);
  await openRow(page, /^H00\.1 /);

  await selectTile(page, 'Eye', 'Left');
  await selectTile(page, 'Eyelid', 'Upper');

  await expect(getHeading(page, 'H00.14')).toBeVisible();
  await captureScreen(page, 'codes-builder');
});

test('an ICD-9 search result opens with its conversion', async ({page}) => {
  await enterQuery(page, 'ICD-9', 'Fuchs');

  await openRow(page, /^371\.57/);

  await expect(getHeading(page, 'H18.51–')).toBeVisible();
  await captureScreen(page, 'codes-icd9');
});

test.describe('states', {tag: '@screenshots'}, () => {
  for (const [name, mode, query, expectedText] of [
    ['outline', 'ICD-10', '', 'ICD-10-CM FY2027'],
    ['outline-icd9', 'ICD-9', '', 'Disorders of the globe'],
    ['search', 'ICD-10', 'Fuchs', 'H18.51'],
    ['search-corrected', 'ICD-10', 'chalazoin', 'Showing results for'],
    ['convert-empty', 'Convert', '', 'Common in eye care'],
    ['convert-exact', 'Convert', '367.4', 'Exact match.'],
    ['convert-assumed-eye', 'Convert', '36231', 'The mapping assumes both eyes.'],
    ['convert-outdated', 'Convert', '371.57', 'H18.51 is no longer billable.'],
    ['convert-diabetes', 'Convert', '362.04', 'The mapping assumes type 2 diabetes.'],
    ['convert-combination', 'Convert', '250.52', 'Report one code from each list below'],
    ['convert-heading', 'Convert', '365.1', '365.1 is a heading.'],
    ['convert-no-map', 'Convert', '365.70', 'No ICD-10 equivalent'],
    ['no-match', 'Convert', '365.19', 'No match in this code set'],
  ]) {
    test(name, async ({page}) => {
      await enterQuery(page, mode, query);

      await expect(page.getByText(expectedText).first()).toBeVisible();
      await captureScreen(page, `codes-${name}`);
    });
  }

  test('a billable code', async ({page}) => {
    await enterQuery(page, 'ICD-10', 'h401132');

    await openRow(page, /^H40\.1132 Billable/);

    await expect(getHeading(page, 'H40.1132')).toBeVisible();
    await captureScreen(page, 'codes-billable');
  });

  test('a conversion with many families', async ({page}) => {
    // No shipped code has that many, so 365.9 gets every glaucoma code as a target.
    const sql = `INSERT INTO code_map
      SELECT id, '365.9', code, 'approximate', 0, 0 FROM code WHERE id LIKE 'icd10:H40.%' AND billable`;
    await page.evaluate((statement) => window.preview.services.database.executeBatch([[statement]]), sql);

    await enterQuery(page, 'Convert', '365.9');

    await expect(page.getByText(/^The first 12 of/)).toBeVisible();
    await captureScreen(page, 'codes-convert-many');
    await selectTile(page, 'Choose one', /^H40\.01/);
    await captureScreen(page, 'codes-convert-many-chosen');
  });

  test('a read error', async ({page}) => {
    await breakDatabaseReads(page, 'FROM code_map', 'reject');

    await enterQuery(page, 'Convert', '365.11');

    await expect(getHeading(page, 'Something went wrong')).toBeVisible();
    await captureScreen(page, 'codes-failed');
  });
});

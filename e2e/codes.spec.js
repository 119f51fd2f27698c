const {captureScreen, expect, openApp, readClipboard, test} = require('./support');

function selectTile(page, groupName, name) {
  return page.getByRole('radiogroup', {name: groupName, exact: true}).getByRole('radio', {name}).click();
}

const openRow = (page, name) => page.getByRole('button', {name}).first().click();
const getCodeCard = (page, code) => page.getByRole('heading', {name: code, exact: true});

async function openConvert(page) {
  await openApp(page, '/codes');
  await selectTile(page, 'Code set', 'Convert');
}

test('365.11 lists its 20 approximate targets and ends in one billable code', async ({page}) => {
  await openConvert(page);
  await captureScreen(page, 'codes-convert-empty');

  await page.getByRole('searchbox').fill('365.11');
  await expect(page.getByText('Not an exact match.')).toBeVisible();
  await selectTile(page, 'Eye', 'Both');
  await selectTile(page, 'Stage', 'Moderate');
  await captureScreen(page, 'codes-convert');
  await openRow(page, 'Copy H40.1132');
  expect(await readClipboard(page)).toBe('H40.1132');

  // The list is virtualized, so only a tall window mounts every row.
  await page.setViewportSize({width: 390, height: 3400});
  const expectedCodes = [1, 2, 3, 9].flatMap((eye) => [0, 1, 2, 3, 4].map((stage) => `H40.11${eye}${stage}`));
  await expect(page.getByRole('button', {name: /Approximate$/})).toHaveText(
    expectedCodes.map((code) => new RegExp(`^${code}`)),
  );
});

test('a target that assumes an eye or a diabetes type, or is outdated, opens the builder', async ({page}) => {
  await openConvert(page);

  await page.getByRole('searchbox').fill('36231');
  await expect(page.getByText('The mapping assumes both eyes.')).toBeVisible();
  await captureScreen(page, 'codes-convert-assumed-eye');
  await selectTile(page, 'Eye', 'Left');
  await expect(getCodeCard(page, 'H34.12')).toBeVisible();

  await page.getByRole('searchbox').fill('371.57');
  await expect(page.getByText('H18.51 is no longer billable.')).toBeVisible();
  await expect(page.getByText('Choose the eye to see the billable code.')).toBeVisible();
  await captureScreen(page, 'codes-convert-outdated');

  await page.getByRole('searchbox').fill('362.04');
  await expect(page.getByText('The mapping assumes type 2 diabetes.')).toBeVisible();
  await captureScreen(page, 'codes-convert-diabetes');
  await selectTile(page, 'Diabetes', 'Type 1');
  await selectTile(page, 'Diagnosis', 'With macular edema');
  await selectTile(page, 'Eye', 'Right');
  await expect(getCodeCard(page, 'E10.3211')).toBeVisible();
});

test('a combination ends in one code from each choice list', async ({page}) => {
  await openConvert(page);

  await page.getByRole('searchbox').fill('250.52');
  await expect(page.getByText('Report one code from each list below')).toBeVisible();
  await captureScreen(page, 'codes-convert-combination');
  await selectTile(page, 'Choose one', /^E11\.36/);

  await expect(getCodeCard(page, 'E11.36')).toBeVisible();
  await expect(getCodeCard(page, 'E11.65')).toBeVisible();
});

test('Convert tells an exact match, a heading, a code without a map and an unknown code apart', async ({page}) => {
  await openConvert(page);

  await page.getByRole('searchbox').fill('367.4');
  await expect(getCodeCard(page, 'H52.4')).toBeVisible();
  await captureScreen(page, 'codes-convert-exact');

  await page.getByRole('searchbox').fill('365.1');
  await expect(page.getByText('365.1 is a heading.')).toBeVisible();
  await captureScreen(page, 'codes-convert-heading');
  await openRow(page, /^365\.12/);
  await expect(page.getByRole('heading', {name: 'H40.12–'})).toBeVisible();

  await page.getByRole('searchbox').fill('365.70');
  await expect(page.getByText('No ICD-10 equivalent')).toBeVisible();
  await captureScreen(page, 'codes-convert-no-map');

  await page.getByRole('searchbox').fill('365.19');
  await expect(page.getByText('No match in this code set')).toBeVisible();
  await captureScreen(page, 'codes-no-match');
});

test('browsing leads from a block to a billable code', async ({page}) => {
  await openApp(page, '/codes');
  await expect(page.getByText('ICD-10-CM FY2027')).toBeVisible();
  await captureScreen(page, 'codes-outline');

  await openRow(page, /^Disorders of eyelid, lacrimal/);
  await expect(page.getByRole('heading', {name: 'Under H00–H05'})).toBeVisible();
  await captureScreen(page, 'codes-block');
  await openRow(page, /^H00 /);
  await openRow(page, /^H00\.1 /);
  await selectTile(page, 'Eye', 'Left');
  await selectTile(page, 'Eyelid', 'Upper');

  await expect(getCodeCard(page, 'H00.14')).toBeVisible();
  await captureScreen(page, 'codes-builder');
});

test('a clinical name or a loosely typed code finds the official code in each system', async ({page}) => {
  await openApp(page, '/codes');

  await page.getByRole('searchbox').fill(' h401132 ');
  await openRow(page, /^H40\.1132 Billable/);
  await expect(getCodeCard(page, 'H40.1132')).toBeVisible();
  await captureScreen(page, 'codes-billable');
  await page.getByRole('button', {name: 'Back'}).last().click();

  await page.getByRole('searchbox').fill('Fuchs');
  await expect(page.getByRole('button', {name: /^H18\.51 Not billable Endothelial/})).toBeVisible();
  await captureScreen(page, 'codes-search');

  await selectTile(page, 'Code set', 'ICD-9');
  await openRow(page, /^371\.57/);
  await expect(page.getByRole('heading', {name: 'H18.51–'})).toBeVisible();
  await captureScreen(page, 'codes-icd9');
});

const {
  breakDatabaseReads,
  captureScreen,
  expect,
  getArticle,
  getButton,
  getHeading,
  openApp,
  test,
} = require('./support');

async function pickFinding(page, query, label) {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('checkbox', {name: label, exact: true}).click();
}

test('picked findings rank conditions in airplane mode', async ({page}) => {
  await openApp(page, '/ddx', {connection: 'airplane'});
  await getHeading(page, 'What brings the patient in?').waitFor();
  await captureScreen(page, 'ddx-empty');

  await getButton(page, 'Add Eye pain').click();
  await getButton(page, 'Add finding').click();
  await pickFinding(page, 'bloodshot', 'Red eye');
  await pickFinding(page, 'corneal oedema', 'Corneal edema');
  await pickFinding(page, 'haloes', 'Halos');
  await captureScreen(page, 'ddx-findings');
  await getButton(page, 'Done').click();
  await page.getByRole('radio', {name: 'One eye'}).click();
  await page.getByRole('radio', {name: 'Sudden'}).click();

  const firstMatch = getButton(page, /\d of 4/).first();
  await expect(firstMatch).toContainText(/Acute angle-closure glaucoma.*Emergency.*4 of 4.*Check next/);
  await captureScreen(page, 'ddx-matches');
});

test('a low-ranking emergency opens its article without Show all', async ({page}) => {
  await openApp(page, '/ddx');
  await getButton(page, 'Add Tearing').click();
  const emergency = page.getByRole('button', {name: 'Chemical injury'});
  await emergency.scrollIntoViewIfNeeded();
  await captureScreen(page, 'ddx-emergencies');

  await emergency.click();

  await expect(getArticle(page, 'Chemical injury').getByRole('heading', {name: 'Do now'})).toBeVisible();
});

test.describe('states', {tag: '@screenshots'}, () => {
  test('only a background finding', async ({page}) => {
    await openApp(page, '/ddx');
    await getButton(page, 'Add finding').click();

    await page.getByRole('radio', {name: 'Age and general health'}).click();
    await page.getByRole('checkbox').first().click();
    await getButton(page, 'Done').click();

    await expect(getHeading(page, 'Add a symptom or sign')).toBeVisible();
    await captureScreen(page, 'ddx-no-match');
  });

  test('loading rules', async ({page}) => {
    await openApp(page, '/reference');
    await breakDatabaseReads(page, 'FROM ddx_rule', 'hang');

    await getButton(page, /^DDx/).click();

    await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
    await captureScreen(page, 'ddx-loading');
  });
});

const {captureScreen, expect, getArticle, openApp, test} = require('./support');

async function pickFinding(page, query, label) {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('checkbox', {name: label, exact: true}).click();
}

test('findings rank conditions offline and lead to the article', async ({page}) => {
  await openApp(page, '/ddx', {connection: 'airplane'});
  await expect(page.getByRole('heading', {name: 'What brings the patient in?'})).toBeVisible();
  await captureScreen(page, 'ddx-empty');

  await page.getByRole('button', {name: 'Add Eye pain'}).click();
  await page.getByRole('button', {name: 'Add finding'}).click();
  await pickFinding(page, 'bloodshot', 'Red eye');
  await pickFinding(page, 'corneal oedema', 'Corneal edema');
  await pickFinding(page, 'haloes', 'Halos');
  await captureScreen(page, 'ddx-findings');
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('radio', {name: 'One eye'}).click();
  await page.getByRole('radio', {name: 'Sudden'}).click();

  const firstMatch = page.getByRole('button', {name: /\d of 4/}).first();
  await expect(firstMatch).toContainText(/Acute angle-closure glaucoma.*Emergency.*4 of 4.*Check next/);
  await expect(page.getByText('Clinical decision support; verify clinically')).toBeVisible();
  await captureScreen(page, 'ddx-matches');
  await firstMatch.click();
  await expect(getArticle(page, 'Acute angle-closure glaucoma').getByRole('heading', {name: 'Do now'})).toBeVisible();
});

test('a low-ranking emergency is listed before the list is expanded', async ({page}) => {
  await openApp(page, '/ddx');
  await page.getByRole('button', {name: 'Add Tearing'}).click();

  await page.getByRole('button', {name: 'Chemical injury'}).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', {name: 'Episcleritis'})).toBeHidden();
  await captureScreen(page, 'ddx-emergencies');

  await page.getByRole('button', {name: 'Show all'}).click();
  await expect(page.getByRole('button', {name: 'Episcleritis'})).toBeVisible();
});

test('starting over can be undone', async ({page}) => {
  await openApp(page, '/ddx');
  await page.getByRole('button', {name: 'Add Floaters'}).click();

  await page.getByRole('button', {name: 'Start over'}).click();
  await expect(page.getByRole('button', {name: 'Remove Floaters'})).toBeHidden();
  await page.getByRole('button', {name: 'Undo'}).click();

  await expect(page.getByRole('button', {name: 'Remove Floaters'})).toBeVisible();
});

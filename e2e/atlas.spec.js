const {contentItems} = require('../content/dist/snapshot.json');
const {captureScreen, expect, getArticle, openApp, test} = require('./support');

const AIRPLANE_MODE = {connection: 'airplane'};

const findItem = (id) => contentItems.find((item) => item.id === id);

async function expectLoadedPicture(page, item) {
  await expect(page.getByRole('img', {name: item.summary})).toHaveJSProperty('naturalWidth', item.details.width);
}

test('browses to a plate and compares it with the normal eye in airplane mode', async ({page}) => {
  const plate = findItem('plate-moderate-npdr');
  await openApp(page, '/reference', AIRPLANE_MODE);
  await page.getByRole('button', {name: /^Eye atlas/}).click();
  await captureScreen(page, 'atlas');
  await page.getByRole('button', {name: 'Filters'}).click();
  await page.getByRole('radio', {name: 'Color fundus'}).click();
  await page.getByRole('radio', {name: 'Diabetes'}).click();
  await captureScreen(page, 'atlas-filters');
  await page.getByRole('button', {name: /^Show \d+ plates/}).click();
  await page.getByRole('button', {name: plate.title}).click();
  await captureScreen(page, 'atlas-viewer');

  await page.getByRole('radio', {name: 'Compare'}).click();

  await expectLoadedPicture(page, plate);
  await expectLoadedPicture(page, findItem('plate-normal-fundus'));
  await captureScreen(page, 'atlas-compare');
});

test('a pin selects its label in the list', async ({page}) => {
  await openApp(page, '/diagrams');
  await captureScreen(page, 'diagrams');
  await page.getByRole('button', {name: /^Eye cross-section/}).click();

  await page.getByRole('button', {name: /^Label 9:/}).click();

  await expect(page.getByRole('radio', {name: /^9 /, checked: true})).toBeInViewport();
  await captureScreen(page, 'diagram-viewer');
});

test('a double tap zooms the picture and leaves the pins at their size', async ({page}) => {
  await openApp(page, '/item/plate-dendrite');
  const picture = page.getByRole('img', {name: findItem('plate-dendrite').summary});
  const pin = page.getByRole('button', {name: /^Label 1:/});
  const {width: pinWidth} = await pin.boundingBox();

  await page.mouse.dblclick(60, 240);

  await expect.poll(async () => (await picture.boundingBox()).width).toBeCloseTo(2 * page.viewportSize().width);
  expect((await pin.boundingBox()).width).toBeCloseTo(pinWidth);
});

test('a swipe shows the next plate', async ({page}) => {
  await openApp(page, '/item/plate-corneal-staining-3');
  await page.getByRole('radio', {name: 'Plain'}).click();

  await page.mouse.move(340, 240);
  await page.mouse.down();
  await page.mouse.move(60, 240, {steps: 8});
  await page.mouse.up();

  await expect(page.getByRole('heading', {name: findItem('plate-corneal-staining-4').title})).toBeVisible();
  await page.getByRole('button', {name: 'Details'}).click();
  await captureScreen(page, 'atlas-viewer-expanded');
});

test('a picture that failed to load appears after Retry', async ({page}) => {
  await page.route('**/*.webp', (route) => route.abort());
  await openApp(page, '/item/diagram-angle-and-aqueous-flow');
  await captureScreen(page, 'atlas-image-failed');
  await expect(page.getByText('This picture could not be loaded.').first()).toBeVisible();
  await page.unroute('**/*.webp');

  await page.getByRole('button', {name: 'Retry'}).first().click();

  await expectLoadedPicture(page, findItem('diagram-angle-and-aqueous-flow'));
});

test("a condition's article opens its plate", async ({page}) => {
  await openApp(page, '/item/herpes-simplex-keratitis');
  await captureScreen(page, 'article-with-plate');

  await getArticle(page, 'Herpes simplex keratitis')
    .getByRole('link', {name: /Illustration/})
    .first()
    .click();

  await expectLoadedPicture(page, findItem('plate-dendrite'));
});

test('a search without a match offers to clear the filters', async ({page}) => {
  await openApp(page, '/atlas');
  await page.getByRole('button', {name: 'Search'}).click();

  await page.getByRole('searchbox').fill('qqxz');

  await expect(page.getByRole('button', {name: 'Clear filters'})).toBeVisible();
  await captureScreen(page, 'atlas-empty');
});

test('a quiz scores ten answers', async ({page}) => {
  await openApp(page, '/atlas', AIRPLANE_MODE);
  await page.getByRole('button', {name: 'Quiz me'}).click();
  await captureScreen(page, 'quiz-question');

  let correctCount = 0;
  for (let index = 0; index < 10; index++) {
    await page.getByRole('radiogroup', {name: 'What does this show?'}).getByRole('radio').first().click();
    correctCount += Number((await page.getByRole('status').innerText()).endsWith('Correct'));
    if (index === 0) {
      await captureScreen(page, 'quiz-answer');
    }
    await page.getByRole('button', {name: /Next plate|See score/}).click();
  }

  await expect(page.getByRole('heading', {name: `${correctCount} of 10`})).toBeVisible();
  await captureScreen(page, 'quiz-score');
});

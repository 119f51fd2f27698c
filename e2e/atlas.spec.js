const {contentItems} = require('../content/dist/snapshot.json');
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

const AIRPLANE_MODE = {connection: 'airplane'};

const findItem = (id) => contentItems.find((item) => item.id === id);
const getPicture = (page, itemId) => page.getByRole('img', {name: findItem(itemId).summary});

async function expectLoadedPicture(page, itemId) {
  await expect(getPicture(page, itemId)).toHaveJSProperty('naturalWidth', findItem(itemId).details.width);
}

async function dragPointer(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: 20});
  await page.mouse.up();
}

test('browses to a plate and compares it with the normal eye in airplane mode', async ({page}) => {
  await openApp(page, '/reference', AIRPLANE_MODE);
  await getButton(page, /^Eye atlas/).click();
  await captureScreen(page, 'atlas');
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', {name: 'Color fundus'}).click();
  await page.getByRole('radio', {name: 'Diabetes'}).click();
  await captureScreen(page, 'atlas-filters');
  await getButton(page, /^Show \d+ plates/).click();
  await captureScreen(page, 'atlas-filtered');
  await page.getByRole('button', {name: 'Moderate NPDR'}).click();
  await expectLoadedPicture(page, 'plate-moderate-npdr');
  await captureScreen(page, 'atlas-viewer');

  await page.getByRole('radio', {name: 'Compare'}).click();

  await expectLoadedPicture(page, 'plate-moderate-npdr');
  await expectLoadedPicture(page, 'plate-normal-fundus');
  await captureScreen(page, 'atlas-compare');
});

test('a pin scrolls the list to its label', async ({page}) => {
  await openApp(page, '/item/diagram-eye-cross-section');

  await getButton(page, /^Label 9:/).click();

  await expect(page.getByRole('radio', {name: /^9 /, checked: true})).toBeInViewport({ratio: 0.9});
  await captureScreen(page, 'diagram-viewer');
});

test('a double tap zooms the picture and leaves the pins at their size', async ({page}) => {
  await openApp(page, '/item/plate-dendrite');
  const picture = getPicture(page, 'plate-dendrite');
  const pin = getButton(page, /^Label 1:/);
  const {width: pinWidth} = await pin.boundingBox();

  await page.mouse.dblclick(60, 240);

  await expect.poll(async () => (await picture.boundingBox()).width).toBeCloseTo(2 * page.viewportSize().width);
  expect((await pin.boundingBox()).width).toBeCloseTo(pinWidth);
});

test('a swipe shows the next plate', async ({page}) => {
  await openApp(page, '/item/plate-corneal-staining-3');
  await page.getByRole('radio', {name: 'Plain'}).click();

  await dragPointer(page, {x: 340, y: 240}, {x: 60, y: 240});

  await expect(page.getByRole('heading', {name: findItem('plate-corneal-staining-4').title})).toBeVisible();
});

test('a swipe up on the handle expands the details', async ({page}) => {
  await openApp(page, '/item/plate-hyphema');
  await page.getByRole('radio', {name: 'Plain'}).click();
  const handle = getButton(page, 'Details');
  const {y} = await handle.boundingBox();

  await dragPointer(page, {x: 195, y: y + 20}, {x: 195, y: y - 100});

  await expect(handle).toHaveAttribute('aria-expanded', 'true');
  await captureScreen(page, 'atlas-viewer-expanded');
});

test('in landscape the picture takes the height of the window', async ({page}) => {
  await page.setViewportSize({width: 844, height: 390});

  await openApp(page, '/item/plate-dendrite');

  expect((await getPicture(page, 'plate-dendrite').boundingBox()).height).toBeGreaterThan(300);
});

test('a picture that failed to load appears after Retry', async ({page}) => {
  await page.route('**/*.webp', (route) => route.abort());
  await openApp(page, '/item/diagram-angle-and-aqueous-flow');
  await expect(page.getByText('This picture could not be loaded.').first()).toBeVisible();
  await captureScreen(page, 'atlas-image-failed');
  await page.unroute('**/*.webp');

  await getButton(page, 'Retry').first().click();

  await expectLoadedPicture(page, 'diagram-angle-and-aqueous-flow');
});

test("a condition's article opens its plate", async ({page}) => {
  await openApp(page, '/item/herpes-simplex-keratitis');
  const plateLink = getArticle(page, 'Herpes simplex keratitis')
    .getByRole('link', {name: /Illustration/})
    .first();
  await plateLink.waitFor();
  await captureScreen(page, 'article-with-plate');

  await plateLink.click();

  await expectLoadedPicture(page, 'plate-dendrite');
});

test('a quiz scores ten answers', async ({page}) => {
  await openApp(page, '/atlas', AIRPLANE_MODE);
  await getButton(page, 'Quiz me').click();

  let correctCount = 0;
  for (let index = 0; index < 10; index++) {
    await page.getByRole('radiogroup', {name: 'What does this show?'}).getByRole('radio').first().click();
    correctCount += Number((await page.getByRole('status').innerText()).endsWith('Correct'));
    await getButton(page, /Next plate|See score/).click();
  }

  await expect(getHeading(page, `${correctCount} of 10`)).toBeVisible();
  await captureScreen(page, 'quiz-score');
});

test.describe('states', {tag: '@screenshots'}, () => {
  async function searchAtlas(page, query) {
    await openApp(page, '/atlas');
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill(query);
  }

  async function startQuiz(page) {
    await searchAtlas(page, 'Central retinal artery occlusion cherry');
    await getButton(page, 'Quiz me').click();
  }

  test('the diagrams', async ({page}) => {
    await openApp(page, '/diagrams');

    await expect(getButton(page, /^Eye cross-section/)).toBeVisible();
    await captureScreen(page, 'diagrams');
  });

  test('a search without a match', async ({page}) => {
    await searchAtlas(page, 'qqxz');

    await expect(getButton(page, 'Clear filters')).toBeVisible();
    await captureScreen(page, 'atlas-empty');
  });

  test('a quiz question', async ({page}) => {
    await startQuiz(page);

    await expect(getHeading(page, 'What does this show?')).toBeVisible();
    await captureScreen(page, 'quiz-question');
  });

  for (const [name, answer, verdict] of [
    ['quiz-correct', /^Central retinal artery/, 'Correct'],
    ['quiz-incorrect', /^Branch retinal artery/, 'Incorrect'],
  ]) {
    test(name, async ({page}) => {
      await startQuiz(page);

      await page.getByRole('radio', {name: answer}).click();

      await expect(page.getByRole('status')).toContainText(verdict);
      await captureScreen(page, name);
    });
  }

  for (const [name, path, buttonName] of [
    ['diagrams', '/reference', /^Diagrams/],
    ['diagram-viewer', '/', /^Eye cross-section/],
  ]) {
    test(`${name} while loading`, async ({page}) => {
      await openApp(page, path);
      await breakDatabaseReads(page, 'WHERE kind = ?', 'hang');

      await getButton(page, buttonName).click();

      await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
      await captureScreen(page, `${name}-loading`);
    });

    test(`${name} after a read error`, async ({page}) => {
      await openApp(page, path);
      await breakDatabaseReads(page, 'WHERE kind = ?', 'reject');

      await getButton(page, buttonName).click();

      await expect(getHeading(page, 'Something went wrong')).toBeVisible();
      await captureScreen(page, `${name}-failed`);
    });
  }
});

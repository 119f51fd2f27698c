const {
  breakDatabaseReads,
  captureScreen,
  expect,
  getArticle,
  getButton,
  getHeading,
  openApp,
  restoreDatabase,
  test,
} = require('./support');

const TITLE = 'Acute retinal necrosis';
const PATH = '/item/acute-retinal-necrosis';
const SUGGESTED_TITLE = 'Herpes simplex keratitis';

const expectArticle = (page, title) =>
  expect(getArticle(page, title).getByRole('heading', {level: 1})).toHaveText(title);

async function openUnreadableArticle(page, failureName) {
  await openApp(page);
  await breakDatabaseReads(page, 'FROM content_condition', failureName);
  await page.getByRole('button', {name: SUGGESTED_TITLE}).first().click();
}

test('a link opens its article inside the app', async ({page}) => {
  await openApp(page, PATH, {connection: 'airplane'});
  await expectArticle(page, TITLE);
  await captureScreen(page, 'article-emergency');

  await getArticle(page, TITLE).getByRole('link', {name: 'valacyclovir'}).first().click();

  await expectArticle(page, 'Valacyclovir');
  await captureScreen(page, 'article-drug');
});

test('a section chip scrolls to its section', async ({page}) => {
  await openApp(page, PATH);
  const article = getArticle(page, TITLE);

  await article.getByRole('navigation').getByRole('link', {name: 'Referral'}).click();

  await expect(article.getByRole('heading', {name: 'Referral'})).toBeInViewport();
});

test('a link to an unknown item says that it is not in the library', async ({page}) => {
  await openApp(page, '/item/no-such-item');

  await expect(getHeading(page, 'This page is not in your library')).toBeVisible();
  await captureScreen(page, 'article-missing');
});

test('an article that could not be read appears after Retry', async ({page}) => {
  await openUnreadableArticle(page, 'reject');
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'article-failed');
  await restoreDatabase(page);

  await getButton(page, 'Retry').click();

  await expectArticle(page, SUGGESTED_TITLE);
});

test.describe('states', {tag: '@screenshots'}, () => {
  for (const [kind, title] of [
    ['workup', 'Anisocoria'],
    ['treatment', 'Lateral canthotomy'],
    ['term', 'Hypopyon'],
    ['gene', 'ABCA4'],
    ['mnemonic', '4-2-1 rule'],
  ]) {
    test(`an article of the kind ${kind}`, async ({page}) => {
      await openApp(page, `/list/${kind}`);
      await page.getByRole('searchbox').fill(title);

      await page.getByRole('button', {name: title}).first().click();

      await expect(page.getByTitle(title).contentFrame().getByRole('heading', {level: 1})).toBeVisible();
      await captureScreen(page, `article-${kind}`);
    });
  }

  test('a loading article', async ({page}) => {
    await openUnreadableArticle(page, 'hang');

    await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
    await captureScreen(page, 'article-loading');
  });
});

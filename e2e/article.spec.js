const {captureScreen, expect, getArticle, openApp, restartApp, test} = require('./support');

const TITLE = 'Acute retinal necrosis';
const PATH = '/item/acute-retinal-necrosis';

test('a link opens its article inside the app', async ({page}) => {
  await openApp(page, PATH, {connection: 'airplane'});
  await captureScreen(page, 'article-emergency');

  await getArticle(page, TITLE).getByRole('link', {name: 'valacyclovir'}).first().click();

  await expect(getArticle(page, 'Valacyclovir').getByRole('heading', {level: 1})).toHaveText('Valacyclovir');
  await captureScreen(page, 'article-drug');
});

test('a section chip scrolls to its section', async ({page}) => {
  await openApp(page, PATH);
  const article = getArticle(page, TITLE);

  await article.getByRole('navigation').getByRole('link', {name: 'Referral'}).click();

  await expect(article.getByRole('heading', {name: 'Referral'})).toBeInViewport();
});

test('a bookmark is listed on Home and under Me after a restart', async ({page}) => {
  await openApp(page, PATH);
  await page.getByRole('button', {name: 'Bookmark', exact: true}).click();
  await expect(page.getByRole('button', {name: 'Remove bookmark'})).toBeVisible();

  await restartApp(page);
  await captureScreen(page, 'home');
  await page.getByRole('button', {name: 'See all: Bookmarks'}).click();

  await expect(page.getByRole('button', {name: TITLE})).toBeVisible();
  await captureScreen(page, 'bookmarks');
});

test('an opened article is listed as recent', async ({page}) => {
  await openApp(page, PATH);
  await expect(getArticle(page, TITLE).getByRole('heading', {level: 1})).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'See all: Recent'}).click();

  await expect(page.getByRole('button', {name: TITLE})).toBeVisible();
  await captureScreen(page, 'recents');
});

test('a link to an unknown item says that it is not in the library', async ({page}) => {
  await openApp(page, '/item/no-such-item');

  await expect(page.getByRole('heading', {name: 'This page is not in your library'})).toBeVisible();
  await captureScreen(page, 'article-missing');
});

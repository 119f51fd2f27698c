const {
  breakDatabaseReads,
  breakDatabaseWrites,
  captureScreen,
  expect,
  getArticle,
  getButton,
  getHeading,
  openApp,
  restartApp,
  test,
} = require('./support');

const TITLE = 'Acute retinal necrosis';
const PATH = '/item/acute-retinal-necrosis';

async function addBookmark(page) {
  await getButton(page, 'Bookmark').click();
  await expect(getButton(page, 'Remove bookmark')).toBeVisible();
}

test('a bookmark survives a restart', async ({page}) => {
  await openApp(page, PATH);
  await addBookmark(page);

  await restartApp(page);
  await getButton(page, 'See all: Bookmarks').click();

  await expect(page.getByRole('button', {name: TITLE})).toBeVisible();
});

test('an opened article is listed as recent', async ({page}) => {
  await openApp(page, PATH);
  await expect(getArticle(page, TITLE).getByRole('heading', {level: 1})).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'See all: Recent').click();

  await expect(page.getByRole('button', {name: TITLE})).toBeVisible();
});

test.describe('states', {tag: '@screenshots'}, () => {
  test('Home on a new installation', async ({page}) => {
    await openApp(page);

    await expect(getHeading(page, 'Plate of the day')).toBeVisible();
    await captureScreen(page, 'home-new');
  });

  test('Home and its lists in use', async ({page}) => {
    await openApp(page);
    for (const path of ['/code/icd10/H40.11', '/calculator/iopCct', PATH, '/item/latanoprost', '/item/plate-hyphema']) {
      await restartApp(page, path);
      await addBookmark(page);
    }

    for (const [path, name] of [
      ['/', 'home'],
      ['/bookmarks', 'bookmarks'],
      ['/recent', 'recents'],
    ]) {
      await restartApp(page, path);
      await expect(page.getByRole('button', {name: 'Latanoprost'}).first()).toBeVisible();
      await captureScreen(page, name);
    }
  });

  test('Home while its items load', async ({page}) => {
    await openApp(page, '/tools');
    await breakDatabaseReads(page, 'FROM content_item', 'hang');

    await page.getByRole('tab', {name: 'Home'}).click();

    await expect(getHeading(page, 'Start here')).toBeVisible();
    await expect(getButton(page, /^Central retinal vein occlusion/)).toBeHidden();
    await captureScreen(page, 'home-loading');
  });

  test('Home with recent items that could not be read', async ({page}) => {
    await openApp(page);
    const plateCard = getButton(page, /^Central retinal vein occlusion/);
    await plateCard.waitFor();
    await breakDatabaseReads(page, 'FROM content_item WHERE id IN', 'reject');

    await plateCard.click();
    await page.getByRole('radio', {name: 'Labels'}).waitFor();
    await getButton(page, 'Back').click();

    await expect(page.getByText('This could not be loaded.')).toBeVisible();
    await captureScreen(page, 'home-failed');
  });

  test('a bookmark that could not be saved', async ({page}) => {
    await openApp(page, PATH);
    await breakDatabaseWrites(page, 'bookmark');

    await getButton(page, 'Bookmark').click();

    await expect(page.getByText('That was not saved.')).toBeVisible();
    await captureScreen(page, 'bookmark-failed');
  });

  test('no recent items', async ({page}) => {
    await openApp(page, '/recent');

    await expect(getHeading(page, 'Nothing opened yet')).toBeVisible();
    await captureScreen(page, 'recents-empty');
  });
});

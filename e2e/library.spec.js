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

test('a drag along the A to Z index scrolls the dictionary to that letter', async ({page}) => {
  await openApp(page, '/list/term');
  const index = page.getByRole('slider', {name: 'A to Z index'});
  const start = await index.getByText('C', {exact: true}).boundingBox();
  const end = await index.getByText('S', {exact: true}).boundingBox();

  await page.mouse.move(start.x, start.y + start.height / 2);
  await page.mouse.down();
  await expect(page.getByRole('heading', {name: 'C', exact: true})).toBeInViewport();
  await page.mouse.move(end.x, end.y + end.height / 2, {steps: 8});

  await expect(getButton(page, /^Saccade/)).toBeInViewport();
  await captureScreen(page, 'library-dictionary');
});

test('the hub leads through a list to an article in airplane mode', async ({page}) => {
  await openApp(page, '/reference', {connection: 'airplane'});

  await getButton(page, /^Workups/).click();
  await page.getByRole('radio', {name: 'Neuro-ophthalmology'}).click();
  await getButton(page, /^Anisocoria/).click();

  await expect(getArticle(page, 'Anisocoria').getByRole('heading', {level: 1})).toHaveText('Anisocoria');
});

test('On call opens an emergency on its first steps', async ({page}) => {
  await openApp(page, '/on-call', {connection: 'airplane'});
  const tile = getButton(page, 'Chemical injury');
  await tile.waitFor();
  await captureScreen(page, 'on-call');

  await tile.click();

  await expect(getArticle(page, 'Chemical injury').getByRole('heading', {name: 'Do now'})).toBeInViewport();
});

test.describe('states', {tag: '@screenshots'}, () => {
  for (const {name, path, chip, query, expectedText} of [
    {name: 'library-wiki', path: '/list/wiki', expectedText: 'Chemical injury'},
    {name: 'library-workups', path: '/list/workup', expectedText: 'Emergency'},
    {name: 'library-treatments', path: '/list/treatment', expectedText: 'Emergency'},
    {name: 'library-drugs', path: '/list/drug', expectedText: 'Alphagan'},
    {name: 'library-drugs-purple', path: '/list/drug', chip: 'Purple', expectedText: 'Cap colors follow'},
    {name: 'library-no-match', path: '/list/drug', query: 'qqxz', expectedText: 'Nothing matches'},
    {name: 'library-acronyms', path: '/list/acronym', expectedText: 'AACG'},
    {name: 'library-eponyms', path: '/list/eponym', expectedText: 'Adie'},
    {name: 'library-genes', path: '/list/gene', expectedText: 'ABCA4'},
    {name: 'library-mnemonics', path: '/list/mnemonic', expectedText: '4-2-1 rule'},
    {name: 'library-journals', path: '/list/journal', expectedText: 'American Journal of Ophthalmology'},
    {name: 'library-empty', path: '/list/unknown', expectedText: 'Nothing here yet'},
    {name: 'on-call-protocols', path: '/on-call', chip: 'Protocols', expectedText: 'Lateral canthotomy'},
    {name: 'on-call-search', path: '/on-call', query: 'hyphaema', expectedText: 'Hyphema'},
  ]) {
    test(name, async ({page}) => {
      await openApp(page, path);

      if (chip) {
        await page.getByRole('radio', {name: chip}).click();
      }
      if (query) {
        await page.getByRole('searchbox').fill(query);
      }

      await expect(page.getByText(expectedText).last()).toBeVisible();
      await captureScreen(page, name);
    });
  }

  test('the loading hub', async ({page}) => {
    await openApp(page);
    await breakDatabaseReads(page, 'GROUP BY kind', 'hang');

    await page.getByRole('tab', {name: 'Reference'}).click();

    await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
    await captureScreen(page, 'reference-loading');
  });

  test('the hub after a read error', async ({page}) => {
    await openApp(page);
    await breakDatabaseReads(page, 'GROUP BY kind', 'reject');

    await page.getByRole('tab', {name: 'Reference'}).click();

    await expect(getHeading(page, 'Something went wrong')).toBeVisible();
    await captureScreen(page, 'reference-failed');
  });
});

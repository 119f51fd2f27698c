const {captureScreen, expect, getArticle, openApp, test} = require('./support');

async function openList(page, name) {
  await page.getByRole('button', {name: new RegExp(`^${name}`)}).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
}

const goBack = (page) => page.getByRole('button', {name: 'Back', exact: true}).click();

async function openArticle(page, title) {
  await page.getByRole('button', {name: new RegExp(`^${title}`)}).click();
  await expect(getArticle(page, title).getByRole('heading', {level: 1})).toHaveText(title);
}

test('conditions and workups narrow to a subspecialty', async ({page}) => {
  await openApp(page, '/list/wiki', {connection: 'airplane'});
  await expect(page.getByRole('button', {name: 'Chemical injury'})).toContainText('Emergency');
  await captureScreen(page, 'library-wiki');

  await page.getByRole('radio', {name: 'Glaucoma'}).click();
  await expect(page.getByRole('button', {name: 'Aqueous misdirection'})).toBeInViewport();
  await expect(page.getByRole('button', {name: 'Chemical injury'})).toBeHidden();

  await goBack(page);
  await openList(page, 'Workups');
  await captureScreen(page, 'library-workups');
  await page.getByRole('radio', {name: 'Neuro-ophthalmology'}).click();
  await openArticle(page, 'Anisocoria');
  await captureScreen(page, 'article-workup');
});

test('a drug is identified from its cap color', async ({page}) => {
  await openApp(page, '/list/drug');
  await expect(page.getByRole('radio', {name: 'Tan', exact: true})).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Black'})).toBeHidden();
  await captureScreen(page, 'library-drugs');

  await page.getByRole('radio', {name: 'Purple'}).click();
  await expect(page.getByRole('button', {name: 'Alphagan'})).toContainText('Purple cap');
  await expect(page.getByRole('button', {name: 'Betaxolol'})).toBeHidden();
  await captureScreen(page, 'library-drugs-purple');

  await page.getByRole('searchbox').fill('betaxolol');
  await captureScreen(page, 'library-no-match');
  await page.getByRole('button', {name: 'Clear filters'}).click();
  await expect(page.getByRole('button', {name: 'Betaxolol'})).toBeVisible();
});

test('a drag along the A to Z index scrolls the dictionary to that letter', async ({page}) => {
  await openApp(page, '/list/term');
  const index = page.getByRole('slider', {name: 'A to Z index'});
  const start = await index.getByText('C', {exact: true}).boundingBox();
  const end = await index.getByText('S', {exact: true}).boundingBox();

  await page.mouse.move(start.x, start.y + start.height / 2);
  await page.mouse.down();
  await expect(page.getByRole('heading', {name: 'C', exact: true})).toBeInViewport();
  await page.mouse.move(end.x, end.y + end.height / 2, {steps: 8});

  await expect(page.getByRole('button', {name: /^Saccade/})).toBeInViewport();
  await captureScreen(page, 'library-dictionary');
  await page.mouse.up();
  await page.getByRole('searchbox').fill('hypopyon');
  await openArticle(page, 'Hypopyon');
  await captureScreen(page, 'article-term');
});

test('the study lists show their answer in the row', async ({page}) => {
  await openApp(page, '/list/acronym');
  await expect(page.getByRole('button', {name: /^AACG/})).toContainText('Acute angle-closure glaucoma');
  await captureScreen(page, 'library-acronyms');

  await goBack(page);
  await openList(page, 'Genetics');
  await expect(page.getByRole('button', {name: /^ABCA4/})).toContainText(/Stargardt.*Autosomal recessive/);
  await captureScreen(page, 'library-genes');
  await openArticle(page, 'ABCA4');
  await captureScreen(page, 'article-gene');

  await goBack(page);
  await expect(page.getByTitle('ABCA4')).toBeHidden();
  await goBack(page);
  await openList(page, 'Mnemonics');
  await expect(page.getByRole('button', {name: /^4-2-1 rule/})).toContainText('venous beading');
  await captureScreen(page, 'library-mnemonics');
  await openArticle(page, '4-2-1 rule');
  await captureScreen(page, 'article-mnemonic');
});

test('a journal opens in the browser', async ({page, context}) => {
  await context.route('https://www.ajo.com/', (route) => route.fulfill({body: 'Journal home page'}));
  await openApp(page, '/list/journal');
  const journalLink = page.getByRole('link', {name: 'American Journal of Ophthalmology'});
  await journalLink.waitFor();
  await captureScreen(page, 'library-journals');

  const [browserPage] = await Promise.all([context.waitForEvent('page'), journalLink.click()]);

  await expect(browserPage).toHaveURL('https://www.ajo.com/');
});

test('on call lists protocols and opens an emergency on its first steps', async ({page}) => {
  await openApp(page, '/on-call', {connection: 'airplane'});
  await page.getByRole('radio', {name: 'Protocols'}).click();
  await expect(page.getByRole('button', {name: 'Lateral canthotomy'})).toBeVisible();
  await captureScreen(page, 'on-call-protocols');

  await page.getByRole('searchbox').fill('hyphaema');
  await expect(page.getByRole('button', {name: /^Hyphema Urgent/})).toBeVisible();
  await captureScreen(page, 'on-call-search');

  await page.getByRole('button', {name: 'Clear text'}).click();
  await page.getByRole('radio', {name: 'Conditions'}).click();
  await captureScreen(page, 'on-call');
  await page.getByRole('button', {name: 'Chemical injury', exact: true}).click();
  await expect(getArticle(page, 'Chemical injury').getByRole('heading', {name: 'Do now'})).toBeInViewport();
});

const {seedDirectory} = require('../dev/demo/seedDirectory');
const support = require('./support');

const {callApi, captureScreen, createAccount, createEditor, expect, openApp, openAppSignedIn} = support;
const {signInThroughForm, test} = support;

const getButton = (page, name) => page.getByRole('button', {name, exact: true});
const getField = (page, name) => page.getByRole('textbox', {name});

test('the directory needs an account, filters its entries and opens a contact', async ({page}) => {
  await seedDirectory({...support, editor: await createEditor()});
  const {user} = await createAccount();
  await openApp(page, '/directory');
  await captureScreen(page, 'directory-signed-out');
  await getButton(page, 'Sign in').click();
  await signInThroughForm(page, user.email);
  const entries = page.getByRole('link', {name: /^Sample/});
  await expect(entries).toHaveCount(6);
  await captureScreen(page, 'directory');

  await page.getByRole('radio', {name: 'Retina'}).click();
  await expect(entries).toHaveCount(2);
  await page.getByRole('searchbox').fill('sao paulo');
  await expect(entries).toHaveCount(1);
  await page.evaluate(() => (window.open = (url) => (window.openedUrl = url)));
  await entries.click();
  expect(await page.evaluate(() => window.openedUrl)).toBe('mailto:retina@example.org');

  await page.getByRole('searchbox').fill('Antarctica');
  await expect(page.getByText('No matching entries')).toBeVisible();
  await captureScreen(page, 'directory-no-match');
});

test('an entry keeps its draft, waits for approval, is listed and can be withdrawn', async ({page}) => {
  const [account, editor] = await Promise.all([createAccount(), createEditor()]);
  await openAppSignedIn(page, account, '/directory');
  await getButton(page, /^List your practice/).click();
  await getField(page, 'name').fill('A Test Practice');
  await getField(page, 'Region').fill('Leeds, United Kingdom');
  await getField(page, 'Contact').fill('ftp://example.com');
  await page.getByRole('radio', {name: 'Uveitis'}).click();
  await getButton(page, 'Back').click();
  await getButton(page, /^List your practice/).click();

  await getButton(page, 'Send for approval').click();
  await expect(page.getByRole('alert')).toContainText('Enter an https website');
  await captureScreen(page, 'directory-entry-invalid');
  await getField(page, 'Contact').fill('+44 (0)113 496 0123');
  await getButton(page, 'Send for approval').click();
  await expect(getButton(page, /Waiting for approval/)).toBeVisible();
  const listedEntry = page.getByRole('link', {name: /^A Test Practice/});
  await expect(listedEntry).toBeHidden();

  const {id, version} = await callApi('GET', '/me/directory-entry', {account});
  await callApi('POST', `/editor/directory/${id}/decision`, {account: editor, body: {state: 'listed', version}});
  await getButton(page, /^Your directory entry/).click();
  await expect(page.getByText('If you change it, it leaves the directory')).toBeVisible();
  await captureScreen(page, 'directory-entry-listed');
  await getButton(page, 'Back').click();
  await expect(listedEntry).toContainText('+441134960123');

  await getButton(page, /^Your directory entry/).click();
  await getButton(page, 'Withdraw from the directory').click();
  await getButton(page, 'Withdraw').click();
  await expect(getButton(page, /^List your practice/)).toBeVisible();
  await expect(listedEntry).toBeHidden();
});

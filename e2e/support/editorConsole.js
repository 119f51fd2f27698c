const {randomUUID} = require('node:crypto');
const {readdirSync} = require('node:fs');
const {openAppSignedIn} = require('./app');
const {getButton} = require('./locators');
const {callApi, createEditor} = require('./server');

const pressButton = (scope, name) => getButton(scope, name).click();

const selectOption = (scope, name) => scope.getByRole('radio', {name, exact: true}).click();

async function confirmDialog(page, name) {
  await pressButton(page.getByRole('dialog'), name);
  await page.getByRole('dialog').waitFor({state: 'detached'});
}

const findFile = (directory, suffix) =>
  `${directory}/${readdirSync(directory, {recursive: true}).find((name) => name.endsWith(suffix))}`;

const createTextFile = (name, text) => ({name, mimeType: 'text/plain', buffer: Buffer.from(text)});

/** Presses button and answers the file chooser with file, a path or {name, mimeType, buffer}. */
async function chooseFile(button, file) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}

/** Publishes a dictionary term. Resolves to its `itemId`, and publishBody(baseVersion, bodyMd) for later versions. */
async function createTerm(editor, title, firstBodyMd) {
  const itemId = `term-${randomUUID()}`;
  const draft = {kind: 'term', title, summary: 'An entry for practice.', aliases: [], tags: [], details: {}};
  const publishBody = (baseVersion, bodyMd) =>
    callApi('PUT', `/editor/items/${itemId}`, {account: editor, body: {...draft, baseVersion, bodyMd}});
  await publishBody(0, firstBodyMd);
  return {itemId, publishBody};
}

/** Launches the app as a new editor, opens the console's link titled `title`, and resolves to the editor's account. */
async function openConsoleLink(page, title) {
  const editor = await createEditor();
  await openAppSignedIn(page, editor, '/editor');
  await pressButton(page, new RegExp(`^${title}`));
  return editor;
}

/** Leaves the requests that match the API path pattern unanswered. */
const stallRequests = (page, pathPattern) => page.route(`**/api${pathPattern}`, () => {});

/** Fails the requests that match the API path pattern with a network error. */
const abortRequests = (page, pathPattern) => page.route(`**/api${pathPattern}`, (route) => route.abort());

module.exports = {
  abortRequests,
  chooseFile,
  confirmDialog,
  createTerm,
  createTextFile,
  findFile,
  openConsoleLink,
  pressButton,
  selectOption,
  stallRequests,
};

const {randomUUID} = require('node:crypto');
const {callApi} = require('./server');

const getField = (scope, name) => scope.getByRole('textbox', {name, exact: true});

const pressButton = (scope, name) => scope.getByRole('button', {name, exact: true}).click();

const selectOption = (scope, name) => scope.getByRole('radio', {name, exact: true}).click();

async function confirmDialog(page, name) {
  await pressButton(page.getByRole('dialog'), name);
  await page.getByRole('dialog').waitFor({state: 'detached'});
}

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

module.exports = {chooseFile, confirmDialog, createTerm, getField, pressButton, selectOption};

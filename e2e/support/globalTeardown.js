const fs = require('node:fs/promises');
const {dropDatabase} = require('../../dev/servers/postgres');

/** Deletes the data of the server that globalSetup started. Playwright also calls it after an interrupted setup. */
module.exports = async function deleteServerData() {
  const {E2E_DATABASE_URL, E2E_MEDIA_DIRECTORY} = process.env;
  if (E2E_MEDIA_DIRECTORY) {
    await fs.rm(E2E_MEDIA_DIRECTORY, {recursive: true, force: true});
    await dropDatabase(E2E_DATABASE_URL);
  }
};

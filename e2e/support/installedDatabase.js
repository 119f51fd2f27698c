const fs = require('node:fs');
const {snapshotHash} = require('../../content/dist/manifest.json');
const {INSTALLED_DATA_DIRECTORY} = require('../../dev/servers/previewServer');
const {openMemoryDatabase} = require('../../dev/testing/createTestDatabase');
const {applyBundledSnapshot} = require('../../js/database/applyBundledSnapshot');
const {migrateDatabase} = require('../../js/database/migrateDatabase');

/** Writes the database that a first launch leaves, so that each test does not apply the snapshot again. */
async function writeInstalledDatabase() {
  const database = await openMemoryDatabase();
  await migrateDatabase(database);
  await applyBundledSnapshot(database, {
    snapshotHash,
    loadSnapshot: () => require('../../content/dist/app-snapshot.json'),
  });
  fs.mkdirSync(INSTALLED_DATA_DIRECTORY, {recursive: true});
  fs.writeFileSync(`${INSTALLED_DATA_DIRECTORY}/canthus.db`, database.exportBytes());
}

module.exports = {writeInstalledDatabase};

import fs from 'node:fs';
import path from 'node:path';
import {createTestDatabase, openMemoryDatabase} from '../../../dev/testing/createTestDatabase';
import {readOwner} from '../../features/account/accountData';
import {listBookmarks} from '../../features/bookmarks/bookmarkRepository';
import {listPhotos} from '../../features/camera/photoRepository';
import {listHistoryEntries} from '../../features/history/historyRepository';
import {listDownloads} from '../../features/media/downloads/downloadRepository';
import {listOutboxEntries} from '../../features/outbox/outboxRepository';
import {searchReference} from '../../features/search/searchReference';
import {loadSettings, useSettingsStore} from '../../state/settingsStore';
import {migrateDatabase} from '../migrateDatabase';

// A database in the format of release 0.1.0, with rows in every table. Never regenerate it.
const FIXTURE_PATH = path.join(__dirname, 'fixtures/release-0.1.0.sqlite');

const openFixture = () => openMemoryDatabase(fs.readFileSync(FIXTURE_PATH));

const readSchema = (source) => source.queryRows('SELECT type, name, sql FROM sqlite_master ORDER BY name');

async function countRowsByTable(source) {
  const tables = (await readSchema(source)).filter(({type, name}) => type === 'table' && !name.startsWith('search_'));
  const [counts] = await source.queryRows(
    `SELECT ${tables.map(({name}) => `(SELECT count(*) FROM ${name}) AS ${name}`)}`,
  );
  return counts;
}

let database;
beforeAll(async () => {
  database = await openFixture();
  await migrateDatabase(database);
});

describe('a database of release 0.1.0', () => {
  test('migrates to the schema of a new installation', async () => {
    expect(await readSchema(database)).toEqual(await readSchema(await createTestDatabase()));
  });

  test('loses no row', async () => {
    expect(await countRowsByTable(database)).toMatchObject(await countRowsByTable(await openFixture()));
  });

  test('keeps its settings', async () => {
    await loadSettings(database);

    expect(useSettingsStore.getState()).toEqual({appearance: 'dark', recentTargetIds: ['hyphema']});
  });

  test('keeps its bookmarks', async () => {
    expect(await listBookmarks(database)).toEqual([{targetId: 'hyphema', createdAt: '2027-01-09T10:00:00.000Z'}]);
  });

  test('keeps its saved runs', async () => {
    expect(await listHistoryEntries(database)).toMatchObject([
      {
        toolId: 'ocularTraumaScore',
        version: 1,
        inputs: {acuity: 'from20Over200', rupture: true},
        result: {rawScore: 67},
      },
    ]);
  });

  test('keeps its photos', async () => {
    expect(await listPhotos(database)).toMatchObject([{eye: 'OS', note: 'Disc at 2 o’clock 👁'}]);
  });

  test('keeps its downloads', async () => {
    expect(await listDownloads(database)).toMatchObject([{state: 'done', totalBytes: 1000}]);
  });

  test("keeps its owner's queued writes", async () => {
    const {id: ownerId} = await readOwner(database);

    expect(await listOutboxEntries(database, {ownerId})).toMatchObject([
      {state: 'queued', payload: {text: 'Sample feedback text'}},
    ]);
  });

  test('still finds its synced content', async () => {
    const {groups} = await searchReference(database, 'timoptic');

    expect(groups[0].entries).toMatchObject([{targetId: 'timolol'}]);
  });
});

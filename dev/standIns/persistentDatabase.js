import debounce from 'lodash/debounce';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import {getDeviceState} from '../deviceState';
import {createSqlJsDatabase} from './database';
import {fetchBlob, readBlob, writeBlob} from './files';

const DATABASE_PATH = 'canthus.db';
const SAVE_DELAY_MS = 150;
const MAX_SAVE_DELAY_MS = 5000;

async function readDatabaseFile() {
  const file = await readBlob(DATABASE_PATH);
  return !file?.size && getDeviceState().skipsFirstLaunch ? fetchBlob(`/installed/${DATABASE_PATH}`) : file;
}

/** sql.js holds the database in memory, so each burst of writes ends with a copy of the whole file. */
export async function openPersistentDatabase() {
  const [SQL, file] = await Promise.all([initSqlJs({locateFile: () => wasmUrl}), readDatabaseFile()]);
  let lastSave = Promise.resolve();
  const scheduleSave = debounce(
    () => {
      lastSave = lastSave.then(() => writeBlob(DATABASE_PATH, database.exportBytes()));
    },
    SAVE_DELAY_MS,
    {maxWait: MAX_SAVE_DELAY_MS},
  );
  const database = createSqlJsDatabase(SQL, {
    initialBytes: file && new Uint8Array(await file.arrayBuffer()),
    onCommit: scheduleSave,
  });
  return {
    ...database,
    /** Resolves once every committed write would survive a reload. */
    flushWrites() {
      scheduleSave.flush();
      return lastSave;
    },
  };
}

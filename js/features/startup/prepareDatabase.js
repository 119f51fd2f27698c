import {applyBundledSnapshot} from '../../database/applyBundledSnapshot';
import {countContentItems} from '../../database/contentItems';
import {migrateDatabase} from '../../database/migrateDatabase';
import {loadSettings} from '../../state/settingsStore';

// With the default 2 MB, a snapshot or sync page writes many database pages several times.
const PAGE_CACHE_KIB = 24_000;

/** Brings the schema and the bundled content up to date, and loads the settings. */
export async function prepareDatabase({database, bundledContent}) {
  // A negative size is in KiB.
  await database.queryRows(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  await migrateDatabase(database);
  await loadSettings(database);
  try {
    await applyBundledSnapshot(database, bundledContent);
  } catch (error) {
    // After an app update on a full disk the previous content still opens, and the next launch tries again.
    const hasContent = Object.keys(await countContentItems(database)).length > 0;
    if (!hasContent) {
      throw error;
    }
  }
}

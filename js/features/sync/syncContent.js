import partition from 'lodash/partition';
import {createApiClient} from '../../api/client';
import {readChangePages} from '../../api/readChangePages';
import {createSyncPageReader} from '../../api/sync';
import {applySyncPage, SYNC_CURSOR_KEY} from '../../database/applySyncPage';
import {readMetadata} from '../../database/metadata';
import {OPTIMIZE_INDEX_STATEMENT} from '../../database/search/indexStatements';
import {createListStatements} from '../../database/statements';
import {refreshQueries} from '../../state/refreshQueries';
import {REFERENCE_QUERY_KEY} from '../../state/useReferenceQuery';
import {HISTORY_QUERY_KEY} from '../history/historyRepository';
import {isDefinitionUsable} from './isDefinitionUsable';
import {syncImages} from './syncImages';

const MIN_CHANGE_COUNT_TO_OPTIMIZE = 500;

async function applyUsableRows({database, bundledContent}, page) {
  if (page.calculatorDefs.length === 0) {
    return applySyncPage(database, page);
  }
  const snapshot = await bundledContent.loadSnapshot();
  const [calculatorDefs, unusableDefinitions] = partition(page.calculatorDefs, (definition) =>
    isDefinitionUsable(definition, snapshot.calculatorDefs),
  );
  // The stored definition is no longer the server's, so the snapshot of the next app update may replace it.
  await database.executeBatch(
    createListStatements(
      "DELETE FROM server_row WHERE collection = 'calculatorDefs' AND id IN (?)",
      unusableDefinitions.map(({id}) => id),
    ),
  );
  return applySyncPage(database, {...page, calculatorDefs});
}

/**
 * Applies the server's changes to the reference data, a page a transaction, then fetches the new images.
 * Resolves to {missingImageCount}. Calls must not overlap.
 */
export async function syncContent({services, queryClient}) {
  const {database} = services;
  const readPage = createSyncPageReader(createApiClient({baseUrl: services.apiBaseUrl}));
  // The history compares each run with the current version of its calculator.
  const invalidateQueries = () =>
    [[REFERENCE_QUERY_KEY], HISTORY_QUERY_KEY].forEach((queryKey) => refreshQueries(queryClient, queryKey));
  let changeCount = 0;
  try {
    await readChangePages(await readMetadata(database, SYNC_CURSOR_KEY), async (cursor) => {
      const page = await readPage(cursor);
      changeCount += await applyUsableRows(services, page);
      return page;
    });
  } finally {
    if (changeCount > 0) {
      invalidateQueries();
    }
    if (changeCount >= MIN_CHANGE_COUNT_TO_OPTIMIZE) {
      await database.executeBatch([OPTIMIZE_INDEX_STATEMENT]);
    }
  }
  const {downloadCount, missingImageCount} = await syncImages(services);
  if (downloadCount > 0) {
    invalidateQueries();
  }
  return {missingImageCount};
}

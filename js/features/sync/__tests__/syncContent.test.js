import times from 'lodash/times';
import iopCct from '../../../../content/calculators/iopCct.json';
import {RESPONSES} from '../../../../dev/servers/fakeServer';
import {buildContentItem, buildSyncPage} from '../../../../dev/testing/builders';
import {setUpDevice} from '../../../../dev/testing/setUpDevice';
import {applyBundledSnapshot} from '../../../database/applyBundledSnapshot';
import {SYNC_CURSOR_KEY} from '../../../database/applySyncPage';
import {readMetadata} from '../../../database/metadata';
import {OPTIMIZE_INDEX_STATEMENT} from '../../../database/search/indexStatements';
import {REFERENCE_QUERY_KEY} from '../../../state/useReferenceQuery';
import {syncContent} from '../syncContent';

const device = setUpDevice({contentItems: [buildContentItem({title: 'Hyphema'})], calculatorDefs: [iopCct]});
const chalazion = buildContentItem({title: 'Chalazion', mediaKeys: ['chalazion.jpg']});

const createPage = (fields) => ({body: buildSyncPage(fields)});

function syncWith(...responses) {
  device.server.routes['GET /sync'] = responses;
  return syncContent(device);
}

async function listItemIds() {
  return (await device.database.queryRows('SELECT id FROM content_item ORDER BY id')).map(({id}) => id);
}

const listDefinitions = () => device.database.queryRows('SELECT id, version FROM calculator_definition');
const listCursors = () => device.server.requests.map(({query}) => query.since);

test('applies the rows and deletions of every page', async () => {
  await syncWith(
    createPage({contentItems: [chalazion], cursor: 'first', hasMore: true}),
    createPage({deletions: [{collection: 'contentItems', id: 'hyphema'}]}),
  );

  expect(await listItemIds()).toEqual(['chalazion']);
});

test('invalidates the reference queries after a change', async () => {
  device.queryClient.setQueryDefaults([REFERENCE_QUERY_KEY], {gcTime: Infinity});
  device.queryClient.setQueryData([REFERENCE_QUERY_KEY, 'items'], []);

  await syncWith(createPage({contentItems: [chalazion]}));

  expect(device.queryClient.getQueryState([REFERENCE_QUERY_KEY, 'items']).isInvalidated).toBe(true);
});

test.each([
  ['a captive portal', RESPONSES.captivePortal],
  ["another server's JSON", {body: {captive: true}}],
  ['a rate limit', RESPONSES.rateLimited],
  ['an unavailable server', RESPONSES.unavailable],
])('leaves the local copy unchanged after %s', async (name, response) => {
  await expect(syncWith(response)).rejects.toMatchObject({isRetryable: true});

  expect(await listItemIds()).toEqual(['hyphema']);
});

test('optimizes the search index after a large sync', async () => {
  const executeBatch = jest.spyOn(device.database, 'executeBatch');

  await syncWith(createPage({contentItems: times(500, (index) => buildContentItem({title: `Item ${index}`}))}));

  expect(executeBatch).toHaveBeenLastCalledWith([OPTIMIZE_INDEX_STATEMENT]);
});

test('resumes an interrupted sync after its last complete page', async () => {
  const firstPage = createPage({contentItems: [chalazion], cursor: 'first', hasMore: true});
  await expect(syncWith(firstPage, RESPONSES.truncated)).rejects.toMatchObject({isRetryable: true});

  await syncWith(createPage());

  expect(listCursors()).toEqual([undefined, 'first', 'first']);
  expect(await listItemIds()).toEqual(['chalazion', 'hyphema']);
});

test('requests the next page before the current one is stored', async () => {
  const {executeBatch} = device.database;
  let notifyRequest;
  const nextRequest = new Promise((resolve) => {
    notifyRequest = resolve;
  });
  device.database.executeBatch = (statements) => nextRequest.then(() => executeBatch(statements));

  await syncWith(createPage({contentItems: [chalazion], cursor: 'first', hasMore: true}), async () => {
    notifyRequest();
    return createPage();
  });

  expect(await listItemIds()).toContain('chalazion');
});

test('does not skip a page that could not be stored', async () => {
  const firstPage = createPage({contentItems: [chalazion], cursor: 'first', hasMore: true});
  jest.spyOn(device.database, 'executeBatch').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(syncWith(firstPage, createPage({cursor: 'second'}))).rejects.toThrow('disk is full');

  expect(await readMetadata(device.database, SYNC_CURSOR_KEY)).toBeNull();
});

test('starts from the beginning after a 410', async () => {
  await syncWith(createPage({cursor: 'stale'}));

  await syncWith(RESPONSES.unknownCursor, createPage());

  expect(listCursors()).toEqual([undefined, 'stale', undefined]);
});

test('gives up when the 410 repeats', async () => {
  await expect(syncWith(RESPONSES.unknownCursor)).rejects.toMatchObject({status: 410});
});

test('does not download a bundled image', async () => {
  device.services.bundledContent.images['chalazion.jpg'] = {};

  await syncWith(createPage({contentItems: [chalazion]}));

  expect(device.services.files.downloadFile).not.toHaveBeenCalled();
});

test('downloads at the next sync an image that failed', async () => {
  device.services.files.downloadFile.mockRejectedValueOnce(new Error('connection reset'));
  expect(await syncWith(createPage({contentItems: [chalazion]}))).toEqual({missingImageCount: 1});

  await syncWith(createPage());

  expect([...device.services.files.paths]).toEqual(['images/chalazion.jpg']);
});

test('deletes an image that no item uses', async () => {
  await syncWith(createPage({contentItems: [chalazion]}));

  await syncWith(createPage({contentItems: [{...chalazion, mediaKeys: ['new.jpg']}]}));

  expect([...device.services.files.paths]).toEqual(['images/new.jpg']);
});

test('stores a new version of a rule table', async () => {
  const ruleTable = {...iopCct.ruleTable, minAdjustedIopMmHg: 2};

  await syncWith(createPage({calculatorDefs: [{...iopCct, version: 2, ruleTable}]}));

  expect(await listDefinitions()).toEqual([{id: 'iopCct', version: 2}]);
});

test.each([
  ['a rule table in a newer format', {ruleTable: {slope: 1}, ruleTableSchema: {type: 'object'}}],
  ['an unknown input type', {inputsSchema: iopCct.inputsSchema.map((field) => ({...field, type: 'slider'}))}],
  ['no formula in this app', {id: 'toricIol'}],
])('ignores a definition with %s, and applies the rest of its page', async (name, fields) => {
  await syncWith(createPage({calculatorDefs: [{...iopCct, version: 2, ...fields}], contentItems: [chalazion]}));

  expect(await listDefinitions()).toEqual([{id: 'iopCct', version: 1}]);
  expect(await listItemIds()).toContain('chalazion');
});

test('lets an app update supply a definition that was ignored', async () => {
  const newerDefinition = {...iopCct, version: 2, ruleTable: {slope: 1}};
  await syncWith(createPage({calculatorDefs: [iopCct]}));
  await syncWith(createPage({calculatorDefs: [newerDefinition]}));

  await applyBundledSnapshot(device.database, {
    snapshotHash: 'update',
    loadSnapshot: async () => ({calculatorDefs: [newerDefinition]}),
  });

  expect(await listDefinitions()).toEqual([{id: 'iopCct', version: 2}]);
});

import {buildContentItem} from '../../../dev/testing/builders';
import {createTestDatabase} from '../../../dev/testing/createTestDatabase';
import {searchReference} from '../../features/search/searchReference';
import {applyBundledSnapshot} from '../applyBundledSnapshot';
import {applySyncPage, SYNC_CURSOR_KEY} from '../applySyncPage';
import {findContentItem, listItemIdsForCondition} from '../contentItems';
import {readMetadata} from '../metadata';

const hyphema = buildContentItem({
  title: 'Hyphema',
  aliases: ['eight ball'],
  details: {urgency: 'urgent', subspecialty: 'trauma'},
});
const hyphemaDeletion = {collection: 'contentItems', id: 'hyphema'};

let database;
beforeEach(async () => {
  database = await createTestDatabase({contentItems: [hyphema]});
});

const applyAppUpdate = (contentItems) =>
  applyBundledSnapshot(database, {snapshotHash: 'next', loadSnapshot: async () => ({contentItems})});

const countSearchGroups = async (query) => (await searchReference(database, query)).groups.length;

describe('applyBundledSnapshot', () => {
  test('stores an item whole', async () => {
    expect(await findContentItem(database, 'hyphema')).toEqual(hyphema);
  });

  test('does not load a snapshot that is already applied', async () => {
    const loadSnapshot = jest.fn();

    await applyBundledSnapshot(database, {snapshotHash: 'test', loadSnapshot});

    expect(loadSnapshot).not.toHaveBeenCalled();
  });

  test('replaces a row that the server never sent', async () => {
    await applyAppUpdate([{...hyphema, summary: 'Bundled'}]);

    expect(await findContentItem(database, 'hyphema')).toMatchObject({summary: 'Bundled'});
  });

  test('removes a bundled row that the new snapshot lacks', async () => {
    await applyAppUpdate([]);

    expect(await findContentItem(database, 'hyphema')).toBeNull();
  });

  test('keeps a row that the server sent', async () => {
    await applySyncPage(database, {contentItems: [{...hyphema, summary: 'Server'}], cursor: '1'});

    await applyAppUpdate([{...hyphema, summary: 'Bundled'}]);

    expect(await findContentItem(database, 'hyphema')).toMatchObject({summary: 'Server'});
  });

  test('does not restore a row that the server deleted', async () => {
    await applySyncPage(database, {deletions: [hyphemaDeletion], cursor: '1'});

    await applyAppUpdate([hyphema]);

    expect(await findContentItem(database, 'hyphema')).toBeNull();
  });

  test('resets the sync cursor', async () => {
    await applySyncPage(database, {cursor: '1'});

    await applyAppUpdate([hyphema]);

    expect(await readMetadata(database, SYNC_CURSOR_KEY)).toBeNull();
  });
});

describe('applySyncPage', () => {
  test('does not rewrite a row that differs only in key order', async () => {
    const reorderedItem = {...hyphema, details: {subspecialty: 'trauma', urgency: 'urgent'}};

    expect(await applySyncPage(database, {contentItems: [reorderedItem], cursor: '1'})).toBe(0);
  });

  test('makes a new alias searchable', async () => {
    await applySyncPage(database, {contentItems: [{...hyphema, aliases: ['blackball']}], cursor: '1'});

    expect(await countSearchGroups('blackball')).toBe(1);
  });

  test('removes a dropped alias from the search index', async () => {
    await applySyncPage(database, {contentItems: [{...hyphema, aliases: []}], cursor: '1'});

    expect(await countSearchGroups('eight ball')).toBe(0);
  });

  test('removes a deleted item from the search index', async () => {
    await applySyncPage(database, {deletions: [hyphemaDeletion], cursor: '1'});

    expect(await countSearchGroups('hyphema')).toBe(0);
  });

  test('lists an item under its conditions', async () => {
    const plate = buildContentItem({id: 'plate-hyphema', kind: 'atlas', details: {conditionIds: ['hyphema']}});

    await applySyncPage(database, {contentItems: [plate], cursor: '1'});

    expect(await listItemIdsForCondition(database, 'hyphema')).toEqual(['plate-hyphema']);
  });

  test('applies no part of a page that fails', async () => {
    const page = {deletions: [hyphemaDeletion], ddxRules: [{id: 'invalid'}], cursor: '1'};

    await expect(applySyncPage(database, page)).rejects.toThrow('NOT NULL');

    expect(await findContentItem(database, 'hyphema')).toEqual(hyphema);
    expect(await readMetadata(database, SYNC_CURSOR_KEY)).toBeNull();
  });
});

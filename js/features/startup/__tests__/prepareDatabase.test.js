import {buildContentItem} from '../../../../dev/testing/builders';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {prepareDatabase} from '../prepareDatabase';

const bundledContent = {
  snapshotHash: 'next',
  loadSnapshot: async () => ({contentItems: [buildContentItem({title: 'Cataract'})]}),
};

async function createFullDatabase(contentItems) {
  const database = await createTestDatabase({contentItems});
  return {...database, executeBatch: () => Promise.reject(new Error('database or disk is full'))};
}

test('opens the previous content when the disk is too full for an update', async () => {
  const database = await createFullDatabase([buildContentItem()]);

  await expect(prepareDatabase({database, bundledContent})).resolves.toBeUndefined();
});

test('fails when the disk is too full for the first content', async () => {
  const database = await createFullDatabase([]);

  await expect(prepareDatabase({database, bundledContent})).rejects.toThrow('disk is full');
});

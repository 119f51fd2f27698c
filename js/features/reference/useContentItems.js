import {findContentItem, listContentItems} from '../../database/contentItems';
import {useReferenceQuery} from '../../state/useReferenceQuery';

/** A query for the complete item. Its data is null when the item does not exist. */
export function useContentItem(itemId) {
  return useReferenceQuery(['item', itemId], (database) => findContentItem(database, itemId));
}

/** A query for the items of a kind in title order, without their bodies. */
export function useContentItems(kind) {
  return useReferenceQuery(['items', kind], (database) => listContentItems(database, kind));
}

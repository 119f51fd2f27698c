import {t} from 'i18next';
import partition from 'lodash/partition';
import {listContentItems} from '../../database/contentItems';
import {groupByFacet} from './facets';

export const ON_CALL_KINDS = ['wiki', 'treatment', 'workup'];

/** Resolves to the conditions, treatments and workups that cannot wait for a routine visit. */
export async function listOnCallItems(database) {
  const itemLists = await Promise.all(ON_CALL_KINDS.map((kind) => listContentItems(database, kind)));
  return itemLists.flat().filter(({details}) => details.urgency !== 'routine');
}

/** Returns the sections of one kind: its emergencies (conditions by subspecialty), then its urgent items. */
export function groupOnCallItems(items, kind) {
  const kindItems = items.filter((item) => item.kind === kind);
  if (kind !== 'wiki') {
    return groupByFacet(kindItems, 'urgency');
  }
  const [emergencies, urgentItems] = partition(kindItems, ({details}) => details.urgency === 'emergency');
  return [...groupByFacet(emergencies, 'subspecialty'), {title: t('article.urgencies.urgent'), items: urgentItems}];
}

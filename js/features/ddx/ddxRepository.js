import {listContentItems} from '../../database/contentItems';
import {ddxRuleTable} from '../../database/referenceTables';
import {createProfiles} from './rankConditions';

/** Resolves to the profiles that rankConditions takes. */
export async function loadProfiles(database) {
  const [ruleRows, conditions] = await Promise.all([
    database.queryRows('SELECT * FROM ddx_rule'),
    listContentItems(database, 'wiki'),
  ]);
  return createProfiles(ruleRows.map(ddxRuleTable.decodeRow), conditions);
}

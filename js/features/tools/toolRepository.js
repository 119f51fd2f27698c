import {findListEntries} from '../../database/listEntries';
import {createCalculatorTargetId} from '../../database/targetIds';

/** Resolves to the ListEntry of every calculator, in name order. */
export async function listCalculatorEntries(database) {
  const rows = await database.queryRows('SELECT id FROM calculator_definition ORDER BY name COLLATE NOCASE');
  return findListEntries(
    database,
    rows.map(({id}) => createCalculatorTargetId(id)),
  );
}

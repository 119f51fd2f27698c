import isEmpty from 'lodash/isEmpty';
import {calculatorDefinitionTable} from '../../../database/referenceTables';

/** Resolves to the calculator definitions whose rule table is not empty, in name order. */
export async function listDefinitionsWithRules(database) {
  const rows = await database.queryRows('SELECT * FROM calculator_definition ORDER BY name COLLATE NOCASE');
  return rows.map((row) => calculatorDefinitionTable.decodeRow(row)).filter(({ruleTable}) => !isEmpty(ruleTable));
}

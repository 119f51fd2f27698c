import {calculatorDefinitionTable} from '../../database/referenceTables';
import {useReferenceQuery} from '../../state/useReferenceQuery';

async function findCalculatorDefinition(database, calculatorId) {
  const [row] = await database.queryRows('SELECT * FROM calculator_definition WHERE id = ?', [calculatorId]);
  return row ? calculatorDefinitionTable.decodeRow(row) : null;
}

/** A query whose data is the stored definition, or null. */
export function useCalculatorDefinition(calculatorId) {
  return useReferenceQuery(['calculatorDefinition', calculatorId], (database) =>
    findCalculatorDefinition(database, calculatorId),
  );
}

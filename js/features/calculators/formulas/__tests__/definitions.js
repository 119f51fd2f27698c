import fs from 'node:fs';
import path from 'node:path';
import {calculateResult} from '..';

const DEFINITIONS_DIRECTORY = path.join(__dirname, '../../../../../content/calculators');

export function readDefinition(calculatorId) {
  return JSON.parse(fs.readFileSync(path.join(DEFINITIONS_DIRECTORY, `${calculatorId}.json`), 'utf8'));
}

/** The calculators that use the generic form. Dry eye has its own screens and tests. */
export const FORM_CALCULATOR_IDS = fs
  .readdirSync(DEFINITIONS_DIRECTORY)
  .map((fileName) => path.basename(fileName, '.json'))
  .filter((calculatorId) => calculatorId !== 'dryEye');

/** Returns a function that runs a bundled calculator on `defaultInputs` merged with its argument. */
export function createCalculator(calculatorId, defaultInputs = {}) {
  const definition = readDefinition(calculatorId);
  return (inputs) => calculateResult(definition, {...defaultInputs, ...inputs});
}

export function createRejection(field, code) {
  return {errors: [{field, code}]};
}

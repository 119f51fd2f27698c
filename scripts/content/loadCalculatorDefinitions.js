import path from 'node:path';
import {Validator} from '@cfworker/json-schema';
import {z} from 'zod';
import {listFiles, parseAt, readDataFile} from './sourceFiles.js';

const text = z.string().min(1);

const definitionSchema = z.strictObject({
  id: text,
  name: text,
  summary: text,
  aliases: z.array(text),
  version: z.int().positive(),
  sourceNote: text,
  details: z.looseObject({}),
  inputsSchema: z.array(z.looseObject({key: text, type: text})).min(1),
  ruleTable: z.looseObject({}),
  ruleTableSchema: z.looseObject({}),
});

function parseDefinition(record) {
  const definition = definitionSchema.parse(record);
  const {errors} = new Validator(definition.ruleTableSchema, {defaultDraft: '2020-12'}).validate(definition.ruleTable);
  if (errors.length > 0) {
    const {instanceLocation, error} = errors.at(-1);
    throw new Error(`ruleTable does not match ruleTableSchema at ${instanceLocation}: ${error}`);
  }
  return definition;
}

export function loadCalculatorDefinitions(contentDirectory) {
  return listFiles(path.join(contentDirectory, 'calculators'), ['.json']).map((filePath) => {
    const record = readDataFile(filePath);
    return parseAt(filePath, () => parseDefinition(record));
  });
}

import {defineTable} from './defineTable';

export const contentItemTable = defineTable('content_item', {
  id: 'plain',
  kind: 'plain',
  title: 'plain',
  summary: 'plain',
  aliases: 'json',
  tags: 'json',
  mediaKeys: 'json',
  details: 'json',
  patientFacing: 'boolean',
  reviewStatus: 'plain',
  version: 'plain',
  updatedAt: 'plain',
  bodyMd: 'plain',
});

export const ddxRuleTable = defineTable('ddx_rule', {
  id: 'plain',
  conditionId: 'plain',
  findings: 'json',
  weight: 'plain',
});

export const codeTable = defineTable('code', {
  id: 'plain',
  system: 'plain',
  code: 'plain',
  title: 'plain',
  parentCode: 'plain',
  billable: 'boolean',
  aliases: 'json',
  release: 'plain',
});

export const codeMapTable = defineTable('code_map', {
  id: 'plain',
  icd9: 'plain',
  icd10: 'plain',
  flag: 'plain',
  scenario: 'plain',
  choiceList: 'plain',
});

export const calculatorDefinitionTable = defineTable('calculator_definition', {
  id: 'plain',
  name: 'plain',
  summary: 'plain',
  aliases: 'json',
  version: 'plain',
  sourceNote: 'plain',
  details: 'json',
  inputsSchema: 'json',
  ruleTable: 'json',
  ruleTableSchema: 'json',
});

/** The table of each collection in a snapshot or sync page. */
export const referenceTables = {
  contentItems: contentItemTable,
  ddxRules: ddxRuleTable,
  codes: codeTable,
  codeMaps: codeMapTable,
  calculatorDefs: calculatorDefinitionTable,
};

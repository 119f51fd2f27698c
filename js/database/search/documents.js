import {createCalculatorTargetId} from '../targetIds';
import {isEyeCode} from './eyeCodes';

// What patients call each cap color.
const CAP_COLOR_NAMES = {
  tan: ['tan', 'brown', 'beige'],
  gray: ['gray', 'silver'],
  oliveGreen: ['olive green', 'olive', 'green'],
  darkGreen: ['dark green', 'green'],
  lightGreen: ['light green', 'mint', 'green'],
  darkBlue: ['dark blue', 'navy', 'blue'],
  purple: ['purple', 'violet', 'lavender'],
  turquoise: ['turquoise', 'teal', 'aqua'],
};

/** Returns every name of item other than its title. */
export function listItemAliases({aliases, details: {brands = [], capColor}}) {
  const colorNames = capColor ? (CAP_COLOR_NAMES[capColor] ?? [capColor]) : [];
  return [...aliases, ...brands, ...colorNames.flatMap((name) => [`${name} cap`, `${name} top`])];
}

function createItemDocument(item) {
  const {kind, title, summary, tags, bodyMd, details} = item;
  const {labels = [], letters = [], drugClass, modality} = details;
  return {
    partition: kind,
    title,
    aliases: listItemAliases(item),
    summary: [summary, kind, drugClass, modality, ...labels.map(({text}) => text)].join(' '),
    body: [
      ...tags,
      // Link addresses are not text.
      bodyMd.replace(/\]\([^)]*\)/g, ' '),
      ...labels.map(({description}) => description),
      ...letters.map(({text}) => text),
    ].join(' '),
  };
}

function createCalculatorDocument({name, aliases, summary, sourceNote}) {
  return {partition: 'calculator', title: name, aliases, summary: `${summary} calculator`, body: sourceNote};
}

function createCodeDocument(row) {
  const partition = row.system + (isEyeCode(row) ? 'Eye' : 'Other');
  // The label repeats the code, so that a query can mix it with words: "h40 left".
  return {partition, title: row.code, aliases: row.aliases, label: `${row.title} ${row.code}`};
}

/** Each searchable collection's documents: {partition, title, aliases}, with a label or else a summary and body. */
export const searchableCollections = {
  contentItems: {getTargetId: (id) => id, createDocument: createItemDocument},
  calculatorDefs: {getTargetId: createCalculatorTargetId, createDocument: createCalculatorDocument},
  codes: {getTargetId: (id) => id, createDocument: createCodeDocument},
};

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
    titles: [title],
    aliases: listItemAliases(item),
    summary: [summary, kind, drugClass, modality, ...tags, ...labels.map(({text}) => text)].join(' '),
    body: [
      // Link addresses are not text.
      bodyMd.replace(/\]\([^)]*\)/g, ' '),
      ...labels.map(({description}) => description),
      ...letters.map(({text}) => text),
    ].join(' '),
  };
}

function createCalculatorDocument({name, aliases, summary, sourceNote}) {
  return {partition: 'calculator', titles: [name], aliases, summary: `${summary} calculator`, body: sourceNote};
}

function createCodeDocument(row) {
  const partition = row.system + (isEyeCode(row) ? 'Eye' : 'Other');
  // The second title lets a query mix the code with words: "h40 left".
  return {partition, titles: [row.code, `${row.title} ${row.code}`], aliases: row.aliases};
}

/** How the rows of each searchable collection become documents: {partition, titles, aliases, summary?, body?}. */
export const searchableCollections = {
  contentItems: {getTargetId: (id) => id, createDocument: createItemDocument},
  calculatorDefs: {getTargetId: createCalculatorTargetId, createDocument: createCalculatorDocument},
  codes: {getTargetId: (id) => id, createDocument: createCodeDocument},
};

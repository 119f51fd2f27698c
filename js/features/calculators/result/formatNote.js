import {t} from 'i18next';
import {describeInputs} from './describeInputs';

const formatRows = (rows) => rows.map(({label, value}) => `${label}: ${value}`);

/** Returns the last lines of a chart note: the rule source and version, and the disclaimer. */
function formatNoteFooter(definition, version) {
  return `${t('calculators.note.source', {source: definition.details.sourceLabel, version})}\n${t('calculators.disclaimer')}.`;
}

/** Returns a plain-text chart note: the result first, then its cautions and inputs. */
export function formatNote({definition, version = definition.version, inputs, presentation}) {
  const {headline, summary, rows, advice, warnings} = presentation;
  const paragraphs = [
    [`${definition.name}: ${headline}`, summary, ...formatRows(rows)],
    [...advice, ...warnings.map((warning) => t('calculators.note.caution', {warning}))],
    [t('calculators.note.inputs'), ...formatRows(describeInputs(definition.inputsSchema, inputs))],
    [formatNoteFooter(definition, version)],
  ];
  const note = paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
  // A record system that drops U+2212 would turn a minus power into a plus.
  return note.replace(/\u2212/g, '-');
}

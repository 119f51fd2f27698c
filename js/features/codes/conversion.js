import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import {normalizeCode} from './codeFormat';
import {findCode, listChildCodes, listCodeMaps} from './codeRepository';
import {loadTargets} from './loadTargets';
import {searchCodes} from './searchCodes';
import {groupIntoFamilies} from './targetFamilies';

const listGroups = (targets, key) => Object.values(groupBy(targets, key));

/**
 * Resolves to the conversion of the billable ICD-9 code source:
 * - `targets`: every mapped ICD-10 code with its flag; empty if source has no equivalent.
 * - `alternatives`: {flag, families} of the targets that stand alone, or null.
 * - `scenarios`: for each scenario of a combination, the families of each of its choice lists.
 */
export async function loadConversion(database, source) {
  const codeMaps = (await listCodeMaps(database, source.code)).filter(({flag}) => flag !== 'noMap');
  const targets = await loadTargets(database, codeMaps);
  const [combinedTargets, singleTargets] = partition(targets, {flag: 'combination'});
  const listChoiceLists = (scenarioTargets) =>
    listGroups(scenarioTargets, 'choiceList').map((choices) => groupIntoFamilies(source, choices));
  const families = groupIntoFamilies(source, singleTargets);
  return {
    source,
    targets,
    alternatives: singleTargets.length > 0 ? {flag: singleTargets[0].flag, families} : null,
    scenarios: listGroups(combinedTargets, 'scenario').map(listChoiceLists),
  };
}

/** Resolves text, as typed into Convert, to an outcome whose type is conversion, heading, suggestions or noMatch. */
export async function convertText(database, text) {
  const source = await findCode(database, 'icd9', normalizeCode('icd9', text));
  if (source?.billable) {
    return {type: 'conversion', conversion: await loadConversion(database, source)};
  }
  if (source) {
    return {type: 'heading', source, codes: await listChildCodes(database, source)};
  }
  const {codes} = await searchCodes(database, 'icd9', text);
  return codes.length > 0
    ? {type: 'suggestions', codes}
    : {type: 'noMatch', icd10Code: await findCode(database, 'icd10', normalizeCode('icd10', text))};
}

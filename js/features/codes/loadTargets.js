import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import {describeChildren, describeEncounter} from './codeAxes';
import {listCodePrefixes} from './codeFormat';
import {findCodesById, listIcd10ChildCodes} from './codeRepository';

// Resolves to the Attribute list of each child of parents, keyed by its code.
async function loadChildAttributes(database, parents) {
  const parentsByCode = keyBy(parents, 'code');
  const siblingLists = groupBy(await listIcd10ChildCodes(database, Object.keys(parentsByCode)), 'parentCode');
  return Object.fromEntries(
    Object.entries(siblingLists).flatMap(([parentCode, siblings]) =>
      describeChildren(parentsByCode[parentCode], siblings).map((attributes, index) => [
        siblings[index].code,
        attributes,
      ]),
    ),
  );
}

/**
 * Resolves to each of codeMaps with `code`, the row of its target (null if that was deleted), and `path`:
 * {code, attributes} for each existing code from the category down to the target.
 */
export async function loadTargets(database, codeMaps) {
  const prefixLists = codeMaps.map(({icd10}) => listCodePrefixes(icd10));
  const prefixIds = uniq(prefixLists.flat()).map((prefix) => `icd10:${prefix}`);
  const codesByCode = keyBy(await findCodesById(database, prefixIds), 'code');
  const paths = prefixLists.map((prefixes) => prefixes.flatMap((prefix) => codesByCode[prefix] ?? []));
  // An encounter is described without its siblings, of which the targets of one code can have thousands.
  const parents = paths.flatMap((path) => path.filter((code) => !describeEncounter(code)).slice(0, -1));
  const attributesByCode = await loadChildAttributes(database, parents);
  return codeMaps.map((codeMap, index) => ({
    ...codeMap,
    code: codesByCode[codeMap.icd10] ?? null,
    path: paths[index].map((code) => ({
      code,
      attributes: describeEncounter(code) ?? attributesByCode[code.code] ?? [],
    })),
  }));
}

import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import {createAttribute, describeChildren, FIXED_VALUES} from './codeAxes';
import {getCategory, loadCandidates} from './codeBuilder';
import {listCodePrefixes} from './codeFormat';
import {findCodesById, listIcd10ChildCodes} from './codeRepository';

const STATED_SIDE_PATTERN = /\b(right|left|bilateral)\b/;
const STATED_DIABETES_TYPE_PATTERN = /\btype I|^Secondary diabetes/;
// "E11.32" names the retinopathy. Macular edema and the eye follow it.
const DIABETES_FAMILY_LENGTH = 6;
const ASSUMABLE_KINDS = ['diabetes', 'eye', 'side'];

/**
 * Resolves to each of codeMaps with `code`, the row of its target (null if that was deleted), and `path`:
 * {code, attributes} for each existing code from the category down to the target.
 */
export async function loadTargets(database, codeMaps) {
  const prefixIds = uniq(codeMaps.flatMap(({icd10}) => listCodePrefixes(icd10))).map((prefix) => `icd10:${prefix}`);
  const codesByCode = keyBy(await findCodesById(database, prefixIds), 'code');
  const siblingLists = groupBy(await listIcd10ChildCodes(database, Object.keys(codesByCode)), 'parentCode');
  const attributesByCode = new Map(
    Object.entries(siblingLists).flatMap(([parentCode, siblings]) =>
      describeChildren(codesByCode[parentCode], siblings).map((attributes, index) => [
        siblings[index].code,
        attributes,
      ]),
    ),
  );
  return codeMaps.map((codeMap) => ({
    ...codeMap,
    code: codesByCode[codeMap.icd10] ?? null,
    path: listCodePrefixes(codeMap.icd10)
      .filter((prefix) => prefix in codesByCode)
      .map((prefix) => ({code: codesByCode[prefix], attributes: attributesByCode.get(prefix) ?? []})),
  }));
}

// The family is the heading above the first choice that ICD-9 cannot express: an eye, a stage or an encounter.
function locateTarget({path}) {
  const choiceIndex = path.findIndex(({attributes}) => attributes.some(({kind}) => kind !== 'type'));
  const {code, title, billable} = path[(choiceIndex > 0 ? choiceIndex : path.length) - 1].code;
  return {
    family: {key: code, codes: [code], label: billable ? code : `${code}–`, title},
    attributes: path.flatMap((step) => step.attributes),
  };
}

function locateDiabetesTarget({icd10, path}) {
  const {code, title} = path.filter((step) => step.code.code.length <= DIABETES_FAMILY_LENGTH).pop().code;
  const category = getCategory(icd10);
  const suffix = code.slice(category.length);
  return {
    family: {
      key: suffix,
      codes: FIXED_VALUES.diabetes.map((diabetesCategory) => diabetesCategory + suffix),
      label: 'E08–E13',
      title: title.replace(path[0].code.title, 'Diabetes mellitus'),
    },
    attributes: [createAttribute('diabetes', category), ...path.flatMap((step) => step.attributes)],
  };
}

// The mapping assumes a value when it offers no other, unless the ICD-9 title states that side.
function listAssumptions(source, targets) {
  const [statedSide] = STATED_SIDE_PATTERN.exec(source.title.toLowerCase()) ?? [];
  const attributes = targets.flatMap((target) => target.attributes);
  return ASSUMABLE_KINDS.flatMap((kind) => {
    const values = uniq(attributes.filter((attribute) => attribute.kind === kind).map(({value}) => value));
    return values.length === 1 && values[0] !== statedSide ? [{reason: `${kind}.${values[0]}`}] : [];
  });
}

function listOutdatedTargets(targets) {
  return targets
    .filter(({code}) => !code?.billable)
    .map(({code, icd10}) => ({reason: code ? 'notBillable' : 'deleted', code: icd10}));
}

/**
 * Groups alternative targets of the ICD-9 code source into {key, label, title, candidates, warnings}[].
 * `candidates` go to the builder, and each warning is {reason, code?}.
 */
export function loadFamilies(database, source, targets) {
  const needsDiabetesType = ({icd10}) =>
    FIXED_VALUES.diabetes.includes(getCategory(icd10)) && !STATED_DIABETES_TYPE_PATTERN.test(source.title);
  const locatedTargets = targets
    .filter(({path}) => path.length > 0)
    .map((target) => ({...target, ...(needsDiabetesType(target) ? locateDiabetesTarget : locateTarget)(target)}));
  return Promise.all(
    Object.values(groupBy(locatedTargets, 'family.key')).map(async (familyTargets) => {
      const {codes, ...family} = familyTargets[0].family;
      return {
        ...family,
        candidates: await loadCandidates(database, codes),
        warnings: [...listOutdatedTargets(familyTargets), ...listAssumptions(source, familyTargets)],
      };
    }),
  );
}

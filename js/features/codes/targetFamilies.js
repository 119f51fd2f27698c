import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import {createAttribute, FIXED_VALUES, hasQualifier} from './codeAxes';
import {getCategory} from './codeFormat';

const STATED_SIDE_PATTERN = /\b(right|left|bilateral)\b/;
const STATED_DIABETES_TYPE_PATTERN = /\btype I|^Secondary diabetes/;
// "E11.32" names the retinopathy. Macular edema and the eye follow it.
const DIABETES_FAMILY_LENGTH = 6;
const ASSUMABLE_KINDS = ['diabetes', 'eye', 'side'];

// The family is the heading above the first qualifier, which ICD-9 cannot express.
function locateTarget({path}) {
  const qualifierIndex = path.findIndex(({attributes}) => hasQualifier(attributes));
  const {code, title, billable} = path[(qualifierIndex > 0 ? qualifierIndex : path.length) - 1].code;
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
 * Groups alternative targets of the ICD-9 code source into {key, codes, label, title, warnings}[].
 * `codes` go to loadCandidates, and each warning is {reason, code?}.
 */
export function groupIntoFamilies(source, targets) {
  const needsDiabetesType = ({icd10}) =>
    FIXED_VALUES.diabetes.includes(getCategory(icd10)) && !STATED_DIABETES_TYPE_PATTERN.test(source.title);
  const locatedTargets = targets
    .filter(({path}) => path.length > 0)
    .map((target) => ({...target, ...(needsDiabetesType(target) ? locateDiabetesTarget : locateTarget)(target)}));
  return Object.values(groupBy(locatedTargets, 'family.key')).map((familyTargets) => ({
    ...familyTargets[0].family,
    warnings: [...listOutdatedTargets(familyTargets), ...listAssumptions(source, familyTargets)],
  }));
}

import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {createAttribute, describeChildren, FIXED_VALUES, hasQualifier} from './codeAxes';
import {getCategory} from './codeFormat';
import {listCodesByPrefix} from './codeRepository';

/** @typedef {{code: object, attributes: import('./codeAxes').Attribute[]}} Candidate A billable code of a family. */

const MAX_BUILDABLE_CODE_COUNT = 100;

function listCandidates(code, childrenByParent, attributes) {
  const children = childrenByParent[code.code];
  if (!children) {
    return code.billable ? [{code, attributes}] : [];
  }
  return describeChildren(code, children).flatMap((childAttributes, index) =>
    listCandidates(children[index], childrenByParent, [...attributes, ...childAttributes]),
  );
}

/** Resolves to the Candidates of one ICD-10 family, or of the same family in several diabetes categories. */
export async function loadCandidates(database, familyCodes) {
  const candidateLists = await Promise.all(
    familyCodes.map(async (familyCode) => {
      const [family, ...descendants] = await listCodesByPrefix(database, 'icd10', familyCode);
      const attributes = familyCodes.length > 1 ? [createAttribute('diabetes', getCategory(familyCode))] : [];
      return family ? listCandidates(family, groupBy(descendants, 'parentCode'), attributes) : [];
    }),
  );
  return candidateLists.flat();
}

/** Returns whether tiles serve better than a list: every code has an eye, a stage or an encounter to choose. */
export function isBuildable(candidates) {
  return (
    candidates.length > 1 &&
    candidates.length <= MAX_BUILDABLE_CODE_COUNT &&
    candidates.every(({attributes}) => hasQualifier(attributes))
  );
}

const getValue = (candidate, axisKey) => candidate.attributes.find((attribute) => attribute.axisKey === axisKey)?.value;

function listValues(candidates, {kind, axisKey}) {
  const values = uniq(candidates.map((candidate) => getValue(candidate, axisKey)));
  return sortBy(values, (value) => FIXED_VALUES[kind]?.indexOf(value) ?? Number(value.startsWith('Unspecified')));
}

function findNextAxis(candidates, visitedAxisKeys) {
  return candidates[0]?.attributes.find(
    ({axisKey}) => !visitedAxisKeys.has(axisKey) && candidates.every((candidate) => getValue(candidate, axisKey)),
  );
}

/**
 * Applies selections, {[axisKey]: value}, and returns the axes to show, {axisKey, kind, values, selectedValue}[],
 * with the billable code once each has a selection. A selection that an earlier one rules out is ignored.
 */
export function resolveSelections(candidates, selections) {
  const axes = [];
  const visitedAxisKeys = new Set();
  let remainingCandidates = candidates;
  let axis = findNextAxis(remainingCandidates, visitedAxisKeys);
  while (axis) {
    const {axisKey, kind} = axis;
    // Subtypes depend on the type, so they wait for it.
    if (kind === 'type' && axes.some((earlierAxis) => earlierAxis.kind === 'type' && !earlierAxis.selectedValue)) {
      break;
    }
    const values = listValues(remainingCandidates, axis);
    const selectedValue = values.find((value) => value === selections[axisKey]);
    if (values.length > 1) {
      axes.push({axisKey, kind, values, selectedValue});
    }
    if (selectedValue) {
      remainingCandidates = remainingCandidates.filter((candidate) => getValue(candidate, axisKey) === selectedValue);
    }
    visitedAxisKeys.add(axisKey);
    axis = findNextAxis(remainingCandidates, visitedAxisKeys);
  }
  return {axes, code: remainingCandidates.length === 1 ? remainingCandidates[0].code : null};
}

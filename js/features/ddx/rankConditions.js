import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import {getFinding} from './vocabulary';

/** @typedef {{findingIds: string[], laterality?: string, onset?: string}} Presentation */

const LEADING_MATCH_COUNT = 8;
// The score multiplier for a laterality or onset that no rule of the condition lists.
const COURSE_MISMATCH_FACTOR = 0.5;

// Age and general health add to a match but never create one.
const isPresentingFinding = (findingId) => getFinding(findingId).groupId !== 'background';

const isEmergency = ({condition}) => condition.details.urgency === 'emergency';

/**
 * Returns {condition, weights, evidence} for each condition that has rules. Both maps are keyed by finding identifier.
 * Evidence is the weight times the finding's specificity, which falls as more conditions list the finding.
 */
export function createProfiles(rules, conditions) {
  // In ascending order, so that a finding in several rules of a condition keeps its highest weight.
  const rulesByConditionId = groupBy(orderBy(rules, 'weight'), 'conditionId');
  const listWeights = ({findings, weight}) => findings.map((findingId) => [findingId, weight]);
  const profiles = conditions
    .filter(({id}) => rulesByConditionId[id])
    .map((condition) => ({condition, weights: new Map(rulesByConditionId[condition.id].flatMap(listWeights))}));
  const conditionCounts = countBy(profiles.flatMap(({weights}) => [...weights.keys()]));
  const getSpecificity = (findingId) => Math.log(1 + profiles.length / conditionCounts[findingId]);

  return profiles.map(({condition, weights}) => {
    const findingIds = [...weights.keys()].filter(getFinding);
    return {condition, weights, evidence: new Map(findingIds.map((id) => [id, weights.get(id) * getSpecificity(id)]))};
  });
}

function getCourseFactor(weights, courseId) {
  return courseId ? COURSE_MISMATCH_FACTOR + (1 - COURSE_MISMATCH_FACTOR) * (weights.get(courseId) ?? 0) : 1;
}

function findNextFindingId(evidence, findingIds) {
  const knownIds = findingIds.flatMap((id) => [id, getFinding(id).broaderId]);
  const candidateIds = [...evidence.keys()].filter((id) => isPresentingFinding(id) && !knownIds.includes(id));
  return maxBy(candidateIds, (id) => evidence.get(id));
}

function matchProfile({condition, weights, evidence}, {findingIds, laterality, onset}) {
  const matchedFindingIds = findingIds.filter((id) => evidence.has(id));
  const coverage = matchedFindingIds.length / findingIds.length;
  const courseFactor = getCourseFactor(weights, laterality) * getCourseFactor(weights, onset);
  return {
    condition,
    matchedFindingIds,
    atypicalCourseIds: [laterality, onset].filter((courseId) => courseId && !weights.has(courseId)),
    nextFindingId: findNextFindingId(evidence, findingIds),
    score: sumBy(matchedFindingIds, (id) => evidence.get(id)) * coverage * courseFactor,
  };
}

/**
 * Returns the matching conditions, best first. A score orders the list and is not a probability.
 *
 * @param {Presentation} presentation
 */
export function rankConditions(profiles, presentation) {
  const matches = profiles
    .map((profile) => matchProfile(profile, presentation))
    .filter(({matchedFindingIds}) => matchedFindingIds.some(isPresentingFinding));
  return orderBy(matches, ['score', isEmergency], ['desc', 'desc']);
}

/** Shortens ranked matches to the leading ones and every emergency that ranks below them. */
export function shortenMatches(matches) {
  const leadingMatches = matches.slice(0, LEADING_MATCH_COUNT);
  const otherEmergencies = matches.slice(LEADING_MATCH_COUNT).filter(isEmergency);
  return {leadingMatches, otherEmergencies};
}

import path from 'node:path';
import round from 'lodash/round.js';
import {z} from 'zod';
import {listFiles, parseAt, readDataFile} from './sourceFiles.js';

const TIER_WEIGHTS = {hallmark: 1, typical: 0.6, occasional: 0.3};
const COURSE_WEIGHTS = {usualCourse: 1, possibleCourse: 0.5};
const FREQUENCY_FACTORS = {common: 1, uncommon: 0.85, rare: 0.7};
// A finding implies its broader finding, which is never a hallmark unless it is listed as one.
const BROADER_TIERS = {hallmark: 'typical', typical: 'typical', occasional: 'occasional'};

function createIdListSchema(ids) {
  return z.array(z.enum(ids, {error: ({input}) => `"${input}" is not in the vocabulary`})).default([]);
}

function hasDistinctFindings({frequency, ...lists}) {
  const findingIds = Object.values(lists).flat();
  return new Set(findingIds).size === findingIds.length;
}

function createProfileSchema(findingIds, courseIds) {
  const findingList = createIdListSchema(findingIds);
  const courseList = createIdListSchema(courseIds);
  return z
    .strictObject({
      frequency: z.enum(Object.keys(FREQUENCY_FACTORS)),
      usualCourse: courseList,
      possibleCourse: courseList,
      hallmark: findingList,
      typical: findingList,
      occasional: findingList,
    })
    .refine(hasDistinctFindings, 'a finding is listed more than once');
}

function addBroaderFindings(profile, broaderIds) {
  const expandedProfile = {...profile};
  const listedIds = new Set(Object.keys(TIER_WEIGHTS).flatMap((tier) => profile[tier]));
  for (const [tier, broaderTier] of Object.entries(BROADER_TIERS)) {
    for (const broaderId of profile[tier].map((findingId) => broaderIds.get(findingId))) {
      if (broaderId && !listedIds.has(broaderId)) {
        listedIds.add(broaderId);
        expandedProfile[broaderTier] = [...expandedProfile[broaderTier], broaderId];
      }
    }
  }
  return expandedProfile;
}

function createRules(conditionId, profile) {
  const frequencyFactor = FREQUENCY_FACTORS[profile.frequency];
  return [
    ...Object.entries(TIER_WEIGHTS).map(([key, weight]) => [key, round(weight * frequencyFactor, 3)]),
    ...Object.entries(COURSE_WEIGHTS),
  ]
    .map(([key, weight]) => ({id: `${conditionId}:${key}`, conditionId, findings: profile[key], weight}))
    .filter(({findings}) => findings.length > 0);
}

/** Expands the condition profiles in ddx/rules to DdxRule rows. Throws for a finding outside ddx/vocabulary.json. */
export function loadDdxRules(contentDirectory) {
  const {groups, lateralities, onsets} = readDataFile(path.join(contentDirectory, 'ddx', 'vocabulary.json'));
  const broaderIds = new Map(groups.flatMap(({findings}) => findings.map(({id, broaderId}) => [id, broaderId])));
  const profileSchema = createProfileSchema([...broaderIds.keys()], [...lateralities, ...onsets]);
  // The second parse validates the broader findings.
  const parseProfile = (record) => profileSchema.parse(addBroaderFindings(profileSchema.parse(record), broaderIds));

  return listFiles(path.join(contentDirectory, 'ddx', 'rules'), ['.yaml']).flatMap((filePath) =>
    Object.entries(readDataFile(filePath)).flatMap(([conditionId, record]) =>
      parseAt(`${filePath} (${conditionId})`, () => createRules(conditionId, parseProfile(record))),
    ),
  );
}

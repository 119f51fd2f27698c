import times from 'lodash/times';
import {createProfiles, rankConditions, shortenMatches} from '../rankConditions';

function rankFixtures(fixtures, presentation) {
  const rules = fixtures.map(({id, findings, weight = 1}) => ({id, conditionId: id, findings, weight}));
  const conditions = fixtures.map(({id, urgency = 'routine'}) => ({id, details: {urgency}}));
  return rankConditions(createProfiles(rules, conditions), presentation);
}

const listIds = (matches) => matches.map(({condition}) => condition.id);

test('a specific finding counts for more than a common one', () => {
  const fixtures = [
    {id: 'a', findings: ['red-eye']},
    {id: 'b', findings: ['red-eye']},
    {id: 'c', findings: ['dendrite']},
  ];

  expect(listIds(rankFixtures(fixtures, {findingIds: ['red-eye', 'dendrite']}))).toEqual(['c', 'a', 'b']);
});

test('an atypical laterality lowers a match and is reported', () => {
  const fixtures = [
    {id: 'a', findings: ['pain', 'unilateral']},
    {id: 'b', findings: ['pain', 'bilateral']},
  ];

  expect(rankFixtures(fixtures, {findingIds: ['pain'], laterality: 'bilateral'})).toMatchObject([
    {condition: {id: 'b'}, atypicalCourseIds: []},
    {condition: {id: 'a'}, atypicalCourseIds: ['bilateral']},
  ]);
});

test('age and onset alone match nothing', () => {
  const fixtures = [{id: 'a', findings: ['pain', 'over-50', 'sudden']}];

  expect(rankFixtures(fixtures, {findingIds: ['over-50'], onset: 'sudden'})).toEqual([]);
});

test('the next finding is the most specific one that is not selected', () => {
  const fixtures = [
    {id: 'a', findings: ['halos', 'pain', 'narrow-angle']},
    {id: 'b', findings: ['pain']},
  ];

  expect(rankFixtures(fixtures, {findingIds: ['halos']})[0].nextFindingId).toBe('narrow-angle');
});

test.each([
  ['implied by a selected finding', 'pain'],
  ['outside the vocabulary', 'finding-from-a-newer-server'],
])('the next finding is never one %s', (_description, findingId) => {
  const fixtures = [{id: 'a', findings: ['severe-pain', findingId]}];

  expect(rankFixtures(fixtures, {findingIds: ['severe-pain']})[0].nextFindingId).toBeUndefined();
});

test('an emergency ranks first among equal scores', () => {
  const fixtures = [
    {id: 'a', findings: ['pain']},
    {id: 'b', findings: ['pain'], urgency: 'emergency'},
  ];

  expect(listIds(rankFixtures(fixtures, {findingIds: ['pain']}))).toEqual(['b', 'a']);
});

test('a shortened list keeps an emergency that ranks last', () => {
  const fixtures = [
    ...times(20, (index) => ({id: `routine-${index}`, findings: ['pain']})),
    {id: 'emergency', findings: ['pain'], weight: 0.1, urgency: 'emergency'},
  ];

  const {leadingMatches, otherEmergencies} = shortenMatches(rankFixtures(fixtures, {findingIds: ['pain']}));

  expect(leadingMatches).toHaveLength(8);
  expect(listIds(otherEmergencies)).toEqual(['emergency']);
});

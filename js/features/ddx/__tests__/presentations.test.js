import snapshot from '../../../../content/dist/snapshot.json';
import {createProfiles, rankConditions} from '../rankConditions';
import {FINDINGS} from '../vocabulary';
import additionalPresentations from './additionalPresentations.json';
import textbookPresentations from './textbookPresentations.json';

const conditions = snapshot.contentItems.filter(({kind}) => kind === 'wiki');
const profiles = createProfiles(snapshot.ddxRules, conditions);

test.each([...textbookPresentations, ...additionalPresentations])(
  'ranks $conditionId in the top three',
  ({conditionId, ...presentation}) => {
    const topMatches = rankConditions(profiles, presentation).slice(0, 3);

    expect(topMatches.map(({condition}) => condition.id)).toContain(conditionId);
  },
);

test('every condition has rules', () => {
  expect(profiles.map(({condition}) => condition.id)).toEqual(conditions.map(({id}) => id));
});

test('every finding is listed by a condition', () => {
  expect(FINDINGS.filter(({id}) => !profiles.some(({weights}) => weights.has(id)))).toEqual([]);
});

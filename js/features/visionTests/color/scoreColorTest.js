import {PLATES} from './plates';

const RULES_BY_PLATE_COUNT = {
  16: {maxNormalErrors: 1, minDefectErrors: 4, minTypeMatches: 2},
  24: {maxNormalErrors: 2, minDefectErrors: 5, minTypeMatches: 3},
};
const MIN_BLUE_YELLOW_ERRORS = 2;

function countTypeMatches(responses, type) {
  return responses.filter(({group, answer, pairNames, response}) => {
    const visibleDigit = answer[pairNames.findIndex((pairName) => pairName !== type)];
    return group === 'classification' && response === visibleDigit;
  }).length;
}

function scoreResponses(responses) {
  return {score: responses.filter(({answer, response}) => response === answer).length, total: responses.length};
}

const scoreGroup = (responses, groupName) => scoreResponses(responses.filter(({group}) => group === groupName));

function interpretResponses(responses) {
  const {maxNormalErrors, minDefectErrors, minTypeMatches} = RULES_BY_PLATE_COUNT[responses.length];
  function countErrors(groupName) {
    const {score, total} = scoreGroup(responses, groupName);
    return total - score;
  }
  if (countErrors('demonstration') + countErrors('control') > 0) {
    return 'unreliable';
  }
  const hasRedGreenDefect = countErrors('redGreen') >= minDefectErrors;
  if (countErrors('blueYellow') >= MIN_BLUE_YELLOW_ERRORS) {
    return hasRedGreenDefect ? 'bothAxes' : 'blueYellow';
  }
  if (hasRedGreenDefect) {
    return ['protan', 'deutan'].find((type) => countTypeMatches(responses, type) >= minTypeMatches) ?? 'redGreen';
  }
  return countErrors('redGreen') > maxNormalErrors ? 'inconclusive' : 'normal';
}

/** Scores `answers`, one string for each of the first 16 or all 24 plates. */
export function scoreColorTest({answers}) {
  const responses = answers.map((response, index) => ({...PLATES[index], response}));
  return {
    ...scoreResponses(responses),
    finding: interpretResponses(responses),
    redGreen: scoreGroup(responses, 'redGreen'),
    blueYellow: scoreGroup(responses, 'blueYellow'),
    classification: scoreGroup(responses, 'classification'),
  };
}

import {NOTHING_SEEN, PLATES} from '../color/plates';
import {scoreColorTest} from '../color/scoreColorTest';

const RED_GREEN_DEFECT = [2, 3, 4, 5, 6];

function scoreRun(plateCount, missedNumbers, answersByNumber = {}) {
  const answers = PLATES.slice(0, plateCount).map(({number, answer}) =>
    missedNumbers.includes(number) ? NOTHING_SEEN : (answersByNumber[number] ?? answer),
  );
  return scoreColorTest({answers});
}

test.each([
  [16, 10, 2],
  [24, 14, 4],
])('%i correct answers give a full score', (total, redGreenTotal, blueYellowTotal) => {
  expect(scoreRun(total, [])).toMatchObject({
    score: total,
    total,
    finding: 'normal',
    redGreen: {total: redGreenTotal},
    blueYellow: {total: blueYellowTotal},
  });
});

test('one digit of a two-digit number is an error', () => {
  expect(scoreRun(16, [], {3: '5'}).score).toBe(15);
});

test.each([
  [16, [2], 'normal'],
  [16, [2, 3], 'inconclusive'],
  [16, [2, 3, 4], 'inconclusive'],
  [16, [2, 3, 4, 5], 'redGreen'],
  [24, [2, 3], 'normal'],
  [24, [2, 3, 4], 'inconclusive'],
  [24, [2, 3, 4, 5], 'inconclusive'],
  [24, RED_GREEN_DEFECT, 'redGreen'],
  [16, [13], 'normal'],
  [24, [13, 22], 'blueYellow'],
  [16, [...RED_GREEN_DEFECT, 13, 14], 'bothAxes'],
  [16, [1], 'unreliable'],
])('of %i plates, missing %j is %s', (plateCount, missedNumbers, expectedFinding) => {
  expect(scoreRun(plateCount, missedNumbers).finding).toBe(expectedFinding);
});

test('a number on the control plate makes the run unreliable', () => {
  expect(scoreRun(16, [], {7: '0'}).finding).toBe('unreliable');
});

test.each([
  [16, {15: '4', 16: '7'}, 'protan'],
  [16, {15: '2', 16: '5'}, 'deutan'],
  [16, {15: '4', 16: '5'}, 'redGreen'],
  [24, {15: '4', 23: '5', 24: '6'}, 'protan'],
  [24, {15: '2', 23: '9', 24: '2'}, 'deutan'],
  [24, {15: '2', 16: '5'}, 'redGreen'],
])('of %i plates, a red-green defect with the answers %j is %s', (plateCount, answersByNumber, expectedFinding) => {
  expect(scoreRun(plateCount, RED_GREEN_DEFECT, answersByNumber).finding).toBe(expectedFinding);
});

test('no type is named when the red-green plates were passed', () => {
  expect(scoreRun(16, [], {15: '4', 16: '7'}).finding).toBe('normal');
});

import times from 'lodash/times';
import {createQuiz} from '../quiz/createQuiz';
import {buildPlate} from './buildPlate';

const fundusPlates = times(20, (index) => buildPlate(`Fundus ${index}`));

function listChoiceTitles(plate, otherPlates) {
  const [{choices}] = createQuiz({plates: [plate], allPlates: [plate, ...otherPlates], missedIds: []});
  return choices.map(({title}) => title).sort();
}

test('asks about ten different plates', () => {
  const questions = createQuiz({plates: fundusPlates, allPlates: fundusPlates, missedIds: []});

  expect(new Set(questions.map(({plate}) => plate.id)).size).toBe(10);
});

test('asks about a missed plate first', () => {
  const [{plate}] = createQuiz({plates: fundusPlates, allPlates: fundusPlates, missedIds: ['fundus-17']});

  expect(plate.id).toBe('fundus-17');
});

test('offers the answer and its look-alikes', () => {
  const plate = buildPlate('Answer', {lookAlikeIds: ['fundus-1', 'fundus-2', 'fundus-3']});

  expect(listChoiceTitles(plate, fundusPlates)).toEqual(['Answer', 'Fundus 1', 'Fundus 2', 'Fundus 3']);
});

test('fills the remaining choices from the same modality', () => {
  const [plate, ...scans] = times(4, (index) => buildPlate(`Scan ${index}`, {modality: 'oct'}));

  expect(listChoiceTitles(plate, [...fundusPlates, ...scans])).toEqual(['Scan 0', 'Scan 1', 'Scan 2', 'Scan 3']);
});

test('does not offer a sign that the plate also shows', () => {
  const plate = buildPlate('Keratic precipitates', {labels: [{text: 'Ciliary flush'}]});

  expect(listChoiceTitles(plate, [buildPlate('Ciliary flush')])).toEqual(['Keratic precipitates']);
});

test('does not offer the same title twice', () => {
  expect(listChoiceTitles(buildPlate('Drusen'), [{...buildPlate('Drusen'), id: 'oct-drusen'}])).toEqual(['Drusen']);
});

test('does not offer a variant of the answer', () => {
  expect(listChoiceTitles(buildPlate('Normal eye'), [buildPlate('Normal eye with a dark iris')])).toEqual([
    'Normal eye',
  ]);
});

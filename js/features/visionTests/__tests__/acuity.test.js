import '../../../locales';
import {calculateOptotypeHeightMm, createChart, layOutLine} from '../acuity/chart';
import {applyAnswers} from '../acuity/scoreAcuityTest';
import {createHistoryFields} from '../presentRun';

const createDisplay = (pixelsPerInch) => ({unitsPerMm: pixelsPerInch / 25.4 / 3, pixelRatio: 3});

/** Answers correctCounts[index] optotypes correctly on each line that the test shows, and returns the result. */
function runTest(correctCounts, {chartType = 'letters', pixelsPerInch = 460, lowVisionGrade} = {}) {
  const chart = createChart(chartType, createDisplay(pixelsPerInch));
  const answers = [];
  for (const correctCount of correctCounts) {
    const {symbols} = applyAnswers(chart, chartType, answers).currentLine;
    answers.push(...symbols.map((symbol, index) => (index < correctCount ? symbol : null)));
  }
  const {lines, currentLine} = applyAnswers(chart, chartType, answers);
  expect(currentLine).toBeUndefined();
  return createHistoryFields('acuity', {eye: 'OD', chartType, lines, lowVisionGrade}).result;
}

test.each([
  [1.3, 11.609],
  [1.0, 5.818],
  [0.5, 1.84],
  [0.3, 1.161],
  [0.0, 0.582],
])('an optotype of logMAR %p is %p mm high', (logMar, expectedHeightMm) => {
  expect(calculateOptotypeHeightMm(logMar)).toBeCloseTo(expectedHeightMm, 3);
});

test.each([
  [264, 0.3],
  [326, 0.2],
  [400, 0.1],
  [460, 0],
])('at %i pixels per inch the smallest line is logMAR %p', (pixelsPerInch, expectedLogMar) => {
  expect(createChart('letters', createDisplay(pixelsPerInch)).at(-1).logMar).toBe(expectedLogMar);
});

test('optotypes are one optotype apart', () => {
  const positions = layOutLine({symbols: [...'CDHKN'], currentIndex: 0, size: 10, width: 100});

  expect(positions.map(({left}) => left)).toEqual([5, 25, 45, 65, 85]);
});

test('a line that does not fit shows only its current optotype', () => {
  const positions = layOutLine({symbols: [...'CDHKN'], currentIndex: 2, size: 20, width: 100});

  expect(positions).toEqual([{symbol: 'H', left: 40, isCurrent: true}]);
});

test('the result is the last line with three correct letters', () => {
  expect(runTest([5, 5, 5, 5, 5, 5, 5, 3, 2]).headline).toBe('OD 20/40 · logMAR 0.3 · J3');
});

test('each letter is worth 0.02 logMAR', () => {
  expect(runTest([5, 5, 4, 2])).toMatchObject({logMar: 0.8, letterLogMar: 0.78});
});

test('a tumbling E line needs four correct answers', () => {
  expect(runTest([4, 3], {chartType: 'tumblingE'}).logMar).toBe(1);
});

test('reading every line of a dense display gives 20/20', () => {
  expect(runTest(Array(11).fill(5))).toMatchObject({letterLogMar: 0, headline: 'OD 20/20 · logMAR 0.0 · J1+'});
});

test('reading every line of a coarse display reports the screen limit', () => {
  expect(runTest(Array(9).fill(5), {pixelsPerInch: 326}).headline).toBe('OD 20/32 or better · Screen limit');
});

test('failing the first line shows 20/400 and then stops', () => {
  expect(runTest([2, 5])).toMatchObject({logMar: 1.3, letterLogMar: null, isScreenLimited: false});
});

test('failing 20/400 reports the low-vision grade', () => {
  expect(runTest([0, 2], {lowVisionGrade: 'HM'})).toMatchObject({
    logMar: null,
    headline: 'OD HM · Largest line not read',
  });
});

import chunk from 'lodash/chunk';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import {CHART_LINES, OPTOTYPES_PER_LINE} from './chart';

const START_LINE_INDEX = 1;
const START_LOG_MAR = CHART_LINES[START_LINE_INDEX].logMar;
const BEST_LOG_MAR = CHART_LINES.at(-1).logMar;
const OPTOTYPES_PER_LOG_UNIT = 50;
// Guessing among four directions passes 10.4% of lines at 3 of 5, and 1.6% at 4 of 5.
const MIN_CORRECT_COUNTS = {letters: 3, tumblingE: 4};

export const countCorrect = ({symbols, answers}) => symbols.filter((symbol, index) => symbol === answers[index]).length;

export const isLinePassed = (line, chartType) => countCorrect(line) >= MIN_CORRECT_COUNTS[chartType];

function findNextLineIndex(lineIndex, isPassed) {
  if (lineIndex === START_LINE_INDEX && !isPassed) {
    return 0;
  }
  return lineIndex >= START_LINE_INDEX && isPassed ? lineIndex + 1 : -1;
}

/**
 * Applies the stopping rule to `answers`, one for each optotype shown so far. Returns the completed `lines` with their
 * answers, and `currentLine`, which is undefined once the test has stopped.
 */
export function applyAnswers(chart, chartType, answers) {
  const lines = [];
  let lineIndex = START_LINE_INDEX;
  for (const lineAnswers of chunk(answers, OPTOTYPES_PER_LINE).filter(({length}) => length === OPTOTYPES_PER_LINE)) {
    const line = {...chart[lineIndex], answers: lineAnswers};
    lines.push(line);
    lineIndex = findNextLineIndex(lineIndex, isLinePassed(line, chartType));
  }
  return {lines, currentLine: chart[lineIndex]};
}

/** `logMar` is the smallest line passed, or null. `letterLogMar` credits each optotype read from the start line on. */
export function scoreAcuityTest({chartType, lines}) {
  const passedLines = lines.filter((line) => isLinePassed(line, chartType));
  const logMar = minBy(passedLines, 'logMar')?.logMar ?? null;
  const unreadCount = START_LOG_MAR * OPTOTYPES_PER_LOG_UNIT + OPTOTYPES_PER_LINE - sumBy(lines, countCorrect);
  return {
    logMar,
    letterLogMar: isLinePassed(lines[0], chartType) ? unreadCount / OPTOTYPES_PER_LOG_UNIT : null,
    isScreenLimited: passedLines.length === lines.length && logMar > BEST_LOG_MAR,
  };
}

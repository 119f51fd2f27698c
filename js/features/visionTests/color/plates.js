// [group, answer, the color pair of each digit]. The control plate has a ground and no digit.
const PLATE_ROWS = [
  ['demonstration', '27', 'demonstration'],
  ['redGreen', '4', 'redGreenHigh'],
  ['redGreen', '52', 'redGreenHigh'],
  ['redGreen', '9', 'redGreenMedium'],
  ['redGreen', '64', 'redGreenMedium'],
  ['redGreen', '25', 'redGreenLow'],
  ['control', '', 'redGreenMedium'],
  ['redGreen', '79', 'redGreenHigh'],
  ['redGreen', '46', 'redGreenMedium'],
  ['redGreen', '92', 'redGreenLow'],
  ['redGreen', '54', 'redGreenMedium'],
  ['redGreen', '67', 'redGreenLow'],
  ['blueYellow', '49', 'tritan'],
  ['blueYellow', '72', 'tritan'],
  ['classification', '24', 'protan', 'deutan'],
  ['classification', '75', 'deutan', 'protan'],
  ['redGreen', '20', 'redGreenHigh'],
  ['redGreen', '47', 'redGreenMedium'],
  ['redGreen', '59', 'redGreenLow'],
  ['redGreen', '76', 'redGreenLow'],
  ['blueYellow', '94', 'tritan'],
  ['blueYellow', '56', 'tritan'],
  ['classification', '95', 'protan', 'deutan'],
  ['classification', '62', 'deutan', 'protan'],
];

/** The answer "Nothing seen". */
export const NOTHING_SEEN = '';

/** The plates in test order. The short set is the first 16. */
export const PLATES = PLATE_ROWS.map(([group, answer, leftPair, rightPair = leftPair], index) => ({
  number: index + 1,
  group,
  answer,
  pairNames: [leftPair, rightPair],
}));

/** For pictures outside the test, so that they reveal no answer. */
export const SAMPLE_PLATE = {number: 100, answer: '6', pairNames: ['demonstration']};

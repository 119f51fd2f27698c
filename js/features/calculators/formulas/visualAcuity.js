import sortBy from 'lodash/sortBy';
import {roundForComparison, roundTo} from './numbers';
import {rejectField} from './rules';

function convertToLogMar(
  {notation, value, numerator, denominator, letterOffset},
  {logMarPerLetter, lettersAt20Over20},
) {
  switch (notation) {
    case 'snellen':
      return Math.log10(denominator / numerator) - logMarPerLetter * letterOffset;
    case 'decimal':
      return -Math.log10(value);
    case 'etdrs':
      return logMarPerLetter * (lettersAt20Over20 - value);
    default:
      return value;
  }
}

// A tie takes the worse line.
function findNearestLine(chartLines, logMar) {
  const measureDistance = ({feet}) => roundForComparison(Math.abs(Math.log10(feet / 20) - logMar));
  return sortBy(chartLines, [measureDistance, ({feet}) => -feet])[0];
}

export function calculateVisualAcuity(inputs, ruleTable) {
  if (inputs.notation === 'qualitative') {
    return {
      logMar: ruleTable.qualitativeLogMar[inputs.value],
      decimal: null,
      etdrsLetters: null,
      snellenFeet: null,
      snellenMeters: null,
      warnings: ['researchConvention'],
    };
  }
  const exactLogMar = convertToLogMar(inputs, ruleTable);
  const logMar = roundTo(exactLogMar, 2);
  if (logMar < ruleTable.logMarRange.min || logMar > ruleTable.logMarRange.max) {
    return rejectField(inputs.notation === 'snellen' ? 'denominator' : 'value', 'outOfRange');
  }
  const etdrsLetters = roundTo(ruleTable.lettersAt20Over20 - exactLogMar / ruleTable.logMarPerLetter, 0);
  const line = findNearestLine(ruleTable.chartLines, exactLogMar);
  return {
    logMar,
    decimal: roundTo(10 ** -exactLogMar, 3),
    etdrsLetters: etdrsLetters < 0 ? null : etdrsLetters,
    snellenFeet: `20/${line.feet}`,
    snellenMeters: `6/${line.meters}`,
    warnings: [],
  };
}

import sum from 'lodash/sum';
import {findBand, listTrueKeys} from './rules';

const FINDINGS = ['rupture', 'endophthalmitis', 'perforatingInjury', 'retinalDetachment', 'rapd'];

export function calculateOcularTraumaScore(inputs, ruleTable) {
  const acuityPoints = ruleTable.acuityPoints[inputs.acuity];
  const findingPoints = FINDINGS.filter((finding) => inputs[finding]).map(
    (finding) => ruleTable.findingPoints[finding],
  );
  const rawScore = acuityPoints + sum(findingPoints);
  const {category, finalAcuityPercent} = findBand(ruleTable.categories, rawScore);
  return {
    rawScore,
    acuityPoints,
    findingPoints,
    category,
    finalAcuityPercent,
    warnings: listTrueKeys({
      belowPublishedRange: rawScore < ruleTable.minPublishedScore,
      ruptureWithPerforation: inputs.rupture && inputs.perforatingInjury,
    }),
  };
}

import {listTrueKeys} from './rules';

function gradeSeverity(inputs, criteriaCount, ruleTable) {
  if (inputs.opticNeuropathy || inputs.cornealBreakdown) {
    return 'sightThreatening';
  }
  return criteriaCount >= ruleTable.moderateFromCriteria || inputs.dailyLifeImpact ? 'moderateToSevere' : 'mild';
}

export function calculateThyroidEyeDisease(inputs, ruleTable) {
  const {activitySigns, followUpChanges} = inputs;
  const {firstVisit, followUpVisit, severityCriteria} = ruleTable;
  const {casMaximum, activeFrom} = followUpChanges ? followUpVisit : firstVisit;
  const cas = activitySigns.length + (followUpChanges?.length ?? 0);
  const isActive = cas >= activeFrom;
  const criteria = listTrueKeys({
    lidRetraction: inputs.lidRetractionMm >= severityCriteria.lidRetractionFromMm,
    proptosis: inputs.proptosisAboveNormalMm >= severityCriteria.proptosisFromMm,
    softTissue: severityCriteria.softTissueGrades.includes(inputs.softTissue),
    diplopia: severityCriteria.diplopiaGrades.includes(inputs.diplopia),
  });
  const severity = gradeSeverity(inputs, criteria.length, ruleTable);
  return {
    cas,
    casMaximum,
    activeFrom,
    isActive,
    criteria,
    criteriaCount: criteria.length,
    severity,
    warnings: listTrueKeys({
      activeOnSevenItems: !isActive && activitySigns.length >= firstVisit.activeFrom,
      borderlineSeverity: severity === 'mild' && criteria.length > 0,
    }),
  };
}

import sortBy from 'lodash/sortBy';
import {listTrueKeys, rejectField} from './rules';

const QUADRANT_COUNT_KEYS = ['severeHemorrhageQuadrants', 'venousBeadingQuadrants', 'irmaQuadrants'];

function gradeSeverity(inputs, severeCriteriaCount) {
  const {nvd, nve, vitreousOrPreretinalHemorrhage: hasHemorrhage} = inputs;
  const [severity = 'none'] = listTrueKeys({
    highRiskPdr: nvd === 'large' || (hasHemorrhage && (nvd === 'small' || nve === 'large')),
    pdr: nvd !== 'none' || nve !== 'none' || hasHemorrhage || inputs.tractionDetachment !== 'none',
    stablePdr: inputs.treatedPdr,
    severeNpdr: severeCriteriaCount > 0,
    moderateNpdr: inputs.otherLesions || QUADRANT_COUNT_KEYS.some((key) => inputs[key] > 0),
    mildNpdr: inputs.microaneurysms,
  });
  return severity;
}

function selectFollowUp(severity, macularEdema, {followUpMonths, edemaFollowUpMonths}) {
  const intervals = [followUpMonths[severity], edemaFollowUpMonths[macularEdema]]
    .filter(Boolean)
    .map((bounds) => sortBy(bounds));
  return sortBy(intervals, [([, upperBound]) => upperBound, ([lowerBound]) => lowerBound])[0];
}

function listCodeStems(severity, {macularEdema, tractionDetachment}, icd10) {
  if (severity === 'none') {
    return [];
  }
  const {withEdema, withoutEdema} = icd10.stems[severity];
  const tractionStem = icd10.tractionStems[tractionDetachment];
  return macularEdema === 'none' ? [tractionStem ?? withoutEdema] : [withEdema, tractionStem].filter(Boolean);
}

export function calculateDiabeticRetinopathy(inputs, ruleTable) {
  const {icd10, severeFromQuadrants} = ruleTable;
  const severeCriteriaCount = QUADRANT_COUNT_KEYS.filter((key) => inputs[key] >= severeFromQuadrants[key]).length;
  const severity = gradeSeverity(inputs, severeCriteriaCount);
  const hasEdema = inputs.macularEdema !== 'none';
  if (severity === 'none' && hasEdema) {
    return rejectField('macularEdema', 'inconsistent');
  }
  return {
    severity,
    isVerySevere: severity === 'severeNpdr' && severeCriteriaCount >= ruleTable.verySevereFromCriteria,
    followUpMonths: selectFollowUp(severity, inputs.macularEdema, ruleTable),
    isReferralAdvised: hasEdema || ruleTable.referralSeverities.includes(severity),
    icd10Codes: listCodeStems(severity, inputs, icd10).map(
      (stem) => `${icd10.prefixes[inputs.diabetesType]}.${stem}${icd10.eyeDigits[inputs.eye]}`,
    ),
    warnings: listTrueKeys({hemorrhageMayHideVessels: severity === 'pdr' && inputs.vitreousOrPreretinalHemorrhage}),
  };
}

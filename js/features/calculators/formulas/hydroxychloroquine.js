import mean from 'lodash/mean';
import times from 'lodash/times';
import {roundForComparison, roundTo} from './numbers';
import {listTrueKeys} from './rules';

const DAYS_PER_WEEK = 7;

function distributeTablets(tabletsPerWeek) {
  const countTabletsAfter = (dayCount) => Math.ceil((dayCount * tabletsPerWeek) / DAYS_PER_WEEK);
  return times(DAYS_PER_WEEK, (dayIndex) => countTabletsAfter(dayIndex + 1) - countTabletsAfter(dayIndex));
}

function listRiskFactors(inputs, isOverLimit, thresholds) {
  return listTrueKeys({
    dose: isOverLimit,
    duration: inputs.durationYears >= thresholds.durationFromYears,
    renal: inputs.egfr < thresholds.egfrBelow,
    tamoxifen: inputs.tamoxifen,
    macularDisease: inputs.macularDisease,
    olderAgeAtStart: inputs.ageAtStartYears >= thresholds.ageAtStartFromYears,
  });
}

function selectScreening({durationYears, egfr, ageAtStartYears}, riskFactors) {
  if (riskFactors.length > 0) {
    return 'annual';
  }
  return [durationYears, egfr, ageAtStartYears].includes(undefined) ? 'incomplete' : 'mayDefer';
}

export function calculateHydroxychloroquine(inputs, ruleTable) {
  const {limitMgPerKg, ceilingMgPerDay, tabletMg, doseRisks} = ruleTable;
  const maxDailyDoseMg = limitMgPerKg * inputs.weightKg;
  const averageDailyDoseMg = inputs.dailyDoseMg ?? mean(inputs.weeklyDosesMg);
  const doseMgPerKg = roundForComparison(averageDailyDoseMg / inputs.weightKg);
  const isOverLimit = doseMgPerKg > limitMgPerKg;
  const maxWeeklyDoseMg = DAYS_PER_WEEK * Math.min(maxDailyDoseMg, ceilingMgPerDay);
  const tabletsPerWeek = Math.floor(roundForComparison(maxWeeklyDoseMg / tabletMg));
  const doseRisk = doseRisks[doseRisks.filter((risk) => doseMgPerKg > risk.aboveMgPerKg).length];
  const riskFactors = listRiskFactors(inputs, isOverLimit, ruleTable.riskThresholds);
  return {
    maxDailyDoseMg: roundTo(maxDailyDoseMg, 1),
    averageDailyDoseMg: roundTo(averageDailyDoseMg, 1),
    doseMgPerKg: roundTo(doseMgPerKg, 2),
    isOverLimit,
    weightKg: roundTo(inputs.weightKg, 2),
    limitMgPerKg,
    ceilingMgPerDay,
    isCeilingLower: roundForComparison(maxDailyDoseMg) > ceilingMgPerDay,
    tabletMg,
    tabletsPerWeek,
    tabletsByDay: distributeTablets(tabletsPerWeek),
    risk15YearPercent: doseRisk.risk15YearPercent,
    moderateOrSeverePercent: doseRisk.moderateOrSeverePercent,
    riskFactors,
    screening: selectScreening(inputs, riskFactors),
    deferralYears: ruleTable.riskThresholds.durationFromYears,
    warnings: listTrueKeys({above400MgPerDay: roundForComparison(averageDailyDoseMg) > ceilingMgPerDay}),
  };
}

import upperFirst from 'lodash/upperFirst';
import {SeverityLadder} from '../figures/SeverityLadder';
import {TabletCalendar} from '../figures/TabletCalendar';
import {formatNumber} from '../formatNumbers';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

const RETINOPATHY_STEPS = [
  {name: 'none', severities: ['none'], color: 'chartNormal'},
  {name: 'mild', severities: ['mildNpdr'], color: 'chartNormal'},
  {name: 'moderate', severities: ['moderateNpdr'], color: 'chartWarning'},
  {name: 'severe', severities: ['severeNpdr'], color: 'chartSevere'},
  {name: 'proliferative', severities: ['stablePdr', 'pdr', 'highRiskPdr'], color: 'chartSevere'},
];

function getDoseStatus({isOverLimit, warnings}) {
  if (isOverLimit) {
    return {status: 'overLimit', tone: 'error'};
  }
  return warnings.includes('above400MgPerDay') ? {status: 'overCeiling', tone: 'warning'} : {status: 'withinLimit'};
}

export function presentHydroxychloroquine({inputs, result, t}) {
  const {status, tone} = getDoseStatus(result);
  const roundsToLimit = result.isOverLimit && result.doseMgPerKg === result.limitMgPerKg;
  const dose = t(roundsToLimit ? 'doseJustOver' : 'dose', {amount: formatNumber(result.doseMgPerKg, 2)});
  const maximum = t(result.isCeilingLower ? 'maximumWithCeiling' : 'maximum');
  const days = WEEKDAYS.map((weekday, index) => {
    const [label, tabletCount] = [t(`weekdays.${weekday}`), result.tabletsByDay[index]];
    return {label, tabletCount, description: t('dayTablets', {label, count: tabletCount})};
  });
  const riskFactors = upperFirst(result.riskFactors.map((factor) => t(`riskFactors.${factor}`)).join(', '));
  return {
    headline: t(`headlines.${status}`),
    summary: t('summary', {maximum, dose}),
    tone,
    figureTitle: t('figureTitle'),
    figure: <TabletCalendar days={days} caption={t('figureCaption')} />,
    rows: [
      {label: t('rows.screening'), value: t(`screeningIntervals.${result.screening}`)},
      {label: t('rows.riskFactors'), value: riskFactors || t('noRiskFactors')},
      inputs.weightLb && {label: t('rows.weight'), value: t('weight')},
      {label: t('rows.averageDose'), value: t('averageDose')},
      {label: t('rows.tablets'), value: t('tablets')},
      {label: t('rows.risk'), value: `${result.risk15YearPercent}%`},
      {label: t('rows.severeRisk'), value: `${result.moderateOrSeverePercent}%`},
    ],
    advice: [t(`screening.${result.screening}`), t('scheduleAdvice')],
  };
}

export function presentDiabeticRetinopathy({inputs, result, t}) {
  const {severity, followUpMonths, icd10Codes} = result;
  const {macularEdema = 'none'} = inputs;
  const [from, to] = followUpMonths;
  const interval = from === 0 ? t('within', {count: to}) : t('between', {from, to});
  const codes = icd10Codes.join(', ');
  const steps = RETINOPATHY_STEPS.map(({name, color}) => ({label: t(`steps.${name}`), color}));
  const activeIndex = RETINOPATHY_STEPS.findIndex((step) => step.severities.includes(severity));
  return {
    headline: t(`severities.${result.isVerySevere ? 'verySevereNpdr' : severity}`),
    summary: [macularEdema !== 'none' && t(`edema.${macularEdema}`), t('followUp', {interval})]
      .filter(Boolean)
      .join(' · '),
    tone: ['pdr', 'highRiskPdr'].includes(severity) ? 'error' : undefined,
    figureTitle: codes ? t('figureTitleWithCodes', {codes}) : t('figureTitle'),
    figure: <SeverityLadder steps={steps} activeIndex={activeIndex} />,
    rows: [
      {label: t('referral'), value: t(result.isReferralAdvised ? 'referralAdvised' : 'referralNotNeeded')},
      {label: t('code'), value: codes || t('noCode')},
    ],
    advice: [t(`advice.${severity}`)],
  };
}

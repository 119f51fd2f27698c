import upperFirst from 'lodash/upperFirst';
import {SeverityLadder} from '../figures/SeverityLadder';

const THYROID_COLORS = {mild: 'chartNormal', moderateToSevere: 'chartWarning', sightThreatening: 'chartSevere'};
const GROUP_COLORS = {A: 'chartWarning', B: 'chartWarning', C: 'chartWarning', D: 'chartSevere', E: 'chartSevere'};

function createLadder(colorsByStep, activeStep, getLabel) {
  const steps = Object.entries(colorsByStep).map(([step, color]) => ({label: getLabel(step), color}));
  return <SeverityLadder steps={steps} activeIndex={Object.keys(colorsByStep).indexOf(activeStep)} />;
}

export function presentThyroidEyeDisease({result, t}) {
  const {severity, isActive, criteria} = result;
  const isSightThreatening = severity === 'sightThreatening';
  const activity = t(isActive ? 'active' : 'inactive');
  const criteriaNames = upperFirst(criteria.map((criterion) => t(`criteria.${criterion}`)).join(', '));
  return {
    headline: isSightThreatening ? t('severities.sightThreatening') : activity,
    summary: t(`summaries.${severity}`, {activity}),
    tone: isSightThreatening ? 'error' : undefined,
    figureTitle: t('figureTitle'),
    figure: createLadder(THYROID_COLORS, severity, (step) => t(`severities.${step}`)),
    rows: [
      {label: t('rows.score'), value: t('score')},
      {label: t('rows.criteria'), value: criteriaNames || t('noCriteria')},
    ],
    advice: [t(`advice.${severity}`, {context: isActive ? 'active' : undefined})],
  };
}

export function presentRetinoblastoma({result, t}) {
  const {icrbGroup, iircGroup, ajccCategory, chemoreductionSuccessPercent: successPercent} = result;
  return {
    headline: t('headline'),
    summary: t('summary'),
    figureTitle: t('figureTitle'),
    figure: createLadder(GROUP_COLORS, icrbGroup, (group) => group),
    rows: [
      {label: t('rows.icrb'), value: t('group', {group: icrbGroup})},
      {label: t('rows.iirc'), value: t('group', {group: iircGroup})},
      {label: t('rows.ajcc'), value: ajccCategory},
      {label: t('rows.success'), value: successPercent === null ? t('noSuccessRate') : `${successPercent}%`},
    ],
    advice: [t('advice')],
  };
}

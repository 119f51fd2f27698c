import {OutcomeBars} from '../figures/OutcomeBars';
import {formatNumber} from '../formatNumbers';
import {createClassScale} from './createClassScale';

const ACUITY_BANDS = ['nlp', 'lpOrHm', 'from1Over200', 'from20Over200', 'from20Over40'];

export function presentOcularTraumaScore({result, t}) {
  const {rawScore, acuityPoints, findingPoints, finalAcuityPercent} = result;
  const terms = [acuityPoints, ...findingPoints.map(Math.abs)].join(' − ');
  const outcomes = ACUITY_BANDS.map((band, index) => ({
    band,
    label: t(`bars.${band}`),
    percent: finalAcuityPercent[index],
  }));
  return {
    headline: t('headline'),
    summary: t(findingPoints.length > 0 ? 'summaryWithTerms' : 'summary', {score: formatNumber(rawScore), terms}),
    figureTitle: t('figureTitle'),
    figure: <OutcomeBars outcomes={outcomes} />,
    rows: outcomes.map(({band, percent}) => ({label: t(`outcomes.${band}`), value: `${percent}%`})),
    advice: [t('advice')],
  };
}

export function presentRdOgi({result, t}) {
  const {score, maxScore, itemPoints, riskClass, classThresholds} = result;
  return {
    headline: t(`headlines.${riskClass}`),
    summary: t('summary'),
    tone: riskClass === 'high' ? 'error' : undefined,
    figureTitle: t('figureTitle'),
    figure: createClassScale({t, value: score, activeClass: riskClass, bounds: [0, ...classThresholds, maxScore]}),
    rows: [
      {label: t('score'), value: t('scoreTerms', itemPoints)},
      {label: t('derivation'), value: `${result.derivationPercent}%`},
      {label: t('validation'), value: `${result.validationPercent}%`},
    ],
    advice: [t('advice')],
  };
}

import {ComparisonBars} from '../figures/ComparisonBars';
import {formatNumber, formatSigned} from '../formatNumbers';
import {createClassScale} from './createClassScale';

const RISK_SCALE_MAX_PERCENT = 50;

function createPressureBar(label, iopMmHg, isEmphasized = false) {
  return {label, value: iopMmHg ?? 0, valueLabel: iopMmHg === null ? '–' : formatNumber(iopMmHg, 1), isEmphasized};
}

export function presentIopCct({inputs, result, t}) {
  const {adjustedIopMmHg, dresdenIopMmHg, correctionMmHg} = result;
  const formatEstimate = (iopMmHg) => (iopMmHg === null ? t('noEstimate') : t('pressure', {iopMmHg}));
  const bars = [
    createPressureBar(t('measured'), inputs.iopMmHg),
    createPressureBar(t('ehlers'), adjustedIopMmHg, true),
    createPressureBar(t('dresden'), dresdenIopMmHg),
  ];
  return {
    headline: formatEstimate(adjustedIopMmHg),
    summary: t('summary', {...inputs, correction: formatSigned(correctionMmHg)}),
    figureTitle: t('figureTitle'),
    figure: <ComparisonBars bars={bars} />,
    rows: [
      {label: t('estimateBy', {method: t('ehlers')}), value: formatEstimate(adjustedIopMmHg)},
      {label: t('estimateBy', {method: t('dresden')}), value: formatEstimate(dresdenIopMmHg)},
    ],
    advice: [t('advice')],
  };
}

export function presentAltitudeGat({inputs, result, t}) {
  const bars = [
    createPressureBar(t('measured'), inputs.iopMmHg),
    createPressureBar(t('upperEstimate'), result.estimatedIopMmHg, true),
  ];
  return {
    headline: t(result.correctionMmHg === 0 ? 'headlineUnchanged' : 'headline', inputs),
    summary: t('summary', inputs),
    figureTitle: t('figureTitle'),
    figure: <ComparisonBars bars={bars} />,
    rows: [
      {label: t('rows.correction'), value: t('correction')},
      {label: t('rows.coefficient'), value: t('coefficient')},
    ],
    advice: [t('advice')],
  };
}

export function presentGlaucomaRisk({result, t}) {
  const {riskPercent, riskClass, classThresholds} = result;
  return {
    headline: t('headline'),
    summary: t(`summaries.${riskClass}`),
    figureTitle: t('figureTitle'),
    figure: createClassScale({
      t,
      value: riskPercent,
      activeClass: riskClass,
      bounds: [0, ...classThresholds, RISK_SCALE_MAX_PERCENT],
    }),
    rows: [
      {label: t('continuousModel'), value: `${riskPercent}%`},
      {label: t('pointSystem', {count: result.points}), value: t(`pointsRisk.${result.pointsRiskBound}`)},
    ],
    advice: [t('advice')],
  };
}

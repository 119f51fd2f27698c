import i18next from 'i18next';
import {AxisDial} from '../figures/AxisDial';
import {PrismDiagram} from '../figures/PrismDiagram';
import {ValueTiles} from '../figures/ValueTiles';
import {formatNumber, formatPower} from '../formatNumbers';
import {normalizeAxis} from '../formulas/refraction';
import {createClassScale} from './createClassScale';

const RATIO_COLORS = {low: 'chartWarning', normal: 'chartNormal', high: 'chartWarning'};
const RATIO_SCALE_MAX = 12;

const translateRefraction = (key, values) => i18next.t(`calculators.refraction.${key}`, values);
const formatDiopters = (powerD) => translateRefraction('diopters', {power: formatPower(powerD)});

function formatRefraction({sphereD, cylinderD, axisDeg}) {
  const sphere = sphereD === 0 ? translateRefraction('plano') : formatPower(sphereD);
  if (cylinderD === 0) {
    return sphereD === 0 ? sphere : translateRefraction('sphere', {sphere});
  }
  return `${sphere} ${formatPower(cylinderD)} × ${String(axisDeg).padStart(3, '0')}`;
}

function presentRefraction(refraction) {
  const {sphereD, cylinderD} = refraction;
  const cylinderAxisDeg = refraction.axisDeg ?? 180;
  const createMeridian = (axisDeg, powerD, color) => ({
    axisDeg,
    color,
    label: translateRefraction('meridian', {axisDeg}),
    value: formatDiopters(powerD),
  });
  const meridians = [
    createMeridian(cylinderAxisDeg, sphereD, 'primary'),
    createMeridian(normalizeAxis(cylinderAxisDeg + 90), sphereD + cylinderD, 'chartWarning'),
  ];
  return {
    headline: formatRefraction(refraction),
    figureTitle: translateRefraction('powerCross'),
    figure: <AxisDial meridians={meridians} />,
  };
}

export function presentTransposition({result, t}) {
  const equivalent = formatDiopters(result.sphericalEquivalentD);
  const form = result.cylinderD > 0 ? 'plusForm' : 'minusForm';
  return {
    ...presentRefraction(result),
    summary: t('summary', {equivalent}),
    advice: [t(result.cylinderD === 0 ? 'noCylinder' : form)],
  };
}

export function presentVertexDistance({inputs, result, t}) {
  return {
    ...presentRefraction({sphereD: result.roundedSphereD, cylinderD: result.roundedCylinderD, axisDeg: result.axisDeg}),
    summary: t(inputs.toVertexMm === 0 ? 'summaryAtCornea' : 'summary', {toVertexMm: inputs.toVertexMm}),
    rows: [{label: t('unrounded'), value: formatRefraction(result)}],
    advice: [t('advice')],
  };
}

export function presentVisualAcuity({result, t}) {
  const logMar = formatNumber(result.logMar, 2);
  const headline = t('headline', {logMar});
  if (result.snellenFeet === null) {
    return {headline, summary: t('offChart')};
  }
  const valuesByNotation = {
    feet: result.snellenFeet,
    meters: result.snellenMeters,
    decimal: formatNumber(result.decimal, Number.isInteger(result.decimal) ? 1 : undefined),
    letters: String(result.etdrsLetters ?? '–'),
  };
  const tiles = Object.entries(valuesByNotation).map(([notation, value]) => ({label: t(`tiles.${notation}`), value}));
  return {
    headline,
    summary: t(result.etdrsLetters === null ? 'summaryBelowLetters' : 'summary', valuesByNotation),
    figureTitle: t('figureTitle'),
    figure: <ValueTiles tiles={tiles} />,
    advice: [t('advice')],
  };
}

export function presentPrenticeRule({inputs, result, t}) {
  const {powerD, decentrationMm, centerDirection} = inputs;
  const {base} = result;
  return {
    headline: t(`headlines.${base ?? 'none'}`, {amount: formatNumber(result.prismDiopters, 2)}),
    summary: t('summary', {power: formatDiopters(powerD), decentrationMm}),
    figureTitle: t('figureTitle'),
    figure: (
      <PrismDiagram
        centerDirection={centerDirection}
        base={base}
        centerLegend={{label: t('opticalCenter'), value: t(`directions.${centerDirection}`)}}
        baseLegend={{label: t('prismBase'), value: t(`directions.${base ?? 'none'}`)}}
      />
    ),
    advice: [t('advice')],
  };
}

export function presentAcaRatio({inputs, result, t}) {
  const {ratio, ratioClass, classThresholds} = result;
  const bounds = [0, ...classThresholds, RATIO_SCALE_MAX];
  return {
    headline: t('headline', {amount: formatNumber(ratio, 1)}),
    summary: t(`summaries.${inputs.method}`, {className: t(`classes.${ratioClass}`)}),
    figureTitle: t('figureTitle'),
    figure: createClassScale({t, value: ratio, activeClass: ratioClass, bounds, colorsByClass: RATIO_COLORS}),
    advice: [t(ratio < 0 ? 'advice.negative' : `advice.${ratioClass}`)],
  };
}

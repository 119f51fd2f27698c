import {AxisDial} from '../figures/AxisDial';
import {ValueTiles} from '../figures/ValueTiles';
import {formatNumber, formatPower, formatSigned} from '../formatNumbers';
import {normalizeAxis} from '../formulas/refraction';

const FORMULA_NAMES = ['srkT', 'hofferQ', 'holladay1', 'holladay1WangKoch', 'haigis'];

// Lenses are labeled with one decimal, except those in quarter-diopter steps.
function formatLensPower(powerD) {
  return formatSigned(powerD, Number.isInteger(powerD * 2) ? 1 : 2);
}

function describeSelection({powerD, nearestPowerD, powerOptions}) {
  const [, refractionD] = powerOptions.find(([optionD]) => optionD === nearestPowerD);
  return {power: formatLensPower(nearestPowerD), exactPower: formatPower(powerD), refraction: formatPower(refractionD)};
}

export function presentIolSelector({inputs, result, t}) {
  const {primaryFormula, formulas} = result;
  const conditions = inputs.conditions?.map((condition) => t(`conditions.${condition}`)).join(', ');
  const lensRows = [
    {label: t('rows.toric', {astigmatism: formatNumber(result.astigmatismD, 2)}), value: t(`toric.${result.toric}`)},
    {label: t('rows.multifocal'), value: t(`multifocal.${result.multifocal}`, {conditions})},
  ];
  if (primaryFormula === null) {
    return {
      headline: t('noPower'),
      summary: t('noPowerSummary'),
      tone: 'warning',
      rows: lensRows,
      advice: [t('multifocalAdvice')],
    };
  }
  const primary = formulas[primaryFormula];
  const tiles = primary.powerOptions.map(([powerD, refractionD]) => ({
    value: formatLensPower(powerD),
    label: formatPower(refractionD),
    isSelected: powerD === primary.nearestPowerD,
  }));
  const formulaRows = FORMULA_NAMES.filter((name) => formulas[name]).map((name) => {
    const selection = {...describeSelection(formulas[name]), formula: t(`formulas.${name}`)};
    return {label: t('rows.formula', selection), value: t('selection', selection)};
  });
  const isHaigisIncomplete = !formulas.haigis && (inputs.acdMm ?? inputs.haigisA0) !== undefined;
  return {
    headline: t('headline', describeSelection(primary)),
    summary: t('summary', {...describeSelection(primary), formula: t(`formulas.${primaryFormula}`)}),
    figureTitle: t('figureTitle'),
    figure: <ValueTiles tiles={tiles} />,
    rows: [...formulaRows, ...lensRows],
    advice: [t('advice'), isHaigisIncomplete && t('haigisAdvice'), t('multifocalAdvice')],
  };
}

export function presentInducedAstigmatism({inputs, result, t}) {
  const {magnitudeD, flatteningAxisDeg} = result;

  function createMeridian(name, color, cylinderD, degrees) {
    const axisDeg = cylinderD === 0 ? null : normalizeAxis(degrees);
    const value = t(axisDeg === null ? 'magnitude' : 'vector', {amount: formatNumber(cylinderD, 2), axisDeg});
    return {label: t(`meridians.${name}`), value, color, axisDeg};
  }

  const meridians = [
    createMeridian('before', 'control', inputs.preCylinderD, inputs.preSteepAxisDeg),
    createMeridian('after', 'chartWarning', inputs.postCylinderD, inputs.postSteepAxisDeg),
    createMeridian('flattening', 'primary', magnitudeD, flatteningAxisDeg),
  ];
  return {
    headline: t('headline', {amount: formatNumber(magnitudeD, 2)}),
    summary: t(flatteningAxisDeg === null ? 'noChange' : 'summary'),
    figureTitle: t('figureTitle'),
    figure: <AxisDial meridians={meridians} />,
    advice: [t('advice')],
  };
}

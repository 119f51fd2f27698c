import '../../../locales';
import {classifyErrors} from '../form/fieldErrors';
import {changeInput, copyOdToOs, normalizeInputs, switchVariant} from '../form/formInputs';
import {calculateResult} from '../formulas';
import {FORM_CALCULATOR_IDS, readDefinition} from '../formulas/__tests__/definitions';

function listMessages(calculatorId, inputs, activeId = null) {
  const definition = readDefinition(calculatorId);
  const {errors} = calculateResult(definition, inputs);
  return classifyErrors({fields: definition.inputsSchema, inputs, errors, activeId}).fieldErrors.map(
    (error) => error.message,
  );
}

describe('error messages', () => {
  test.each(FORM_CALCULATOR_IDS)('an untouched %s form has none', (calculatorId) => {
    expect(listMessages(calculatorId, {})).toEqual([]);
  });

  test.each([
    ['iopCct', {cctUm: '54'}, 'Must be between 400 and 700 µm'],
    ['iopCct', {iopMmHg: '20mmHg'}, 'Enter a number only, without its unit'],
    ['hydroxychloroquine', {weightLb: '40'}, 'Enter 44.1 to 551.1 lb (20 to 250 kg)'],
    ['hydroxychloroquine', {weeklyDosesMg: ['4000', '', '', '', '', '', '']}, 'Must be between 0 and 1200 mg'],
    ['glaucomaRisk', {iopMmHg: {od: '15', os: '16'}}, 'The mean of both eyes must be between 20 and 32 mmHg'],
    ['glaucomaRisk', {iopMmHg: {od: '240'}}, 'Must be between 1 and 80 mmHg'],
  ])('%s explains %j', (calculatorId, inputs, expected) => {
    expect(listMessages(calculatorId, inputs)).toEqual([expected]);
  });

  test.each([
    ['iopCct', {cctUm: '54'}, 'cctUm'],
    ['transposition', {sphereD: '-'}, 'sphereD'],
    ['hydroxychloroquine', {weightLb: '30'}, 'weightLb'],
    ['glaucomaRisk', {iopMmHg: {od: '24', os: '2'}}, 'iopMmHg.os'],
  ])('%s waits while %j is still being typed', (calculatorId, inputs, activeId) => {
    expect(listMessages(calculatorId, inputs, activeId)).toEqual([]);
  });

  test('a number that no further digit can fix is reported at once', () => {
    expect(listMessages('iopCct', {cctUm: '350'}, 'cctUm')).toEqual(['Must be between 400 and 700 µm']);
  });
});

describe('inputs', () => {
  const doseFields = readDefinition('hydroxychloroquine').inputsSchema;
  const [weightKg, weightLb, dailyDose, weeklyDoses] = doseFields;

  test('changing the acuity notation clears the value', () => {
    const {inputsSchema} = readDefinition('visualAcuity');

    expect(changeInput(inputsSchema, {notation: 'decimal', value: '0.5'}, 'notation', 'logMar')).toEqual({
      notation: 'logMar',
    });
  });

  test('switching the unit keeps the typed number', () => {
    expect(switchVariant({weightKg: '150'}, weightKg, weightLb)).toEqual({weightLb: '150'});
  });

  test('switching to a weekly regimen starts from the daily dose', () => {
    expect(switchVariant({dailyDoseMg: '400'}, dailyDose, weeklyDoses)).toEqual({weeklyDosesMg: Array(7).fill('400')});
  });

  test.each([
    ['keeps a dose that is the same every day', Array(7).fill('400'), '400'],
    ['does not take one day’s dose for all', ['400', ...Array(6).fill('200')], ''],
  ])('switching to a daily dose %s', (description, weeklyDosesMg, expected) => {
    expect(switchVariant({weeklyDosesMg}, weeklyDoses, dailyDose)).toEqual({dailyDoseMg: expected});
  });

  test('copying to OS fills a blank input', () => {
    expect(copyOdToOs([{key: 'iopMmHg'}], {iopMmHg: {od: '24', os: ''}})).toEqual({iopMmHg: {od: '24', os: '24'}});
  });

  test('copying to OS does not overwrite a typed value', () => {
    const inputs = {iopMmHg: {od: '24', os: '20'}, cctUm: {od: '', os: '550'}};

    expect(copyOdToOs([{key: 'iopMmHg'}, {key: 'cctUm'}], inputs)).toEqual(inputs);
  });

  test('a run stores parsed numbers in the unit entered, and nothing outside its fields', () => {
    const inputs = {weightLb: '150,5', dailyDoseMg: '400', egfr: '', comment: 'free text'};

    expect(normalizeInputs(doseFields, inputs)).toEqual({weightLb: 150.5, dailyDoseMg: 400});
  });
});

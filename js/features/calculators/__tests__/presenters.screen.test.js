import {ThemeProvider} from 'react-native-paper';
import {render} from '@testing-library/react-native';
import fc from 'fast-check';
import {listNativeRenderFaults} from '../../../../dev/testing/listNativeRenderFaults';
import '../../../locales';
import {lightTheme} from '../../../theme';
import {calculateResult} from '../formulas';
import {createValidInputsArbitrary} from '../formulas/__tests__/arbitraries';
import {FORM_CALCULATOR_IDS, readDefinition} from '../formulas/__tests__/definitions';
import {presentResult} from '../presenters';
import {formatNote} from '../result/formatNote';
import {ResultFigure} from '../result/ResultFigure';

function createNote(definition, inputs) {
  const presentation = presentResult(definition.id, {inputs, result: calculateResult(definition, inputs)});
  return formatNote({definition, inputs, presentation});
}

test.each(FORM_CALCULATOR_IDS)('every %s note is fully worded', (calculatorId) => {
  const definition = readDefinition(calculatorId);

  fc.assert(
    fc.property(createValidInputsArbitrary(definition), (inputs) => {
      expect(createNote(definition, inputs)).not.toMatch(/calculators\.|\{\{|undefined|null|NaN|\[object/);
    }),
    {seed: 1, numRuns: 300},
  );
});

test.each(FORM_CALCULATOR_IDS)('the %s figure renders without a native fault', (calculatorId) => {
  const definition = readDefinition(calculatorId);

  const faults = fc.sample(createValidInputsArbitrary(definition), {seed: 1, numRuns: 10}).flatMap((inputs) => {
    const presentation = presentResult(calculatorId, {inputs, result: calculateResult(definition, inputs)});
    const {toJSON} = render(
      <ThemeProvider theme={lightTheme}>
        <ResultFigure presentation={presentation} />
      </ThemeProvider>,
    );
    return listNativeRenderFaults(toJSON());
  });

  expect(faults).toEqual([]);
});

test('a note gives the result, the inputs, the source and the disclaimer, with plain minus signs', () => {
  const note = createNote(readDefinition('transposition'), {sphereD: -2, cylinderD: 1, axisDeg: 175});

  expect(note.split('\n')).toEqual([
    'Cylinder transposition: -1.00 -1.00 × 085',
    'Spherical equivalent -1.50 D',
    '',
    'This is the same lens in minus cylinder form.',
    '',
    'Entered:',
    'Sphere: -2.00 D',
    'Cylinder: +1.00 D',
    'Axis: 175°',
    '',
    'Source: Standard optics (Canthus rules version 1).',
    'Clinical decision support; verify clinically.',
  ]);
});

test.each([
  ['a dose that rounds to the limit', {weightKg: 79.95, dailyDoseMg: 400}, 'just over 5.00 mg/kg/day'],
  ['the daily ceiling above 80 kg', {weightKg: 120, dailyDoseMg: 400}, '600 mg/day by weight, ceiling 400 mg/day'],
  ['a dose above the ceiling in its headline', {weightKg: 130, dailyDoseMg: 600}, 'dose: Above 400 mg/day'],
])('the hydroxychloroquine result names %s', (description, inputs, expected) => {
  expect(createNote(readDefinition('hydroxychloroquine'), inputs)).toContain(expected);
});

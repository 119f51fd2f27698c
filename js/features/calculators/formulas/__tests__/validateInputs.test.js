import {validateInputs} from '../validateInputs';

const options = [{value: 'first'}, {value: 'second'}];

test('reports errors in field order', () => {
  const fields = [
    {key: 'width', type: 'number', min: 0, max: 1},
    {key: 'count', type: 'integer'},
  ];

  expect(validateInputs(fields, {width: 2}).errors).toEqual([
    {field: 'width', code: 'outOfRange'},
    {field: 'count', code: 'required'},
  ]);
});

test('gives blank fields their defaults', () => {
  const fields = [
    {key: 'flag', type: 'boolean'},
    {key: 'signs', type: 'multiChoice', options},
    {key: 'count', type: 'integer', default: 0},
  ];

  expect(validateInputs(fields, {count: ''}).values).toEqual({flag: false, signs: [], count: 0});
});

test('leaves a blank optional field absent', () => {
  expect(validateInputs([{key: 'flag', type: 'boolean', optional: true}], {})).toStrictEqual({values: {}, errors: []});
});

test.each([
  ['choice', 'third'],
  ['multiChoice', ['third']],
  ['multiChoice', 'first'],
  ['boolean', 'false'],
])('rejects a %s of %p', (type, input) => {
  expect(validateInputs([{key: 'input', type, options}], {input}).errors).toEqual([
    {field: 'input', code: 'outOfRange'},
  ]);
});

test('counts a repeated option once', () => {
  const {values} = validateInputs([{key: 'signs', type: 'multiChoice', options}], {signs: ['first', 'first']});

  expect(values.signs).toEqual(['first']);
});

test('reads and writes a nested key', () => {
  const {values} = validateInputs([{key: 'od.osmolarity', type: 'integer'}], {od: {osmolarity: '312'}});

  expect(values).toEqual({od: {osmolarity: 312}});
});

test('rejects a value finer than the step', () => {
  const {errors} = validateInputs([{key: 'height', type: 'number', step: 0.01}], {height: 0.205});

  expect(errors).toEqual([{field: 'height', code: 'outOfRange'}]);
});

test('names the index of an invalid list item', () => {
  const field = {key: 'od.readings', type: 'list', maxItems: 3, item: {type: 'number', max: 60}};

  const {errors} = validateInputs([field], {od: {readings: [60, 60.1]}});

  expect(errors).toEqual([{field: 'od.readings.1', code: 'outOfRange'}]);
});

test('ignores the input of a field whose condition does not hold', () => {
  const fields = [
    {key: 'method', type: 'choice', options},
    {key: 'lens', type: 'number', when: {key: 'method', equals: 'first'}},
  ];

  expect(validateInputs(fields, {method: 'second', lens: 'abc'})).toEqual({values: {method: 'second'}, errors: []});
});

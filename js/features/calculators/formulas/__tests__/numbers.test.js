import {parseNumber, roundTo} from '../numbers';

describe('parseNumber', () => {
  test.each([
    ['a decimal comma', '23,45', 23.45],
    ['a Unicode minus', '−0.50', -0.5],
    ['spaces, a plus sign and a leading separator', ' +.75 ', 0.75],
    ['a trailing separator', '12.', 12],
    ['negative zero as zero', '-0', 0],
  ])('reads %s', (description, text, value) => {
    expect(parseNumber(text)).toEqual({value});
  });

  test('reports empty text as required, not as 0', () => {
    expect(parseNumber(' ')).toEqual({code: 'required'});
  });

  test.each(['60kg', '1e2', '1,200.5', '-', '.', '1 2', NaN, Infinity, true])('rejects %p', (input) => {
    expect(parseNumber(input)).toEqual({code: 'notNumber'});
  });

  test.each(['2,000', '2.000', 2.5])('rejects %p in an integer field', (input) => {
    expect(parseNumber(input, {isInteger: true})).toEqual({code: 'notInteger'});
  });
});

describe('roundTo', () => {
  test.each([
    [1.45, 1, 1.5],
    [-1.125, 2, -1.13],
    [1.005, 2, 1.01],
  ])('rounds %p half away from zero', (value, decimalCount, expected) => {
    expect(roundTo(value, decimalCount)).toBe(expected);
  });

  test('never returns negative zero', () => {
    expect(roundTo(-0.001, 2)).toBe(0);
  });
});

import '../../locales';
import {createTextSchema} from '../validation';

const schema = createTextSchema({min: 2, max: 3});

test('counts a character outside the Basic Multilingual Plane once', () => {
  expect(schema.parse('𠮷𠮷𠮷')).toBe('𠮷𠮷𠮷');
});

test('does not count surrounding whitespace', () => {
  expect(schema.safeParse(' a \n').error.issues[0].message).toBe('Use at least 2 characters.');
});

test('names the limit and the length of a long text', () => {
  expect(schema.safeParse('abcde').error.issues[0].message).toBe('Use at most 3 characters. This has 5.');
});

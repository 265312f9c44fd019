import {createTextSchema} from './text';

it('counts an emoji as one character', () => {
  expect(createTextSchema(2).parse('🚪🚪')).toBe('🚪🚪');
});

it('refuses text past the limit', () => {
  expect(() => createTextSchema(2).parse('abc')).toThrow(
    'Use 2 characters or fewer.',
  );
});

it('keeps the text after a NUL character', () => {
  expect(createTextSchema(10).parse('a\0b')).toBe('ab');
});

it('replaces a lone surrogate and keeps its neighbors', () => {
  expect(createTextSchema(10).parse('a\udc00b')).toBe('a\ufffdb');
});

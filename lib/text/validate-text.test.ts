import fc from 'fast-check';

import { countCharacters } from './count-characters';
import { cleanText, validateText } from './validate-text';

test('the character count is the number of code points after trimming', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(countCharacters(text)).toBe([...text.trim()].length);
    }),
  );
});

test('text of only spaces and NUL is empty', () => {
  expect(validateText(' \0\n', 10, 'Required.')).toBe('Required.');
});

test('text over the limit names the limit', () => {
  expect(validateText('a'.repeat(1001), 1000, 'Required.')).toBe('Keep it to 1,000 characters.');
});

test('cleaning removes NUL and keeps markup characters', () => {
  expect(cleanText(' <b>100%\0_"</b> ')).toBe('<b>100%_"</b>');
});

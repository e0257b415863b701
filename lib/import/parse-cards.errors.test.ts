import fc from 'fast-check';

import { ImportError, type ImportProblem } from './import-error';
import { getImportErrorMessage } from './messages';
import { parseCards } from './parse-cards';
import type { ParseOptions } from './types';

function findProblem(source: Uint8Array | string, options?: ParseOptions): ImportProblem | null {
  try {
    parseCards(Buffer.from(source), options);
    return null;
  } catch (error) {
    if (error instanceof ImportError) return error.problem;
    throw error;
  }
}

describe('encodings', () => {
  it('follows a UTF-16 byte order mark', () => {
    expect(parseCards(Buffer.from('\uFEFFé\tü', 'utf16le')).cards).toEqual([
      { front: 'é', back: 'ü' },
    ]);
  });

  it('decodes the chosen encoding', () => {
    const { cards } = parseCards(Buffer.from('é,ü', 'latin1'), { encoding: 'windows-1252' });
    expect(cards).toEqual([{ front: 'é', back: 'ü' }]);
  });

  it.each([
    ['latin1', 2],
    ['utf16le', 1],
  ] as const)('refuses %s read as UTF-8', (encoding, line) => {
    const problem = findProblem(Buffer.from('a,b\né,c', encoding));
    expect(problem).toEqual({ code: 'wrong_encoding', encoding: 'utf-8', line });
  });

  it('refuses an encoding that it cannot decode', () => {
    expect(findProblem('a,b', { encoding: 'shift_jis' })?.code).toBe('unsupported_encoding');
  });
});

describe('refused input', () => {
  it.each([
    ['xlsx', 'PK\x03\x04..xl/workbook.xml'],
    ['apkg', 'PK\x03\x04..collection.anki21b'],
    ['numbers', 'PK\x03\x04..Index/Document.iwa'],
    ['xls', '\xD0\xCF\x11\xE0\xA1\xB1'],
    ['pdf', '%PDF-1.7'],
    ['other', '\x89PNG\r\n'],
  ])('names a binary file of kind %s', (kind, content) => {
    expect(findProblem(Buffer.from(content, 'latin1'))).toEqual({ code: 'binary_file', kind });
  });

  it.each([
    ['a,b\nc,"d\ne,f', { code: 'malformed_quotes', line: 2 }],
    ['"a"\t"b\n"c"\t"d"', { code: 'malformed_quotes', line: 1 }],
    ['a\t"open\nb\tc\ninch\t1"', { code: 'ambiguous_quotes', line: 1 }],
    ['a,"open\nb,c\ninch,1"', { code: 'ambiguous_quotes', line: 1 }],
    ['uno\none\ndos\ntwo', { code: 'unknown_separator' }],
    ['Q: uno\nA: one\n\nQ: dos\nA: two', { code: 'unknown_separator' }],
    ['a, b&c, d&'.repeat(20), { code: 'unknown_separator' }],
  ])('names the problem of %j', (text, expectedProblem) => {
    expect(findProblem(text)).toEqual(expectedProblem);
  });

  it('refuses more than 20 MB', () => {
    expect(findProblem(new Uint8Array(20 * 1024 * 1024 + 1))).toEqual({ code: 'too_many_bytes' });
  });

  it('accepts 100,000 cards and no more', () => {
    expect(findProblem('x,y\n'.repeat(100_000))).toBeNull();
    expect(findProblem('x,y\n'.repeat(100_001))).toEqual({ code: 'too_many_cards' });
  });

  it('gives valid cards or an error with a message for arbitrary bytes', () => {
    const tokens = fc.constantFrom(
      ...'a é , ; | " \t \n \r \0 # <br> <b> <! <? &#0; {{c1:: }} #html:true\n'.split(' '),
      ' ',
    );
    const texts = fc.string({ unit: tokens, maxLength: 40, size: 'max' });
    const sources = fc.oneof(
      fc.uint8Array(),
      texts.map((text) => Buffer.from(text)),
    );
    fc.assert(
      fc.property(sources, fc.constantFrom('utf-8', 'windows-1252'), (bytes, encoding) => {
        const problem = findProblem(bytes, { encoding });
        if (problem) {
          expect(getImportErrorMessage(problem).body).not.toBe('');
          return;
        }
        const sides = parseCards(bytes, { encoding }).cards.flatMap(Object.values<string>);
        expect(
          sides.filter((side) => !side || side !== side.trim() || side.includes('\0')),
        ).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });
});

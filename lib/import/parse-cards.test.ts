import fc from 'fast-check';

import { parseCards } from './parse-cards';
import type { ParseOptions } from './types';

function parsePairs(text: string, options?: ParseOptions): string[] {
  return parseCards(Buffer.from(text), options).cards.map(({ front, back }) => `${front}→${back}`);
}

describe('equivalent files', () => {
  const ROWS = [
    ['el niño', 'boy, child'],
    ['decir "hola"', 'to greet;\nto say hello'],
    ['#include <stdio.h>', 'a < b | c'],
  ];
  const HEADERS = [
    ['Front', 'Back'],
    ['TERM ', 'Definitions'],
    ['Frage', 'Antwort'],
    ['Español', 'English'],
    ['単語', '意味'],
    ['front_text', 'BackText'],
  ];

  it('gives the same cards for any separator, line ending, quoting, header and title', () => {
    const formats = fc.record({
      separator: fc.constantFrom(',', ';', '\t', '|'),
      lineEnding: fc.constantFrom('\n', '\r\n', '\r'),
      quotesAll: fc.boolean(),
      header: fc.option(fc.constantFrom(...HEADERS)),
      title: fc.constantFrom(
        [],
        [['Week 3']],
        [
          ['Week 3', ''],
          ['', ''],
        ],
        [['Spanish, week 3'], ['']],
      ),
      prefix: fc.constantFrom('', '\uFEFF'),
      suffix: fc.constantFrom('', '\n', '\n\n'),
    });
    fc.assert(
      fc.property(
        formats,
        ({ separator, lineEnding, quotesAll, header, title, prefix, suffix }) => {
          const lines = [...title, ...(header ? [header] : []), ...ROWS].map((cells) =>
            cells
              .map((cell) =>
                quotesAll || cell.includes(separator) || /["\n]/.test(cell)
                  ? `"${cell.replace(/"/g, '""')}"`
                  : cell,
              )
              .join(separator),
          );
          expect(
            parsePairs((prefix + lines.join('\n') + suffix).replace(/\n/g, lineEnding)),
          ).toEqual([
            'el niño→boy, child',
            'decir "hola"→to greet;\nto say hello',
            '#include <stdio.h>→a < b | c',
          ]);
        },
      ),
      { numRuns: 500 },
    );
  });

  it.each([
    ['mixed line endings', 'uno,one\r\ndos,two\r'],
    ['a sep= line', 'sep=;\nuno;one\ndos;two'],
    ['an unquoted title with a comma', 'Spanish, week 3\nFront,Back\nuno,one\ndos,two'],
    ['that title without a header', 'Spanish, week 3\n\nuno,one\ndos,two'],
    ['a numbering column', '1,uno,one\n2,dos,two'],
    ['an empty first column', ',uno,one\n,dos,two'],
    ['extra columns', 'uno,one,noun\ndos,two'],
    ['columns in another order', 'Tags,Definition,ID,Term\nx,one,7,uno\ny,two,3,dos'],
    ['spaces before quoted fields', '"uno", "one"\n"dos", "two"'],
    ['dashes', 'uno - one\ndos - two'],
    ['colons', 'uno: one\ndos: two'],
    ['semicolons between cards', 'uno,one;dos,two;'],
    ['a Markdown table', '| Term | Meaning |\n|---|:--|\n| uno | one |\n| dos | two |'],
    ['a code fence', '```csv\nuno,one\ndos,two\n```\n'],
    ['mixed dashes', 'uno - one\ndos – two'],
    ['arrows', 'uno => one\ndos => two'],
    ['unspaced colons', 'uno:one\ndos:two'],
    ['multiple-choice options', 'Question,A,B,Correct answer\nuno,x,one,one\ndos,y,two,two'],
    ['a stray NUL', 'u\0no,one\ndos,two'],
  ])('reads a file with %s', (_, text) => {
    expect(parsePairs(text)).toEqual(['uno→one', 'dos→two']);
  });
});

describe('headers and columns', () => {
  it.each(['question,pregunta', 'word,Wort', 'English,inglés', 'front,the part ahead', 'a,1'])(
    'keeps the first card %s',
    (row) => {
      expect(parsePairs(`${row}\ndog,perro`)).toHaveLength(2);
    },
  );

  it('keeps a later card that looks like a header', () => {
    expect(parsePairs('top,bottom\nfront,back')).toEqual(['top→bottom', 'front→back']);
  });

  it('keeps numbers as fronts when there are two columns', () => {
    expect(parsePairs('1,uno\n2,dos')).toEqual(['1→uno', '2→dos']);
  });

  it('keeps consecutive years as fronts', () => {
    expect(parsePairs('1914,Marne,war\n1915,Ypres,war')).toEqual(['1914→Marne', '1915→Ypres']);
  });

  it('does not replace an empty answer column with another column', () => {
    expect(parsePairs('Word,Meaning,Source\nuno,,book')).toEqual([]);
  });

  it('passes over leading columns that repeat one value', () => {
    expect(
      parsePairs('Spanish,English,uno,one\nSpanish,English,dos,two\nSpanish,English,sol,sun'),
    ).toEqual(['uno→one', 'dos→two', 'sol→sun']);
  });

  it('keeps a named front column that repeats one value', () => {
    expect(parsePairs('Front,Back,Source\nbanco,bank,a\nbanco,bench,b\nbanco,shoal,c')).toContain(
      'banco→bank',
    );
  });

  it('obeys hasHeaderRow', () => {
    expect(parsePairs('front,back', { hasHeaderRow: false })).toEqual(['front→back']);
    expect(parsePairs('Bone,Site\nulna,arm', { hasHeaderRow: true })).toEqual(['ulna→arm']);
  });

  it('obeys the chosen columns', () => {
    expect(parsePairs('a,b,c', { frontColumn: 3, backColumn: 1 })).toEqual(['c→a']);
  });

  it('describes the columns and the detected options', () => {
    expect(parseCards('Word;Reading;Meaning\n犬;いぬ;dog')).toMatchObject({
      columns: [
        { name: 'Word', sample: '犬' },
        { name: 'Reading', sample: 'いぬ' },
        { name: 'Meaning', sample: 'dog' },
      ],
      appliedOptions: { separator: ';', frontColumn: 1, backColumn: 3, hasHeaderRow: true },
    });
  });
});

describe('unquoted text', () => {
  it.each([
    ['a\tb, c, d\ne\tf, g, h', ['a→b, c, d', 'e→f, g, h']],
    ['a;1,5\nb;2,5', ['a→1,5', 'b→2,5']],
    ['a,b; c\nd,e; f', ['a→b; c', 'd→e; f']],
    ['a, ab,from, by\net,and', ['a, ab→from, by', 'et→and']],
    [
      'x-ray - a beam - invisible\ncat - pet, small',
      ['x-ray→a beam - invisible', 'cat→pet, small'],
    ],
    ['"To be" speech\tHamlet\nb\tc', ['"To be" speech→Hamlet', 'b→c']],
    ['"Carpe diem"\tseize the day', ['"Carpe diem"→seize the day']],
    ['a,b, c\nd,e\nf,1,000', ['a→b, c', 'd→e', 'f→1,000']],
    ['1. Mai - May Day\n3. Oktober - Unity Day', ['1. Mai→May Day', '3. Oktober→Unity Day']],
    ['1066, Hastings, 7,000 men\n1415, Agincourt', ['1066→Hastings, 7,000 men', '1415→Agincourt']],
    ['Q: a\tA: b\nQ: c\tA: d\ne\tf', ['Q: a→A: b', 'Q: c→A: d', 'e→f']],
    ['Pets\ndog,perro\n\nSky\nsun,sol', ['dog→perro', 'sun→sol']],
    ['1. Fall - wer\n2. Fall - wessen', ['1. Fall→wer', '2. Fall→wessen']],
    ['a,"b\n- c: d\n- e: f\n- g: h"', ['a→b\n- c: d\n- e: f\n- g: h']],
    ['Q: a\tb\nc\td', ['Q: a→b', 'c→d']],
    ['a\t"open\nb\tc', ['a→"open', 'b→c']],
  ])('keeps the punctuation of %j', (text, expectedPairs) => {
    expect(parsePairs(text)).toEqual(expectedPairs);
  });

  it('pairs the fields when both separators are the same', () => {
    expect(parsePairs('a&b&c&d&\n', { separator: '&', rowSeparator: '&' })).toEqual(['a→b', 'c→d']);
  });

  it('reads separators typed with a backslash', () => {
    const options = { separator: '\\t', rowSeparator: '\\n\\n' };
    expect(parseCards('a\tb\nc\n\nd\te', options)).toMatchObject({
      cards: [
        { front: 'a', back: 'b\nc' },
        { front: 'd', back: 'e' },
      ],
      cardLines: [1, 4],
    });
  });

  it('reads each side from its own line with the chosen separators', () => {
    const options = { separator: '\n', rowSeparator: '\n\n' };
    expect(parsePairs('uno\none\n\ndos\ntwo\n', options)).toEqual(['uno→one', 'dos→two']);
  });

  it('keeps quote marks as text when hasQuoting is false', () => {
    expect(parsePairs('c,"d\ne,f', { hasQuoting: false })).toEqual(['c→"d', 'e→f']);
  });

  it('counts the lines that may continue a definition', () => {
    expect(parseCards('Week 3\na\tb\nc\nd\te').extraLineCount).toBe(1);
  });

  it('joins those lines to the card above when joinsExtraLines is true', () => {
    expect(parsePairs('a\tb\nc\n\nd\ne\tf\ng\n', { joinsExtraLines: true })).toEqual([
      'a→b\nc\n\nd',
      'e→f\ng',
    ]);
  });

  it('asks for the separators of one long line that has a stray dash', () => {
    expect(() => parseCards(`${'aqua&water&'.repeat(200)}re- &again`)).toThrow('unknown_separator');
  });

  it('refuses a link to a set', () => {
    expect(() => parseCards('https://example.com/12/biology\n')).toThrow('"code":"link"');
  });

  it('removes NUL from pasted text', () => {
    expect(parseCards('a\0b\tc').cards).toEqual([{ front: 'ab', back: 'c' }]);
  });
});

describe('skipped rows', () => {
  it('reports each row by its first line', () => {
    const text = `Week 3\nFront,Back\n"a\nb",c\n\n,d\ne,\nf,${'x'.repeat(1001)}\n`;
    expect(parseCards(text).skippedRows).toEqual([
      { line: 1, reason: 'title_row' },
      { line: 2, reason: 'header_row' },
      { line: 5, reason: 'blank_row' },
      { line: 6, reason: 'empty_front' },
      { line: 7, reason: 'empty_back' },
      { line: 8, reason: 'too_long_back' },
    ]);
  });

  it('counts the length limit in code points', () => {
    expect(parsePairs(`a,${'𠮷'.repeat(1000)}`)).toHaveLength(1);
  });
});

import fc from 'fast-check';

import type { CardSides } from '@/lib/cards/card';

import { formatCardRows, formatDeckHeader, getExportFileName } from './format-deck';
import { parseCards } from './parse-cards';

function formatDeck(deckName: string, cards: CardSides[]) {
  return formatDeckHeader(deckName) + formatCardRows(cards);
}

it.each([
  ['Cell biology', 'Cell biology.txt'],
  ['../C#: 100% I/O?', 'C 100 I O.txt'],
  ['???', 'Deck.txt'],
  ['𠮷'.repeat(80), `${'𠮷'.repeat(60)}.txt`],
])('names the export of %s', (deckName, expectedFileName) => {
  expect(getExportFileName(deckName)).toBe(expectedFileName);
});

describe('an exported deck', () => {
  it('writes Anki directives and one row for each card', () => {
    expect(formatDeck('C basics', [{ front: '#if', back: 'say "a"\nb' }])).toBe(
      '#separator:tab\n#html:false\n#notetype:Basic\n#deck:C basics\n#columns:Front\tBack\n"#if"\t"say ""a""\nb"\n',
    );
  });

  it('keeps a spreadsheet from evaluating a side', () => {
    expect(formatDeck('Maths', [{ front: '=1+1', back: '2' }])).toContain('\n" =1+1"\t2\n');
  });

  it('imports back identically', () => {
    const syntax = fc.constantFrom(
      ...'\t \n " # #html:true , ; = - <br> &amp; {{c1::a}} [sound:a] Front Back ``` \uFEFF'.split(
        ' ',
      ),
      ' ',
    );
    const sides = fc
      .string({ unit: fc.oneof(syntax, fc.string({ unit: 'grapheme', maxLength: 1 })) })
      .map((side) => side.trim())
      .filter(Boolean);
    const decks = fc.array(fc.record({ front: sides, back: sides }));
    fc.assert(
      fc.property(sides, decks, (deckName, cards) => {
        const result = parseCards(Buffer.from(formatDeck(deckName, cards)));
        expect(result.cards).toEqual(cards);
        expect(result.skippedRows).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});

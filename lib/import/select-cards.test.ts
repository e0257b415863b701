import { parseCards } from './parse-cards';
import { runSteps } from './run-steps';
import { listSourceDecks, selectNewCards } from './select-cards';

const TWO_DECKS = 'Deck,Front,Back\nVerbs,ir,go\nNouns,sol,sun\nVerbs,sol,sun';

describe('listSourceDecks', () => {
  it('counts the cards of each deck', () => {
    expect(listSourceDecks(parseCards(TWO_DECKS))).toEqual([
      { name: 'Verbs', cardCount: 2 },
      { name: 'Nouns', cardCount: 1 },
    ]);
  });
});

describe('selectNewCards', () => {
  it('reports duplicates among the other skipped rows, by line', () => {
    const result = parseCards('ir,go\nsol,sun\nmar,\nsol,sun');
    expect(runSteps(selectNewCards(result, [{ front: 'ir', back: 'go' }]))).toEqual({
      cards: [{ front: 'sol', back: 'sun' }],
      skippedRows: [
        { line: 1, reason: 'duplicate_in_deck', excerpt: 'ir' },
        { line: 3, reason: 'empty_back', excerpt: 'mar' },
        { line: 4, reason: 'duplicate_in_file', excerpt: 'sol' },
      ],
    });
  });

  it('keeps a card that shares only its front', () => {
    expect(runSteps(selectNewCards(parseCards('banco,bank\nbanco,bench'), [])).cards).toHaveLength(
      2,
    );
  });

  it('ignores the cards of decks that are not selected', () => {
    expect(runSteps(selectNewCards(parseCards(TWO_DECKS), [], ['Verbs'])).cards).toEqual([
      { front: 'ir', back: 'go' },
      { front: 'sol', back: 'sun' },
    ]);
  });
});

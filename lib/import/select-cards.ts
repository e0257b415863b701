import type { CardText, ParseResult, SkippedRow } from './types';

/** `name` is null for the cards that the source assigns to no deck. */
export type SourceDeck = { name: string | null; cardCount: number };

export type CardSelection = { cards: CardText[]; skippedRows: SkippedRow[] };

/** Returns the decks that the source names, in order of first appearance. */
export function listSourceDecks({ cardDeckNames }: ParseResult): SourceDeck[] {
  const cardCounts = new Map<string | null, number>();
  for (const name of cardDeckNames) cardCounts.set(name, (cardCounts.get(name) ?? 0) + 1);
  return Array.from(cardCounts, ([name, cardCount]) => ({ name, cardCount }));
}

/** No card contains NUL, so the key is unambiguous. */
function getCardKey({ front, back }: CardText): string {
  return `${front}\0${back}`;
}

/**
 * Merges the source decks in `deckNames` (default: all) and removes each card whose front and back
 * equal those of an earlier card or one in `existingCards`. The returned `skippedRows` holds the
 * parser's skipped rows and the duplicates, ordered by line.
 */
export function selectNewCards(
  result: ParseResult,
  existingCards: readonly CardText[],
  deckNames?: readonly (string | null)[],
): CardSelection {
  const selectedDeckNames = deckNames && new Set(deckNames);
  const existingKeys = new Set(existingCards.map(getCardKey));
  const selectedKeys = new Set<string>();
  const cards: CardText[] = [];
  const skippedRows = [...result.skippedRows];

  result.cards.forEach((card, index) => {
    if (selectedDeckNames && !selectedDeckNames.has(result.cardDeckNames[index] ?? null)) return;
    const key = getCardKey(card);
    const line = result.cardLines[index] ?? 0;
    if (existingKeys.has(key)) {
      skippedRows.push({ line, reason: 'duplicate_in_deck' });
    } else if (selectedKeys.has(key)) {
      skippedRows.push({ line, reason: 'duplicate_in_file' });
    } else {
      selectedKeys.add(key);
      cards.push(card);
    }
  });
  return { cards, skippedRows: skippedRows.sort((first, second) => first.line - second.line) };
}

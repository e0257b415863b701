import type { CardSides } from '@/lib/cards/card';

import type { Steps } from './run-steps';
import type { ParseResult, SkippedRow, SkipReason } from './types';

/** `name` is null for the cards that the source assigns to no deck. */
export type SourceDeck = { name: string | null; cardCount: number };

export type DescribedSkippedRow = SkippedRow & { excerpt: string };

export type CardSelection = { cards: CardSides[]; skippedRows: DescribedSkippedRow[] };

const CARDS_PER_STEP = 1000;

/** Returns the decks that the source names, in order of first appearance. */
export function listSourceDecks({ cardDeckNames }: ParseResult): SourceDeck[] {
  const cardCounts = new Map<string | null, number>();
  for (const name of cardDeckNames) cardCounts.set(name, (cardCounts.get(name) ?? 0) + 1);
  return Array.from(cardCounts, ([name, cardCount]) => ({ name, cardCount }));
}

/** No card contains NUL, so the key is unambiguous. */
function getCardKey({ front, back }: CardSides): string {
  return `${front}\0${back}`;
}

/**
 * Merges the source decks in `deckNames` (default: all) and removes each card whose front and back
 * equal those of an earlier card or one in `existingCards`. The returned `skippedRows` holds the
 * parser's skipped rows and the duplicates, ordered by line.
 */
export function* selectNewCards(
  result: ParseResult,
  existingCards: readonly CardSides[],
  deckNames?: readonly (string | null)[],
): Steps<CardSelection> {
  const selectedDeckNames = deckNames && new Set(deckNames);
  const reasonsByKey = new Map<string, SkipReason>(
    existingCards.map((card) => [getCardKey(card), 'duplicate_in_deck']),
  );
  const cards: CardSides[] = [];
  const skippedRows = result.skippedRows.map((row, index) => ({
    ...row,
    excerpt: result.skippedRowExcerpts[index] ?? '',
  }));

  for (const [index, card] of result.cards.entries()) {
    if (index > 0 && index % CARDS_PER_STEP === 0) yield index / result.cards.length;
    if (selectedDeckNames && !selectedDeckNames.has(result.cardDeckNames[index] ?? null)) continue;
    const key = getCardKey(card);
    const reason = reasonsByKey.get(key);
    if (reason) {
      skippedRows.push({ line: result.cardLines[index] ?? 0, reason, excerpt: card.front });
    } else {
      reasonsByKey.set(key, 'duplicate_in_file');
      cards.push(card);
    }
  }
  return { cards, skippedRows: skippedRows.sort((first, second) => first.line - second.line) };
}

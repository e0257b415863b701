import { validateText } from '@/lib/text/validate-text';

export const MAX_CARD_SIDE_LENGTH = 1000;

/** A card is learned once its interval reaches this many days. */
export const LEARNED_INTERVAL_DAYS = 21;

export const CARD_STAGES = ['learned', 'learning', 'new'] as const;
export type CardStage = (typeof CARD_STAGES)[number];

export type CardSides = { front: string; back: string };

/** Selects one deck, the decks of one subject, or every deck when both are omitted. */
export type CardScope = { deckId?: string; subjectId?: string };

/** Returns the message to show beside each side's field, or null for a valid side. */
export function validateCardSides(sides: CardSides): Record<keyof CardSides, string | null> {
  return {
    front: validateText(sides.front, MAX_CARD_SIDE_LENGTH, 'Write a question or a prompt.'),
    back: validateText(sides.back, MAX_CARD_SIDE_LENGTH, 'Write the answer.'),
  };
}

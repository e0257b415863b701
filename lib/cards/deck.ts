import { MAX_TITLE_LENGTH, validateText } from '@/lib/text/validate-text';

export const ALL_DECKS_LABEL = 'All decks';

export type DeckFields = { name: string; subjectId: string | null };

/** Returns the message to show beside the name field, or null when `name` is valid. */
export function validateDeckName(name: string): string | null {
  return validateText(name, MAX_TITLE_LENGTH, 'Give your deck a name.');
}

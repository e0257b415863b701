import { countCharacters } from './count-characters';
import { formatNumber } from './format-count';

/** The limit for deck names, exam names and letter titles. */
export const MAX_TITLE_LENGTH = 80;

/** The form in which user text is stored: trimmed, and without NUL, which truncates in SQLite. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Returns the message to show beside a required text field, or null when `text` is valid. */
export function validateText(text: string, maxLength: number, emptyMessage: string): string | null {
  const characterCount = countCharacters(cleanText(text));
  if (characterCount === 0) return emptyMessage;
  if (characterCount > maxLength) return `Keep it to ${formatNumber(maxLength)} characters.`;
  return null;
}

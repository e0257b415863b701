import * as v from 'valibot';

import { isLocalDate, type LocalDate } from '@/lib/time/local-date';

export const LETTER_DRAFT_SCHEMA = v.object({
  /** The id that the letter takes when sealed. If a letter has this id, the draft is obsolete. */
  id: v.fallback(v.nullable(v.string()), null),
  title: v.fallback(v.string(), ''),
  body: v.fallback(v.string(), ''),
  deliveryDate: v.fallback(v.nullable(v.pipe(v.string(), v.check(isLocalDate))), null),
});

export type LetterFields = { title: string; body: string; deliveryDate: LocalDate | null };
export type LetterDraft = LetterFields & { id: string };

export const EMPTY_LETTER_FIELDS: LetterFields = { title: '', body: '', deliveryDate: null };

export function hasLetterText({ title, body }: LetterFields): boolean {
  return title.trim() !== '' || body.trim() !== '';
}

import * as v from '@badrap/valita';

import type { LocalDate } from '@/lib/time/local-date';
import { addFallback, LOCAL_DATE_SCHEMA } from '@/lib/validation/schemas';

export const LETTER_DRAFT_SCHEMA = v.object({
  /** The id that the letter takes when sealed. If a letter has this id, the draft is obsolete. */
  id: addFallback(v.string().nullable(), null),
  title: addFallback(v.string(), ''),
  body: addFallback(v.string(), ''),
  deliveryDate: addFallback(LOCAL_DATE_SCHEMA.nullable(), null),
});

export type LetterFields = { title: string; body: string; deliveryDate: LocalDate | null };
export type LetterDraft = LetterFields & { id: string };

export const EMPTY_LETTER_FIELDS: LetterFields = { title: '', body: '', deliveryDate: null };

export function hasLetterText({ title, body }: LetterFields): boolean {
  return title.trim() !== '' || body.trim() !== '';
}

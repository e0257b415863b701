import { EMPTY_LETTER_FIELDS, type LetterDraft } from '@/lib/letters/letter-draft';
import type { Connection } from '@/services/interfaces/database';
import type { PreferenceStore } from '@/services/interfaces/preferences';
import { hasLetter } from '@/services/storage/queries/letters';
import type { Services } from '@/services/types';

// Android cannot read back a stored value above 2 MB, and launch reads every preference.
const MAX_STORED_TEXT_LENGTH = 100_000;

export function saveLetterDraft({ preferences }: Services, draft: LetterDraft): Promise<void> {
  return preferences.update('letterDraft', {
    ...draft,
    title: draft.title.slice(0, MAX_STORED_TEXT_LENGTH),
    body: draft.body.slice(0, MAX_STORED_TEXT_LENGTH),
  });
}

export function clearLetterDraft(preferences: PreferenceStore): Promise<void> {
  return preferences.update('letterDraft', { ...EMPTY_LETTER_FIELDS, id: null });
}

/**
 * The stored draft, or null. Sealing commits the letter before it clears the draft, so a process
 * kill in between leaves a draft with the id of a letter. That draft is cleared, never returned.
 */
export async function readLetterDraft(
  connection: Connection,
  preferences: PreferenceStore,
): Promise<LetterDraft | null> {
  const { id, ...fields } = await preferences.read('letterDraft');
  if (id === null) return null;
  if (!(await hasLetter(connection, id))) return { ...fields, id };
  await clearLetterDraft(preferences);
  return null;
}

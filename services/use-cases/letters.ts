import { assertValid, RuleError } from '@/lib/errors';
import { getLetterNotificationId } from '@/lib/letters/delivery';
import type { LetterDraft } from '@/lib/letters/letter-draft';
import { validateLetter } from '@/lib/letters/validate-letter';
import { cleanText } from '@/lib/text/validate-text';
import { type LocalDate, toLocalDate, toTimestamp } from '@/lib/time/local-date';
import {
  deleteLetterRow,
  getLetter,
  insertLetter,
  markLetterOpened,
} from '@/services/storage/queries/letters';
import type { Services } from '@/services/types';

import { awardAchievements } from './award-achievements';
import { clearLetterDraft, readLetterDraft } from './letter-draft';
import { syncNotifications } from './sync-notifications';

export async function sealLetter(
  services: Services,
  draft: LetterDraft & { deliveryDate: LocalDate },
): Promise<void> {
  const writtenAt = services.clock.now();
  for (const [field, message] of Object.entries(validateLetter(draft, toLocalDate(writtenAt)))) {
    assertValid(field, message);
  }

  await services.database.write(async (connection) => {
    await insertLetter(connection, {
      id: draft.id,
      title: cleanText(draft.title),
      body: cleanText(draft.body),
      writtenAt,
      deliverAt: toTimestamp(draft.deliveryDate),
      state: 'sealed',
      notificationId: getLetterNotificationId(draft.id),
    });
    await awardAchievements(connection, 'letter', writtenAt);
  });
  // The letter is committed either way; `readLetterDraft` clears a draft that remains.
  await clearLetterDraft(services.preferences).catch(console.error);
  void syncNotifications(services);
}

export async function openLetter(services: Services, letterId: string): Promise<void> {
  await services.database.write(async (connection) => {
    const letter = await getLetter(connection, letterId, services.clock.now());
    if (letter?.state === 'sealed') {
      throw new RuleError(
        `Letter ${letterId} cannot be opened before deliverAt ${letter.deliverAt}`,
        'This letter is still sealed.',
      );
    }
    await markLetterOpened(connection, letterId);
  });
  void syncNotifications(services);
}

export async function deleteLetter(services: Services, letterId: string): Promise<void> {
  await services.database.write(async (connection) => {
    // Clears this letter's remaining draft, if any, while the row still identifies it as obsolete.
    await readLetterDraft(connection, services.preferences);
    await deleteLetterRow(connection, letterId);
  });
  void syncNotifications(services);
}

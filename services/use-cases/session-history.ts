import {
  deleteSessionRow,
  reinsertSession,
  updateSessionSubject,
} from '@/services/storage/queries/session-history';
import type { Session } from '@/services/storage/schema/sessions';
import type { Services } from '@/services/types';

import { awardAchievements } from './award-achievements';
import { syncNotifications } from './sync-notifications';

export function changeSessionSubject(
  { database }: Services,
  { sessionId, subjectId }: { sessionId: string; subjectId: string | null },
): Promise<void> {
  return database.write((connection) => updateSessionSubject(connection, sessionId, subjectId));
}

/** Returns the session for `restoreSession`, or null if it no longer exists. */
export async function deleteSession(
  services: Services,
  sessionId: string,
): Promise<Session | null> {
  const session = await services.database.write((connection) =>
    deleteSessionRow(connection, sessionId),
  );
  // The daily reminder depends on whether today has a session.
  void syncNotifications(services);
  return session;
}

export async function restoreSession(services: Services, session: Session): Promise<void> {
  await services.database.write(async (connection) => {
    await reinsertSession(connection, session);
    // Another session may have completed since the deletion.
    await awardAchievements(connection, 'session', services.clock.now());
  });
  void syncNotifications(services);
}

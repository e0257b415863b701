import { assertValid, RuleError } from '@/lib/errors';
import { type SubjectFields, validateSubjectName } from '@/lib/subjects/subject';
import { cleanText } from '@/lib/text/validate-text';
import {
  countSubjectSessions,
  deleteSubjectRow,
  listSubjects,
  updateSubjectArchived,
  upsertSubject,
} from '@/services/storage/queries/subjects';
import type { Services } from '@/services/types';

/** Creates a subject, or updates the one with `id`. Returns its id. */
export function saveSubject(
  { database, clock, createId }: Services,
  { id = createId(), name, color, icon }: SubjectFields & { id?: string },
): Promise<string> {
  return database.write(async (connection) => {
    const otherSubjects = (await listSubjects(connection)).filter((subject) => subject.id !== id);
    assertValid('name', validateSubjectName(name, otherSubjects));
    await upsertSubject(connection, {
      id,
      name: cleanText(name),
      color,
      icon,
      createdAt: clock.now(),
    });
    return id;
  });
}

export function setSubjectArchived(
  { database }: Services,
  { id, archived }: { id: string; archived: boolean },
): Promise<void> {
  return database.write((connection) => updateSubjectArchived(connection, id, archived));
}

/** Deletes a subject that has no sessions. Foreign keys unlink its decks and exams. */
export function deleteSubject({ database }: Services, subjectId: string): Promise<void> {
  return database.write(async (connection) => {
    const sessionCount = await countSubjectSessions(connection, subjectId);
    if (sessionCount > 0) {
      throw new RuleError(
        `Subject ${subjectId} cannot be deleted: sessionCount is ${sessionCount}`,
        'This subject has sessions, so it can only be archived.',
      );
    }
    await deleteSubjectRow(connection, subjectId);
  });
}

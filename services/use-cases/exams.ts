import { assertValid } from '@/lib/errors';
import { type ExamFields, validateExamDate, validateExamName } from '@/lib/goals/exam';
import { cleanText } from '@/lib/text/validate-text';
import { toLocalDate } from '@/lib/time/local-date';
import { deleteExamRow, findExam, upsertExam } from '@/services/storage/queries/exams';
import type { Services } from '@/services/types';

/** Creates an exam, or updates the one with `id`. Returns its id. */
export function saveExam(
  { database, clock, createId }: Services,
  { id = createId(), name, subjectId, examDate }: ExamFields & { id?: string },
): Promise<string> {
  return database.write(async (connection) => {
    const now = clock.now();
    const storedExam = await findExam(connection, id);
    assertValid('name', validateExamName(name));
    assertValid('examDate', validateExamDate(examDate, toLocalDate(now), storedExam?.examDate));
    await upsertExam(connection, {
      id,
      name: cleanText(name),
      subjectId,
      examDate,
      createdAt: now,
    });
    return id;
  });
}

export function deleteExam({ database }: Services, examId: string): Promise<void> {
  return database.write((connection) => deleteExamRow(connection, examId));
}

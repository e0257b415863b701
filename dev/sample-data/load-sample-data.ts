import { addCalendarDays, toLocalDate, toTimestamp } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { upsertSubject } from '@/services/storage/queries/subjects';
import { achievements } from '@/services/storage/schema/achievements';
import { decks } from '@/services/storage/schema/cards';
import { exams } from '@/services/storage/schema/exams';
import { letters } from '@/services/storage/schema/letters';
import { sessions } from '@/services/storage/schema/sessions';
import { subjects } from '@/services/storage/schema/subjects';
import type { Services } from '@/services/types';
import { awardAchievements } from '@/services/use-cases/award-achievements';

import { insertSampleCards } from './insert-sample-cards';
import { insertSampleSessions } from './insert-sample-sessions';
import { SAMPLE_EXAMS, SAMPLE_LETTERS, SAMPLE_SUBJECTS } from './sample-content';

async function hasStudyData(connection: Connection): Promise<boolean> {
  for (const table of [subjects, sessions, decks, exams, letters]) {
    if ((await connection.$count(table)) > 0) return true;
  }
  return false;
}

async function insertSemester(connection: Connection, now: number): Promise<void> {
  function getDate(dayOffset: number): string {
    return addCalendarDays(toLocalDate(now), dayOffset);
  }

  const semesterStart = toTimestamp(getDate(-119), 8);
  for (const subject of SAMPLE_SUBJECTS) {
    await upsertSubject(connection, { ...subject, createdAt: semesterStart });
  }
  await insertSampleSessions(connection, now);
  await insertSampleCards(connection, now);
  await connection.insert(exams).values(
    SAMPLE_EXAMS.map(({ createdDay, examDay, ...exam }) => ({
      ...exam,
      createdAt: toTimestamp(getDate(createdDay), 8),
      examDate: getDate(examDay),
    })),
  );
  await connection.insert(letters).values(
    SAMPLE_LETTERS.map(({ writtenDay, deliveryDay, ...letter }) => ({
      ...letter,
      writtenAt: toTimestamp(getDate(writtenDay), 21),
      deliverAt: toTimestamp(getDate(deliveryDay)),
    })),
  );
  await awardAchievements(connection, 'letter', semesterStart);
  await connection.update(achievements).set({ isCelebrated: true });
}

/** Fills an empty app with a semester that ends today. Resolves to false if it already has data. */
export async function loadSampleData({ database, preferences, clock }: Services): Promise<boolean> {
  await database.open();
  if (await database.read(hasStudyData)) return false;

  await database.write((connection) => insertSemester(connection, clock.now()));
  await preferences.update('app', { onboarded: true });
  return true;
}

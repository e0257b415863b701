import type { Grade } from '@/lib/cards/schedule-card';
import type { StatsPeriod } from '@/lib/stats/periods';
import type { Connection } from '@/services/interfaces/database';
import { reviewLogs } from '@/services/storage/schema/cards';
import { readPeriodStats } from '@/services/use-cases/read-stats';

import { createTestServices, type TestServices } from './create-test-services';
import { insertSession, insertSubject } from './fixtures';

/** Runs `read` at the time of the services' clock. */
export function readNow<Result>(
  { database, clock }: TestServices,
  read: (connection: Connection, now: number) => Promise<Result>,
) {
  return database.read((connection) => read(connection, clock.now()));
}

/** Weeks start on Monday. */
export function readStats(services: TestServices, period: StatsPeriod, offset = 0) {
  return readNow(services, (connection, now) =>
    readPeriodStats(connection, { period, offset, firstWeekday: 1 }, now),
  );
}

/** One 25-minute session without a subject at each local time. */
export async function insertSessions(services: TestServices, startTimes: string[]) {
  for (const startTime of startTimes) await insertSession(services, startTime);
}

/** One review for each of `grades` at the local time `time`. */
export function insertReviews({ database, createId }: TestServices, time: string, grades: Grade[]) {
  const id = createId();
  const reviewedAt = new Date(time).getTime();
  return database.write(async (connection) => {
    await connection
      .insert(reviewLogs)
      .values(
        grades.map((grade) => ({ id: createId(), cardId: id, grade, reviewedAt, newInterval: 1 })),
      );
  });
}

/** It is Wednesday 3 February, with 50 minutes of Law on Monday and 25 without a subject today. */
export async function createStudyWeek() {
  const services = await createTestServices({ now: '2027-02-03T12:00' });
  const subjectId = await insertSubject(services, 'Law');
  await insertSession(services, '2027-01-25T09:00', { minutes: 60 });
  await insertSession(services, '2027-02-01T09:00', { subjectId, minutes: 50 });
  await insertSession(services, '2027-02-03T09:00');
  return services;
}

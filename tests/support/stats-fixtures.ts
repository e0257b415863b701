import type { Grade } from '@/lib/cards/schedule-card';
import type { StatsPeriod } from '@/lib/stats/periods';
import type { Connection } from '@/services/interfaces/database';
import { cards, decks, reviewLogs } from '@/services/storage/schema/cards';
import { readPeriodStats } from '@/services/use-cases/read-stats';

import type { TestServices } from './create-test-services';
import { insertSession } from './fixtures';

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

/** One review for each of `grades`, of a new card in a new deck, at the local time `time`. */
export function insertReviews({ database, createId }: TestServices, time: string, grades: Grade[]) {
  const id = createId();
  const reviewedAt = new Date(time).getTime();
  return database.write(async (connection) => {
    await connection.insert(decks).values({ id, name: id, createdAt: 0 });
    await connection
      .insert(cards)
      .values({ id, deckId: id, front: 'Q', back: 'A', searchText: '', dueAt: 0, createdAt: 0 });
    await connection
      .insert(reviewLogs)
      .values(
        grades.map((grade) => ({ id: createId(), cardId: id, grade, reviewedAt, newInterval: 1 })),
      );
  });
}

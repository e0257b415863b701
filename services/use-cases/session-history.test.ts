import { addCalendarDays } from '@/lib/time/local-date';
import { listHistoryDays } from '@/services/storage/queries/session-history';
import { sessions } from '@/services/storage/schema/sessions';
import { createTestServices } from '@/tests/support/create-test-services';
import { insertSession, insertSubject, readRows } from '@/tests/support/fixtures';
import { insertSessions, readNow } from '@/tests/support/stats-fixtures';

import { readStatsOverview } from './read-stats';
import { changeSessionSubject, deleteSession, restoreSession } from './session-history';
import { deleteSubject } from './subjects';

async function createDeletedSession() {
  const services = await createTestServices();
  const subjectId = await insertSubject(services, 'Law');
  const session = await deleteSession(
    services,
    await insertSession(services, '2027-02-01T08:00', { subjectId }),
  );
  if (!session) throw new Error('deleteSession returned null for an existing session');
  return { services, subjectId, session };
}

test('a page holds 14 whole days, and the next page continues after them', async () => {
  const services = await createTestServices();
  for (let dayIndex = 0; dayIndex < 15; dayIndex += 1) {
    const date = addCalendarDays('2027-01-01', dayIndex);
    await insertSessions(services, [`${date}T08:00`, `${date}T20:00`]);
  }

  const firstPage = await readNow(services, (connection) => listHistoryDays(connection, null));
  const lastPage = await readNow(services, (connection) =>
    listHistoryDays(connection, firstPage.nextCursor),
  );

  expect(firstPage.items).toHaveLength(14);
  expect(lastPage).toMatchObject({
    items: [
      { date: '2027-01-01', totalMinutes: 50, sessions: [{ localHour: 20 }, { localHour: 8 }] },
    ],
    nextCursor: null,
  });
});

test('changing a subject affects only that session', async () => {
  const services = await createTestServices();
  const subjectId = await insertSubject(services, 'Law');
  const sessionId = await insertSession(services, '2027-02-01T08:00');
  await insertSession(services, '2027-02-01T09:00');

  await changeSessionSubject(services, { sessionId, subjectId });

  expect(await readRows(services, sessions)).toMatchObject([{ subjectId }, { subjectId: null }]);
});

test('deleting the only session of a day lowers the totals and splits the streak', async () => {
  const services = await createTestServices();
  await insertSessions(services, ['2027-01-30T08:00', '2027-02-01T08:00']);

  await deleteSession(services, await insertSession(services, '2027-01-31T08:00'));

  expect(await readNow(services, readStatsOverview)).toMatchObject({
    totalMinutes: 50,
    currentStreak: 1,
    bestStreak: 1,
  });
});

test('restoring a session twice brings back one row with every field', async () => {
  const { services, session } = await createDeletedSession();

  await restoreSession(services, session);
  await restoreSession(services, session);

  expect(await readRows(services, sessions)).toEqual([session]);
});

test('a session whose subject was deleted meanwhile is restored without one', async () => {
  const { services, subjectId, session } = await createDeletedSession();
  await deleteSubject(services, subjectId);

  await restoreSession(services, session);

  expect(await readRows(services, sessions)).toMatchObject([{ subjectId: null, actualMin: 25 }]);
});

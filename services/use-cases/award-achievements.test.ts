import type { AchievementTrigger } from '@/lib/achievements/achievement-rules';
import type { Grade } from '@/lib/cards/schedule-card';
import { addCalendarDays } from '@/lib/time/local-date';
import { achievements } from '@/services/storage/schema/achievements';
import { letters } from '@/services/storage/schema/letters';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertSession, readRows } from '@/tests/support/fixtures';
import { insertReviews, insertSessions } from '@/tests/support/stats-fixtures';

import { awardAchievements } from './award-achievements';
import { deleteSession } from './session-history';

const TIME = '2027-02-01T08:00';

/** Returns the code of every achievement earned so far. */
async function evaluateAchievements(services: TestServices, trigger: AchievementTrigger) {
  await services.database.write((connection) =>
    awardAchievements(connection, trigger, services.clock.now()),
  );
  return (await readRows(services, achievements)).map(({ code }) => code);
}

test.each([
  ['first_session', 1],
  ['sessions_10', 10],
  ['sessions_50', 50],
  ['sessions_100', 100],
])('%s is earned by session %i and no sooner', async (code, sessionCount) => {
  const services = await createTestServices();
  await insertSessions(services, new Array<string>(sessionCount - 1).fill(TIME));
  expect(await evaluateAchievements(services, 'session')).not.toContain(code);

  await insertSession(services, TIME);

  expect(await evaluateAchievements(services, 'session')).toContain(code);
});

test.each([
  ['streak_3', 3],
  ['streak_7', 7],
  ['streak_30', 30],
])('%s is earned on consecutive day %i and no sooner', async (code, dayCount) => {
  const services = await createTestServices();
  for (let daysAgo = 1; daysAgo < dayCount; daysAgo += 1) {
    await insertSession(services, `${addCalendarDays('2027-02-01', -daysAgo)}T08:00`);
  }
  expect(await evaluateAchievements(services, 'session')).not.toContain(code);

  await insertSession(services, TIME);

  expect(await evaluateAchievements(services, 'session')).toContain(code);
});

test.each([
  ['hours_10', 600],
  ['hours_100', 6000],
])('%s is earned at minute %i and no sooner', async (code, minutes) => {
  const services = await createTestServices();
  await insertSession(services, TIME, { minutes: minutes - 1 });
  expect(await evaluateAchievements(services, 'session')).not.toContain(code);

  await insertSession(services, TIME, { minutes: 1 });

  expect(await evaluateAchievements(services, 'session')).toContain(code);
});

test('reviews_100 is earned by review 100 and no sooner', async () => {
  const services = await createTestServices();
  await insertReviews(services, TIME, new Array<Grade>(99).fill(2));
  expect(await evaluateAchievements(services, 'review')).toEqual([]);

  await insertReviews(services, TIME, [0]);

  expect(await evaluateAchievements(services, 'review')).toEqual(['reviews_100']);
});

test('first_letter is earned by a sealed letter', async () => {
  const services = await createTestServices();
  await services.database.write((connection) =>
    connection.insert(letters).values({
      id: 'letter',
      title: 'Hello',
      body: 'Keep going',
      writtenAt: 0,
      deliverAt: 1,
      state: 'sealed',
    }),
  );

  expect(await evaluateAchievements(services, 'letter')).toEqual(['first_letter']);
});

test('three study days with a gap earn no streak', async () => {
  const services = await createTestServices();
  await insertSessions(services, ['2027-01-29T08:00', '2027-01-31T08:00', TIME]);

  expect(await evaluateAchievements(services, 'session')).toEqual(['first_session']);
});

test('an achievement keeps the time at which it was first earned', async () => {
  const services = await createTestServices({ now: '2027-02-01T10:00Z' });
  await insertSession(services, TIME);
  await evaluateAchievements(services, 'session');
  services.clock.setTime('2027-02-02T10:00');

  await evaluateAchievements(services, 'session');

  expect(await readRows(services, achievements)).toMatchObject([
    { earnedAt: Date.parse('2027-02-01T10:00Z') },
  ]);
});

test('an achievement stays earned after its session is deleted', async () => {
  const services = await createTestServices();
  const sessionId = await insertSession(services, TIME);
  await evaluateAchievements(services, 'session');

  await deleteSession(services, sessionId);

  expect(await evaluateAchievements(services, 'session')).toEqual(['first_session']);
});

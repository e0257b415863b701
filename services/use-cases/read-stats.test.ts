import fc from 'fast-check';

import { sumValues } from '@/lib/stats/period-summary';
import { STATS_PERIODS } from '@/lib/stats/periods';
import { sessions } from '@/services/storage/schema/sessions';
import { createTestServices } from '@/tests/support/create-test-services';
import {
  expirePremium,
  grantPremium,
  insertSession,
  insertSubject,
  readRows,
} from '@/tests/support/fixtures';
import { insertReviews, insertSessions, readNow, readStats } from '@/tests/support/stats-fixtures';

import { readHourGrid, readStatsOverview, readStreaks, readYearCalendar } from './read-stats';

describe('days', () => {
  test('a session at 00:10 in Kolkata counts on that local date', async () => {
    setTimeZone('Asia/Kolkata');
    const services = await createTestServices({ now: '2027-02-10T09:00' });
    await insertSession(services, '2027-02-10T00:10');

    expect(await readStats(services, 'day')).toMatchObject({
      totalMinutes: 25,
      previousMinutes: 0,
    });
  });

  test('a session across midnight counts on the day it started', async () => {
    const services = await createTestServices({ now: '2027-02-04T00:15' });
    await insertSessions(services, ['2027-02-01T12:00', '2027-02-02T12:00', '2027-02-03T23:50']);

    expect(await readStats(services, 'day', 1)).toMatchObject({ totalMinutes: 25 });
    expect(await readStats(services, 'day')).toMatchObject({ totalMinutes: 0 });
    expect(await readNow(services, readStreaks)).toMatchObject({ currentStreak: 3 });
  });

  test('a streak from Tokyo is the same in Los Angeles', async () => {
    setTimeZone('Asia/Tokyo');
    const services = await createTestServices();
    await insertSessions(services, ['2027-02-01T08:00', '2027-02-02T20:00', '2027-02-03T20:00']);

    setTimeZone('America/Los_Angeles');
    services.clock.setTime('2027-02-03T12:00');

    expect(await readNow(services, readStreaks)).toEqual({ currentStreak: 3, bestStreak: 3 });
  });

  test('a session dated after a corrected clock is kept but not counted today', async () => {
    const services = await createTestServices({ now: '2027-02-01T12:00' });
    await insertSessions(services, ['2027-02-05T10:00', '2027-02-01T10:00']);

    expect(await readStats(services, 'day')).toMatchObject({ sessionCount: 1 });
    expect(await readNow(services, readStreaks)).toMatchObject({ currentStreak: 1 });
    expect(await readRows(services, sessions)).toHaveLength(2);
  });

  test('a week can span two years while a month does not', async () => {
    const services = await createTestServices({ now: '2027-01-03T18:00' });
    await grantPremium(services);
    await insertSessions(services, ['2026-12-27T12:00', '2026-12-28T12:00', '2027-01-03T12:00']);

    expect(await readStats(services, 'week')).toMatchObject({ totalMinutes: 50 });
    expect(await readStats(services, 'month')).toMatchObject({ totalMinutes: 25 });
  });

  test('the week in which the clocks go forward has one bar for each date', async () => {
    const services = await createTestServices({ now: '2027-03-29T00:30' });
    await insertSessions(services, ['2027-03-22T00:00', '2027-03-28T23:30', '2027-03-29T00:00']);

    const stats = await readStats(services, 'week', 1);

    expect(stats?.bars.map(({ minutes }) => minutes)).toEqual([25, 0, 0, 0, 0, 0, 25]);
  });
});

test('the comparison stops at the same weekday and time of the previous week', async () => {
  const services = await createTestServices({ now: '2027-02-03T10:30' });
  await insertSessions(services, [
    '2027-01-25T22:00',
    '2027-01-27T10:00',
    '2027-01-27T11:00',
    '2027-01-28T08:00',
  ]);

  expect(await readStats(services, 'week')).toMatchObject({ previousMinutes: 50 });
});

test.each([
  ['had not started', '2027-02-02T10:50'],
  ['was still running', '2027-02-02T09:55'],
])('the comparison leaves out a session that %s at this time yesterday', async (_, startTime) => {
  const services = await createTestServices({ now: '2027-02-03T10:05' });
  await insertSession(services, startTime);

  expect(await readStats(services, 'day')).toMatchObject({ previousMinutes: 0 });
});

test('every review in the period except Again counts as remembered', async () => {
  const services = await createTestServices({ now: '2027-02-02T10:00' });
  await insertReviews(services, '2027-02-01T00:00', [0, 1, 2, 3]);
  await insertReviews(services, '2027-02-02T00:00', [2]);

  expect(await readStats(services, 'day', 1)).toMatchObject({ reviewCount: 4, rememberedCount: 3 });
});

test('the first activity can be a review that precedes every session', async () => {
  const services = await createTestServices();
  await insertReviews(services, '2027-01-05T10:00', [2]);
  await insertSession(services, '2027-01-20T10:00');

  expect(await readNow(services, readStatsOverview)).toMatchObject({
    firstActivityDate: '2027-01-05',
  });
});

test('the hour grid places a Sunday session in the last row of a Monday week', async () => {
  const services = await createTestServices();
  await grantPremium(services);
  await insertSession(services, '2027-01-31T20:10');

  const grid = await readNow(services, (connection, now) => readHourGrid(connection, 1, now));

  expect(grid?.[6]?.[20]).toBe(25);
});

test('the year calendar starts on the first of the month eleven months ago', async () => {
  const services = await createTestServices();
  await grantPremium(services);
  await insertSessions(services, ['2026-02-28T10:00', '2026-03-02T10:00']);

  const calendar = await readNow(services, (connection, now) =>
    readYearCalendar(connection, 0, now),
  );

  expect(calendar?.dailyMinutes.slice(0, 3)).toEqual([0, 25, 0]);
});

test('bars, pie and total of stored sessions add up to the same minutes', async () => {
  const services = await createTestServices({ now: '2027-02-03T23:00' });
  await grantPremium(services);
  const subjectIds: (string | null)[] = [null];
  for (const name of 'ABCDEFGH') subjectIds.push(await insertSubject(services, name));
  const session = fc.record({
    day: fc.integer({ min: 1, max: 9 }),
    hour: fc.integer({ min: 10, max: 23 }),
    minutes: fc.integer({ min: 1, max: 120 }),
    subjectId: fc.constantFrom(...subjectIds),
  });
  const dayRanges = { day: [3, 3], week: [1, 7], month: [1, 28] } as const;

  await fc.assert(
    fc.asyncProperty(
      fc.array(session, { maxLength: 25, size: 'max' }),
      fc.constantFrom(...STATS_PERIODS),
      async (rows, period) => {
        await services.database.write((connection) => connection.delete(sessions));
        for (const row of rows)
          await insertSession(services, `2027-02-0${row.day}T${row.hour}:00`, row);
        const [firstDay, lastDay] = dayRanges[period];
        const periodRows = rows.filter(({ day }) => day >= firstDay && day <= lastDay);

        const stats = await readStats(services, period);

        for (const parts of [periodRows, stats?.bars ?? [], stats?.slices ?? []]) {
          expect(sumValues(parts.map(({ minutes }) => minutes))).toBe(stats?.totalMinutes);
        }
      },
    ),
    { numRuns: 30 },
  );
});

describe('without Premium', () => {
  test('the week is read without subjects', async () => {
    const services = await createTestServices();
    await insertSession(services, '2027-02-01T08:00', {
      subjectId: await insertSubject(services, 'Law'),
    });
    const runStatement = jest.spyOn(services.sql, 'run');

    expect(await readStats(services, 'week')).toMatchObject({ totalMinutes: 25, slices: [] });
    expect(runStatement).not.toHaveBeenCalledWith(
      expect.stringContaining('subject'),
      expect.anything(),
    );
  });

  test('the month, the hour grid and the year calendar read no sessions', async () => {
    const services = await createTestServices();
    await grantPremium(services);
    await expirePremium(services);
    const runStatement = jest.spyOn(services.sql, 'run');

    expect(await readStats(services, 'month')).toBeNull();
    expect(
      await readNow(services, (connection, now) => readHourGrid(connection, 1, now)),
    ).toBeNull();
    expect(
      await readNow(services, (connection, now) => readYearCalendar(connection, 0, now)),
    ).toBeNull();
    expect(runStatement).not.toHaveBeenCalledWith(
      expect.stringContaining('sessions'),
      expect.anything(),
    );
  });
});

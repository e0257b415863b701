import { sessions } from '@/services/storage/schema/sessions';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertSession, readRows } from '@/tests/support/fixtures';
import { createRunningTimer, updateTimerAt } from '@/tests/support/timer';

import { readFocusSummary } from './focus-summary';

afterEach(() => setTimeZone('Europe/Berlin'));

function readSummaryAt({ database }: TestServices, localTime: string) {
  return database.read((connection) => readFocusSummary(connection, Date.parse(localTime)));
}

test('a session at 00:10 in Kolkata counts on that date', async () => {
  setTimeZone('Asia/Kolkata');
  const services = await createRunningTimer({}, '2027-02-10T00:10');
  await updateTimerAt(services, '2027-02-10T00:35');

  expect(await readSummaryAt(services, '2027-02-10T12:00')).toMatchObject({ sessionCount: 1 });
});

test('a session across midnight counts on the day that it started', async () => {
  const services = await createRunningTimer({}, '2027-02-03T23:50');
  await insertSession(services, '2027-02-01T12:00');
  await insertSession(services, '2027-02-02T12:00');

  await updateTimerAt(services, '2027-02-04T00:15');

  expect(await readSummaryAt(services, '2027-02-04T00:15')).toEqual({
    sessionCount: 0,
    totalMinutes: 0,
    currentStreak: 3,
  });
});

test('a streak from Tokyo is unchanged in Los Angeles', async () => {
  setTimeZone('Asia/Tokyo');
  const services = await createTestServices();
  for (const time of ['02-01T08:00', '02-02T20:00', '02-03T20:00']) {
    await insertSession(services, `2027-${time}`);
  }

  setTimeZone('America/Los_Angeles');

  expect(await readSummaryAt(services, '2027-02-03T12:00')).toMatchObject({ currentStreak: 3 });
});

test('a session dated in the future is kept and does not count today', async () => {
  const services = await createRunningTimer();
  await insertSession(services, '2027-02-05T10:00');

  await updateTimerAt(services, '10:25');

  expect(await readSummaryAt(services, '2027-02-01T11:00')).toMatchObject({
    sessionCount: 1,
    currentStreak: 1,
  });
  expect(await readRows(services, sessions)).toHaveLength(2);
});

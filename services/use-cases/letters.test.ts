import { yieldToEventLoop } from '@/lib/async/yield-to-event-loop';
import { addCalendarDays, toTimestamp } from '@/lib/time/local-date';
import { getDiarySummary, getLetter, listLetters } from '@/services/storage/queries/letters';
import { achievements } from '@/services/storage/schema/achievements';
import { letters } from '@/services/storage/schema/letters';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertSession, readRows } from '@/tests/support/fixtures';
import { sealTestLetter } from '@/tests/support/letter-fixtures';

import { deleteLetter, openLetter } from './letters';
import { syncNotifications } from './sync-notifications';
import { updateTimer } from './timer';

function readLetter({ database, clock }: TestServices, letterId: string) {
  return database.read((connection) => getLetter(connection, letterId, clock.now()));
}

/** A use case does not wait for its notification rebuild, which ends within one event loop turn. */
async function listPending({ notifications }: TestServices) {
  await yieldToEventLoop();
  return notifications.getPending();
}

function readSummary({ database, clock }: TestServices) {
  return database.read((connection) => getDiarySummary(connection, clock.now()));
}

describe.each([
  ['an ordinary day', '2027-02-02', '2027-02-01T23:00Z', '2027-02-02T07:00Z'],
  ['the start of daylight saving', '2027-03-28', '2027-03-27T23:00Z', '2027-03-28T06:00Z'],
  ['the day after it starts', '2027-03-29', '2027-03-28T22:00Z', '2027-03-29T06:00Z'],
  ['the end of daylight saving', '2027-10-31', '2027-10-30T22:00Z', '2027-10-31T07:00Z'],
  ['29 February', '2028-02-29', '2028-02-28T23:00Z', '2028-02-29T07:00Z'],
])('a letter for %s in Berlin', (_, deliveryDate, unlockTime, notificationTime) => {
  test('unlocks at 00:00 and no earlier', async () => {
    const services = await createTestServices();
    const letterId = await sealTestLetter(services, deliveryDate);

    services.clock.setTime(Date.parse(unlockTime) - 1);
    expect(await readLetter(services, letterId)).toMatchObject({ state: 'sealed' });
    services.clock.setTime(unlockTime);
    expect(await readLetter(services, letterId)).toMatchObject({ state: 'delivered' });
  });

  test('notifies at 08:00', async () => {
    const services = await createTestServices();
    await sealTestLetter(services, deliveryDate);

    expect(await listPending(services)).toMatchObject([{ fireAt: Date.parse(notificationTime) }]);
  });
});

test('a letter for today is refused', async () => {
  const services = await createTestServices();

  await expect(sealTestLetter(services, '2027-02-01')).rejects.toThrow('deliveryDate is invalid');
  expect(await readRows(services, letters)).toEqual([]);
});

test('sealing earns the First letter badge', async () => {
  const services = await createTestServices();

  await sealTestLetter(services, '2027-02-02');

  expect(await readRows(services, achievements)).toMatchObject([{ code: 'first_letter' }]);
});

test('a sealed letter cannot be opened', async () => {
  const services = await createTestServices();
  const letterId = await sealTestLetter(services, '2027-02-02');

  await expect(openLetter(services, letterId)).rejects.toThrow('cannot be opened before deliverAt');
});

test('no query or notification contains the text of a sealed letter', async () => {
  const services = await createTestServices();
  const letterId = await sealTestLetter(services, '2027-02-02');

  const output = JSON.stringify([
    await readLetter(services, letterId),
    await readSummary(services),
    await services.database.read((connection) => listLetters(connection, services.clock.now())),
    await listPending(services),
  ]);

  expect(output).toContain(letterId);
  expect(output).not.toContain('Secret');
});

test('an opened letter has its text unchanged apart from trimming', async () => {
  const services = await createTestServices();
  const letterId = await sealTestLetter(services, '2027-02-02', {
    title: ' 100% <b> ',
    body: `"a_b"\n\n'𠮷'\n`,
  });
  services.clock.setTime('2027-02-02T09:00');

  await openLetter(services, letterId);

  expect(await readLetter(services, letterId)).toMatchObject({
    title: '100% <b>',
    body: `"a_b"\n\n'𠮷'`,
  });
});

test('an opened letter totals only the sessions started since it was written', async () => {
  const services = await createTestServices();
  await insertSession(services, '2027-02-01T09:00');
  const letterId = await sealTestLetter(services, '2027-02-02');
  await insertSession(services, '2027-02-01T11:00', { minutes: 50 });
  services.clock.setTime('2027-02-02T09:00');

  await openLetter(services, letterId);

  expect(await readLetter(services, letterId)).toMatchObject({
    totalsSinceWritten: { sessionCount: 1, totalMinutes: 50 },
  });
});

test('a delivered letter keeps its notification until it is opened', async () => {
  const services = await createTestServices();
  const letterId = await sealTestLetter(services, '2027-02-02');
  services.clock.setTime('2027-02-02T07:00');

  await syncNotifications(services);
  expect(await listPending(services)).toMatchObject([{ href: `/diary/${letterId}` }]);
  await openLetter(services, letterId);
  expect(await listPending(services)).toEqual([]);
});

test('deleting a sealed letter cancels its notification', async () => {
  const services = await createTestServices();

  await deleteLetter(services, await sealTestLetter(services, '2027-02-02'));

  expect(await listPending(services)).toEqual([]);
});

describe('with 70 sealed letters and a running timer', () => {
  const deliveryDates = Array.from({ length: 70 }, (_, index) =>
    addCalendarDays('2027-02-02', index),
  );
  let services: TestServices;

  beforeEach(async () => {
    services = await createTestServices();
    for (const date of [...deliveryDates].reverse()) await sealTestLetter(services, date);
    await updateTimer(services, { type: 'start' });
  });

  test('60 notifications are pending: the timer’s, then the nearest letters', async () => {
    const pending = await listPending(services);

    expect(pending).toHaveLength(60);
    expect(pending[0]).toMatchObject({ channel: 'timer' });
    expect(pending[1]).toMatchObject({ fireAt: Date.parse('2027-02-02T08:00') });
    expect(pending[59]).toMatchObject({ fireAt: Date.parse('2027-04-01T08:00') });
  });

  test('a later rebuild schedules the letters that did not fit', async () => {
    services.clock.setTime('2027-03-01T10:00');

    await syncNotifications(services);

    expect((await listPending(services)).at(-1)?.fireAt).toBe(Date.parse('2027-04-12T08:00'));
  });

  test('every letter unlocks on its date', async () => {
    for (const [index, date] of deliveryDates.entries()) {
      services.clock.setTime(toTimestamp(date));
      expect((await readSummary(services)).deliveredCount).toBe(index + 1);
    }
  });
});

import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertSession } from '@/tests/support/fixtures';

import { saveReminder } from './reminder';
import { syncNotifications } from './sync-notifications';
import { updateTimer } from './timer';

async function listReminderTimes(services: TestServices) {
  await syncNotifications(services);
  return services.notifications
    .getPending()
    .filter(({ channel }) => channel === 'reminder')
    .map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));
}

async function createServicesWithReminder(now = '2027-02-01T10:00') {
  const services = await createTestServices({ now });
  await saveReminder(services, { isEnabled: true, hour: 18, minute: 30 });
  return services;
}

test('the reminder is off by default', async () => {
  expect(await listReminderTimes(await createTestServices())).toEqual([]);
});

test('turning it on schedules each weekday', async () => {
  const services = await createServicesWithReminder();

  expect(services.notifications.getPending()).toHaveLength(7);
});

test('turning it off cancels every reminder', async () => {
  const services = await createServicesWithReminder();

  await saveReminder(services, { isEnabled: false });

  expect(services.notifications.getPending()).toEqual([]);
});

test('after today’s time it starts tomorrow', async () => {
  const services = await createServicesWithReminder('2027-02-01T18:30');

  expect((await listReminderTimes(services))[0]).toBe('2027-02-02T17:30');
});

test('it keeps its local time across the start of daylight saving', async () => {
  const services = await createServicesWithReminder('2027-03-27T10:00');

  expect((await listReminderTimes(services)).slice(0, 2)).toEqual([
    '2027-03-27T17:30',
    '2027-03-28T16:30',
  ]);
});

test('it skips a day that has a session', async () => {
  const services = await createServicesWithReminder();

  await insertSession(services, '2027-02-01T09:00');

  expect((await listReminderTimes(services))[0]).toBe('2027-02-02T17:30');
});

test('it skips the day of a running session, which can end in the background', async () => {
  const services = await createServicesWithReminder();

  await updateTimer(services, { type: 'start' });

  expect((await listReminderTimes(services))[0]).toBe('2027-02-02T17:30');
});

test.each(['pause', 'reset', 'skip'] as const)('it returns after a %s', async (type) => {
  const services = await createServicesWithReminder();
  await updateTimer(services, { type: 'start' });

  await updateTimer(services, { type });

  expect((await listReminderTimes(services))[0]).toBe('2027-02-01T17:30');
});

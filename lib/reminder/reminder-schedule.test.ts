import { toLocalDate } from '@/lib/time/local-date';

import { createReminderNotifications } from './reminder-schedule';

const MONDAY = '2027-02-01';

function createReminders(localTime: string, studyDates: string[] = [], hour = 18) {
  return createReminderNotifications({ hour, minute: 30 }, studyDates, Date.parse(localTime));
}

test('every weekday repeats, starting with the next reminder', () => {
  const reminders = createReminders(`${MONDAY}T10:00`);

  expect(reminders.map(({ weeklyTime }) => weeklyTime)).toEqual(
    [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({ weekday, hour: 18, minute: 30 })),
  );
});

describe('on a day with a session, before the reminder’s time', () => {
  const reminders = createReminders(`${MONDAY}T10:00`, [MONDAY]);

  test('only the other weekdays repeat', () => {
    const weekdays = reminders.flatMap(({ weeklyTime }) => weeklyTime?.weekday ?? []);

    expect(weekdays).toEqual([2, 3, 4, 5, 6, 0]);
  });

  test('its weekday has single reminders for the next eight weeks', () => {
    const dates = reminders
      .filter(({ weeklyTime }) => !weeklyTime)
      .map(({ fireAt }) => toLocalDate(fireAt).slice(5));

    expect(dates).toEqual(['02-08', '02-15', '02-22', '03-01', '03-08', '03-15', '03-22', '03-29']);
  });
});

test('on a day with a session, its weekday repeats once the reminder’s time has passed', () => {
  const reminders = createReminders(`${MONDAY}T19:00`, [MONDAY]);

  expect(reminders.at(-1)).toMatchObject({
    fireAt: Date.parse('2027-02-08T18:30'),
    weeklyTime: { weekday: 1 },
  });
});

test('a time that daylight saving skips once keeps its hour in later weeks', () => {
  const [reminder] = createReminders('2027-03-27T10:00', [], 2);

  expect(reminder?.weeklyTime).toEqual({ weekday: 0, hour: 2, minute: 30 });
});

import fc from 'fast-check';

import { addCalendarDays, toTimestamp } from '@/lib/time/local-date';

import {
  createLetterNotification,
  getDeliveryDate,
  getDeliveryRange,
  listDeliveryShortcuts,
} from './delivery';

const TIME_ZONES = ['Europe/Berlin', 'America/Santiago', 'Asia/Kolkata', 'Pacific/Auckland'];
const dateArbitrary = fc.nat(3653).map((dayCount) => addCalendarDays('2027-01-01', dayCount));

function getFireAt(deliverAt: number) {
  return createLetterNotification({ id: 'a', writtenAt: 0, deliverAt }).fireAt;
}

test.each([
  ['2027-02-01', '2027-02-02', '2037-02-01'],
  ['2028-02-28', '2028-02-29', '2038-02-28'],
  ['2028-02-29', '2028-03-01', '2038-02-28'],
])('on %s the delivery range is %s to %s', (today, minDate, maxDate) => {
  expect(getDeliveryRange(today)).toEqual({ minDate, maxDate });
});

test.each([
  ['2027-01-31', '2027-02-28', '2028-01-31'],
  ['2028-01-31', '2028-02-29', '2029-01-31'],
  ['2028-02-29', '2028-03-29', '2029-02-28'],
])('on %s the month and year shortcuts are %s and %s', (today, monthDate, yearDate) => {
  expect(listDeliveryShortcuts(today, []).map(({ date }) => date)).toEqual([monthDate, yearDate]);
});

test('only exams within the delivery range are shortcuts, nearest first', () => {
  const exams = ['2027-05-14', '2027-02-01', '2027-02-02', '2037-02-02'].map((examDate) => ({
    id: examDate,
    name: `Exam ${examDate}`,
    examDate,
  }));

  const labels = listDeliveryShortcuts('2027-02-01', exams).map(({ label }) => label);

  expect(labels).toEqual(['In a month', 'In a year', 'Exam 2027-02-02', 'Exam 2027-05-14']);
});

test.each(TIME_ZONES)('in %s the notification fires at 08:00 on the chosen date', (timeZone) => {
  setTimeZone(timeZone);
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(getFireAt(toTimestamp(date))).toBe(new Date(`${date}T08:00`).getTime());
    }),
  );
});

test('a letter sealed in Berlin keeps its date in Los Angeles', () => {
  setTimeZone('America/Los_Angeles');

  expect(getDeliveryDate(Date.parse('2027-02-02T00:00+01:00'))).toBe('2027-02-02');
});

test('after a change of time zone the notification never precedes the unlock', () => {
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.constantFrom(...TIME_ZONES),
      fc.constantFrom(...TIME_ZONES),
      (date, sealZone, readZone) => {
        setTimeZone(sealZone);
        const deliverAt = toTimestamp(date);
        setTimeZone(readZone);
        expect(getFireAt(deliverAt)).toBeGreaterThanOrEqual(deliverAt);
      },
    ),
  );
});

import fc from 'fast-check';

import { type Grade, GRADES, scheduleCard } from './schedule-card';

const { again, hard, good, easy } = GRADES;
const NEW_CARD = { ease: 2.5, intervalDays: 0, reps: 0, lapses: 0 };
const MATURE_CARD = { ease: 2.5, intervalDays: 10, reps: 3, lapses: 1 };

function listPassingIntervals(card: typeof NEW_CARD) {
  return [hard, good, easy].map((grade) => scheduleCard(card, grade, 0).intervalDays);
}

test('a new card gets 1 day for Hard, 1 for Good and 3 for Easy', () => {
  expect(listPassingIntervals(NEW_CARD)).toEqual([1, 1, 3]);
});

test('an interval of 10 days at ease 2.5 becomes 12, 25 or 34', () => {
  expect(listPassingIntervals(MATURE_CARD)).toEqual([12, 25, 34]);
});

test('Good turns 1 day into 3, and Easy stays a day ahead of it', () => {
  expect(listPassingIntervals({ ...MATURE_CARD, intervalDays: 1 })).toEqual([1, 3, 4]);
});

test('Again resets the interval and reps, adds a lapse and keeps the ease', () => {
  expect(scheduleCard(MATURE_CARD, again, 1000)).toEqual({
    ease: 2.5,
    intervalDays: 0,
    reps: 0,
    lapses: 2,
    dueAt: 601_000,
  });
});

test('a passing grade adds a rep and is due after its interval', () => {
  expect(scheduleCard(MATURE_CARD, hard, 1000)).toEqual({
    ease: 2.35,
    intervalDays: 12,
    reps: 4,
    lapses: 1,
    dueAt: 1_036_801_000,
  });
});

test('Easy raises the ease and rounds it to two decimals', () => {
  expect(scheduleCard({ ...MATURE_CARD, ease: 2.3 }, easy, 0).ease).toBe(2.45);
});

test('an interval that ends in exactly half a day rounds up', () => {
  const card = { ...MATURE_CARD, intervalDays: 25, ease: 2.3 };

  expect(scheduleCard(card, good, 0).intervalDays).toBe(58);
});

test('intervals stop at 36,500 days', () => {
  const card = { ...MATURE_CARD, intervalDays: 36_000 };

  expect(listPassingIntervals(card)).toEqual([36_500, 36_500, 36_500]);
});

const cardArbitrary = fc.record({
  ease: fc.integer({ min: 130, max: 600 }).map((hundredths) => hundredths / 100),
  intervalDays: fc.oneof(fc.nat(10), fc.nat(36_500)),
  reps: fc.nat(50),
  lapses: fc.nat(50),
});

test('a better grade is never due sooner', () => {
  fc.assert(
    fc.property(cardArbitrary, (card) => {
      const dueTimes = [again, hard, good, easy].map((grade) => scheduleCard(card, grade, 0).dueAt);

      expect(dueTimes).toEqual([...dueTimes].sort((first, second) => first - second));
    }),
  );
});

test('no sequence of grades takes the ease below 1.3', () => {
  const gradesArbitrary = fc.array(fc.constantFrom<Grade>(again, hard, hard, hard, good, easy), {
    minLength: 20,
  });
  fc.assert(
    fc.property(cardArbitrary, gradesArbitrary, (initialCard, grades) => {
      let card = initialCard;
      for (const grade of grades) {
        card = scheduleCard(card, grade, 0);
        expect(card.ease).toBeGreaterThanOrEqual(1.3);
      }
    }),
  );
});

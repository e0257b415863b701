import fc from 'fast-check';

import type { Subject } from '@/lib/subjects/subject';

import { getBarSlices, summarizePeriod, sumValues } from './period-summary';

const BAR_COUNT = 7;
const SUBJECTS: Subject[] = [...'ABCDEFGHIJ'].map((name) => ({
  id: name,
  name,
  color: '#3FB68B',
  icon: 'book',
  archived: name === 'J',
}));

function createTotal(subjectId: string | null, minutes: number, barIndex = 0) {
  return { barIndex, subjectId, sessionCount: 1, minutes };
}

function listSlices(totals: ReturnType<typeof createTotal>[]) {
  const { slices } = summarizePeriod(totals, BAR_COUNT, SUBJECTS);
  return slices.map(({ name, minutes }) => `${name} ${minutes}`);
}

test('slices are largest first and include sessions without a subject', () => {
  const totals = [createTotal('A', 25), createTotal(null, 30), createTotal('B', 50)];

  expect(listSlices(totals)).toEqual(['B 50', 'No subject 30', 'A 25']);
});

test('an archived subject keeps its slice', () => {
  const { slices } = summarizePeriod([createTotal('J', 25)], BAR_COUNT, SUBJECTS);

  expect(slices).toMatchObject([{ name: 'J', archived: true }]);
});

test('six subjects each have a slice', () => {
  const totals = [...'ABCDEF'].map((id, index) => createTotal(id, 60 - index * 10));

  expect(listSlices(totals)).toEqual(['A 60', 'B 50', 'C 40', 'D 30', 'E 20', 'F 10']);
});

test('with seven subjects the two smallest merge into Other', () => {
  const totals = [...'ABCDEFG'].map((id, index) => createTotal(id, 70 - index * 10));

  expect(listSlices(totals)).toEqual(['A 70', 'B 60', 'C 50', 'D 40', 'E 30', 'Other 30']);
});

test('the slices of a bar hold only its own minutes', () => {
  const totals = [createTotal('A', 25, 0), createTotal('A', 10, 1), createTotal('B', 50, 0)];
  const { slices, bars } = summarizePeriod(totals, 2, SUBJECTS);

  expect(bars.map((bar) => getBarSlices(slices, bar))[1]).toMatchObject([
    { name: 'A', minutes: 10 },
  ]);
});

test('bars, their segments, the pie and the total add up to the same minutes', () => {
  const total = fc.record({
    barIndex: fc.nat(BAR_COUNT - 1),
    subjectId: fc.constantFrom(null, ...SUBJECTS.map(({ id }) => id)),
    sessionCount: fc.integer({ min: 1, max: 5 }),
    minutes: fc.integer({ min: 1, max: 600 }),
  });
  fc.assert(
    fc.property(fc.array(total, { maxLength: 40, size: 'max' }), (totals) => {
      const { totalMinutes, bars, slices } = summarizePeriod(totals, BAR_COUNT, SUBJECTS);
      const expectedMinutes = sumValues(totals.map(({ minutes }) => minutes));

      expect(totalMinutes).toBe(expectedMinutes);
      expect(sumValues(bars.map(({ minutes }) => minutes))).toBe(expectedMinutes);
      expect(sumValues(bars.flatMap(({ sliceMinutes }) => sliceMinutes))).toBe(expectedMinutes);
      expect(sumValues(slices.map(({ minutes }) => minutes))).toBe(expectedMinutes);
    }),
  );
});

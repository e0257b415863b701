import { NO_SUBJECT_LABEL } from '@/constants/subjects';
import type { Subject } from '@/lib/subjects/subject';

/** The sessions of one subject in one bar. */
export type BarSubjectTotal = {
  barIndex: number;
  subjectId: string | null;
  sessionCount: number;
  minutes: number;
};

export type Slice = { id: string; name: string; color: string; archived: boolean; minutes: number };

export type Bar = {
  sessionCount: number;
  minutes: number;
  /** In the order of the summary's `slices`. */
  sliceMinutes: number[];
};

export type PeriodSummary = {
  totalMinutes: number;
  sessionCount: number;
  bars: Bar[];
  /** Largest first, with "Other" last. */
  slices: Slice[];
};

const MAX_SLICE_COUNT = 6;

const NO_SUBJECT_SLICE = { id: 'none', name: NO_SUBJECT_LABEL, color: '#736D67', archived: false };
const OTHER_SLICE = { id: 'other', name: 'Other', color: '#BDB7AE', archived: false };

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** One slice for each subject that has minutes, and one for sessions without a subject. */
function rankSlices(totals: BarSubjectTotal[], subjects: Subject[]): Slice[] {
  const minutesById = new Map<string, number>();
  for (const { subjectId, minutes } of totals) {
    const id = subjectId ?? NO_SUBJECT_SLICE.id;
    minutesById.set(id, (minutesById.get(id) ?? 0) + minutes);
  }
  return [...subjects, NO_SUBJECT_SLICE]
    .map(({ id, name, color, archived }) => ({
      id,
      name,
      color,
      archived,
      minutes: minutesById.get(id) ?? 0,
    }))
    .filter(({ minutes }) => minutes > 0)
    .sort((a, b) => b.minutes - a.minutes);
}

function mergeSmallestSlices(slices: Slice[]): Slice[] {
  if (slices.length <= MAX_SLICE_COUNT) return slices;
  const minutes = sumValues(slices.slice(MAX_SLICE_COUNT - 1).map((slice) => slice.minutes));
  return [...slices.slice(0, MAX_SLICE_COUNT - 1), { ...OTHER_SLICE, minutes }];
}

/** With `subjects` null the summary has no slices. */
export function summarizePeriod(
  totals: BarSubjectTotal[],
  barCount: number,
  subjects: Subject[] | null,
): PeriodSummary {
  const slices = subjects ? mergeSmallestSlices(rankSlices(totals, subjects)) : [];
  const sliceIds = slices.map(({ id }) => id);
  const bars = Array.from({ length: barCount }, () => ({
    sessionCount: 0,
    minutes: 0,
    sliceMinutes: slices.map(() => 0),
  }));

  for (const { barIndex, subjectId, sessionCount, minutes } of totals) {
    const bar = bars[barIndex];
    if (!bar) throw new RangeError(`barIndex must be below ${barCount}, received ${barIndex}`);
    bar.sessionCount += sessionCount;
    bar.minutes += minutes;
    if (subjects === null) continue;

    const ownIndex = sliceIds.indexOf(subjectId ?? NO_SUBJECT_SLICE.id);
    const sliceIndex = ownIndex >= 0 ? ownIndex : sliceIds.indexOf(OTHER_SLICE.id);
    bar.sliceMinutes[sliceIndex] = (bar.sliceMinutes[sliceIndex] ?? 0) + minutes;
  }
  return {
    totalMinutes: sumValues(bars.map(({ minutes }) => minutes)),
    sessionCount: sumValues(bars.map(({ sessionCount }) => sessionCount)),
    bars,
    slices,
  };
}

/** The slices that have minutes in `bar`, with those minutes. */
export function getBarSlices(slices: Slice[], bar: Bar): Slice[] {
  return slices
    .map((slice, index) => ({ ...slice, minutes: bar.sliceMinutes[index] ?? 0 }))
    .filter(({ minutes }) => minutes > 0);
}

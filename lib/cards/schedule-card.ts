import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

export const GRADES = { again: 0, hard: 1, good: 2, easy: 3 } as const;
export type Grade = (typeof GRADES)[keyof typeof GRADES];

type CardProgress = { ease: number; intervalDays: number; reps: number; lapses: number };
export type CardSchedule = CardProgress & { dueAt: number };

const AGAIN_DELAY_MS = 10 * MINUTE_MS;
export const MIN_EASE = 1.3;
const EASE_STEP = 0.15;
const HARD_FACTOR = 1.2;
const EASY_BONUS = 1.3;
const FIRST_INTERVAL_DAYS = 1;
const SECOND_INTERVAL_DAYS = 3;
export const MAX_INTERVAL_DAYS = 36_500;

// Binary floating point stores some exact halves, such as 25 × 2.3, just below the half.
const ROUNDING_TOLERANCE = 1e-7;

function roundDays(days: number): number {
  return Math.round(days + ROUNDING_TOLERANCE);
}

function adjustEase(ease: number, change: number): number {
  return Math.max(Math.round((ease + change) * 100) / 100, MIN_EASE);
}

type Outcome = Pick<CardProgress, 'ease' | 'intervalDays'>;

function applyHard({ ease, intervalDays }: Outcome): Outcome {
  return {
    ease: adjustEase(ease, -EASE_STEP),
    intervalDays: Math.max(roundDays(intervalDays * HARD_FACTOR), FIRST_INTERVAL_DAYS),
  };
}

function applyGood({ ease, intervalDays }: Outcome): Outcome {
  if (intervalDays === 0) return { ease, intervalDays: FIRST_INTERVAL_DAYS };
  if (intervalDays === FIRST_INTERVAL_DAYS) return { ease, intervalDays: SECOND_INTERVAL_DAYS };
  return { ease, intervalDays: roundDays(intervalDays * ease) };
}

function applyEasy(card: Outcome): Outcome {
  const ease = adjustEase(card.ease, EASE_STEP);
  const intervalDays = roundDays(Math.max(card.intervalDays, 1) * ease * EASY_BONUS);
  return { ease, intervalDays: Math.max(intervalDays, applyGood(card).intervalDays + 1) };
}

const PASSING_RULES = {
  [GRADES.hard]: applyHard,
  [GRADES.good]: applyGood,
  [GRADES.easy]: applyEasy,
};

/** The card's schedule after it receives `grade` at `now`, in epoch milliseconds. */
export function scheduleCard(card: CardProgress, grade: Grade, now: number): CardSchedule {
  const { ease, reps, lapses } = card;
  if (grade === GRADES.again) {
    return { ease, intervalDays: 0, reps: 0, lapses: lapses + 1, dueAt: now + AGAIN_DELAY_MS };
  }
  const outcome = PASSING_RULES[grade](card);
  const intervalDays = Math.min(outcome.intervalDays, MAX_INTERVAL_DAYS);
  return {
    ease: outcome.ease,
    intervalDays,
    reps: reps + 1,
    lapses,
    dueAt: now + intervalDays * DAY_MS,
  };
}

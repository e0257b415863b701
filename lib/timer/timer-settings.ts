import * as v from '@badrap/valita';

import { addFallback, createIntegerSchema } from '@/lib/validation/schemas';

export const TIMER_SETTING_RANGES = {
  workMin: { min: 1, max: 120 },
  shortMin: { min: 1, max: 30 },
  longMin: { min: 1, max: 60 },
  longEvery: { min: 2, max: 8 },
  /** 0 turns the daily goal off. */
  dailyGoalMin: { min: 0, max: 960 },
};

export const DEFAULT_DAILY_GOAL_MIN = 120;
export const DAILY_GOAL_STEP_MIN = 15;

export const TIMER_PRESETS = [
  { workMin: 25, shortMin: 5, longMin: 15 },
  { workMin: 50, shortMin: 10, longMin: 20 },
  { workMin: 90, shortMin: 20, longMin: 30 },
];

export const TIMER_SETTINGS_SCHEMA = v.object({
  workMin: createIntegerSchema(TIMER_SETTING_RANGES.workMin, 25),
  shortMin: createIntegerSchema(TIMER_SETTING_RANGES.shortMin, 5),
  longMin: createIntegerSchema(TIMER_SETTING_RANGES.longMin, 15),
  longEvery: createIntegerSchema(TIMER_SETTING_RANGES.longEvery, 4),
  autoStart: addFallback(v.boolean(), false),
  dailyGoalMin: createIntegerSchema(TIMER_SETTING_RANGES.dailyGoalMin, DEFAULT_DAILY_GOAL_MIN),
});

export type TimerSettings = v.Infer<typeof TIMER_SETTINGS_SCHEMA>;

export const NOTIFICATION_PREFERENCE_SCHEMA = v.object({
  hasAskedPermission: addFallback(v.boolean(), false),
  hasShownDisabledNotice: addFallback(v.boolean(), false),
});

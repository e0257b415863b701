import { parsePreference } from '@/lib/preferences/preference-schemas';

import { createTimerNotifications, describeCompletion } from './timer-messages';
import { INITIAL_TIMER_STATE, startPhase } from './timer-state';

const SETTINGS = parsePreference('timer', null);

test('a work phase ends with a notification that opens Focus', () => {
  const timer = startPhase(INITIAL_TIMER_STATE, SETTINGS, 0);

  expect(createTimerNotifications(timer, SETTINGS)).toEqual([
    {
      id: 'timer-1500000',
      channel: 'timer',
      fireAt: 1_500_000,
      href: '/',
      title: 'Session complete',
      body: 'Time for your 5-minute short break.',
    },
  ]);
});

test('with auto-start each notification but the last says that the next phase has started', () => {
  const settings = { ...SETTINGS, autoStart: true, longEvery: 2 };
  const timer = startPhase(INITIAL_TIMER_STATE, settings, 0);

  expect(createTimerNotifications(timer, settings).map(({ body }) => body)).toEqual([
    'Your 5-minute short break has started.',
    'Your 25-minute session has started.',
    'Your 15-minute long break has started.',
    'Time for your 25-minute session.',
  ]);
});

test.each([
  ['shortBreak', 1, 'Session complete'],
  ['work', 0, 'Break over'],
  ['work', 1, 'Session saved'],
  ['work', 4, '4 sessions saved'],
] as const)('reaching %s with %i sessions is titled "%s"', (phase, savedSessionCount, title) => {
  const timer = { ...INITIAL_TIMER_STATE, phase, savedSessionCount };

  expect(describeCompletion(timer, SETTINGS).title).toBe(title);
});

import { lightFormat } from 'date-fns/lightFormat';

import { SECOND_MS } from '@/lib/time/units';
import { getRemainingMs } from '@/lib/timer/countdown';
import { formatCountdown } from '@/lib/timer/format-countdown';
import type { TimerCommand } from '@/lib/timer/timer-commands';
import type { TimerSettings } from '@/lib/timer/timer-settings';
import { getPhaseLengthMin, getTimerStatus } from '@/lib/timer/timer-state';
import { readTimer } from '@/services/storage/queries/timer';
import { updateTimer } from '@/services/use-cases/timer';

import { createTestServices, type TestServices } from './create-test-services';

/** Services whose timer was started at `now`, with notifications allowed. */
export async function createRunningTimer(
  settings: Partial<TimerSettings> = {},
  now = '2027-02-01T10:00',
) {
  const services = await createTestServices({ now });
  services.notifications.setPermission({ granted: true, canAskAgain: false });
  await services.preferences.update('timer', settings);
  await updateTimer(services, { type: 'start' });
  return services;
}

/** `time` is a full local time, or a time of day on 2027-02-01. */
export function updateTimerAt(
  services: TestServices,
  time: string,
  command: TimerCommand | null = null,
) {
  services.clock.setTime(time.includes('T') ? time : `2027-02-01T${time}`);
  return updateTimer(services, command);
}

/** Such as "work running 15:00". */
export async function describeTimer({ database, preferences, clock }: TestServices) {
  const timer = await database.read(readTimer);
  const remainingSeconds = timer.countdown
    ? getRemainingMs(timer.countdown, clock.now()) / SECOND_MS
    : getPhaseLengthMin(timer, await preferences.read('timer')) * 60;
  return `${timer.phase} ${getTimerStatus(timer)} ${formatCountdown(remainingSeconds)}`;
}

/** The times of day of the pending notifications, once the rebuild that is under way has ended. */
export async function listPendingTimes({ database, preferences, notifications }: TestServices) {
  await preferences.readAll();
  await database.read(readTimer);
  return notifications.getPending().map(({ fireAt }) => lightFormat(fireAt, 'HH:mm'));
}

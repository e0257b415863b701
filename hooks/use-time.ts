import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { getNextMidnight, type LocalDate, toLocalDate } from '@/lib/time/local-date';
import { getTimeoutDelay } from '@/lib/time/units';

/** Calls `callback` each time the app returns to the foreground. */
export function useOnForeground(callback: () => void): void {
  const { lifecycle } = useServices();
  const handleChange = useEffectEvent((isForeground: boolean) => {
    if (isForeground) callback();
  });
  useEffect(() => lifecycle.subscribe((isForeground) => handleChange(isForeground)), [lifecycle]);
}

/** Calls `callback` once, when the clock reaches `timestamp` or at once if it has passed. */
export function useOnTimestamp(timestamp: number | null, callback: () => void): void {
  const { clock, lifecycle } = useServices();
  const handleTimestamp = useEffectEvent(callback);

  useEffect(() => {
    if (timestamp === null) return undefined;
    const dueAt = timestamp;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    // Timeouts stop in the background and ignore clock changes, so each wake-up checks the clock.
    function checkClock(): void {
      clearTimeout(timeoutId);
      if (clock.now() < dueAt) {
        timeoutId = setTimeout(checkClock, getTimeoutDelay(dueAt, clock.now()));
        return;
      }
      unsubscribe();
      handleTimestamp();
    }

    const unsubscribe = lifecycle.subscribe(checkClock);
    checkClock();
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [timestamp, clock, lifecycle]);
}

/** Calls `callback` whenever the date may have changed: at each midnight and on foreground. */
export function useOnDateCheck(callback: () => void): void {
  const { clock } = useServices();
  const [nextMidnight, setNextMidnight] = useState(() => getNextMidnight(clock.now()));

  function handleDateCheck(): void {
    setNextMidnight(getNextMidnight(clock.now()));
    callback();
  }

  useOnForeground(handleDateCheck);
  useOnTimestamp(nextMidnight, handleDateCheck);
}

/** Today's date. It updates at midnight and on foreground. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toLocalDate(clock.now()));
  useOnDateCheck(() => setToday(toLocalDate(clock.now())));
  return today;
}

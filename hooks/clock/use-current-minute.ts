import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { MINUTE_MS } from '@/lib/time/units';

function floorToMinute(timestamp: number): number {
  return timestamp - (timestamp % MINUTE_MS);
}

/** The timestamp at which the current minute began. It follows a clock that is set back, too. */
export function useCurrentMinute(): number {
  const { clock, lifecycle } = useServices();
  const [minuteStart, setMinuteStart] = useState(() => floorToMinute(clock.now()));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function refreshMinute(): void {
      const now = clock.now();
      setMinuteStart(floorToMinute(now));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(refreshMinute, floorToMinute(now) + MINUTE_MS - now);
    }

    const unsubscribe = lifecycle.subscribe(refreshMinute);
    refreshMinute();
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return minuteStart;
}

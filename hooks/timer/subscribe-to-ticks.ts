import { SECOND_MS } from '@/lib/time/units';
import { type Countdown, getRemainingMs } from '@/lib/timer/countdown';
import type { Services } from '@/services/types';

/**
 * Calls `listener` at once, whenever the displayed second of the running `countdown` changes, and
 * on foreground. After zero it continues once a second. It never calls it in the background.
 */
export function subscribeToTicks(
  { clock, lifecycle }: Services,
  countdown: Countdown,
  listener: () => void,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function handleTick(): void {
    clearTimeout(timeoutId);
    if (!lifecycle.isForeground()) return;
    const delayMs = getRemainingMs(countdown, clock.now()) % SECOND_MS || SECOND_MS;
    timeoutId = setTimeout(handleTick, delayMs);
    listener();
  }

  const unsubscribe = lifecycle.subscribe(handleTick);
  handleTick();
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}

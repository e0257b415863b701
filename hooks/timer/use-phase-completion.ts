import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { displayToast } from '@/components/ui/toast';
import { useServices } from '@/context/ServicesContext';
import { invalidateData } from '@/hooks/query-client';
import { hasReachedZero, isAheadOfClock } from '@/lib/timer/countdown';
import { updateTimer } from '@/services/use-cases/timer';

import { subscribeToTicks } from './subscribe-to-ticks';
import type { Timer } from './use-timer';

/** Completes a phase when it reaches zero. A failed write is repeated on each tick. */
export function usePhaseCompletion({ countdown, status }: Timer): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isWritingRef = useRef(false);
  const hasFailedRef = useRef(false);

  function handleSuccess(): Promise<void> {
    if (hasFailedRef.current) displayToast({ message: 'Saved. Nothing was lost.' });
    hasFailedRef.current = false;
    return invalidateData(queryClient);
  }

  function handleFailure(error: unknown): void {
    if (hasFailedRef.current) return;
    hasFailedRef.current = true;
    console.error(error);
    displayToast({
      message: 'Couldn’t save yet. Switchback will keep trying; check your phone’s free storage.',
      isError: true,
    });
  }

  const handleTick = useEffectEvent(() => {
    const now = services.clock.now();
    const isOutOfDate = hasReachedZero(countdown, now) || isAheadOfClock(countdown, now);
    if (!isOutOfDate || isWritingRef.current) return;
    isWritingRef.current = true;
    void updateTimer(services, null)
      .then(handleSuccess, handleFailure)
      .then(() => {
        isWritingRef.current = false;
      });
  });

  useEffect(() => {
    if (!countdown || status !== 'running') return undefined;
    return subscribeToTicks(services, countdown, () => handleTick());
  }, [services, countdown, status]);
}

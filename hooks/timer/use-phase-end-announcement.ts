import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { usePreference } from '@/hooks/use-preference';
import { useOnForeground } from '@/hooks/use-time';
import { hasReachedZero } from '@/lib/timer/countdown';
import { describeCompletion, type PhaseEndMessage } from '@/lib/timer/timer-messages';

import type { Timer } from './use-timer';

export type PhaseEndAnnouncement = PhaseEndMessage & { onDismiss: () => void };

/**
 * Plays the haptic and the chime at each completion, and returns its message until it is dismissed
 * or the user acts on the next phase.
 */
export function usePhaseEndAnnouncement(timer: Timer): PhaseEndAnnouncement | null {
  const { countdown, completedPhaseCount, savedSessionCount } = timer;
  const { audio, clock, haptics } = useServices();
  const settings = usePreference('timer');
  const [dismissedCount, setDismissedCount] = useState(completedPhaseCount);
  const signalledCountRef = useRef(completedPhaseCount);
  // A phase that ended in the background is announced without the chime: its moment has passed.
  const hasEndedInBackgroundRef = useRef(hasReachedZero(countdown, clock.now()));

  useOnForeground(() => {
    hasEndedInBackgroundRef.current = hasReachedZero(countdown, clock.now());
  });

  // A restore removes the timer's row, which sets the count back to 0.
  if (completedPhaseCount < dismissedCount) setDismissedCount(completedPhaseCount);

  useEffect(() => {
    const isNewCompletion = completedPhaseCount > signalledCountRef.current;
    signalledCountRef.current = completedPhaseCount;
    if (!isNewCompletion) return;
    haptics.play('success');
    if (!hasEndedInBackgroundRef.current) audio.playChime().catch(console.error);
    hasEndedInBackgroundRef.current = false;
  }, [audio, haptics, completedPhaseCount]);

  if (savedSessionCount === null || completedPhaseCount === dismissedCount) return null;
  return {
    ...describeCompletion(timer, settings),
    onDismiss: () => setDismissedCount(completedPhaseCount),
  };
}

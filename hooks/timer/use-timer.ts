import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { displayToast } from '@/components/ui/toast';
import { useServices } from '@/context/ServicesContext';
import { useTimerPermissionPrompt } from '@/hooks/notifications/use-timer-permission-prompt';
import { DATA_QUERY_PREFIX, invalidateData } from '@/hooks/query-client';
import { reportFailure } from '@/hooks/use-data-mutation';
import { usePreference } from '@/hooks/use-preference';
import { SECOND_MS } from '@/lib/time/units';
import { getRemainingMs, hasReachedZero } from '@/lib/timer/countdown';
import { applyTimerCommand, type TimerCommand } from '@/lib/timer/timer-commands';
import {
  getPhaseLengthMin,
  getTimerStatus,
  PHASE_LABELS,
  type TimerState,
  type TimerStatus,
} from '@/lib/timer/timer-state';
import { readTimer } from '@/services/storage/queries/timer';
import { updateTimer } from '@/services/use-cases/timer';

import { subscribeToTicks } from './subscribe-to-ticks';

export type Timer = TimerState & { status: TimerStatus; lengthMin: number };

type TimerCommands = {
  /** Starts or resumes. */
  startTimer: () => void;
  pauseTimer: () => void;
  extendPhase: () => void;
  skipPhase: () => void;
  resetPhase: () => void;
  selectSubject: (subjectId: string | null) => void;
};

const TIMER_QUERY_KEY = [DATA_QUERY_PREFIX, 'timer'];

/** Unlike `useDataQuery`, it stays subscribed without focus: a phase can end under any screen. */
export function useTimerQuery(): UseQueryResult<TimerState> {
  const { database } = useServices();
  return useQuery({ queryKey: TIMER_QUERY_KEY, queryFn: () => database.read(readTimer) });
}

/** Null until it has loaded. It changes on a command or a completion, not every second. */
export function useTimer(): Timer | null {
  const { data } = useTimerQuery();
  const settings = usePreference('timer');
  if (!data) return null;
  return { ...data, status: getTimerStatus(data), lengthMin: getPhaseLengthMin(data, settings) };
}

/** Re-renders its caller every second while `timer` runs, so call it in a leaf component. */
export function useRemainingSeconds({ countdown, status, lengthMin }: Timer): number {
  const services = useServices();
  const isFocused = useIsFocused();

  function subscribeToChanges(listener: () => void): () => void {
    if (!countdown || status !== 'running' || !isFocused) return () => undefined;
    return subscribeToTicks(services, countdown, listener);
  }

  function getRemainingSeconds(): number {
    if (!countdown) return lengthMin * 60;
    return Math.ceil(getRemainingMs(countdown, services.clock.now()) / SECOND_MS);
  }

  return useSyncExternalStore(subscribeToChanges, getRemainingSeconds);
}

/** Each command shows its result at once and then stores it; a failed write is reverted. */
export function useTimerCommands(): TimerCommands {
  const services = useServices();
  const queryClient = useQueryClient();
  const settings = usePreference('timer');
  const promptForPermission = useTimerPermissionPrompt();

  function getDisplayedTimer(): TimerState | undefined {
    return queryClient.getQueryData<TimerState>(TIMER_QUERY_KEY);
  }

  function storeCommand(command: TimerCommand | null, now: number): void {
    void updateTimer(services, command, now)
      .catch((error: unknown) => reportFailure(error, 'Couldn’t update the timer.'))
      .then((sessionCount) =>
        sessionCount
          ? invalidateData(queryClient)
          : queryClient.invalidateQueries({ queryKey: TIMER_QUERY_KEY }),
      );
  }

  /** If the displayed phase has ended, only completes it and returns false: `command` is stale. */
  function runCommand(command: TimerCommand, now = services.clock.now()): boolean {
    const timer = getDisplayedTimer();
    const hasEnded = hasReachedZero(timer?.countdown ?? null, now);
    if (hasEnded && command.type !== 'selectSubject') {
      storeCommand(null, now);
      return false;
    }

    void queryClient.cancelQueries({ queryKey: TIMER_QUERY_KEY });
    queryClient.setQueryData(
      TIMER_QUERY_KEY,
      timer && applyTimerCommand(timer, command, settings, now),
    );
    services.haptics.play('impact');
    storeCommand(command, now);
    return true;
  }

  function discardPhase(type: 'skip' | 'reset'): void {
    const discardedTimer = getDisplayedTimer();
    const discardedAt = services.clock.now();
    if (!discardedTimer || !runCommand({ type }, discardedAt)) return;
    displayToast({
      message: `${PHASE_LABELS[discardedTimer.phase]} ${type === 'skip' ? 'skipped' : 'reset'}`,
      action: {
        label: 'Undo',
        onPress: () => runCommand({ type: 'undo', discardedTimer, discardedAt }),
      },
    });
  }

  return {
    startTimer: () => {
      if (runCommand({ type: 'start' })) promptForPermission();
    },
    pauseTimer: () => runCommand({ type: 'pause' }),
    extendPhase: () => runCommand({ type: 'extend' }),
    skipPhase: () => discardPhase('skip'),
    resetPhase: () => discardPhase('reset'),
    selectSubject: (subjectId) => runCommand({ type: 'selectSubject', subjectId }),
  };
}

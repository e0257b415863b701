import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { displayToast } from '@/components/ui/toast';
import { useServices } from '@/context/ServicesContext';
import { useDataMutation } from '@/hooks/use-data-mutation';
import type { ProgressListener } from '@/lib/async/create-progress-tracker';
import type { Services } from '@/services/types';

export type LongTask<Input = void> = {
  start: (input: Input) => void;
  /** Takes effect at the task's next progress report. */
  cancel: () => void;
  /** From 0 to 100, or null while the task is not running. */
  percent: number | null;
};

type LongTaskOptions<Result> = {
  failureMessage: string;
  onSuccess: (result: Result) => void;
  /** Returns true when it has shown `error`, which then needs no toast. */
  handleError?: (error: unknown) => boolean;
};

class TaskCancelledError extends Error {}

/** A mutation with progress. While it runs, the screen stays awake and Back is blocked. */
export function useLongTask<Result, Input = void>(
  runTask: (services: Services, onProgress: ProgressListener, input: Input) => Promise<Result>,
  { failureMessage, onSuccess, handleError }: LongTaskOptions<Result>,
): LongTask<Input> {
  const { display } = useServices();
  const [percent, setPercent] = useState<number | null>(null);
  const isCancelledRef = useRef(false);
  const isRunning = percent !== null;

  function handleProgress(progress: number): void {
    if (isCancelledRef.current) throw new TaskCancelledError();
    setPercent(Math.floor(progress * 100));
  }

  function handleFailure(error: unknown): void {
    if (!(error instanceof TaskCancelledError) && !handleError?.(error)) throw error;
  }

  function executeTask(services: Services, input: Input): Promise<void> {
    isCancelledRef.current = false;
    setPercent(0);
    return runTask(services, handleProgress, input)
      .finally(() => setPercent(null))
      .then(onSuccess, handleFailure);
  }

  const { mutate } = useDataMutation(executeTask, { failureMessage });

  usePreventRemove(isRunning, () => displayToast({ message: 'Please wait for this to finish.' }));

  useEffect(() => {
    if (!isRunning) return undefined;
    display.setKeepAwake(true).catch(console.error);
    return () => {
      display.setKeepAwake(false).catch(console.error);
    };
  }, [display, isRunning]);

  function cancelTask(): void {
    isCancelledRef.current = true;
  }

  return { start: mutate, cancel: cancelTask, percent };
}

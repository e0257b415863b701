import { yieldToEventLoop } from '@/lib/async/yield-to-event-loop';

/** Yields the progress, from 0 to 1, after each short step. */
export type Steps<Result> = Generator<number, Result, void>;

export type TaskControls = {
  signal?: AbortSignal;
  /** Receives values from 0 to 1. A task that finishes within a frame never calls it. */
  onProgress?: (progress: number) => void;
};

const STEPS_PER_FRAME = 4;

export class CancellationError extends Error {
  constructor() {
    super('The task was cancelled through its signal');
    this.name = 'CancellationError';
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs a few steps in each frame, so that the screen can draw and answer taps in between. */
export async function runStepsAsync<Result>(
  steps: Steps<Result>,
  { signal, onProgress }: TaskControls,
): Promise<Result> {
  for (let stepCount = 1; ; stepCount += 1) {
    const step = steps.next();
    if (step.done) return step.value;
    if (stepCount % STEPS_PER_FRAME === 0) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      throwIfAborted(signal);
    }
  }
}

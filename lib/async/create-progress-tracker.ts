import { yieldToEventLoop } from './yield-to-event-loop';

/** Receives the completed share of a task, from 0 to 1. It cancels the task by throwing. */
export type ProgressListener = (progress: number) => void;

export type AdvanceProgress = (unitCount: number) => Promise<void>;

const TIME_SLICE_MS = 32;

/** Returns a function that reports completed units and yields once per time slice. */
export function createProgressTracker(
  totalUnitCount: number,
  onProgress?: ProgressListener,
): AdvanceProgress {
  let completedUnitCount = 0;
  let sliceStartTime = performance.now();

  return async function advanceProgress(unitCount) {
    completedUnitCount += unitCount;
    onProgress?.(Math.min(completedUnitCount / Math.max(totalUnitCount, 1), 1));
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  };
}

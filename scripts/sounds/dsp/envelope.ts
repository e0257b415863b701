/** Raised-cosine ramp: 0 for `progress` <= 0, 1 for `progress` >= 1. */
export function computeRamp(progress: number): number {
  if (progress <= 0) return 0;
  return progress >= 1 ? 1 : 0.5 - 0.5 * Math.cos(Math.PI * progress);
}

/** Gain at `time` of an event that starts and ends at zero, which keeps its edges click-free. */
export function computeEnvelope(
  time: number,
  seconds: number,
  attackSeconds: number,
  releaseSeconds: number,
): number {
  return computeRamp(time / attackSeconds) * computeRamp((seconds - time) / releaseSeconds);
}

import {
  convertGainToDecibels,
  convertSecondsToSamples,
  measurePeak,
  measureRms,
  readSample,
  sliceLoop,
  type Signal,
} from './signal';

const CONTEXT_SAMPLES = convertSecondsToSamples(0.08);
const EDGE_SAMPLES = convertSecondsToSamples(0.015);

/**
 * The second difference across the loop point, in decibels above its RMS in the surrounding audio.
 * A continuous signal stays under about 10 dB; a step is far above that.
 */
export function measureSeamClick(loop: Signal): number {
  const context = sliceLoop(loop, -CONTEXT_SAMPLES, 2 * CONTEXT_SAMPLES);
  const secondDifference = context.map((sample, offset) => {
    const index = offset - CONTEXT_SAMPLES;
    return readSample(loop, index - 1) - 2 * sample + readSample(loop, index + 1);
  });
  const seamPeak = measurePeak(secondDifference.subarray(CONTEXT_SAMPLES - 1, CONTEXT_SAMPLES + 1));
  return convertGainToDecibels(seamPeak / measureRms(secondDifference));
}

/** How far the quieter edge of `loop` lies below the surrounding audio, in decibels. */
export function measureSeamDip(loop: Signal): number {
  const contextRms = measureRms(sliceLoop(loop, -CONTEXT_SAMPLES, 2 * CONTEXT_SAMPLES));
  const edgeRms = Math.min(
    measureRms(loop.subarray(0, EDGE_SAMPLES)),
    measureRms(loop.subarray(-EDGE_SAMPLES)),
  );
  return convertGainToDecibels(contextRms / edgeRms);
}

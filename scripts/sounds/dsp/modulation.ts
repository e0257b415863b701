import { computeRamp } from './envelope';
import type { Random } from './random';
import { readSample, SAMPLE_RATE, type Signal } from './signal';

/** A control value as a function of time in seconds. */
export type Modulator = (time: number) => number;

/** A smooth random curve in [0, 1] with period `loopSeconds` and a point every `stepSeconds`. */
export function createModulator(
  random: Random,
  loopSeconds: number,
  stepSeconds: number,
): Modulator {
  const points = new Float32Array(Math.ceil(loopSeconds / stepSeconds)).map(random);
  return (time) => {
    const position = (time / loopSeconds) * points.length;
    const index = Math.floor(position);
    const start = readSample(points, index);
    return start + (readSample(points, index + 1) - start) * computeRamp(position - index);
  };
}

export function modulateGain(signal: Signal, getGain: Modulator): Signal {
  return signal.map((sample, index) => sample * getGain(index / SAMPLE_RATE));
}

/** Reads the periodic `loop` through a varying delay, which bends its pitch. */
export function modulateDelay(loop: Signal, getDelaySeconds: Modulator): Signal {
  return loop.map((_, index) => {
    const position = index - getDelaySeconds(index / SAMPLE_RATE) * SAMPLE_RATE;
    const lowerIndex = Math.floor(position);
    const lower = readSample(loop, lowerIndex);
    return lower + (readSample(loop, lowerIndex + 1) - lower) * (position - lowerIndex);
  });
}

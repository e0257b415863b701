import type { Modulator } from './modulation';
import { convertSecondsToSamples, readSample, SAMPLE_RATE, type Signal } from './signal';

type FilterType = 'lowpass' | 'bandpass' | 'highpass';

const BUTTERWORTH_Q = Math.SQRT1_2;
const WARM_UP_SECONDS = 0.5;

/** A 12 dB/octave state-variable filter (trapezoidal form), stable while `frequency` changes. */
export function createFilter(
  type: FilterType,
  q = BUTTERWORTH_Q,
): (sample: number, frequency: number) => number {
  const damping = 1 / q;
  let bandState = 0;
  let lowState = 0;
  let currentFrequency = 0;
  let gain = 0;
  return (sample, frequency) => {
    if (frequency !== currentFrequency) {
      currentFrequency = frequency;
      gain = Math.tan((Math.PI * frequency) / SAMPLE_RATE);
    }
    const band = (bandState + gain * (sample - lowState)) / (1 + gain * (gain + damping));
    const low = lowState + gain * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    if (type === 'lowpass') return low;
    return type === 'bandpass' ? damping * band : sample - damping * band - low;
  };
}

/** Filters the end of `loop` first, so the filter state at index 0 is that of a repeating loop. */
export function filterLoop(
  loop: Signal,
  type: FilterType,
  frequency: number | Modulator,
  q = BUTTERWORTH_Q,
): Signal {
  const filter = createFilter(type, q);
  const output = new Float32Array(loop.length);
  for (let index = -convertSecondsToSamples(WARM_UP_SECONDS); index < loop.length; index++) {
    const cutoff = typeof frequency === 'number' ? frequency : frequency(index / SAMPLE_RATE);
    const sample = filter(readSample(loop, index), cutoff);
    if (index >= 0) output[index] = sample;
  }
  return output;
}

export function limitBand(loop: Signal, lowFrequency: number, highFrequency: number): Signal {
  return filterLoop(filterLoop(loop, 'highpass', lowFrequency), 'lowpass', highFrequency);
}

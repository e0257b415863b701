import { SAMPLE_RATE } from './signal';

/** Integrates `frequency` once per sample and returns the phase in cycles, from 0 to 1. */
export function createPhasor(): (frequency: number) => number {
  let phase = 0;
  return (frequency) => {
    phase += frequency / SAMPLE_RATE;
    if (phase >= 1) phase -= 1;
    return phase;
  };
}

export function convertMidiToFrequency(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

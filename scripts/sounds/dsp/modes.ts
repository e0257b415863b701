import { computeEnvelope } from './envelope';
import { renderSignal, TWO_PI, type Signal } from './signal';

/** One resonance of a struck object; `decaySeconds` is its exponential time constant. */
export type Mode = { frequency: number; gain: number; decaySeconds: number };

const RELEASE_FRACTION = 0.3;

/** Modal synthesis: a sum of damped sines. A longer `attackSeconds` models a softer mallet. */
export function renderModes(
  modes: readonly Mode[],
  seconds: number,
  attackSeconds: number,
): Signal {
  return renderSignal(seconds, (time) => {
    let sample = 0;
    for (const { frequency, gain, decaySeconds } of modes) {
      sample += gain * Math.exp(-time / decaySeconds) * Math.sin(TWO_PI * frequency * time);
    }
    return sample * computeEnvelope(time, seconds, attackSeconds, seconds * RELEASE_FRACTION);
  });
}

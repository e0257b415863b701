import { renderModes } from '../dsp/modes';
import {
  convertDecibelsToGain,
  convertSecondsToSamples,
  mixSignal,
  normalizePeak,
  type Signal,
} from '../dsp/signal';

const CHIME_SECONDS = 2;
const PEAK_DECIBELS = -3;
const ATTACK_SECONDS = 0.003;

// E5 then B5: a rising fifth, in the range that phone speakers reproduce well.
const STRIKES = [
  { frequency: 659.26, startSeconds: 0, gain: 1 },
  { frequency: 987.77, startSeconds: 0.19, gain: 0.8 },
];

// The detuned pairs beat slowly, as the split modes of a cast bell do.
const PARTIALS = [
  { ratio: 0.5, gain: 0.16, decaySeconds: 0.7 },
  { ratio: 1, gain: 1, decaySeconds: 0.55 },
  { ratio: 1.004, gain: 0.22, decaySeconds: 0.65 },
  { ratio: 2, gain: 0.28, decaySeconds: 0.34 },
  { ratio: 2.006, gain: 0.1, decaySeconds: 0.38 },
  { ratio: 3.01, gain: 0.13, decaySeconds: 0.19 },
  { ratio: 4.17, gain: 0.07, decaySeconds: 0.1 },
  { ratio: 5.43, gain: 0.035, decaySeconds: 0.05 },
];

export function renderChime(): Signal {
  const chime = new Float32Array(convertSecondsToSamples(CHIME_SECONDS));
  for (const { frequency, startSeconds, gain } of STRIKES) {
    const modes = PARTIALS.map((partial) => ({ ...partial, frequency: frequency * partial.ratio }));
    const strike = renderModes(modes, CHIME_SECONDS - startSeconds, ATTACK_SECONDS);
    mixSignal(chime, strike, convertSecondsToSamples(startSeconds), gain);
  }
  return normalizePeak(chime, convertDecibelsToGain(PEAK_DECIBELS));
}

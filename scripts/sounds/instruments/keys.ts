import { computeEnvelope } from '../dsp/envelope';
import { renderModes } from '../dsp/modes';
import { convertMidiToFrequency } from '../dsp/oscillator';
import { renderSignal, TWO_PI, type Signal } from '../dsp/signal';

const PIANO_RELEASE_SECONDS = 0.22;
const BASS_RELEASE_SECONDS = 0.09;
const MALLET_RELEASE_SECONDS = 0.9;

/** An FM tine piano; a higher `velocity` (0 to 1) gives a brighter attack. */
export function renderPianoNote(midiNote: number, heldSeconds: number, velocity: number): Signal {
  const frequency = convertMidiToFrequency(midiNote);
  const seconds = heldSeconds + PIANO_RELEASE_SECONDS;
  const decaySeconds = 2.4 * Math.sqrt(220 / frequency);
  return renderSignal(seconds, (time) => {
    const angle = TWO_PI * frequency * time;
    const modulationIndex = 0.8 + 1.9 * velocity * Math.exp(-time / 0.45);
    const body = Math.sin(angle + modulationIndex * Math.sin(angle));
    const detunedBody = 0.25 * Math.sin(angle * 1.002);
    const tine = 0.18 * velocity * Math.exp(-time / 0.11) * Math.sin(angle * 7.02);
    const envelope = computeEnvelope(time, seconds, 0.004, PIANO_RELEASE_SECONDS);
    return envelope * Math.exp(-time / decaySeconds) * (body + detunedBody + tine);
  });
}

/** A plucked bass whose upper harmonics keep it audible on phone speakers. */
export function renderBassNote(midiNote: number, heldSeconds: number): Signal {
  const frequency = convertMidiToFrequency(midiNote);
  const seconds = heldSeconds + BASS_RELEASE_SECONDS;
  return renderSignal(seconds, (time) => {
    const angle = TWO_PI * frequency * time;
    const pluck = Math.exp(-time / 0.35);
    const tone =
      Math.sin(angle) +
      (0.25 + 0.3 * pluck) * Math.sin(2 * angle) +
      0.2 * pluck * Math.sin(3 * angle);
    return (
      computeEnvelope(time, seconds, 0.01, BASS_RELEASE_SECONDS) *
      Math.tanh(1.1 * tone * Math.exp(-time / 1.5))
    );
  });
}

/** A vibraphone with soft mallets. */
export function renderMalletNote(midiNote: number, heldSeconds: number): Signal {
  const frequency = convertMidiToFrequency(midiNote);
  const modes = [
    { frequency, gain: 1, decaySeconds: 1.1 },
    { frequency: frequency * 2, gain: 0.14, decaySeconds: 0.5 },
    { frequency: frequency * 4, gain: 0.12, decaySeconds: 0.16 },
  ];
  return renderModes(modes, heldSeconds + MALLET_RELEASE_SECONDS, 0.006);
}

import { computeEnvelope, computeRamp } from '../dsp/envelope';
import { createPhasor } from '../dsp/oscillator';
import { drawInteger, drawItem, drawLogUniform, drawUniform, type Random } from '../dsp/random';
import {
  convertSecondsToSamples,
  mixSignal,
  renderSignal,
  TWO_PI,
  type Signal,
} from '../dsp/signal';

/** The pitch glides through three frequencies; `vibratoDepth` is a fraction of the pitch. */
type Syllable = {
  frequencies: readonly [start: number, middle: number, end: number];
  seconds: number;
  pauseSeconds: number;
  gain: number;
  vibratoDepth: number;
};

export type ComposePhrase = (random: Random) => Syllable[];

const VIBRATO_FREQUENCY = 38;
const SECOND_HARMONIC_GAIN = 0.05;

/** A blackbird: unhurried fluted notes, then a quiet, high twitter. */
export function composeBlackbirdPhrase(random: Random): Syllable[] {
  const flutedNotes = Array.from({ length: drawInteger(random, 4, 7) }, (): Syllable => {
    const pitch = drawLogUniform(random, 1600, 2700);
    return {
      frequencies: [
        pitch * drawUniform(random, 0.8, 1.1),
        pitch,
        pitch * drawUniform(random, 0.82, 1.25),
      ],
      seconds: drawUniform(random, 0.1, 0.3),
      pauseSeconds: drawUniform(random, 0.03, 0.11),
      gain: drawUniform(random, 0.55, 1),
      vibratoDepth: drawItem(random, [0.003, 0.005, 0.04]),
    };
  });
  const twitter = Array.from({ length: drawInteger(random, 0, 4) }, (): Syllable => {
    const pitch = drawLogUniform(random, 3400, 5000);
    return {
      frequencies: [pitch * 0.8, pitch, pitch * 0.7],
      seconds: drawUniform(random, 0.04, 0.08),
      pauseSeconds: 0.035,
      gain: 0.3,
      vibratoDepth: 0.02,
    };
  });
  return [...flutedNotes, ...twitter];
}

/** A great tit: a high and a low note, repeated. */
export function composeTitPhrase(random: Random): Syllable[] {
  const high = drawUniform(random, 4100, 4600);
  const low = high * drawUniform(random, 0.72, 0.8);
  return Array.from({ length: drawInteger(random, 2, 5) }, (_, index): Syllable[] => {
    const gain = index === 0 ? 0.45 : drawUniform(random, 0.6, 0.8);
    const timing = { pauseSeconds: drawUniform(random, 0.06, 0.08), gain, vibratoDepth: 0.004 };
    return [
      { ...timing, frequencies: [high * 1.12, high, high * 0.97], seconds: 0.09 },
      { ...timing, frequencies: [low * 1.04, low, low * 0.98], seconds: 0.15 },
    ];
  }).flat();
}

/** A willow warbler: a descending run of slurs that swells, slows and fades. */
export function composeWarblerPhrase(random: Random): Syllable[] {
  const count = drawInteger(random, 9, 16);
  const firstPitch = drawUniform(random, 4500, 5300);
  return Array.from({ length: count }, (_, index): Syllable => {
    const progress = (index + 0.5) / count;
    const pitch = firstPitch * (1 - 0.42 * progress) * drawUniform(random, 0.96, 1.04);
    return {
      frequencies:
        progress < 0.55
          ? [pitch * 1.2, pitch, pitch * 0.84]
          : [pitch * 0.85, pitch * 1.12, pitch * 0.9],
      seconds: 0.06 + 0.08 * progress,
      pauseSeconds: drawUniform(random, 0.04, 0.06),
      gain: 0.15 + 0.6 * Math.sin(Math.PI * progress),
      vibratoDepth: 0.006,
    };
  });
}

/** A collared dove: three low coos with the stress on the second, repeated. */
export function composeDovePhrase(random: Random): Syllable[] {
  const pitch = drawUniform(random, 500, 550);
  const coo = {
    frequencies: [pitch * 0.9, pitch * 1.03, pitch * 0.92],
    vibratoDepth: 0.004,
  } as const;
  return Array.from({ length: drawInteger(random, 2, 3) }, (): Syllable[] => [
    { ...coo, seconds: 0.22, pauseSeconds: 0.07, gain: 0.7 },
    { ...coo, seconds: drawUniform(random, 0.42, 0.52), pauseSeconds: 0.2, gain: 1 },
    { ...coo, seconds: 0.17, pauseSeconds: drawUniform(random, 0.5, 0.7), gain: 0.55 },
  ]).flat();
}

function renderSyllable({
  frequencies: [start, middle, end],
  seconds,
  vibratoDepth,
}: Syllable): Signal {
  const advancePhase = createPhasor();
  return renderSignal(seconds, (time) => {
    const progress = (2 * time) / seconds;
    const glide =
      start + (middle - start) * computeRamp(progress) + (end - middle) * computeRamp(progress - 1);
    const vibrato = vibratoDepth * Math.sin(TWO_PI * VIBRATO_FREQUENCY * time);
    const angle = TWO_PI * advancePhase(glide * (1 + vibrato));
    const envelope = computeEnvelope(time, seconds, seconds * 0.3, seconds * 0.45);
    return (
      envelope * (1 + 6 * vibrato) * (Math.sin(angle) + SECOND_HARMONIC_GAIN * Math.sin(2 * angle))
    );
  });
}

export function renderPhrase(syllables: readonly Syllable[]): Signal {
  const seconds = syllables.reduce(
    (sum, syllable) => sum + syllable.seconds + syllable.pauseSeconds,
    0,
  );
  const phrase = new Float32Array(convertSecondsToSamples(seconds));
  let startSeconds = 0;
  for (const syllable of syllables) {
    mixSignal(
      phrase,
      renderSyllable(syllable),
      convertSecondsToSamples(startSeconds),
      syllable.gain,
    );
    startSeconds += syllable.seconds + syllable.pauseSeconds;
  }
  return phrase;
}

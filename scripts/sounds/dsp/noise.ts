import { drawLogUniform, drawPoissonTimes, drawUniform, type Random } from './random';
import {
  convertSecondsToSamples,
  createStereo,
  mapChannels,
  mixEvent,
  renderSignal,
  type Stereo,
} from './signal';

// Correlated channels keep noise from sounding hollow on headphones.
const CENTER_GAIN = 0.6;

export function renderNoise(random: Random, seconds: number): Stereo {
  const center = renderSignal(seconds, () => CENTER_GAIN * drawUniform(random, -1, 1));
  return mapChannels([center, center], (channel) =>
    channel.map((sample) => sample + drawUniform(random, -1, 1)),
  );
}

const MINIMUM_IMPULSE_GAIN = 0.08;

/** Randomly timed and panned single-sample impulses: the source of patter and crackle. */
export function renderImpulses(
  random: Random,
  seconds: number,
  impulsesPerSecond: number,
  getDensity: (time: number) => number,
): Stereo {
  const loop = createStereo(convertSecondsToSamples(seconds));
  const impulse = Float32Array.of(1);
  for (const startSeconds of drawPoissonTimes(random, seconds, impulsesPerSecond, getDensity)) {
    const gain = drawLogUniform(random, MINIMUM_IMPULSE_GAIN, 1) * (random() < 0.5 ? -1 : 1);
    mixEvent(loop, impulse, { startSeconds, gain, pan: drawUniform(random, -1, 1) });
  }
  return loop;
}

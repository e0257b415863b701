import { filterLoop, limitBand } from '../dsp/filter';
import { createModulator, modulateGain, type Modulator } from '../dsp/modulation';
import { renderImpulses, renderNoise } from '../dsp/noise';
import {
  createRandom,
  drawLogUniform,
  drawPoissonTimes,
  drawSpacedTimes,
  drawUniform,
  type Random,
} from '../dsp/random';
import { addReverb } from '../dsp/reverb';
import {
  convertSecondsToSamples,
  createStereo,
  mapChannels,
  mixEvent,
  mixStems,
  type Signal,
  type Stereo,
} from '../dsp/signal';
import {
  composeBlackbirdPhrase,
  composeDovePhrase,
  composeTitPhrase,
  composeWarblerPhrase,
  renderPhrase,
  type ComposePhrase,
} from '../instruments/birds';
import { renderBubble } from '../instruments/bubble';

const SEED = 4101;
const LOOP_SECONDS = 128;
const SAMPLE_COUNT = convertSecondsToSamples(LOOP_SECONDS);

// Each source has its own range of bubble sizes, as water does at different stones.
const BUBBLE_SOURCES = [
  { lowFrequency: 280, highFrequency: 650, rate: 30, gain: 0.32, pan: -0.15 },
  { lowFrequency: 480, highFrequency: 1300, rate: 170, gain: 0.5, pan: -0.5 },
  { lowFrequency: 620, highFrequency: 1700, rate: 240, gain: 0.6, pan: 0.45 },
  { lowFrequency: 1100, highFrequency: 3000, rate: 520, gain: 0.6, pan: 0.1 },
  { lowFrequency: 2200, highFrequency: 5500, rate: 600, gain: 0.42, pan: -0.55 },
  { lowFrequency: 2800, highFrequency: 8500, rate: 650, gain: 0.32, pan: 0.55 },
];

type Bird = { composePhrase: ComposePhrase; phraseCount: number; pan: number; gain: number };

const NEAR_BIRDS: Bird[] = [
  { composePhrase: composeBlackbirdPhrase, phraseCount: 5, pan: -0.55, gain: 1 },
  { composePhrase: composeWarblerPhrase, phraseCount: 3, pan: 0.65, gain: 0.7 },
];
const DISTANT_BIRDS: Bird[] = [
  { composePhrase: composeBlackbirdPhrase, phraseCount: 4, pan: 0.75, gain: 0.8 },
  { composePhrase: composeTitPhrase, phraseCount: 4, pan: -0.8, gain: 1 },
  { composePhrase: composeDovePhrase, phraseCount: 2, pan: 0.25, gain: 0.8 },
];

function renderStream(random: Random): Stereo {
  const stream = createStereo(SAMPLE_COUNT);
  for (const source of BUBBLE_SOURCES) {
    // Bubbles arrive in bursts of similar size, which is what makes a stream gurgle.
    const getBurst = createModulator(random, LOOP_SECONDS, drawUniform(random, 0.07, 0.14));
    const getSize = createModulator(random, LOOP_SECONDS, drawUniform(random, 0.1, 0.2));
    const getFlow = createModulator(random, LOOP_SECONDS, drawUniform(random, 3, 7));
    const getDensity: Modulator = (time) =>
      (0.12 + 0.88 * getBurst(time) ** 2) * (0.6 + 0.4 * getFlow(time));
    for (const startSeconds of drawPoissonTimes(random, LOOP_SECONDS, source.rate, getDensity)) {
      const rangeFraction = (getSize(startSeconds) + random()) / 2;
      const frequency =
        source.lowFrequency * (source.highFrequency / source.lowFrequency) ** rangeFraction;
      mixEvent(stream, renderBubble(frequency, drawUniform(random, 0.02, 0.13)), {
        startSeconds,
        gain: source.gain * drawLogUniform(random, 0.1, 1),
        pan: source.pan + drawUniform(random, -0.35, 0.35),
      });
    }
  }
  return addReverb(stream, { decaySeconds: 0.5, cutoffFrequency: 4500, wetGain: 0.45 });
}

function renderDistantWater(random: Random): Stereo {
  return mapChannels(renderNoise(random, LOOP_SECONDS), (channel) => {
    const getRipple = createModulator(random, LOOP_SECONDS, 0.2);
    return modulateGain(limitBand(channel, 350, 2200), (time) => 0.75 + 0.25 * getRipple(time));
  });
}

function renderWind(random: Random, getGust: Modulator): Stereo {
  const [left, right] = renderNoise(random, LOOP_SECONDS);
  const renderChannel = (noise: Signal, delaySeconds: number): Signal => {
    const getStrength: Modulator = (time) => getGust(time - delaySeconds);
    const band = filterLoop(noise, 'bandpass', (time) => 170 + 380 * getStrength(time), 1.2);
    return modulateGain(limitBand(band, 70, 900), (time) => 0.25 + 0.75 * getStrength(time));
  };
  // The delay moves each gust from left to right.
  return [renderChannel(left, 0), renderChannel(right, 0.9)];
}

function renderLeaves(random: Random, getGust: Modulator): Stereo {
  const impulses = renderImpulses(random, LOOP_SECONDS, 6000, getGust);
  return mapChannels(impulses, (channel) =>
    modulateGain(limitBand(channel, 2200, 6000), (time) => getGust(time) ** 2),
  );
}

function renderBirds(random: Random, birds: readonly Bird[]): Stereo {
  const loop = createStereo(SAMPLE_COUNT);
  for (const { composePhrase, phraseCount, pan, gain } of birds) {
    for (const startSeconds of drawSpacedTimes(random, LOOP_SECONDS, phraseCount)) {
      mixEvent(loop, renderPhrase(composePhrase(random)), {
        startSeconds,
        gain: gain * drawUniform(random, 0.6, 1),
        pan: pan + drawUniform(random, -0.15, 0.15),
      });
    }
  }
  return loop;
}

export function renderNature(): Stereo {
  const random = createRandom(SEED);
  const getSwell = createModulator(random, LOOP_SECONDS, 8);
  const getTurbulence = createModulator(random, LOOP_SECONDS, 1.7);
  const getGust: Modulator = (time) => 0.82 * getSwell(time) + 0.18 * getTurbulence(time);
  const nearBirds = addReverb(renderBirds(random, NEAR_BIRDS), {
    decaySeconds: 1.3,
    cutoffFrequency: 5000,
    wetGain: 0.3,
  });
  // Distance removes treble and raises the share of reverberation.
  const distantBirds = addReverb(
    mapChannels(renderBirds(random, DISTANT_BIRDS), (channel) =>
      filterLoop(channel, 'lowpass', 3800),
    ),
    { decaySeconds: 2, cutoffFrequency: 3500, wetGain: 1 },
  );
  return mixStems(SAMPLE_COUNT, [
    { stem: renderStream(random), levelDecibels: 0 },
    { stem: renderDistantWater(random), levelDecibels: -9 },
    { stem: renderWind(random, getGust), levelDecibels: -3 },
    { stem: renderLeaves(random, getGust), levelDecibels: -18 },
    { stem: nearBirds, levelDecibels: -10.5 },
    { stem: distantBirds, levelDecibels: -15 },
  ]);
}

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
import { addReverb, type Room } from '../dsp/reverb';
import {
  convertSecondsToSamples,
  createStereo,
  mapChannels,
  mixEvent,
  mixStems,
  type Stereo,
} from '../dsp/signal';
import { renderBubble } from '../instruments/bubble';
import { renderCupOnSaucer, renderGlassDrop, renderSpoonStir } from '../instruments/impacts';
import { renderUtterance } from '../instruments/voice';

const SEED = 4104;
const LOOP_SECONDS = 128;
const SAMPLE_COUNT = convertSecondsToSamples(LOOP_SECONDS);
const CAFE: Room = { decaySeconds: 0.9, cutoffFrequency: 4500, wetGain: 0.7 };
const SPEAKER_PITCHES = [98, 106, 114, 122, 131, 142, 168, 181, 194, 206, 218, 232];
const CUP_COUNT = 9;
const STIR_INTERVAL = 3;

/** Rain on the street, muffled by the window. */
function renderRainBed(random: Random, getIntensity: Modulator): Stereo {
  return mapChannels(renderNoise(random, LOOP_SECONDS), (channel) => {
    // A low Q spreads the roll-off over several octaves, which approximates pink noise.
    const bed = filterLoop(
      filterLoop(channel, 'highpass', 90),
      'lowpass',
      (time) => 1200 + 900 * getIntensity(time),
      0.3,
    );
    return modulateGain(bed, (time) => 0.55 + 0.45 * getIntensity(time));
  });
}

function renderPatter(random: Random, getIntensity: Modulator): Stereo {
  const patter = mapChannels(renderImpulses(random, LOOP_SECONDS, 900, getIntensity), (channel) => {
    // The resonance moves between impulses, so that each one has a different pitch.
    const getPitch = createModulator(random, LOOP_SECONDS, 0.004);
    const ticks = filterLoop(channel, 'bandpass', (time) => 1100 * 5 ** getPitch(time), 2);
    return filterLoop(ticks, 'lowpass', 5000);
  });
  return addReverb(patter, { decaySeconds: 0.4, cutoffFrequency: 5000, wetGain: 0.5 });
}

function renderWindowDrops(random: Random, getIntensity: Modulator): Stereo {
  const drops = createStereo(SAMPLE_COUNT);
  const getGust = createModulator(random, LOOP_SECONDS, 1.3);
  const getDensity: Modulator = (time) => getIntensity(time) * (0.3 + 0.7 * getGust(time));
  for (const startSeconds of drawPoissonTimes(random, LOOP_SECONDS, 13, getDensity)) {
    mixEvent(drops, renderGlassDrop(random), {
      startSeconds,
      gain: drawLogUniform(random, 0.2, 1),
      pan: drawUniform(random, -0.9, 0.5),
    });
  }
  return addReverb(drops, { ...CAFE, wetGain: 0.18 });
}

function renderPuddleDrips(random: Random, getIntensity: Modulator): Stereo {
  const drips = createStereo(SAMPLE_COUNT);
  for (const startSeconds of drawPoissonTimes(random, LOOP_SECONDS, 5, getIntensity)) {
    mixEvent(drips, renderBubble(drawLogUniform(random, 800, 2400), 0.1), {
      startSeconds,
      gain: drawLogUniform(random, 0.15, 1),
      pan: drawUniform(random, -0.9, -0.2),
    });
  }
  return addReverb(drips, CAFE);
}

function renderMurmur(random: Random): Stereo {
  const voices = createStereo(SAMPLE_COUNT);
  for (const pitch of SPEAKER_PITCHES) {
    const pan = drawUniform(random, -0.5, 0.9);
    for (const startSeconds of drawSpacedTimes(random, LOOP_SECONDS, 28)) {
      const utterance = renderUtterance(random, pitch, drawUniform(random, 1.2, 4));
      mixEvent(voices, utterance, { startSeconds, gain: drawUniform(random, 0.5, 1), pan });
    }
  }
  // Mostly reverberation and no treble, so that no single voice attracts attention.
  const muffledVoices = mapChannels(voices, (channel) => limitBand(channel, 110, 950));
  return addReverb(muffledVoices, { ...CAFE, cutoffFrequency: 1400, wetGain: 2.2 });
}

function renderCups(random: Random): Stereo {
  const cups = createStereo(SAMPLE_COUNT);
  drawSpacedTimes(random, LOOP_SECONDS, CUP_COUNT).forEach((startSeconds, index) => {
    const renderCup = index % STIR_INTERVAL === 1 ? renderSpoonStir : renderCupOnSaucer;
    mixEvent(cups, renderCup(random), {
      startSeconds,
      gain: drawUniform(random, 0.55, 1),
      pan: drawUniform(random, -0.3, 0.9),
    });
  });
  return addReverb(cups, CAFE);
}

export function renderRainCafe(): Stereo {
  const random = createRandom(SEED);
  const getSwell = createModulator(random, LOOP_SECONDS, 9);
  const getIntensity: Modulator = (time) => 0.45 + 0.55 * getSwell(time);
  return mixStems(SAMPLE_COUNT, [
    { stem: renderRainBed(random, getIntensity), levelDecibels: 0 },
    { stem: renderPatter(random, getIntensity), levelDecibels: -6 },
    { stem: renderWindowDrops(random, getIntensity), levelDecibels: -8 },
    { stem: renderPuddleDrips(random, getIntensity), levelDecibels: -17 },
    { stem: renderMurmur(random), levelDecibels: -2.5 },
    { stem: renderCups(random), levelDecibels: -18 },
  ]);
}

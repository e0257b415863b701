import { BARS, BEATS_PER_BAR, convertBeatToSeconds, SECONDS_PER_BEAT } from './lofi-score';
import { filterLoop, limitBand } from '../dsp/filter';
import { createModulator, modulateDelay, modulateGain, type Modulator } from '../dsp/modulation';
import { renderImpulses, renderNoise } from '../dsp/noise';
import { createRandom, drawUniform, type Random } from '../dsp/random';
import { addReverb, type Room } from '../dsp/reverb';
import {
  convertSecondsToSamples,
  createStereo,
  mapChannels,
  mixEvent,
  mixStems,
  TWO_PI,
  type Stereo,
} from '../dsp/signal';
import { renderHiHat, renderKick, renderRimClick, renderSnare } from '../instruments/drums';
import { renderBassNote, renderMalletNote, renderPianoNote } from '../instruments/keys';

const SEED = 4102;
const LOOP_SECONDS = BARS.length * BEATS_PER_BAR * SECONDS_PER_BEAT;
const SAMPLE_COUNT = convertSecondsToSamples(LOOP_SECONDS);
// The loop point lies inside the last held chord, away from the first downbeat's transient.
const LEAD_IN_SECONDS = 0.13;
const TIMING_JITTER_SECONDS = 0.006;
const STUDIO: Room = { decaySeconds: 1.7, cutoffFrequency: 3200, wetGain: 0.3 };
const TREMOLO_DEPTH = 0.18;
const MELODY_ECHO_BEATS = 0.75;

const DRUM_KIT = [
  { name: 'kick', renderHit: renderKick, gain: 0.85, pan: 0, delaySeconds: 0 },
  { name: 'snare', renderHit: renderSnare, gain: 0.8, pan: -0.08, delaySeconds: 0.014 },
  { name: 'rimClick', renderHit: renderRimClick, gain: 0.9, pan: -0.15, delaySeconds: 0.01 },
  { name: 'hiHat', renderHit: renderHiHat, gain: 0.85, pan: 0.3, delaySeconds: 0.004 },
] as const;

function drawOnsetSeconds(random: Random, beat: number): number {
  return (
    LEAD_IN_SECONDS +
    convertBeatToSeconds(beat) +
    TIMING_JITTER_SECONDS * drawUniform(random, -1, 1)
  );
}

function renderPiano(random: Random): Stereo {
  const piano = createStereo(SAMPLE_COUNT);
  for (const { startBeat, chord, groove } of BARS) {
    for (const [beat, lengthBeats, hitVelocity] of groove.chordHits) {
      chord.voicing.forEach((midiNote, noteIndex) => {
        const strumDelay = noteIndex * groove.strumSeconds;
        const velocity = hitVelocity * drawUniform(random, 0.85, 1.1);
        const note = renderPianoNote(
          midiNote,
          lengthBeats * SECONDS_PER_BEAT - strumDelay,
          velocity,
        );
        mixEvent(piano, note, {
          startSeconds: drawOnsetSeconds(random, startBeat + beat) + strumDelay,
          gain: velocity,
          pan: 0.2 * noteIndex - 0.35,
        });
      });
    }
  }
  // Two cycles per beat, so the stereo tremolo is in phase at the loop point.
  const getTremolo: Modulator = (time) =>
    TREMOLO_DEPTH * Math.sin((2 * TWO_PI * time) / SECONDS_PER_BEAT);
  return addReverb(
    [
      modulateGain(piano[0], (time) => 1 + getTremolo(time)),
      modulateGain(piano[1], (time) => 1 - getTremolo(time)),
    ],
    STUDIO,
  );
}

function renderBass(random: Random): Stereo {
  const bass = createStereo(SAMPLE_COUNT);
  for (const { startBeat, chord, groove } of BARS) {
    for (const [beat, lengthBeats, semitonesAboveRoot] of groove.bassNotes) {
      mixEvent(
        bass,
        renderBassNote(chord.root + semitonesAboveRoot, lengthBeats * SECONDS_PER_BEAT),
        {
          startSeconds: drawOnsetSeconds(random, startBeat + beat),
          gain: beat === 0 ? 1 : drawUniform(random, 0.65, 0.8),
          pan: 0,
        },
      );
    }
  }
  return bass;
}

function renderMelody(random: Random): Stereo {
  const loop = createStereo(SAMPLE_COUNT);
  for (const { startBeat, melody } of BARS) {
    for (const [, beat, lengthBeats, midiNote] of melody) {
      const note = renderMalletNote(midiNote, lengthBeats * SECONDS_PER_BEAT);
      const gain = drawUniform(random, 0.75, 1);
      const noteBeat = startBeat + beat;
      mixEvent(loop, note, { startSeconds: drawOnsetSeconds(random, noteBeat), gain, pan: 0.25 });
      mixEvent(loop, note, {
        startSeconds: drawOnsetSeconds(random, noteBeat + MELODY_ECHO_BEATS),
        gain: gain * 0.2,
        pan: -0.7,
      });
    }
  }
  return addReverb(loop, { ...STUDIO, wetGain: 0.45 });
}

function renderDrums(random: Random): Stereo {
  const drums = createStereo(SAMPLE_COUNT);
  for (const { startBeat, groove } of BARS) {
    for (const { name, renderHit, gain, pan, delaySeconds } of DRUM_KIT) {
      for (const hit of (groove.drums[name] ?? '').matchAll(/\d/g)) {
        mixEvent(drums, renderHit(random), {
          startSeconds: drawOnsetSeconds(random, startBeat + hit.index / 4) + delaySeconds,
          gain: ((gain * Number(hit[0])) / 9) * drawUniform(random, 0.85, 1),
          pan,
        });
      }
    }
  }
  return addReverb(drums, { ...STUDIO, decaySeconds: 0.5, wetGain: 0.2 });
}

/** Tape wow of up to about 9 cents, a faint flutter, and the treble loss of a worn tape. */
function applyTape(random: Random, mix: Stereo): Stereo {
  const getWow = createModulator(random, LOOP_SECONDS, 0.8);
  const getFlutter = createModulator(random, LOOP_SECONDS, 0.08);
  const getDelaySeconds: Modulator = (time) => 0.0026 * getWow(time) + 0.00005 * getFlutter(time);
  return mapChannels(mix, (channel) =>
    limitBand(modulateDelay(channel, getDelaySeconds), 32, 7000),
  );
}

function renderCrackle(random: Random): Stereo {
  const impulses = renderImpulses(
    random,
    LOOP_SECONDS,
    40,
    createModulator(random, LOOP_SECONDS, 0.3),
  );
  return mapChannels(impulses, (channel) => limitBand(channel, 900, 5000));
}

export function renderLofi(): Stereo {
  const random = createRandom(SEED);
  const music = mixStems(SAMPLE_COUNT, [
    { stem: renderPiano(random), levelDecibels: 0 },
    { stem: renderBass(random), levelDecibels: -3 },
    { stem: renderMelody(random), levelDecibels: -8.5 },
    { stem: renderDrums(random), levelDecibels: -4.5 },
  ]);
  const hiss = mapChannels(renderNoise(random, LOOP_SECONDS), (channel) =>
    filterLoop(channel, 'lowpass', 4000, 0.4),
  );
  return mixStems(SAMPLE_COUNT, [
    { stem: applyTape(random, music), levelDecibels: 0 },
    { stem: renderCrackle(random), levelDecibels: -35 },
    { stem: hiss, levelDecibels: -38 },
  ]);
}

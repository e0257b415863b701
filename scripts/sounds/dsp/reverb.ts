import { filterLoop } from './filter';
import {
  convertDecibelsToGain,
  convertSecondsToSamples,
  createStereo,
  mapChannels,
  mixSignal,
  readSample,
  SAMPLE_RATE,
  type Stereo,
} from './signal';

/** `decaySeconds` is the time that the tail takes to fall by 60 dB. */
export type Room = { decaySeconds: number; cutoffFrequency: number; wetGain: number };

// Prime lengths in samples, so that echoes rarely coincide.
const FEEDBACK_DELAYS = [1123, 1361, 1699, 1987, 2357, 2777, 3251, 3889];
const LEFT_DIFFUSER_DELAYS = [149, 383, 617];
const RIGHT_DIFFUSER_DELAYS = [173, 337, 673];
const DIFFUSION = 0.62;
const WARM_UP_DECAY_COUNT = 2;

/** Schroeder allpass filters in series, which spread a transient over time. */
function createDiffuser(delays: readonly number[]): (sample: number, step: number) => number {
  const buffers = delays.map((delay) => new Float32Array(delay));
  return (input, step) => {
    let sample = input;
    for (const buffer of buffers) {
      const delayed = buffer[step % buffer.length] ?? 0;
      const stored = sample + DIFFUSION * delayed;
      buffer[step % buffer.length] = stored;
      sample = delayed - DIFFUSION * stored;
    }
    return sample;
  };
}

/** A feedback delay network with a Householder matrix; even lines are left, odd lines right. */
function renderTail([left, right]: Stereo, decaySeconds: number): Stereo {
  const tail = createStereo(left.length);
  const diffuseLeft = createDiffuser(LEFT_DIFFUSER_DELAYS);
  const diffuseRight = createDiffuser(RIGHT_DIFFUSER_DELAYS);
  const lines = FEEDBACK_DELAYS.map((delay, lineIndex) => ({
    buffer: new Float32Array(delay),
    gain: convertDecibelsToGain((-60 * delay) / SAMPLE_RATE / decaySeconds),
    isLeft: lineIndex % 2 === 0,
    output: 0,
  }));
  // The network processes the end of the loop first, so that its tail continues into the start.
  const warmUpSamples = convertSecondsToSamples(WARM_UP_DECAY_COUNT * decaySeconds);
  for (let step = 0; step < warmUpSamples + left.length; step++) {
    const index = step - warmUpSamples;
    const leftInput = diffuseLeft(readSample(left, index), step);
    const rightInput = diffuseRight(readSample(right, index), step);
    let leftSum = 0;
    let rightSum = 0;
    for (const line of lines) {
      line.output = line.gain * (line.buffer[step % line.buffer.length] ?? 0);
      if (line.isLeft) leftSum += line.output;
      else rightSum += line.output;
    }
    const reflection = (2 * (leftSum + rightSum)) / lines.length;
    for (const { buffer, output, isLeft } of lines) {
      buffer[step % buffer.length] = output - reflection + (isLeft ? leftInput : rightInput);
    }
    if (index >= 0) {
      tail[0][index] = leftSum / Math.sqrt(lines.length);
      tail[1][index] = rightSum / Math.sqrt(lines.length);
    }
  }
  return tail;
}

export function addReverb(loop: Stereo, room: Room): Stereo {
  const output = mapChannels(renderTail(loop, room.decaySeconds), (channel) =>
    filterLoop(channel, 'lowpass', room.cutoffFrequency).map((sample) => sample * room.wetGain),
  );
  mixSignal(output[0], loop[0], 0, 1);
  mixSignal(output[1], loop[1], 0, 1);
  return output;
}

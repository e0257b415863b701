export const SAMPLE_RATE = 48_000;
export const TWO_PI = 2 * Math.PI;

export type Signal = Float32Array;
export type Stereo = readonly [left: Signal, right: Signal];

/** `pan` runs from -1 (left) to 1 (right). */
type Placement = { startSeconds: number; gain: number; pan: number };

export function convertSecondsToSamples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function convertGainToDecibels(gain: number): number {
  return 20 * Math.log10(gain);
}

export function createStereo(sampleCount: number): Stereo {
  return [new Float32Array(sampleCount), new Float32Array(sampleCount)];
}

export function mapChannels(stereo: Stereo, transform: (channel: Signal) => Signal): Stereo {
  return [transform(stereo[0]), transform(stereo[1])];
}

export function scaleStereo(stereo: Stereo, gain: number): Stereo {
  return mapChannels(stereo, (channel) => channel.map((sample) => sample * gain));
}

function wrapIndex(index: number, length: number): number {
  return index >= 0 && index < length ? index : ((index % length) + length) % length;
}

/** Reads `signal` as a periodic sequence, so any integer `index` is valid. */
export function readSample(signal: Signal, index: number): number {
  return signal[wrapIndex(index, signal.length)] ?? 0;
}

/** Copies `sampleCount` samples of the periodic `signal`, starting at `startIndex`. */
export function sliceLoop(signal: Signal, startIndex: number, sampleCount: number): Signal {
  return new Float32Array(sampleCount).map((_, index) => readSample(signal, startIndex + index));
}

/** Calls `getSample` once per sample in time order, so it may hold oscillator or filter state. */
export function renderSignal(seconds: number, getSample: (time: number) => number): Signal {
  const signal = new Float32Array(convertSecondsToSamples(seconds));
  for (let index = 0; index < signal.length; index++) {
    signal[index] = getSample(index / SAMPLE_RATE);
  }
  return signal;
}

/** Adds `source` to `target`; samples past either end of `target` wrap to the other end. */
export function mixSignal(target: Signal, source: Signal, startIndex: number, gain: number): void {
  let targetIndex = wrapIndex(startIndex, target.length);
  for (let index = 0; index < source.length; index++) {
    target[targetIndex] = (target[targetIndex] ?? 0) + gain * (source[index] ?? 0);
    targetIndex = targetIndex + 1 === target.length ? 0 : targetIndex + 1;
  }
}

/** Adds a mono `event` to `loop` with constant-power panning. */
export function mixEvent(loop: Stereo, event: Signal, placement: Placement): void {
  const startIndex = convertSecondsToSamples(placement.startSeconds);
  const angle = ((placement.pan + 1) * Math.PI) / 4;
  mixSignal(loop[0], event, startIndex, placement.gain * Math.cos(angle));
  mixSignal(loop[1], event, startIndex, placement.gain * Math.sin(angle));
}

export function measureRms(signal: Signal): number {
  return Math.sqrt(signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length);
}

export function measurePeak(signal: Signal): number {
  return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function normalizePeak(signal: Signal, peak: number): Signal {
  const gain = peak / measurePeak(signal);
  return signal.map((sample) => sample * gain);
}

/** Sums stems of equal length, each scaled to an RMS level of `levelDecibels` first. */
export function mixStems(
  sampleCount: number,
  stems: readonly { stem: Stereo; levelDecibels: number }[],
): Stereo {
  const mix = createStereo(sampleCount);
  for (const { stem, levelDecibels } of stems) {
    const rms = Math.hypot(measureRms(stem[0]), measureRms(stem[1])) / Math.SQRT2;
    const gain = convertDecibelsToGain(levelDecibels) / rms;
    mixSignal(mix[0], stem[0], 0, gain);
    mixSignal(mix[1], stem[1], 0, gain);
  }
  return mix;
}

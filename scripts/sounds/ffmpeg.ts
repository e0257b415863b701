import { spawnSync } from 'node:child_process';

import {
  mapChannels,
  readSample,
  SAMPLE_RATE,
  sliceLoop,
  type Signal,
  type Stereo,
} from './dsp/signal';

export const AAC_FRAME_SAMPLES = 1024;

const AAC_BIT_RATE = '128k';
// The encoder's rate control takes over 10 s to settle; until then the treble has gaps.
const PRE_ROLL_SAMPLES = 1500 * AAC_FRAME_SAMPLES;
const POST_ROLL_SAMPLES = 16 * AAC_FRAME_SAMPLES;
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
const REPRODUCIBLE_OUTPUT_ARGUMENTS = ['-fflags', '+bitexact', '-flags:a', '+bitexact', '-y'];

type Loudness = { integratedLufs: number; rangeLu: number; truePeakDecibels: number };

function runTool(
  tool: 'ffmpeg' | 'ffprobe',
  toolArguments: string[],
  input?: Signal,
): { stdout: Buffer; stderr: Buffer } {
  const result = spawnSync(tool, ['-hide_banner', ...toolArguments], {
    input,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (result.error) {
    throw new Error(`Cannot run ${tool}; check that it is on PATH.`, { cause: result.error });
  }
  if (result.status !== 0) {
    throw new Error(`${tool} exited with status ${result.status}:\n${result.stderr.toString()}`);
  }
  return result;
}

function getPcmArguments(channelCount: number): string[] {
  return ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', `${channelCount}`];
}

function interleaveChannels([left, right]: Stereo): Signal {
  return new Float32Array(left.length * 2).map((_, index) =>
    readSample(index % 2 === 0 ? left : right, index >> 1),
  );
}

export function writeWav(signal: Signal, path: string): void {
  runTool(
    'ffmpeg',
    [...getPcmArguments(1), '-i', '-', '-c:a', 'pcm_s16le', ...REPRODUCIBLE_OUTPUT_ARGUMENTS, path],
    signal,
  );
}

/**
 * AAC frames overlap, so an encoder that sees silence around the loop distorts both ends. The loop
 * is encoded with its own end before it and its own start after it. Those packets are then dropped,
 * except for one priming packet, whose negative timestamp becomes the MP4 edit list.
 */
export function writeAacLoop(loop: Stereo, path: string): void {
  const sampleCount = loop[0].length;
  if (sampleCount % AAC_FRAME_SAMPLES !== 0) {
    throw new Error(
      `Loop length ${sampleCount} is not a multiple of ${AAC_FRAME_SAMPLES} samples.`,
    );
  }
  const extendedLoop = mapChannels(loop, (channel) =>
    sliceLoop(channel, -PRE_ROLL_SAMPLES, PRE_ROLL_SAMPLES + sampleCount + POST_ROLL_SAMPLES),
  );
  runTool(
    'ffmpeg',
    [
      ...[...getPcmArguments(2), '-i', '-'],
      ...['-af', `asetpts=N-${PRE_ROLL_SAMPLES}`],
      // Noise substitution would replace quiet bands with decoder-dependent noise.
      ...['-c:a', 'aac', '-b:a', AAC_BIT_RATE, '-aac_pns', '0'],
      ...[
        '-bsf:a',
        `noise=amount=0:drop=lt(pts\\,-${AAC_FRAME_SAMPLES})+gte(pts\\,${sampleCount})`,
      ],
      // A timescale equal to the sample rate keeps the edit list sample-accurate.
      ...['-movie_timescale', `${SAMPLE_RATE}`, '-movflags', '+faststart'],
      ...[...REPRODUCIBLE_OUTPUT_ARGUMENTS, path],
    ],
    interleaveChannels(extendedLoop),
  );
}

export function decodeStereo(path: string): Stereo {
  const { stdout } = runTool('ffmpeg', ['-i', path, ...getPcmArguments(2), '-']);
  const samples = new Float32Array(new Uint8Array(stdout).buffer);
  const channel = new Float32Array(samples.length / 2);
  return [
    channel.map((_, index) => readSample(samples, 2 * index)),
    channel.map((_, index) => readSample(samples, 2 * index + 1)),
  ];
}

function parseNumber(output: string, label: string): number {
  const value = new RegExp(`^\\s*${label}\\s*(-?[\\d.]+)`, 'm').exec(output)?.[1];
  if (value === undefined) throw new Error(`No number after "${label}" in the output:\n${output}`);
  return Number(value);
}

/** Reads what the container declares; `sampleCount` excludes the priming samples. */
export function probeAudio(path: string): {
  channelCount: number;
  sampleCount: number;
  primingSampleCount: number;
} {
  const output = runTool('ffprobe', [
    '-read_intervals',
    '%+#1',
    '-show_streams',
    '-show_packets',
    path,
  ]).stdout.toString();
  return {
    channelCount: parseNumber(output, 'channels='),
    sampleCount: parseNumber(output, 'duration_ts='),
    primingSampleCount: parseNumber(output, 'skip_samples='),
  };
}

/** Measures per EBU R 128. */
export function measureLoudness(stereo: Stereo): Loudness {
  const { stderr } = runTool(
    'ffmpeg',
    [
      ...getPcmArguments(2),
      '-i',
      '-',
      '-af',
      'ebur128=peak=true:framelog=verbose',
      '-f',
      'null',
      '-',
    ],
    interleaveChannels(stereo),
  );
  const log = stderr.toString();
  return {
    integratedLufs: parseNumber(log, 'I:'),
    rangeLu: parseNumber(log, 'LRA:'),
    truePeakDecibels: parseNumber(log, 'Peak:'),
  };
}

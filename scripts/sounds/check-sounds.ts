import { readdirSync, statSync } from 'node:fs';

import {
  AMBIENT_DIRECTORY,
  AMBIENT_LOOPS,
  CHIME_PATH,
  getLoopPath,
  TARGET_LUFS,
  type AmbientLoop,
} from './catalog';
import { measureSeamClick, measureSeamDip } from './dsp/seam';
import { SAMPLE_RATE } from './dsp/signal';
import { AAC_FRAME_SAMPLES, decodeStereo, measureLoudness, probeAudio } from './ffmpeg';

const LOUDNESS_TOLERANCE_LU = 2;
const MAX_TRUE_PEAK_DECIBELS = -1;
const MAX_SEAM_CLICK_DECIBELS = 12;
const MAX_SEAM_DIP_DECIBELS = 4;
const MAX_AMBIENT_BYTES = 12_000_000;
const MAX_CHIME_BYTES = 200_000;

type Check = { label: string; actual: number; minimum?: number; maximum?: number };

function createEqualityCheck(label: string, actual: number, expected: number): Check {
  return { label, actual, minimum: expected, maximum: expected };
}

function checkLoop(loop: AmbientLoop): Check[] {
  const path = getLoopPath(loop);
  const { channelCount, sampleCount, primingSampleCount } = probeAudio(path);
  const decoded = decodeStereo(path);
  const { integratedLufs, rangeLu, truePeakDecibels } = measureLoudness(decoded);
  return [
    createEqualityCheck('channel count', channelCount, 2),
    createEqualityCheck('priming samples in the edit list', primingSampleCount, AAC_FRAME_SAMPLES),
    createEqualityCheck('padding samples', decoded[0].length - sampleCount, 0),
    {
      label: 'duration (s)',
      actual: decoded[0].length / SAMPLE_RATE,
      minimum: loop.minimumSeconds,
    },
    {
      label: 'loudness (LUFS)',
      actual: integratedLufs,
      minimum: TARGET_LUFS - LOUDNESS_TOLERANCE_LU,
      maximum: TARGET_LUFS + LOUDNESS_TOLERANCE_LU,
    },
    { label: 'loudness range (LU)', actual: rangeLu },
    { label: 'true peak (dBTP)', actual: truePeakDecibels, maximum: MAX_TRUE_PEAK_DECIBELS },
    {
      label: 'seam click (dB)',
      actual: Math.max(...decoded.map(measureSeamClick)),
      maximum: MAX_SEAM_CLICK_DECIBELS,
    },
    {
      label: 'seam dip (dB)',
      actual: Math.max(...decoded.map(measureSeamDip)),
      maximum: MAX_SEAM_DIP_DECIBELS,
    },
  ];
}

function checkFiles(): Check[] {
  const ambientBytes = AMBIENT_LOOPS.reduce(
    (sum, loop) => sum + statSync(getLoopPath(loop)).size,
    0,
  );
  return [
    createEqualityCheck(
      'ambient file count',
      readdirSync(AMBIENT_DIRECTORY).length,
      AMBIENT_LOOPS.length,
    ),
    { label: 'ambient size (bytes)', actual: ambientBytes, maximum: MAX_AMBIENT_BYTES },
    { label: 'chime size (bytes)', actual: statSync(CHIME_PATH).size, maximum: MAX_CHIME_BYTES },
  ];
}

function reportChecks(title: string, checks: readonly Check[]): void {
  console.log(title);
  for (const { label, actual, minimum = -Infinity, maximum = Infinity } of checks) {
    const result = `${label}: ${Number(actual.toFixed(1))}`;
    if (actual >= minimum && actual <= maximum) {
      console.log(`  ok    ${result}`);
    } else {
      console.log(`  FAIL  ${result}, expected ${minimum} to ${maximum}`);
      process.exitCode = 1;
    }
  }
}

for (const loop of AMBIENT_LOOPS) reportChecks(loop.name, checkLoop(loop));
reportChecks('files', checkFiles());

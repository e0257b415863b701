import { AMBIENT_LOOPS, CHIME_PATH, getLoopPath, TARGET_LUFS } from './catalog';
import { convertDecibelsToGain, mixStems, scaleStereo, type Stereo } from './dsp/signal';
import { measureLoudness, writeAacLoop, writeWav } from './ffmpeg';
import { renderChime } from './tracks/chime';

// Low enough that peaks stay below full scale while the loudness is measured.
const MEASUREMENT_LEVEL_DECIBELS = -26;

function normalizeLoudness(loop: Stereo): Stereo {
  const attenuated = mixStems(loop[0].length, [
    { stem: loop, levelDecibels: MEASUREMENT_LEVEL_DECIBELS },
  ]);
  const { integratedLufs } = measureLoudness(attenuated);
  return scaleStereo(attenuated, convertDecibelsToGain(TARGET_LUFS - integratedLufs));
}

const SOUNDS = [
  { name: 'chime', writeSound: (): void => writeWav(renderChime(), CHIME_PATH) },
  ...AMBIENT_LOOPS.map((loop) => ({
    name: loop.name,
    writeSound: (): void => writeAacLoop(normalizeLoudness(loop.renderLoop()), getLoopPath(loop)),
  })),
];

const knownNames = SOUNDS.map(({ name }) => name);
const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find((name) => !knownNames.includes(name));
if (unknownName !== undefined) {
  throw new Error(`Unknown sound "${unknownName}"; expected one of: ${knownNames.join(', ')}.`);
}

for (const { name, writeSound } of SOUNDS) {
  if (requestedNames.length === 0 || requestedNames.includes(name)) {
    writeSound();
    console.log(`Rendered ${name}`);
  }
}

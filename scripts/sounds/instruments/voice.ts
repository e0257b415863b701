import { computeEnvelope } from '../dsp/envelope';
import { createFilter } from '../dsp/filter';
import { createModulator } from '../dsp/modulation';
import { createPhasor } from '../dsp/oscillator';
import { drawUniform, type Random } from '../dsp/random';
import { renderSignal, type Signal } from '../dsp/signal';

const BREATH_GAIN = 0.7;
const PITCH_DECLINATION = 0.18;

/**
 * Wordless speech: a breathy sawtooth through two moving formants, with the syllable rhythm and
 * falling intonation of a sentence. It is meant to be heard lowpassed and among other voices.
 */
export function renderUtterance(random: Random, pitch: number, seconds: number): Signal {
  const syllableSeconds = drawUniform(random, 0.17, 0.25);
  const getStress = createModulator(random, seconds, syllableSeconds / 2);
  const getIntonation = createModulator(random, seconds, syllableSeconds);
  const getJitter = createModulator(random, seconds, 0.012);
  const getVowelHeight = createModulator(random, seconds, syllableSeconds * 0.7);
  const getVowelFrontness = createModulator(random, seconds, syllableSeconds * 0.8);
  const advancePhase = createPhasor();
  const filterFirstFormant = createFilter('bandpass', 3.5);
  const filterSecondFormant = createFilter('bandpass', 6);
  return renderSignal(seconds, (time) => {
    const contour =
      0.88 +
      0.3 * getIntonation(time) +
      0.04 * getJitter(time) -
      (PITCH_DECLINATION * time) / seconds;
    const source = 2 * advancePhase(pitch * contour) - 1 + BREATH_GAIN * drawUniform(random, -1, 1);
    const vowel =
      filterFirstFormant(source, 300 + 450 * getVowelHeight(time)) +
      0.7 * filterSecondFormant(source, 900 + 1200 * getVowelFrontness(time));
    return vowel * getStress(time) ** 1.5 * computeEnvelope(time, seconds, 0.08, 0.35);
  });
}

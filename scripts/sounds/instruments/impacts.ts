import { renderModes, type Mode } from '../dsp/modes';
import { drawInteger, drawLogUniform, drawUniform, type Random } from '../dsp/random';
import { convertSecondsToSamples, mixSignal, normalizePeak, type Signal } from '../dsp/signal';

const PANE_FREQUENCIES = [310, 470, 690, 1010, 1480];
const TICK_MODE_COUNT = 6;
// The inharmonic bending modes of a thin-walled cup.
const CUP_RATIOS = [1, 1.013, 1.58, 2.61, 3.47, 4.72];
const CUP_STRIKE_SECONDS = 0.6;

/** A bright tick and the pane's damped resonances, whose balance depends on the point of impact. */
export function renderGlassDrop(random: Random): Signal {
  const paneModes = PANE_FREQUENCIES.map((frequency): Mode => ({
    frequency: frequency * drawUniform(random, 0.94, 1.06),
    gain: drawUniform(random, -0.35, 0.35),
    decaySeconds: drawUniform(random, 0.005, 0.014),
  }));
  const tickModes = Array.from({ length: TICK_MODE_COUNT }, (): Mode => ({
    frequency: drawLogUniform(random, 1400, 5500),
    gain: drawUniform(random, -0.45, 0.45),
    decaySeconds: drawLogUniform(random, 0.001, 0.006),
  }));
  const drop = renderModes([...paneModes, ...tickModes], 0.08, 0.0005);
  // Modes that happen to be in phase would make a drop startlingly loud.
  return normalizePeak(drop, 1);
}

function renderCupStrikes(
  random: Random,
  strikes: readonly { startSeconds: number; gain: number }[],
): Signal {
  const pitch = drawLogUniform(random, 1350, 2300);
  const lastStartSeconds = Math.max(...strikes.map(({ startSeconds }) => startSeconds));
  const output = new Float32Array(convertSecondsToSamples(lastStartSeconds + CUP_STRIKE_SECONDS));
  for (const { startSeconds, gain } of strikes) {
    const modes = CUP_RATIOS.map((ratio): Mode => ({
      frequency: pitch * ratio,
      gain: drawUniform(random, 0.4, 1) / ratio,
      decaySeconds: drawUniform(random, 0.05, 0.1) / Math.sqrt(ratio),
    }));
    mixSignal(
      output,
      renderModes(modes, CUP_STRIKE_SECONDS, 0.0006),
      convertSecondsToSamples(startSeconds),
      gain,
    );
  }
  return output;
}

/** A cup put on its saucer: a knock through the table and a few rebounds at shrinking intervals. */
export function renderCupOnSaucer(random: Random): Signal {
  const settleSeconds = drawUniform(random, 0.14, 0.26);
  const strikes = Array.from({ length: drawInteger(random, 2, 4) }, (_, index) => ({
    startSeconds: settleSeconds * (1 - 0.55 ** index),
    gain: 0.5 ** index,
  }));
  const output = renderCupStrikes(random, strikes);
  const tableModes = [190, 340, 560].map((frequency): Mode => ({
    frequency: frequency * drawUniform(random, 0.85, 1.15),
    gain: 0.5,
    decaySeconds: 0.018,
  }));
  mixSignal(output, renderModes(tableModes, 0.15, 0.001), 0, 1);
  return output;
}

export function renderSpoonStir(random: Random): Signal {
  const intervalSeconds = drawUniform(random, 0.22, 0.3);
  const strikes = Array.from({ length: drawInteger(random, 4, 7) }, (_, index) => ({
    startSeconds: intervalSeconds * (index + drawUniform(random, 0, 0.25)),
    gain: drawUniform(random, 0.2, 0.5),
  }));
  return renderCupStrikes(random, strikes);
}

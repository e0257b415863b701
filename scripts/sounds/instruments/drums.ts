import { computeEnvelope } from '../dsp/envelope';
import { createFilter } from '../dsp/filter';
import { renderModes } from '../dsp/modes';
import { createPhasor } from '../dsp/oscillator';
import { drawUniform, type Random } from '../dsp/random';
import { mixSignal, renderSignal, TWO_PI, type Signal } from '../dsp/signal';

const KICK_SECONDS = 0.35;
const TIME_CONSTANT_COUNT = 7;

function renderNoiseBurst(
  random: Random,
  frequency: number,
  q: number,
  decaySeconds: number,
): Signal {
  const seconds = TIME_CONSTANT_COUNT * decaySeconds;
  const filter = createFilter('bandpass', q);
  return renderSignal(seconds, (time) => {
    const envelope =
      computeEnvelope(time, seconds, 0.002, decaySeconds) * Math.exp(-time / decaySeconds);
    return envelope * filter(drawUniform(random, -1, 1), frequency);
  });
}

export function renderKick(random: Random): Signal {
  const advancePhase = createPhasor();
  const kick = renderSignal(KICK_SECONDS, (time) => {
    const angle = TWO_PI * advancePhase(52 + 95 * Math.exp(-time / 0.022));
    const envelope = computeEnvelope(time, KICK_SECONDS, 0.002, 0.1) * Math.exp(-time / 0.085);
    return Math.tanh(1.4 * envelope * Math.sin(angle));
  });
  mixSignal(kick, renderNoiseBurst(random, 900, 0.8, 0.007), 0, 0.5);
  return kick;
}

export function renderSnare(random: Random): Signal {
  const snare = renderNoiseBurst(random, 1900, 0.6, 0.06);
  const headModes = [
    { frequency: 185, gain: 0.4, decaySeconds: 0.04 },
    { frequency: 330, gain: 0.2, decaySeconds: 0.028 },
  ];
  mixSignal(snare, renderModes(headModes, 0.25, 0.0015), 0, 1);
  return snare;
}

export function renderRimClick(random: Random): Signal {
  const rimModes = [
    { frequency: 440, gain: 0.4, decaySeconds: 0.016 },
    { frequency: 1130, gain: 0.28, decaySeconds: 0.012 },
    { frequency: 1790, gain: 0.18, decaySeconds: 0.008 },
  ];
  const click = renderModes(rimModes, 0.14, 0.0008);
  mixSignal(click, renderNoiseBurst(random, 2600, 1, 0.009), 0, 0.5);
  return click;
}

export function renderHiHat(random: Random): Signal {
  return renderNoiseBurst(
    random,
    drawUniform(random, 6600, 7400),
    1.6,
    drawUniform(random, 0.018, 0.03),
  );
}

import { computeEnvelope } from '../dsp/envelope';
import { renderSignal, TWO_PI, type Signal } from '../dsp/signal';

const TIME_CONSTANT_COUNT = 5;
const ATTACK_SECONDS = 0.0012;

/**
 * Van den Doel's bubble model: a damped sine whose pitch rises as the bubble nears the surface.
 * `rise` is the relative pitch increase per time constant; about 0.1 sounds like a falling drop.
 */
export function renderBubble(frequency: number, rise: number): Signal {
  const damping = 0.043 * frequency + 0.0014 * frequency ** 1.5;
  const seconds = TIME_CONSTANT_COUNT / damping;
  return renderSignal(seconds, (time) => {
    const phase = frequency * time * (1 + (rise * damping * time) / 2);
    const envelope = computeEnvelope(time, seconds, ATTACK_SECONDS, 1 / damping);
    return envelope * Math.exp(-damping * time) * Math.sin(TWO_PI * phase);
  });
}

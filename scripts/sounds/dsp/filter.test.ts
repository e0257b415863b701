import { filterLoop } from './filter';
import { convertGainToDecibels, measureRms, renderSignal, TWO_PI } from './signal';

describe('filterLoop', () => {
  it.each([
    ['lowpass', 100, 0],
    ['lowpass', 1000, -3],
    ['highpass', 100, -40],
    ['bandpass', 1000, 0],
  ] as const)('as a 1 kHz %s changes a %d Hz sine by %d dB', (type, frequency, expected) => {
    const sine = renderSignal(0.1, (time) => Math.sin(TWO_PI * frequency * time));
    const gain = measureRms(filterLoop(sine, type, 1000)) / measureRms(sine);
    expect(convertGainToDecibels(gain)).toBeCloseTo(expected, 1);
  });

  it('has no start-up transient', () => {
    expect(filterLoop(new Float32Array(100).fill(1), 'lowpass', 200)[0]).toBeCloseTo(1);
  });
});

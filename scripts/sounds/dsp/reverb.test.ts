import { addReverb } from './reverb';
import { createStereo, measurePeak, readSample, type Signal } from './signal';

function renderImpulseResponse(impulseIndex: number): Signal {
  const loop = createStereo(9600);
  loop[0][impulseIndex] = 1;
  return addReverb(loop, { decaySeconds: 0.2, cutoffFrequency: 5000, wetGain: 1 })[0];
}

describe('addReverb', () => {
  it('adds a tail after an impulse', () => {
    expect(measurePeak(renderImpulseResponse(0).subarray(1000))).toBeGreaterThan(0.005);
  });

  it('continues a tail unchanged across the loop point', () => {
    const unwrapped = renderImpulseResponse(0);
    const wrapped = renderImpulseResponse(9000);
    const difference = unwrapped.map((sample, index) => sample - readSample(wrapped, index + 9000));
    expect(measurePeak(difference)).toBeLessThan(0.00001);
  });
});

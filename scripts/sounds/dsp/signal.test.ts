import fc from 'fast-check';

import { createStereo, measureRms, mixEvent, mixSignal, mixStems, sliceLoop } from './signal';

describe('mixSignal', () => {
  it('wraps the tail of an event to the start of the loop', () => {
    const loop = new Float32Array(4);
    mixSignal(loop, Float32Array.of(1, 2, 3), 3, 2);
    expect([...loop]).toEqual([4, 6, 0, 2]);
  });

  it('keeps every sample of an event, whatever its start index and length', () => {
    fc.assert(
      fc.property(fc.integer({ min: -50, max: 50 }), fc.nat(30), (startIndex, sampleCount) => {
        const loop = new Float32Array(8);
        mixSignal(loop, new Float32Array(sampleCount).fill(1), startIndex, 1);
        expect(loop.reduce((sum, sample) => sum + sample, 0)).toBe(sampleCount);
      }),
    );
  });
});

describe('sliceLoop', () => {
  it('continues past both ends of the loop', () => {
    expect([...sliceLoop(Float32Array.of(1, 2, 3), -1, 5)]).toEqual([3, 1, 2, 3, 1]);
  });
});

describe('mixEvent', () => {
  it('keeps the same power at every pan position', () => {
    fc.assert(
      fc.property(fc.double({ min: -1, max: 1, noNaN: true }), (pan) => {
        const loop = createStereo(1);
        mixEvent(loop, Float32Array.of(1), { startSeconds: 0, gain: 1, pan });
        expect(Math.hypot(...loop.map(measureRms))).toBeCloseTo(1);
      }),
    );
  });
});

describe('mixStems', () => {
  it('scales a stem to the requested RMS level', () => {
    const channel = Float32Array.of(5, -5);
    const [left] = mixStems(2, [{ stem: [channel, channel], levelDecibels: -20 }]);
    expect(measureRms(left)).toBeCloseTo(0.1);
  });
});

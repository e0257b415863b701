import fc from 'fast-check';

import { createRandom, drawPoissonTimes } from './random';

describe('createRandom', () => {
  it('gives the reference Mulberry32 value for seed 1', () => {
    expect(createRandom(1)()).toBe(0.6270739405881613);
  });

  it('stays in [0, 1) for every seed', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const value = createRandom(seed)();
        expect(value).toBeGreaterThanOrEqual(0);
        expect(value).toBeLessThan(1);
      }),
    );
  });
});

describe('drawPoissonTimes', () => {
  it('scales the event rate by the density', () => {
    const times = drawPoissonTimes(createRandom(1), 100, 40, () => 0.25);
    expect(times.length / 1000).toBeCloseTo(1, 1);
  });
});

import fc from 'fast-check';

import { createModulator } from './modulation';
import { createRandom } from './random';

describe('createModulator', () => {
  it('repeats after loopSeconds, even when stepSeconds does not divide it', () => {
    fc.assert(
      fc.property(fc.integer(), fc.double({ min: -10, max: 10, noNaN: true }), (seed, time) => {
        const getValue = createModulator(createRandom(seed), 10, 0.7);
        expect(getValue(time + 10) - getValue(time)).toBeCloseTo(0, 6);
      }),
    );
  });
});

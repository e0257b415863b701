import { computeEnvelope } from './envelope';
import { modulateGain } from './modulation';
import { measureSeamClick, measureSeamDip } from './seam';
import { renderSignal, TWO_PI, type Signal } from './signal';

function renderTone(frequency: number): Signal {
  return renderSignal(0.25, (time) => Math.cos(TWO_PI * frequency * time));
}

describe('measureSeamClick', () => {
  it('is low for a whole number of cycles', () => {
    expect(measureSeamClick(renderTone(400))).toBeLessThan(4);
  });

  it('is high for a tone cut in mid-cycle', () => {
    expect(measureSeamClick(renderTone(401))).toBeGreaterThan(30);
  });
});

describe('measureSeamDip', () => {
  it('is zero for a constant level', () => {
    expect(measureSeamDip(renderTone(400))).toBeCloseTo(0);
  });

  it('is high for a loop that fades at its edges', () => {
    const faded = modulateGain(renderTone(400), (time) => computeEnvelope(time, 0.25, 0.03, 0.03));
    expect(measureSeamDip(faded)).toBeGreaterThan(10);
  });
});

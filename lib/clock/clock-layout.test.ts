import fc from 'fast-check';

import { calculateClockLayout, getCardsSize, TIMER_ROW_HEIGHT } from './clock-layout';

const sideArbitrary = fc.integer({ min: 320, max: 1400 });
const windowArbitrary = fc
  .record({ width: sideArbitrary, height: sideArbitrary })
  .filter(({ width, height }) => Math.max(width, height) >= 568);
const insetsArbitrary = fc.record({
  top: fc.nat(60),
  right: fc.nat(60),
  bottom: fc.nat(48),
  left: fc.nat(60),
});

test('the cards and the timer row fit inside the safe area', () => {
  fc.assert(
    fc.property(windowArbitrary, insetsArbitrary, (window, insets) => {
      const layout = calculateClockLayout(window, insets, true);
      const cardsWidth = layout.cardHeight * getCardsSize(layout.isLandscape).width;
      const timerBottom = layout.timerTop + layout.closedTransform.y + TIMER_ROW_HEIGHT;
      expect(cardsWidth).toBeLessThan(window.width - insets.left - insets.right);
      expect(timerBottom).toBeLessThan(window.height - insets.bottom);
    }),
  );
});

test('the open sheet never covers the cards', () => {
  fc.assert(
    fc.property(windowArbitrary, insetsArbitrary, fc.boolean(), (window, insets, hasTimer) => {
      const layout = calculateClockLayout(window, insets, hasTimer);
      const { x, y, scale } = layout.openTransform;
      const cardsSize = getCardsSize(layout.isLandscape);
      const halfCardHeight = (layout.cardHeight * scale) / 2;
      const gap = layout.isLandscape
        ? layout.sheet.left - (window.width / 2 + x + halfCardHeight * cardsSize.width)
        : layout.sheet.top - (window.height / 2 + y + halfCardHeight * cardsSize.height);
      expect(scale).toBeGreaterThan(0);
      expect(gap).toBeGreaterThan(0);
    }),
  );
});

import fc from 'fast-check';

import { shouldOfferPace, spreadDueDates } from './spread-due-dates';

// Daylight saving time starts in the test time zone on the next day.
const NOW = Date.parse('2027-03-27T22:00:00+01:00');

describe('spreadDueDates', () => {
  it('makes every card due at once for the pace "all"', () => {
    expect(spreadDueDates(2, 'all', NOW)).toEqual([NOW, NOW]);
  });

  it('starts each later group at local midnight', () => {
    expect([...new Set(spreadDueDates(41, 20, NOW))]).toEqual([
      NOW,
      Date.parse('2027-03-28T00:00:00+01:00'),
      Date.parse('2027-03-29T00:00:00+02:00'),
    ]);
  });

  it('changes the due time after every full group and nowhere else', () => {
    fc.assert(
      fc.property(fc.nat(500), fc.constantFrom(20, 50), (cardCount, pace) => {
        const dueTimes = spreadDueDates(cardCount, pace, NOW);
        expect(dueTimes).toHaveLength(cardCount);
        expect(
          dueTimes.every((time, index) => dueTimes.indexOf(time) === index - (index % pace)),
        ).toBe(true);
      }),
    );
  });
});

describe('shouldOfferPace', () => {
  it('is true from 101 cards', () => {
    expect([100, 101].map(shouldOfferPace)).toEqual([false, true]);
  });
});

import { parseCards, parseCardsInSteps } from './parse-cards';

describe('large input', () => {
  it('keeps multi-line fields and line numbers intact across steps', () => {
    const { cards, cardLines } = parseCards('x,"one\ntwo\nthree"\n'.repeat(5000));
    expect(new Set(cards.map(({ back }) => back))).toEqual(new Set(['one\ntwo\nthree']));
    expect(cardLines.at(-1)).toBe(14_998);
  });

  it('continues after a field that is longer than a step', () => {
    const { cardLines } = parseCards(`x,y\nz,"${'line\n'.repeat(20_000)}"\nv,w`);
    expect(cardLines).toEqual([1, 20_003]);
  });

  it('yields increasing progress up to 1', () => {
    const progressValues = [...parseCardsInSteps('x,y\n'.repeat(20_000))];
    expect(progressValues.length).toBeGreaterThan(2);
    expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
    expect(progressValues.at(-1)).toBe(1);
  });
});

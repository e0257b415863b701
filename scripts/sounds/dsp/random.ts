/** Returns the next value in [0, 1). */
export type Random = () => number;

/** Mulberry32: the same `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function drawUniform(random: Random, minimum: number, maximum: number): number {
  return minimum + (maximum - minimum) * random();
}

/** Uniform on a logarithmic scale, which is how pitch and level are perceived. */
export function drawLogUniform(random: Random, minimum: number, maximum: number): number {
  return minimum * (maximum / minimum) ** random();
}

export function drawInteger(random: Random, minimum: number, maximum: number): number {
  return Math.floor(drawUniform(random, minimum, maximum + 1));
}

export function drawItem<Item>(random: Random, items: readonly [Item, ...Item[]]): Item {
  return items[drawInteger(random, 0, items.length - 1)] ?? items[0];
}

/** Event times in [0, `seconds`), thinned by `getDensity`, which returns 0 to 1. */
export function drawPoissonTimes(
  random: Random,
  seconds: number,
  eventsPerSecond: number,
  getDensity: (time: number) => number,
): number[] {
  const times: number[] = [];
  const drawInterval = (): number => -Math.log(1 - random()) / eventsPerSecond;
  for (let time = drawInterval(); time < seconds; time += drawInterval()) {
    if (random() < getDensity(time)) times.push(time);
  }
  return times;
}

const SLOT_JITTER = 0.7;

/** One event time in each of `count` equal slots: irregular, but never clustered. */
export function drawSpacedTimes(random: Random, seconds: number, count: number): number[] {
  const offset = random() * (1 - SLOT_JITTER);
  return Array.from(
    { length: count },
    (_, index) => ((index + offset + SLOT_JITTER * random()) * seconds) / count,
  );
}

/** A seeded generator of numbers in [0, 1) (Park–Miller), so generated data is repeatable. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

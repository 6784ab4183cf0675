/** Returns the next fraction, above 0 and below 1. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator: the same `seed` gives the same sequence on every JavaScript engine. */
export function createRandom(seed: number): Random {
  let state = 1 + ((Math.imul(seed, 0x9e3779b1) >>> 0) % (MODULUS - 1));
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns an integer from 0 to `count - 1`. */
export function pickIndex(random: Random, count: number): number {
  return Math.floor(random() * count);
}

/** A source of numbers from 0 up to 1, such as Math.random. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The MINSTD generator. A stored seed restores an option order, so its constants must stay. */
export function seededRandom(seed: number): Random {
  let state = (seed % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function drawSeed(random: Random): number {
  return Math.floor(random() * MODULUS);
}

export function shuffled<Item>(items: readonly Item[], random: Random): Item[] {
  const result: Item[] = [];
  for (const item of items) {
    result.splice(Math.floor(random() * (result.length + 1)), 0, item);
  }
  return result;
}

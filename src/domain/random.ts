/** A source of numbers from 0 up to 1, such as Math.random. */
export type Random = () => number;

const UINT32_RANGE = 2 ** 32;

/* eslint-disable no-bitwise -- a hash is bit arithmetic */
/**
 * Hashes a counter with MurmurHash3's finaliser, so that neighbouring seeds share no pattern.
 * A stored seed restores an option order: the constants must stay as they are.
 */
export function seededRandom(seed: number): Random {
  let counter = seed;
  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    const stirred = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    const mixed = Math.imul(stirred ^ (stirred >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / UINT32_RANGE;
  };
}
/* eslint-enable no-bitwise */

export function drawSeed(random: Random): number {
  return Math.floor(random() * (UINT32_RANGE / 2));
}

export function shuffled<Item>(items: readonly Item[], random: Random): Item[] {
  const result = [...items];
  items.forEach((item, index) => {
    const other = Math.floor(random() * (index + 1));
    result[index] = result[other] as Item;
    result[other] = item;
  });
  return result;
}

import { stem, wordsOf } from '../../../src/domain/search/words';
import { tally } from '../tally';

/** Short enough to join «хранение» and «хранить», which the stemmer keeps apart. */
const ROOT_LENGTH = 4;
const PAIR_WEIGHT = 0.6;

const NUMERALS = [
  /^од(ин|на|но|ного|ной|ну)$/,
  /^дв(а|е|умя)$|^двух/,
  /^тр(и|емя)$|^трех/,
  /^четыр(е|ьмя)$|^четырех/,
  /^пят[ьи]$/,
  /^шест[ьи]$/,
  /^сем[ьи]$/,
  /^(восемь|восьми)$/,
  /^девят[ьи]$/,
  /^десят[ьи]$/,
];

/** Terms with weights whose squares add up to 1. */
export type Vector = Map<string, number>;

export function isFigure(root: string): boolean {
  return /^\d/.test(root);
}

/** «Две недели» and «2 недель» have the same roots. */
export function rootsOf(text: string): string[] {
  return wordsOf(text).map(word => {
    const numeral = NUMERALS.findIndex(pattern => pattern.test(word)) + 1;
    if (numeral > 0) {
      return String(numeral);
    }
    return isFigure(word) ? word : stem(word).slice(0, ROOT_LENGTH);
  });
}

/** Roots, and pairs of neighbours, which tell apart texts made of the same legal words. */
export function termsOf(text: string): string[] {
  const roots = rootsOf(text);
  return [...roots, ...roots.slice(1).map((root, index) => `${roots[index]} ${root}`)];
}

export function vectorOf(terms: string[], rarityOf: (term: string) => number = () => 1): Vector {
  const weights = [...tally(terms)].map(([term, count]) => ({
    term,
    weight: (1 + Math.log(count)) * rarityOf(term) * (term.includes(' ') ? PAIR_WEIGHT : 1),
  }));
  const length = Math.sqrt(weights.reduce((sum, { weight }) => sum + weight ** 2, 0));
  return new Map(weights.map(({ term, weight }) => [term, weight / length]));
}

/** The cosine: 0 with no term in common, and 1 for the same text. */
export function likeness(one: Vector, other: Vector): number {
  let sum = 0;
  one.forEach((weight, term) => (sum += weight * (other.get(term) ?? 0)));
  return sum;
}

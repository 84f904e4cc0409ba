import type { QueryWord } from './query';
import { fold } from './words';

/** From the largest. */
const UNITS = {
  ст: /^(ст|стать[а-я]{0,2}|статей)$/,
  п: /^(пп?|пункт[а-я]{0,2})$/,
  ч: /^(чч?|част[а-я]{1,2})$/,
  абз: /^(абз|абзац[а-я]{0,2})$/,
};

const CITED_UNIT = /(ст|п|ч|абз)\.([^а-я]*(?:и [^а-я]*)?)/g;
const CITED_NUMBERS = /(\d+(?:\.\d+)*)(?:[–-](\d+(?:\.\d+)*))?/g;
const LONGEST_RANGE = 100;

/** One step of a citation: an article, a point, a part or a paragraph, and its number. */
export interface CitationStep {
  unit: string;
  number: string;
}

export function isNumber(word: QueryWord | undefined): word is QueryWord {
  return /^\d/.test(word?.typed ?? '');
}

/** The whole numbers after one, up to another. */
function counting(after: number, last: number): string[] {
  const length = Math.min(last - after, LONGEST_RANGE);
  return Array.from({ length }, (_, index) => String(after + index + 1));
}

/** "1, 5–7.2" gives 1, 5, 6, 7, 7.1 and 7.2. */
function numbersIn(list: string): string[] {
  return [...list.matchAll(CITED_NUMBERS)].flatMap(([, first = '', last]) => {
    if (last === undefined) {
      return first;
    }
    const [whole = 0, inserted = 0] = last.split('.').map(Number);
    const insertions = counting(0, inserted).map(number => `${whole}.${number}`);
    return [first, ...counting(parseInt(first, 10), whole), ...insertions];
  });
}

/** Everything that a bank's citation names. */
export function citedSteps(citation: string): CitationStep[] {
  return [...fold(citation).matchAll(CITED_UNIT)].flatMap(([, unit = '', list = '']) =>
    numbersIn(list).map(number => ({ unit, number })),
  );
}

/** Takes a citation as people type it («ч.2 ст.20.12», «37 статья») out of a query's words. */
export function takeCitation(words: QueryWord[]): { steps: CitationStep[]; rest: QueryWord[] } {
  const left: (QueryWord | undefined)[] = [...words];
  const steps: CitationStep[] = [];
  // From the end, so that in «2 часть 24 статьи» the article gets its number first.
  for (let at = words.length - 1; at >= 0; at--) {
    const [unit] =
      Object.entries(UNITS).find(([, name]) => name.test(words[at]?.typed ?? '')) ?? [];
    const numberAt = isNumber(left[at + 1]) ? at + 1 : at - 1;
    const number = left[numberAt];
    if (unit && isNumber(number)) {
      steps.push({ unit, number: number.typed });
      left[at] = left[numberAt] = undefined;
    }
  }
  const rank = ({ unit }: CitationStep): number => Object.keys(UNITS).indexOf(unit);
  return {
    steps: steps.sort((a, b) => rank(a) - rank(b)),
    rest: left.filter(word => word !== undefined),
  };
}

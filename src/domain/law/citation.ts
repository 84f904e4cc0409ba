import { fold } from '../search/questionSearch';

/** One step of a citation: an article («с»), a point («п») or a part («ч»), and its number. */
export interface Step {
  unit: string;
  number: string;
}

const TYPED_STEP =
  /(?:^|[^а-я])(ст|стать[а-я]{0,2}|пп?|пункт[а-я]{0,2}|ч|част[а-я]{1,2})[. ]*(\d+(?:\.\d+)*)/g;
const CITED_UNIT = /(ст|п|ч)\.([^а-я]*(?:и [^а-я]*)?)/g;
const CITED_NUMBERS = /(\d+(?:\.\d+)*)(?:[–-](\d+(?:\.\d+)*))?/g;
const LONGEST_RANGE = 100;

/** "1, 5–7" gives 1, 5, 6 and 7. */
function numbersIn(list: string): string[] {
  return [...list.matchAll(CITED_NUMBERS)].flatMap(([, first = '', last = first]) => {
    const from = parseInt(first, 10);
    const length = Math.min(parseInt(last, 10) - from, LONGEST_RANGE);
    return [first, ...Array.from({ length }, (_, index) => String(from + index + 1)), last];
  });
}

/** Everything that a bank's citation names. */
export function citedSteps(citation: string): Step[] {
  return [...fold(citation).matchAll(CITED_UNIT)].flatMap(([, unit = '', list = '']) =>
    numbersIn(list).map(number => ({ unit: unit.charAt(0), number })),
  );
}

/** Splits a query into a citation as people type it ("ст 24", "п.77") and the words around it. */
export function parseQuery(query: string): { steps: Step[]; words: string } {
  const folded = fold(query).replace(/(\d)([а-я])/g, '$1 $2');
  return {
    steps: [...folded.matchAll(TYPED_STEP)].map(([, unit = '', number = '']) => ({
      unit: unit.charAt(0),
      number,
    })),
    words: folded.replace(TYPED_STEP, ' ').replace(/[.,](?!\d)/g, ' '),
  };
}

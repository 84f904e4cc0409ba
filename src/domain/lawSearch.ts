import type { LawLibrary, ProvisionInDoc } from './law';
import { fold, wordMatcher } from './search';

/** One step of a citation: an article («с»), a point («п») or a part («ч»), and its number. */
interface Step {
  unit: string;
  number: string;
}

const TYPED_STEP =
  /(?:^|[^а-я])(ст|стать[а-я]{0,2}|пп?|пункт[а-я]{0,2}|ч|част[а-я]{1,2})[. ]*(\d+(?:\.\d+)*)/g;
const CITED_UNIT = /(ст|п|ч)\.([^а-я]*(?:и [^а-я]*)?)/g;
const CITED_NUMBERS = /(\d+(?:\.\d+)*)(?:[–-](\d+(?:\.\d+)*))?/g;

/** "1, 5–7" gives 1, 5, 6 and 7. */
function numbersIn(list: string): string[] {
  return [...list.matchAll(CITED_NUMBERS)].flatMap(([, first = '', last = first]) => {
    const from = parseInt(first, 10);
    const length = Math.min(parseInt(last, 10) - from, 100);
    return [first, ...Array.from({ length }, (_, index) => String(from + index + 1)), last];
  });
}

function stepsOf(citation: string): Step[] {
  return [...fold(citation).matchAll(CITED_UNIT)].flatMap(([, unit = '', list = '']) =>
    numbersIn(list).map(number => ({ unit: unit.charAt(0), number })),
  );
}

function textOf({ citation, title, summary, doc }: ProvisionInDoc): string {
  // People name a code by its initials: «УК РФ».
  const initials = doc.title.replace(/(\S)\S*\s*/g, '$1');
  const actNumber = doc.edition?.match(/№\s*\S+/)?.[0];
  return fold(
    [citation, title, summary, doc.shortTitle ?? doc.title, initials, actNumber].join(' '),
  );
}

/**
 * Makes a search by words, by a citation as people type it ("ст 24", "п.77"), or by both. It
 * finds provisions, and falls back on whole documents when there are none.
 */
export function createLawSearch({ docs, provisions }: LawLibrary): (query: string) => LawLibrary {
  const entries = provisions.map(provision => ({
    provision,
    text: textOf(provision),
    steps: stepsOf(provision.citation),
  }));

  return query => {
    const folded = fold(query).replace(/(\d)([а-я])/g, '$1 $2');
    const typedSteps = [...folded.matchAll(TYPED_STEP)];
    const words = folded.replace(TYPED_STEP, ' ').replace(/[.,](?!\d)/g, ' ');
    const hasWords = wordMatcher(words);
    const citing = (isSame: (cited: string, typed: string) => boolean): typeof entries =>
      entries.filter(
        ({ text, steps }) =>
          hasWords(text) &&
          typedSteps.every(([, unit = '', number = '']) =>
            steps.some(step => unit.startsWith(step.unit) && isSame(step.number, number)),
          ),
      );

    const exact = citing((cited, typed) => `${cited}.`.startsWith(`${typed}.`));
    // With no such number, it is probably still being typed.
    const found = exact.length > 0 ? exact : citing((cited, typed) => cited.startsWith(typed));
    if (found.length === 0) {
      const matches = wordMatcher(query);
      return {
        provisions: [],
        docs: docs.filter(doc =>
          matches(fold([doc.title, doc.shortTitle, doc.description, doc.edition].join(' '))),
        ),
      };
    }
    // A bare "24" means an article sooner than a figure in some summary.
    const rank = ({ steps }: { steps: Step[] }): number =>
      Number(words.split(' ').some(word => word === steps[0]?.number));
    return {
      docs: [],
      provisions: found.sort((a, b) => rank(b) - rank(a)).map(entry => entry.provision),
    };
  };
}

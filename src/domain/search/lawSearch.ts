import type { LawDoc } from '../bank/schema';
import { citedSteps, parseQuery, type Step } from '../law/citation';
import { shortTitleOf, type LawLibrary, type ProvisionInDoc } from '../law/law';
import { fold, wordMatcher } from './questionSearch';

interface Entry {
  provision: ProvisionInDoc;
  text: string;
  steps: Step[];
}

function entryOf(provision: ProvisionInDoc): Entry {
  const { citation, title, summary, doc } = provision;
  // People name a code by its initials: «УК РФ».
  const initials = doc.title.replace(/(\S)\S*\s*/g, '$1');
  const actNumber = doc.edition?.match(/№\s*\S+/)?.[0];
  const text = fold([citation, title, summary, shortTitleOf(doc), initials, actNumber].join(' '));
  return { provision, text, steps: citedSteps(citation) };
}

function citing(entries: Entry[], { unit, number }: Step): Entry[] {
  const startingWith = (start: string): Entry[] =>
    entries.filter(({ steps }) =>
      steps.some(step => step.unit === unit && `${step.number}.`.startsWith(start)),
    );
  const exact = startingWith(`${number}.`);
  // With no such number, it is probably still being typed.
  return exact.length > 0 ? exact : startingWith(number);
}

/** Lets «закона» find «закон», and «самооборона» find «самообороны». */
function withoutEndings(words: string): string {
  return words.replace(/([а-я]{5})[аеийоуыьюя]{1,2}(?![а-я])/g, '$1');
}

function textOf({ title, shortTitle, description, edition }: LawDoc): string {
  return fold([title, shortTitle, description, edition].join(' '));
}

/** Makes a search that finds provisions, and falls back on whole documents when there are none. */
export function createLawSearch({ docs, provisions }: LawLibrary): (query: string) => LawLibrary {
  let entries: Entry[] | undefined;

  return query => {
    entries ??= provisions.map(entryOf);
    const { steps, words } = parseQuery(query);
    const hasWords = wordMatcher(withoutEndings(words));
    const found = steps.reduce(
      citing,
      entries.filter(({ text }) => hasWords(text)),
    );
    // A bare "24" means an article sooner than a figure in some summary.
    const rank = (entry: Entry): number =>
      Number(words.split(' ').some(word => word === entry.steps[0]?.number));
    return {
      provisions: found.sort((a, b) => rank(b) - rank(a)).map(entry => entry.provision),
      docs: found.length + steps.length === 0 ? docs.filter(doc => hasWords(textOf(doc))) : [],
    };
  };
}

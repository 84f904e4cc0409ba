import type { LawDoc } from '../bank/schema';
import { isNumber, takeCitation, type CitationStep } from './citation';
import { namesOf, type LawEntry } from './lawEntries';
import type { QueryWord } from './query';
import { stem, wordsOf } from './words';

/** How well an entry meets one part of a query: 0 if not at all. */
type Score = (entry: LawEntry) => number;

export interface Criterion {
  score: Score;
  /** False for a word such as «как» or «можно», which shapes a question and names nothing. */
  isRequired: boolean;
}

const SCORES = {
  citation: 8,
  document: 2,
  title: 3,
  keyword: 5,
  body: 1,
  anywhere: 0.25,
} as const;

const FUNCTION_WORDS = new Set(
  `а без будет бы в во вы где да делать для до его если есть же за и из или к как какая какие каких
  какое какой когда кто куда ли меня мне можно мой мою моего на надо не нельзя нужен нужна нужно
  нужны о об он от по после при про с свое сколько со такое то у чем что чтобы это я`.split(/\s+/),
);

/** «24» names article 24 best, 24.1 less well, and 240 only while there is no article 24. */
function citing(
  entries: LawEntry[],
  stepsOf: (entry: LawEntry) => CitationStep[],
  number: string,
): Score {
  const has = (entry: LawEntry, start: string): boolean =>
    stepsOf(entry).some(step => `${step.number}.`.startsWith(start));
  const start = entries.some(entry => has(entry, `${number}.`)) ? `${number}.` : number;
  return entry => {
    const isExact = stepsOf(entry).some(step => step.number === number);
    return has(entry, start) ? SCORES.citation / (isExact ? 1 : 2) : 0;
  };
}

function stepScore(
  entries: LawEntry[],
  { unit, number }: CitationStep,
  isSubdivision: boolean,
): Score {
  const stepsOf = (entry: LawEntry): CitationStep[] =>
    entry.steps.filter(step => step.unit === unit);
  const cites = citing(entries, stepsOf, number);
  // A rule that cites its article whole answers for any part of it.
  return isSubdivision
    ? entry => (stepsOf(entry).length > 0 ? cites(entry) / 4 : Number(entry.steps.length > 0) / 4)
    : cites;
}

function wordScore(entries: LawEntry[], word: QueryWord, query: QueryWord[]): Score {
  const { pattern, atStart, typed } = word;
  const cites = isNumber(word) ? citing(entries, ({ steps }) => steps.slice(0, 1), typed) : () => 0;
  /** A phrase counts for more, the more of it the query covers. */
  const inPhrase = (phrase: string): number => {
    if (!atStart.test(phrase)) {
      return 0;
    }
    const words = phrase.split(' ').filter(each => !FUNCTION_WORDS.has(each));
    const covered = words.filter(each => query.some(asked => asked.atStart.test(each)));
    return (1 + 2 * (covered.length / Math.max(1, words.length)) ** 2) / 3;
  };
  return entry =>
    cites(entry) +
    (pattern.test(entry.text)
      ? SCORES.anywhere +
        SCORES.title * inPhrase(entry.title) +
        SCORES.keyword * Math.max(0, ...entry.keywords.map(inPhrase)) +
        SCORES.body * Number(atStart.test(entry.body))
      : 0);
}

export interface DocumentName {
  docId: string;
  stems: string[];
}

/** The longest first, so that «закон об оружии» is not taken for a shorter name within it. */
export function documentNames(docs: LawDoc[]): DocumentName[] {
  return docs
    .flatMap(doc => namesOf(doc).map(name => ({ docId: doc.id, stems: wordsOf(name).map(stem) })))
    .filter(({ stems }) => stems.length > 0)
    .sort((a, b) => b.stems.length - a.stems.length);
}

function takeDocument(
  words: QueryWord[],
  names: DocumentName[],
): { docId?: string; rest: QueryWord[] } {
  for (const { docId, stems } of names) {
    const at = words.findIndex((_, start) =>
      stems.every((each, offset) => words[start + offset]?.stem === each),
    );
    if (at >= 0) {
      const rest = [...words.slice(0, at), ...words.slice(at + stems.length)];
      // People give two names at once: «закон об оружии 150-ФЗ».
      const ownNames = names.filter(name => name.docId === docId);
      return { docId, rest: takeDocument(rest, ownNames).rest };
    }
  }
  return { rest: words };
}

/** Splits a query into a document's name, a citation and plain words, and makes a test of each. */
export function criteriaOf(
  query: QueryWord[],
  entries: LawEntry[],
  names: DocumentName[],
): { criteria: Criterion[]; words: QueryWord[] } {
  const { docId, rest: unnamed } = takeDocument(query, names);
  const { steps, rest } = takeCitation(unnamed);
  const meaningful = rest.filter(({ typed }) => !FUNCTION_WORDS.has(typed));
  const words = meaningful.length > 0 || rest.length < query.length ? meaningful : rest;

  const inDocument: Score = entry => {
    const isWanted = unnamed.length === 0 && entry.item.kind === 'document';
    return entry.docId === docId ? SCORES[isWanted ? 'citation' : 'document'] : 0;
  };
  const required = [
    ...(docId ? [inDocument] : []),
    ...steps.map((step, index) => stepScore(entries, step, index > 0 || words.some(isNumber))),
    ...words.map(word => wordScore(entries, word, words)),
  ];
  const optional = rest
    .filter(word => !words.includes(word))
    .map(
      ({ typed }): Score =>
        entry =>
          SCORES.anywhere * Number(entry.title.split(' ').includes(typed)),
    );
  return {
    words,
    criteria: [
      ...required.map(score => ({ score, isRequired: true })),
      ...optional.map(score => ({ score, isRequired: false })),
    ],
  };
}

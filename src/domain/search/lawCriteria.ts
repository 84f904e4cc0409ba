import { isNumber, takeCitation, type CitationStep } from './citation';
import { takeDocument, type DocumentName } from './documentNames';
import type { LawEntry } from './lawEntries';
import type { QueryWord } from './query';

/** How well an entry meets one part of a query: 0 if not at all. */
type Score = (entry: LawEntry) => number;

export interface Criterion {
  score: Score;
  /** False for a word such as «как» or «можно», which shapes a question and names nothing. */
  isRequired: boolean;
}

const SCORES = {
  citation: 8,
  document: 8,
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

/** «24» names article 24 best and 24.1 less well. While it is still being typed, 240 too. */
function citing(
  stepsOf: (entry: LawEntry) => CitationStep[],
  number: string,
  isUnfinished: boolean,
): Score {
  const start = isUnfinished ? number : `${number}.`;
  return entry => {
    const numbers = stepsOf(entry).map(step => step.number);
    const isNear = numbers.some(cited => cited.startsWith(start));
    return SCORES.citation * (numbers.includes(number) ? 1 : Number(isNear) / 2);
  };
}

function stepScore(
  { unit, number }: CitationStep,
  isSubdivision: boolean,
  isUnfinished: boolean,
): Score {
  const stepsOf = (entry: LawEntry): CitationStep[] =>
    entry.steps.filter(step => step.unit === unit);
  const cites = citing(stepsOf, number, isUnfinished);
  // A rule that cites its article whole answers for any part of it.
  return isSubdivision
    ? entry => (stepsOf(entry).length > 0 ? cites(entry) : Number(entry.steps.length > 0)) / 4
    : cites;
}

/** With no citation, a rule that speaks of the document will do too: «штраф за правила охоты». */
function documentScore(
  docId: string,
  name: QueryWord[],
  isAlone: boolean,
  isCited: boolean,
): Score {
  return entry => {
    if (entry.docId === docId) {
      return SCORES.document * (isAlone && entry.item.kind === 'document' ? 3 : 1);
    }
    const isMentioned =
      !isCited && name.every(({ atStart }) => atStart.test(`${entry.title} ${entry.body}`));
    return isMentioned ? SCORES.document / (isAlone ? 2 : 1) : 0;
  };
}

function wordScore(word: QueryWord, query: QueryWord[]): Score {
  const { pattern, atStart, typed } = word;
  const cites = isNumber(word) ? citing(({ steps }) => steps.slice(0, 1), typed, false) : () => 0;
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

  const name = query.filter(word => !unnamed.includes(word));
  const isUnfinished = ({ unit, number }: CitationStep): boolean =>
    number === query.at(-1)?.typed &&
    !entries.some(entry => entry.steps.some(step => step.unit === unit && step.number === number));
  const required = [
    ...(docId ? [documentScore(docId, name, unnamed.length === 0, unnamed.some(isNumber))] : []),
    ...steps.map((step, index) =>
      stepScore(step, index > 0 || words.some(isNumber), isUnfinished(step)),
    ),
    ...words.map(word => wordScore(word, words)),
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

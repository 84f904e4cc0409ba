import type { LawLibrary } from '../law/law';
import { isNumber } from './citation';
import { documentNames, type DocumentName } from './documentNames';
import { criteriaOf, type Criterion } from './lawCriteria';
import { entriesOf, type LawEntry } from './lawEntries';
import { readQuery, type QueryWord } from './query';

const NEAREST_SHOWN = 8;
/** With fewer results than this, one may hold every word by chance, so the nearest follow too. */
const FEW_RESULTS = 3;

/** Always the same list, so that rows with nothing to mark are not drawn again. */
const NO_WORDS: QueryWord[] = [];

interface LawFindings {
  /** What has every word, the best first. */
  entries: LawEntry[];
  /** What has only some. */
  nearest: LawEntry[];
  /** The words to point out in each. */
  words: QueryWord[];
}

export type LawSearch = (query: string) => LawFindings;

interface Match {
  entry: LawEntry;
  score: number;
  isComplete: boolean;
}

/** A criterion weighs more, the fewer entries meet it: «сейф» says more than «оружие». */
function rank(entries: LawEntry[], criteria: Criterion[]): Match[] {
  const matches = entries.map(entry => ({ entry, score: 0, met: 0 }));
  for (const { score, isRequired } of criteria) {
    const scores = entries.map(score);
    const rarity = Math.log(1 + entries.length / (1 + scores.filter(Boolean).length));
    matches.forEach((match, index) => {
      match.score += (scores[index] ?? 0) * rarity * match.entry.weight;
      match.met += Number(isRequired && scores[index] !== 0);
    });
  }
  const required = criteria.filter(({ isRequired }) => isRequired).length;
  return matches
    .filter(({ met }) => met > 0)
    .map(({ entry, score, met }) => ({ entry, score: score * met, isComplete: met === required }))
    .sort((a, b) => b.score - a.score);
}

/** Makes a search of provisions, documents, terms and the guide, which is found by its name too. */
export function createLawSearch(library: LawLibrary, guideName: string): LawSearch {
  let index: { entries: LawEntry[]; names: DocumentName[] } | undefined;

  return query => {
    const { entries, names } = (index ??= {
      entries: entriesOf(library, guideName),
      names: documentNames(library.docs),
    });
    const { criteria, words } = criteriaOf(readQuery(query), entries, names);
    const matches = rank(entries, criteria);
    const entriesThat = (isComplete: boolean): LawEntry[] =>
      matches.filter(match => match.isComplete === isComplete).map(match => match.entry);
    const complete = entriesThat(true);
    const isCitation = words.every(isNumber);
    // A letter or two would mark nearly every word.
    const marked = words.filter(word => word.typed.length > 2 || isNumber(word));
    const isEnough = complete.length >= (isCitation ? 1 : FEW_RESULTS);
    return {
      entries: complete,
      nearest: isEnough ? [] : entriesThat(false).slice(0, NEAREST_SHOWN),
      words: marked.length > 0 ? marked : NO_WORDS,
    };
  };
}

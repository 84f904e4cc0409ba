import type { LawDoc } from '../bank/schema';
import { namesOf } from './lawEntries';
import type { QueryWord } from './query';
import { stem, wordsOf } from './words';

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

/** Takes a document's name out of a query's words. */
export function takeDocument(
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

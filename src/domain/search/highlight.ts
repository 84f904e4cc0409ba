import type { QueryWord } from './query';
import { fold } from './words';

const WORDS_BEFORE = 4;
const EXCERPT_WORDS = 16;

export interface TextRun {
  text: string;
  isMatch: boolean;
}

function holds(text: string, words: QueryWord[]): boolean {
  const folded = fold(text);
  return words.some(({ pattern }) => pattern.test(folded));
}

/** Cuts a text into runs, so that the words which a query found can stand out. */
export function runsOf(text: string, words: QueryWord[]): TextRun[] {
  const runs: TextRun[] = [];
  for (const part of text.split(/([\s,;:()«»]+)/).filter(Boolean)) {
    const [last, isMatch] = [runs.at(-1), holds(part, words)];
    if (last?.isMatch === isMatch) {
      last.text += part;
    } else {
      runs.push({ text: part, isMatch });
    }
  }
  return runs;
}

/** Where a result has the words that its title lacks: in a stretch of its text, or a keyword. */
export function excerptOf(
  { title, text, keywords = [] }: { title: string; text: string; keywords?: string[] },
  words: QueryWord[],
): string {
  const lacking = (shown: string): QueryWord[] => words.filter(word => !holds(shown, [word]));
  const unseen = lacking(title);
  if (unseen.length === 0) {
    return '';
  }
  const parts = text.split(/[\s•]+/);
  const at = parts.findIndex(part => holds(part, unseen));
  const from = Math.max(0, at - WORDS_BEFORE);
  const end = from + EXCERPT_WORDS;
  const stretch =
    at < 0
      ? ''
      : `${from > 0 ? '…' : ''}${parts.slice(from, end).join(' ')}${end < parts.length ? '…' : ''}`;
  const keyed = lacking(`${title} ${stretch}`).map(word =>
    keywords.find(keyword => holds(keyword, [word])),
  );
  return [...new Set([...keyed, stretch])].filter(Boolean).join(' · ');
}

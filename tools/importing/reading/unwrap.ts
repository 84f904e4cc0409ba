import { fold, stem, wordsOf } from '../../../src/domain/search/words';

const BROKEN_WORD = /(?<!\p{L})(\p{L}+)-\n(?=(\p{Ll}+))/gu;
const COMPOUND = /(?<!\p{L})\p{L}+-\p{L}+/gu;
const ALWAYS_HYPHENATED = /-(либо|нибудь)$|^(кто|что|где|когда|как\p{L}*)-то$|^из-(за|под)$/u;
const LONG_HALVES = /^.{5,}-.{7,}$/;

export type Unwrap = (lines: string[]) => string;

/**
 * A hyphen at a line's end may be the typesetter's or the word's own, as in «ударно-спусковой».
 * The words of the sample tell which.
 */
export function unwrapperOf(sample: string): Unwrap {
  const unbroken = fold(sample.replace(BROKEN_WORD, ''));
  const words = new Set([...wordsOf(unbroken), ...(unbroken.match(COMPOUND) ?? [])]);
  const stems = new Set([...words].map(stem));
  const isKnown = (word: string): boolean => stems.has(stem(word));

  function isCompound(head: string, tail: string): boolean {
    const word = `${head}-${tail}`;
    const looksSo = LONG_HALVES.test(word) && (head.endsWith('о') || words.has(head));
    return ALWAYS_HYPHENATED.test(word) || isKnown(word) || (looksSo && !isKnown(head + tail));
  }

  return lines =>
    lines
      .join('\n')
      .replace(BROKEN_WORD, (_, head: string, tail: string) =>
        isCompound(fold(head), fold(tail)) ? `${head}-` : head,
      )
      .replace(/(?<=\S-)\n/g, '')
      .replaceAll('\n', ' ')
      .trim();
}

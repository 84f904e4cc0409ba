import { stemmer } from '@orama/stemmers/russian';

const STRESS_AND_INVISIBLE =
  /[\u0300\u0301]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const WORD = /\d+(?:\.\d+)*|[a-zа-я]+/g;

/** Text copied from the web marks stress with accented Latin twins of the Russian vowels. */
const PLAIN_VOWELS: Record<string, string> = { ё: 'е', á: 'а', é: 'е', ó: 'о', ý: 'у' };

/**
 * Drops all that makes no difference to a search. The database keeps each question folded, so a
 * change here needs a higher BANK_READER.
 */
export function fold(text: string): string {
  return text
    .replace(STRESS_AND_INVISIBLE, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ёáéóý]/g, vowel => PLAIN_VOWELS[vowel] ?? vowel)
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/[\s№]+/g, ' ')
    .trim();
}

/** A text's words and numbers, folded and without their punctuation. */
export function wordsOf(text: string): string[] {
  return fold(text).match(WORD) ?? [];
}

export function stem(word: string): string {
  return stemmer(word) || word;
}

import type { Question } from './bank/schema';
import { labelOf } from './question';

/** Composes first, so that «й» stays one letter and a decomposed «ё» is caught. */
export function fold(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(/ё/g, 'е').replace(/\s+/g, ' ').trim();
}

/** Makes a test of whether a folded text holds every word of the query. */
export function wordMatcher(query: string): (foldedText: string) => boolean {
  const words = fold(query).split(' ');
  return foldedText => words.every(word => foldedText.includes(word));
}

export function searchTextOf(question: Question): string {
  return fold([labelOf(question), question.text, ...question.options].join(' '));
}

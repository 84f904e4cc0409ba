import { labelOf, type ListedQuestion } from '../bank/question';
import type { Question } from '../bank/schema';
import { wordingsOf } from '../bank/wording';
import { readQuery } from './query';
import { fold } from './words';

export function searchTextOf(question: Question): string {
  const texts = wordingsOf(question).flatMap(({ text, options }) => [text, ...options]);
  return fold([labelOf(question), ...texts].join(' '));
}

/**
 * The questions whose folded text holds every word. They keep their order, except that the one
 * with exactly the typed label comes first.
 */
export function findQuestions(
  questions: ListedQuestion[],
  query: string,
  foldedTextOf: (question: ListedQuestion) => string,
): ListedQuestion[] {
  const words = readQuery(query);
  if (words.length === 0) {
    return questions;
  }
  const isLabelled = (question: ListedQuestion): boolean =>
    words.some(({ typed }) => typed === labelOf(question));
  const found = questions.filter(question => {
    const text = foldedTextOf(question);
    return words.every(({ pattern }) => pattern.test(text));
  });
  return [...new Set([...found.filter(isLabelled), ...found])];
}

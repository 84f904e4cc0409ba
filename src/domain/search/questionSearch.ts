import { labelOf, type SearchableQuestion } from '../bank/question';
import type { Question } from '../bank/schema';

/**
 * Composes first, so that «й» stays one letter and a decomposed «ё» is caught. The database keeps
 * each question folded, so a change here needs a migration.
 */
export function fold(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/[\s№]+/g, ' ')
    .trim();
}

/** Makes a test of whether a folded text holds every word of the query. */
export function wordMatcher(query: string): (foldedText: string) => boolean {
  const words = fold(query).split(' ');
  return foldedText => words.every(word => foldedText.includes(word));
}

export function searchTextOf(question: Question): string {
  return fold([labelOf(question), question.text, ...question.options].join(' '));
}

/** Keeps the list's order, except that the question with exactly the typed label comes first. */
export function findQuestions(
  questions: SearchableQuestion[],
  query: string,
): SearchableQuestion[] {
  const matches = wordMatcher(query);
  const typed = fold(query);
  return questions
    .filter(({ searchText }) => matches(searchText))
    .sort((a, b) => Number(b.label === typed) - Number(a.label === typed));
}

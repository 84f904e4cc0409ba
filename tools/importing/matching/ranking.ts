// TF-IDF cosines rather than a search library's BM25, whose scores have no scale on which to say
// that an item matches nothing.
import type { Question, Wording } from '../../../src/domain/bank/schema';
import { wordingOf, wordingsOf } from '../../../src/domain/bank/wording';
import { isSameWording } from '../list';
import { tally } from '../tally';
import { likeness, termsOf, vectorOf, type Vector } from './terms';

const WEIGHTS = { whole: 0.4, stems: 0.25, options: 0.2, answers: 0.15 };

type Parts = Record<keyof typeof WEIGHTS, string[]>;

export interface Candidate {
  question: Question;
  /** From 0 to 1. */
  score: number;
}

function partsOf(wordings: Wording[], explanation = ''): Parts {
  const stems = wordings.flatMap(({ text }) => termsOf(text));
  const optionTerms = wordings.map(({ options }) => options.map(termsOf));
  const answers = wordings.flatMap(({ correctIndex }, at) => optionTerms[at]?.[correctIndex] ?? []);
  const options = optionTerms.flat(2);
  return { whole: [...stems, ...options, ...termsOf(explanation)], stems, options, answers };
}

/** Gives a function that ranks the questions by their likeness to an item, the nearest first. */
export function rankerOf(
  questions: Question[],
  weightOf: (question: Question) => number,
): (item: Wording) => Candidate[] {
  const ours = questions.map(question => ({
    question,
    parts: partsOf(wordingsOf(question), question.explanation),
  }));
  const counts = tally(ours.flatMap(({ parts }) => [...new Set(parts.whole)]));
  const rarityOf = (term: string): number => Math.log(1 + ours.length / (counts.get(term) ?? 1));

  /** The parts end to end, so that one cosine is the weighted sum of theirs. */
  const joined = (parts: Parts): Vector =>
    new Map(
      Object.entries(WEIGHTS).flatMap(([part, share]) =>
        [...vectorOf(parts[part as keyof Parts], rarityOf)].map(
          ([term, weight]) => [`${part} ${term}`, weight * Math.sqrt(share)] as const,
        ),
      ),
    );

  const indexed = ours.map(({ question, parts }) => ({ question, vector: joined(parts) }));
  return item => {
    const itemVector = joined(partsOf([item]));
    return indexed
      .map(({ question, vector }) => ({
        question,
        score: isSameWording(item, wordingOf(question, 'exam'))
          ? 1
          : likeness(itemVector, vector) * weightOf(question),
      }))
      .sort((a, b) => b.score - a.score);
  };
}

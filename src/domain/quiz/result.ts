import type { LawReference } from '../law/law';
import type { StreakEffect } from '../progress/progress';
import type { Answer, Attempt } from './attempt';

export interface AnsweredQuestion {
  id: string;
  text: string;
  law: LawReference | null;
  answer: Answer;
}

export interface AttemptResult {
  attempt: Attempt;
  /** The questions that have an answer, in the order they were asked. */
  questions: AnsweredQuestion[];
  /** Those of the attempt's questions that are in My Mistakes now. */
  remainingIds: string[];
  /** The size of My Mistakes now. */
  mistakeCount: number;
}

export type Outcome = 'wrong' | 'halfway' | 'cleared' | 'settled';

const OUTCOME_OF: Record<StreakEffect, Outcome | null> = {
  entered: 'wrong',
  reset: 'wrong',
  halfway: 'halfway',
  cleared: 'cleared',
  settled: 'settled',
  none: null,
};

export function questionsWith(result: AttemptResult, outcome: Outcome): AnsweredQuestion[] {
  return result.questions.filter(({ answer }) => OUTCOME_OF[answer.effect ?? 'none'] === outcome);
}

/** What a Result sorts its questions into: the wrong ones always, the rest only for My Mistakes. */
export function outcomesOf({ request }: Attempt): Outcome[] {
  switch (request.kind) {
    case 'round':
      return ['wrong', 'halfway', 'cleared'];
    case 'recheck':
      return ['wrong', 'settled'];
    default:
      return ['wrong'];
  }
}

/** The questions that a Result lists, from top to bottom. */
export function questionsToReview(result: AttemptResult): AnsweredQuestion[] {
  return outcomesOf(result.attempt).flatMap(outcome => questionsWith(result, outcome));
}

export function lawToReread(questions: AnsweredQuestion[]): LawReference[] {
  const references = questions.flatMap(({ law }) => law ?? []);
  return [...new Map(references.map(law => [law.provision?.id ?? law.docId, law])).values()];
}

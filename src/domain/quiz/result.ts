import type { Question } from '../bank/schema';
import type { Worded } from '../bank/wording';
import type { LawReference } from '../law/law';
import { idsOf } from '../lists';
import { leavesInMistakes, type StreakEffect } from '../progress/progress';
import type { Attempt } from './attempt';

export interface AnsweredQuestion extends Worded, Pick<Question, 'formerAnswer'> {
  law: LawReference | null;
}

export interface AskedQuestion {
  id: string;
  /** Left unread for a skipped question, since a set cut short can have thousands. */
  content: AnsweredQuestion | undefined;
  /** As it stands now, which may be after later answers. */
  isInMistakes: boolean;
}

export interface AttemptResult {
  attempt: Attempt;
  /** In the order they were asked. */
  questions: AskedQuestion[];
}

export type Outcome = 'wrong' | 'halfway' | 'cleared' | 'settled' | 'removed' | 'skipped' | 'right';

const OUTCOME_IN_ROUND: Record<StreakEffect, Outcome> = {
  entered: 'wrong',
  reset: 'wrong',
  returned: 'wrong',
  halfway: 'halfway',
  cleared: 'cleared',
  rechecked: 'settled',
  settled: 'settled',
  none: 'right',
};

function outcomeOf({ answers, mode }: Attempt, { id, isInMistakes }: AskedQuestion): Outcome {
  const answer = answers.get(id);
  if (!answer) {
    return 'skipped';
  }
  if (mode !== 'mistakes') {
    return answer.isCorrect ? 'right' : 'wrong';
  }
  const effect = answer.effect ?? 'none';
  return leavesInMistakes(effect) && !isInMistakes ? 'removed' : OUTCOME_IN_ROUND[effect];
}

export function questionsWith(result: AttemptResult, outcome: Outcome): AskedQuestion[] {
  return result.questions.filter(question => outcomeOf(result.attempt, question) === outcome);
}

/** What a Result shows unasked: the wrong answers, and what a round did to My Mistakes. */
export function mainOutcomesOf({ request }: Attempt): Outcome[] {
  switch (request.kind) {
    case 'round':
      return ['wrong', 'halfway', 'cleared', 'removed'];
    case 'recheck':
      return ['wrong', 'settled', 'removed'];
    default:
      return ['wrong'];
  }
}

export interface ResultSection {
  outcome: Outcome;
  questions: AskedQuestion[];
}

/** What a Result lists, from top to bottom. */
export function sectionsOf(result: AttemptResult, isWhole: boolean): ResultSection[] {
  const rest: Outcome[] = isWhole ? ['right', 'skipped'] : [];
  return [...mainOutcomesOf(result.attempt), ...rest]
    .map(outcome => ({ outcome, questions: questionsWith(result, outcome) }))
    .filter(({ questions }) => questions.length > 0);
}

/** What the attempt leaves to put right: all of a round that is still listed, else its misses. */
export function mistakesLeftBy(result: AttemptResult): string[] {
  const own =
    result.attempt.mode === 'mistakes' ? result.questions : questionsWith(result, 'wrong');
  return idsOf(own.filter(question => question.isInMistakes));
}

export function lawToReread(questions: AskedQuestion[]): LawReference[] {
  const references = questions.flatMap(({ content }) => content?.law ?? []);
  return [...new Map(references.map(law => [law.provision?.id ?? law.docId, law])).values()];
}

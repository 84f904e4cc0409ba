import type { BankHeader, Question } from '../bank/schema';
import { wordingOf, type WordingKind } from '../bank/wording';
import { LEFT_BLANK, type GradedAnswer, type StreakEffect } from '../progress/progress';
import { horizonOf, hoursBefore, type Instant } from '../time';
import { isStudyMode, modeOf, type Mode, type QuizRequest } from './quizRequest';

const RESUME_WITHIN_HOURS = 24;

type Ending = 'finished' | 'timedOut' | 'abandoned';

export interface Answer extends GradedAnswer {
  questionId: string;
  /** Null in a blank until it is counted, which looks its question up. */
  topicId: string | null;
  chosenIndex: number | null;
  /** Null until the answer has been counted towards progress, which happens once. */
  effect: StreakEffect | null;
}

export interface Attempt {
  id: string;
  mode: Mode;
  categoryId: string;
  bankVersion: number;
  startedAt: Instant;
  finishedAt: Instant | null;
  state: 'inProgress' | Ending;
  total: number;
  correct: number;
  passed: boolean | null;
  /** The exam rules that held at the start. Both are null in any other mode. */
  maxErrors: number | null;
  timeLimitMs: number | null;
  /** Fixes the order of shuffled options. It is null where they keep the bank's order. */
  optionSeed: number | null;
  position: number;
  elapsedMs: number;
  lastActionAt: Instant;
  request: QuizRequest;
  questionIds: string[];
  /** How each question is asked, by its position. One that has no entry is asked plainly. */
  wordings: WordingKind[];
  answers: ReadonlyMap<string, Answer>;
}

interface Opening extends Pick<
  Attempt,
  'id' | 'categoryId' | 'request' | 'questionIds' | 'wordings'
> {
  bank: BankHeader;
  seed: number;
}

export function openAttempt({ bank, seed, ...chosen }: Opening, now: Instant): Attempt {
  const mode = modeOf(chosen.request);
  return {
    ...chosen,
    mode,
    bankVersion: bank.version,
    startedAt: now,
    finishedAt: null,
    state: 'inProgress',
    total: chosen.questionIds.length,
    correct: 0,
    passed: null,
    maxErrors: mode === 'exam' ? bank.examMaxErrors : null,
    timeLimitMs: mode === 'exam' ? bank.examTimeLimitSec * 1000 : null,
    optionSeed: mode === 'mistakes' ? seed : null,
    position: 0,
    elapsedMs: 0,
    lastActionAt: now,
    answers: new Map(),
  };
}

export function answerAt(attempt: Attempt, position: number): Answer | undefined {
  return attempt.answers.get(attempt.questionIds[position] ?? '');
}

export function wordingIn(
  { questionIds, wordings }: Pick<Attempt, 'questionIds' | 'wordings'>,
  questionId: string,
): WordingKind {
  return wordings[questionIds.indexOf(questionId)] ?? 'plain';
}

export function currentIdOf({ questionIds, position }: Attempt): string {
  return questionIds[position] ?? '';
}

export function ticketOf({ request }: Attempt): number | null {
  return request.kind === 'ticket' ? request.number : null;
}

export function blankCount(attempt: Attempt): number {
  return attempt.total - attempt.answers.size;
}

/** Whether there are answers that the user would not want to walk away from unasked. */
export function isUnderWay(attempt: Attempt): boolean {
  return attempt.state === 'inProgress' && attempt.answers.size > 0;
}

/** Drops questions that are still blank, and stays on the current one if it is left. */
export function withoutQuestions(attempt: Attempt, unwanted: ReadonlySet<string>): Attempt {
  const isKept = attempt.questionIds.map(id => attempt.answers.has(id) || !unwanted.has(id));
  if (isKept.every(Boolean)) {
    return attempt;
  }
  const kept = <Item>(items: Item[]): Item[] => items.filter((_, position) => isKept[position]);
  const questionIds = kept(attempt.questionIds);
  const keptBefore = kept(attempt.questionIds.slice(0, attempt.position)).length;
  return {
    ...attempt,
    questionIds,
    wordings: kept(attempt.wordings),
    total: questionIds.length,
    position: Math.max(0, Math.min(keptBefore, questionIds.length - 1)),
  };
}

/** Goes round the end if need be, and stays put when every question has an answer. */
export function toNextBlank(attempt: Attempt): Attempt {
  for (let step = 1; step < attempt.total; step++) {
    const position = (attempt.position + step) % attempt.total;
    if (!answerAt(attempt, position)) {
      return { ...attempt, position };
    }
  }
  return attempt;
}

export function withPick(
  attempt: Attempt,
  question: Question,
  chosenIndex: number,
  now: Instant,
): Attempt {
  const isStudy = isStudyMode(attempt.mode);
  const { options, correctIndex } = wordingOf(question, wordingIn(attempt, question.id));
  const chosenText = options[chosenIndex];
  const isOnScreen = currentIdOf(attempt) === question.id;
  const isFinal = isStudy && attempt.answers.has(question.id);
  if (chosenText === undefined || !isOnScreen || isFinal) {
    return attempt;
  }
  const answers = new Map(attempt.answers).set(question.id, {
    questionId: question.id,
    topicId: question.topicId,
    chosenIndex,
    chosenText,
    isCorrect: chosenIndex === correctIndex,
    answeredAt: now,
    effect: null,
  });
  return isStudy ? { ...attempt, answers } : toNextBlank({ ...attempt, answers });
}

function withBlanksAsWrong({ questionIds, answers }: Attempt, now: Instant): Attempt['answers'] {
  const blank = { chosenIndex: null, chosenText: LEFT_BLANK, isCorrect: false, effect: null };
  return new Map(
    questionIds.map(questionId => [
      questionId,
      answers.get(questionId) ?? { ...blank, questionId, topicId: null, answeredAt: now },
    ]),
  );
}

export function endAttempt(attempt: Attempt, state: Ending, now: Instant): Attempt {
  const { maxErrors, total } = attempt;
  const isGraded = maxErrors !== null && state !== 'abandoned';
  const correct = [...attempt.answers.values()].filter(answer => answer.isCorrect).length;
  return {
    ...attempt,
    state,
    finishedAt: now,
    correct,
    passed: isGraded ? state === 'finished' && total - correct <= maxErrors : null,
    elapsedMs: Math.min(attempt.elapsedMs, attempt.timeLimitMs ?? Infinity),
    answers: isGraded ? withBlanksAsWrong(attempt, now) : attempt.answers,
  };
}

/** Practice with no answers has no result to keep. */
export function finishAttempt(attempt: Attempt, now: Instant): Attempt {
  const hasResult = attempt.mode === 'exam' || isUnderWay(attempt);
  return endAttempt(attempt, hasResult ? 'finished' : 'abandoned', now);
}

/** The ending that time alone has brought, if any. */
export function overdueEnding(attempt: Attempt, now: Instant): Ending | null {
  const { lastActionAt } = attempt;
  if (lastActionAt < hoursBefore(now, RESUME_WITHIN_HOURS) || lastActionAt > horizonOf(now)) {
    return 'abandoned';
  }
  return attempt.elapsedMs >= (attempt.timeLimitMs ?? Infinity) ? 'timedOut' : null;
}

/** In a test mode a pick can still change, so it counts only once the attempt has ended. */
export function isDueForCounting(attempt: Attempt, answer: Answer): boolean {
  return answer.effect === null && (isStudyMode(attempt.mode) || attempt.state !== 'inProgress');
}

export function retryRequest({ request, mode, questionIds }: Attempt): QuizRequest {
  return mode === 'exam' || mode === 'marathon' ? request : { kind: 'set', mode, questionIds };
}

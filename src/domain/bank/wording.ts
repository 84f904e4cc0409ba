import type { Question, Wording } from './schema';

/** A question is asked in our plain words or, if the bank has that too, in a ticket's manner. */
export type WordingKind = 'plain' | 'exam';

export type Worded = Wording & Pick<Question, 'examWording'>;

export function wordingOf(question: Worded, kind: WordingKind): Wording {
  return (kind === 'exam' && question.examWording) || question;
}

export function wordingsOf(question: Worded): Wording[] {
  return question.examWording ? [question, question.examWording] : [question];
}

export function rightTextOf({ options, correctIndex }: Wording): string {
  return options[correctIndex] ?? '';
}

/** Outside an exam the wordings alternate, so that the look of an option is no help. */
export function wordingToAsk(isExam: boolean, lastAnswered: WordingKind | null): WordingKind {
  return isExam || lastAnswered === 'plain' ? 'exam' : 'plain';
}

import type { ReactNode } from 'react';
import type { Question } from '../../domain/bank/schema';
import { rightTextOf, type Worded, type WordingKind } from '../../domain/bank/wording';
import { useTexts } from '../../i18n/texts';
import { Notice } from '../ui/Notice';

export interface AnswerProps {
  question: Worded & Pick<Question, 'formerAnswer'>;
  wording: WordingKind;
}

/** A ticket's wording may key the former answer, which must never show without today's law. */
export function LawToday({ question, wording }: AnswerProps): ReactNode {
  const { t } = useTexts();
  return (
    wording === 'exam' &&
    question.formerAnswer !== null && (
      <Notice icon="law">{t('question.lawToday', { text: rightTextOf(question) })}</Notice>
    )
  );
}

import type { ReactElement, ReactNode } from 'react';
import type { FullQuestion } from '../../domain/bank/question';
import { rightTextOf, type WordingKind } from '../../domain/bank/wording';
import type { LawReference } from '../../domain/law/law';
import { useTexts } from '../../i18n/texts';
import { LawReferenceButton } from '../law/LawReferenceButton';
import { Aside } from '../ui/Aside';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { NoteCard } from './NoteCard';

interface Props {
  question: FullQuestion;
  wording: WordingKind;
  verdict?: ReactNode;
  onOpenLaw(law: LawReference): void;
}

/** All that stays hidden until the answer is known. */
export function Explanation({ question, wording, verdict, onOpenLaw }: Props): ReactElement {
  const { t } = useTexts();
  const { id, explanation, formerAnswer, terms, law } = question;
  // A ticket's wording may key the former answer, so today's law stands right beside its verdict.
  const today =
    wording === 'exam' ? `${t('question.lawToday', { text: rightTextOf(question) })}\n` : '';
  return (
    <>
      <Card testID="explanation">
        {verdict}
        {formerAnswer !== null && (
          <Notice icon="warning" title={t('question.lawChanged')}>
            {today + t('question.formerAnswer', { text: formerAnswer })}
          </Notice>
        )}
        <Text>{explanation}</Text>
        {terms.map(({ term, meaning }) => (
          <Aside key={term} testID="term" label={term}>
            {meaning}
          </Aside>
        ))}
        {law && <LawReferenceButton law={law} onOpen={onOpenLaw} />}
      </Card>
      <NoteCard questionId={id} />
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';
import type { FullQuestion } from '../../domain/bank/question';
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

  verdict?: ReactNode;
  onOpenLaw(law: LawReference): void;
}

/** All that stays hidden until the answer is known. */
export function Explanation({ question, verdict, onOpenLaw }: Props): ReactElement {
  const { t } = useTexts();
  const { id, explanation, formerAnswer, terms, law } = question;

  return (
    <>
      <Card testID="explanation">
        {verdict}
        {formerAnswer !== null && (
          <Notice icon="warning" title={t('question.lawChanged')}>
            {t('question.formerAnswer', { text: formerAnswer })}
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

import type { ReactElement, ReactNode } from 'react';
import type { LawReference } from '../../domain/law';
import type { FullQuestion } from '../../domain/question';
import { useTexts } from '../../i18n/texts';
import { Card } from '../Card';
import { LawReferenceButton } from '../Law/LawReferenceButton';
import { NoteCard } from '../Marks/NoteCard';
import { Notice } from '../Notice';
import { Text } from '../Text';

interface Props {
  question: FullQuestion;
  verdict?: ReactNode;
  onOpenLaw(law: LawReference): void;
}

/** All that stays hidden until the answer is known. */
export function Explanation({ question, verdict, onOpenLaw }: Props): ReactElement {
  const { t } = useTexts();
  const { id, explanation, formerAnswer, law } = question;
  return (
    <>
      <Card testID="explanation">
        {verdict}
        <Text>{explanation}</Text>
        {formerAnswer !== null && (
          <Notice icon="warning" title={t('question.lawChanged')}>
            {t('question.formerAnswer', { text: formerAnswer })}
          </Notice>
        )}
        {law && <LawReferenceButton law={law} onOpen={onOpenLaw} />}
      </Card>
      <NoteCard questionId={id} />
    </>
  );
}

import type { ReactElement } from 'react';
import { rightTextOf, wordingOf, type WordingKind } from '../../domain/bank/wording';
import { useQuestion } from '../../hooks/queries/questions';
import { useTexts } from '../../i18n/texts';
import { Loaded } from '../layout/Loaded';
import { Text } from '../ui/Text';
import { LawToday, type AnswerProps } from './LawToday';

/** The right answer in a row of a list. */
export function RightAnswer({ question, wording }: AnswerProps): ReactElement {
  const { t } = useTexts();
  return (
    <>
      <Text variant="small" color="success">
        {t('question.rightAnswerIs', { text: rightTextOf(wordingOf(question, wording)) })}
      </Text>
      <LawToday question={question} wording={wording} />
    </>
  );
}

/** For a row that holds only its question's id. */
export function RightAnswerOf({ id, wording }: { id: string; wording: WordingKind }): ReactElement {
  return (
    <Loaded query={useQuestion(id)}>
      {question => question.id === id && <RightAnswer question={question} wording={wording} />}
    </Loaded>
  );
}

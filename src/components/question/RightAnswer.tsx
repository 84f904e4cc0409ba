import type { ReactElement } from 'react';
import type { Question } from '../../domain/bank/schema';
import { rightTextOf, wordingOf, type Worded, type WordingKind } from '../../domain/bank/wording';
import { useQuestion } from '../../hooks/queries/questions';
import { useTexts } from '../../i18n/texts';
import { Loaded } from '../layout/Loaded';
import { Text } from '../ui/Text';

interface Props {
  question: Worded & Pick<Question, 'formerAnswer'>;
  wording: WordingKind;
}

/** The right answer in a row of a list. An old ticket's never shows without today's law. */
export function RightAnswer({ question, wording }: Props): ReactElement {
  const { t } = useTexts();
  return (
    <>
      <Text variant="small" color="success">
        {t('question.rightAnswerIs', { text: rightTextOf(wordingOf(question, wording)) })}
      </Text>
      {wording === 'exam' && question.formerAnswer !== null && (
        <Text variant="label">{t('question.lawToday', { text: rightTextOf(question) })}</Text>
      )}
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

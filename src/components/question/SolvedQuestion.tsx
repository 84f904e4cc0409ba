import type { ReactElement } from 'react';
import type { FullQuestion } from '../../domain/bank/question';
import type { Answer } from '../../domain/quiz/attempt';
import { optionsOf } from '../../domain/quiz/options';
import { useOpenLaw } from '../../hooks/useOpenLaw';
import { useTexts } from '../../i18n/texts';
import { Scroll } from '../layout/Scroll';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Explanation } from './Explanation';
import { Options } from './Options';
import { QuestionCard } from './QuestionCard';
import { StreakLine } from './StreakLine';

interface Props {
  question: FullQuestion;
  answer?: Answer;
}

/** A question to read, with its right answer. Looking at it moves no progress. */
export function SolvedQuestion({ question, answer }: Props): ReactElement {
  const { t } = useTexts();
  const { isInMistakes, correctStreak, timesSeen, timesCorrect } = question.progress;
  return (
    <Scroll key={question.id}>
      {question.retired && <Notice icon="archive">{t('question.archived')}</Notice>}
      <QuestionCard question={question} />
      {answer?.chosenIndex === null && <Notice icon="blank">{t('question.leftBlank')}</Notice>}
      <Options options={optionsOf(question, answer)} />
      <Explanation question={question} onOpenLaw={useOpenLaw()} />
      {isInMistakes && (
        <Card testID="streak">
          <Text variant="label">{t('streak.inMistakes')}</Text>
          <StreakLine streak={correctStreak} misses={timesSeen - timesCorrect} />
        </Card>
      )}
    </Scroll>
  );
}
